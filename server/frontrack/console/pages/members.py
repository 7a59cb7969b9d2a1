from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.clubs.service import list_clubs
from frontrack.console.edit_forms import create_edit_form, parse_edit_form
from frontrack.console.forms import ERROR_MESSAGES, Form, list_options, parse_form
from frontrack.console.pages.member_form import (
    MemberForm,
    get_form_values,
)
from frontrack.console.rendering import redirect_to, render_page
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import DatabaseSession
from frontrack.core.filters import ListFilter, SearchText
from frontrack.member_profile import editing
from frontrack.members.models import Member, MemberStatus
from frontrack.members.plans import list_plans
from frontrack.members.search import search_members
from frontrack.members.service import get_member

router = APIRouter(prefix="/members")

DUPLICATE_NUMBER_MESSAGE = "Another member of this club has this number."


class MemberFilter(ListFilter):
    q: SearchText = ""
    club: UUID | None = None


async def load_member(session: AsyncSession, member_id: UUID, *, for_update: bool) -> Member:
    club_ids = [club.id for club in await list_clubs(session)]
    return await get_member(session, member_id, club_ids, for_update=for_update)


async def render_form(
    request: Request, session: AsyncSession, form: Form, member_name: str | None
) -> Response:
    return render_page(
        request,
        "members/form.html",
        status_code=form.status_code,
        form=form,
        member_name=member_name,
        clubs=[(club.id, club.name) for club in await list_clubs(session)],
        plans=[(plan.id, plan.name) for plan in await list_plans(session)],
        statuses=list_options(MemberStatus),
    )


async def check_references(session: AsyncSession, form: Form, submitted: MemberForm) -> None:
    if submitted.home_club_id not in [club.id for club in await list_clubs(session)]:
        form.errors["home_club_id"] = ERROR_MESSAGES["enum"]
    if submitted.plan_id not in [None, *(plan.id for plan in await list_plans(session))]:
        form.errors["plan_id"] = ERROR_MESSAGES["enum"]


@router.get("")
async def show_members(
    request: Request, session: DatabaseSession, filters: Annotated[MemberFilter, Query()]
) -> Response:
    clubs = {row.id: row for row in await list_clubs(session)}
    club_ids = [club_id for club_id in clubs if filters.club in (None, club_id)]
    return render_page(
        request,
        "members/list.html",
        page=await search_members(session, club_ids, filters.q, filters.cursor),
        form=Form(filters.model_dump()),
        clubs=clubs,
        club_options=[(row.id, row.name) for row in clubs.values()],
        plan_names={plan.id: plan.name for plan in await list_plans(session)},
    )


@router.get("/new")
async def show_new_member(request: Request, session: DatabaseSession) -> Response:
    return await render_form(request, session, Form({"balance": "0.00"}), None)


@router.post("/new")
async def create_member(
    request: Request, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    form, submitted = await parse_form(request, MemberForm)
    if submitted:
        await check_references(session, form, submitted)
    if submitted and not form.errors:
        try:
            member = await editing.create_member(session, admin.user, submitted.build_values())
            notice = f"{member.full_name} was added."
            return redirect_to(request, f"/admin/members/{member.id}", notice)
        except editing.DuplicateMemberNumberError:
            form.errors["member_number"] = DUPLICATE_NUMBER_MESSAGE
    return await render_form(request, session, form, None)


@router.get("/{member_id}")
async def show_member(request: Request, member_id: UUID, session: DatabaseSession) -> Response:
    member = await load_member(session, member_id, for_update=False)
    form = create_edit_form(get_form_values(member))
    return await render_form(request, session, form, member.full_name)


@router.post("/{member_id}")
async def update_member(
    request: Request, member_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    member = await load_member(session, member_id, for_update=True)
    member_name = member.full_name
    form, submitted = await parse_edit_form(request, MemberForm, get_form_values(member))
    if submitted:
        await check_references(session, form, submitted)
    if submitted and not form.errors:
        try:
            await editing.update_member(session, admin.user, member, submitted.build_values())
            return redirect_to(request, f"/admin/members/{member_id}", "The changes were saved.")
        except editing.DuplicateMemberNumberError:
            form.errors["member_number"] = DUPLICATE_NUMBER_MESSAGE
    return await render_form(request, session, form, member_name)
