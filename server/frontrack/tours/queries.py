"""Reads of one tour and of tour lists."""

from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, Uuid, and_, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from frontrack.auth.principal import Principal
from frontrack.clubs.local_time import (
    convert_to_instant,
    get_today,
    match_local_dates,
)
from frontrack.clubs.models import Club
from frontrack.core.errors import NotFoundError
from frontrack.core.pagination import PAGE_SIZE, Page, decode_cursor, select_newest_page, split_page
from frontrack.core.schemas import Date
from frontrack.members.models import Member
from frontrack.members.search import split_into_terms
from frontrack.staff.models import StaffUser
from frontrack.staff.permissions import Permission
from frontrack.tours.assignments import select_assignees
from frontrack.tours.models import IS_OPEN, Tour, TourEvent
from frontrack.tours.rules import get_allowed_actions, get_allowed_statuses
from frontrack.tours.schemas import (
    MemberPhoneMatch,
    PendingTourCounts,
    TourAssignee,
    TourDetailResponse,
    TourEventResponse,
    TourFields,
    TourPhoneMatches,
    TourResponse,
)
from frontrack.tours.undo import find_undoable_change

MAX_PHONE_MATCHES = 3
FOLLOW_UP_KEY = TypeAdapter(tuple[Date, UUID])

TOURS_QUERY = select(Tour, StaffUser.name).outerjoin(StaffUser)

Assignee = aliased(StaffUser)
HISTORY_QUERY = (
    select(
        TourEvent.__table__,
        StaffUser.name.label("author_name"),
        Assignee.name.label("assigned_staff_name"),
    )
    .join(StaffUser, StaffUser.id == TourEvent.author_id)
    .outerjoin(Assignee, Assignee.id == TourEvent.new_values["assigned_staff_id"].astext.cast(Uuid))
    .order_by(TourEvent.sequence_number.desc())
)


def create_not_found_error(tour_id: UUID) -> NotFoundError:
    return NotFoundError(f"No tour at this user's clubs has id {tour_id}")


def build_response(tour: Tour, assignee_name: str | None, principal: Principal) -> TourResponse:
    club = principal.get_club(tour.club_id)
    can_manage = principal.has_permission(Permission.TOURS_MANAGE)
    return TourResponse(
        **{name: getattr(tour, name) for name in TourFields.model_fields},
        assigned_staff_name=assignee_name,
        allowed_statuses=get_allowed_statuses(tour.status, tour.starts_at, club)
        if can_manage
        else [],
        allowed_actions=get_allowed_actions(tour, club) if can_manage else [],
    )


async def fetch_tours(
    session: AsyncSession, principal: Principal, query: Select[Tour, str]
) -> list[TourResponse]:
    return [build_response(tour, name, principal) for tour, name in await session.execute(query)]


async def list_history(session: AsyncSession, tour_id: UUID) -> list[TourEventResponse]:
    rows = await session.execute(HISTORY_QUERY.where(TourEvent.tour_id == tour_id))
    return [TourEventResponse.model_validate(row) for row in rows]


async def get_detail(
    session: AsyncSession, principal: Principal, tour_id: UUID
) -> TourDetailResponse:
    query = TOURS_QUERY.where(Tour.id == tour_id, Tour.club_id.in_(principal.club_ids))
    tours = await fetch_tours(session, principal, query)
    if not tours:
        raise create_not_found_error(tour_id)
    history = await list_history(session, tour_id)
    return TourDetailResponse(
        **dict(tours[0]), history=history, undoable_change=find_undoable_change(history, principal)
    )


async def list_day(
    session: AsyncSession, principal: Principal, club: Club, local_date: date
) -> list[TourResponse]:
    query = TOURS_QUERY.where(
        Tour.club_id == club.id, match_local_dates(Tour.starts_at, club, local_date)
    )
    return await fetch_tours(session, principal, query.order_by(Tour.starts_at, Tour.id))


