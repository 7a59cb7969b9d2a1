"""The public pages that set a password from a link, and that ask for such a link."""

from fastapi import APIRouter, Depends, Request, Response
from pydantic import BaseModel, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from frontrack.auth.passwords import NewPassword
from frontrack.console.forms import Form, parse_form
from frontrack.console.rendering import render_page
from frontrack.core.dependencies import DatabaseSession
from frontrack.staff_administration.credentials import consume_link
from frontrack.staff_administration.links import LinkRefusal, resolve_link
from frontrack.staff_administration.rate_limit import limit_mail_requests
from frontrack.staff_administration.schemas import PasswordResetRequest
from frontrack.staff_administration.self_service import request_password_reset

router = APIRouter()


class SetPasswordForm(BaseModel):
    password: NewPassword
    confirmation: str

    @field_validator("confirmation")
    @classmethod
    def require_matching_password(cls, confirmation: str, info: ValidationInfo) -> str:
        if confirmation != info.data.get("password", confirmation):
            raise PydanticCustomError("form", "The two passwords don’t match.")
        return confirmation


def render_refusal(request: Request, refusal: LinkRefusal) -> Response:
    return render_page(request, "password/refused.html", status_code=410, refusal=refusal)


@router.get("/set-password")
async def show_set_password(
    request: Request, session: DatabaseSession, token: str = ""
) -> Response:
    """Show the form. Mail scanners open links, so a GET changes nothing."""
    result = await resolve_link(session, token)
    if isinstance(result, LinkRefusal):
        return render_refusal(request, result)
    _link, user = result
    return render_page(request, "password/set.html", form=Form(), user=user, token=token)


@router.post("/set-password")
async def submit_set_password(request: Request, session: DatabaseSession) -> Response:
    token = str((await request.form()).get("token", ""))
    result = await resolve_link(session, token)
    if isinstance(result, LinkRefusal):
        return render_refusal(request, result)
    link, user = result
    form, values = await parse_form(request, SetPasswordForm)
    if values is None:
        return render_page(
            request, "password/set.html", status_code=422, form=form, user=user, token=token
        )
    await consume_link(session, link, user, values.password)
    return render_page(request, "password/saved.html", user=user)


@router.get("/forgot-password")
async def show_forgot_password(request: Request) -> Response:
    return render_page(request, "password/forgot.html", form=Form())


@router.post("/forgot-password", dependencies=[Depends(limit_mail_requests)])
async def submit_forgot_password(request: Request, session: DatabaseSession) -> Response:
    form, values = await parse_form(request, PasswordResetRequest)
    if values is None:
        return render_page(request, "password/forgot.html", status_code=422, form=form)
    await request_password_reset(session, values.email)
    return render_page(request, "password/link_sent.html", email=values.email)
