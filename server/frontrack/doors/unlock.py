"""Quick Unlock. No function here writes a door's mode or repeats a pulse."""

import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, literal_column, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.auth.principal import Principal
from frontrack.core.clock import get_now
from frontrack.core.errors import ApiError, ErrorCode, ForbiddenError, RateLimitedError
from frontrack.core.settings import Settings
from frontrack.doors.deadline import COMMAND_EXPIRY, open_driver
from frontrack.doors.drivers.interface import ControllerError, LockState
from frontrack.doors.events import FAILURE_DETAILS, record_event
from frontrack.doors.models import (
    AccessEvent,
    AccessEventKind,
    AccessResult,
    Door,
    DoorFailureReason,
    UnlockCommand,
    UnlockRateLimit,
    UnlockStatus,
)
from frontrack.doors.service import is_role_allowed, require_online
from frontrack.staff.models import StaffUser
from frontrack.staff.permissions import Permission

RATE_LIMIT_INTERVAL = timedelta(seconds=5)

REFUSAL_DETAILS = {
    ErrorCode.PERMISSION_DENIED: "No permission to unlock",
    ErrorCode.CLUB_NOT_ASSIGNED: "Not working at this club",
    ErrorCode.DOOR_ROLE_DENIED: "Role not allowed at this door",
    ErrorCode.DOOR_OFFLINE: "Door is offline",
    ErrorCode.RATE_LIMITED: "Too soon after the last unlock",
}
BLOCKING_STATES = {
    LockState.BLOCKED: DoorFailureReason.BLOCKED,
    LockState.LOCKED_DOWN: DoorFailureReason.LOCKED_DOWN,
}


@dataclass(frozen=True)
class UnlockOutcome:
    pulse_sent: bool = False
    already_unlocked: bool = False
    failure_reason: DoorFailureReason | None = None

    @property
    def status(self) -> UnlockStatus:
        if self.failure_reason is DoorFailureReason.NO_RESPONSE:
            return UnlockStatus.TIMEOUT
        return UnlockStatus.FAILED if self.failure_reason else UnlockStatus.CONFIRMED

    @property
    def detail(self) -> str | None:
        if self.status is UnlockStatus.TIMEOUT and self.pulse_sent:
            return "Door did not respond; it may have opened"
        if self.failure_reason:
            return FAILURE_DETAILS[self.failure_reason]
        return "Already unlocked" if self.already_unlocked else None


def authorize_unlock(principal: Principal, door: Door, active_club_id: UUID) -> None:
    principal.require_permission(Permission.DOORS_UNLOCK)
    if principal.get_club(active_club_id).id != door.club_id:
        raise ForbiddenError(
            f"Door {door.id} is not at club {active_club_id}", code=ErrorCode.CLUB_NOT_ASSIGNED
        )
    if not is_role_allowed(principal, door):
        raise ForbiddenError(
            f"Role {principal.user.role} is not in allowedRoles", code=ErrorCode.DOOR_ROLE_DENIED
        )
    require_online(door)


async def enforce_rate_limit(session: AsyncSession, door: Door, staff_id: UUID) -> None:
    """The upsert locks its row, so exactly one of any simultaneous requests passes."""
    accepted_at = await session.scalar(
        insert(UnlockRateLimit)
        .values(door_id=door.id, staff_id=staff_id, accepted_at=func.now())
        .on_conflict_do_update(
            index_elements=[UnlockRateLimit.door_id, UnlockRateLimit.staff_id],
            set_={"accepted_at": func.now()},
            where=UnlockRateLimit.accepted_at <= func.now() - RATE_LIMIT_INTERVAL,
        )
        .returning(UnlockRateLimit.accepted_at)
    )
    if accepted_at is not None:
        return
    result = await session.execute(
        select(func.clock_timestamp() - UnlockRateLimit.accepted_at).where(
            UnlockRateLimit.door_id == door.id, UnlockRateLimit.staff_id == staff_id
        )
    )
    remaining = RATE_LIMIT_INTERVAL - result.scalar_one()
    raise RateLimitedError(max(1, math.ceil(remaining.total_seconds())))


def create_unlock_event(user: StaffUser, result: AccessResult, detail: str | None) -> AccessEvent:
    return AccessEvent(
        kind=AccessEventKind.QUICK_UNLOCK,
        actor_label=user.name,
        staff_id=user.id,
        result=result,
        detail=detail,
    )


async def begin_unlock(
    session: AsyncSession, principal: Principal, door: Door, active_club_id: UUID
) -> UnlockCommand | ApiError:
    """Add a `sent` command, or the event of a refusal. The caller commits either."""
    try:
        authorize_unlock(principal, door, active_club_id)
        await enforce_rate_limit(session, door, principal.id)
    except ApiError as refusal:
        detail = REFUSAL_DETAILS[refusal.code]
        event = create_unlock_event(principal.user, AccessResult.DENIED, detail)
        await record_event(session, door, event)
        return refusal
    command = UnlockCommand(door_id=door.id, staff_id=principal.id)
    session.add(command)
    return command


async def send_unlock(door: Door, settings: Settings, deadline: float) -> UnlockOutcome:
    is_pulse_attempted = False
    try:
        async with open_driver(door.controller, settings, deadline) as driver:
            state = await driver.read_lock_state(door.controller_token)
            # A pulse might relock a door that is held unlocked.
            if state is LockState.HELD_UNLOCKED:
                return UnlockOutcome(already_unlocked=True)
            # In these states a controller may ignore the pulse and still report success.
            if state in BLOCKING_STATES:
                return UnlockOutcome(failure_reason=BLOCKING_STATES[state])
            is_pulse_attempted = True
            await driver.send_pulse(door.controller_token)
    except ControllerError as error:
        pulse_sent = is_pulse_attempted and error.request_sent
        return UnlockOutcome(pulse_sent=pulse_sent, failure_reason=error.reason)
    return UnlockOutcome(pulse_sent=True)


async def finish_unlock(
    session: AsyncSession,
    command: UnlockCommand,
    door: Door,
    user: StaffUser,
    outcome: UnlockOutcome,
) -> None:
    """Store the outcome and its event, unless another process has finished the command."""
    await session.refresh(command, with_for_update=True)
    if command.status is not UnlockStatus.SENT:
        return
    command.status = outcome.status
    command.pulse_sent = outcome.pulse_sent
    command.already_unlocked = outcome.already_unlocked
    command.failure_reason = outcome.failure_reason
    result = AccessResult.FAILED if outcome.failure_reason else AccessResult.GRANTED
    event = create_unlock_event(user, result, outcome.detail)
    event.occurred_at = command.requested_at
    await record_event(session, door, event)


async def expire_unlock_commands(session: AsyncSession) -> None:
    """Finish as `timeout` each command that a crashed process left `sent`."""
    rows = await session.execute(
        select(UnlockCommand, Door, StaffUser)
        .join(Door, Door.id == UnlockCommand.door_id)
        .join(StaffUser, StaffUser.id == UnlockCommand.staff_id)
        .where(
            # A prepared statement uses the partial index only when the value is a literal.
            UnlockCommand.status == literal_column("'sent'"),
            UnlockCommand.requested_at < get_now() - COMMAND_EXPIRY,
        )
    )
    outcome = UnlockOutcome(pulse_sent=True, failure_reason=DoorFailureReason.NO_RESPONSE)
    for command, door, user in rows:
        await finish_unlock(session, command, door, user, outcome)
