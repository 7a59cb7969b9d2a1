import asyncio

import pytest
from sqlalchemy import func, select

from dev.server.fake_controller.device import Behavior
from dev.server.processes import wait_until
from frontrack.core.clock import get_now
from frontrack.doors.deadline import COMMAND_TIMEOUT_SECONDS
from frontrack.doors.modes import store_polled_mode
from tests.doors.support import (
    advance_event_loop_clock,
    await_after_deadline,
    list_events,
    poll_once,
    request_mode,
)
from tests.support.api import get_error


@pytest.fixture
async def pending_change(manager_client, door, fake_door):
    """A change to `unlocked` that the controller has applied and not yet confirmed."""
    fake_door.behavior = Behavior.REPLIES_LATE
    request = asyncio.create_task(request_mode(manager_client, door, "unlocked"))
    await wait_until(lambda: fake_door.action == "Unlock")
    yield
    advance_event_loop_clock(COMMAND_TIMEOUT_SECONDS)
    await request


@pytest.mark.parametrize(
    ("mode", "action"), [("locked", "Lock"), ("unlocked", "Unlock"), ("scheduled", "Release")]
)
async def test_mode_reaches_the_controller_and_is_stored(
    factory, manager_client, door, fake_door, mode, action
):
    fake_door.action = "Block"
    response = await request_mode(manager_client, door, mode)
    assert response.json()["persistentMode"] == mode
    assert (await factory.reload(door)).persistent_mode == mode
    assert fake_door.action == action


async def test_mode_change_writes_one_event(factory, manager_client, door, poller):
    await request_mode(manager_client, door, "unlocked")
    await poll_once(poller)
    [event] = await list_events(factory)
    assert (event.kind, event.result, event.mode) == ("mode_change", "granted", "unlocked")
    assert event.actor_label == "Dana Reyes"


async def test_staff_preset_cannot_change_the_mode(staff_client, door, fake):
    assert get_error(await request_mode(staff_client, door, "unlocked")) == (
        403,
        "permission_denied",
    )
    assert not fake.operation_counts


async def test_offline_door_is_refused(factory, manager_client, door):
    await factory.update(door, offline_since=get_now())
    assert get_error(await request_mode(manager_client, door, "unlocked")) == (403, "door_offline")


async def test_refused_mode_is_logged_and_not_stored(factory, manager_client, door, fake_door):
    fake_door.behavior = Behavior.REFUSES_COMMANDS
    response = await request_mode(manager_client, door, "unlocked")
    assert get_error(response) == (409, "controller_refused")
    assert (await factory.reload(door)).persistent_mode == "locked"
    assert [event.result for event in await list_events(factory)] == ["failed"]


async def test_unconfirmed_mode_is_not_stored(factory, manager_client, door, fake, fake_door):
    fake_door.behavior = Behavior.IGNORES_COMMANDS
    response = await await_after_deadline(
        request_mode(manager_client, door, "unlocked"),
        lambda: fake.operation_counts["tdc:UnlockDoor"],
    )
    assert get_error(response) == (409, "controller_timeout")
    assert (await factory.reload(door)).persistent_mode == "locked"


async def test_failed_change_can_be_repeated_at_once(manager_client, door, fake_door):
    fake_door.behavior = Behavior.REFUSES_COMMANDS
    await request_mode(manager_client, door, "unlocked")
    fake_door.behavior = Behavior.ANSWERS
    assert (await request_mode(manager_client, door, "unlocked")).status_code == 200


async def test_overlapping_change_is_a_conflict(manager_client, door, pending_change):
    assert get_error(await request_mode(manager_client, door, "locked")) == (409, "invalid_state")


async def test_change_in_progress_is_not_logged_by_the_poller(factory, poller, pending_change):
    await poll_once(poller)
    assert await list_events(factory) == []


async def test_poll_that_began_before_a_change_does_not_revert_it(
    factory, session_factory, manager_client, door
):
    async with session_factory.begin() as session:
        polled_at = await session.scalar(select(func.now()))
        await request_mode(manager_client, door, "unlocked")
        await store_polled_mode(session, door, "locked", polled_at)
    assert (await factory.reload(door)).persistent_mode == "unlocked"


async def test_outside_change_is_stored_and_logged_once(factory, poller, door, fake_door):
    fake_door.action = "Release"
    await poll_once(poller)
    await poll_once(poller)
    assert (await factory.reload(door)).persistent_mode == "scheduled"
    [event] = await list_events(factory)
    assert (event.kind, event.mode, event.staff_id) == ("mode_change", "scheduled", None)


async def test_other_door_action_keeps_the_stored_mode(factory, poller, door, fake_door):
    await factory.update(door, persistent_mode="scheduled")
    fake_door.action = "LockDown"
    await poll_once(poller)
    assert (await factory.reload(door)).persistent_mode == "scheduled"


async def test_mode_is_accepted_under_the_field_name_of_the_door(manager_client, door):
    body = {"persistentMode": "unlocked"}
    response = await manager_client.patch(f"/doors/{door.id}/mode", json=body)
    assert response.json()["persistentMode"] == "unlocked"
