from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression

from frontrack.core.database import Entity


class ScheduleKind(StrEnum):
    CLASS = "class"
    APPOINTMENT = "appointment"


class ScheduleItem(Entity):
    """One occurrence. The occurrences of a weekly series share a `series_id`."""

    __tablename__ = "schedule_items"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        CheckConstraint("capacity > 0", name="capacity_positive"),
        Index(None, "club_id", "starts_at"),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    series_id: Mapped[UUID | None] = mapped_column(index=True)
    kind: Mapped[ScheduleKind]
    title: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    trainer_name: Mapped[str]
    room: Mapped[str]
    capacity: Mapped[int]
    # Loaded by the WITH_BOOKED_COUNT option of queries.py.
    booked_count: Mapped[int] = query_expression()


class Attendee(Entity):
    __tablename__ = "attendees"
    __table_args__ = (
        UniqueConstraint("schedule_item_id", "member_id"),
        # Serves a member's recent check-ins and, through IS NULL, their upcoming classes.
        Index(None, "member_id", "checked_in_at"),
    )

    schedule_item_id: Mapped[UUID] = mapped_column(
        ForeignKey("schedule_items.id", ondelete="CASCADE")
    )
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    checked_in_at: Mapped[datetime | None]
