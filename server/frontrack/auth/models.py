from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from frontrack.core.clock import get_now
from frontrack.core.database import Entity


class Audience(StrEnum):
    APP = "app"
    CONSOLE = "console"


class StaffSession(Entity):
    __tablename__ = "staff_sessions"

    staff_id: Mapped[UUID] = mapped_column(
        ForeignKey("staff_users.id", ondelete="CASCADE"), index=True
    )
    audience: Mapped[Audience]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


class SignInFailure(Entity):
    __tablename__ = "sign_in_failures"
    __table_args__ = (Index(None, "email", "occurred_at"),)

    email: Mapped[str]
    ip_address: Mapped[str]
    occurred_at: Mapped[datetime] = mapped_column(default=get_now)
