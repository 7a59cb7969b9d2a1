"""The mail about accounts. Only an invitation holds a name, because an admin typed it."""

from abc import abstractmethod

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from frontrack.core.settings import Settings
from frontrack.mail.messages import MailButton, MailComposer, MailContent
from frontrack.mail.models import MailJob, MailKind
from frontrack.staff.models import StaffUser
from frontrack.staff_administration.links import (
    NEW_ACCOUNT_LINK_LIFETIME,
    RESET_LINK_LIFETIME,
    create_link,
)
from frontrack.staff_administration.status import AccountStatus, get_status

NOT_YOU_TEXT = "If you didn’t ask for this, ignore this email. Nothing has changed."


def describe_access(user: StaffUser) -> str:
    club_names = ", ".join(club.name for club in user.clubs)
    return f"Your role is {user.role}, at {club_names}." if club_names else ""


class AccountMailComposer(MailComposer):
    """Cancels mail to an account that is inactive, or whose email has changed since."""

    async def compose(
        self, session: AsyncSession, settings: Settings, job: MailJob
    ) -> MailContent | None:
        user = await session.get(
            StaffUser, job.reference_id, options=[selectinload(StaffUser.clubs)]
        )
        if user is None or not user.active or user.email != job.recipient:
            return None
        return self.compose_for_user(session, settings, user)

    @abstractmethod
    def compose_for_user(
        self, session: AsyncSession, settings: Settings, user: StaffUser
    ) -> MailContent | None: ...


class InvitationComposer(AccountMailComposer):
    def compose_for_user(
        self, session: AsyncSession, settings: Settings, user: StaffUser
    ) -> MailContent | None:
        if get_status(user) is not AccountStatus.INVITED:
            return None
        url = create_link(session, settings, user, NEW_ACCOUNT_LINK_LIFETIME)
        return MailContent(
            subject="You’re invited to Frontrack",
            paragraphs=[
                f"Hi {user.name},",
                f"You’ve been invited to Frontrack, your club’s staff app. {describe_access(user)}",
                "Set a password, then sign in with this email address. "
                "The link works once, for 72 hours.",
            ],
            button=MailButton("Set your password", url),
        )


class AccessRequestComposer(AccountMailComposer):
    def compose_for_user(
        self, session: AsyncSession, settings: Settings, user: StaffUser
    ) -> MailContent | None:
        status = get_status(user)
        if status is AccountStatus.INVITED:
            return None
        if status is AccountStatus.UNVERIFIED:
            url = create_link(session, settings, user, NEW_ACCOUNT_LINK_LIFETIME)
            return MailContent(
                subject="Finish your Frontrack access request",
                paragraphs=[
                    "Set a password to confirm this email address. Your request then goes to "
                    "your club’s administrator for approval.",
                    "The link works once, for 72 hours.",
                    NOT_YOU_TEXT,
                ],
                button=MailButton("Set your password", url),
            )
        next_step = (
            "It is still waiting for approval. We’ll email you once it is approved."
            if status is AccountStatus.WAITING
            else "Sign in to the app, or choose “Forgot password?” there to set a new password."
        )
        return MailContent(
            subject="You already have a Frontrack account",
            paragraphs=[f"This email address already has an account. {next_step}", NOT_YOU_TEXT],
        )


class PasswordResetComposer(AccountMailComposer):
    def compose_for_user(
        self, session: AsyncSession, settings: Settings, user: StaffUser
    ) -> MailContent | None:
        url = create_link(session, settings, user, RESET_LINK_LIFETIME)
        return MailContent(
            subject="Reset your Frontrack password",
            paragraphs=[
                "Setting a new password signs you out on every device.",
                "The link works once, for 1 hour.",
                NOT_YOU_TEXT,
            ],
            button=MailButton("Set your password", url),
        )


class ApprovalComposer(AccountMailComposer):
    def compose_for_user(
        self, session: AsyncSession, settings: Settings, user: StaffUser
    ) -> MailContent | None:
        return MailContent(
            subject="Your Frontrack account is approved",
            paragraphs=[
                f"Your access request has been approved. {describe_access(user)}",
                "Sign in to the Frontrack app with this email address and the password you set.",
            ],
        )


ACCOUNT_MAIL_COMPOSERS: dict[MailKind, MailComposer] = {
    MailKind.INVITATION: InvitationComposer(),
    MailKind.ACCESS_REQUEST: AccessRequestComposer(),
    MailKind.PASSWORD_RESET: PasswordResetComposer(),
    MailKind.APPROVAL: ApprovalComposer(),
}
