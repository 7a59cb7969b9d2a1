"""How an account gains access: the first admin, an invitation, or an approved request."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.auth.sessions import revoke_all_sessions
from frontrack.clubs.models import Club
from frontrack.core.errors import NotFoundError
from frontrack.core.settings import Settings
from frontrack.mail.models import MailKind
from frontrack.mail.service import enqueue_mail
from frontrack.staff.models import StaffUser
from frontrack.staff.permissions import Permission
from frontrack.staff_administration.audit_trail import describe_account, record_account_entry
from frontrack.staff_administration.credentials import replace_password
from frontrack.staff_administration.errors import EmailTakenError
from frontrack.staff_administration.links import (
    NEW_ACCOUNT_LINK_LIFETIME,
    create_link,
    revoke_links,
)
from frontrack.staff_administration.locks import (
    lock_account,
    lock_account_by_email,
    lock_administration,
)
from frontrack.staff_administration.schemas import (
    AccessGrant,
    AdminCredentials,
    Approval,
    Invitation,
)
from frontrack.staff_administration.status import AccountStatus, get_status, require_status


async def apply_grant(session: AsyncSession, user: StaffUser, grant: AccessGrant) -> None:
    clubs = list(await session.scalars(select(Club).where(Club.id.in_(grant.club_ids))))
    if len(clubs) < len(set(grant.club_ids)):
        raise NotFoundError("club_ids holds an id that no club has")
    user.name = grant.name
    user.role = grant.role
    user.permissions = [permission for permission in Permission if permission in grant.permissions]
    user.clubs = clubs


async def claim_email(
    session: AsyncSession, name: str, email: str, *, allow_approved: bool = False
) -> tuple[StaffUser, dict[str, object]]:
    """Return an approved, active account with `email`, and its values before this call.

    An account that was never approved is reused. Raises EmailTakenError for any other, unless
    `allow_approved` is set.
    """
    await lock_administration(session)
    user = await lock_account_by_email(session, email)
    if user is not None and user.approved and not allow_approved:
        raise EmailTakenError(email)
    old_values = {} if user is None else describe_account(user)
    if user is None:
        user = StaffUser(email=email, clubs=[])
        session.add(user)
    user.name = name
    user.approved = user.active = True
    await session.flush()
    return user, old_values


async def create_admin(
    session: AsyncSession, credentials: AdminCredentials, *, reset_existing: bool
) -> None:
    user, old_values = await claim_email(
        session, credentials.name, credentials.email, allow_approved=reset_existing
    )
    user.is_admin = True
    await replace_password(session, user, credentials.password)
    action = "admin_reset" if old_values else "admin_created"
    record_account_entry(session, None, user, action, old_values)


async def invite_staff(
    session: AsyncSession, admin: StaffUser, invitation: Invitation
) -> StaffUser:
    user, old_values = await claim_email(session, invitation.name, invitation.email)
    await apply_grant(session, user, invitation)
    user.is_admin = invitation.is_admin
    user.password_hash = None
    revoke_links(user)
    await revoke_all_sessions(session, user.id)
    enqueue_mail(session, MailKind.INVITATION, user.email, user.id)
    record_account_entry(session, admin, user, "invited", old_values)
    return user


async def approve_request(
    session: AsyncSession, admin: StaffUser, staff_id: UUID, approval: Approval
) -> StaffUser:
    user = await lock_account(session, staff_id)
    require_status(user, AccountStatus.WAITING, AccountStatus.REJECTED)
    old_values = describe_account(user)
    await apply_grant(session, user, approval)
    user.approved = user.active = True
    await revoke_all_sessions(session, user.id)
    enqueue_mail(session, MailKind.APPROVAL, user.email, user.id)
    record_account_entry(session, admin, user, "approved", old_values)
    return user


async def reject_request(session: AsyncSession, admin: StaffUser, staff_id: UUID) -> StaffUser:
    """Reject a request. The account is kept, so a repeated request does not re-enter the queue."""
    user = await lock_account(session, staff_id)
    require_status(user, AccountStatus.WAITING)
    old_values = describe_account(user)
    user.active = False
    revoke_links(user)
    record_account_entry(session, admin, user, "rejected", old_values)
    return user


async def send_link(session: AsyncSession, admin: StaffUser, staff_id: UUID) -> StaffUser:
    """Email the invitation again, or a reset link to an account that has a password."""
    user = await lock_account(session, staff_id)
    require_status(user, AccountStatus.INVITED, AccountStatus.APPROVED)
    is_invited = get_status(user) is AccountStatus.INVITED
    kind = MailKind.INVITATION if is_invited else MailKind.PASSWORD_RESET
    enqueue_mail(session, kind, user.email, user.id)
    record_account_entry(session, admin, user, f"{kind}_sent")
    return user


async def create_invitation_link(
    session: AsyncSession, settings: Settings, admin: StaffUser, staff_id: UUID
) -> tuple[StaffUser, str]:
    """Return the invited account and a link for the admin to pass on without mail."""
    user = await lock_account(session, staff_id)
    require_status(user, AccountStatus.INVITED)
    record_account_entry(session, admin, user, "invitation_link_copied")
    return user, create_link(session, settings, user, NEW_ACCOUNT_LINK_LIFETIME)
