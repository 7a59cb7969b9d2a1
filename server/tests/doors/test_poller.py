import asyncio
from contextlib import AsyncExitStack, aclosing

import pytest
from sqlalchemy import func, select, text

from dev.server.fake_controller.device import Behavior
from dev.server.loopback_listener import LoopbackListener
from dev.server.processes import wait_until
from dev.server.tasks import run_in_background
from frontrack.core.clock import get_now
from frontrack.doors import controller_monitor
from frontrack.doors import poller as poller_module
from frontrack.doors.controller_monitor import DOOR_TIMEOUT_SECONDS
from frontrack.doors.passwords import encrypt_password
from frontrack.doors.poller import POLL_INTERVAL_SECONDS, is_poller_running, run_poller
from tests.doors.support import (
    advance_event_loop_clock,
    create_controller,
    create_door,
    list_events,
    poll_once,
)

LOCK_HOLDERS_QUERY = text(
    "SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database "
    "WHERE locktype = 'advisory' AND datname = current_database()"
)


@pytest.fixture
def miss_poll(poller, fake, fake_door):
    async def miss():
        fake_door.behavior = Behavior.IGNORES_EVERYTHING
        fake.operation_counts.clear()
        await poller.start_polls()
        await wait_until(
            lambda: fake.operation_counts["tdc:GetDoorState"] and len(poller.tasks) == 1
        )
        advance_event_loop_clock(controller_monitor.DOOR_TIMEOUT_SECONDS)
        await asyncio.gather(*poller.tasks.values())
        fake_door.behavior = Behavior.ANSWERS

    return miss


@pytest.fixture
def start_process(session_factory, settings, monkeypatch):
    """Return a function whose context manager runs the loop of one `poll-controllers` process."""
    monkeypatch.setattr(poller_module, "POLL_INTERVAL_SECONDS", 0.02)
    return lambda: run_in_background([run_poller(session_factory, settings)])


async def list_lock_holders(session_factory):
    async with session_factory() as session:
        return list(await session.scalars(LOCK_HOLDERS_QUERY))


async def wait_for_new_holder(session_factory, previous_holders):
    async def has_new_holder():
        return await list_lock_holders(session_factory) not in ([], previous_holders)

    await wait_until(has_new_holder)


async def ignore_request(scope, receive, send):
    while (await receive())["type"] != "http.disconnect":
        pass


def test_two_missed_polls_fit_in_five_seconds():
    assert DOOR_TIMEOUT_SECONDS < POLL_INTERVAL_SECONDS
    assert 2 * POLL_INTERVAL_SECONDS + DOOR_TIMEOUT_SECONDS < 5


async def test_single_missed_polls_keep_the_door_online(factory, poller, door, miss_poll):
    await miss_poll()
    await poll_once(poller)
    await miss_poll()
    assert (await factory.reload(door)).online


async def test_door_is_offline_since_the_first_of_two_missed_polls(factory, door, miss_poll):
    await miss_poll()
    between_polls = get_now()
    await miss_poll()
    assert (await factory.reload(door)).offline_since < between_polls


async def test_one_answer_brings_the_door_online(factory, poller, door):
    await factory.update(door, offline_since=get_now())
    await poll_once(poller)
    assert (await factory.reload(door)).online


async def test_refused_mode_read_keeps_the_door_online(factory, poller, door, fake):
    del fake.device.operations["axtdc:GetDoorPriorityState"]
    await poll_once(poller)
    await poll_once(poller)
    assert (await factory.reload(door)).online


async def test_new_password_applies_to_the_next_poll(factory, poller, controller, door, fake):
    fake.password = "changed on the device"
    await poll_once(poller)
    await poll_once(poller)
    assert not (await factory.reload(door)).online
    encrypted_password = encrypt_password(factory.settings, fake.password)
    await factory.update(controller, encrypted_password=encrypted_password)
    await poll_once(poller)
    assert (await factory.reload(door)).online


async def test_dead_controller_does_not_delay_the_others(factory, poller, club, door, fake_door):
    async with aclosing(LoopbackListener(ignore_request)) as listener:
        dead_controller = await create_controller(factory, club, url=listener.url)
        dead_door = await create_door(factory, dead_controller)
        for action in ("Unlock", "Release"):
            fake_door.action = action
            await poller.start_polls()
            await wait_until(lambda: poller.tasks.keys() == {dead_controller.id, dead_door.id})
        assert [event.mode for event in await list_events(factory)] == ["unlocked", "scheduled"]
        await poller.aclose()


async def test_standby_takes_over_when_the_active_process_stops(session_factory, start_process):
    async with AsyncExitStack() as active_process:
        await active_process.enter_async_context(start_process())
        await wait_until(lambda: list_lock_holders(session_factory))
        first_holders = await list_lock_holders(session_factory)
        async with start_process():
            await active_process.aclose()
            await wait_for_new_holder(session_factory, first_holders)
            async with session_factory() as session:
                assert await is_poller_running(session)


async def test_polling_resumes_after_the_lock_connection_is_lost(
    factory, session_factory, start_process, door, fake_door
):
    async with start_process():
        await wait_until(lambda: list_lock_holders(session_factory))
        holders = await list_lock_holders(session_factory)
        async with session_factory() as session:
            await session.execute(select(func.pg_terminate_backend(holders[0])))
        await wait_for_new_holder(session_factory, holders)
        fake_door.action = "Unlock"
        await wait_until(lambda: list_events(factory))
    assert (await factory.reload(door)).persistent_mode == "unlocked"
