import asyncio

import pytest

from frontrack.clubs.models import Club
from tests.accounts.steps import list_entries, list_row_names
from tests.support.api import get_status_codes
from tests.support.console import get_field_error, read_form_values

DETAILS = {"name": "Harbor", "city": "Oslo", "timezone": "Europe/Oslo", "currency": "NOK"}


async def add_club(console, **values):
    return await console.submit("/admin/clubs/new", DETAILS | values)


async def test_added_club_is_listed(console):
    assert list_row_names(await add_club(console)) == ["Harbor"]


@pytest.mark.parametrize(
    ("field", "value", "expected_error"),
    [
        ("name", " ", "This is required."),
        ("name", "RIVERSIDE", "Another club already has this name."),
        ("timezone", "Mars/Olympus", "Choose one of the options."),
        ("timezone", "localtime", "Choose one of the options."),
        ("currency", "JPY", "Choose one of the options."),
    ],
)
async def test_invalid_field_is_named(console, club, field, value, expected_error):
    assert get_field_error(await add_club(console, **{field: value}), field) == expected_error


async def test_simultaneous_submissions_add_one_club(console, factory):
    await console.get("/admin/clubs")
    responses = await asyncio.gather(add_club(console), add_club(console))
    assert get_status_codes(responses) == [200, 422]
    assert len(await factory.list_rows(Club)) == 1


async def test_edit_reaches_the_profile_of_its_staff(console, club, staff_client):
    await console.submit(f"/admin/clubs/{club.id}", DETAILS)
    assert (await staff_client.get("/me")).json()["clubs"] == [{"id": str(club.id), **DETAILS}]


async def test_edit_is_audited_with_the_changed_values(console, factory, club):
    values = {"name": club.name, "city": "Dallas", "timezone": club.timezone}
    await console.submit(f"/admin/clubs/{club.id}", values)
    (entry,) = await list_entries(factory, club)
    assert (entry.old_values, entry.new_values) == ({"city": "Austin"}, {"city": "Dallas"})


async def test_edit_cannot_take_the_name_of_another_club(console, club, other_club):
    response = await console.submit(f"/admin/clubs/{club.id}", DETAILS | {"name": "Northgate"})
    assert get_field_error(response, "name") == "Another club already has this name."


async def test_stale_form_keeps_a_changed_timezone(console, factory, club):
    path = f"/admin/clubs/{club.id}"
    values = read_form_values(await console.get(path))
    await factory.update(club, timezone="America/Denver")
    await console.submit(path, values | {"city": "El Paso"})
    club = await factory.reload(club)
    assert (club.city, club.timezone) == ("El Paso", "America/Denver")
