from uuid import UUID

from fastapi import APIRouter

from frontrack.auth.dependencies import AssignedClub, CurrentPrincipal, require_permission
from frontrack.clubs.local_time import get_today
from frontrack.core.dependencies import DatabaseSession
from frontrack.core.errors import describe_errors
from frontrack.core.schemas import DateFilter
from frontrack.schedule.attendees import list_roster, set_check_in
from frontrack.schedule.queries import get_item, list_items
from frontrack.schedule.schemas import (
    AttendeeResponse,
    ScheduleItemResponse,
    build_attendee_response,
)
from frontrack.staff.permissions import Permission

router = APIRouter(tags=["schedule"], dependencies=[require_permission(Permission.SCHEDULE_VIEW)])


@router.get("/clubs/{club_id}/schedule")
async def list_schedule(
    session: DatabaseSession, club: AssignedClub, date: DateFilter = None
) -> list[ScheduleItemResponse]:
    """The classes and appointments that start on a date at the club, in time order."""
    items = await list_items(session, club, date or get_today(club))
    return [ScheduleItemResponse.model_validate(item) for item in items]


@router.get("/schedule-items/{item_id}/attendees")
async def list_attendees(
    session: DatabaseSession, principal: CurrentPrincipal, item_id: UUID
) -> list[AttendeeResponse]:
    """The roster, in name order."""
    item = await get_item(session, item_id, principal.club_ids)
    roster = await list_roster(session, item)
    return [build_attendee_response(principal, item, entry) for entry in roster]


@router.put(
    "/attendees/{attendee_id}/check-in",
    dependencies=[require_permission(Permission.ATTENDANCE_WRITE)],
    responses=describe_errors(409),
)
async def check_in_attendee(
    session: DatabaseSession, principal: CurrentPrincipal, attendee_id: UUID
) -> AttendeeResponse:
    """Idempotent. 409 before the item's date at the club."""
    item, entry = await set_check_in(session, principal, attendee_id, is_checked_in=True)
    return build_attendee_response(principal, item, entry)


@router.delete(
    "/attendees/{attendee_id}/check-in",
    dependencies=[require_permission(Permission.ATTENDANCE_WRITE)],
)
async def undo_attendee_check_in(
    session: DatabaseSession, principal: CurrentPrincipal, attendee_id: UUID
) -> AttendeeResponse:
    """Idempotent."""
    item, entry = await set_check_in(session, principal, attendee_id, is_checked_in=False)
    return build_attendee_response(principal, item, entry)
