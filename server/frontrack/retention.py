"""How long operational rows are kept. Business records and the audit log are never deleted."""

from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.auth.models import SignInFailure, StaffSession
from frontrack.auth.sign_in import FAILURE_WINDOW
from frontrack.core.clock import get_now
from frontrack.mail.models import MailJob, MailStatus
from frontrack.staff.models import StaffUser
from frontrack.staff_administration.models import PasswordLink
from frontrack.staff_administration.status import STATUS_CONDITIONS, AccountStatus

MAIL_RETENTION = timedelta(days=90)


async def delete_expired_rows(session: AsyncSession) -> None:
    now = get_now()
    for statement in (
        delete(StaffSession).where(StaffSession.expires_at < now),
        delete(SignInFailure).where(SignInFailure.occurred_at < now - FAILURE_WINDOW),
        # While its message is listed, a link says that it has expired or was used.
        delete(PasswordLink).where(PasswordLink.expires_at < now - MAIL_RETENTION),
        delete(StaffUser).where(
            STATUS_CONDITIONS[AccountStatus.UNVERIFIED], StaffUser.created_at < now - MAIL_RETENTION
        ),
        delete(MailJob).where(
            MailJob.created_at < now - MAIL_RETENTION, MailJob.status != MailStatus.PENDING
        ),
    ):
        await session.execute(statement)
