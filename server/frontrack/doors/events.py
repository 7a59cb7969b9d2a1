"""Writes and lists access events."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.auth.principal import Principal
from frontrack.clubs.local_time import match_local_dates
from frontrack.clubs.models import Club
from frontrack.core.clock import get_now
from frontrack.core.errors import NotFoundError
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.core.pagination import select_newest_page, split_page
from frontrack.doors.models import AccessEvent, AccessResult, Door, DoorFailureReason
from frontrack.doors.schemas import AccessEventPage, AccessEventResponse
from frontrack.members.models import Member
from frontrack.staff.permissions import Permission

STAFF_HISTORY_HOURS = 24
DOOR_NAME = select(Door.name).where(Door.id == AccessEvent.door_id).scalar_subquery()

FAILURE_DETAILS = {
    DoorFailureReason.NO_RESPONSE: "Door did not respond",
    DoorFailureReason.REFUSED: "Controller refused",
    DoorFailureReason.BLOCKED: "Door is blocked",
    DoorFailureReason.LOCKED_DOWN: "Door is in lockdown",
    DoorFailureReason.INVALID_REPLY: "Unexpected reply from the controller",
    DoorFailureReason.INVALID_CREDENTIALS: "Controller password not accepted",
    DoorFailureReason.UNTRUSTED_CERTIFICATE: "Controller certificate not trusted",
    DoorFailureReason.ADDRESS_NOT_ALLOWED: "Controller address not allowed",
}


@dataclass(frozen=True)
class EventFilter:
    door_id: UUID | None
    result: AccessResult | None
    local_date: date | None


async def record_event(session: AsyncSession, door: Door, event: AccessEvent) -> None:
    event.door_id, event.club_id = door.id, door.club_id
    session.add(event)
    await publish_club_change(session, Topic.ACCESS_EVENTS, door.club_id)


async def build_scope_condition(
    session: AsyncSession, club: Club, door_id: UUID | None
) -> ColumnElement[bool]:
    """Select a club's or one door's events. One column alone leaves the planner one index."""
    if door_id is None:
        return AccessEvent.club_id == club.id
    if not await session.scalar(
        select(exists().where(Door.id == door_id, Door.club_id == club.id))
    ):
        raise NotFoundError(f"Club {club.id} has no door with id {door_id}")
    return AccessEvent.door_id == door_id


def build_visible_member_id(principal: Principal) -> ColumnElement[UUID]:
    can_view_members = principal.has_permission(Permission.MEMBERS_VIEW)
    club_ids = principal.club_ids if can_view_members else []
    return (
        select(Member.id)
        .where(Member.id == AccessEvent.member_id, Member.home_club_id.in_(club_ids))
        .scalar_subquery()
    )


async def list_events(
    session: AsyncSession,
    principal: Principal,
    club: Club,
    event_filter: EventFilter,
    cursor: str | None,
    page_size: int,
) -> AccessEventPage:
    """List a club's events, newest first."""
    history_hours = None if principal.is_manager else STAFF_HISTORY_HOURS
    conditions = [await build_scope_condition(session, club, event_filter.door_id)]
    if history_hours:
        conditions.append(AccessEvent.occurred_at >= get_now() - timedelta(hours=history_hours))
    if event_filter.result:
        # A prepared statement uses the partial indexes only when the value is a literal.
        result = literal(event_filter.result, AccessEvent.result.type, literal_execute=True)
        conditions.append(AccessEvent.result == result)
    if event_filter.local_date:
        conditions.append(match_local_dates(AccessEvent.occurred_at, club, event_filter.local_date))

    query = select(
        AccessEvent.id,
        AccessEvent.door_id,
        DOOR_NAME.label("door_name"),
        AccessEvent.club_id,
        AccessEvent.occurred_at,
        AccessEvent.kind,
        AccessEvent.actor_label,
        AccessEvent.result,
        AccessEvent.detail,
        AccessEvent.mode,
        build_visible_member_id(principal).label("member_id"),
    ).where(*conditions)
    rows = await session.execute(
        select_newest_page(query, AccessEvent.occurred_at, AccessEvent.id, cursor, page_size)
    )
    events = [AccessEventResponse.model_validate(row._asdict()) for row in rows]
    items, next_cursor = split_page(events, lambda event: (event.occurred_at, event.id), page_size)
    return AccessEventPage(items=items, next_cursor=next_cursor, history_limit_hours=history_hours)
