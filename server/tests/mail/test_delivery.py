import asyncio
from datetime import timedelta

import pytest

from frontrack.clubs.models import Club
from frontrack.core.clock import get_now
from frontrack.jobs import MAIL_COMPOSERS, JobContext, deliver_mail
from frontrack.mail.delivery import MAX_ATTEMPT_COUNT, UNEXPECTED_ERROR_TEXT, compute_retry_delay
from frontrack.mail.messages import (
    MailComposer,
    MailContent,
    PermanentMailError,
    TemporaryMailError,
)
from frontrack.mail.models import MailJob, MailKind, MailStatus
from tests.support.mail import deliver_to_outbox, deliver_with_error


class RowWritingComposer(MailComposer):
    """Inserts a club named after each call, so that tests see which writes were committed."""

    async def compose(self, session, settings, job):
        if job.recipient == "crash@example.com":
            raise RuntimeError("composer defect")
        if job.recipient == "obsolete@example.com":
            return None
        session.add(Club(name=f"composed {job.id}", city="Austin", timezone="UTC"))
        return MailContent("Welcome", ["Hello"])

    async def record_result(self, session, job):
        session.add(Club(name=f"{job.status} {job.id}", city="Austin", timezone="UTC"))


@pytest.fixture(autouse=True)
def register_composer(monkeypatch):
    monkeypatch.setitem(MAIL_COMPOSERS, MailKind.APPROVAL, RowWritingComposer())


async def list_committed_calls(factory):
    return sorted(club.name.split()[0] for club in await factory.list_rows(Club))


async def test_job_is_sent_once_with_its_side_effects(factory, create_job):
    job = await create_job()
    messages = await deliver_to_outbox(factory) + await deliver_to_outbox(factory)
    assert [message.recipient for message in messages] == ["kim@example.com"]
    assert (await factory.reload(job)).status is MailStatus.SENT
    assert await list_committed_calls(factory) == ["composed", "sent"]


async def test_concurrent_workers_send_each_job_once(factory, create_job):
    recipients = [f"user{index}@example.com" for index in range(10)]
    for recipient in recipients:
        await create_job(recipient=recipient)
    batches = await asyncio.gather(*(deliver_to_outbox(factory) for _ in range(3)))
    assert sorted(message.recipient for batch in batches for message in batch) == recipients


async def test_temporary_failure_leaves_no_side_effect(factory, create_job):
    job = await create_job()
    await deliver_with_error(factory, TemporaryMailError("Connection refused"))
    job = await factory.reload(job)
    assert (job.status, job.attempt_count, job.sent_at) == (MailStatus.PENDING, 1, None)
    assert job.last_error == "Connection refused"
    assert await list_committed_calls(factory) == []


async def test_temporary_failure_is_retried_after_the_delay(factory, create_job, time_machine):
    time_machine.move_to(get_now(), tick=False)
    job = await create_job()
    await deliver_with_error(factory, TemporaryMailError("Connection refused"))
    assert await deliver_to_outbox(factory) == []
    time_machine.shift(compute_retry_delay(1))
    assert len(await deliver_to_outbox(factory)) == 1
    assert (await factory.reload(job)).last_error is None


@pytest.mark.parametrize(
    ("attempt_count", "error"),
    [(0, PermanentMailError("Refused")), (MAX_ATTEMPT_COUNT - 1, TemporaryMailError("Refused"))],
)
async def test_permanent_or_last_failure_fails_the_job(factory, create_job, attempt_count, error):
    job = await create_job(attempt_count=attempt_count)
    await deliver_with_error(factory, error)
    job = await factory.reload(job)
    assert (job.status, job.last_error) == (MailStatus.FAILED, "Refused")
    assert await list_committed_calls(factory) == ["failed"]


async def test_job_without_content_is_cancelled(factory, create_job):
    await create_job(recipient="obsolete@example.com")
    assert await deliver_to_outbox(factory) == []
    assert await list_committed_calls(factory) == ["cancelled"]


async def test_composer_exception_does_not_block_later_jobs(factory, create_job):
    job = await create_job(recipient="crash@example.com")
    await create_job()
    assert len(await deliver_to_outbox(factory)) == 1
    assert (await factory.reload(job)).last_error == UNEXPECTED_ERROR_TEXT


async def test_job_stays_pending_without_a_sender(factory, create_job):
    await create_job()
    await deliver_mail(JobContext(factory.session_factory, factory.settings, None))
    [job] = await factory.list_rows(MailJob)
    assert (job.status, job.attempt_count) == (MailStatus.PENDING, 0)


@pytest.mark.parametrize(
    ("attempt_count", "expected_seconds"), [(1, 5), (2, 10), (6, 160), (MAX_ATTEMPT_COUNT, 300)]
)
def test_retry_delay_doubles_up_to_a_maximum(attempt_count, expected_seconds):
    assert compute_retry_delay(attempt_count) == timedelta(seconds=expected_seconds)
