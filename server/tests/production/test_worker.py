import asyncio
import os
from uuid import uuid4

import pytest

from dev.server.processes import FRONTRACK_COMMAND, find_free_port, run_process, wait_until
from dev.server.redis_keys import delete_redis_keys
from dev.server.smtp_server import run_smtp_server
from frontrack.core.clock import get_now
from frontrack.jobs import PeriodicJob
from frontrack.mail.models import MailJob, MailKind, MailStatus
from frontrack.worker import run_job_exclusively

REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://localhost:6379/0")


@pytest.fixture
def redis_key_prefix():
    prefix = f"frontrack-test-{uuid4().hex}:"
    # Fails at once without Redis, for which the worker would wait.
    delete_redis_keys(REDIS_URL, prefix)
    yield prefix
    delete_redis_keys(REDIS_URL, prefix)


async def test_worker_sends_mail_once_smtp_returns(
    factory, staff, environment, redis_key_prefix, tmp_path
):
    port = find_free_port()
    worker_environment = environment | {
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "frontrack@example.com",
    }
    await factory.add(MailJob(kind=MailKind.APPROVAL, recipient=staff.email, reference_id=staff.id))

    with run_process([FRONTRACK_COMMAND, "worker"], worker_environment, tmp_path / "worker.log"):
        await wait_until(lambda: factory.list_rows(MailJob, MailJob.last_error.is_not(None)))
        async with run_smtp_server(port) as smtp_server:
            [job] = await factory.list_rows(MailJob)
            await factory.update(job, next_attempt_at=get_now())
            await wait_until(lambda: factory.list_rows(MailJob, MailJob.status == MailStatus.SENT))

    assert [message["To"] for message in smtp_server.messages] == [staff.email]


async def test_running_job_is_skipped_while_other_jobs_run(settings):
    started_names = []

    async def record_run(_context):
        started_names.append("other")

    async def run_with_concurrent_ticks(_context):
        started_names.append("slow")
        other_job = PeriodicJob("other", 2, record_run)
        await asyncio.gather(*(run_job_exclusively(job, settings) for job in (slow_job, other_job)))

    slow_job = PeriodicJob("slow", 2, run_with_concurrent_ticks)
    await run_job_exclusively(slow_job, settings)
    assert started_names == ["slow", "other"]
