from uuid import UUID

from fastapi import APIRouter, Request, Response
from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from frontrack.auth.principal import Principal
from frontrack.console.forms import Form, parse_form
from frontrack.console.rendering import create_download_response, redirect_to, render_page
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import DatabaseSession
from frontrack.core.rows import get_row
from frontrack.core.schemas import Name
from frontrack.members import plans
from frontrack.members.models import Plan

router = APIRouter(prefix="/plans")


class PlanForm(BaseModel):
    name: Name


async def lock_plan(session: AsyncSession, plan_id: UUID) -> Plan:
    return await get_row(session, Plan, plan_id, for_update=True)


async def render_form(
    request: Request, session: AsyncSession, form: Form, plan_id: UUID | None
) -> Response:
    plan = await get_row(session, Plan, plan_id) if plan_id else None
    return render_page(
        request, "plans/form.html", status_code=form.status_code, form=form, plan=plan
    )


async def read_agreement(request: Request, form: Form) -> plans.Agreement | None:
    """Return the uploaded PDF, if any. An unacceptable file adds an error to `form`."""
    upload = (await request.form()).get("agreement")
    if not isinstance(upload, UploadFile) or not upload.filename:
        return None
    content = await upload.read(plans.MAX_AGREEMENT_BYTES + 1)
    if len(content) > plans.MAX_AGREEMENT_BYTES:
        form.errors["agreement"] = "This file is larger than 10 MB. Choose a smaller PDF."
    elif not content.startswith(plans.PDF_SIGNATURE):
        form.errors["agreement"] = "This file isn’t a PDF. Save the agreement as a PDF first."
    return plans.Agreement(upload.filename, content)


async def save_form(
    request: Request, admin: Principal, session: AsyncSession, plan: Plan | None
) -> Response:
    plan_id = plan.id if plan else None
    form, values = await parse_form(request, PlanForm)
    agreement = await read_agreement(request, form)
    if values and not form.errors:
        try:
            await plans.save_plan(session, admin.user, plan, values.name, agreement)
            return redirect_to(request, "/admin/plans", f"{values.name} was saved.")
        except plans.DuplicatePlanNameError:
            form.errors["name"] = "Another plan has this name."
    return await render_form(request, session, form, plan_id)


@router.get("")
async def show_plans(request: Request, session: DatabaseSession) -> Response:
    return render_page(request, "plans/list.html", plans=await plans.list_plans(session))


@router.get("/new")
async def show_new_plan(request: Request, session: DatabaseSession) -> Response:
    return await render_form(request, session, Form(), None)


@router.post("/new")
async def create_plan(request: Request, admin: CurrentAdmin, session: DatabaseSession) -> Response:
    return await save_form(request, admin, session, None)


@router.get("/{plan_id}")
async def show_plan(request: Request, plan_id: UUID, session: DatabaseSession) -> Response:
    plan = await get_row(session, Plan, plan_id)
    return await render_form(request, session, Form({"name": plan.name}), plan_id)


@router.post("/{plan_id}")
async def update_plan(
    request: Request, plan_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    return await save_form(request, admin, session, await lock_plan(session, plan_id))


@router.get("/{plan_id}/agreement")
async def download_agreement(plan_id: UUID, session: DatabaseSession) -> Response:
    agreement = await plans.get_agreement(session, plan_id)
    return create_download_response(agreement.filename, agreement.content, "application/pdf")


@router.post("/{plan_id}/remove-agreement")
async def remove_agreement(
    request: Request, plan_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    plans.remove_agreement(session, admin.user, await lock_plan(session, plan_id))
    return redirect_to(request, f"/admin/plans/{plan_id}", "The agreement was removed.")


@router.post("/{plan_id}/delete")
async def delete_plan(
    request: Request, plan_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    plan = await lock_plan(session, plan_id)
    try:
        await plans.delete_plan(session, admin.user, plan)
    except plans.PlanInUseError:
        errors = {"form": "Members are on this plan. Move them to another plan, then delete it."}
        return await render_form(request, session, Form({"name": plan.name}, errors), plan_id)
    return redirect_to(request, "/admin/plans", f"{plan.name} was deleted.")
