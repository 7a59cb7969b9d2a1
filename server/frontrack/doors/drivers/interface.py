import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from typing import Protocol

from frontrack.doors.models import DoorFailureReason, DoorMode


class ControllerError(Exception):
    """A failed controller call. It never holds a reply's text, which may include card numbers."""

    def __init__(self, reason: DoorFailureReason, *, request_sent: bool = True) -> None:
        super().__init__(reason)
        self.reason = reason
        self.request_sent = request_sent


class LockState(Enum):
    LOCKED = auto()
    HELD_UNLOCKED = auto()
    BLOCKED = auto()
    LOCKED_DOWN = auto()


@dataclass(frozen=True)
class ControllerDoor:
    token: str
    name: str
    # False when the door would stay open for its own configured time, not for PULSE_SECONDS.
    supports_pulse: bool


@dataclass(frozen=True)
class BadgeEvent:
    key: str
    door_token: str
    occurred_at: datetime
    # None for a granted entry.
    denial_reason: str | None
    holder_token: str | None
    holder_name: str | None


@dataclass(frozen=True)
class EventBatch:
    events: list[BadgeEvent]
    cursor: str
    has_more: bool


class Driver(Protocol):
    """One controller. Calls raise ControllerError, are never retried and have no timeout."""

    async def list_doors(self) -> list[ControllerDoor]: ...

    async def read_lock_state(self, door_token: str) -> LockState: ...

    async def send_pulse(self, door_token: str) -> None:
        """Open the door for PULSE_SECONDS."""

    async def read_mode(self, door_token: str) -> DoorMode | None:
        """Return None when the controller's state corresponds to no DoorMode."""

    async def set_mode(self, door_token: str, mode: DoorMode) -> None: ...

    async def fetch_events(self, cursor: str | None) -> EventBatch:
        """Return the events after `cursor`, or for None, only the cursor of the log's end."""

    async def aclose(self) -> None: ...


@asynccontextmanager
async def limit_duration(seconds: float) -> AsyncIterator[None]:
    """Bound the total time of the enclosed driver calls. httpx's timeouts apply per read."""
    try:
        async with asyncio.timeout(seconds):
            yield
    except TimeoutError:
        raise ControllerError(DoorFailureReason.NO_RESPONSE) from None
