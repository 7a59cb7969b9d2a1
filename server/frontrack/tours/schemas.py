import re
from datetime import date, datetime
from enum import IntEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from frontrack.core.schemas import ApiModel, Date, Line, Name, NoteText, Timestamp
from frontrack.members.models import MemberStatus
from frontrack.tours.models import TourEventKind, TourOutcome, TourSource, TourStatus
from frontrack.tours.rules import TourAction

MIN_PHONE_DIGITS = 7
MAX_PHONE_DIGITS = 15


def require_phone_digits(phone: str) -> str:
    digit_count = len(re.findall("[0-9]", phone))
    if phone and not MIN_PHONE_DIGITS <= digit_count <= MAX_PHONE_DIGITS:
        raise ValueError(f"must be empty or have {MIN_PHONE_DIGITS} to {MAX_PHONE_DIGITS} digits")
    return phone


ProspectPhone = Annotated[
    Line, StringConstraints(max_length=30), AfterValidator(require_phone_digits)
]


class CreateTourRequest(ApiModel):
    """A booking when `startsAt` is given, and otherwise a walk-in, which starts as arrived."""

    id: UUID | None = None
    prospect_name: Name
    prospect_phone: ProspectPhone = ""
    starts_at: Timestamp | None = None
    status: Literal[TourStatus.SCHEDULED, TourStatus.ARRIVED] | None = None
    assigned_staff_id: UUID | None = None
    source: TourSource | None = None
    note: NoteText | None = None


class UpdateTourRequest(ApiModel):
    """An omitted field stays as it is. Null clears `assignedStaffId` and `source`.

    `expectedStatus` and `expectedOutcome` are what the client shows; a mismatch is 409.
    `noteId` makes a repeated request append its `note` only once.
    """

    status: TourStatus | None = None
    expected_status: TourStatus | None = None
    outcome: TourOutcome | None = None
    expected_outcome: TourOutcome | None = None
    follow_up_date: Date | None = None
    note: NoteText | None = None
    note_id: UUID | None = None
    prospect_name: Name | None = None
    prospect_phone: ProspectPhone | None = None
    starts_at: Timestamp | None = None
    assigned_staff_id: UUID | None = None
    source: TourSource | None = None


class UndoTourChangeRequest(ApiModel):
    event_id: UUID


class TourFields(ApiModel):
    id: UUID
    club_id: UUID
    prospect_name: str
    prospect_phone: str
    starts_at: datetime
    assigned_staff_id: UUID | None
    status: TourStatus
    note: str | None
    source: TourSource | None
    is_walk_in: bool
    arrived_at: datetime | None
    outcome: TourOutcome | None
    follow_up_date: date | None


class TourResponse(TourFields):
    assigned_staff_name: str | None
    allowed_statuses: list[TourStatus]
    allowed_actions: list[TourAction]


class TourValues(ApiModel):
    """Values before or after an event. A field that the event did not change is null in both."""

    prospect_name: str | None = None
    prospect_phone: str | None = None
    starts_at: datetime | None = None
    assigned_staff_id: UUID | None = None
    status: TourStatus | None = None
    source: TourSource | None = None
    arrived_at: datetime | None = None
    outcome: TourOutcome | None = None
    follow_up_date: date | None = None
    note: str | None = None


class TourEventResponse(ApiModel):
    id: UUID
    kind: TourEventKind
    author_id: UUID
    author_name: str
    occurred_at: datetime
    old_values: TourValues
    new_values: TourValues
    # The name of newValues.assignedStaffId.
    assigned_staff_name: str | None
    reverted_event_id: UUID | None


class UndoableChange(ApiModel):
    """The status change that this user can undo. `expiresAt` is null when there is no limit."""

    event_id: UUID
    expires_at: datetime | None


class TourDetailResponse(TourResponse):
    """`history` is newest first."""

    history: list[TourEventResponse]
    undoable_change: UndoableChange | None


class TourAssignee(ApiModel):
    id: UUID
    name: str


class PendingTourCounts(ApiModel):
    """`followUpCount` includes the overdue follow-ups."""

    follow_up_count: int
    overdue_follow_up_count: int
    unresolved_count: int


class MemberPhoneMatch(ApiModel):
    id: UUID
    full_name: str
    status: MemberStatus


class TourPhoneMatches(ApiModel):
    tours: list[TourResponse]
    members: list[MemberPhoneMatch]


class ResultsPeriod(IntEnum):
    WEEK = 7
    MONTH = 30
    QUARTER = 90


class TourRate(ApiModel):
    numerator: int
    denominator: int


class TourTotals(ApiModel):
    show_rate: TourRate
    join_rate: TourRate
    walk_in_count: int
    cancelled_count: int
    scheduled_count: int


class StaffTourTotals(TourTotals):
    """`staffId` and `staffName` are null for the tours without an assignee."""

    staff_id: UUID | None
    staff_name: str | None


class ClubTourTotals(TourTotals):
    club_id: UUID
    club_name: str


class TourResultsResponse(ApiModel):
    start_date: date
    end_date: date
    totals: TourTotals
    by_staff: list[StaffTourTotals]
