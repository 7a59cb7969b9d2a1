"""An admin's changes to a member's record."""

from dataclasses import asdict, dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.account_actions.service import change_member_status
from frontrack.audit.service import record_audit_entry
from frontrack.clubs.service import get_club
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.core.rows import require_unique
from frontrack.members.models import Member, MemberStatus, Plan
from frontrack.members.service import get_account_state, get_audit_subject
from frontrack.staff.models import StaffUser


class DuplicateMemberNumberError(Exception):
    """Another member of the home club has this member number."""


@dataclass(frozen=True)
class MemberValues:
    first_name: str
    last_name: str
    phone: str
    email: str
    home_club_id: UUID
    member_number: str
    plan_id: UUID | None
    join_date: date | None
    status: MemberStatus
    balance_due_cents: int


async def load_audit_values(session: AsyncSession, member: Member) -> dict[str, object]:
    return {
        "name": member.full_name,
        "phone": member.phone,
        "email": member.email,
        "home_club": (await get_club(session, member.home_club_id)).name,
        "member_number": member.member_number,
        "plan": await session.scalar(select(Plan.name).where(Plan.id == member.plan_id)),
        "join_date": member.join_date,
    } | get_account_state(member)


async def write_values(session: AsyncSession, member: Member, values: MemberValues) -> None:
    async with require_unique(session, DuplicateMemberNumberError(values.member_number)):
        for name, value in asdict(values).items():
            setattr(member, name, value)
        session.add(member)
    await publish_club_change(session, Topic.MEMBERS, values.home_club_id)


async def create_member(session: AsyncSession, actor: StaffUser, values: MemberValues) -> Member:
    member = Member()
    await write_values(session, member, values)
    new_values = await load_audit_values(session, member)
    record_audit_entry(session, actor, get_audit_subject(member), "created", new=new_values)
    return member


async def update_member(
    session: AsyncSession, actor: StaffUser, member: Member, values: MemberValues
) -> None:
    """Overwrite `member`, whose row the caller has locked."""
    old_club_id, old_status = member.home_club_id, member.status
    old_values = await load_audit_values(session, member)
    await write_values(session, member, values)
    if values.status is not old_status:
        await change_member_status(session, member, values.status)
    if values.home_club_id != old_club_id:
        await publish_club_change(session, Topic.MEMBERS, old_club_id)
    new_values = await load_audit_values(session, member)
    if new_values != old_values:
        subject = get_audit_subject(member)
        record_audit_entry(session, actor, subject, "updated", old=old_values, new=new_values)
