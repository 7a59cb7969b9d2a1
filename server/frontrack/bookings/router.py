from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from frontrack.auth.dependencies import AssignedClub, CurrentPrincipal, require_permission
from frontrack.bookings.models import BookingCategory
from frontrack.bookings.schemas import BookingResponse, build_booking_response
from frontrack.bookings.service import list_day_bookings, set_check_in
from frontrack.clubs.local_time import get_today
from frontrack.core.dependencies import DatabaseSession
from frontrack.core.errors import describe_errors
from frontrack.core.schemas import EMPTY_AS_NONE, DateFilter
from frontrack.staff.permissions import Permission

router = APIRouter(tags=["bookings"], dependencies=[require_permission(Permission.BOOKINGS_VIEW)])


@router.get("/clubs/{club_id}/bookings")
async def list_bookings(
    session: DatabaseSession,
    principal: CurrentPrincipal,
    club: AssignedClub,
    date: DateFilter = None,
    category: Annotated[BookingCategory | None, EMPTY_AS_NONE] = None,
) -> list[BookingResponse]:
    """The bookings that start on a date at the club, in time order, cancelled ones included."""
    rows = await list_day_bookings(session, club, date or get_today(club), category)
    return [build_booking_response(principal, booking, member) for booking, member in rows]


@router.put(
    "/bookings/{booking_id}/check-in",
    dependencies=[require_permission(Permission.ATTENDANCE_WRITE)],
    responses=describe_errors(409),
)
async def check_in_booking(
    session: DatabaseSession, principal: CurrentPrincipal, booking_id: UUID
) -> BookingResponse:
    """Idempotent. 409 before the booking's date at the club, and when it is cancelled."""
    booking, member = await set_check_in(session, principal, booking_id, is_checked_in=True)
    return build_booking_response(principal, booking, member)


@router.delete(
    "/bookings/{booking_id}/check-in",
    dependencies=[require_permission(Permission.ATTENDANCE_WRITE)],
    responses=describe_errors(409),
)
async def undo_booking_check_in(
    session: DatabaseSession, principal: CurrentPrincipal, booking_id: UUID
) -> BookingResponse:
    """Idempotent. 409 when the booking is cancelled."""
    booking, member = await set_check_in(session, principal, booking_id, is_checked_in=False)
    return build_booking_response(principal, booking, member)
