from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.audit.queries import AuditFilter, list_audit_entries
from frontrack.console.forms import Form, parse_form
from frontrack.console.pages.staff.access_form import EMAIL_TAKEN_MESSAGE, render_access_form
from frontrack.console.rendering import redirect_to
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import DatabaseSession
from frontrack.staff.models import StaffUser
from frontrack.staff_administration import accounts
from frontrack.staff_administration.audit_trail import compute_revision
from frontrack.staff_administration.directory import (
    count_open_sessions,
    find_latest_mail,
    get_account,
)
from frontrack.staff_administration.errors import EmailTakenError, LastAdminError
from frontrack.staff_administration.schemas import AccountUpdate
from frontrack.staff_administration.status import get_status

router = APIRouter(prefix="/staff")

HISTORY_LENGTH = 5
LAST_ADMIN_MESSAGE = "This is the last active administrator. Make someone else one first."


def create_account_form(user: StaffUser) -> Form:
    return Form(
        {
            "name": user.name,
            "email": user.email,
            "role": user.role,
            "permissions": user.permissions,
            "club_ids": [club.id for club in user.clubs],
            "is_admin": user.is_admin,
            "revision": compute_revision(user),
        }
    )


async def render_account(
    request: Request, session: AsyncSession, user: StaffUser, form: Form
) -> Response:
    history, _ = await list_audit_entries(session, AuditFilter(subject_id=user.id), HISTORY_LENGTH)
    return await render_access_form(
        request,
        session,
        "staff/account.html",
        form,
        user=user,
        status=get_status(user),
        session_count=await count_open_sessions(session, user.id),
        latest_mail=await find_latest_mail(session, user.id),
        history=history,
    )


@router.get("/{staff_id}")
async def show_account(request: Request, staff_id: UUID, session: DatabaseSession) -> Response:
    user = await get_account(session, staff_id)
    if not user.approved:
        return redirect_to(request, f"/admin/staff/{user.id}/approve")
    return await render_account(request, session, user, create_account_form(user))


@router.post("/{staff_id}")
async def submit_account(
    request: Request, staff_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    form, update = await parse_form(request, AccountUpdate)
    if update is not None:
        try:
            await accounts.update_account(session, admin.user, staff_id, update)
            return redirect_to(request, f"/admin/staff/{staff_id}", "The changes were saved.")
        except EmailTakenError:
            form.errors["email"] = EMAIL_TAKEN_MESSAGE
        except LastAdminError:
            form.errors["is_admin"] = LAST_ADMIN_MESSAGE
    return await render_account(request, session, await get_account(session, staff_id), form)


@router.post("/{staff_id}/deactivate")
async def submit_deactivation(
    request: Request, staff_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    try:
        user = await accounts.deactivate_account(session, admin.user, staff_id)
    except LastAdminError:
        user = await get_account(session, staff_id)
        form = create_account_form(user)
        form.errors["form"] = LAST_ADMIN_MESSAGE
        return await render_account(request, session, user, form)
    notice = f"{user.name} is deactivated and signed out everywhere."
    return redirect_to(request, f"/admin/staff/{staff_id}", notice)


@router.post("/{staff_id}/reactivate")
async def submit_reactivation(
    request: Request, staff_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    user = await accounts.reactivate_account(session, admin.user, staff_id)
    return redirect_to(request, f"/admin/staff/{staff_id}", f"{user.name} is active again.")


@router.post("/{staff_id}/end-sessions")
async def submit_session_revocation(
    request: Request, staff_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    user = await accounts.end_sessions(session, admin, staff_id)
    return redirect_to(request, f"/admin/staff/{staff_id}", f"The sessions of {user.name} ended.")
