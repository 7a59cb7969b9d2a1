from datetime import datetime
from uuid import UUID

from frontrack.auth.principal import Principal
from frontrack.core.schemas import ApiModel
from frontrack.reservations.check_in import is_check_in_open
from frontrack.reservations.schemas import (
    ReservationResponse,
    build_reservation_response,
    can_view_member,
)
from frontrack.schedule.attendees import RosterEntry
from frontrack.schedule.models import ScheduleItem, ScheduleKind


class ScheduleItemResponse(ApiModel):
    id: UUID
    club_id: UUID
    kind: ScheduleKind
    title: str
    starts_at: datetime
    ends_at: datetime
    trainer_name: str
    room: str
    capacity: int
    booked_count: int


class AttendeeAccount(ApiModel):
    plan_name: str | None
    balance_due_cents: int
    currency: str


class AttendeeResponse(ReservationResponse):
    id: UUID
    account: AttendeeAccount | None


def build_attendee_response(
    principal: Principal, item: ScheduleItem, entry: RosterEntry
) -> AttendeeResponse:
    attendee, member, plan_name = entry
    is_open = is_check_in_open(principal.get_club(item.club_id), item.starts_at)
    reservation = build_reservation_response(
        principal, member, attendee.checked_in_at, is_open=is_open
    )
    account = None
    if can_view_member(principal, member):
        account = AttendeeAccount(
            plan_name=plan_name,
            balance_due_cents=member.balance_due_cents,
            currency=principal.get_club(member.home_club_id).currency,
        )
    return AttendeeResponse(id=attendee.id, account=account, **dict(reservation))
