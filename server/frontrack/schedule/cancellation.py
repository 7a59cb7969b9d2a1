from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.clock import get_now
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.schedule.models import Attendee, ScheduleItem


async def cancel_future_attendance(session: AsyncSession, member_id: UUID) -> None:
    """Remove `member_id` from every item that has not started.

    The caller holds the member's row lock. A row that is already checked in stays.
    """
    result = await session.scalars(
        delete(Attendee)
        .where(
            Attendee.member_id == member_id,
            Attendee.checked_in_at.is_(None),
            Attendee.schedule_item_id == ScheduleItem.id,
            ScheduleItem.starts_at > get_now(),
        )
        .returning(ScheduleItem.club_id)
        .execution_options(synchronize_session=False)
    )
    for club_id in set(result):
        await publish_club_change(session, Topic.SCHEDULE, club_id)
