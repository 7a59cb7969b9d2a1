from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from frontrack.core.database import Entity


class PasswordLink(Entity):
    """A single-use link to the set-password page. Only the SHA-256 of its token is stored."""

    __tablename__ = "password_links"

    # Deferred, so that a delivery that waits for SMTP holds no lock on the account.
    staff_id: Mapped[UUID] = mapped_column(
        ForeignKey("staff_users.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED"),
        index=True,
    )
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    # The link is revoked once this differs from StaffUser.link_version.
    link_version: Mapped[int]
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
