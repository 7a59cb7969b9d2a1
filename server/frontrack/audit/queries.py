from datetime import UTC, datetime, time
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import exists, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.audit.models import AuditEntry
from frontrack.audit.service import SubjectType
from frontrack.core.filters import ListFilter
from frontrack.core.pagination import PAGE_SIZE, decode_cursor, split_page
from frontrack.core.schemas import Date, Timestamp
from frontrack.staff.models import StaffUser

CURSOR_KEY = TypeAdapter(tuple[Timestamp, UUID])


class AuditFilter(ListFilter):
    subject_type: SubjectType | None = None
    subject_id: UUID | None = None
    actor_id: UUID | None = None
    # Inclusive, in UTC.
    start_date: Date | None = None
    end_date: Date | None = None


async def list_audit_entries(
    session: AsyncSession, filters: AuditFilter, page_size: int = PAGE_SIZE
) -> tuple[list[AuditEntry], str | None]:
    """Return a page of entries, newest first, and the next cursor."""
    query = (
        select(AuditEntry)
        .order_by(AuditEntry.occurred_at.desc(), AuditEntry.id.desc())
        .limit(page_size + 1)
    )
    if filters.subject_type:
        query = query.where(AuditEntry.subject_type == filters.subject_type)
    if filters.subject_id:
        query = query.where(AuditEntry.subject_id == filters.subject_id)
    if filters.actor_id:
        query = query.where(AuditEntry.actor_id == filters.actor_id)
    if filters.start_date:
        start = datetime.combine(filters.start_date, time.min, UTC)
        query = query.where(AuditEntry.occurred_at >= start)
    if filters.end_date:
        end = datetime.combine(filters.end_date, time.max, UTC)
        query = query.where(AuditEntry.occurred_at <= end)
    if filters.cursor:
        last_key = decode_cursor(filters.cursor, CURSOR_KEY)
        query = query.where(tuple_(AuditEntry.occurred_at, AuditEntry.id) < last_key)
    entries = await session.scalars(query)
    return split_page(entries.all(), lambda entry: (entry.occurred_at, entry.id), page_size)


async def list_actors(session: AsyncSession) -> list[tuple[UUID, str]]:
    """Return the id and name of everyone who has an entry."""
    result = await session.execute(
        select(StaffUser.id, StaffUser.name)
        .where(exists().where(AuditEntry.actor_id == StaffUser.id))
        .order_by(StaffUser.name)
    )
    return [(row.id, row.name) for row in result]
