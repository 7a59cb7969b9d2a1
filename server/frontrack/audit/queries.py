from datetime import UTC, datetime, time
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.audit.models import AuditEntry
from frontrack.audit.service import SubjectType
from frontrack.core.filters import ListFilter
from frontrack.core.pagination import PAGE_SIZE, select_newest_page, split_page
from frontrack.core.schemas import Date
from frontrack.staff.models import StaffUser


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
    query = select_newest_page(
        select(AuditEntry), AuditEntry.occurred_at, AuditEntry.id, filters.cursor, page_size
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
