from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.account_actions.models import AccountAction
from frontrack.account_actions.policy import list_allowed_actions
from frontrack.account_actions.schemas import AccountActionResponse
from frontrack.account_actions.service import MEMBER_ACTIONS_QUERY
from frontrack.auth.principal import Principal
from frontrack.member_profile.activity import ANY_CLUB_ID, MEMBER_ID, list_activity
from frontrack.member_profile.schemas import MemberProfileResponse
from frontrack.members.models import Member, Plan
from frontrack.members.service import create_member_not_found_error
from frontrack.notes.models import MemberNote
from frontrack.notes.policy import build_note_response
from frontrack.notes.schemas import MemberNoteResponse, StoredMemberNote
from frontrack.notes.service import MEMBER_NOTES_QUERY

HISTORY_LIMIT = 3

# The profile is the most frequent read after search, so its statements are built once.
PROFILE_QUERY = (
    select(
        Member,
        Plan.name,
        select(func.count())
        .where(MemberNote.member_id == Member.id, MemberNote.deleted_at.is_(None))
        .scalar_subquery(),
        select(func.count()).where(AccountAction.member_id == Member.id).scalar_subquery(),
    )
    .outerjoin(Member.plan)
    .where(Member.id == MEMBER_ID, Member.home_club_id == ANY_CLUB_ID)
)
LATEST_NOTES_QUERY = MEMBER_NOTES_QUERY.limit(HISTORY_LIMIT)
LATEST_ACTIONS_QUERY = MEMBER_ACTIONS_QUERY.limit(HISTORY_LIMIT)


async def list_latest_notes(
    session: AsyncSession, principal: Principal, member_id: UUID
) -> list[MemberNoteResponse]:
    rows = await session.execute(LATEST_NOTES_QUERY, {"member_id": member_id})
    return [build_note_response(principal, StoredMemberNote.model_validate(row)) for row in rows]


async def list_latest_actions(
    session: AsyncSession, member_id: UUID
) -> list[AccountActionResponse]:
    rows = await session.execute(LATEST_ACTIONS_QUERY, {"member_id": member_id})
    return [AccountActionResponse.model_validate(row) for row in rows]


async def get_profile(
    session: AsyncSession, principal: Principal, member_id: UUID
) -> MemberProfileResponse:
    parameters = {"member_id": member_id, "club_ids": principal.club_ids}
    row = (await session.execute(PROFILE_QUERY, parameters)).one_or_none()
    if row is None:
        raise create_member_not_found_error(member_id)
    member, plan_name, note_count, action_count = row
    notes = await list_latest_notes(session, principal, member_id) if note_count else []
    actions = await list_latest_actions(session, member_id) if action_count else []
    upcoming_bookings, recent_check_ins = await list_activity(
        session, member_id, principal.club_ids
    )
    club = principal.get_club(member.home_club_id)
    return MemberProfileResponse(
        id=member.id,
        member_number=member.member_number,
        first_name=member.first_name,
        last_name=member.last_name,
        name=member.full_name,
        phone=member.phone,
        email=member.email,
        home_club_id=club.id,
        home_club_name=club.name,
        status=member.status,
        plan_name=plan_name,
        join_date=member.join_date,
        balance_due_cents=member.balance_due_cents,
        currency=club.currency,
        allowed_actions=list_allowed_actions(principal, member),
        notes=notes,
        note_count=note_count,
        account_actions=actions,
        account_action_count=action_count,
        upcoming_bookings=upcoming_bookings,
        recent_check_ins=recent_check_ins,
    )
