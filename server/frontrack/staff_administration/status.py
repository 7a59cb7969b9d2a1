"""The status of an account, derived from `approved`, `active` and `password_hash`."""

from enum import StrEnum

from sqlalchemy import and_

from frontrack.core.errors import ConflictError
from frontrack.staff.models import StaffUser
from frontrack.staff.service import IS_IN_APPROVAL_QUEUE


class AccountStatus(StrEnum):
    # An access request whose link has not been used. Admins never see it.
    UNVERIFIED = "unverified"
    WAITING = "waiting"
    REJECTED = "rejected"
    INVITED = "invited"
    APPROVED = "approved"
    DEACTIVATED = "deactivated"


HAS_PASSWORD = StaffUser.password_hash.is_not(None)
STATUS_CONDITIONS = {
    AccountStatus.UNVERIFIED: and_(~StaffUser.approved, StaffUser.active, ~HAS_PASSWORD),
    AccountStatus.WAITING: IS_IN_APPROVAL_QUEUE,
    AccountStatus.REJECTED: and_(~StaffUser.approved, ~StaffUser.active),
    AccountStatus.INVITED: and_(StaffUser.approved, StaffUser.active, ~HAS_PASSWORD),
    AccountStatus.APPROVED: and_(StaffUser.approved, StaffUser.active, HAS_PASSWORD),
    AccountStatus.DEACTIVATED: and_(StaffUser.approved, ~StaffUser.active),
}


def get_status(user: StaffUser) -> AccountStatus:
    if not user.active:
        return AccountStatus.DEACTIVATED if user.approved else AccountStatus.REJECTED
    if user.password_hash is None:
        return AccountStatus.INVITED if user.approved else AccountStatus.UNVERIFIED
    return AccountStatus.APPROVED if user.approved else AccountStatus.WAITING


def require_status(user: StaffUser, *expected_statuses: AccountStatus) -> None:
    status = get_status(user)
    if status not in expected_statuses:
        raise ConflictError(
            f"Account {user.id} is {status}; expected {' or '.join(expected_statuses)}"
        )
