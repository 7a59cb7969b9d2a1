from functools import partial
from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.clubs.local_time import convert_to_local
from frontrack.clubs.models import Club
from frontrack.console.pages.calendar_pages import (
    MemberQuery,
    PathClub,
    describe_cancelled_member,
    format_period,
    search_member_choices,
)
from frontrack.console.rendering import redirect_to, render_page
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import DatabaseSession
from frontrack.reservations.service import MemberCancelledError
from frontrack.schedule import attendees
from frontrack.schedule.attendees import DuplicateAttendeeError, ItemFullError
from frontrack.schedule.queries import count_later_occurrences, get_item

router = APIRouter(prefix="/schedule/{club_id}/items/{item_id}")


def redirect_to_roster(request: Request, club: Club, item_id: UUID, notice: str) -> Response:
    return redirect_to(request, f"/admin/schedule/{club.id}/items/{item_id}", notice)


async def render_roster(
    request: Request,
    session: AsyncSession,
    club: Club,
    item_id: UUID,
    *,
    query: str = "",
    refusal: str | None = None,
) -> Response:
    item = await get_item(session, item_id, [club.id])
    return render_page(
        request,
        "schedule/roster.html",
        status_code=409 if refusal else 200,
        club=club,
        item=item,
        period=format_period(club, item.starts_at, item.ends_at),
        later_count=await count_later_occurrences(session, item),
        roster=await attendees.list_roster(session, item),
        choices=await search_member_choices(session, query),
        refusal=refusal,
        convert_to_local=partial(convert_to_local, club),
    )


@router.get("")
async def show_roster(
    request: Request, session: DatabaseSession, club: PathClub, item_id: UUID, q: MemberQuery = ""
) -> Response:
    return await render_roster(request, session, club, item_id, query=q)


@router.post("/members/{member_id}/add")
async def add_attendee(
    request: Request,
    session: DatabaseSession,
    admin: CurrentAdmin,
    club: PathClub,
    item_id: UUID,
    member_id: UUID,
) -> Response:
    try:
        member = await attendees.add_attendee(session, admin.user, club, item_id, member_id)
        return redirect_to_roster(request, club, item_id, f"{member.full_name} was added.")
    except ItemFullError as error:
        capacity = error.item.capacity
        refusal = f"{error.item.title} is full ({capacity} of {capacity}), so nobody was added."
    except DuplicateAttendeeError as error:
        refusal = f"{error.member.full_name} is already on this list."
    except MemberCancelledError as error:
        refusal = describe_cancelled_member(error)
    return await render_roster(request, session, club, item_id, refusal=refusal)


@router.post("/attendees/{attendee_id}/remove")
async def remove_attendee(
    request: Request,
    session: DatabaseSession,
    admin: CurrentAdmin,
    club: PathClub,
    item_id: UUID,
    attendee_id: UUID,
) -> Response:
    member = await attendees.remove_attendee(session, admin.user, club, attendee_id)
    return redirect_to_roster(request, club, item_id, f"{member.full_name} was removed.")
