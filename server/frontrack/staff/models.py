from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from frontrack.clubs.models import Club
from frontrack.core.clock import get_now
from frontrack.core.database import Base, Entity
from frontrack.staff.permissions import Role


class ClubAssignment(Base):
    __tablename__ = "club_assignments"

    staff_id: Mapped[UUID] = mapped_column(
        ForeignKey("staff_users.id", ondelete="CASCADE"), primary_key=True
    )
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), primary_key=True, index=True)


class StaffUser(Entity):
    __tablename__ = "staff_users"
    __table_args__ = (
        CheckConstraint("email !~ '[A-Z]'", name="email_lower_case"),
        Index(
            "staff_users_unapproved_idx",
            "created_at",
            postgresql_where=text("NOT approved AND password_hash IS NOT NULL"),
        ),
    )

    auth_subject: Mapped[str] = mapped_column(unique=True, default=lambda: uuid4().hex)
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    # Incremented to revoke every set-password link of this account.
    link_version: Mapped[int] = mapped_column(default=0, server_default="0")
    approved: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)
    is_admin: Mapped[bool] = mapped_column(default=False)
    role: Mapped[Role] = mapped_column(default=Role.STAFF)
    permissions: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    last_sign_in_at: Mapped[datetime | None]

    clubs: Mapped[list[Club]] = relationship(
        secondary="club_assignments", order_by=Club.name, lazy="raise"
    )

    @property
    def has_access(self) -> bool:
        return self.approved and self.active


Index("staff_users_name_idx", func.lower(StaffUser.name), StaffUser.id)
