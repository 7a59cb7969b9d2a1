"""The page that lists a controller's doors, and adds the chosen ones."""

from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.console.forms import Form, list_options, parse_form
from frontrack.console.pages.doors.labels import FAILURE_MESSAGES
from frontrack.console.rendering import redirect_to, render_page
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import AppSettings, DatabaseSession
from frontrack.core.settings import Settings
from frontrack.doors.administration.controllers import get_controller
from frontrack.doors.administration.doors import (
    add_doors,
    inspect_controller,
    list_added_tokens,
    read_modes,
)
from frontrack.doors.administration.forms import DoorSelection
from frontrack.doors.drivers.interface import ControllerDoor, ControllerError
from frontrack.doors.models import Controller, DoorMode
from frontrack.staff.permissions import Role

router = APIRouter(prefix="/doors/controllers/{controller_id}/doors")


async def load_controller(session: AsyncSession, controller_id: UUID) -> Controller:
    """Load the controller and release the database connection, before calling the device."""
    controller = await get_controller(session, controller_id)
    await session.commit()
    return controller


async def render_selection(
    request: Request,
    session: AsyncSession,
    controller: Controller,
    form: Form,
    doors: list[ControllerDoor],
) -> Response:
    added_tokens = await list_added_tokens(session, controller)
    new_doors = [door for door in doors if door.token not in added_tokens]
    return render_page(
        request,
        "doors/selection.html",
        status_code=form.status_code,
        controller=controller,
        form=form,
        door_options=[(door.token, door.name) for door in new_doors if door.supports_pulse],
        unsupported_names=[door.name for door in new_doors if not door.supports_pulse],
        added_names=[door.name for door in doors if door.token in added_tokens],
        role_options=list_options(Role),
    )


def render_failure(request: Request, controller: Controller, error: ControllerError) -> Response:
    message = FAILURE_MESSAGES[error.reason]
    return render_page(request, "doors/unreachable.html", controller=controller, message=message)


def describe_added_doors(modes: dict[ControllerDoor, DoorMode | None], settings: Settings) -> str:
    notice = f"{len(modes)} {'door was' if len(modes) == 1 else 'doors were'} added."
    if None in modes.values():
        notice += (
            f" The controller didn’t report a mode at the priority level "
            f"“{settings.controller_priority_level}” for each. Check that this level exists."
        )
    return notice


@router.get("")
async def show_door_selection(
    request: Request, controller_id: UUID, session: DatabaseSession, settings: AppSettings
) -> Response:
    controller = await load_controller(session, controller_id)
    try:
        inspection = await inspect_controller(controller, settings)
    except ControllerError as error:
        return render_failure(request, controller, error)
    form = Form({"allowed_roles": list(Role)})
    return await render_selection(request, session, controller, form, inspection.doors)


@router.post("")
async def submit_door_selection(
    request: Request,
    controller_id: UUID,
    admin: CurrentAdmin,
    session: DatabaseSession,
    settings: AppSettings,
) -> Response:
    controller = await load_controller(session, controller_id)
    form, selection = await parse_form(request, DoorSelection)
    tokens = set(selection.tokens if selection else ())
    try:
        inspection = await inspect_controller(controller, settings)
        doors = [door for door in inspection.doors if door.supports_pulse and door.token in tokens]
        modes = await read_modes(controller, settings, doors)
    except ControllerError as error:
        return render_failure(request, controller, error)

    if len(doors) < len(tokens):
        form.errors["tokens"] = "A door you chose can no longer be added. Choose again."
    if selection is None or form.errors:
        return await render_selection(request, session, controller, form, inspection.doors)
    await add_doors(
        session, admin.user, controller, inspection.event_cursor, modes, selection.allowed_roles
    )
    return redirect_to(request, "/admin/doors", describe_added_doors(modes, settings))
