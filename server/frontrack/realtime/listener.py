"""The process's one LISTEN connection, which passes notifications on to its sockets."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import structlog

from frontrack.core.database import open_connection
from frontrack.core.notifications import ACCOUNT_CHANNEL, CLUB_CHANNEL, ClubChange
from frontrack.realtime.subscription import Subscription

HEARTBEAT_INTERVAL_SECONDS = 5
HEARTBEAT_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: set[Subscription] = set()
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    @asynccontextmanager
    async def subscribe(self, staff_id: UUID) -> AsyncIterator[Subscription]:
        """Wait until the connection listens. From then on the subscription misses nothing.

        It ends when the account of `staff_id` changes or the connection drops.
        """
        while not self._is_listening.is_set():
            await self._is_listening.wait()
        subscription = Subscription(staff_id)
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception:
                logger.warning("listener_connection_failed", exc_info=True)
            self._is_listening.clear()
            for subscription in self._subscriptions:
                subscription.ended.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await open_connection(self._database_url)
        try:
            terminated = asyncio.Event()
            connection.add_termination_listener(lambda _connection: terminated.set())
            for channel in (CLUB_CHANNEL, ACCOUNT_CHANNEL):
                await connection.add_listener(channel, self._dispatch_notification)
            self._is_listening.set()
            while not terminated.is_set():
                # A connection that the network dropped is noticed only by using it.
                await connection.execute("SELECT 1", timeout=HEARTBEAT_TIMEOUT_SECONDS)
                with suppress(TimeoutError):
                    await asyncio.wait_for(terminated.wait(), HEARTBEAT_INTERVAL_SECONDS)
        finally:
            connection.terminate()

    def _dispatch_notification(
        self, _connection: object, _process_id: int, channel: str, payload: object
    ) -> None:
        if channel == CLUB_CHANNEL:
            change = ClubChange.model_validate_json(str(payload))
            for subscription in self._subscriptions:
                subscription.offer_change(change)
        else:
            staff_id = UUID(str(payload))
            for subscription in self._subscriptions:
                if subscription.staff_id == staff_id:
                    subscription.ended.set()
