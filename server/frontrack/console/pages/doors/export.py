from datetime import timedelta

from fastapi import APIRouter, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.clubs.local_time import get_today
from frontrack.clubs.service import list_clubs
from frontrack.console.forms import Form, parse_form
from frontrack.console.rendering import create_download_response, render_page
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import DatabaseSession
from frontrack.doors.administration.export import (
    MAX_EXPORTED_EVENTS,
    TooManyEventsError,
    export_events,
    list_exportable_doors,
)
from frontrack.doors.administration.forms import EventExportRequest

router = APIRouter(prefix="/doors/export")

TOO_MANY_EVENTS_MESSAGE = (
    f"These dates have more than {MAX_EXPORTED_EVENTS:,} events. Choose fewer days or one door."
)


async def render_export_form(request: Request, session: AsyncSession, form: Form) -> Response:
    all_doors = await list_exportable_doors(session)
    scope_options = []
    for club in await list_clubs(session):
        doors = [door for door in all_doors if door.club_id == club.id]
        if doors:
            scope_options.append((club.id, f"{club.name}: all doors"))
        scope_options += [
            (door.id, f"{club.name}: {door.name}{'' if door.controller_id else ' (removed)'}")
            for door in doors
        ]
    return render_page(
        request,
        "doors/export.html",
        status_code=form.status_code,
        form=form,
        scope_options=scope_options,
    )


@router.get("")
async def show_export(request: Request, session: DatabaseSession) -> Response:
    form = Form()
    if local_dates := [get_today(club) for club in await list_clubs(session)]:
        first_date = min(local_dates) - timedelta(days=1)
        form.values = {"first_date": first_date, "last_date": max(local_dates)}
    return await render_export_form(request, session, form)


@router.post("")
async def submit_export(
    request: Request, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    form, export = await parse_form(request, EventExportRequest)
    if export is not None and export.last_date < export.first_date:
        form.errors["last_date"] = "Choose a day on or after the first day."
    elif export is not None:
        try:
            content = await export_events(session, admin.user, export)
            filename = f"door-events-{export.first_date}-to-{export.last_date}.csv"
            return create_download_response(filename, content, "text/csv")
        except TooManyEventsError:
            form.errors["last_date"] = TOO_MANY_EVENTS_MESSAGE
    return await render_export_form(request, session, form)
