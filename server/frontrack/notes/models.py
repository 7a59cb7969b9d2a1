from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from frontrack.core.clock import get_now
from frontrack.core.database import Entity
from frontrack.members.models import Member


class NoteCategory(StrEnum):
    GENERAL = "general"
    BILLING = "billing"
    SERVICE = "service"
    INCIDENT = "incident"


class MemberNote(Entity):
    __tablename__ = "member_notes"
    __table_args__ = (
        CheckConstraint("char_length(body) BETWEEN 1 AND 1000", name="body_length"),
        Index(None, "member_id", "created_at", "id"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("staff_users.id"))
    category: Mapped[NoteCategory]
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    member: Mapped[Member] = relationship(lazy="raise")
