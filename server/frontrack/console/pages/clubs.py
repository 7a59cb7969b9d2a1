from uuid import UUID

from fastapi import APIRouter, Request, Response

from frontrack.clubs.details import CURRENCIES, TIMEZONES, ClubDetails
from frontrack.clubs.models import Club
from frontrack.clubs.service import get_club, list_clubs
from frontrack.console.edit_forms import create_edit_form, parse_edit_form
from frontrack.console.forms import Form, parse_form
from frontrack.console.rendering import redirect_to, render_page
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import DatabaseSession
from frontrack.staff_administration.clubs import (
    count_active_staff_by_club,
    create_club,
    update_club,
)
from frontrack.staff_administration.errors import ClubNameTakenError

router = APIRouter(prefix="/clubs")

NAME_TAKEN_MESSAGE = "Another club already has this name."


def get_form_values(club: Club) -> dict[str, object]:
    return {name: getattr(club, name) for name in ClubDetails.model_fields}


def render_club_form(request: Request, form: Form, club: Club | None = None) -> Response:
    return render_page(
        request,
        "clubs/form.html",
        status_code=form.status_code,
        form=form,
        club=club,
        timezone_options=[(name, name.replace("_", " ")) for name in TIMEZONES],
        currency_options=[(code, code) for code in CURRENCIES],
    )


@router.get("")
async def show_clubs(request: Request, session: DatabaseSession) -> Response:
    return render_page(
        request,
        "clubs/list.html",
        clubs=await list_clubs(session),
        staff_counts=await count_active_staff_by_club(session),
    )


@router.get("/new")
async def show_new_club(request: Request) -> Response:
    return render_club_form(request, Form({"currency": "USD"}))


@router.post("/new")
async def submit_new_club(
    request: Request, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    form, details = await parse_form(request, ClubDetails)
    if details is not None:
        try:
            club = await create_club(session, admin.user, details)
            return redirect_to(request, "/admin/clubs", f"{club.name} was added.")
        except ClubNameTakenError:
            form.errors["name"] = NAME_TAKEN_MESSAGE
    return render_club_form(request, form)


@router.get("/{club_id}")
async def show_club(request: Request, club_id: UUID, session: DatabaseSession) -> Response:
    club = await get_club(session, club_id)
    return render_club_form(request, create_edit_form(get_form_values(club)), club)


@router.post("/{club_id}")
async def submit_club(
    request: Request, club_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    club = await get_club(session, club_id)
    form, details = await parse_edit_form(request, ClubDetails, get_form_values(club))
    if details is not None:
        try:
            await update_club(session, admin.user, club_id, details)
            return redirect_to(request, "/admin/clubs", f"{club.name} was saved.")
        except ClubNameTakenError:
            form.errors["name"] = NAME_TAKEN_MESSAGE
    return render_club_form(request, form, club)
