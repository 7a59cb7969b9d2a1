import asyncio
from datetime import datetime

import pytest
from sqlalchemy.exc import IntegrityError

from frontrack.bookings.models import Booking
from frontrack.core.clock import get_now
from tests.schedule.rows import create_booking
from tests.support.api import get_status_codes
from tests.support.console import get_field_error, get_text, parse_html

STARTS_AT = datetime.fromisoformat("2027-03-07T09:00-06:00")
FORM = {
    "category": "facility",
    "resource_name": "Squash court 1",
    "start_date": "2027-03-07",
    "start_time": "09:00",
    "duration_minutes": "60",
}


@pytest.fixture
def submit_form(console, club, member):
    path = f"/admin/bookings/{club.id}/new/{member.id}"
    return lambda **changes: console.submit(path, FORM | changes)


async def test_search_leads_to_the_form_on_the_selected_date(club, member, console):
    search = await console.get(f"/admin/bookings/{club.id}/new?date=2027-03-07&q=webb")
    link = parse_html(search).select_one("[aria-label='Choose Marcus Webb']")
    form = parse_html(await console.get(link["href"]))
    assert form.select_one("#start_date")["value"] == "2027-03-07"


async def test_booking_is_created_in_club_time(factory, submit_form):
    await submit_form()
    [booking] = await factory.list_rows(Booking)
    assert booking.starts_at == STARTS_AT


async def test_overlap_names_the_other_booking(submit_form):
    await submit_form()
    response = await submit_form(resource_name="SQUASH COURT 1", start_time="09:59")
    assert get_field_error(response, "resource_name") == (
        "Squash court 1 is already booked by Marcus Webb on Sun, Mar 7, 2027, 9:00 AM to 10:00 AM."
    )


async def test_overlap_from_the_previous_date_is_refused(submit_form):
    await submit_form(start_date="2027-03-06", start_time="21:30", duration_minutes="720")
    assert get_field_error(await submit_form(), "resource_name")


@pytest.mark.parametrize("changes", [{"start_time": "10:00"}, {"resource_name": "Squash court 2"}])
async def test_adjacent_period_or_other_resource_is_accepted(changes, submit_form):
    await submit_form()
    assert "was booked" in get_text(await submit_form(**changes))


async def test_same_name_at_another_club_is_accepted(factory, other_club, member, submit_form):
    await create_booking(factory, other_club, member, STARTS_AT)
    assert "was booked" in get_text(await submit_form())


async def test_simultaneous_requests_book_a_resource_once(submit_form):
    await submit_form(start_date="2027-03-01")
    responses = await asyncio.gather(*(submit_form(start_time=f"09:0{i}") for i in range(8)))
    assert get_status_codes(responses) == [200] + [422] * 7


async def test_database_refuses_an_overlap(factory, club, member):
    await create_booking(factory, club, member)
    with pytest.raises(IntegrityError, match="bookings_resource_overlap_excl"):
        await create_booking(factory, club, member)


async def test_start_in_the_dst_gap_is_refused(submit_form):
    response = await submit_form(start_date="2027-03-14", start_time="02:00")
    assert "The clocks go forward" in get_field_error(response, "start_time")


async def test_cancelled_member_is_refused(factory, member, submit_form):
    await factory.update(member, status="cancelled")
    assert "membership is cancelled" in get_text(await submit_form())


async def test_cancelling_frees_the_resource(factory, club, member, console, submit_form):
    booking = await create_booking(factory, club, member, STARTS_AT)
    await console.submit(f"/admin/bookings/{club.id}/{booking.id}/cancel")
    assert "was booked" in get_text(await submit_form())


async def test_checked_in_booking_cannot_be_cancelled(factory, club, member, console):
    booking = await create_booking(
        factory, club, member, status="checked_in", checked_in_at=get_now()
    )
    response = await console.submit(f"/admin/bookings/{club.id}/{booking.id}/cancel")
    assert response.status_code == 409
