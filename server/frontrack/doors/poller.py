"""The loop of `frontrack poll-controllers`."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.database import SessionFactory, open_connection
from frontrack.core.settings import Settings
from frontrack.doors.controller_monitor import ControllerMonitor
from frontrack.doors.drivers.connection import Endpoint
from frontrack.doors.models import Controller, Door
from frontrack.doors.unlock import expire_unlock_commands

# Two intervals and one DOOR_TIMEOUT_SECONDS, after which a silent door is offline, are under 5 s.
POLL_INTERVAL_SECONDS = 1.6
LOCK_CHECK_TIMEOUT_SECONDS = 10
ADVISORY_LOCK_KEY = 0x646F6F72  # "door" in ASCII

IS_LOCK_HELD_QUERY = text(
    """
    SELECT EXISTS (
        SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
        WHERE datname = current_database() AND locktype = 'advisory' AND granted
        AND classid = 0 AND objid = :key AND objsubid = 1
    )
    """
).bindparams(key=ADVISORY_LOCK_KEY)

logger = structlog.get_logger()


class Poller:
    """Runs each door's poll and each event log's poll as its own task, so none delays another."""

    def __init__(self, session_factory: SessionFactory, settings: Settings) -> None:
        self.session_factory = session_factory
        self.settings = settings
        self.monitors: dict[Endpoint, ControllerMonitor] = {}
        # Running polls, by door id or controller id.
        self.tasks: dict[UUID, asyncio.Task[None]] = {}

    async def start_polls(self) -> None:
        """Expire abandoned commands, and start every poll that is not still running."""
        async with self.session_factory.begin() as session:
            await expire_unlock_commands(session)
            result = await session.execute(
                select(Controller, Door, func.now()).join(Door, Door.controller_id == Controller.id)
            )
            rows = result.all()

        current_endpoints = set()
        for controller, door, polled_at in rows:
            endpoint = Endpoint.from_controller(controller)
            current_endpoints.add(endpoint)
            if endpoint not in self.monitors:
                self.monitors[endpoint] = ControllerMonitor(
                    self.session_factory, self.settings, endpoint
                )
            monitor = self.monitors[endpoint]
            self.start_task(controller.id, partial(monitor.poll_events, controller))
            self.start_task(door.id, partial(monitor.poll_door, door, polled_at))
        for endpoint in self.monitors.keys() - current_endpoints:
            await self.monitors.pop(endpoint).driver.aclose()

    def start_task(self, key: UUID, poll: Callable[[], Awaitable[None]]) -> None:
        async def run_poll() -> None:
            try:
                await poll()
            except Exception:
                logger.exception("poll_failed", door_or_controller_id=str(key))
            finally:
                del self.tasks[key]

        if key not in self.tasks:
            self.tasks[key] = asyncio.create_task(run_poll())

    async def aclose(self) -> None:
        for task in self.tasks.values():
            task.cancel()
        await asyncio.gather(*self.tasks.values(), return_exceptions=True)
        for monitor in self.monitors.values():
            await monitor.driver.aclose()


async def poll_under_lock(session_factory: SessionFactory, settings: Settings) -> None:
    """Wait for the advisory lock, then poll until the connection that holds it fails."""
    connection = await open_connection(settings.database_url)
    try:
        try_lock = await connection.prepare("SELECT pg_try_advisory_lock($1)")
        while not await try_lock.fetchval(ADVISORY_LOCK_KEY):  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
        logger.info("poller_started")
        async with aclosing(Poller(session_factory, settings)) as poller:
            while True:
                await connection.execute("SELECT 1", timeout=LOCK_CHECK_TIMEOUT_SECONDS)
                await poller.start_polls()
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
    finally:
        connection.terminate()


async def run_poller(session_factory: SessionFactory, settings: Settings) -> None:
    """Poll until cancelled, also across database outages. A second process is a standby."""
    while True:
        try:
            await poll_under_lock(session_factory, settings)
        except Exception:
            logger.exception("poller_interrupted")
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def is_poller_running(session: AsyncSession) -> bool:
    return bool(await session.scalar(IS_LOCK_HELD_QUERY))
