from datetime import datetime
from uuid import UUID

from pydantic import Field
from sqlalchemy.orm import load_only

from frontrack.auth.principal import Principal
from frontrack.core.schemas import ApiModel
from frontrack.members.models import Member, MemberStatus
from frontrack.staff.permissions import Permission

# The columns of Member that a reservation shows.
MEMBER_SUMMARY = load_only(
    Member.home_club_id,
    Member.member_number,
    Member.first_name,
    Member.last_name,
    Member.status,
    Member.balance_due_cents,
    raiseload=True,
)


class ReservationResponse(ApiModel):
    member_name: str
    member_id: UUID | None = Field(description="Null when the user may not view the member.")
    member_status: MemberStatus | None
    checked_in_at: datetime | None
    can_check_in: bool
    can_undo_check_in: bool


def can_view_member(principal: Principal, member: Member) -> bool:
    return (
        principal.has_permission(Permission.MEMBERS_VIEW)
        and member.home_club_id in principal.club_ids
    )


def build_reservation_response(
    principal: Principal, member: Member, checked_in_at: datetime | None, *, is_open: bool
) -> ReservationResponse:
    """`is_open` is whether the reservation accepts a check-in at this time."""
    is_visible = can_view_member(principal, member)
    can_write = principal.has_permission(Permission.ATTENDANCE_WRITE)
    return ReservationResponse(
        member_name=member.full_name,
        member_id=member.id if is_visible else None,
        member_status=member.status if is_visible else None,
        checked_in_at=checked_in_at,
        can_check_in=can_write and is_open and checked_in_at is None,
        can_undo_check_in=can_write and checked_in_at is not None,
    )
