"""The polls of one controller: each door's state and mode, and the event log."""

from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import update

from frontrack.core.database import SessionFactory
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.core.settings import Settings
from frontrack.doors.drivers import create_driver
from frontrack.doors.drivers.connection import Endpoint
from frontrack.doors.drivers.interface import ControllerError, limit_duration
from frontrack.doors.event_import import store_event_batch
from frontrack.doors.models import Controller, Door, DoorFailureReason
from frontrack.doors.modes import store_polled_mode

DOOR_TIMEOUT_SECONDS = 1.5
EVENT_BATCH_TIMEOUT_SECONDS = 15

logger = structlog.get_logger()


class ControllerMonitor:
    def __init__(
        self, session_factory: SessionFactory, settings: Settings, endpoint: Endpoint
    ) -> None:
        self.session_factory = session_factory
        self.driver = create_driver(endpoint, settings)
        # For each door that missed its latest poll, when the first missed poll started.
        self.missed_since: dict[UUID, datetime] = {}
        self.event_failure_reason: DoorFailureReason | None = None

    async def poll_door(self, door: Door, polled_at: datetime) -> None:
        """`polled_at` is the database's time at which `door` was loaded."""
        has_answered = False
        try:
            async with limit_duration(DOOR_TIMEOUT_SECONDS):
                await self.driver.read_lock_state(door.controller_token)
                has_answered = True
                mode = await self.driver.read_mode(door.controller_token)
        except ControllerError as error:
            if not has_answered:
                await self.record_missed_poll(door, polled_at, error.reason)
                return
            mode = None

        self.missed_since.pop(door.id, None)
        if not door.online:
            logger.info("door_online", door_id=str(door.id))
            await self.store_offline_since(door, None)
        if mode and mode != door.persistent_mode:
            async with self.session_factory.begin() as session:
                await store_polled_mode(session, door, mode, polled_at)

    async def record_missed_poll(
        self, door: Door, polled_at: datetime, reason: DoorFailureReason
    ) -> None:
        """Mark the door offline on the second consecutive miss."""
        if door.id not in self.missed_since:
            self.missed_since[door.id] = polled_at
        elif door.online:
            logger.warning("door_offline", door_id=str(door.id), reason=reason.value)
            await self.store_offline_since(door, self.missed_since[door.id])

    async def store_offline_since(self, door: Door, offline_since: datetime | None) -> None:
        async with self.session_factory.begin() as session:
            await session.execute(
                update(Door).where(Door.id == door.id).values(offline_since=offline_since)
            )
            await publish_club_change(session, Topic.DOORS, door.club_id)

    async def poll_events(self, controller: Controller) -> None:
        try:
            await self.import_events(controller)
        except ControllerError as error:
            if error.reason is not self.event_failure_reason:
                logger.warning(
                    "event_poll_failed", controller_id=str(controller.id), reason=error.reason.value
                )
            self.event_failure_reason = error.reason
        else:
            self.event_failure_reason = None

    async def import_events(self, controller: Controller) -> None:
        cursor, has_more = controller.event_cursor, True
        while has_more:
            async with limit_duration(EVENT_BATCH_TIMEOUT_SECONDS):
                batch = await self.driver.fetch_events(cursor)
            if batch.cursor != cursor:
                async with self.session_factory.begin() as session:
                    await store_event_batch(session, controller, batch)
            cursor, has_more = batch.cursor, batch.has_more
