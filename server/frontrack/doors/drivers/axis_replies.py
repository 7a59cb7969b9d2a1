"""The fields of VAPIX replies that the driver reads."""

from datetime import UTC, datetime
from functools import cached_property
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, JsonValue, OnErrorOmit
from pydantic.alias_generators import to_pascal

from frontrack.core.schemas import Line, convert_to_utc, require_supported_year

MAX_TEXT_LENGTH = 100


def clean_text(value: str) -> str:
    """Make a device's text storable: PostgreSQL refuses NUL and lone surrogates."""
    return "".join(filter(str.isprintable, value)).strip()[:MAX_TEXT_LENGTH]


def assume_utc(value: datetime) -> datetime:
    return convert_to_utc(value) if value.tzinfo else value.replace(tzinfo=UTC)


DeviceText = Annotated[str, AfterValidator(clean_text)]
DeviceTime = Annotated[datetime, AfterValidator(require_supported_year), AfterValidator(assume_utc)]


class Reply(BaseModel):
    model_config = ConfigDict(alias_generator=to_pascal, hide_input_in_errors=True)


class Entry(Reply):
    token: Annotated[Line, Field(alias="token")]


class Envelope(Reply):
    fault: JsonValue = None


class Capabilities(Reply):
    access: bool = False
    access_timing_override: bool = False


class DoorInfo(Entry):
    name: DeviceText = ""
    capabilities: Capabilities = Capabilities()


class DoorInfoList(Reply):
    door_info: list[DoorInfo] = []
    next_start_reference: str | None = None


class DoorConfiguration(Reply):
    access_time: str = ""


class DoorConfigurationList(Reply):
    door: list[DoorConfiguration] = []


class DoorState(Reply):
    door_mode: str


class DoorStateReply(Reply):
    door_state: DoorState


class PriorityAction(Reply):
    priority_level: str
    door_action: str


class PriorityState(Reply):
    door_priority_action: list[PriorityAction] = []


class AccessPoint(Entry):
    entity: str


class AccessPointList(Reply):
    access_point: list[OnErrorOmit[AccessPoint]] = []
    next_start_reference: str | None = None


class User(Entry):
    name: DeviceText = ""


class UserList(Reply):
    user: list[OnErrorOmit[User]] = []


class KeyValue(Reply):
    key: str
    value: DeviceText


class LogRow(Reply):
    """Any row of the event log. The cursor passes a row even when it is no valid LogEvent."""

    rowid: Annotated[int, Field(alias="rowid")]
    token: Annotated[DeviceText, Field(alias="token")] = ""
    uuid: Annotated[DeviceText, Field(alias="UUID")] = ""

    @property
    def key(self) -> str:
        return f"{self.uuid}/{self.token}"


class LogEvent(LogRow):
    utc_time: DeviceTime
    key_values: list[OnErrorOmit[KeyValue]]

    @cached_property
    def values(self) -> dict[str, str]:
        return {pair.key: pair.value for pair in self.key_values}


class LogPage(Reply):
    event: list[Annotated[LogEvent | LogRow, Field(union_mode="left_to_right")]] = []
    more: bool = False
