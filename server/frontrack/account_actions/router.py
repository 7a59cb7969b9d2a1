from uuid import UUID

from fastapi import APIRouter

from frontrack.account_actions import service
from frontrack.account_actions.schemas import AccountActionResponse, CreateAccountActionRequest
from frontrack.auth.dependencies import CurrentPrincipal, require_permission
from frontrack.core.dependencies import DatabaseSession
from frontrack.core.errors import describe_errors
from frontrack.core.pagination import Cursor, Page
from frontrack.staff.permissions import Permission

router = APIRouter(tags=["account actions"])


@router.get(
    "/members/{member_id}/actions", dependencies=[require_permission(Permission.MEMBERS_VIEW)]
)
async def list_account_actions(
    member_id: UUID, principal: CurrentPrincipal, session: DatabaseSession, cursor: Cursor = None
) -> Page[AccountActionResponse]:
    return await service.list_actions(session, principal, member_id, cursor)


@router.post("/members/{member_id}/actions", status_code=201, responses=describe_errors(409))
async def create_account_action(
    member_id: UUID,
    body: CreateAccountActionRequest,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> AccountActionResponse:
    """The required permission depends on `type`."""
    return await service.create_action(session, principal, member_id, body)
