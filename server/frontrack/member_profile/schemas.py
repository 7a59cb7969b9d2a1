from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from frontrack.account_actions.models import AccountActionType
from frontrack.account_actions.schemas import AccountActionResponse
from frontrack.core.schemas import ApiModel
from frontrack.members.models import MemberStatus
from frontrack.notes.schemas import MemberNoteResponse


class MemberActivityKind(StrEnum):
    DOOR = "door"
    CLASS = "class"
    APPOINTMENT = "appointment"
    SERVICE = "service"
    FACILITY = "facility"


class MemberActivity(ApiModel):
    """A reservation or a check-in. `id` is that of the access event, schedule item or booking."""

    id: UUID
    kind: MemberActivityKind
    title: str
    club_id: UUID
    occurs_at: datetime


class MemberProfileResponse(ApiModel):
    """Each list holds only its first few rows; the counts cover all of them."""

    id: UUID
    member_number: str
    first_name: str
    last_name: str
    name: str
    phone: str
    email: str
    home_club_id: UUID
    home_club_name: str
    status: MemberStatus
    plan_name: str | None
    join_date: date | None
    balance_due_cents: int
    currency: str
    allowed_actions: list[AccountActionType]
    notes: list[MemberNoteResponse]
    note_count: int
    account_actions: list[AccountActionResponse]
    account_action_count: int
    upcoming_bookings: list[MemberActivity]
    recent_check_ins: list[MemberActivity]
