from datetime import timedelta
from uuid import uuid4

from tests.support.api import get_error
from tests.tours.support import (
    NOW,
    change_status,
    create_tour,
    get_detail,
    get_event_kinds,
    get_start,
    patch_tour,
    undo_change,
)

UNAVAILABLE = (409, "undo_unavailable")


async def test_undo_restores_the_status_and_keeps_the_history(tour, staff_client):
    event_id = await change_status(staff_client, tour, "arrived")
    detail = (await undo_change(staff_client, tour, event_id)).json()
    assert (detail["status"], detail["arrivedAt"]) == ("scheduled", None)
    assert get_event_kinds(detail) == ["status_reverted", "status_changed"]


async def test_undo_clears_an_outcome_that_was_set_later(tour, staff_client):
    event_id = await change_status(staff_client, tour, "completed")
    await patch_tour(staff_client, tour, outcome="undecided", followUpDate="2027-01-15")
    detail = (await undo_change(staff_client, tour, event_id)).json()
    assert (detail["outcome"], detail["followUpDate"]) == (None, None)


async def test_undo_keeps_the_note_sent_with_the_change(tour, staff_client):
    event_id = await change_status(staff_client, tour, "completed", note="Liked the pool")
    assert (await undo_change(staff_client, tour, event_id)).json()["note"] == "Liked the pool"


async def test_undo_of_an_early_arrival_restores_the_start_time(factory, club, staff_client):
    tour = await create_tour(factory, club, starts_at=get_start(club, 3))
    event_id = await change_status(staff_client, tour, "arrived", startsAt=NOW.isoformat())
    await undo_change(staff_client, tour, event_id)
    assert (await factory.reload(tour)).starts_at == tour.starts_at


async def test_detail_offers_the_undo_until_it_expires(tour, staff_client):
    event_id = await change_status(staff_client, tour, "no_show")
    undoable_change = (await get_detail(staff_client, tour))["undoableChange"]
    assert undoable_change == {"eventId": event_id, "expiresAt": "2027-01-12T16:29:00Z"}


async def test_author_can_undo_for_five_minutes(tour, staff_client, clock):
    event_id = await change_status(staff_client, tour, "no_show")
    clock.shift(timedelta(minutes=5))
    assert (await undo_change(staff_client, tour, event_id)).status_code == 200


async def test_author_cannot_undo_after_five_minutes(tour, staff_client, clock):
    event_id = await change_status(staff_client, tour, "no_show")
    clock.shift(timedelta(minutes=5, seconds=1))
    assert get_error(await undo_change(staff_client, tour, event_id)) == UNAVAILABLE


async def test_manager_can_undo_at_any_time(tour, staff_client, manager_client, clock):
    event_id = await change_status(staff_client, tour, "no_show")
    clock.shift(timedelta(hours=11))
    assert (await undo_change(manager_client, tour, event_id)).status_code == 200


async def test_colleague_cannot_undo(tour, staff_client, colleague_client):
    event_id = await change_status(staff_client, tour, "no_show")
    assert get_error(await undo_change(colleague_client, tour, event_id)) == UNAVAILABLE


async def test_undo_never_reverts_a_later_status(tour, manager_client, colleague_client):
    event_id = await change_status(manager_client, tour, "arrived")
    await change_status(colleague_client, tour, "completed")
    assert get_error(await undo_change(manager_client, tour, event_id)) == UNAVAILABLE


async def test_author_cannot_undo_a_colleagues_outcome(tour, staff_client, colleague_client):
    event_id = await change_status(staff_client, tour, "completed")
    await patch_tour(colleague_client, tour, outcome="joined")
    assert get_error(await undo_change(staff_client, tour, event_id)) == UNAVAILABLE


async def test_repeated_undo_does_not_revert_the_earlier_change(tour, staff_client):
    await change_status(staff_client, tour, "arrived")
    event_id = await change_status(staff_client, tour, "completed")
    await undo_change(staff_client, tour, event_id)
    assert get_error(await undo_change(staff_client, tour, event_id)) == UNAVAILABLE


async def test_earlier_change_can_be_undone_after_the_later_one(tour, staff_client):
    first_id = await change_status(staff_client, tour, "arrived")
    await undo_change(staff_client, tour, await change_status(staff_client, tour, "completed"))
    assert (await undo_change(staff_client, tour, first_id)).json()["status"] == "scheduled"


async def test_unknown_event_is_refused(tour, manager_client):
    await change_status(manager_client, tour, "arrived")
    assert get_error(await undo_change(manager_client, tour, str(uuid4()))) == UNAVAILABLE


async def test_reopened_tour_drops_a_deactivated_assignee(factory, club, colleague, staff_client):
    tour = await create_tour(factory, club, assigned_staff_id=colleague.id)
    event_id = await change_status(staff_client, tour, "cancelled")
    await factory.update(colleague, active=False)
    assert (await undo_change(staff_client, tour, event_id)).json()["assignedStaffId"] is None
