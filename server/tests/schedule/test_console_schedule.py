import asyncio
from datetime import datetime, timedelta

import pytest

from frontrack.audit.models import AuditEntry
from frontrack.clubs.local_time import convert_to_local
from frontrack.schedule.models import ScheduleItem
from tests.schedule.rows import create_attendee, create_item
from tests.support.console import get_field_error, get_text, parse_html

FORM = {
    "kind": "class",
    "title": "Spin",
    "trainer_name": "Kim Novak",
    "room": "Studio A",
    "capacity": "10",
    "start_date": "2027-03-07",
    "start_time": "09:00",
    "duration_minutes": "60",
}


@pytest.fixture
def club(new_york_club):
    return new_york_club


@pytest.fixture
def submit_form(console, club):
    """Return a function that posts FORM with changes, as a new item or as an edit of `item`."""

    async def submit(item=None, **changes):
        path = f"items/{item.id}/edit" if item else "new"
        return await console.submit(f"/admin/schedule/{club.id}/{path}", FORM | changes)

    return submit


@pytest.fixture
async def series(factory, submit_form):
    """March 7, 14 and 21, 2027. DST starts on March 14."""
    await submit_form(repeat_until="2027-03-21")
    return await list_items(factory)


async def list_items(factory):
    return await factory.list_rows(ScheduleItem, order_by=ScheduleItem.starts_at)


async def list_local_starts(factory, club):
    items = await list_items(factory)
    return [f"{convert_to_local(club, item.starts_at):%m-%d %H:%M}" for item in items]


async def test_week_shows_an_item_under_its_local_date(factory, club, console):
    await create_item(factory, club, datetime.fromisoformat("2027-11-08T04:30Z"))
    page = parse_html(await console.get("/admin/schedule?date=2027-11-03"))
    sunday = page.select_one("[aria-labelledby=day-2027-11-07]").get_text(" ", strip=True)
    assert "11:30 PM Power Yoga" in sunday


@pytest.mark.parametrize("path", ["/admin/schedule", "/admin/bookings"])
async def test_page_without_any_club_says_so(path, console):
    assert "No clubs yet" in get_text(await console.get(path))


async def test_cleared_date_shows_the_current_week(club, console):
    assert (await console.get(f"/admin/schedule?club_id={club.id}&date=")).status_code == 200


async def test_title_stays_text(submit_form):
    assert "<b>Spin</b> Kim Novak" in get_text(await submit_form(title="<b>Spin</b>"))


@pytest.mark.usefixtures("series")
async def test_weekly_class_keeps_its_local_time_across_dst(factory, club):
    assert await list_local_starts(factory, club) == ["03-07 09:00", "03-14 09:00", "03-21 09:00"]


async def test_start_in_the_dst_gap_is_refused(submit_form):
    response = await submit_form(start_date="2027-03-14", start_time="02:30")
    assert "there is no 2:30 AM" in get_field_error(response, "start_time")


async def test_repetition_in_the_dst_gap_moves_forward_that_week(factory, club, submit_form):
    await submit_form(start_time="02:30", repeat_until="2027-03-21")
    assert await list_local_starts(factory, club) == ["03-07 02:30", "03-14 03:30", "03-21 02:30"]


async def test_ambiguous_start_is_the_earlier_instant(factory, submit_form):
    await submit_form(start_date="2027-11-07", start_time="01:30")
    [item] = await list_items(factory)
    assert item.starts_at == datetime.fromisoformat("2027-11-07T01:30-04:00")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("title", " "),
        ("room", "A\x00"),
        ("capacity", "0"),
        ("capacity", "501"),
        ("duration_minutes", "721"),
        ("start_time", "09:00+02:00"),
        ("start_date", "9999-12-31"),
        ("repeat_until", "2027-03-06"),
        ("repeat_until", "2028-03-09"),
    ],
)
async def test_invalid_field_is_named(name, value, submit_form):
    assert get_field_error(await submit_form(**{name: value}), name)


async def test_refused_form_keeps_its_values(submit_form):
    page = parse_html(await submit_form(capacity="0"))
    assert page.select_one("#title")["value"] == "Spin"


async def test_room_conflict_names_the_other_class(submit_form):
    await submit_form()
    response = await submit_form(trainer_name="Theo", room="studio a", start_time="09:30")
    expected = "Studio A is taken by Spin on Sun, Mar 7, 2027, 9:00 AM to 10:00 AM."
    assert get_field_error(response, "room") == expected


