import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import update

from frontrack.app import create_app
from frontrack.core.clock import get_now
from frontrack.doors.models import UnlockRateLimit
from tests.doors.support import create_door, list_events, request_unlock
from tests.support.api import get_error
from tests.support.sockets import open_subscribed_socket, receive_close_code


@pytest.fixture
def assert_refused(factory, fake, door):
    """Assert a 403 with `code`, one denied event at the door's club, and no controller call."""

    async def check(response, code):
        assert get_error(response) == (403, code)
        [event] = await list_events(factory)
        assert (event.kind, event.result, event.club_id) == ("quick_unlock", "denied", door.club_id)
        assert not fake.operation_counts

    return check


@pytest.fixture
async def second_worker_client(settings, staff_client):
    """The same user, at a server that shares only the database."""
    app = create_app(settings)
    yield httpx.AsyncClient(
        transport=httpx.ASGITransport(app),
        base_url="http://localhost",
        headers=staff_client.headers,
    )
    await app.state.engine.dispose()


async def backdate_rate_limits(session_factory, seconds):
    accepted_at = UnlockRateLimit.accepted_at - timedelta(seconds=seconds)
    async with session_factory.begin() as session:
        await session.execute(update(UnlockRateLimit).values(accepted_at=accepted_at))


async def test_missing_permission_is_refused(factory, staff, staff_client, door, assert_refused):
    await factory.update(staff, permissions=["access.view"])
    await assert_refused(await request_unlock(staff_client, door), "permission_denied")


@pytest.mark.parametrize("names_own_club", [True, False])
async def test_door_of_an_unassigned_club_is_refused(
    factory, create_client, other_club, door, assert_refused, names_own_club
):
    client = await create_client(await factory.create_user(clubs=[other_club]))
    response = await request_unlock(client, door, other_club.id if names_own_club else door.club_id)
    await assert_refused(response, "club_not_assigned")


async def test_door_outside_the_active_club_is_refused(
    factory, create_client, club, other_club, door, assert_refused
):
    client = await create_client(await factory.create_user(clubs=[club, other_club]))
    await assert_refused(await request_unlock(client, door, other_club.id), "club_not_assigned")


async def test_role_that_is_not_allowed_is_refused(factory, staff_client, door, assert_refused):
    await factory.update(door, allowed_roles=["manager", "operator"])
    await assert_refused(await request_unlock(staff_client, door), "door_role_denied")


async def test_offline_door_is_refused(factory, staff_client, door, assert_refused):
    await factory.update(door, offline_since=get_now())
    await assert_refused(await request_unlock(staff_client, door), "door_offline")


async def test_unknown_door_is_not_found(staff_client, club):
    response = await staff_client.post(f"/doors/{uuid4()}/unlock", json={"clubId": str(club.id)})
    assert response.status_code == 404


async def test_removed_door_is_not_found(factory, staff_client, door):
    await factory.update(door, controller_id=None)
    assert (await request_unlock(staff_client, door)).status_code == 404


async def test_deactivation_revokes_the_token_and_closes_its_socket(
    server_url, console, staff, staff_client, door, fake
):
    token = staff_client.headers["Authorization"].removeprefix("Bearer ")
    async with open_subscribed_socket(server_url, token) as socket:
        await console.submit(f"/admin/staff/{staff.id}/deactivate")
        assert await receive_close_code(socket)
    response = await request_unlock(staff_client, door)
    assert get_error(response) == (403, "account_not_approved")
    assert not fake.operation_counts


async def test_rate_limit_holds_across_workers_and_spares_a_colleague(
    factory, session_factory, staff_client, second_worker_client, manager_client, door
):
    first = await request_unlock(staff_client, door)
    await backdate_rate_limits(session_factory, 1)
    second = await request_unlock(second_worker_client, door)
    third = await request_unlock(manager_client, door)
    assert (first.json()["status"], third.json()["status"]) == ("confirmed", "confirmed")
    assert get_error(second) == (429, "rate_limited")
    assert 1 <= int(second.headers["Retry-After"]) <= 4
    results = [event.result for event in await list_events(factory)]
    assert results == ["granted", "denied", "granted"]


async def test_rate_limit_ends_after_five_seconds(session_factory, staff_client, door, fake_door):
    await request_unlock(staff_client, door)
    await backdate_rate_limits(session_factory, 5)
    await request_unlock(staff_client, door)
    assert len(fake_door.pulses) == 2


async def test_rate_limit_is_per_door(factory, staff_client, controller, door):
    other_door = await create_door(factory, controller, "Pool deck")
    await request_unlock(staff_client, door)
    assert (await request_unlock(staff_client, other_door)).json()["status"] == "confirmed"


async def test_refusal_does_not_start_the_rate_limit(factory, staff_client, door):
    await factory.update(door, offline_since=get_now())
    await request_unlock(staff_client, door)
    await factory.update(door, offline_since=None)
    assert (await request_unlock(staff_client, door)).json()["status"] == "confirmed"


async def test_fifty_simultaneous_requests_give_exactly_one_pulse(
    factory, staff_client, second_worker_client, door, fake_door
):
    clients = [staff_client, second_worker_client] * 25
    responses = await asyncio.gather(*(request_unlock(client, door) for client in clients))
    assert Counter(response.status_code for response in responses) == {200: 1, 429: 49}
    assert len(fake_door.pulses) == 1
    assert len(await list_events(factory)) == 50


async def test_door_of_an_unassigned_club_is_refused_without_a_body(
    factory, create_client, other_club, door, assert_refused
):
    client = await create_client(await factory.create_user(clubs=[other_club]))
    await assert_refused(await client.post(f"/doors/{door.id}/unlock"), "club_not_assigned")