async def fetch_latest_first(
    session: AsyncSession, principal: Principal, condition: ColumnElement[bool], cursor: str | None
) -> Page[TourResponse]:
    # Selecting only ids lets `condition` be checked in an index, without reading the rejected rows.
    page_ids = select_newest_page(select(Tour.id).where(condition), Tour.starts_at, Tour.id, cursor)
    query = TOURS_QUERY.where(Tour.id.in_(page_ids)).order_by(Tour.starts_at.desc(), Tour.id.desc())
    tours = await fetch_tours(session, principal, query)
    items, next_cursor = split_page(tours, lambda tour: (tour.starts_at, tour.id))
    return Page(items=items, next_cursor=next_cursor)


def match_unresolved(club: Club) -> ColumnElement[bool]:
    start_of_today = convert_to_instant(club, get_today(club))
    return and_(Tour.club_id == club.id, IS_OPEN, Tour.starts_at < start_of_today)


def match_due_follow_ups(club: Club) -> ColumnElement[bool]:
    return and_(Tour.club_id == club.id, Tour.follow_up_date <= get_today(club))


async def list_unresolved(
    session: AsyncSession, principal: Principal, club: Club, cursor: str | None
) -> Page[TourResponse]:
    return await fetch_latest_first(session, principal, match_unresolved(club), cursor)


async def list_follow_ups(
    session: AsyncSession, principal: Principal, club: Club, cursor: str | None
) -> Page[TourResponse]:
    query = TOURS_QUERY.where(match_due_follow_ups(club)).order_by(Tour.follow_up_date, Tour.id)
    if cursor:
        key = decode_cursor(cursor, FOLLOW_UP_KEY)
        query = query.where(tuple_(Tour.follow_up_date, Tour.id) > key)
    tours = await fetch_tours(session, principal, query.limit(PAGE_SIZE + 1))
    items, next_cursor = split_page(tours, lambda tour: (tour.follow_up_date, tour.id))
    return Page(items=items, next_cursor=next_cursor)


async def count_pending(session: AsyncSession, club: Club) -> PendingTourCounts:
    unresolved_count = select(func.count()).where(match_unresolved(club)).correlate(None)
    query = select(
        func.count().label("follow_up_count"),
        func.count().filter(Tour.follow_up_date < get_today(club)).label("overdue_follow_up_count"),
        unresolved_count.scalar_subquery().label("unresolved_count"),
    ).where(match_due_follow_ups(club))
    return PendingTourCounts.model_validate((await session.execute(query)).one())


async def search_tours(
    session: AsyncSession, principal: Principal, club: Club, text: str, cursor: str | None
) -> Page[TourResponse]:
    terms = await split_into_terms(session, text)
    if not terms:
        return Page(items=[], next_cursor=None)
    matches = [Tour.search_text.like(f"%{term}%") for term in terms]
    condition = and_(Tour.club_id == club.id, *matches)
    return await fetch_latest_first(session, principal, condition, cursor)


async def list_assignees(session: AsyncSession, club: Club) -> list[TourAssignee]:
    rows = await session.execute(select_assignees(club.id).order_by(StaffUser.name))
    return [TourAssignee.model_validate(row) for row in rows]


async def find_phone_matches(
    session: AsyncSession, principal: Principal, phone: str
) -> TourPhoneMatches:
    """Find the open tours, follow-ups and members with `phone` that `principal` may see."""
    if not phone:
        return TourPhoneMatches(tours=[], members=[])
    phone_key = func.get_phone_key(phone)
    tours_query = TOURS_QUERY.where(
        Tour.phone_key == phone_key,
        Tour.club_id.in_(principal.club_ids),
        or_(IS_OPEN, Tour.follow_up_date.is_not(None)),
    ).order_by(Tour.starts_at.desc())
    tours = await fetch_tours(session, principal, tours_query.limit(MAX_PHONE_MATCHES))
    if not principal.has_permission(Permission.MEMBERS_VIEW):
        return TourPhoneMatches(tours=tours, members=[])
    members = await session.scalars(
        select(Member)
        .where(Member.phone_key == phone_key, Member.home_club_id.in_(principal.club_ids))
        .order_by(Member.last_name, Member.first_name)
        .limit(MAX_PHONE_MATCHES)
    )
    return TourPhoneMatches(
        tours=tours, members=[MemberPhoneMatch.model_validate(member) for member in members]
    )
