from datetime import datetime

import pytest

from frontrack.core.pagination import PAGE_SIZE
from tests.support.api import get_invalid_fields
from tests.tours.support import create_follow_up, create_tour, get_names, get_start


@pytest.fixture
def get_list(club, staff_client):
    async def get(suffix="", **params):
        return await staff_client.get(f"/clubs/{club.id}/tours{suffix}", params=params)

    return get


async def test_day_lists_its_tours_in_time_order(factory, club, other_club, get_list):
    for name, day_offset, hour in [
        ("Late", 0, 23),
        ("Early", 0, 0),
        ("Next", 1, 0),
        ("Old", -1, 23),
    ]:
        starts_at = get_start(club, day_offset, hour)
        await create_tour(factory, club, prospect_name=name, starts_at=starts_at)
    await create_tour(factory, other_club)
    assert get_names((await get_list()).json()) == ["Early", "Late"]


async def test_today_is_the_date_at_the_club(factory, create_client, clock):
    clock.move_to(datetime.fromisoformat("2027-01-12T06:30Z"))
    club = await factory.create_club(timezone="America/Los_Angeles")
    client = await create_client(await factory.create_user(clubs=[club]))
    await create_tour(factory, club, prospect_name="January 11", starts_at=get_start(club, -1))
    await create_tour(factory, club, prospect_name="January 12", starts_at=get_start(club, 0))
    assert get_names((await client.get(f"/clubs/{club.id}/tours")).json()) == ["January 11"]


async def test_day_of_25_hours_includes_its_last_hour(factory, club, get_list):
    await create_tour(factory, club, starts_at=datetime.fromisoformat("2027-11-08T05:30Z"))
    assert len((await get_list(date="2027-11-07")).json()) == 1


@pytest.mark.parametrize(
    "date", ["2027-02-30", "tomorrow", "86400", "0001-01-01", "9999-12-31", "\x00"]
)
async def test_malformed_date_is_refused(date, get_list):
    assert get_invalid_fields(await get_list(date=date)) == ["date"]


async def test_follow_ups_are_those_due_or_overdue(factory, club, other_club, get_list):
    for name, day_offset in [("Due", 0), ("Overdue", -2), ("Later", 1)]:
        await create_follow_up(factory, club, day_offset, prospect_name=name)
    await create_follow_up(factory, other_club)
    assert get_names((await get_list("/follow-ups")).json()["items"]) == ["Overdue", "Due"]


async def test_unresolved_tours_are_earlier_and_open(factory, club, tour, get_list):
    for day_offset, status in enumerate(["completed", "no_show", "arrived", "scheduled"], -4):
        starts_at = get_start(club, day_offset)
        await create_tour(factory, club, prospect_name=status, status=status, starts_at=starts_at)
    assert get_names((await get_list("/unresolved")).json()["items"]) == ["scheduled", "arrived"]


async def test_pending_counts_match_the_lists(factory, club, other_club, get_list):
    for day_offset in (-1, 0, 0, 1):
        await create_follow_up(factory, club, day_offset)
    for tour_club in (club, club, other_club):
        await create_tour(factory, tour_club, starts_at=get_start(club, -1))
    assert (await get_list("/pending-counts")).json() == {
        "followUpCount": 3,
        "overdueFollowUpCount": 1,
        "unresolvedCount": 2,
    }


@pytest.mark.parametrize("suffix", ["/follow-ups", "/search"])
async def test_pages_hold_each_tour_once(suffix, factory, club, get_list):
    tours = [await create_follow_up(factory, club) for _ in range(PAGE_SIZE + 1)]
    first_page = (await get_list(suffix, q="priya")).json()
    second_page = (await get_list(suffix, q="priya", cursor=first_page["nextCursor"])).json()
    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(str(tour.id) for tour in tours)


@pytest.mark.parametrize("suffix", ["/follow-ups", "/unresolved"])
async def test_malformed_cursor_is_refused(suffix, get_list):
    assert get_invalid_fields(await get_list(suffix, cursor="WzFd")) == ["cursor"]


@pytest.mark.parametrize(
    ("text", "match_count"),
    [
        ("jose", 1),
        ("brien JOSÉ", 1),
        ("Jose\u0301", 1),
        ("O’Br", 1),
        ("(312) 555-0142", 1),
        ("+1 312 555 0142", 1),
        ("0142", 1),
        ("jose smith", 0),
        ("%%", 0),
        ("__", 0),
    ],
)
async def test_search_matches_name_and_phone_on_any_date(
    text, match_count, factory, club, other_club, get_list
):
    prospect = {"prospect_name": "José O'Brien", "prospect_phone": "312-555-0142"}
    await create_tour(factory, club, starts_at=get_start(club, 20), **prospect)
    await create_tour(factory, other_club, **prospect)
    assert len((await get_list("/search", q=text)).json()["items"]) == match_count


@pytest.mark.parametrize("text", ["j", " j ", "a\x00", "a" * 101])
async def test_invalid_search_text_is_refused(text, get_list):
    assert get_invalid_fields(await get_list("/search", q=text)) == ["q"]
