from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from frontrack.auth.dependencies import AssignedClub, CurrentPrincipal, require_permission
from frontrack.core.dependencies import AppSettings, DatabaseSession
from frontrack.core.errors import ApiError, describe_errors
from frontrack.core.pagination import PAGE_SIZE, Cursor
from frontrack.core.schemas import EMPTY_AS_NONE, DateFilter
from frontrack.doors import events, modes, service, unlock
from frontrack.doors.deadline import CommandDeadline, DeadlineRoute
from frontrack.doors.models import AccessResult, Door
from frontrack.doors.schemas import (
    AccessEventPage,
    DoorModeRequest,
    DoorResponse,
    UnlockCommandResponse,
    UnlockRequest,
)
from frontrack.staff.permissions import Permission

router = APIRouter(tags=["doors"], route_class=DeadlineRoute)


@router.get("/clubs/{club_id}/doors")
async def list_doors(
    club: AssignedClub, principal: CurrentPrincipal, session: DatabaseSession
) -> list[DoorResponse]:
    """Requires `access.view` or `doors.unlock`."""
    if not principal.has_permission(Permission.DOORS_UNLOCK):
        principal.require_permission(Permission.ACCESS_VIEW)
    doors = await service.list_doors(session, Door.club_id == club.id)
    return [service.create_door_response(principal, door) for door in doors]


@router.get(
    "/clubs/{club_id}/access-events", dependencies=[require_permission(Permission.ACCESS_VIEW)]
)
async def list_access_events(
    club: AssignedClub,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    door_id: Annotated[UUID | None, EMPTY_AS_NONE, Query(alias="doorId")] = None,
    result: Annotated[AccessResult | None, EMPTY_AS_NONE] = None,
    date: DateFilter = None,
    cursor: Cursor = None,
    limit: Annotated[int, Query(ge=1, le=100)] = PAGE_SIZE,
) -> AccessEventPage:
    """List events, newest first. Without `date`, the list spans every date."""
    event_filter = events.EventFilter(door_id, result, date)
    return await events.list_events(session, principal, club, event_filter, cursor, limit)


@router.post(
    "/doors/{door_id}/unlock",
    responses=describe_errors(429),
    # A request without a body is accepted, but a generated client should name its active club.
    openapi_extra={"requestBody": {"required": True}},
)
async def unlock_door(
    door_id: UUID,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    settings: AppSettings,
    deadline: CommandDeadline,
    body: UnlockRequest = UnlockRequest(),  # noqa: B008
) -> UnlockCommandResponse:
    """Open the door for 4 s. Every attempt writes an event, also a refused one."""
    # Not filtered by club: an attempt at another club's door is recorded at that club.
    door = await service.get_door(session, door_id)
    command = await unlock.begin_unlock(session, principal, door, body.club_id or door.club_id)
    # Committing also returns the connection to the pool while the controller is called.
    await session.commit()
    if isinstance(command, ApiError):
        raise command
    outcome = await unlock.send_unlock(door, settings, deadline)
    await unlock.finish_unlock(session, command, door, principal.user, outcome)
    return UnlockCommandResponse.model_validate(command)


@router.patch(
    "/doors/{door_id}/mode",
    dependencies=[require_permission(Permission.DOORS_MODE)],
    responses=describe_errors(409),
)
async def change_door_mode(
    door_id: UUID,
    body: DoorModeRequest,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    settings: AppSettings,
    deadline: CommandDeadline,
) -> DoorResponse:
    """Answers 409 `controller_timeout` or `controller_refused` when the mode is not confirmed."""
    door = await service.get_door(session, door_id, Door.club_id.in_(principal.club_ids))
    await modes.begin_mode_change(session, door)
    await session.commit()
    failure_reason = await modes.send_mode(door, body.mode, settings, deadline)
    await modes.finish_mode_change(session, door, principal.user, body.mode, failure_reason)
    if failure_reason:
        await session.commit()
        raise modes.create_mode_error(failure_reason)
    return service.create_door_response(principal, door)
