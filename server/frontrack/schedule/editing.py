"""Creates, edits and removes schedule items, singly or as a weekly series."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass, fields, replace
from datetime import date, timedelta
from enum import StrEnum
from itertools import pairwise
from uuid import UUID, uuid4

from sqlalchemy import delete, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.audit.service import AuditSubject, SubjectType, record_audit_entry
from frontrack.clubs.local_time import convert_to_local, get_local_date
from frontrack.clubs.models import Club
from frontrack.core.errors import ConflictError
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.members.models import Member
from frontrack.reservations.periods import LocalPeriod, Period
from frontrack.reservations.service import lock_calendar
from frontrack.schedule.models import Attendee, ScheduleItem, ScheduleKind
from frontrack.schedule.queries import get_item
from frontrack.staff.models import StaffUser

WEEK = timedelta(weeks=1)


class SeriesScope(StrEnum):
    SINGLE = "single"
    FOLLOWING = "following"


@dataclass(frozen=True)
class ItemDetails:
    kind: ScheduleKind
    title: str
    trainer_name: str
    room: str
    capacity: int


class ItemOverlapError(ConflictError):
    def __init__(self, item: ScheduleItem, *, is_same_trainer: bool) -> None:
        field_name = "trainer_name" if is_same_trainer else "room"
        super().__init__(f"Schedule item {item.id} overlaps and has the same {field_name}")
        self.item = item
        self.is_same_trainer = is_same_trainer


class CapacityTooLowError(ConflictError):
    def __init__(self, item: ScheduleItem, booked_count: int) -> None:
        super().__init__(f"capacity is below the {booked_count} attendees of item {item.id}")
        self.item = item
        self.booked_count = booked_count


def get_audit_subject(club: Club, item: ScheduleItem) -> AuditSubject:
    name = f"{item.title}, {get_local_date(club, item.starts_at)}, {club.name}"
    return AuditSubject(SubjectType.SCHEDULE, item.id, name)


def get_audit_values(club: Club, item: ScheduleItem) -> dict[str, object]:
    return {
        **{field.name: getattr(item, field.name) for field in fields(ItemDetails)},
        "start": f"{convert_to_local(club, item.starts_at):%Y-%m-%d %H:%M}",
        "minutes": (item.ends_at - item.starts_at) // timedelta(minutes=1),
    }


async def require_no_overlap(
    session: AsyncSession,
    club: Club,
    details: ItemDetails,
    periods: Sequence[Period],
    replaced_ids: Sequence[UUID] = (),
) -> None:
    """A trainer leads one item at a time and a room holds one class. Appointments share rooms."""
    is_same_trainer = func.lower(ScheduleItem.trainer_name) == func.lower(details.trainer_name)
    shares_resource = is_same_trainer
    if details.kind is ScheduleKind.CLASS:
        is_same_room = func.lower(ScheduleItem.room) == func.lower(details.room)
        shares_resource |= is_same_room & (ScheduleItem.kind == ScheduleKind.CLASS)
    overlaps = [
        period.match_overlap(ScheduleItem.starts_at, ScheduleItem.ends_at) for period in periods
    ]
    result = await session.execute(
        select(ScheduleItem, is_same_trainer)
        .where(ScheduleItem.club_id == club.id, ScheduleItem.id.not_in(replaced_ids))
        .where(shares_resource, or_(*overlaps))
        .order_by(ScheduleItem.starts_at)
        .limit(1)
    )
    if row := result.first():
        raise ItemOverlapError(row[0], is_same_trainer=row[1])


async def require_capacity(session: AsyncSession, item_ids: Sequence[UUID], capacity: int) -> None:
    result = await session.execute(
        select(ScheduleItem, func.count())
        .join(Attendee)
        .where(ScheduleItem.id.in_(item_ids))
        .group_by(ScheduleItem.id)
        .having(func.count() > capacity)
        .order_by(func.count().desc())
        .limit(1)
    )
    if row := result.first():
        raise CapacityTooLowError(*row)


async def lock_occurrences(
    session: AsyncSession, club: Club, item_id: UUID, scope: SeriesScope
) -> list[ScheduleItem]:
    """Lock and return the item, then, with scope FOLLOWING, the later ones of its series."""
    await lock_calendar(session, club.id)
    item = await get_item(session, item_id, [club.id], for_update=True)
    if scope is SeriesScope.SINGLE or item.series_id is None:
        return [item]
    later_items = await session.scalars(
        select(ScheduleItem)
        .where(ScheduleItem.series_id == item.series_id, ScheduleItem.starts_at > item.starts_at)
        .order_by(ScheduleItem.starts_at)
        .with_for_update()
    )
    return [item, *later_items]


async def publish_item_changes(session: AsyncSession, club: Club, item_ids: Sequence[UUID]) -> None:
    """Refresh the club's schedule and the profiles of the items' attendees."""
    await publish_club_change(session, Topic.SCHEDULE, club.id)
    home_club_ids = await session.scalars(
        select(Member.home_club_id)
        .join(Attendee)
        .where(Attendee.schedule_item_id.in_(item_ids))
        .distinct()
    )
    for home_club_id in home_club_ids:
        await publish_club_change(session, Topic.MEMBERS, home_club_id)


async def create_items(
    session: AsyncSession,
    actor: StaffUser,
    club: Club,
    details: ItemDetails,
    first_period: LocalPeriod,
    repeat_until: date | None,
) -> list[ScheduleItem]:
    """Create one item, or one a week at the same club time up to and including `repeat_until`."""
    first_date = first_period.start_date
    week_count = ((repeat_until or first_date) - first_date) // WEEK + 1
    periods = [
        replace(first_period, start_date=first_date + week_index * WEEK).resolve(club)
        for week_index in range(week_count)
    ]
    await lock_calendar(session, club.id)
    await require_no_overlap(session, club, details, periods)

    series_id = uuid4() if week_count > 1 else None
    items = [
        ScheduleItem(club_id=club.id, series_id=series_id, **asdict(details), **asdict(period))
        for period in periods
    ]
    session.add_all(items)
    await session.flush()
    new = get_audit_values(club, items[0]) | {"weeks": week_count}
    record_audit_entry(session, actor, get_audit_subject(club, items[0]), "created", new=new)
    await publish_club_change(session, Topic.SCHEDULE, club.id)
    return items


async def update_items(
    session: AsyncSession,
    actor: StaffUser,
    club: Club,
    item_id: UUID,
    scope: SeriesScope,
    details: ItemDetails,
    new_period: LocalPeriod,
) -> list[ScheduleItem]:
    """Apply the details, time and duration, and move every date as far as the item's own."""
    items = await lock_occurrences(session, club, item_id, scope)
    item_ids = [item.id for item in items]
    dates = [get_local_date(club, item.starts_at) for item in items]
    date_offset = new_period.start_date - dates[0]
    periods = [replace(new_period, start_date=day + date_offset).resolve(club) for day in dates]
    # Two occurrences can share a date after one of them was moved singly.
    for item, (earlier, later) in zip(items[1:], pairwise(periods), strict=True):
        if later.starts_at < earlier.ends_at:
            raise ItemOverlapError(item, is_same_trainer=True)
    await require_no_overlap(session, club, details, periods, item_ids)
    await require_capacity(session, item_ids, details.capacity)

    old = get_audit_values(club, items[0])
    for item, period in zip(items, periods, strict=True):
        for name, value in (asdict(details) | asdict(period)).items():
            setattr(item, name, value)
    new = get_audit_values(club, items[0]) | {"weeks": len(items)}
    subject = get_audit_subject(club, items[0])
    record_audit_entry(session, actor, subject, "updated", old=old, new=new)
    await publish_item_changes(session, club, item_ids)
    return items


async def remove_items(
    session: AsyncSession, actor: StaffUser, club: Club, item_id: UUID, scope: SeriesScope
) -> list[ScheduleItem]:
    """Delete the items with their attendees."""
    items = await lock_occurrences(session, club, item_id, scope)
    item_ids = [item.id for item in items]
    old = get_audit_values(club, items[0]) | {"weeks": len(items)}
    record_audit_entry(session, actor, get_audit_subject(club, items[0]), "removed", old=old)
    await publish_item_changes(session, club, item_ids)
    await session.execute(delete(ScheduleItem).where(ScheduleItem.id.in_(item_ids)))
    return items
