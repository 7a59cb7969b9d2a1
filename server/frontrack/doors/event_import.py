"""Stores the badge events that a controller reports."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.clock import get_now
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.doors.drivers.interface import BadgeEvent, EventBatch
from frontrack.doors.models import AccessEvent, AccessEventKind, AccessResult, Controller, Door
from frontrack.doors.service import list_doors
from frontrack.members.models import Member

UNKNOWN_HOLDER_LABEL = "Unknown badge"


async def load_members_by_number(
    session: AsyncSession, club_id: UUID, events: list[BadgeEvent]
) -> dict[str | None, Member]:
    numbers = {event.holder_token for event in events} | {event.holder_name for event in events}
    members = await session.scalars(
        select(Member).where(
            Member.home_club_id == club_id, Member.member_number.in_(numbers - {None})
        )
    )
    return {member.member_number: member for member in members}


def create_event_row(
    event: BadgeEvent, door: Door, members_by_number: dict[str | None, Member]
) -> dict[str, object]:
    member = members_by_number.get(event.holder_token) or members_by_number.get(event.holder_name)
    return {
        "door_id": door.id,
        "club_id": door.club_id,
        # A controller whose clock is ahead must not keep its events at the top of the feed.
        "occurred_at": min(event.occurred_at, get_now()),
        "kind": AccessEventKind.DENIED if event.denial_reason else AccessEventKind.MEMBER_ENTRY,
        "result": AccessResult.DENIED if event.denial_reason else AccessResult.GRANTED,
        "detail": event.denial_reason,
        "actor_label": member.full_name if member else event.holder_name or UNKNOWN_HOLDER_LABEL,
        "member_id": member.id if member else None,
        "source_key": event.key,
    }


async def store_event_batch(
    session: AsyncSession, controller: Controller, batch: EventBatch
) -> None:
    """Store the events with their cursor, so that a restart neither loses nor repeats one."""
    await session.execute(
        update(Controller).where(Controller.id == controller.id).values(event_cursor=batch.cursor)
    )
    doors = await list_doors(session, Door.controller_id == controller.id)
    doors_by_token = {door.controller_token: door for door in doors}
    events = [event for event in batch.events if event.door_token in doors_by_token]
    if not events:
        return
    members = await load_members_by_number(session, controller.club_id, events)
    rows = [create_event_row(event, doors_by_token[event.door_token], members) for event in events]
    await session.execute(insert(AccessEvent).values(rows).on_conflict_do_nothing())
    await publish_club_change(session, Topic.ACCESS_EVENTS, controller.club_id)
