from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from frontrack.clubs.models import Club
from frontrack.core.clock import get_now
from frontrack.core.database import Base, Entity
from frontrack.staff.models import StaffUser


class ImportStatus(StrEnum):
    UPLOADED = "uploaded"
    CHECKING = "checking"
    CHECKED = "checked"
    IMPORTING = "importing"
    DONE = "done"
    FAILED = "failed"


PENDING_STATUSES = (ImportStatus.CHECKING, ImportStatus.IMPORTING)


class MemberImport(Entity):
    """The JSON columns hold a list of Column, an ImportOptions and a shortened ImportReport."""

    __tablename__ = "member_imports"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(
            "member_imports_pending_idx",
            "created_at",
            postgresql_where=text("status IN ('checking', 'importing')"),
        ),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id", ondelete="CASCADE"))
    # The admin who last acted on the import. None for the command line.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_users.id", ondelete="SET NULL"))
    filename: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.UPLOADED)
    progress_percent: Mapped[int] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    failure_reason: Mapped[str | None]
    columns: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    options: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    report: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    # Every error or, when there is none, every change.
    details_csv: Mapped[bytes | None] = mapped_column(deferred=True, deferred_raiseload=True)

    club: Mapped[Club] = relationship(lazy="joined", innerjoin=True)
    actor: Mapped[StaffUser | None] = relationship(lazy="joined")


class MemberImportFile(Base):
    """The upload, until it is imported.

    The job locks this row, which leaves the MemberImport row free for progress updates.
    """

    __tablename__ = "member_import_files"

    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("member_imports.id", ondelete="CASCADE"), primary_key=True
    )
    content: Mapped[bytes]
