from uuid import UUID

from fastapi import APIRouter, Request, Response

from frontrack.clubs.service import list_clubs
from frontrack.console.edit_forms import create_edit_form, parse_edit_form
from frontrack.console.forms import Form, list_options
from frontrack.console.rendering import redirect_to, render_page
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import DatabaseSession
from frontrack.doors.administration.controllers import list_controllers
from frontrack.doors.administration.doors import describe_door, remove_door, update_door
from frontrack.doors.administration.forms import DoorDetails
from frontrack.doors.models import Door
from frontrack.doors.poller import is_poller_running
from frontrack.doors.service import get_door, list_doors
from frontrack.staff.permissions import Role

router = APIRouter(prefix="/doors")


def render_door_form(request: Request, form: Form, door: Door) -> Response:
    return render_page(
        request,
        "doors/door.html",
        status_code=form.status_code,
        form=form,
        door=door,
        role_options=list_options(Role),
    )


@router.get("")
async def show_doors(request: Request, session: DatabaseSession) -> Response:
    return render_page(
        request,
        "doors/list.html",
        clubs=await list_clubs(session),
        controllers=await list_controllers(session),
        doors=await list_doors(session),
        is_poller_running=await is_poller_running(session),
    )


@router.get("/{door_id}")
async def show_door(request: Request, door_id: UUID, session: DatabaseSession) -> Response:
    door = await get_door(session, door_id)
    return render_door_form(request, create_edit_form(describe_door(door)), door)


@router.post("/{door_id}")
async def submit_door(
    request: Request, door_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    door = await get_door(session, door_id)
    form, details = await parse_edit_form(request, DoorDetails, describe_door(door))
    if details is None:
        return render_door_form(request, form, door)
    await update_door(session, admin.user, door, details)
    return redirect_to(request, "/admin/doors", f"{door.name} was saved.")


@router.post("/{door_id}/remove")
async def submit_door_removal(
    request: Request, door_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    door = await get_door(session, door_id)
    await remove_door(session, admin.user, door)
    return redirect_to(request, "/admin/doors", f"{door.name} was removed.")
