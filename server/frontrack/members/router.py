from fastapi import APIRouter

from frontrack.auth.dependencies import CurrentPrincipal, require_permission
from frontrack.core.dependencies import DatabaseSession
from frontrack.core.pagination import Cursor, Page
from frontrack.core.schemas import SearchQuery
from frontrack.members import search
from frontrack.members.search_results import MemberSearchResult, build_search_result
from frontrack.staff.permissions import Permission

router = APIRouter(tags=["members"])


@router.get("/members", dependencies=[require_permission(Permission.MEMBERS_VIEW)])
async def search_members(
    session: DatabaseSession,
    principal: CurrentPrincipal,
    q: SearchQuery,
    cursor: Cursor = None,
) -> Page[MemberSearchResult]:
    """Search the user's clubs by any fragment of the name, member number or phone."""
    page = await search.search_members(session, principal.club_ids, q, cursor)
    items = [
        build_search_result(member, principal.get_club(member.home_club_id), page.terms)
        for member in page.members
    ]
    return Page(items=items, next_cursor=page.next_cursor)
