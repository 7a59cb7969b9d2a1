from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import APIRouter, Depends, FastAPI
from fastapi.responses import RedirectResponse

from frontrack.account_actions.router import router as account_actions_router
from frontrack.auth.dependencies import authenticate_request
from frontrack.auth.router import public_router as public_auth_router
from frontrack.auth.router import router as auth_router
from frontrack.bookings.router import router as bookings_router
from frontrack.console.app import create_console
from frontrack.core.body_limit import MEGABYTE, BodyLimitMiddleware
from frontrack.core.cache_control import NoStoreMiddleware
from frontrack.core.database import create_engine, create_session_factory
from frontrack.core.error_handlers import install_error_handlers, render_json_failure
from frontrack.core.errors import describe_errors
from frontrack.core.health import router as health_router
from frontrack.core.settings import Settings
from frontrack.doors.router import router as doors_router
from frontrack.member_profile.router import router as member_profile_router
from frontrack.members.router import router as members_router
from frontrack.notes.router import router as notes_router
from frontrack.realtime.listener import ChangeListener
from frontrack.realtime.router import router as realtime_router
from frontrack.schedule.router import router as schedule_router
from frontrack.staff_administration.router import public_router as public_accounts_router
from frontrack.staff_administration.router import router as accounts_router
from frontrack.tours.router import router as tours_router

PUBLIC_ROUTERS = (health_router, public_auth_router, public_accounts_router, realtime_router)
AUTHENTICATED_ROUTERS = (
    auth_router,
    accounts_router,
    tours_router,
    members_router,
    member_profile_router,
    notes_router,
    account_actions_router,
    schedule_router,
    bookings_router,
    doors_router,
)


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    async with app.state.change_listener.run():
        yield
    await app.state.engine.dispose()


def create_api() -> FastAPI:
    """Build the JSON API without its state, which is enough to generate the OpenAPI file."""
    api = FastAPI(
        title="Frontrack",
        version=version("frontrack"),
        openapi_url=None,
        redirect_slashes=False,
        responses=describe_errors(400, 413, 422, 503),
        generate_unique_id_function=lambda route: route.name,
    )
    api.add_middleware(BodyLimitMiddleware, max_bytes=MEGABYTE)
    api.add_middleware(NoStoreMiddleware)
    install_error_handlers(api, render_json_failure)

    authenticated_router = APIRouter(
        dependencies=[Depends(authenticate_request)], responses=describe_errors(401, 403, 404)
    )
    for router in AUTHENTICATED_ROUTERS:
        authenticated_router.include_router(router)
    for router in (*PUBLIC_ROUTERS, authenticated_router):
        api.include_router(router)
    return api


def create_app(settings: Settings) -> FastAPI:
    """Build the server: the console at /admin and the API at every other path."""
    api = create_api()
    console = create_console()
    app = FastAPI(openapi_url=None, lifespan=manage_resources)
    app.state.settings = settings
    app.state.engine = create_engine(settings.database_url)
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.change_listener = ChangeListener(settings.database_url)
    api.state = console.state = app.state
    # A path with a line break matches neither mount.
    install_error_handlers(app, render_json_failure)
    app.add_route("/admin", lambda _request: RedirectResponse("/admin/"))
    app.mount("/admin", console)
    app.mount("/", api)
    return app
