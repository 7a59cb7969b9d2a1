from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.account_actions.agreement_mail import request_agreement_mail
from frontrack.account_actions.models import AccountAction, AccountActionStatus, AccountActionType
from frontrack.account_actions.policy import REQUIRED_PERMISSIONS, find_status_failure
from frontrack.account_actions.schemas import AccountActionResponse, CreateAccountActionRequest
from frontrack.audit.service import record_audit_entry
from frontrack.auth.principal import Principal
from frontrack.bookings.cancellation import cancel_future_bookings
from frontrack.core.errors import InvalidInputError
from frontrack.core.idempotency import claim_id
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.core.pagination import Page
from frontrack.members.history import fetch_history_page
from frontrack.members.models import Member, MemberStatus
from frontrack.members.service import get_account_state, get_audit_subject, get_member
from frontrack.schedule.cancellation import cancel_future_attendance
from frontrack.staff.models import StaffUser

ACTION_QUERY = select(AccountAction.__table__, StaffUser.name.label("staff_name")).join(StaffUser)
MEMBER_ACTIONS_QUERY = ACTION_QUERY.where(
    AccountAction.member_id == bindparam("member_id")
).order_by(AccountAction.created_at.desc(), AccountAction.id.desc())

TARGET_STATUSES = {
    AccountActionType.FREEZE: MemberStatus.FROZEN,
    AccountActionType.UNFREEZE: MemberStatus.ACTIVE,
    AccountActionType.CANCEL: MemberStatus.CANCELLED,
}
AUDIT_ACTIONS = {
    AccountActionType.FREEZE: "membership_frozen",
    AccountActionType.UNFREEZE: "membership_unfrozen",
    AccountActionType.CANCEL: "membership_cancelled",
    AccountActionType.WAIVE_FEE: "fee_waived",
    AccountActionType.RESEND_AGREEMENT: "agreement_requested",
}


async def list_actions(
    session: AsyncSession, principal: Principal, member_id: UUID, cursor: str | None
) -> Page[AccountActionResponse]:
    member = await get_member(session, member_id, principal.club_ids)
    items, next_cursor = await fetch_history_page(
        session, MEMBER_ACTIONS_QUERY, AccountActionResponse, member, cursor
    )
    return Page(items=items, next_cursor=next_cursor)


async def change_member_status(session: AsyncSession, member: Member, status: MemberStatus) -> None:
    """Set the status of the locked `member`. Cancelling also cancels their future reservations."""
    member.status = status
    if status is MemberStatus.CANCELLED:
        await cancel_future_bookings(session, member.id)
        await cancel_future_attendance(session, member.id)


def waive_fee(member: Member, amount_cents: int) -> None:
    if amount_cents > member.balance_due_cents:
        raise InvalidInputError({"amountCents": "must not exceed the member's balanceDueCents"})
    member.balance_due_cents -= amount_cents
    if member.balance_due_cents == 0 and member.status is MemberStatus.PAST_DUE:
        member.status = MemberStatus.ACTIVE


async def apply_action(session: AsyncSession, member: Member, action: AccountAction) -> None:
    if failure := find_status_failure(action.type, member.status):
        action.finish(failure)
    elif action.type is AccountActionType.RESEND_AGREEMENT:
        await request_agreement_mail(session, member, action)
    elif action.amount_cents is not None:
        waive_fee(member, action.amount_cents)
        action.finish(None)
    else:
        await change_member_status(session, member, TARGET_STATUSES[action.type])
        action.finish(None)


async def create_action(
    session: AsyncSession,
    principal: Principal,
    member_id: UUID,
    request: CreateAccountActionRequest,
) -> AccountActionResponse:
    """Apply the action under the member's row lock. A forbidden one is stored as failed."""
    principal.require_permission(REQUIRED_PERMISSIONS[request.type])
    member = await get_member(session, member_id, principal.club_ids, for_update=True)
    if (request.type is AccountActionType.WAIVE_FEE) != (request.amount_cents is not None):
        raise InvalidInputError({"amountCents": "is required for waive_fee and invalid otherwise"})

    action = AccountAction(
        id=request.id or uuid4(),
        member_id=member.id,
        staff_id=principal.id,
        type=request.type,
        reason=request.reason,
        amount_cents=request.amount_cents,
        status=AccountActionStatus.PENDING,
    )
    if await claim_id(
        session, action.id, author_id=principal.id, parent_id=member.id, body=request
    ):
        old_state = get_account_state(member)
        await apply_action(session, member, action)
        session.add(action)
        if action.status is not AccountActionStatus.FAILED:
            record_audit_entry(
                session,
                principal.user,
                get_audit_subject(member),
                AUDIT_ACTIONS[action.type],
                old=old_state,
                new=get_account_state(member) | {"reason": action.reason},
            )
        await publish_club_change(session, Topic.MEMBERS, member.home_club_id)
    result = await session.execute(ACTION_QUERY.where(AccountAction.id == action.id))
    return AccountActionResponse.model_validate(result.one())
