import math

from fastapi import APIRouter, Request, Response

from frontrack.auth.models import Audience
from frontrack.auth.schemas import SignInRequest
from frontrack.auth.sessions import revoke_session
from frontrack.auth.sign_in import sign_in
from frontrack.console.cookies import SESSION_COOKIE, delete_cookie, set_cookie
from frontrack.console.forms import Form, parse_form
from frontrack.console.rendering import redirect_to, render_page
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import AppSettings, ClientAddress, DatabaseSession
from frontrack.core.errors import ApiError, ErrorCode, RateLimitedError

public_router = APIRouter()
router = APIRouter()

REFUSAL_MESSAGES = {
    ErrorCode.INVALID_CREDENTIALS: "The email or password is incorrect.",
    ErrorCode.ACCOUNT_NOT_APPROVED: "Your account is not approved for staff access.",
    ErrorCode.PERMISSION_DENIED: "This console is for administrators. Staff sign in to the app.",
}


def describe_refusal(error: ApiError) -> str:
    if isinstance(error, RateLimitedError):
        return f"Too many attempts. Try again in {math.ceil(error.retry_after_seconds / 60)} min."
    return REFUSAL_MESSAGES[error.code]


@public_router.get("/sign-in")
async def show_sign_in(request: Request) -> Response:
    return render_page(request, "sign_in.html", form=Form())


@public_router.post("/sign-in")
async def submit_sign_in(
    request: Request, session: DatabaseSession, settings: AppSettings, ip_address: ClientAddress
) -> Response:
    form, credentials = await parse_form(request, SignInRequest)
    if credentials is None:
        return render_page(request, "sign_in.html", status_code=422, form=form)
    result = await sign_in(session, settings, credentials, ip_address, Audience.CONSOLE)
    if isinstance(result, ApiError):
        form.errors["form"] = describe_refusal(result)
        return render_page(request, "sign_in.html", status_code=result.status_code, form=form)
    response = redirect_to(request, "/admin/staff")
    set_cookie(request, response, SESSION_COOKIE, result.token)
    return response


@router.get("/")
async def show_first_page(request: Request) -> Response:
    return redirect_to(request, "/admin/staff")


@router.post("/sign-out")
async def sign_out(request: Request, admin: CurrentAdmin, session: DatabaseSession) -> Response:
    await revoke_session(session, admin)
    response = redirect_to(request, "/admin/sign-in")
    delete_cookie(response, SESSION_COOKIE)
    return response
