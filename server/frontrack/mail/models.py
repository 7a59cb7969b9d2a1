from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from frontrack.core.clock import get_now
from frontrack.core.database import Entity


class MailKind(StrEnum):
    INVITATION = "invitation"
    ACCESS_REQUEST = "access_request"
    PASSWORD_RESET = "password_reset"
    APPROVAL = "approval"
    AGREEMENT = "agreement"


class MailStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    CANCELLED = "cancelled"


class MailJob(Entity):
    """A request to send one message. The content is composed at delivery and never stored."""

    __tablename__ = "mail_jobs"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where=text("status = 'pending'")),
        Index(None, "created_at", "id"),
    )

    kind: Mapped[MailKind]
    recipient: Mapped[str]
    # The StaffUser's id, or the AccountAction's id for an agreement.
    reference_id: Mapped[UUID] = mapped_column(index=True)
    status: Mapped[MailStatus] = mapped_column(default=MailStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now)
    sent_at: Mapped[datetime | None]
