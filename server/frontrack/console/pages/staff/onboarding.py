from uuid import UUID

from fastapi import APIRouter, Request, Response

from frontrack.console.forms import parse_form
from frontrack.console.pages.staff.access_form import (
    EMAIL_TAKEN_MESSAGE,
    create_preset_form,
    render_access_form,
)
from frontrack.console.rendering import redirect_to, render_page
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import AppSettings, DatabaseSession
from frontrack.staff_administration import onboarding
from frontrack.staff_administration.directory import get_account
from frontrack.staff_administration.errors import EmailTakenError
from frontrack.staff_administration.schemas import Approval, Invitation

router = APIRouter(prefix="/staff")


@router.get("/invite")
async def show_invitation(request: Request, session: DatabaseSession) -> Response:
    return await render_access_form(request, session, "staff/invite.html", create_preset_form())


@router.post("/invite")
async def submit_invitation(
    request: Request, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    form, invitation = await parse_form(request, Invitation)
    if invitation is not None:
        try:
            user = await onboarding.invite_staff(session, admin.user, invitation)
            return redirect_to(request, f"/admin/staff/{user.id}", f"{user.name} was invited.")
        except EmailTakenError:
            form.errors["email"] = EMAIL_TAKEN_MESSAGE
    return await render_access_form(request, session, "staff/invite.html", form)


@router.get("/{staff_id}/approve")
async def show_approval(request: Request, staff_id: UUID, session: DatabaseSession) -> Response:
    user = await get_account(session, staff_id)
    if user.approved:
        return redirect_to(request, f"/admin/staff/{user.id}")
    form = create_preset_form(name=user.name)
    return await render_access_form(request, session, "staff/approve.html", form, user=user)


@router.post("/{staff_id}/approve")
async def submit_approval(
    request: Request, staff_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    form, approval = await parse_form(request, Approval)
    if approval is None:
        user = await get_account(session, staff_id)
        return await render_access_form(request, session, "staff/approve.html", form, user=user)
    user = await onboarding.approve_request(session, admin.user, staff_id, approval)
    return redirect_to(request, "/admin/staff", f"{user.name} is approved and can sign in.")


@router.post("/{staff_id}/reject")
async def submit_rejection(
    request: Request, staff_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    user = await onboarding.reject_request(session, admin.user, staff_id)
    return redirect_to(request, "/admin/staff", f"The request from {user.name} was rejected.")


@router.post("/{staff_id}/send-link")
async def submit_link_mail(
    request: Request, staff_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    user = await onboarding.send_link(session, admin.user, staff_id)
    return redirect_to(request, f"/admin/staff/{user.id}", f"A link is queued for {user.email}.")


@router.post("/{staff_id}/invitation-link")
async def submit_invitation_link(
    request: Request,
    staff_id: UUID,
    admin: CurrentAdmin,
    session: DatabaseSession,
    settings: AppSettings,
) -> Response:
    user, url = await onboarding.create_invitation_link(session, settings, admin.user, staff_id)
    return render_page(request, "staff/invitation_link.html", user=user, url=url)
