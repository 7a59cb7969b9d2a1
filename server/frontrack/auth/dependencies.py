from typing import Annotated
from uuid import UUID

from fastapi import Depends, params
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from frontrack.auth.models import Audience
from frontrack.auth.principal import Principal
from frontrack.auth.sessions import authenticate_token
from frontrack.clubs.models import Club
from frontrack.core.dependencies import AppSettings, DatabaseSession
from frontrack.core.errors import UnauthenticatedError
from frontrack.staff.permissions import Permission

bearer_scheme = HTTPBearer(auto_error=False)


async def authenticate_request(
    session: DatabaseSession,
    settings: AppSettings,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Principal:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no bearer token")
    return await authenticate_token(session, settings, credentials.credentials, Audience.APP)


CurrentPrincipal = Annotated[Principal, Depends(authenticate_request)]


def require_permission(permission: Permission) -> params.Depends:
    """Build the route dependency that answers 403 to a user without `permission`."""

    async def check_permission(principal: CurrentPrincipal) -> None:
        principal.require_permission(permission)

    return params.Depends(check_permission)


async def resolve_assigned_club(club_id: UUID, principal: CurrentPrincipal) -> Club:
    return principal.get_club(club_id)


AssignedClub = Annotated[Club, Depends(resolve_assigned_club)]
