from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    Integer,
    Text,
    UniqueConstraint,
    func,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from frontrack.core.database import Entity

SEARCH_TEXT_EXPRESSION = "build_search_text(first_name, last_name, member_number, phone)"


class MemberStatus(StrEnum):
    ACTIVE = "active"
    FROZEN = "frozen"
    CANCELLED = "cancelled"
    PAST_DUE = "past_due"


class Plan(Entity):
    __tablename__ = "plans"

    name: Mapped[str]
    agreement_filename: Mapped[str | None]
    agreement_pdf: Mapped[bytes | None] = mapped_column(deferred=True, deferred_raiseload=True)


Index("plans_name_key", func.lower(Plan.name), unique=True)


class Member(Entity):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("home_club_id", "member_number"),
        CheckConstraint("balance_due_cents >= 0", name="balance_not_negative"),
        Index(None, "phone_key"),
        Index(None, "home_club_id", "search_text", "id"),
        # Every search scans the pending list, so its limit (in kB) is small.
        Index(
            None,
            "search_keys",
            postgresql_using="gin",
            postgresql_with={"gin_pending_list_limit": 256},
        ),
    )

    home_club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    member_number: Mapped[str]
    first_name: Mapped[str]
    last_name: Mapped[str]
    phone: Mapped[str] = mapped_column(default="")
    phone_key: Mapped[str] = mapped_column(Computed("get_phone_key(phone)", persisted=True))
    email: Mapped[str] = mapped_column(default="")
    status: Mapped[MemberStatus] = mapped_column(default=MemberStatus.ACTIVE)
    plan_id: Mapped[UUID | None] = mapped_column(ForeignKey("plans.id"))
    join_date: Mapped[date | None]
    balance_due_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    search_text: Mapped[str] = mapped_column(
        Text(collation="C"), Computed(SEARCH_TEXT_EXPRESSION, persisted=True)
    )
    search_keys: Mapped[list[int]] = mapped_column(
        ARRAY(Integer),
        Computed(f"get_search_keys(home_club_id, ARRAY[{SEARCH_TEXT_EXPRESSION}])", persisted=True),
        deferred=True,
    )

    plan: Mapped[Plan | None] = relationship(lazy="raise")

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()
