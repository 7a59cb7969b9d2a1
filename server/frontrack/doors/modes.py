"""Changes of a door's persistent mode. A mode is stored only once the controller has it."""

from datetime import datetime

from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.errors import ConflictError, ErrorCode
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.core.settings import Settings
from frontrack.doors.deadline import COMMAND_EXPIRY, open_driver
from frontrack.doors.drivers.interface import ControllerError
from frontrack.doors.events import FAILURE_DETAILS, record_event
from frontrack.doors.models import (
    AccessEvent,
    AccessEventKind,
    AccessResult,
    Door,
    DoorFailureReason,
    DoorMode,
)
from frontrack.doors.service import require_online
from frontrack.staff.models import StaffUser


async def begin_mode_change(session: AsyncSession, door: Door) -> None:
    """Take the door's mode lease. The caller commits it before calling the controller."""
    require_online(door)
    leased_id = await session.scalar(
        update(Door)
        .where(Door.id == door.id, Door.mode_lease_expires_at <= func.clock_timestamp())
        .values(mode_lease_expires_at=func.now() + COMMAND_EXPIRY)
        .returning(Door.id)
    )
    if leased_id is None:
        raise ConflictError(f"Another mode change of door {door.id} is in progress")


async def send_mode(
    door: Door, mode: DoorMode, settings: Settings, deadline: float
) -> DoorFailureReason | None:
    try:
        async with open_driver(door.controller, settings, deadline) as driver:
            await driver.set_mode(door.controller_token, mode)
    except ControllerError as error:
        return error.reason
    return None


async def finish_mode_change(
    session: AsyncSession,
    door: Door,
    user: StaffUser,
    mode: DoorMode,
    failure_reason: DoorFailureReason | None,
) -> None:
    """Release the lease, write the event and, without a failure, store `mode`."""
    await session.execute(
        update(Door)
        .where(Door.id == door.id)
        .values(
            mode_lease_expires_at=func.now(),
            **({} if failure_reason else {"persistent_mode": mode}),
        )
    )
    event = AccessEvent(
        kind=AccessEventKind.MODE_CHANGE,
        actor_label=user.name,
        staff_id=user.id,
        mode=mode,
        result=AccessResult.FAILED if failure_reason else AccessResult.GRANTED,
        detail=FAILURE_DETAILS[failure_reason] if failure_reason else None,
    )
    await record_event(session, door, event)
    await publish_club_change(session, Topic.DOORS, door.club_id)


def create_mode_error(failure_reason: DoorFailureReason) -> ConflictError:
    is_timeout = failure_reason is DoorFailureReason.NO_RESPONSE
    return ConflictError(
        f"The controller did not confirm the mode: {failure_reason}",
        code=ErrorCode.CONTROLLER_TIMEOUT if is_timeout else ErrorCode.CONTROLLER_REFUSED,
    )


async def store_polled_mode(
    session: AsyncSession, door: Door, mode: DoorMode, polled_at: datetime
) -> None:
    """Store and log a mode that was set outside Frontrack.

    `polled_at` is the database's time before the controller was read. A lease that ends after
    it means that a mode change overlapped the poll, so `mode` may be stale.
    """
    changed_id = await session.scalar(
        update(Door)
        .where(
            Door.id == door.id, Door.persistent_mode != mode, Door.mode_lease_expires_at < polled_at
        )
        .values(persistent_mode=mode)
        .returning(Door.id)
    )
    if changed_id is None:
        return
    event = AccessEvent(
        kind=AccessEventKind.MODE_CHANGE,
        actor_label="Door controller",
        mode=mode,
        result=AccessResult.GRANTED,
        detail="Reported by the controller",
    )
    await record_event(session, door, event)
    await publish_club_change(session, Topic.DOORS, door.club_id)
