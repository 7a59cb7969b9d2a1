from tests.schedule.rows import create_attendee, create_booking, create_item
from tests.support.route_case import RouteCase, RouteRequest


async def prepare_schedule(factory, club, user):
    return RouteRequest(f"/clubs/{club.id}/schedule")


async def prepare_bookings(factory, club, user):
    return RouteRequest(f"/clubs/{club.id}/bookings")


async def prepare_roster(factory, club, user):
    item = await create_item(factory, club)
    return RouteRequest(f"/schedule-items/{item.id}/attendees")


async def prepare_attendee_check_in(factory, club, user):
    item = await create_item(factory, club)
    attendee = await create_attendee(factory, item, await factory.create_member(club))
    return RouteRequest(f"/attendees/{attendee.id}/check-in")


async def prepare_booking_check_in(factory, club, user):
    booking = await create_booking(factory, club, await factory.create_member(club))
    return RouteRequest(f"/bookings/{booking.id}/check-in")


CASES = [
    RouteCase("GET", "/clubs/{club_id}/schedule", "schedule.view", 403, prepare_schedule),
    RouteCase("GET", "/clubs/{club_id}/bookings", "bookings.view", 403, prepare_bookings),
    RouteCase("GET", "/schedule-items/{item_id}/attendees", "schedule.view", 404, prepare_roster),
    *(
        RouteCase(method, path, "attendance.write", 404, prepare)
        for method in ("PUT", "DELETE")
        for path, prepare in (
            ("/attendees/{attendee_id}/check-in", prepare_attendee_check_in),
            ("/bookings/{booking_id}/check-in", prepare_booking_check_in),
        )
    ),
]
