"""Reads doors, and decides what a user may do with each."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from frontrack.auth.principal import Principal
from frontrack.core.errors import ErrorCode, ForbiddenError, NotFoundError
from frontrack.doors.models import Door
from frontrack.doors.schemas import DoorResponse
from frontrack.staff.permissions import Permission, Role

IS_CURRENT_DOOR = Door.controller_id.is_not(None)


async def list_doors(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Door]:
    query = select(Door).where(IS_CURRENT_DOOR, *conditions).order_by(Door.position, Door.name)
    return list(await session.scalars(query))


async def get_door(session: AsyncSession, door_id: UUID, *conditions: ColumnElement[bool]) -> Door:
    """Load a door that meets `conditions`, with its controller."""
    door = await session.scalar(
        select(Door)
        .options(joinedload(Door.controller))
        .where(Door.id == door_id, IS_CURRENT_DOOR, *conditions)
    )
    if door is None:
        raise NotFoundError(f"No door has id {door_id}")
    return door


def is_role_allowed(principal: Principal, door: Door) -> bool:
    return principal.user.role in door.allowed_roles


def require_online(door: Door) -> None:
    if not door.online:
        raise ForbiddenError(f"Door {door.id} is offline", code=ErrorCode.DOOR_OFFLINE)


def create_door_response(principal: Principal, door: Door) -> DoorResponse:
    return DoorResponse(
        id=door.id,
        club_id=door.club_id,
        name=door.name,
        controller_id=door.controller_id,
        persistent_mode=door.persistent_mode,
        online=door.online,
        offline_since=door.offline_since,
        allowed_roles=[Role(role) for role in door.allowed_roles],
        can_unlock=principal.has_permission(Permission.DOORS_UNLOCK)
        and is_role_allowed(principal, door),
        can_change_mode=principal.has_permission(Permission.DOORS_MODE) and door.online,
    )
