from datetime import datetime, timedelta
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from frontrack.clubs.service import list_clubs
from frontrack.console.forms import Form, list_options
from frontrack.console.rendering import render_page
from frontrack.core.clock import get_now
from frontrack.core.dependencies import DatabaseSession
from frontrack.staff.permissions import Role
from frontrack.staff_administration.directory import (
    StaffFilter,
    has_rejected_requests,
    list_approval_queue,
    list_staff,
)
from frontrack.staff_administration.status import get_status

router = APIRouter(prefix="/staff")


def format_age(instant: datetime) -> str:
    age = get_now() - instant
    if age < timedelta(minutes=1):
        return "just now"
    if age < timedelta(hours=1):
        return f"{age // timedelta(minutes=1)} min ago"
    if age < timedelta(days=2):
        return f"{age // timedelta(hours=1)} h ago"
    return f"{age.days} days ago"


@router.get("")
async def show_staff(
    request: Request, filters: Annotated[StaffFilter, Query()], session: DatabaseSession
) -> Response:
    users, next_cursor = await list_staff(session, filters)
    return render_page(
        request,
        "staff/list.html",
        queue=[(user, format_age(user.created_at)) for user in await list_approval_queue(session)],
        accounts=[(user, get_status(user)) for user in users],
        next_cursor=next_cursor,
        has_rejected_requests=await has_rejected_requests(session),
        form=Form(filters.model_dump(exclude_defaults=True)),
        role_options=list_options(Role),
        club_options=[(club.id, club.name) for club in await list_clubs(session)],
    )
