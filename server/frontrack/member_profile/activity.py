"""A member's upcoming reservations and recent check-ins, read in one statement."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.bookings.models import Booking, BookingStatus
from frontrack.core.clock import get_now
from frontrack.doors.models import AccessEvent, AccessEventKind, Door
from frontrack.member_profile.schemas import MemberActivity, MemberActivityKind
from frontrack.schedule.models import Attendee, ScheduleItem

UPCOMING_LIMIT = 20
CHECK_IN_LIMIT = 10

MEMBER_ID = bindparam("member_id", type_=Uuid())
ANY_CLUB_ID = any_(bindparam("club_ids", type_=ARRAY(Uuid())))

ActivityQuery = Select[*tuple[Any, ...]]
TimeColumn = SQLColumnExpression[datetime] | SQLColumnExpression[datetime | None]


def select_activity(
    source: type[AccessEvent | Booking | ScheduleItem],
    kind: SQLColumnExpression[StrEnum],
    title: SQLColumnExpression[str],
    time: TimeColumn,
) -> ActivityQuery:
    return select(
        source.id,
        cast(kind, Text).label("kind"),
        title.label("title"),
        source.club_id,
        time.label("occurs_at"),
    ).where(source.club_id == ANY_CLUB_ID)


def select_bookings(time: TimeColumn) -> ActivityQuery:
    query = select_activity(Booking, Booking.category, Booking.resource_name, time)
    return query.where(Booking.member_id == MEMBER_ID)


def select_attendance(time: TimeColumn) -> ActivityQuery:
    query = select_activity(ScheduleItem, ScheduleItem.kind, ScheduleItem.title, time)
    return query.join_from(Attendee, ScheduleItem).where(Attendee.member_id == MEMBER_ID)


def merge_sources(sources: list[ActivityQuery], *, is_upcoming: bool) -> ActivityQuery:
    """Take the rows nearest to now. Limiting each source lets its index scan stop early."""

    def limit_rows(query: ActivityQuery) -> ActivityQuery:
        time = query.selected_columns.occurs_at
        if is_upcoming:
            return query.order_by(time).limit(UPCOMING_LIMIT)
        return query.order_by(time.desc()).limit(CHECK_IN_LIMIT)

    rows = union_all(*map(limit_rows, sources)).subquery()
    return limit_rows(select(rows, literal(is_upcoming).label("is_upcoming")))


UPCOMING_SOURCES = [
    select_bookings(Booking.starts_at).where(
        Booking.checked_in_at.is_(None),
        Booking.status == BookingStatus.BOOKED,
        Booking.ends_at > bindparam("now"),
    ),
    select_attendance(ScheduleItem.starts_at).where(
        Attendee.checked_in_at.is_(None), ScheduleItem.ends_at > bindparam("now")
    ),
]
CHECK_IN_SOURCES = [
    select_bookings(Booking.checked_in_at).where(Booking.checked_in_at.is_not(None)),
    select_attendance(Attendee.checked_in_at).where(Attendee.checked_in_at.is_not(None)),
    select_activity(
        AccessEvent, literal(MemberActivityKind.DOOR), Door.name, AccessEvent.occurred_at
    )
    .join_from(AccessEvent, Door)
    .where(AccessEvent.member_id == MEMBER_ID, AccessEvent.kind == AccessEventKind.MEMBER_ENTRY),
]
ACTIVITY_QUERY = union_all(
    merge_sources(UPCOMING_SOURCES, is_upcoming=True),
    merge_sources(CHECK_IN_SOURCES, is_upcoming=False),
).order_by("occurs_at")


async def list_activity(
    session: AsyncSession, member_id: UUID, club_ids: list[UUID]
) -> tuple[list[MemberActivity], list[MemberActivity]]:
    """Return the reservations, soonest first, and the check-ins, latest first, at `club_ids`."""
    parameters = {"member_id": member_id, "club_ids": club_ids, "now": get_now()}
    rows = (await session.execute(ACTIVITY_QUERY, parameters)).all()
    return (
        [MemberActivity.model_validate(row) for row in rows if row.is_upcoming],
        [MemberActivity.model_validate(row) for row in reversed(rows) if not row.is_upcoming],
    )
