"""The console's reads of accounts."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from frontrack.auth.models import StaffSession
from frontrack.clubs.models import Club
from frontrack.core.clock import get_now
from frontrack.core.errors import NotFoundError
from frontrack.core.filters import ListFilter, SearchText
from frontrack.core.pagination import PAGE_SIZE, decode_cursor, split_page
from frontrack.core.schemas import RawText
from frontrack.mail.models import MailJob
from frontrack.staff.models import StaffUser
from frontrack.staff.permissions import Role
from frontrack.staff_administration.status import STATUS_CONDITIONS, AccountStatus

APPROVAL_QUEUE_PREVIEW_SIZE = 10
CURSOR_KEY = TypeAdapter(tuple[RawText, UUID])
IS_VERIFIED = ~STATUS_CONDITIONS[AccountStatus.UNVERIFIED]


class StaffFilter(ListFilter):
    q: SearchText = ""
    status: AccountStatus | None = None
    role: Role | None = None
    club_id: UUID | None = None


async def list_staff(
    session: AsyncSession, filters: StaffFilter
) -> tuple[list[StaffUser], str | None]:
    """Return a page of accounts by name. Without `filters.status`, only those ever approved."""
    sort_key = (func.lower(StaffUser.name), StaffUser.id)
    query = (
        select(StaffUser, sort_key[0])
        .where(IS_VERIFIED)
        .where(STATUS_CONDITIONS[filters.status] if filters.status else StaffUser.approved)
        .options(selectinload(StaffUser.clubs))
        .order_by(*sort_key)
        .limit(PAGE_SIZE + 1)
    )
    searched_text = func.normalize_search_text(StaffUser.name + " " + StaffUser.email)
    for word in filters.q.split():
        query = query.where(func.strpos(searched_text, func.normalize_search_text(word)) > 0)
    if filters.role:
        query = query.where(StaffUser.role == filters.role)
    if filters.club_id:
        query = query.where(StaffUser.clubs.any(Club.id == filters.club_id))
    if filters.cursor:
        query = query.where(tuple_(*sort_key) > decode_cursor(filters.cursor, CURSOR_KEY))
    result = await session.execute(query)
    rows, next_cursor = split_page(result.all(), lambda row: (row[1], row[0].id))
    return [row[0] for row in rows], next_cursor


async def list_approval_queue(session: AsyncSession) -> list[StaffUser]:
    """Return the newest requests that wait for approval."""
    users = await session.scalars(
        select(StaffUser)
        .where(STATUS_CONDITIONS[AccountStatus.WAITING])
        .order_by(StaffUser.created_at.desc())
        .limit(APPROVAL_QUEUE_PREVIEW_SIZE)
    )
    return list(users)


async def has_rejected_requests(session: AsyncSession) -> bool:
    condition = STATUS_CONDITIONS[AccountStatus.REJECTED]
    return bool(await session.scalar(select(exists().where(condition))))


async def get_account(session: AsyncSession, staff_id: UUID) -> StaffUser:
    user = await session.scalar(
        select(StaffUser)
        .where(StaffUser.id == staff_id, IS_VERIFIED)
        .options(selectinload(StaffUser.clubs))
    )
    if user is None:
        raise NotFoundError(f"No account has id {staff_id}")
    return user


async def count_open_sessions(session: AsyncSession, staff_id: UUID) -> int:
    result = await session.execute(
        select(func.count()).where(
            StaffSession.staff_id == staff_id,
            StaffSession.revoked_at.is_(None),
            StaffSession.expires_at > get_now(),
        )
    )
    return result.scalar_one()


async def find_latest_mail(session: AsyncSession, staff_id: UUID) -> MailJob | None:
    return await session.scalar(
        select(MailJob)
        .where(MailJob.reference_id == staff_id)
        .order_by(MailJob.created_at.desc())
        .limit(1)
    )
