"""Delivers MailJob rows. Delivery is at least once: a crash after SMTP's reply repeats it."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.clock import get_now
from frontrack.core.database import SessionFactory
from frontrack.core.settings import Settings
from frontrack.mail.messages import (
    MailComposer,
    MailSender,
    PermanentMailError,
    TemporaryMailError,
)
from frontrack.mail.models import MailJob, MailKind, MailStatus

FIRST_RETRY_SECONDS = 5
MAX_RETRY_SECONDS = 300
# About three days at MAX_RETRY_SECONDS.
MAX_ATTEMPT_COUNT = 864
UNEXPECTED_ERROR_TEXT = "Frontrack couldn’t prepare this message. The worker’s log says why."

logger = structlog.get_logger()


def compute_retry_delay(attempt_count: int) -> timedelta:
    return timedelta(seconds=min(FIRST_RETRY_SECONDS << (attempt_count - 1), MAX_RETRY_SECONDS))


@dataclass(frozen=True)
class MailDelivery:
    settings: Settings
    sender: MailSender
    composers: Mapping[MailKind, MailComposer]

    async def deliver_due_jobs(self, session_factory: SessionFactory) -> None:
        """Attempt each job that is due now, in its own transaction."""
        next_job_query = (
            select(MailJob)
            .where(MailJob.status == MailStatus.PENDING, MailJob.next_attempt_at <= get_now())
            .order_by(MailJob.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        while True:
            async with session_factory.begin() as session:
                job = await session.scalar(next_job_query)
                if job is None:
                    return
                await self.attempt_job(session, job)
            logger.info("mail_attempted", job_id=job.id, kind=job.kind, status=job.status)

    async def attempt_job(self, session: AsyncSession, job: MailJob) -> None:
        job.attempt_count += 1
        try:
            async with session.begin_nested():
                await self.send_job(session, job)
        except Exception as error:
            await session.refresh(job)
            await self.record_failure(session, job, error)

    async def send_job(self, session: AsyncSession, job: MailJob) -> None:
        """Sending comes last, so that an error in a composer cannot repeat a sent message."""
        composer = self.composers[job.kind]
        content = await composer.compose(session, self.settings, job)
        job.status = MailStatus.SENT if content else MailStatus.CANCELLED
        job.sent_at = get_now() if content else None
        job.last_error = None
        await composer.record_result(session, job)
        await session.flush()
        if content:
            await self.sender.send(job.recipient, content)

    async def record_failure(self, session: AsyncSession, job: MailJob, error: Exception) -> None:
        if isinstance(error, TemporaryMailError | PermanentMailError):
            job.last_error = str(error)
        else:
            logger.error("mail_job_crashed", job_id=job.id, exc_info=error)
            job.last_error = UNEXPECTED_ERROR_TEXT

        if isinstance(error, PermanentMailError) or job.attempt_count >= MAX_ATTEMPT_COUNT:
            job.status = MailStatus.FAILED
            await self.composers[job.kind].record_result(session, job)
        else:
            job.next_attempt_at = get_now() + compute_retry_delay(job.attempt_count)
