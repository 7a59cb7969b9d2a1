from datetime import datetime
from uuid import UUID

from frontrack.auth.principal import Principal
from frontrack.bookings.models import Booking, BookingCategory, BookingStatus
from frontrack.members.models import Member
from frontrack.reservations.check_in import is_check_in_open
from frontrack.reservations.schemas import ReservationResponse, build_reservation_response


class BookingResponse(ReservationResponse):
    id: UUID
    club_id: UUID
    category: BookingCategory
    resource_name: str
    starts_at: datetime
    ends_at: datetime
    status: BookingStatus


def build_booking_response(
    principal: Principal, booking: Booking, member: Member
) -> BookingResponse:
    club = principal.get_club(booking.club_id)
    is_open = booking.status is BookingStatus.BOOKED and is_check_in_open(club, booking.starts_at)
    reservation = build_reservation_response(
        principal, member, booking.checked_in_at, is_open=is_open
    )
    return BookingResponse(
        id=booking.id,
        club_id=booking.club_id,
        category=booking.category,
        resource_name=booking.resource_name,
        starts_at=booking.starts_at,
        ends_at=booking.ends_at,
        status=booking.status,
        **dict(reservation),
    )
