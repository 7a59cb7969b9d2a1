from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_expression

from frontrack.clubs.local_time import match_local_dates
from frontrack.clubs.models import Club
from frontrack.core.errors import NotFoundError
from frontrack.schedule.models import Attendee, ScheduleItem

WITH_BOOKED_COUNT = with_expression(
    ScheduleItem.booked_count,
    select(func.count()).where(Attendee.schedule_item_id == ScheduleItem.id).scalar_subquery(),
)


async def list_items(
    session: AsyncSession, club: Club, first_date: date, day_count: int = 1
) -> Sequence[ScheduleItem]:
    """Return the items that start on these dates, in time order and with `booked_count`."""
    items = await session.scalars(
        select(ScheduleItem)
        .options(WITH_BOOKED_COUNT)
        .where(
            ScheduleItem.club_id == club.id,
            match_local_dates(ScheduleItem.starts_at, club, first_date, day_count),
        )
        .order_by(ScheduleItem.starts_at, ScheduleItem.title, ScheduleItem.id)
    )
    return items.all()


async def get_item(
    session: AsyncSession, item_id: UUID, club_ids: Collection[UUID], *, for_update: bool = False
) -> ScheduleItem:
    query = select(ScheduleItem).where(
        ScheduleItem.id == item_id, ScheduleItem.club_id.in_(club_ids)
    )
    if for_update:
        query = query.with_for_update().execution_options(populate_existing=True)
    item = await session.scalar(query)
    if item is None:
        raise NotFoundError(f"No schedule item at an accessible club has id {item_id}")
    return item


async def count_later_occurrences(session: AsyncSession, item: ScheduleItem) -> int:
    if item.series_id is None:
        return 0
    result = await session.execute(
        select(func.count()).where(
            ScheduleItem.series_id == item.series_id, ScheduleItem.starts_at > item.starts_at
        )
    )
    return result.scalar_one()
