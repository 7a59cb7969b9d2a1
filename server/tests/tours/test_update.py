from uuid import uuid4

import pytest
from sqlalchemy import delete
from sqlalchemy.exc import DBAPIError

from frontrack.tours.models import TourEvent, TourStatus
from tests.support.api import get_error, get_invalid_fields
from tests.tours.support import (
    create_follow_up,
    create_tour,
    get_detail,
    get_event_kinds,
    patch_tour,
)


@pytest.mark.parametrize("status", TourStatus)
async def test_note_is_allowed_in_every_status(status, factory, club, staff_client):
    tour = await create_tour(factory, club, status=status)
    assert (await patch_tour(staff_client, tour, note="Called")).json()["note"] == "Called"


async def test_notes_are_appended(tour, staff_client):
    await patch_tour(staff_client, tour, note="First")
    detail = (await patch_tour(staff_client, tour, note="Second")).json()
    assert [event["newValues"]["note"] for event in detail["history"]] == ["Second", "First"]


async def test_repeated_note_id_appends_once(tour, staff_client):
    body = {"note": "Called", "noteId": str(uuid4())}
    await patch_tour(staff_client, tour, **body)
    assert get_event_kinds((await patch_tour(staff_client, tour, **body)).json()) == ["note_added"]


async def test_note_id_of_a_refused_request_can_be_reused(tour, staff_client):
    note = {"note": "Called", "noteId": str(uuid4())}
    await patch_tour(staff_client, tour, status="completed", expectedStatus="arrived", **note)
    assert get_event_kinds((await patch_tour(staff_client, tour, **note)).json()) == ["note_added"]


async def test_history_cannot_be_deleted(tour, staff_client, session_factory):
    await patch_tour(staff_client, tour, note="Called")
    async with session_factory() as session:
        with pytest.raises(DBAPIError, match="append-only"):
            await session.execute(delete(TourEvent))


async def test_each_kind_of_edit_has_its_own_event(tour, staff, staff_client):
    response = await patch_tour(
        staff_client,
        tour,
        prospectName="Priya Rao",
        assignedStaffId=str(staff.id),
        startsAt="2027-01-15T16:00:00Z",
    )
    assert get_event_kinds(response.json()) == ["rescheduled", "assigned", "edited"]


async def test_unchanged_values_add_no_history(tour, staff_client):
    body = {"prospectName": tour.prospect_name, "startsAt": tour.starts_at.isoformat()}
    assert (await patch_tour(staff_client, tour, **body, source=None)).json()["history"] == []


async def test_edit_keeps_the_old_value(tour, staff_client):
    [event] = (await patch_tour(staff_client, tour, prospectName="Priya Rao")).json()["history"]
    assert event["oldValues"]["prospectName"] == "Priya Raman"


@pytest.mark.parametrize("status", ["arrived", "completed", "no_show", "cancelled"])
async def test_only_a_scheduled_tour_is_rescheduled(status, factory, club, staff_client):
    tour = await create_tour(factory, club, status=status)
    response = await patch_tour(staff_client, tour, startsAt="2027-01-15T16:00:00Z")
    assert get_error(response) == (409, "invalid_tour_transition")


@pytest.mark.parametrize(
    "state",
    [{"status": "no_show"}, {"status": "cancelled"}, {"status": "completed", "outcome": "joined"}],
)
async def test_closed_tour_is_not_edited(state, factory, club, staff_client):
    tour = await create_tour(factory, club, **state)
    assert (await patch_tour(staff_client, tour, prospectName="Ann")).status_code == 409


async def test_refused_status_discards_the_edits_sent_with_it(factory, club, staff_client):
    tour = await create_tour(factory, club, status="arrived")
    await patch_tour(staff_client, tour, status="no_show", prospectName="Ann")
    assert (await factory.reload(tour)).prospect_name == "Priya Raman"


async def test_completion_stores_the_follow_up(tour, staff_client):
    body = {"status": "completed", "outcome": "undecided", "followUpDate": "2027-01-15"}
    assert (await patch_tour(staff_client, tour, **body)).json().items() >= body.items()


async def test_outcome_can_be_set_after_completion(tour, staff_client):
    await patch_tour(staff_client, tour, status="completed")
    assert (await patch_tour(staff_client, tour, outcome="joined")).json()["outcome"] == "joined"


async def test_follow_up_date_can_be_moved(factory, club, staff_client):
    tour = await create_follow_up(factory, club)
    response = await patch_tour(staff_client, tour, followUpDate="2027-01-19")
    assert response.json()["followUpDate"] == "2027-01-19"


async def test_final_outcome_clears_the_follow_up(factory, club, staff_client):
    tour = await create_follow_up(factory, club)
    assert (await patch_tour(staff_client, tour, outcome="declined")).json()["followUpDate"] is None


async def test_outcome_of_an_open_tour_is_refused(tour, staff_client):
    assert (await patch_tour(staff_client, tour, outcome="joined")).status_code == 409


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({"status": "postponed"}, "status"),
        ({"status": "arrived", "note": "A\x00"}, "note"),
        ({"status": "arrived", "note": "A" * 1001}, "note"),
        ({"note": "   "}, "note"),
        ({"status": "arrived", "outcome": "joined"}, "outcome"),
        ({"status": "completed", "outcome": "undecided"}, "followUpDate"),
        ({"status": "completed", "followUpDate": "2027-01-15"}, "followUpDate"),
        (
            {"status": "completed", "outcome": "undecided", "followUpDate": "2027-01-11"},
            "followUpDate",
        ),
    ],
)
async def test_invalid_field_changes_nothing(body, field, tour, staff_client):
    detail = await get_detail(staff_client, tour)
    assert get_invalid_fields(await patch_tour(staff_client, tour, **body)) == [field]
    assert await get_detail(staff_client, tour) == detail


async def test_note_of_1000_characters_is_accepted(tour, staff_client):
    assert (await patch_tour(staff_client, tour, note="🏋" * 1000)).status_code == 200


async def test_lone_surrogate_is_refused(tour, staff_client):
    response = await staff_client.patch(
        f"/tours/{tour.id}",
        content=rb'{"note": "\ud800"}',
        headers={"Content-Type": "application/json"},
    )
    assert get_error(response) == (422, "invalid_input")


async def test_body_over_one_megabyte_is_refused(tour, staff_client):
    response = await patch_tour(staff_client, tour, status="arrived", padding="x" * 1024 * 1024)
    assert get_error(response) == (413, "payload_too_large")


async def test_malformed_id_is_refused(staff_client):
    response = await staff_client.patch("/tours/42", json={"status": "arrived"})
    assert get_error(response) == (422, "invalid_input")
