"""An admin's changes to an account that has been approved."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.auth.principal import Principal
from frontrack.auth.sessions import revoke_all_sessions
from frontrack.core.errors import ConflictError
from frontrack.core.notifications import publish_account_change
from frontrack.mail.models import MailKind
from frontrack.mail.service import enqueue_mail
from frontrack.staff.models import StaffUser
from frontrack.staff.permissions import Permission
from frontrack.staff_administration.audit_trail import (
    compute_revision,
    describe_account,
    record_account_entry,
)
from frontrack.staff_administration.errors import EmailTakenError, LastAdminError
from frontrack.staff_administration.links import revoke_links
from frontrack.staff_administration.locks import (
    lock_account,
    lock_account_by_email,
    lock_administration,
)
from frontrack.staff_administration.onboarding import apply_grant
from frontrack.staff_administration.schemas import AccountUpdate
from frontrack.staff_administration.status import (
    STATUS_CONDITIONS,
    AccountStatus,
    get_status,
    require_status,
)
from frontrack.tours.assignments import unassign_staff_member


async def require_another_admin(session: AsyncSession, user: StaffUser) -> None:
    """Raise LastAdminError when `user` is an admin and no other admin can sign in."""
    another_admin_exists = exists().where(
        StaffUser.is_admin, STATUS_CONDITIONS[AccountStatus.APPROVED], StaffUser.id != user.id
    )
    if user.is_admin and not await session.scalar(select(another_admin_exists)):
        raise LastAdminError


def get_tour_club_ids(user: StaffUser) -> set[UUID]:
    """Return the clubs at which tours can be assigned to `user`."""
    can_be_assigned = user.has_access and Permission.TOURS_VIEW in user.permissions
    return {club.id for club in user.clubs} if can_be_assigned else set()


async def update_account(
    session: AsyncSession, admin: StaffUser, staff_id: UUID, update: AccountUpdate
) -> StaffUser:
    await lock_administration(session)
    email_owner = await lock_account_by_email(session, update.email)
    user = await lock_account(session, staff_id)
    require_status(user, AccountStatus.INVITED, AccountStatus.APPROVED, AccountStatus.DEACTIVATED)
    if update.revision not in (None, compute_revision(user)):
        raise ConflictError(f"Account {staff_id} changed after revision {update.revision}")
    if not update.is_admin:
        await require_another_admin(session, user)

    old_values = describe_account(user)
    old_tour_club_ids = get_tour_club_ids(user)
    if email_owner is not user:
        await change_email(session, user, update.email, email_owner)
    await apply_grant(session, user, update)
    user.is_admin = update.is_admin
    if describe_account(user) == old_values:
        return user

    lost_club_ids = old_tour_club_ids - get_tour_club_ids(user)
    await unassign_staff_member(session, user.id, lost_club_ids, admin)
    await publish_account_change(session, user.id)
    record_account_entry(session, admin, user, "updated", old_values)
    return user


async def change_email(
    session: AsyncSession, user: StaffUser, email: str, email_owner: StaffUser | None
) -> None:
    if email_owner is not None:
        # Anyone can create an unverified request, so it must not reserve the address.
        if get_status(email_owner) is not AccountStatus.UNVERIFIED:
            raise EmailTakenError(email)
        await session.delete(email_owner)
        await session.flush()
    user.email = email
    revoke_links(user)
    if get_status(user) is AccountStatus.INVITED:
        enqueue_mail(session, MailKind.INVITATION, user.email, user.id)


async def deactivate_account(session: AsyncSession, admin: StaffUser, staff_id: UUID) -> StaffUser:
    user = await lock_account(session, staff_id)
    require_status(user, AccountStatus.INVITED, AccountStatus.APPROVED)
    await require_another_admin(session, user)
    old_values = describe_account(user)
    user.active = False
    revoke_links(user)
    await revoke_all_sessions(session, user.id)
    await unassign_staff_member(session, user.id, {club.id for club in user.clubs}, admin)
    record_account_entry(session, admin, user, "deactivated", old_values)
    return user


async def reactivate_account(session: AsyncSession, admin: StaffUser, staff_id: UUID) -> StaffUser:
    """Restore access. Sessions and links from before stay revoked."""
    user = await lock_account(session, staff_id)
    require_status(user, AccountStatus.DEACTIVATED)
    old_values = describe_account(user)
    user.active = True
    await revoke_all_sessions(session, user.id)
    record_account_entry(session, admin, user, "reactivated", old_values)
    return user


async def end_sessions(session: AsyncSession, admin: Principal, staff_id: UUID) -> StaffUser:
    """End every session of the account, except the console session that asks for it."""
    user = await lock_account(session, staff_id)
    require_status(user, AccountStatus.APPROVED)
    await revoke_all_sessions(session, user.id, except_session_id=admin.session_id)
    record_account_entry(session, admin.user, user, "sessions_ended")
    return user
