"""The fake's doors, users and event log, and the VAPIX operations on them."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import Enum, auto
from typing import Any
from uuid import uuid4

from frontrack.core.clock import get_now

Json = dict[str, Any]

# Small, so that the driver's paging always runs.
LIST_PAGE_SIZE = 4
MAX_EVENTS_PER_CALL = 1000
MAX_STORED_EVENTS = 30_000
PRIORITY_LEVEL = "High"
CARD_NUMBER = "8675309"


class FaultError(Exception):
    """A VAPIX fault. Its argument is the FaultSubCode."""


class Behavior(Enum):
    ANSWERS = auto()
    REFUSES_COMMANDS = auto()
    IGNORES_COMMANDS = auto()
    # Executes a command, and replies after LATE_REPLY_SECONDS.
    REPLIES_LATE = auto()
    IGNORES_EVERYTHING = auto()


@dataclass
class FakeDoor:
    name: str
    behavior: Behavior = Behavior.ANSWERS
    # The DoorAction at PRIORITY_LEVEL. Below it, the schedule keeps the door locked.
    action: str = "Lock"
    # A DoorMode that masks the action, such as "LockedDown".
    forced_state: str | None = None
    has_timing_override: bool = True
    access_time: str = "PT7S"
    # The AccessTime of each executed pulse.
    pulses: list[str] = field(default_factory=list)

    @property
    def token(self) -> str:
        return f"door:{self.name.lower().replace(' ', '-')}"

    @property
    def access_point_token(self) -> str:
        return f"reader:{self.token}"


def paginate_items(items: list[Json], key: str, arguments: Json) -> Json:
    start = int(arguments.get("StartReference", 0))
    end = start + LIST_PAGE_SIZE
    return {key: items[start:end]} | ({"NextStartReference": str(end)} if end < len(items) else {})


class Device:
    def __init__(self, doors: list[FakeDoor] | None = None) -> None:
        self.uuid = str(uuid4())
        self.doors = doors or []
        self.user_names: dict[str, str] = {}
        self.event_log: list[Json] = []
        # Each operation's handler and the request fields that it accepts.
        self.operations: dict[str, tuple[Callable[[Json], Json], set[str]]] = {
            "tdc:GetDoorInfoList": (self.list_door_info, {"StartReference"}),
            "axtdc:GetDoor": (self.get_door_configuration, {"Token"}),
            "tdc:GetDoorState": (self.get_door_state, {"Token"}),
            "axtdc:GetDoorPriorityState": (self.get_priority_state, {"Token"}),
            "tdc:AccessDoor": (self.pulse_door, {"Token", "AccessTime"}),
            "tdc:LockDoor": (self.create_action_handler("Lock"), {"Token", "PriorityLevel"}),
            "tdc:UnlockDoor": (self.create_action_handler("Unlock"), {"Token", "PriorityLevel"}),
            "axtdc:ReleaseDoor": (
                self.create_action_handler("Release"),
                {"Token", "PriorityLevel"},
            ),
            "axlog:FetchEvents": (self.fetch_events, {"RowID", "Limit", "Descending", "Filters"}),
            "pacsaxis:GetAccessPointList": (self.list_access_points, {"StartReference"}),
            "axudb:GetUser": (self.get_users, {"Token"}),
        }

    def execute_operation(self, operation: str, arguments: Json) -> Json:
        if operation not in self.operations:
            raise FaultError("ter:ActionNotSupported")
        handle_operation, accepted_fields = self.operations[operation]
        if not arguments.keys() <= accepted_fields:
            raise FaultError("ter:UnknownField")
        return handle_operation(arguments)

    def find_door(self, token: object) -> FakeDoor | None:
        return next((door for door in self.doors if door.token == token), None)

    def get_door(self, token: object) -> FakeDoor:
        door = self.find_door(token)
        if door is None:
            raise FaultError("ter:NotFound")
        return door

    def log_event(self, values: dict[str, str]) -> None:
        self.event_log.append(
            {
                "rowid": self.event_log[-1]["rowid"] + 1 if self.event_log else 1,
                "token": uuid4().hex,
                "UUID": self.uuid,
                "UtcTime": get_now().isoformat().replace("+00:00", "Z"),
                "KeyValues": [{"Key": key, "Value": values[key]} for key in sorted(values)],
            }
        )
        del self.event_log[:-MAX_STORED_EVENTS]

    def present_badge(self, door: FakeDoor, user_token: str, denial_reason: str = "") -> None:
        """Log an entry, or with a `denial_reason` such as "CredentialExpired", a denial."""
        self.log_event(
            {
                "topic0": "AccessControl",
                "topic1": "Denied" if denial_reason else "AccessGranted",
                "topic2": "Credential",
                "AccessPointToken": door.access_point_token,
                "CredentialHolderName": user_token,
                "CardNr": CARD_NUMBER,
            }
            | ({"Reason": denial_reason} if denial_reason else {})
        )

    def list_door_info(self, arguments: Json) -> Json:
        items = [
            {
                "token": door.token,
                "Name": door.name,
                "Capabilities": {"Access": True, "AccessTimingOverride": door.has_timing_override},
            }
            for door in self.doors
        ]
        return paginate_items(items, "DoorInfo", arguments)

    def get_door_configuration(self, arguments: Json) -> Json:
        doors = map(self.get_door, arguments["Token"])
        return {"Door": [{"token": door.token, "AccessTime": door.access_time} for door in doors]}

    def get_door_state(self, arguments: Json) -> Json:
        door = self.get_door(arguments["Token"])
        state = door.forced_state or ("Unlocked" if door.action == "Unlock" else "Locked")
        return {"DoorState": {"DoorMode": state}}

    def get_priority_state(self, arguments: Json) -> Json:
        door = self.get_door(arguments["Token"])
        return {
            "DoorPriorityAction": [
                {"PriorityLevel": PRIORITY_LEVEL, "DoorAction": door.action},
                {"PriorityLevel": "Normal", "DoorAction": "Lock"},
            ]
        }

    def pulse_door(self, arguments: Json) -> Json:
        """Behaves as badly as the device may: it relocks, and reports an ignored pulse as done."""
        door = self.get_door(arguments["Token"])
        if door.forced_state in ("Blocked", "LockedDown"):
            return {}
        door.pulses.append(
            arguments["AccessTime"] if door.has_timing_override else door.access_time
        )
        if door.action == "Unlock":
            door.action = "Lock"
        self.log_event({"topic0": "Door", "topic1": "State", "DoorToken": door.token})
        return {}

    def create_action_handler(self, action: str) -> Callable[[Json], Json]:
        def set_action(arguments: Json) -> Json:
            if arguments["PriorityLevel"] != PRIORITY_LEVEL:
                raise FaultError("ter:NotFound")
            self.get_door(arguments["Token"]).action = action
            return {}

        return set_action

    def fetch_events(self, arguments: Json) -> Json:
        rows = [
            row
            for row in self.event_log
            if row["rowid"] > arguments.get("RowID", 0)
            and all(pair in row["KeyValues"] for pair in arguments.get("Filters", []))
        ]
        if arguments.get("Descending"):
            rows.reverse()
        limit = min(arguments.get("Limit", MAX_EVENTS_PER_CALL), MAX_EVENTS_PER_CALL)
        return {"More": len(rows) > limit} | ({"Event": rows[:limit]} if rows else {})

    def list_access_points(self, arguments: Json) -> Json:
        items = [{"token": door.access_point_token, "Entity": door.token} for door in self.doors]
        return paginate_items(items, "AccessPoint", arguments)

    def get_users(self, arguments: Json) -> Json:
        tokens = arguments["Token"]
        if not self.user_names.keys() >= set(tokens):
            raise FaultError("ter:NotFound")
        return {"User": [{"token": token, "Name": self.user_names[token]} for token in tokens]}
