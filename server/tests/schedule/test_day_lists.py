from datetime import datetime

import pytest
import time_machine

from tests.schedule.rows import create_attendee, create_booking, create_item

parse_instant = datetime.fromisoformat


async def get_values(client, path, field_name, **params):
    response = await client.get(path, params=params)
    return [row[field_name] for row in response.json()]


async def test_schedule_is_in_time_order(factory, club, staff_client):
    await create_item(factory, club, parse_instant("2027-01-12T18:00-06:00"), title="Boxing")
    await create_item(factory, club, parse_instant("2027-01-12T07:00-06:00"), title="Spin")
    path = f"/clubs/{club.id}/schedule"
    assert await get_values(staff_client, path, "title", date="2027-01-12") == ["Spin", "Boxing"]


async def test_schedule_holds_only_the_items_of_that_club(factory, club, other_club, staff_client):
    await create_item(factory, other_club, parse_instant("2027-01-12T12:00-06:00"))
    path = f"/clubs/{club.id}/schedule"
    assert await get_values(staff_client, path, "id", date="2027-01-12") == []


async def test_booked_count_is_counted_from_the_attendees(factory, club, member, staff_client):
    item = await create_item(factory, club, parse_instant("2027-01-12T07:00-06:00"))
    await create_item(factory, club, parse_instant("2027-01-12T09:00-06:00"))
    await create_attendee(factory, item, member)
    await create_attendee(factory, item, await factory.create_member(club))
    path = f"/clubs/{club.id}/schedule"
    assert await get_values(staff_client, path, "bookedCount", date="2027-01-12") == [2, 0]


@pytest.mark.parametrize("resource", ["schedule", "bookings"])
async def test_default_date_is_today_at_the_club(resource, factory, create_client):
    club = await factory.create_club(timezone="America/Los_Angeles")
    member = await factory.create_member(club)
    for starts_at in map(parse_instant, ("2027-01-11T17:00Z", "2027-01-12T17:00Z")):
        await create_item(factory, club, starts_at)
        await create_booking(factory, club, member, starts_at)
    with time_machine.travel(parse_instant("2027-01-12T06:30Z")):
        client = await create_client(await factory.create_user(clubs=[club]))
        starts = await get_values(client, f"/clubs/{club.id}/{resource}", "startsAt")
    assert starts == ["2027-01-11T17:00:00Z"]


@pytest.mark.parametrize(
    ("date", "expected_starts"),
    [
        ("2027-11-07", ["2027-11-08T04:30:00Z"]),
        ("2027-11-08", []),
        ("2027-03-14", []),
        ("2027-03-15", ["2027-03-15T04:30:00Z"]),
    ],
)
async def test_booking_near_a_dst_change_is_on_its_local_date(
    date, expected_starts, factory, new_york_club, new_york_client, member
):
    for starts_at in ("2027-11-08T04:30Z", "2027-03-15T04:30Z"):
        await create_booking(factory, new_york_club, member, parse_instant(starts_at))
    path = f"/clubs/{new_york_club.id}/bookings"
    assert await get_values(new_york_client, path, "startsAt", date=date) == expected_starts


async def test_bookings_are_filtered_by_category(factory, club, member, staff_client):
    starts_at = parse_instant("2027-01-12T12:00-06:00")
    await create_booking(factory, club, member, starts_at)
    await create_booking(
        factory, club, member, starts_at, category="service", resource_name="Massage"
    )
    path = f"/clubs/{club.id}/bookings"
    params = {"date": "2027-01-12", "category": "service"}
    assert await get_values(staff_client, path, "resourceName", **params) == ["Massage"]


async def test_booking_of_a_visitor_holds_only_the_name(factory, club, other_club, staff_client):
    visitor = await factory.create_member(other_club, status="past_due")
    await create_booking(factory, club, visitor, parse_instant("2027-01-12T12:00-06:00"))
    [booking] = (await staff_client.get(f"/clubs/{club.id}/bookings?date=2027-01-12")).json()
    expected = {"memberName": "Marcus Webb", "memberId": None, "memberStatus": None}
    assert booking.items() >= expected.items()


@pytest.mark.parametrize(
    "query",
    ["schedule?date=2027-02-30", "schedule?date=9999-12-31", "bookings?category=sauna"],
)
async def test_invalid_parameter_is_refused(query, club, staff_client):
    assert (await staff_client.get(f"/clubs/{club.id}/{query}")).status_code == 422
