"""Simultaneous requests, each in its own committed transaction."""

from tests.support.api import get_status_codes
from tests.support.locks import send_simultaneously
from tests.tours.support import (
    change_status,
    create_follow_up,
    get_detail,
    get_event_kinds,
    patch_tour,
    undo_change,
)


async def test_one_of_two_statuses_wins(factory, tour, staff_client, colleague_client):
    responses = await send_simultaneously(
        factory,
        tour,
        patch_tour(staff_client, tour, status="arrived", expectedStatus="scheduled"),
        patch_tour(colleague_client, tour, status="no_show", expectedStatus="scheduled"),
    )
    assert get_status_codes(responses) == [200, 409]
    assert get_event_kinds(await get_detail(staff_client, tour)) == ["status_changed"]


async def test_same_status_gives_one_undo(factory, tour, staff_client, manager_client):
    responses = await send_simultaneously(
        factory,
        tour,
        patch_tour(staff_client, tour, status="arrived", expectedStatus="scheduled"),
        patch_tour(manager_client, tour, status="arrived", expectedStatus="scheduled"),
    )
    assert get_status_codes(responses) == [200, 200]
    assert sum(bool(response.json()["undoableChange"]) for response in responses) == 1


async def test_two_completions_keep_one_outcome_and_both_notes(
    factory, tour, staff_client, colleague_client
):
    completion = {"status": "completed", "expectedStatus": "scheduled"}
    await send_simultaneously(
        factory,
        tour,
        patch_tour(staff_client, tour, **completion, outcome="joined", note="Signed up"),
        patch_tour(colleague_client, tour, **completion, outcome="declined", note="Too far"),
    )
    detail = await get_detail(staff_client, tour)
    assert get_event_kinds(detail) == ["note_added", "note_added", "status_changed"]


async def test_one_of_two_outcomes_wins(factory, club, staff_client, colleague_client):
    tour = await create_follow_up(factory, club)
    responses = await send_simultaneously(
        factory,
        tour,
        patch_tour(staff_client, tour, outcome="joined", expectedOutcome="undecided"),
        patch_tour(colleague_client, tour, outcome="declined", expectedOutcome="undecided"),
    )
    assert get_status_codes(responses) == [200, 409]


async def test_no_note_is_lost(factory, tour, staff_client):
    notes = [f"Note {index}" for index in range(5)]
    await send_simultaneously(
        factory, tour, *(patch_tour(staff_client, tour, note=note) for note in notes)
    )
    detail = await get_detail(staff_client, tour)
    saved_notes = [event["newValues"]["note"] for event in detail["history"]]
    assert (sorted(saved_notes), detail["note"]) == (notes, saved_notes[0])


async def test_undo_and_a_later_change_exclude_each_other(
    factory, tour, staff_client, colleague_client
):
    event_id = await change_status(staff_client, tour, "arrived")
    responses = await send_simultaneously(
        factory,
        tour,
        undo_change(staff_client, tour, event_id),
        patch_tour(colleague_client, tour, status="completed", expectedStatus="arrived"),
    )
    assert get_status_codes(responses) == [200, 409]
