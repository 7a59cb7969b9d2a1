from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.audit.service import AuditSubject, SubjectType
from frontrack.core.errors import NotFoundError
from frontrack.members.models import Member


def create_member_not_found_error(member_id: UUID) -> NotFoundError:
    return NotFoundError(f"No member at an accessible club has id {member_id}")


async def get_member(
    session: AsyncSession, member_id: UUID, club_ids: Collection[UUID], *, for_update: bool = False
) -> Member:
    """Return the member if their home club is in `club_ids`. `for_update` locks the row."""
    query = select(Member).where(Member.id == member_id, Member.home_club_id.in_(club_ids))
    member = await session.scalar(query.with_for_update(key_share=True) if for_update else query)
    if member is None:
        raise create_member_not_found_error(member_id)
    return member


def get_audit_subject(member: Member) -> AuditSubject:
    return AuditSubject(SubjectType.MEMBER, member.id, member.full_name)


def get_balance_due(member: Member) -> Decimal:
    return Decimal(member.balance_due_cents).scaleb(-2)


def get_account_state(member: Member) -> dict[str, object]:
    """Return the values that account actions change, for the audit log."""
    return {"status": member.status, "balance_due": get_balance_due(member)}
