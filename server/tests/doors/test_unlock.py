import asyncio
from datetime import timedelta

import pytest

from dev.server.fake_controller.device import Behavior
from dev.server.processes import wait_until
from frontrack.core.clock import get_now
from frontrack.core.database import POOL_SIZE
from frontrack.doors.deadline import COMMAND_EXPIRY, COMMAND_TIMEOUT_SECONDS
from frontrack.doors.models import Door, UnlockCommand
from frontrack.doors.unlock import UnlockOutcome, finish_unlock
from tests.doors.support import (
    advance_event_loop_clock,
    await_after_deadline,
    list_events,
    poll_once,
    request_unlock,
)


def get_outcome(response):
    command = response.json()
    return command["status"], command["pulseSent"], command["failureReason"]


async def test_unlock_sends_one_pulse_of_four_seconds(staff_client, door, fake_door):
    response = await request_unlock(staff_client, door)
    assert get_outcome(response) == ("confirmed", True, None)
    assert response.json()["durationSec"] == 4
    assert fake_door.pulses == ["PT4S"]


async def test_unlock_writes_a_granted_event(factory, staff, staff_client, door):
    await request_unlock(staff_client, door)
    [event] = await list_events(factory)
    assert (event.kind, event.result) == ("quick_unlock", "granted")
    assert (event.actor_label, event.staff_id) == ("Luis Ortega", staff.id)


@pytest.mark.parametrize(
    ("mode", "action"), [("locked", "Lock"), ("unlocked", "Unlock"), ("scheduled", "Release")]
)
async def test_unlock_keeps_the_mode(factory, staff_client, door, fake_door, mode, action):
    await factory.update(door, persistent_mode=mode)
    fake_door.action = action
    await request_unlock(staff_client, door)
    assert (await factory.reload(door)).persistent_mode == mode
    assert fake_door.action == action


@pytest.mark.parametrize("state", ["Unlocked", "LockedOpen"])
async def test_door_held_unlocked_is_confirmed_without_a_pulse(
    staff_client, door, fake_door, state
):
    fake_door.forced_state = state
    response = await request_unlock(staff_client, door)
    assert get_outcome(response) == ("confirmed", False, None)
    assert response.json()["alreadyUnlocked"]
    assert fake_door.pulses == []


@pytest.mark.parametrize(
    ("state", "reason"), [("Blocked", "blocked"), ("LockedDown", "locked_down")]
)
async def test_blocked_door_fails_with_the_reason(staff_client, door, fake_door, state, reason):
    fake_door.forced_state = state
    assert get_outcome(await request_unlock(staff_client, door)) == ("failed", False, reason)


async def test_refused_pulse_fails_with_an_event(factory, staff_client, door, fake_door):
    fake_door.behavior = Behavior.REFUSES_COMMANDS
    assert get_outcome(await request_unlock(staff_client, door)) == ("failed", True, "refused")
    [event] = await list_events(factory)
    assert (event.result, event.detail) == ("failed", "Controller refused")


async def test_missing_state_reply_times_out_without_a_pulse(staff_client, door, fake, fake_door):
    fake_door.behavior = Behavior.IGNORES_EVERYTHING
    response = await await_after_deadline(
        request_unlock(staff_client, door), lambda: fake.operation_counts["tdc:GetDoorState"]
    )
    assert get_outcome(response) == ("timeout", False, "no_response")


async def test_reply_after_six_seconds_is_a_timeout_of_one_command(
    factory, staff_client, door, fake, fake_door
):
    fake_door.behavior = Behavior.REPLIES_LATE
    response = await await_after_deadline(
        request_unlock(staff_client, door), lambda: fake_door.pulses
    )
    assert get_outcome(response) == ("timeout", True, "no_response")
    assert fake.operation_counts == {"tdc:GetDoorState": 1, "tdc:AccessDoor": 1}
    assert [command.status for command in await factory.list_rows(UnlockCommand)] == ["timeout"]
    assert [event.result for event in await list_events(factory)] == ["failed"]
    assert (await factory.reload(door)).persistent_mode == "locked"


async def test_deadline_includes_the_wait_for_a_database_connection(
    app, staff_client, door, fake_door
):
    connections = [await app.state.engine.connect() for _ in range(POOL_SIZE)]
    request = asyncio.create_task(request_unlock(staff_client, door))
    await asyncio.sleep(0.05)
    advance_event_loop_clock(COMMAND_TIMEOUT_SECONDS)
    for connection in connections:
        await connection.close()
    assert get_outcome(await request) == ("timeout", False, "no_response")
    assert fake_door.pulses == []


async def test_waiting_unlock_holds_no_database_connection(
    app, staff_client, door, fake, fake_door
):
    fake_door.behavior = Behavior.IGNORES_COMMANDS
    request = asyncio.create_task(request_unlock(staff_client, door))
    await wait_until(lambda: fake.operation_counts["tdc:AccessDoor"])
    connection_count = app.state.engine.pool.checkedout()
    advance_event_loop_clock(COMMAND_TIMEOUT_SECONDS)
    await request
    assert connection_count == 0


@pytest.fixture
async def abandoned_command(factory, staff, door):
    requested_at = get_now() - COMMAND_EXPIRY - timedelta(seconds=1)
    return await factory.add(
        UnlockCommand(door_id=door.id, staff_id=staff.id, requested_at=requested_at)
    )


async def test_command_left_sent_ends_as_timeout_with_one_event(factory, poller, abandoned_command):
    await poll_once(poller)
    await poll_once(poller)
    assert (await factory.reload(abandoned_command)).status == "timeout"
    [event] = await list_events(factory)
    assert (event.kind, event.result) == ("quick_unlock", "failed")
    assert event.occurred_at == abandoned_command.requested_at


async def test_command_in_progress_does_not_expire(factory, poller, staff, door):
    command = await factory.add(UnlockCommand(door_id=door.id, staff_id=staff.id))
    await poll_once(poller)
    assert (await factory.reload(command)).status == "sent"


async def test_expired_command_gets_no_second_event(
    factory, session_factory, poller, staff, abandoned_command
):
    async with session_factory.begin() as session:
        command = await session.get(UnlockCommand, abandoned_command.id)
        door = await session.get(Door, command.door_id)
        await poll_once(poller)
        await finish_unlock(session, command, door, staff, UnlockOutcome(pulse_sent=True))
    assert [event.result for event in await list_events(factory)] == ["failed"]


@pytest.mark.parametrize("body", [None, {}])
async def test_active_club_defaults_to_the_club_of_the_door(staff_client, door, body):
    response = await staff_client.post(f"/doors/{door.id}/unlock", json=body)
    assert response.json()["status"] == "confirmed"
