from uuid import UUID

from fastapi import APIRouter

from frontrack.auth.dependencies import CurrentPrincipal, require_permission
from frontrack.core.dependencies import DatabaseSession
from frontrack.member_profile.schemas import MemberProfileResponse
from frontrack.member_profile.service import get_profile
from frontrack.staff.permissions import Permission

router = APIRouter(tags=["members"])


@router.get("/members/{member_id}", dependencies=[require_permission(Permission.MEMBERS_VIEW)])
async def get_member_profile(
    member_id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> MemberProfileResponse:
    return await get_profile(session, principal, member_id)