async def test_trainer_conflict_names_the_other_class(submit_form):
    await submit_form()
    response = await submit_form(kind="appointment", room="Office")
    assert "Kim Novak already has Spin" in get_field_error(response, "trainer_name")


@pytest.mark.parametrize(
    "changes", [{"start_time": "10:00"}, {"kind": "appointment", "trainer_name": "Theo"}]
)
async def test_adjacent_class_or_appointment_in_the_same_room_is_accepted(
    changes, factory, submit_form
):
    await submit_form()
    await submit_form(**changes)
    assert len(await list_items(factory)) == 2


async def test_conflict_in_one_week_refuses_the_whole_series(factory, club, submit_form):
    await submit_form(start_date="2027-03-21")
    await submit_form(repeat_until="2027-03-28")
    assert await list_local_starts(factory, club) == ["03-21 09:00"]


async def test_simultaneous_classes_in_one_room_create_one(factory, submit_form):
    await submit_form(start_date="2027-03-01")
    await asyncio.gather(*(submit_form(trainer_name=f"Trainer {index}") for index in range(6)))
    assert len(await list_items(factory)) == 2


async def test_edit_form_saves_unchanged(factory, club, console, series):
    path = f"/admin/schedule/{club.id}/items/{series[1].id}/edit"
    inputs = parse_html(await console.get(path)).select("main input:not([type=radio]), [checked]")
    response = await console.submit(path, {field["name"]: field["value"] for field in inputs})
    assert "Spin was saved." in get_text(response)


async def test_editing_one_date_leaves_the_others(factory, club, series, submit_form):
    await submit_form(series[1], start_date="2027-03-14", start_time="10:00")
    assert await list_local_starts(factory, club) == ["03-07 09:00", "03-14 10:00", "03-21 09:00"]


async def test_editing_following_dates_moves_them_all(factory, club, series, submit_form):
    await submit_form(series[1], scope="following", start_date="2027-03-13", start_time="08:00")
    assert await list_local_starts(factory, club) == ["03-07 09:00", "03-13 08:00", "03-20 08:00"]


async def test_series_can_move_by_a_whole_week(factory, club, series, submit_form):
    await submit_form(series[0], scope="following", start_date="2027-03-14")
    assert await list_local_starts(factory, club) == ["03-14 09:00", "03-21 09:00", "03-28 09:00"]


async def test_edit_that_merges_two_occurrences_is_refused(series, submit_form):
    await submit_form(series[1], start_date="2027-03-21", start_time="15:00")
    response = await submit_form(series[0], scope="following")
    assert "already has Spin" in get_field_error(response, "trainer_name")


async def test_capacity_below_a_later_roster_is_refused(factory, club, series, submit_form):
    for _ in range(2):
        await create_attendee(factory, series[2], await factory.create_member(club))
    response = await submit_form(series[0], scope="following", capacity="1")
    assert "2 members are booked on Mar 21, 2027" in get_field_error(response, "capacity")


async def test_edit_publishes_the_profiles_of_its_attendees(
    factory, club, other_club, submit_form, collect_changes
):
    item = await create_item(factory, club)
    await create_attendee(factory, item, await factory.create_member(other_club))
    await submit_form(item)
    assert await collect_changes() == {("schedule", club.id), ("members", other_club.id)}


async def test_edit_is_in_the_audit_log(factory, series, submit_form):
    await submit_form(series[0], duration_minutes="45")
    [entry] = await factory.list_rows(AuditEntry, AuditEntry.action == "updated")
    assert (entry.old_values["minutes"], entry.new_values["minutes"]) == (60, 45)


@pytest.mark.parametrize(
    ("scope", "expected_starts"),
    [("single", ["03-07 09:00", "03-21 09:00"]), ("following", ["03-07 09:00"])],
)
async def test_removal_follows_its_scope(
    scope, expected_starts, factory, club, member, console, series
):
    await create_attendee(factory, series[1], member)
    await console.submit(f"/admin/schedule/{club.id}/items/{series[1].id}/remove", {"scope": scope})
    assert await list_local_starts(factory, club) == expected_starts


async def test_duration_is_elapsed_time_across_dst(factory, submit_form):
    await submit_form(start_date="2027-03-14", start_time="01:30")
    [item] = await list_items(factory)
    assert item.ends_at - item.starts_at == timedelta(hours=1)
