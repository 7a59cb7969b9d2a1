from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from frontrack.account_actions.models import (
    AccountActionFailure,
    AccountActionStatus,
    AccountActionType,
)
from frontrack.core.schemas import ApiModel, Text


class CreateAccountActionRequest(ApiModel):
    id: UUID | None = None
    type: AccountActionType
    reason: Annotated[Text, StringConstraints(min_length=5, max_length=500)]
    amount_cents: Annotated[int, Field(strict=True, gt=0)] | None = None


class AccountActionResponse(ApiModel):
    id: UUID
    member_id: UUID
    staff_id: UUID
    staff_name: str
    type: AccountActionType
    reason: str
    amount_cents: int | None
    status: AccountActionStatus
    failure_reason: AccountActionFailure | None
    created_at: datetime
