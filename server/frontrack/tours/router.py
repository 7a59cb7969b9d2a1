from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from frontrack.auth.dependencies import AssignedClub, CurrentPrincipal, require_permission
from frontrack.clubs.local_time import get_today
from frontrack.core.dependencies import DatabaseSession
from frontrack.core.errors import ForbiddenError, describe_errors
from frontrack.core.pagination import Cursor, Page
from frontrack.core.schemas import DateFilter, SearchQuery
from frontrack.staff.permissions import Permission
from frontrack.tours import queries, results, service
from frontrack.tours.schemas import (
    ClubTourTotals,
    CreateTourRequest,
    PendingTourCounts,
    ProspectPhone,
    ResultsPeriod,
    TourAssignee,
    TourDetailResponse,
    TourPhoneMatches,
    TourResponse,
    TourResultsResponse,
    UndoTourChangeRequest,
    UpdateTourRequest,
)


async def require_manager_role(principal: CurrentPrincipal) -> None:
    if not principal.is_manager:
        raise ForbiddenError("Role manager or operator is required")


CAN_VIEW = [require_permission(Permission.TOURS_VIEW)]
CAN_MANAGE = [require_permission(Permission.TOURS_MANAGE)]
CAN_VIEW_RESULTS = [*CAN_VIEW, Depends(require_manager_role)]

router = APIRouter(tags=["tours"])


@router.get("/clubs/{club_id}/tours", dependencies=CAN_VIEW)
async def list_tours(
    session: DatabaseSession,
    principal: CurrentPrincipal,
    club: AssignedClub,
    date: DateFilter = None,
) -> list[TourResponse]:
    return await queries.list_day(session, principal, club, date or get_today(club))


@router.post(
    "/clubs/{club_id}/tours",
    status_code=201,
    dependencies=CAN_MANAGE,
    responses=describe_errors(409),
)
async def create_tour(
    session: DatabaseSession,
    principal: CurrentPrincipal,
    club: AssignedClub,
    body: CreateTourRequest,
) -> TourDetailResponse:
    return await service.create_tour(session, principal, club, body)


@router.get("/clubs/{club_id}/tours/follow-ups", dependencies=CAN_VIEW)
async def list_tour_follow_ups(
    session: DatabaseSession, principal: CurrentPrincipal, club: AssignedClub, cursor: Cursor = None
) -> Page[TourResponse]:
    """List the follow-ups that are due today or overdue, earliest first."""
    return await queries.list_follow_ups(session, principal, club, cursor)


@router.get("/clubs/{club_id}/tours/unresolved", dependencies=CAN_VIEW)
async def list_unresolved_tours(
    session: DatabaseSession, principal: CurrentPrincipal, club: AssignedClub, cursor: Cursor = None
) -> Page[TourResponse]:
    """List earlier dates' tours that are still scheduled or arrived, latest first."""
    return await queries.list_unresolved(session, principal, club, cursor)


@router.get("/clubs/{club_id}/tours/pending-counts", dependencies=CAN_VIEW)
async def count_pending_tours(session: DatabaseSession, club: AssignedClub) -> PendingTourCounts:
    return await queries.count_pending(session, club)


@router.get("/clubs/{club_id}/tours/search", dependencies=CAN_VIEW)
async def search_tours(
    session: DatabaseSession,
    principal: CurrentPrincipal,
    club: AssignedClub,
    q: SearchQuery,
    cursor: Cursor = None,
) -> Page[TourResponse]:
    """Find tours on any date by fragments of the prospect's name or phone, latest first."""
    return await queries.search_tours(session, principal, club, q, cursor)


@router.get("/clubs/{club_id}/tours/assignees", dependencies=CAN_MANAGE)
async def list_tour_assignees(session: DatabaseSession, club: AssignedClub) -> list[TourAssignee]:
    return await queries.list_assignees(session, club)


@router.get("/clubs/{club_id}/tours/results", dependencies=CAN_VIEW_RESULTS)
async def get_tour_results(
    session: DatabaseSession, club: AssignedClub, days: ResultsPeriod = ResultsPeriod.MONTH
) -> TourResultsResponse:
    return await results.get_club_results(session, club, days)


@router.get("/tour-results", dependencies=CAN_VIEW_RESULTS)
async def compare_tour_results(
    session: DatabaseSession, principal: CurrentPrincipal, days: ResultsPeriod = ResultsPeriod.MONTH
) -> list[ClubTourTotals]:
    """Return the totals of each club that is assigned to the user."""
    return await results.compare_clubs(session, principal.user.clubs, days)


@router.get("/tour-phone-matches", dependencies=CAN_MANAGE)
async def find_tour_phone_matches(
    session: DatabaseSession, principal: CurrentPrincipal, phone: Annotated[ProspectPhone, Query()]
) -> TourPhoneMatches:
    return await queries.find_phone_matches(session, principal, phone)


@router.get("/tours/{tour_id}", dependencies=CAN_VIEW)
async def get_tour(
    session: DatabaseSession, principal: CurrentPrincipal, tour_id: UUID
) -> TourDetailResponse:
    return await queries.get_detail(session, principal, tour_id)


@router.patch("/tours/{tour_id}", dependencies=CAN_MANAGE, responses=describe_errors(409))
async def update_tour(
    session: DatabaseSession, principal: CurrentPrincipal, tour_id: UUID, body: UpdateTourRequest
) -> TourDetailResponse:
    return await service.update_tour(session, principal, tour_id, body)


@router.post("/tours/{tour_id}/undo", dependencies=CAN_MANAGE, responses=describe_errors(409))
async def undo_tour_change(
    session: DatabaseSession,
    principal: CurrentPrincipal,
    tour_id: UUID,
    body: UndoTourChangeRequest,
) -> TourDetailResponse:
    return await service.undo_status_change(session, principal, tour_id, body.event_id)
