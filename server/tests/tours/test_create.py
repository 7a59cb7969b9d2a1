import asyncio
from uuid import uuid4

import pytest

from frontrack.tours.models import Tour
from tests.support.api import get_error, get_invalid_fields
from tests.tours.support import get_event_kinds


@pytest.fixture
def post_tour(club, staff_client):
    async def post(**body):
        json = {"prospectName": "Ben Carter"} | body
        return await staff_client.post(f"/clubs/{club.id}/tours", json=json)

    return post


async def test_name_alone_creates_an_arrived_walk_in(post_tour):
    tour = (await post_tour()).json()
    assert (tour["status"], tour["source"], tour["isWalkIn"]) == ("arrived", "walk_in", True)


async def test_booking_returns_its_fields(post_tour, staff):
    fields = {
        "prospectPhone": "(512) 555-0142",
        "startsAt": "2027-01-15T16:00:00Z",
        "assignedStaffId": str(staff.id),
        "source": "referral",
        "note": "Asks about the pool",
    }
    response = await post_tour(**fields)
    assert response.status_code == 201
    assert response.json().items() >= (fields | {"status": "scheduled"}).items()


async def test_booking_with_source_walk_in_is_not_a_walk_in(post_tour):
    response = await post_tour(startsAt="2027-01-15T16:00:00Z", source="walk_in")
    assert response.json()["isWalkIn"] is False


async def test_note_follows_the_creation_in_the_history(post_tour):
    assert get_event_kinds((await post_tour(note="Hello")).json()) == ["note_added", "created"]


async def test_simultaneous_requests_with_one_id_create_one_tour(post_tour, factory):
    tour_id = str(uuid4())
    responses = await asyncio.gather(*(post_tour(id=tour_id) for _ in range(3)))
    assert [response.json()["id"] for response in responses] == [tour_id] * 3
    assert len(await factory.list_rows(Tour)) == 1


async def test_reused_id_with_another_body_is_refused(post_tour):
    tour_id = str(uuid4())
    await post_tour(id=tour_id)
    assert get_error(await post_tour(id=tour_id, prospectName="Ann")) == (409, "id_conflict")


async def test_id_of_another_clubs_tour_is_refused(post_tour, factory, other_club, create_client):
    client = await create_client(await factory.create_user(clubs=[other_club]))
    response = await client.post(f"/clubs/{other_club.id}/tours", json={"prospectName": "Ann"})
    assert get_error(await post_tour(id=response.json()["id"])) == (409, "id_conflict")


async def test_assignee_of_another_club_is_refused(post_tour, factory, other_club):
    stranger = await factory.create_user(clubs=[other_club])
    response = await post_tour(assignedStaffId=str(stranger.id))
    assert get_invalid_fields(response) == ["assignedStaffId"]
    assert await factory.list_rows(Tour) == []


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({"prospectName": "  "}, "prospectName"),
        ({"prospectName": "A\x00"}, "prospectName"),
        ({"prospectName": "A" * 101}, "prospectName"),
        ({"prospectPhone": "555"}, "prospectPhone"),
        ({"startsAt": "2027-01-15T16:00:00"}, "startsAt"),
        ({"startsAt": "9999-12-31T23:59:59-12:00"}, "startsAt"),
        ({"status": "scheduled"}, "startsAt"),
        ({"status": "arrived", "startsAt": "2027-01-15T16:00:00Z"}, "startsAt"),
        ({"status": "completed"}, "status"),
        ({"source": "billboard"}, "source"),
    ],
)
async def test_invalid_field_is_named(body, field, post_tour):
    assert get_invalid_fields(await post_tour(**body)) == [field]


async def test_unix_time_is_not_a_start_time(club, staff_client):
    body = {"prospectName": "Priya Raman", "startsAt": 1_800_000_000}
    response = await staff_client.post(f"/clubs/{club.id}/tours", json=body)
    assert get_invalid_fields(response) == ["startsAt"]
