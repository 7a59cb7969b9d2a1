from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from frontrack.core.database import Entity


class BookingCategory(StrEnum):
    SERVICE = "service"
    FACILITY = "facility"


class BookingStatus(StrEnum):
    BOOKED = "booked"
    CHECKED_IN = "checked_in"
    CANCELLED = "cancelled"


class Booking(Entity):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        CheckConstraint(
            "(status = 'checked_in') = (checked_in_at IS NOT NULL)", name="check_in_has_time"
        ),
        ExcludeConstraint(
            ("club_id", "="),
            (text("lower(resource_name)"), "="),
            (text("tstzrange(starts_at, ends_at)"), "&&"),
            where="status <> 'cancelled'",
            name="bookings_resource_overlap_excl",
        ),
        Index(None, "club_id", "starts_at"),
        Index(None, "member_id", "checked_in_at"),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    category: Mapped[BookingCategory]
    resource_name: Mapped[str]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.BOOKED)
    checked_in_at: Mapped[datetime | None]
