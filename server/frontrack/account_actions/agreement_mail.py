"""The mail behind the resend_agreement action, which stays pending until delivery ends."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.account_actions.models import AccountAction, AccountActionFailure
from frontrack.clubs.models import Club
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.core.settings import Settings
from frontrack.mail.messages import MailComposer, MailContent, PdfAttachment, PermanentMailError
from frontrack.mail.models import MailJob, MailKind, MailStatus
from frontrack.mail.service import enqueue_mail
from frontrack.members.models import Member, Plan

FAILURES_BY_MAIL_STATUS = {
    MailStatus.SENT: None,
    MailStatus.FAILED: AccountActionFailure.DELIVERY_FAILED,
    MailStatus.CANCELLED: AccountActionFailure.NO_AGREEMENT_PDF,
}


async def request_agreement_mail(
    session: AsyncSession, member: Member, action: AccountAction
) -> None:
    """Enqueue the mail, or fail `action` when there is no address or no PDF."""
    filename = await session.scalar(
        select(Plan.agreement_filename).where(Plan.id == member.plan_id)
    )
    if not member.email:
        action.finish(AccountActionFailure.NO_EMAIL_ADDRESS)
    elif filename is None:
        action.finish(AccountActionFailure.NO_AGREEMENT_PDF)
    else:
        enqueue_mail(session, MailKind.AGREEMENT, member.email, action.id)


class AgreementComposer(MailComposer):
    async def compose(
        self, session: AsyncSession, settings: Settings, job: MailJob
    ) -> MailContent | None:
        result = await session.execute(
            select(
                Member.first_name,
                Member.email,
                Club.name.label("club_name"),
                Plan.name.label("plan_name"),
                Plan.agreement_filename,
                Plan.agreement_pdf,
            )
            .join_from(AccountAction, Member)
            .join(Club, Club.id == Member.home_club_id)
            .join(Member.plan)
            .where(AccountAction.id == job.reference_id, Plan.agreement_pdf.is_not(None))
        )
        row = result.one_or_none()
        if row is None:
            return None
        if row.email != job.recipient:
            raise PermanentMailError("The member’s email has changed. Resend it from the app.")
        return MailContent(
            subject=f"Your {row.club_name} membership agreement",
            paragraphs=[
                f"Hi {row.first_name},",
                f"A copy of the agreement for your {row.plan_name} plan is attached.",
                f"If you have a question about it, ask at the {row.club_name} front desk.",
            ],
            attachment=PdfAttachment(row.agreement_filename, row.agreement_pdf),
        )

    async def record_result(self, session: AsyncSession, job: MailJob) -> None:
        result = await session.execute(
            select(AccountAction, Member.home_club_id)
            .join(Member)
            .where(AccountAction.id == job.reference_id)
        )
        action, club_id = result.one()
        action.finish(FAILURES_BY_MAIL_STATUS[job.status])
        await publish_club_change(session, Topic.MEMBERS, club_id)
