"""Axis network door controllers (A1210, A1601, A1610), through the VAPIX JSON API."""

import re

from frontrack.doors.drivers.axis_client import call_operation, iterate_pages
from frontrack.doors.drivers.axis_events import fetch_event_batch
from frontrack.doors.drivers.axis_replies import (
    DoorConfigurationList,
    DoorInfo,
    DoorInfoList,
    DoorStateReply,
    PriorityState,
    Reply,
)
from frontrack.doors.drivers.connection import Connection
from frontrack.doors.drivers.interface import ControllerDoor, EventBatch, LockState
from frontrack.doors.models import PULSE_SECONDS, DoorMode

PULSE_DURATION = f"PT{PULSE_SECONDS}S"
# Also matches other ISO 8601 spellings, such as PT0H0M4.000S.
PULSE_DURATION_PATTERN = re.compile(rf"P(0+D)?T(0+H)?(0+M)?0*{PULSE_SECONDS}(\.0+)?S")

LOCK_STATES = {
    "Unlocked": LockState.HELD_UNLOCKED,
    "LockedOpen": LockState.HELD_UNLOCKED,
    "Blocked": LockState.BLOCKED,
    "LockedDown": LockState.LOCKED_DOWN,
}
MODE_OPERATIONS = {
    DoorMode.LOCKED: "tdc:LockDoor",
    DoorMode.UNLOCKED: "tdc:UnlockDoor",
    DoorMode.SCHEDULED: "axtdc:ReleaseDoor",
}
MODES_BY_ACTION = {
    "Lock": DoorMode.LOCKED,
    "Unlock": DoorMode.UNLOCKED,
    "Release": DoorMode.SCHEDULED,
}


class AxisDriver:
    def __init__(self, connection: Connection, priority_level: str) -> None:
        self.connection = connection
        self.priority_level = priority_level

    async def list_doors(self) -> list[ControllerDoor]:
        return [
            ControllerDoor(info.token, info.name or info.token, await self.supports_pulse(info))
            async for page in iterate_pages(self.connection, "tdc:GetDoorInfoList", DoorInfoList)
            for info in page.door_info
        ]

    async def supports_pulse(self, info: DoorInfo) -> bool:
        if not info.capabilities.access:
            return False
        if info.capabilities.access_timing_override:
            return True
        reply = await call_operation(
            self.connection, "axtdc:GetDoor", DoorConfigurationList, Token=[info.token]
        )
        return any(PULSE_DURATION_PATTERN.fullmatch(door.access_time) for door in reply.door)

    async def read_lock_state(self, door_token: str) -> LockState:
        reply = await call_operation(
            self.connection, "tdc:GetDoorState", DoorStateReply, Token=door_token
        )
        return LOCK_STATES.get(reply.door_state.door_mode, LockState.LOCKED)

    async def send_pulse(self, door_token: str) -> None:
        await call_operation(
            self.connection, "tdc:AccessDoor", Reply, Token=door_token, AccessTime=PULSE_DURATION
        )

    async def read_mode(self, door_token: str) -> DoorMode | None:
        reply = await call_operation(
            self.connection, "axtdc:GetDoorPriorityState", PriorityState, Token=door_token
        )
        for action in reply.door_priority_action:
            if action.priority_level == self.priority_level:
                return MODES_BY_ACTION.get(action.door_action)
        return None

    async def set_mode(self, door_token: str, mode: DoorMode) -> None:
        await call_operation(
            self.connection,
            MODE_OPERATIONS[mode],
            Reply,
            Token=door_token,
            PriorityLevel=self.priority_level,
        )

    async def fetch_events(self, cursor: str | None) -> EventBatch:
        return await fetch_event_batch(self.connection, cursor)

    async def aclose(self) -> None:
        await self.connection.aclose()
