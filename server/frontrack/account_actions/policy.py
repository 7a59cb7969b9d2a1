"""Which account actions a user's permissions and a member's state allow."""

from frontrack.account_actions.models import AccountActionFailure, AccountActionType
from frontrack.auth.principal import Principal
from frontrack.members.models import Member, MemberStatus
from frontrack.staff.permissions import Permission

REQUIRED_PERMISSIONS = {
    AccountActionType.FREEZE: Permission.ACCOUNT_FREEZE,
    AccountActionType.UNFREEZE: Permission.ACCOUNT_FREEZE,
    AccountActionType.WAIVE_FEE: Permission.ACCOUNT_WAIVE,
    AccountActionType.RESEND_AGREEMENT: Permission.ACCOUNT_RESEND_AGREEMENT,
    AccountActionType.CANCEL: Permission.ACCOUNT_CANCEL,
}


def find_status_failure(
    action_type: AccountActionType, status: MemberStatus
) -> AccountActionFailure | None:
    """Return why `status` forbids `action_type`, or None when it allows it."""
    if action_type is AccountActionType.FREEZE and status is not MemberStatus.ACTIVE:
        return AccountActionFailure.MEMBER_NOT_ACTIVE
    if action_type is AccountActionType.UNFREEZE and status is not MemberStatus.FROZEN:
        return AccountActionFailure.MEMBER_NOT_FROZEN
    if action_type is AccountActionType.CANCEL and status is MemberStatus.CANCELLED:
        return AccountActionFailure.MEMBER_ALREADY_CANCELLED
    return None


def list_allowed_actions(principal: Principal, member: Member) -> list[AccountActionType]:
    return [
        action_type
        for action_type, permission in REQUIRED_PERMISSIONS.items()
        if principal.has_permission(permission)
        and find_status_failure(action_type, member.status) is None
        and (action_type is not AccountActionType.WAIVE_FEE or member.balance_due_cents > 0)
    ]
