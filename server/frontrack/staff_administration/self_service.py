"""Requests from people who are not signed in. No result reveals whether an email exists."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.clock import get_now
from frontrack.mail.models import MailJob, MailKind
from frontrack.mail.service import enqueue_mail
from frontrack.staff.models import StaffUser
from frontrack.staff_administration.locks import lock_account_by_email
from frontrack.staff_administration.schemas import AccessRequest
from frontrack.staff_administration.status import AccountStatus, get_status

MAIL_WINDOW = timedelta(hours=1)
MAX_MAILS_PER_KIND = 5


async def request_access(session: AsyncSession, request: AccessRequest) -> None:
    user = await lock_account_by_email(session, request.email)
    if user is None:
        user = StaffUser(name=request.name, email=request.email)
        session.add(user)
        await session.flush()
    status = get_status(user)
    if status is AccountStatus.UNVERIFIED:
        user.name = request.name
        user.created_at = get_now()
    kind = MailKind.INVITATION if status is AccountStatus.INVITED else MailKind.ACCESS_REQUEST
    await enqueue_requested_mail(session, kind, user)


async def request_password_reset(session: AsyncSession, email: str) -> None:
    user = await lock_account_by_email(session, email)
    if user is not None:
        await enqueue_requested_mail(session, MailKind.PASSWORD_RESET, user)


async def enqueue_requested_mail(session: AsyncSession, kind: MailKind, user: StaffUser) -> None:
    """Enqueue the mail, unless the account is inactive or its mailbox is being flooded."""
    result = await session.execute(
        select(func.count()).where(
            MailJob.reference_id == user.id,
            MailJob.kind == kind,
            MailJob.created_at > get_now() - MAIL_WINDOW,
        )
    )
    if user.active and result.scalar_one() < MAX_MAILS_PER_KIND:
        enqueue_mail(session, kind, user.email, user.id)
