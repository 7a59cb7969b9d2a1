from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from frontrack.core.clock import get_now
from frontrack.core.database import Base, Entity

PULSE_SECONDS = 4


class AuthScheme(StrEnum):
    DIGEST = "digest"
    BASIC = "basic"


class DoorMode(StrEnum):
    LOCKED = "locked"
    UNLOCKED = "unlocked"
    SCHEDULED = "scheduled"


class AccessEventKind(StrEnum):
    MEMBER_ENTRY = "member_entry"
    DENIED = "denied"
    QUICK_UNLOCK = "quick_unlock"
    MODE_CHANGE = "mode_change"


class AccessResult(StrEnum):
    GRANTED = "granted"
    DENIED = "denied"
    FAILED = "failed"


class UnlockStatus(StrEnum):
    SENT = "sent"
    CONFIRMED = "confirmed"
    FAILED = "failed"
    TIMEOUT = "timeout"


class DoorFailureReason(StrEnum):
    NO_RESPONSE = "no_response"
    REFUSED = "refused"
    BLOCKED = "blocked"
    LOCKED_DOWN = "locked_down"
    INVALID_REPLY = "invalid_reply"
    INVALID_CREDENTIALS = "invalid_credentials"
    UNTRUSTED_CERTIFICATE = "untrusted_certificate"
    ADDRESS_NOT_ALLOWED = "address_not_allowed"


class Controller(Entity):
    __tablename__ = "controllers"

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    name: Mapped[str]
    url: Mapped[str] = mapped_column(unique=True)
    auth_scheme: Mapped[AuthScheme]
    username: Mapped[str]
    encrypted_password: Mapped[bytes]
    certificate_pem: Mapped[str | None]
    # The driver's position in the controller's event log; None until the first poll.
    event_cursor: Mapped[str | None]


class Door(Entity):
    __tablename__ = "doors"
    __table_args__ = (
        UniqueConstraint("controller_id", "controller_token"),
        CheckConstraint("allowed_roles <@ '{staff,manager,operator}'", name="allowed_roles"),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    name: Mapped[str]
    position: Mapped[int] = mapped_column(default=1)
    # None for a removed door, whose row remains for its events.
    controller_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("controllers.id", ondelete="SET NULL")
    )
    controller_token: Mapped[str]
    persistent_mode: Mapped[DoorMode] = mapped_column(default=DoorMode.LOCKED)
    # In the future while a mode change is in progress, which excludes other writers of the mode.
    mode_lease_expires_at: Mapped[datetime] = mapped_column(default=func.now())
    offline_since: Mapped[datetime | None]
    allowed_roles: Mapped[list[str]] = mapped_column(ARRAY(Text))

    controller: Mapped[Controller] = relationship(lazy="raise")

    @property
    def online(self) -> bool:
        return self.offline_since is None


class AccessEvent(Entity):
    __tablename__ = "access_events"
    __table_args__ = (
        Index(None, "club_id", "occurred_at", "id"),
        Index(None, "door_id", "occurred_at", "id"),
        *(
            Index(
                None,
                owner_column,
                "result",
                "occurred_at",
                "id",
                postgresql_where=text("result <> 'granted'"),
            )
            for owner_column in ("club_id", "door_id")
        ),
        Index(None, "member_id", "occurred_at", postgresql_where=text("member_id IS NOT NULL")),
        UniqueConstraint("door_id", "source_key"),
    )

    door_id: Mapped[UUID] = mapped_column(ForeignKey("doors.id"))
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    occurred_at: Mapped[datetime] = mapped_column(default=get_now)
    kind: Mapped[AccessEventKind]
    actor_label: Mapped[str]
    result: Mapped[AccessResult]
    detail: Mapped[str | None]
    # The requested mode of a mode_change.
    mode: Mapped[DoorMode | None]
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_users.id"))
    # The controller's own identifier of a polled event.
    source_key: Mapped[str | None]


class UnlockCommand(Entity):
    __tablename__ = "unlock_commands"
    __table_args__ = (
        CheckConstraint(f"duration_sec = {PULSE_SECONDS}", name="duration"),
        Index(None, "requested_at", postgresql_where=text("status = 'sent'")),
    )

    door_id: Mapped[UUID] = mapped_column(ForeignKey("doors.id"))
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_users.id"))
    requested_at: Mapped[datetime] = mapped_column(default=get_now)
    duration_sec: Mapped[int] = mapped_column(default=PULSE_SECONDS)
    status: Mapped[UnlockStatus] = mapped_column(default=UnlockStatus.SENT)
    # True unless the pulse is known not to have left the server.
    pulse_sent: Mapped[bool] = mapped_column(default=True)
    already_unlocked: Mapped[bool] = mapped_column(default=False)
    failure_reason: Mapped[DoorFailureReason | None]


class UnlockRateLimit(Base):
    """The latest accepted unlock of one door by one staff member."""

    __tablename__ = "unlock_rate_limits"

    door_id: Mapped[UUID] = mapped_column(ForeignKey("doors.id"), primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_users.id"), primary_key=True)
    accepted_at: Mapped[datetime]
