from pathlib import Path

from fastapi import APIRouter, Depends, FastAPI
from fastapi.staticfiles import StaticFiles

from frontrack.console.csrf import verify_csrf_token
from frontrack.console.error_pages import render_error_page
from frontrack.console.pages import (
    audit,
    bookings,
    clubs,
    doors,
    imports,
    mail,
    members,
    plans,
    schedule,
    schedule_roster,
    set_password,
    sign_in,
    staff,
)
from frontrack.console.session import authenticate_admin
from frontrack.core.body_limit import MEGABYTE, BodyLimitMiddleware
from frontrack.core.error_handlers import install_error_handlers

# Above each upload form's own limit, so that the form can name the field in error.
MAX_UPLOAD_BYTES = 25 * MEGABYTE

PUBLIC_ROUTERS = (sign_in.public_router, set_password.router)
ADMIN_ROUTERS = (
    sign_in.router,
    staff.router,
    clubs.router,
    doors.router,
    members.router,
    imports.router,
    plans.router,
    schedule.router,
    schedule_roster.router,
    bookings.router,
    mail.router,
    audit.router,
)


def create_console() -> FastAPI:
    """Build the console. Its route paths are relative to /admin."""
    console = FastAPI(openapi_url=None)
    console.add_middleware(
        BodyLimitMiddleware, max_bytes=MEGABYTE, max_multipart_bytes=MAX_UPLOAD_BYTES
    )
    install_error_handlers(console, render_error_page)
    console.mount("/static", StaticFiles(directory=Path(__file__).parent / "static"))

    admin_router = APIRouter(dependencies=[Depends(authenticate_admin), Depends(verify_csrf_token)])
    for router in ADMIN_ROUTERS:
        admin_router.include_router(router)
    console.include_router(admin_router)
    for router in PUBLIC_ROUTERS:
        console.include_router(router, dependencies=[Depends(verify_csrf_token)])
    return console
