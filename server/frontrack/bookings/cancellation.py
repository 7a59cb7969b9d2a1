from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.bookings.models import Booking, BookingStatus
from frontrack.core.clock import get_now
from frontrack.core.notifications import Topic, publish_club_change


async def cancel_future_bookings(session: AsyncSession, member_id: UUID) -> None:
    """Cancel every booking of `member_id` that has not started.

    The caller holds the member's row lock. A booking that is already checked in stays.
    """
    result = await session.scalars(
        update(Booking)
        .where(
            Booking.member_id == member_id,
            Booking.status == BookingStatus.BOOKED,
            Booking.starts_at > get_now(),
        )
        .values(status=BookingStatus.CANCELLED)
        .returning(Booking.club_id)
    )
    for club_id in set(result):
        await publish_club_change(session, Topic.BOOKINGS, club_id)
