import asyncio
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.audit.service import AuditSubject, SubjectType, record_audit_entry
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.core.rows import get_row
from frontrack.core.settings import Settings
from frontrack.doors.administration.forms import DoorDetails
from frontrack.doors.deadline import open_driver
from frontrack.doors.drivers.interface import ControllerDoor, Driver
from frontrack.doors.models import Controller, Door, DoorMode
from frontrack.doors.service import list_doors
from frontrack.staff.models import StaffUser
from frontrack.staff.permissions import Role

INSPECTION_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Inspection:
    doors: list[ControllerDoor]
    event_cursor: str


def open_inspection_driver(
    controller: Controller, settings: Settings
) -> AbstractAsyncContextManager[Driver]:
    deadline = asyncio.get_running_loop().time() + INSPECTION_TIMEOUT_SECONDS
    return open_driver(controller, settings, deadline)


async def inspect_controller(controller: Controller, settings: Settings) -> Inspection:
    """Read the controller's doors and the end of its event log. Raises ControllerError."""
    async with open_inspection_driver(controller, settings) as driver:
        return Inspection(await driver.list_doors(), (await driver.fetch_events(None)).cursor)


async def read_modes(
    controller: Controller, settings: Settings, doors: list[ControllerDoor]
) -> dict[ControllerDoor, DoorMode | None]:
    async with open_inspection_driver(controller, settings) as driver:
        return {door: await driver.read_mode(door.token) for door in doors}


async def list_added_tokens(session: AsyncSession, controller: Controller) -> set[str]:
    doors = await list_doors(session, Door.controller_id == controller.id)
    return {door.controller_token for door in doors}


def get_audit_subject(door: Door) -> AuditSubject:
    return AuditSubject(SubjectType.DOOR, door.id, door.name)


def describe_door(door: Door) -> dict[str, object]:
    return {name: getattr(door, name) for name in DoorDetails.model_fields}


async def add_doors(
    session: AsyncSession,
    admin: StaffUser,
    controller: Controller,
    event_cursor: str,
    modes: dict[ControllerDoor, DoorMode | None],
    allowed_roles: list[Role],
) -> None:
    """Add the doors of `modes` after the club's other doors, skipping those already added."""
    controller = await get_row(session, Controller, controller.id, for_update=True)
    added_tokens = await list_added_tokens(session, controller)
    if not added_tokens:
        controller.event_cursor = event_cursor
    club_doors = await list_doors(session, Door.club_id == controller.club_id)
    position = max((door.position for door in club_doors), default=0)
    for controller_door, mode in modes.items():
        if controller_door.token in added_tokens:
            continue
        position += 1
        door = Door(
            club_id=controller.club_id,
            name=controller_door.name,
            position=position,
            controller_id=controller.id,
            controller_token=controller_door.token,
            persistent_mode=mode or DoorMode.LOCKED,
            allowed_roles=allowed_roles,
        )
        session.add(door)
        await session.flush()
        values = describe_door(door) | {"controller": controller.name}
        record_audit_entry(session, admin, get_audit_subject(door), "created", new=values)
    await publish_club_change(session, Topic.DOORS, controller.club_id)


async def update_door(
    session: AsyncSession, admin: StaffUser, door: Door, details: DoorDetails
) -> None:
    old_values, new_values = describe_door(door), details.model_dump()
    if new_values == old_values:
        return
    for name, value in new_values.items():
        setattr(door, name, value)
    subject = get_audit_subject(door)
    record_audit_entry(session, admin, subject, "updated", old=old_values, new=new_values)
    await publish_club_change(session, Topic.DOORS, door.club_id)


async def remove_door(session: AsyncSession, admin: StaffUser, door: Door) -> None:
    """Take the door out of the app. Its events stay, and the controller is not changed."""
    door.controller_id = None
    record_audit_entry(session, admin, get_audit_subject(door), "removed", old=describe_door(door))
    await publish_club_change(session, Topic.DOORS, door.club_id)
