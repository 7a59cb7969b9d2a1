from datetime import date, timedelta
from functools import partial
from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.clubs.local_time import convert_to_local, get_local_date, get_today
from frontrack.clubs.models import Club
from frontrack.clubs.service import list_clubs
from frontrack.console.forms import Form, parse_form
from frontrack.console.pages.calendar_pages import (
    SUGGESTION_RANGE,
    PathClub,
    SelectedView,
    validate_start,
)
from frontrack.console.pages.schedule_forms import (
    EditItemForm,
    NewItemForm,
    ScopeForm,
    create_edit_form,
    describe_conflict,
)
from frontrack.console.rendering import redirect_to, render_page
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import DatabaseSession
from frontrack.core.errors import InvalidInputError
from frontrack.core.schemas import Date
from frontrack.schedule import editing
from frontrack.schedule.editing import CapacityTooLowError, ItemOverlapError
from frontrack.schedule.models import ScheduleItem, ScheduleKind
from frontrack.schedule.queries import count_later_occurrences, get_item, list_items

DAYS_PER_WEEK = 7

router = APIRouter(prefix="/schedule")


def redirect_to_week(
    request: Request, club: Club, items: list[ScheduleItem], result: str
) -> Response:
    first_date = get_local_date(club, items[0].starts_at)
    extent = f" for {len(items)} weeks" if len(items) > 1 else ""
    path = f"/admin/schedule?club_id={club.id}&date={first_date}"
    return redirect_to(request, path, f"{items[0].title} was {result}{extent}.")


async def render_item_form(
    request: Request, session: AsyncSession, club: Club, form: Form, item: ScheduleItem | None
) -> Response:
    first_date = get_today(club) - SUGGESTION_RANGE
    return render_page(
        request,
        "schedule/form.html",
        status_code=form.status_code,
        club=club,
        form=form,
        item=item,
        later_count=await count_later_occurrences(session, item) if item else 0,
        recent_items=await list_items(session, club, first_date, 2 * SUGGESTION_RANGE.days),
    )


@router.get("")
async def show_week(request: Request, session: DatabaseSession, view: SelectedView) -> Response:
    if view is None:
        return render_page(request, "schedule/no_clubs.html", title="Schedule")
    monday = view.selected_date - timedelta(days=view.selected_date.weekday())
    items_by_date: dict[date, list[ScheduleItem]] = {
        monday + timedelta(days=day_index): [] for day_index in range(DAYS_PER_WEEK)
    }
    for item in await list_items(session, view.club, monday, DAYS_PER_WEEK):
        items_by_date[get_local_date(view.club, item.starts_at)].append(item)
    return render_page(
        request,
        "schedule/week.html",
        view=view,
        clubs=await list_clubs(session),
        step=editing.WEEK,
        items_by_date=items_by_date,
        convert_to_local=partial(convert_to_local, view.club),
    )


@router.get("/{club_id}/new")
async def show_new_item_form(
    request: Request, session: DatabaseSession, club: PathClub, date: Date | None = None
) -> Response:
    start_date = date or get_today(club)
    form = Form({"kind": ScheduleKind.CLASS, "start_date": start_date, "duration_minutes": 60})
    return await render_item_form(request, session, club, form, None)


@router.post("/{club_id}/new")
async def create_items(
    request: Request, session: DatabaseSession, admin: CurrentAdmin, club: PathClub
) -> Response:
    form, values = await parse_form(request, NewItemForm)
    if values and validate_start(form, club, values.period):
        try:
            items = await editing.create_items(
                session, admin.user, club, values.details, values.period, values.repeat_until
            )
            return redirect_to_week(request, club, items, "added")
        except ItemOverlapError as error:
            form.errors = describe_conflict(club, error)
    return await render_item_form(request, session, club, form, None)


@router.get("/{club_id}/items/{item_id}/edit")
async def show_edit_item_form(
    request: Request, session: DatabaseSession, club: PathClub, item_id: UUID
) -> Response:
    item = await get_item(session, item_id, [club.id])
    return await render_item_form(request, session, club, create_edit_form(club, item), item)


@router.post("/{club_id}/items/{item_id}/edit")
async def update_items(
    request: Request, session: DatabaseSession, admin: CurrentAdmin, club: PathClub, item_id: UUID
) -> Response:
    form, values = await parse_form(request, EditItemForm)
    if values and validate_start(form, club, values.period):
        try:
            items = await editing.update_items(
                session, admin.user, club, item_id, values.scope, values.details, values.period
            )
            return redirect_to_week(request, club, items, "saved")
        except (ItemOverlapError, CapacityTooLowError) as error:
            form.errors = describe_conflict(club, error)
    item = await get_item(session, item_id, [club.id])
    return await render_item_form(request, session, club, form, item)


@router.post("/{club_id}/items/{item_id}/remove")
async def remove_items(
    request: Request, session: DatabaseSession, admin: CurrentAdmin, club: PathClub, item_id: UUID
) -> Response:
    form, values = await parse_form(request, ScopeForm)
    if values is None:
        raise InvalidInputError(form.errors)
    items = await editing.remove_items(session, admin.user, club, item_id, values.scope)
    return redirect_to_week(request, club, items, "removed")
