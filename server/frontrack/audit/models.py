from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from frontrack.core.clock import get_now
from frontrack.core.database import Entity


class AuditEntry(Entity):
    """One change. A database trigger refuses UPDATE and DELETE."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "occurred_at", "id"),
        Index(None, "actor_id", "occurred_at", "id"),
        Index(None, "subject_id", "occurred_at", "id"),
        Index(None, "subject_type", "occurred_at", "id"),
    )

    occurred_at: Mapped[datetime] = mapped_column(default=get_now)
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_users.id"))
    actor_name: Mapped[str | None]
    subject_type: Mapped[str]
    subject_id: Mapped[UUID]
    subject_name: Mapped[str]
    action: Mapped[str]
    old_values: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    new_values: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
