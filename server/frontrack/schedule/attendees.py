from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.audit.service import record_audit_entry
from frontrack.auth.principal import Principal
from frontrack.clubs.models import Club
from frontrack.core.errors import ConflictError, NotFoundError
from frontrack.core.notifications import Topic
from frontrack.members.models import Member, Plan
from frontrack.reservations.check_in import get_check_in_time
from frontrack.reservations.schemas import MEMBER_SUMMARY
from frontrack.reservations.service import lock_bookable_member, publish_reservation_change
from frontrack.schedule.editing import get_audit_subject
from frontrack.schedule.models import Attendee, ScheduleItem
from frontrack.schedule.queries import get_item
from frontrack.staff.models import StaffUser

ROSTER_QUERY = (
    select(Attendee, Member, Plan.name)
    .join(Member, Member.id == Attendee.member_id)
    .outerjoin(Plan, Plan.id == Member.plan_id)
    .options(MEMBER_SUMMARY)
)


class RosterEntry(NamedTuple):
    attendee: Attendee
    member: Member
    plan_name: str | None


class ItemFullError(ConflictError):
    def __init__(self, item: ScheduleItem) -> None:
        super().__init__(f"Schedule item {item.id} is at its capacity of {item.capacity}")
        self.item = item


class DuplicateAttendeeError(ConflictError):
    def __init__(self, item: ScheduleItem, member: Member) -> None:
        super().__init__(f"Member {member.id} already attends schedule item {item.id}")
        self.member = member


async def list_roster(session: AsyncSession, item: ScheduleItem) -> list[RosterEntry]:
    rows = await session.execute(
        ROSTER_QUERY.where(Attendee.schedule_item_id == item.id).order_by(
            Member.search_text, Member.id
        )
    )
    return [RosterEntry(*row) for row in rows]


async def lock_attendee(
    session: AsyncSession, attendee_id: UUID, club_ids: Collection[UUID]
) -> tuple[ScheduleItem, RosterEntry]:
    result = await session.execute(
        ROSTER_QUERY.add_columns(ScheduleItem)
        .join(ScheduleItem, ScheduleItem.id == Attendee.schedule_item_id)
        .where(Attendee.id == attendee_id, ScheduleItem.club_id.in_(club_ids))
        .with_for_update(of=Attendee)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"No attendee at an accessible club has id {attendee_id}")
    attendee, member, plan_name, item = row
    return item, RosterEntry(attendee, member, plan_name)


async def set_check_in(
    session: AsyncSession, principal: Principal, attendee_id: UUID, *, is_checked_in: bool
) -> tuple[ScheduleItem, RosterEntry]:
    """Check the attendee in or undo it. Requesting the current state changes nothing."""
    item, entry = await lock_attendee(session, attendee_id, principal.club_ids)
    if is_checked_in != (entry.attendee.checked_in_at is not None):
        club = principal.get_club(item.club_id)
        entry.attendee.checked_in_at = (
            get_check_in_time(club, item.starts_at, item.ends_at) if is_checked_in else None
        )
        await publish_reservation_change(session, Topic.SCHEDULE, club.id, entry.member)
    return item, entry


async def add_attendee(
    session: AsyncSession, actor: StaffUser, club: Club, item_id: UUID, member_id: UUID
) -> Member:
    member = await lock_bookable_member(session, member_id)
    item = await get_item(session, item_id, [club.id], for_update=True)
    # A statement after the lock sees the attendees that the previous holder committed.
    member_ids = set(
        await session.scalars(select(Attendee.member_id).filter_by(schedule_item_id=item.id))
    )
    if member.id in member_ids:
        raise DuplicateAttendeeError(item, member)
    if len(member_ids) >= item.capacity:
        raise ItemFullError(item)

    session.add(Attendee(schedule_item_id=item.id, member_id=member.id))
    subject = get_audit_subject(club, item)
    record_audit_entry(session, actor, subject, "attendee_added", new={"member": member.full_name})
    await publish_reservation_change(session, Topic.SCHEDULE, club.id, member)
    return member


async def remove_attendee(
    session: AsyncSession, actor: StaffUser, club: Club, attendee_id: UUID
) -> Member:
    item, (attendee, member, _) = await lock_attendee(session, attendee_id, [club.id])
    await session.delete(attendee)
    old = {"member": member.full_name}
    record_audit_entry(session, actor, get_audit_subject(club, item), "attendee_removed", old=old)
    await publish_reservation_change(session, Topic.SCHEDULE, club.id, member)
    return member
