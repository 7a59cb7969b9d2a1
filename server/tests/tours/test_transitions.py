from itertools import permutations

import pytest

from frontrack.tours.models import TourStatus
from tests.support.api import get_error
from tests.tours.support import NOW, create_tour, get_detail, get_event_kinds, get_start, patch_tour

DAY_OFFSETS = {"yesterday": -1, "today": 0, "tomorrow": 1}
# The tour dates on which each transition is allowed. Every other pair is refused.
TRANSITIONS = {
    ("scheduled", "arrived"): {"yesterday", "today"},
    ("scheduled", "completed"): {"yesterday", "today"},
    ("scheduled", "no_show"): {"yesterday", "today"},
    ("scheduled", "cancelled"): {"yesterday", "today", "tomorrow"},
    ("arrived", "cancelled"): {"yesterday", "today", "tomorrow"},
    ("arrived", "completed"): {"yesterday", "today", "tomorrow"},
    ("no_show", "arrived"): {"today"},
}


@pytest.mark.parametrize("day", DAY_OFFSETS)
@pytest.mark.parametrize(("old_status", "new_status"), list(permutations(TourStatus, 2)))
async def test_status_pair_follows_the_table(
    old_status, new_status, day, factory, club, staff_client
):
    starts_at = get_start(club, DAY_OFFSETS[day])
    tour = await create_tour(factory, club, status=old_status, starts_at=starts_at)
    is_offered = new_status in (await get_detail(staff_client, tour))["allowedStatuses"]

    response = await patch_tour(staff_client, tour, status=new_status)

    is_allowed = day in TRANSITIONS.get((old_status, new_status), ())
    expected = (True, 200, new_status) if is_allowed else (False, 409, old_status)
    assert (is_offered, response.status_code, (await factory.reload(tour)).status) == expected


@pytest.mark.parametrize("status", TourStatus)
async def test_current_status_succeeds_without_history(status, factory, club, staff_client):
    tour = await create_tour(factory, club, status=status)
    response = await patch_tour(staff_client, tour, status=status)
    assert (response.status_code, response.json()["history"]) == (200, [])


async def test_repeated_status_offers_no_undo(tour, staff_client):
    await patch_tour(staff_client, tour, status="arrived")
    response = await patch_tour(staff_client, tour, status="arrived")
    assert response.json()["undoableChange"] is None


async def test_stale_expected_status_is_refused(tour, staff_client, colleague_client):
    await patch_tour(colleague_client, tour, status="no_show")
    response = await patch_tour(staff_client, tour, status="arrived", expectedStatus="scheduled")
    assert get_error(response) == (409, "invalid_tour_transition")


async def test_status_change_records_author_and_time(tour, staff_client):
    [event] = (await patch_tour(staff_client, tour, status="arrived")).json()["history"]
    assert (event["authorName"], event["occurredAt"]) == ("Luis Ortega", "2027-01-12T16:24:00Z")


async def test_tour_date_is_the_date_at_the_club(factory, club, staff_client):
    """23:00 in Chicago is already tomorrow in UTC."""
    tour = await create_tour(factory, club, starts_at=get_start(club, 0, hour=23))
    assert (await patch_tour(staff_client, tour, status="arrived")).status_code == 200


async def test_early_arrival_moves_the_tour_to_today(factory, club, staff_client):
    tour = await create_tour(factory, club, starts_at=get_start(club, 3))
    response = await patch_tour(staff_client, tour, status="arrived", startsAt=NOW.isoformat())
    assert get_event_kinds(response.json()) == ["status_changed"]
    assert (await factory.reload(tour)).starts_at == NOW


async def test_viewer_is_offered_no_change(factory, club, tour, create_client):
    viewer = await factory.create_user(clubs=[club], permissions=["tours.view"])
    detail = await get_detail(await create_client(viewer), tour)
    assert (detail["allowedStatuses"], detail["allowedActions"]) == ([], [])


@pytest.mark.parametrize("day", DAY_OFFSETS)
async def test_arrival_now_is_offered_for_another_date(day, factory, club, staff_client):
    tour = await create_tour(factory, club, starts_at=get_start(club, DAY_OFFSETS[day]))
    actions = (await get_detail(staff_client, tour))["allowedActions"]
    assert ("arrive_now" in actions) == (day != "today")
