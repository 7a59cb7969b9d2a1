from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from frontrack.core.clock import get_now
from frontrack.core.database import Entity


class TourStatus(StrEnum):
    SCHEDULED = "scheduled"
    ARRIVED = "arrived"
    COMPLETED = "completed"
    NO_SHOW = "no_show"
    CANCELLED = "cancelled"


class TourOutcome(StrEnum):
    JOINED = "joined"
    UNDECIDED = "undecided"
    DECLINED = "declined"


class TourSource(StrEnum):
    WALK_IN = "walk_in"
    PHONE = "phone"
    WEBSITE = "website"
    REFERRAL = "referral"
    OTHER = "other"


class TourEventKind(StrEnum):
    CREATED = "created"
    STATUS_CHANGED = "status_changed"
    STATUS_REVERTED = "status_reverted"
    OUTCOME_CHANGED = "outcome_changed"
    RESCHEDULED = "rescheduled"
    ASSIGNED = "assigned"
    EDITED = "edited"
    NOTE_ADDED = "note_added"


# Literal SQL, because PostgreSQL cannot match a bound parameter against a partial index.
IS_OPEN = text("status IN ('scheduled', 'arrived')")


class Tour(Entity):
    __tablename__ = "tours"
    __table_args__ = (
        CheckConstraint("outcome IS NULL OR status = 'completed'", name="outcome_needs_completion"),
        CheckConstraint(
            "(outcome IS NOT DISTINCT FROM 'undecided') = (follow_up_date IS NOT NULL)",
            name="follow_up_needs_undecided",
        ),
        Index(None, "club_id", "starts_at", "id", postgresql_include=["search_text"]),
        Index("tours_open_idx", "club_id", "starts_at", "id", postgresql_where=IS_OPEN),
        Index(
            "tours_follow_up_idx",
            "club_id",
            "follow_up_date",
            "id",
            postgresql_where=text("follow_up_date IS NOT NULL"),
        ),
        Index(None, "phone_key"),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    prospect_name: Mapped[str]
    prospect_phone: Mapped[str] = mapped_column(default="")
    starts_at: Mapped[datetime]
    assigned_staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_users.id"))
    status: Mapped[TourStatus] = mapped_column(default=TourStatus.SCHEDULED)
    source: Mapped[TourSource | None]
    # Created as arrived. Independent of `source`: a visitor can also book a later tour.
    is_walk_in: Mapped[bool] = mapped_column(default=False)
    arrived_at: Mapped[datetime | None]
    outcome: Mapped[TourOutcome | None]
    follow_up_date: Mapped[date | None]
    # A copy of the latest note in the history.
    note: Mapped[str | None]

    phone_key: Mapped[str] = mapped_column(
        Computed("get_phone_key(prospect_phone)", persisted=True), deferred=True
    )
    search_text: Mapped[str] = mapped_column(
        Computed(
            "normalize_search_text(prospect_name) || ' ' "
            "|| regexp_replace(prospect_phone, '[^0-9]', '', 'g')",
            persisted=True,
        ),
        deferred=True,
    )


class TourEvent(Entity):
    """One change or note. A database trigger refuses UPDATE and DELETE."""

    __tablename__ = "tour_events"
    __table_args__ = (Index(None, "tour_id", "sequence_number"),)

    tour_id: Mapped[UUID] = mapped_column(ForeignKey("tours.id"))
    # Events are inserted under the tour's row lock, so this orders them whatever the clocks say.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    kind: Mapped[TourEventKind]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("staff_users.id"))
    occurred_at: Mapped[datetime] = mapped_column(default=get_now)
    # The changed attributes of the tour, by attribute name.
    old_values: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    new_values: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    reverted_event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tour_events.id"), unique=True
    )
