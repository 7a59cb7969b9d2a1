from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.clubs.service import list_clubs
from frontrack.console.forms import Form, list_options, parse_form
from frontrack.console.pages.doors.labels import FAILURE_MESSAGES
from frontrack.console.rendering import redirect_to, render_page
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import AppSettings, DatabaseSession
from frontrack.doors.administration.controllers import (
    PasswordRequiredError,
    UrlTakenError,
    create_controller,
    get_controller,
    remove_controller,
    update_controller,
)
from frontrack.doors.administration.doors import inspect_controller
from frontrack.doors.administration.forms import ControllerDetails, NewControllerDetails
from frontrack.doors.drivers.interface import ControllerError
from frontrack.doors.models import AuthScheme, Controller, DoorFailureReason

router = APIRouter(prefix="/doors/controllers")

PASSWORD_REQUIRED_MESSAGE = (
    "Enter the password again when you change the address, authentication or certificate."
)


def describe_url_error(error: ControllerError | UrlTakenError) -> str:
    if isinstance(error, UrlTakenError):
        return "Another controller already has this address."
    if error.reason is DoorFailureReason.NO_RESPONSE:
        return "The server can’t find this host name."
    return FAILURE_MESSAGES[error.reason]


def create_stored_form(controller: Controller) -> Form:
    names = ControllerDetails.model_fields.keys() - {"password"}
    return Form({name: getattr(controller, name) for name in names})


async def render_controller_form(
    request: Request,
    session: AsyncSession,
    form: Form,
    controller: Controller | None = None,
    connection_error: str | None = None,
) -> Response:
    return render_page(
        request,
        "doors/controller.html",
        status_code=form.status_code,
        form=form,
        controller=controller,
        connection_error=connection_error,
        club_names={club.id: club.name for club in await list_clubs(session)},
        scheme_options=list_options(AuthScheme),
    )


@router.get("/new")
async def show_new_controller(request: Request, session: DatabaseSession) -> Response:
    return await render_controller_form(request, session, Form())


@router.post("/new")
async def submit_new_controller(
    request: Request, admin: CurrentAdmin, session: DatabaseSession, settings: AppSettings
) -> Response:
    form, details = await parse_form(request, NewControllerDetails)
    if details is not None:
        try:
            controller = await create_controller(session, settings, admin.user, details)
            path = f"/admin/doors/controllers/{controller.id}/doors"
            return redirect_to(request, path, f"{controller.name} was saved.")
        except (ControllerError, UrlTakenError) as error:
            form.errors["url"] = describe_url_error(error)
    return await render_controller_form(request, session, form)


@router.get("/{controller_id}")
async def show_controller(
    request: Request, controller_id: UUID, session: DatabaseSession
) -> Response:
    controller = await get_controller(session, controller_id)
    form = create_stored_form(controller)
    return await render_controller_form(request, session, form, controller)


@router.post("/{controller_id}")
async def submit_controller(
    request: Request,
    controller_id: UUID,
    admin: CurrentAdmin,
    session: DatabaseSession,
    settings: AppSettings,
) -> Response:
    form, details = await parse_form(request, ControllerDetails)
    if details is not None:
        try:
            await update_controller(session, settings, admin.user, controller_id, details)
            path = f"/admin/doors/controllers/{controller_id}"
            return redirect_to(request, path, f"{details.name} was saved.")
        except (ControllerError, UrlTakenError) as error:
            form.errors["url"] = describe_url_error(error)
        except PasswordRequiredError:
            form.errors["password"] = PASSWORD_REQUIRED_MESSAGE
    controller = await get_controller(session, controller_id)
    return await render_controller_form(request, session, form, controller)


@router.post("/{controller_id}/test")
async def submit_connection_test(
    request: Request, controller_id: UUID, session: DatabaseSession, settings: AppSettings
) -> Response:
    controller = await get_controller(session, controller_id)
    # Returns the database connection to the pool while the controller is called.
    await session.commit()
    try:
        door_count = len((await inspect_controller(controller, settings)).doors)
    except ControllerError as error:
        form, message = create_stored_form(controller), FAILURE_MESSAGES[error.reason]
        return await render_controller_form(request, session, form, controller, message)
    notice = f"Connected. The controller has {door_count} {'door' if door_count == 1 else 'doors'}."
    return redirect_to(request, f"/admin/doors/controllers/{controller_id}", notice)


@router.post("/{controller_id}/remove")
async def submit_controller_removal(
    request: Request, controller_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    controller = await remove_controller(session, admin.user, controller_id)
    return redirect_to(request, "/admin/doors", f"{controller.name} and its doors were removed.")
