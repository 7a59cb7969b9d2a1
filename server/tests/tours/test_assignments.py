import asyncio

import pytest

from frontrack.staff_administration.locks import lock_account
from frontrack.tours.assignments import unassign_staff_member
from tests.support.api import get_invalid_fields
from tests.tours.support import (
    change_status,
    create_follow_up,
    create_tour,
    get_date,
    get_detail,
    get_start,
    patch_tour,
    undo_change,
)


@pytest.fixture
def unassign_colleague(session_factory, club, colleague, admin):
    async def unassign():
        async with session_factory.begin() as session:
            await unassign_staff_member(session, colleague.id, [club.id], admin)

    return unassign


async def test_assignment_names_the_assignee_in_the_history(tour, colleague, staff_client):
    detail = (await patch_tour(staff_client, tour, assignedStaffId=str(colleague.id))).json()
    assert detail["assignedStaffName"] == detail["history"][0]["assignedStaffName"] == "Kim Novak"


async def test_null_unassigns(factory, club, colleague, staff_client):
    tour = await create_tour(factory, club, assigned_staff_id=colleague.id)
    await patch_tour(staff_client, tour, assignedStaffId=None)
    assert (await factory.reload(tour)).assigned_staff_id is None


async def test_omitted_assignee_is_kept(factory, club, colleague, staff_client):
    tour = await create_tour(factory, club, assigned_staff_id=colleague.id)
    await patch_tour(staff_client, tour, status="arrived")
    assert (await factory.reload(tour)).assigned_staff_id == colleague.id


async def test_assignee_of_another_club_is_refused(factory, other_club, tour, staff_client):
    stranger = await factory.create_user(clubs=[other_club])
    response = await patch_tour(staff_client, tour, assignedStaffId=str(stranger.id))
    assert get_invalid_fields(response) == ["assignedStaffId"]


@pytest.mark.parametrize("values", [{"approved": False}, {"active": False}, {"permissions": []}])
async def test_ineligible_assignee_is_refused(values, factory, tour, colleague, staff_client):
    await factory.update(colleague, **values)
    response = await patch_tour(staff_client, tour, assignedStaffId=str(colleague.id))
    assert get_invalid_fields(response) == ["assignedStaffId"]


async def test_assignees_are_the_clubs_eligible_staff(
    factory, club, other_club, colleague, staff_client
):
    await factory.create_user(name="Pete Larsen", clubs=[club], active=False)
    await factory.create_user(name="Asha Patel", clubs=[other_club])
    response = await staff_client.get(f"/clubs/{club.id}/tours/assignees")
    assert [assignee["name"] for assignee in response.json()] == ["Kim Novak", "Luis Ortega"]


async def test_unassignment_releases_future_tours_and_follow_ups_at_the_club(
    factory, club, other_club, colleague, unassign_colleague
):
    past = {"assigned_staff_id": colleague.id, "starts_at": get_start(club, -1)}
    future = {"assigned_staff_id": colleague.id, "starts_at": get_start(club, 1)}
    tours = {
        "future": await create_tour(factory, club, **future),
        "follow-up": await create_follow_up(factory, club, **past),
        "past": await create_tour(factory, club, **past),
        "cancelled": await create_tour(factory, club, status="cancelled", **future),
        "other club": await create_tour(factory, other_club, **future),
    }
    await unassign_colleague()
    released = [name for name in tours if not (await factory.reload(tours[name])).assigned_staff_id]
    assert released == ["future", "follow-up"]


async def test_unassignment_is_in_the_history(
    factory, club, colleague, staff_client, unassign_colleague
):
    tour = await create_follow_up(factory, club, assigned_staff_id=colleague.id)
    await unassign_colleague()
    [event] = (await get_detail(staff_client, tour))["history"]
    assert (event["kind"], event["authorName"]) == ("assigned", "Morgan Ellis")


async def test_new_follow_up_is_not_left_with_a_deactivated_assignee(
    factory, club, colleague, staff_client
):
    tour = await create_tour(factory, club, status="arrived", assigned_staff_id=colleague.id)
    await factory.update(colleague, active=False)
    follow_up = {"outcome": "undecided", "followUpDate": str(get_date(2))}
    response = await patch_tour(staff_client, tour, status="completed", **follow_up)
    assert response.json()["assignedStaffId"] is None


async def test_past_tour_moved_to_the_future_is_not_left_with_a_deactivated_assignee(
    factory, club, colleague, staff_client
):
    tour = await create_tour(
        factory, club, starts_at=get_start(club, -1), assigned_staff_id=colleague.id
    )
    await factory.update(colleague, active=False)
    response = await patch_tour(staff_client, tour, startsAt=get_start(club, 1).isoformat())
    assert response.json()["assignedStaffId"] is None


async def test_undo_of_a_follow_up_does_not_wait_for_a_change_to_its_assignee(
    factory, session_factory, club, colleague, staff_client
):
    tour = await create_tour(factory, club, assigned_staff_id=colleague.id)
    follow_up = {"outcome": "undecided", "followUpDate": str(get_date(2))}
    event_id = await change_status(staff_client, tour, "completed", **follow_up)
    async with session_factory.begin() as session, asyncio.timeout(30):
        await lock_account(session, colleague.id)
        response = await undo_change(staff_client, tour, event_id)
    assert response.status_code == 200
