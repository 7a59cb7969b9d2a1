"""Each test that takes `create_check_in_url` runs for an attendee and for a booking."""

from datetime import datetime, timedelta

import pytest
import time_machine

from frontrack.core.clock import get_now
from tests.schedule.rows import create_attendee, create_booking, create_item
from tests.support.api import get_error


@pytest.fixture(params=["schedule", "bookings"])
def topic(request):
    return request.param


@pytest.fixture
def create_check_in_url(topic, factory, club, member):
    async def create(starts_at=None, member=member):
        if topic == "bookings":
            booking = await create_booking(factory, club, member, starts_at)
            return f"/bookings/{booking.id}/check-in"
        item = await create_item(factory, club, starts_at)
        return f"/attendees/{(await create_attendee(factory, item, member)).id}/check-in"

    return create


async def test_check_in_offers_undo(create_check_in_url, staff_client):
    result = (await staff_client.put(await create_check_in_url())).json()
    assert (result["canCheckIn"], result["canUndoCheckIn"]) == (False, True)


async def test_second_check_in_keeps_the_first_time(
    create_check_in_url, staff_client, manager_client
):
    url = await create_check_in_url()
    first = (await staff_client.put(url)).json()
    assert (await manager_client.put(url)).json() == first


async def test_undo_clears_the_check_in(create_check_in_url, staff_client):
    url = await create_check_in_url()
    await staff_client.put(url)
    result = (await staff_client.delete(url)).json()
    assert (result["checkedInAt"], result["canCheckIn"]) == (None, True)


async def test_check_in_before_the_date_is_refused(create_check_in_url, staff_client):
    response = await staff_client.put(await create_check_in_url(get_now() + timedelta(days=2)))
    assert get_error(response) == (409, "invalid_state")


async def test_check_in_opens_before_midnight_for_a_start_just_after(
    create_check_in_url, create_client, staff
):
    url = await create_check_in_url(datetime.fromisoformat("2027-01-13T00:15-06:00"))
    with time_machine.travel(datetime.fromisoformat("2027-01-13T05:55Z")):
        response = await (await create_client(staff)).put(url)
    assert response.status_code == 200


async def test_check_in_after_the_end_records_the_start(create_check_in_url, staff_client):
    starts_at = get_now() - timedelta(days=1)
    result = (await staff_client.put(await create_check_in_url(starts_at))).json()
    assert datetime.fromisoformat(result["checkedInAt"]) == starts_at


async def test_check_in_requires_the_view_permission_too(
    create_check_in_url, factory, staff, staff_client
):
    await factory.update(staff, permissions=["attendance.write"])
    assert (await staff_client.put(await create_check_in_url())).status_code == 403


async def test_check_in_publishes_the_list_and_the_member(
    topic, create_check_in_url, factory, club, other_club, staff_client, collect_changes
):
    url = await create_check_in_url(member=await factory.create_member(other_club))
    await staff_client.put(url)
    assert await collect_changes() == {(topic, club.id), ("members", other_club.id)}


async def test_checked_in_booking_has_that_status(factory, club, member, staff_client):
    booking = await create_booking(factory, club, member)
    await staff_client.put(f"/bookings/{booking.id}/check-in")
    assert (await factory.reload(booking)).status == "checked_in"


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_cancelled_booking_stays_cancelled(method, factory, club, member, staff_client):
    booking = await create_booking(factory, club, member, status="cancelled")
    response = await staff_client.request(method, f"/bookings/{booking.id}/check-in")
    assert (response.status_code, (await factory.reload(booking)).status) == (409, "cancelled")
