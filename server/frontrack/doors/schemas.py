from datetime import datetime
from uuid import UUID

from pydantic import AliasChoices, Field

from frontrack.core.pagination import Page
from frontrack.core.schemas import ApiModel
from frontrack.doors.models import (
    AccessEventKind,
    AccessResult,
    DoorFailureReason,
    DoorMode,
    UnlockStatus,
)
from frontrack.staff.permissions import Role


class DoorResponse(ApiModel):
    id: UUID
    club_id: UUID
    name: str
    controller_id: UUID
    persistent_mode: DoorMode
    online: bool
    offline_since: datetime | None
    allowed_roles: list[Role]
    can_unlock: bool = Field(description="This user may unlock the door whenever it is online.")
    can_change_mode: bool = Field(description="This user may change the mode now.")


class DoorModeRequest(ApiModel):
    mode: DoorMode = Field(
        validation_alias=AliasChoices("mode", "persistentMode"),
        description="Also accepted under the door's own field name, `persistentMode`.",
    )


class UnlockRequest(ApiModel):
    club_id: UUID | None = Field(None, description="The active club; by default the door's club.")


class UnlockCommandResponse(ApiModel):
    id: UUID
    door_id: UUID
    staff_id: UUID
    requested_at: datetime
    duration_sec: int
    status: UnlockStatus
    pulse_sent: bool = Field(description="With status timeout, the door may still have opened.")
    already_unlocked: bool = Field(description="The door was held unlocked, so got no pulse.")
    failure_reason: DoorFailureReason | None


class AccessEventResponse(ApiModel):
    id: UUID
    door_id: UUID
    door_name: str
    club_id: UUID
    occurred_at: datetime
    kind: AccessEventKind
    actor_label: str
    result: AccessResult
    detail: str | None = Field(description="A short phrase for staff, such as a denial's reason.")
    mode: DoorMode | None = Field(description="The requested mode of a mode_change.")
    member_id: UUID | None = Field(description="Set only when this user may open the member.")


class AccessEventPage(Page[AccessEventResponse]):
    history_limit_hours: int | None = Field(description="Null when this user sees all history.")
