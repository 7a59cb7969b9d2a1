"""Creates schedule items, attendees and bookings. Each starts now unless told otherwise."""

from datetime import timedelta

from frontrack.bookings.models import Booking
from frontrack.core.clock import get_now
from frontrack.schedule.models import Attendee, ScheduleItem


def create_period(starts_at):
    starts_at = starts_at or get_now()
    return {"starts_at": starts_at, "ends_at": starts_at + timedelta(hours=1)}


async def create_item(factory, club, starts_at=None, **values):
    defaults = {
        "kind": "class",
        "title": "Power Yoga",
        "trainer_name": "Asha Patel",
        "room": "Studio B",
        "capacity": 12,
        **create_period(starts_at),
    }
    return await factory.add(ScheduleItem(club_id=club.id, **defaults | values))


async def create_attendee(factory, item, member, **values):
    return await factory.add(Attendee(schedule_item_id=item.id, member_id=member.id, **values))


async def create_booking(factory, club, member, starts_at=None, **values):
    defaults = {
        "category": "facility",
        "resource_name": "Squash court 1",
        **create_period(starts_at),
    }
    return await factory.add(Booking(club_id=club.id, member_id=member.id, **defaults | values))
