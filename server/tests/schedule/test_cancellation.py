from datetime import timedelta

from frontrack.bookings.cancellation import cancel_future_bookings
from frontrack.core.clock import get_now
from frontrack.schedule.cancellation import cancel_future_attendance
from frontrack.schedule.models import Attendee
from tests.schedule.rows import create_attendee, create_booking, create_item

DAY = timedelta(days=1)


async def cancel_reservations(session_factory, member):
    async with session_factory.begin() as session:
        await cancel_future_attendance(session, member.id)
        await cancel_future_bookings(session, member.id)


async def test_future_booking_at_any_club_is_cancelled(
    factory, session_factory, other_club, member
):
    booking = await create_booking(factory, other_club, member, get_now() + DAY)
    await cancel_reservations(session_factory, member)
    assert (await factory.reload(booking)).status == "cancelled"


async def test_past_booking_stays(factory, session_factory, club, member):
    booking = await create_booking(factory, club, member, get_now() - DAY)
    await cancel_reservations(session_factory, member)
    assert (await factory.reload(booking)).status == "booked"


async def test_only_the_future_attendance_of_that_member_is_removed(
    factory, session_factory, club, member
):
    past_item = await create_item(factory, club, get_now() - DAY)
    future_item = await create_item(factory, club, get_now() + DAY)
    past_attendee = await create_attendee(factory, past_item, member)
    other_attendee = await create_attendee(factory, future_item, await factory.create_member(club))
    await create_attendee(factory, future_item, member)
    await cancel_reservations(session_factory, member)
    remaining_ids = {attendee.id for attendee in await factory.list_rows(Attendee)}
    assert remaining_ids == {past_attendee.id, other_attendee.id}


async def test_cancellation_publishes_each_affected_list(
    factory, session_factory, club, other_club, member, collect_changes
):
    await create_attendee(factory, await create_item(factory, club, get_now() + DAY), member)
    await create_booking(factory, other_club, member, get_now() + DAY)
    await cancel_reservations(session_factory, member)
    assert await collect_changes() == {("schedule", club.id), ("bookings", other_club.id)}
