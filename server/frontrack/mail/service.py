from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.clock import get_now
from frontrack.core.pagination import select_newest_page, split_page
from frontrack.core.rows import get_row
from frontrack.mail.models import MailJob, MailKind, MailStatus

# A job that is this late has been passed over by many ticks of the worker.
OVERDUE_THRESHOLD = timedelta(minutes=2)
RETRYABLE_STATUSES = (MailStatus.PENDING, MailStatus.FAILED)


def enqueue_mail(session: AsyncSession, kind: MailKind, recipient: str, reference_id: UUID) -> None:
    """Request a message. It is sent only if the transaction of `session` commits."""
    session.add(MailJob(kind=kind, recipient=recipient, reference_id=reference_id))


async def list_mail_jobs(
    session: AsyncSession, status: MailStatus | None, cursor: str | None
) -> tuple[list[MailJob], str | None]:
    """Return one page of jobs, newest first, and the next cursor."""
    query = select_newest_page(select(MailJob), MailJob.created_at, MailJob.id, cursor)
    if status:
        query = query.where(MailJob.status == status)
    jobs = (await session.scalars(query)).all()
    return split_page(jobs, lambda job: (job.created_at, job.id))


async def has_overdue_mail(session: AsyncSession) -> bool:
    overdue_jobs = select(MailJob.id).where(
        MailJob.status == MailStatus.PENDING,
        MailJob.next_attempt_at < get_now() - OVERDUE_THRESHOLD,
    )
    return bool(await session.scalar(select(overdue_jobs.exists())))


async def retry_mail_job(session: AsyncSession, job_id: UUID) -> MailJob | None:
    """Make the job due now with a new retry period. Return None when it is sent or cancelled."""
    job = await get_row(session, MailJob, job_id, for_update=True)
    if job.status not in RETRYABLE_STATUSES:
        return None
    job.status = MailStatus.PENDING
    job.attempt_count = 0
    job.last_error = None
    job.next_attempt_at = get_now()
    return job
