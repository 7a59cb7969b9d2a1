"""Every way in which a password is set."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.auth.passwords import hash_password
from frontrack.auth.principal import Principal
from frontrack.auth.sessions import revoke_all_sessions
from frontrack.auth.sign_in import check_credentials, clear_sign_in_failures
from frontrack.core.clock import get_now
from frontrack.core.errors import ApiError, InvalidInputError, UnauthenticatedError
from frontrack.staff.models import StaffUser
from frontrack.staff_administration.audit_trail import record_account_entry
from frontrack.staff_administration.links import revoke_links
from frontrack.staff_administration.models import PasswordLink
from frontrack.staff_administration.schemas import PasswordChangeRequest
from frontrack.staff_administration.status import AccountStatus, get_status

LINK_AUDIT_ACTIONS = {
    AccountStatus.UNVERIFIED: "access_requested",
    AccountStatus.INVITED: "invitation_accepted",
}


async def replace_password(
    session: AsyncSession, user: StaffUser, password: str, *, except_session_id: UUID | None = None
) -> None:
    """Set the password of the locked `user`, and revoke its links and sessions."""
    user.password_hash = await hash_password(password)
    revoke_links(user)
    await revoke_all_sessions(session, user.id, except_session_id=except_session_id)
    await clear_sign_in_failures(session, user.email)


async def consume_link(
    session: AsyncSession, link: PasswordLink, user: StaffUser, password: str
) -> None:
    """Set the password with a result of `resolve_link`. This never approves the account."""
    action = LINK_AUDIT_ACTIONS.get(get_status(user), "password_reset")
    link.used_at = get_now()
    await replace_password(session, user, password)
    record_account_entry(session, user, user, action)


async def change_password(
    session: AsyncSession, principal: Principal, change: PasswordChangeRequest, ip_address: str
) -> ApiError | None:
    """Change the password and end the user's other sessions.

    A wrong `current_password` counts as a failed sign-in. A refusal is returned, so that the
    caller commits the recorded failure.
    """
    user = await check_credentials(
        session, principal.user.email, change.current_password, ip_address
    )
    if isinstance(user, UnauthenticatedError):
        # A 401 would sign the app out.
        return InvalidInputError({"currentPassword": "does not match the account's password"})
    if isinstance(user, ApiError):
        return user
    await replace_password(
        session, user, change.new_password, except_session_id=principal.session_id
    )
    record_account_entry(session, user, user, "password_changed")
    return None
