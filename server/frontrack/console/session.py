from typing import Annotated

from fastapi import Depends, Request

from frontrack.auth.models import Audience
from frontrack.auth.principal import Principal
from frontrack.auth.sessions import authenticate_token
from frontrack.console.cookies import SESSION_COOKIE
from frontrack.core.dependencies import AppSettings, DatabaseSession
from frontrack.core.errors import UnauthenticatedError
from frontrack.staff.service import count_approval_queue


async def authenticate_admin(
    request: Request, session: DatabaseSession, settings: AppSettings
) -> Principal:
    """Authenticate the session cookie, and store what the sidebar shows in `request.state`."""
    token = request.cookies.get(SESSION_COOKIE, "")
    principal = await authenticate_token(session, settings, token, Audience.CONSOLE)
    if not principal.user.is_admin:
        raise UnauthenticatedError("The console requires is_admin")
    request.state.admin_name = principal.user.name
    request.state.approval_queue_count = await count_approval_queue(session)
    return principal


CurrentAdmin = Annotated[Principal, Depends(authenticate_admin)]
