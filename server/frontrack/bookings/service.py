from collections.abc import Collection
from dataclasses import asdict
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.audit.service import AuditSubject, SubjectType, record_audit_entry
from frontrack.auth.principal import Principal
from frontrack.bookings.models import Booking, BookingCategory, BookingStatus
from frontrack.clubs.local_time import convert_to_local, match_local_dates
from frontrack.clubs.models import Club
from frontrack.core.errors import ConflictError, NotFoundError
from frontrack.core.notifications import Topic
from frontrack.members.models import Member
from frontrack.reservations.check_in import get_check_in_time
from frontrack.reservations.periods import Period
from frontrack.reservations.schemas import MEMBER_SUMMARY
from frontrack.reservations.service import (
    lock_bookable_member,
    lock_calendar,
    publish_reservation_change,
)
from frontrack.staff.models import StaffUser

BOOKING_QUERY = (
    select(Booking, Member)
    .join(Member, Member.id == Booking.member_id)
    .options(MEMBER_SUMMARY)
    .order_by(Booking.starts_at, Booking.resource_name, Booking.id)
)


class BookingOverlapError(ConflictError):
    def __init__(self, booking: Booking, member: Member) -> None:
        super().__init__(f"Booking {booking.id} overlaps and has the same resource_name")
        self.booking = booking
        self.member = member


def get_audit_subject(club: Club, booking: Booking) -> AuditSubject:
    start = convert_to_local(club, booking.starts_at)
    name = f"{booking.resource_name}, {start:%Y-%m-%d %H:%M}, {club.name}"
    return AuditSubject(SubjectType.BOOKING, booking.id, name)


async def list_day_bookings(
    session: AsyncSession, club: Club, local_date: date, category: BookingCategory | None = None
) -> list[tuple[Booking, Member]]:
    query = BOOKING_QUERY.where(
        Booking.club_id == club.id, match_local_dates(Booking.starts_at, club, local_date)
    )
    if category:
        query = query.where(Booking.category == category)
    return [(booking, member) for booking, member in await session.execute(query)]


async def list_resource_names(
    session: AsyncSession, club: Club, first_date: date, day_count: int
) -> list[str]:
    names = await session.scalars(
        select(Booking.resource_name)
        .where(
            Booking.club_id == club.id,
            match_local_dates(Booking.starts_at, club, first_date, day_count),
        )
        .distinct()
    )
    return sorted(names)


async def lock_booking(
    session: AsyncSession, booking_id: UUID, club_ids: Collection[UUID]
) -> tuple[Booking, Member]:
    query = BOOKING_QUERY.where(Booking.id == booking_id, Booking.club_id.in_(club_ids))
    row = (await session.execute(query.with_for_update(of=Booking))).one_or_none()
    if row is None:
        raise NotFoundError(f"No booking at an accessible club has id {booking_id}")
    booking, member = row
    return booking, member


async def set_check_in(
    session: AsyncSession, principal: Principal, booking_id: UUID, *, is_checked_in: bool
) -> tuple[Booking, Member]:
    """Check the booking in or undo it. Requesting the current state changes nothing."""
    booking, member = await lock_booking(session, booking_id, principal.club_ids)
    if booking.status is BookingStatus.CANCELLED:
        raise ConflictError(f"Booking {booking_id} has status cancelled")
    new_status = BookingStatus.CHECKED_IN if is_checked_in else BookingStatus.BOOKED
    if booking.status is not new_status:
        club = principal.get_club(booking.club_id)
        booking.checked_in_at = (
            get_check_in_time(club, booking.starts_at, booking.ends_at) if is_checked_in else None
        )
        booking.status = new_status
        await publish_reservation_change(session, Topic.BOOKINGS, club.id, member)
    return booking, member


async def create_booking(
    session: AsyncSession,
    actor: StaffUser,
    club: Club,
    member_id: UUID,
    category: BookingCategory,
    resource_name: str,
    period: Period,
) -> Booking:
    # The exclusion constraint alone could deadlock, and would not name the other booking.
    await lock_calendar(session, club.id)
    member = await lock_bookable_member(session, member_id)
    overlaps = await session.execute(
        BOOKING_QUERY.where(
            Booking.club_id == club.id,
            Booking.status != BookingStatus.CANCELLED,
            func.lower(Booking.resource_name) == func.lower(resource_name),
            period.match_overlap(Booking.starts_at, Booking.ends_at),
        ).limit(1)
    )
    if overlap := overlaps.first():
        raise BookingOverlapError(*overlap)

    booking = Booking(
        club_id=club.id,
        member_id=member.id,
        category=category,
        resource_name=resource_name,
        **asdict(period),
    )
    session.add(booking)
    await session.flush()
    new = {"member": member.full_name, "category": category}
    record_audit_entry(session, actor, get_audit_subject(club, booking), "created", new=new)
    await publish_reservation_change(session, Topic.BOOKINGS, club.id, member)
    return booking


async def cancel_booking(
    session: AsyncSession, actor: StaffUser, club: Club, booking_id: UUID
) -> Booking:
    booking, member = await lock_booking(session, booking_id, [club.id])
    if booking.status is not BookingStatus.BOOKED:
        raise ConflictError(f"Booking {booking_id} has status {booking.status}, expected booked")
    booking.status = BookingStatus.CANCELLED
    old = {"member": member.full_name}
    record_audit_entry(session, actor, get_audit_subject(club, booking), "cancelled", old=old)
    await publish_reservation_change(session, Topic.BOOKINGS, club.id, member)
    return booking
