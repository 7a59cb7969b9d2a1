from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from frontrack.core.clock import get_now
from frontrack.core.database import Entity


class AccountActionType(StrEnum):
    FREEZE = "freeze"
    UNFREEZE = "unfreeze"
    WAIVE_FEE = "waive_fee"
    RESEND_AGREEMENT = "resend_agreement"
    CANCEL = "cancel"


class AccountActionStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class AccountActionFailure(StrEnum):
    MEMBER_NOT_ACTIVE = "member_not_active"
    MEMBER_NOT_FROZEN = "member_not_frozen"
    MEMBER_ALREADY_CANCELLED = "member_already_cancelled"
    NO_EMAIL_ADDRESS = "no_email_address"
    NO_AGREEMENT_PDF = "no_agreement_pdf"
    DELIVERY_FAILED = "delivery_failed"


class AccountAction(Entity):
    __tablename__ = "account_actions"
    __table_args__ = (
        CheckConstraint("char_length(reason) >= 5", name="reason_length"),
        CheckConstraint("amount_cents > 0", name="amount_positive"),
        CheckConstraint("(type = 'waive_fee') = (amount_cents IS NOT NULL)", name="waiver_amount"),
        CheckConstraint("(status = 'failed') = (failure_reason IS NOT NULL)", name="failure"),
        Index(None, "member_id", "created_at", "id"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_users.id"))
    type: Mapped[AccountActionType]
    reason: Mapped[str]
    amount_cents: Mapped[int | None] = mapped_column(BigInteger)
    status: Mapped[AccountActionStatus]
    failure_reason: Mapped[AccountActionFailure | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    def finish(self, failure: AccountActionFailure | None) -> None:
        """Set the final status: failed with `failure`, or done when it is None."""
        self.status = AccountActionStatus.FAILED if failure else AccountActionStatus.DONE
        self.failure_reason = failure
