"""The Celery worker and its scheduler. Redis carries only ticks; the work is rows in PostgreSQL."""

import asyncio
from contextlib import AsyncExitStack

import structlog
from celery import Celery, signals

from frontrack.core.database import create_engine, create_session_factory, open_connection
from frontrack.core.logs import configure_logging
from frontrack.core.settings import Settings
from frontrack.jobs import JOBS, JobContext, PeriodicJob
from frontrack.mail.smtp import SmtpSender

TASK_NAME = "run_job"
# A process that an import has grown past this size is replaced after its task.
MAX_PROCESS_KILOBYTES = 250_000
REDIS_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


async def run_job_exclusively(job: PeriodicJob, settings: Settings) -> None:
    """Run `job` unless it is running already, so a slow job occupies only one process."""
    async with AsyncExitStack() as stack:
        lock_connection = await open_connection(settings.database_url)
        stack.push_async_callback(lock_connection.close)
        if not await lock_connection.fetchval(
            "SELECT pg_try_advisory_lock(hashtext('jobs'), hashtext($1))", job.name
        ):
            return
        # asyncpg connections do not survive the task's event loop, so there is no pool.
        engine = create_engine(settings.database_url, pooled=False)
        stack.push_async_callback(engine.dispose)
        mail_sender = SmtpSender(settings) if settings.smtp_host else None
        await job.run(JobContext(create_session_factory(engine), settings, mail_sender))


def create_celery(settings: Settings) -> Celery:
    celery = Celery("frontrack", broker=settings.redis_url)
    celery.conf.update(
        beat_schedule={
            job.name: {
                "task": TASK_NAME,
                "args": [job.name],
                "schedule": job.interval_seconds,
                # Ticks that waited through an outage are discarded.
                "options": {"expires": job.interval_seconds * 5},
            }
            for job in JOBS
        },
        # The default scheduler keeps its state in a file.
        beat_scheduler="celery.beat:Scheduler",
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        task_ignore_result=True,
        worker_concurrency=len(JOBS),
        worker_enable_remote_control=False,
        worker_max_memory_per_child=MAX_PROCESS_KILOBYTES,
    )
    jobs_by_name = {job.name: job for job in JOBS}

    @celery.task(name=TASK_NAME, shared=False)
    def run_job(name: str) -> None:
        try:
            asyncio.run(run_job_exclusively(jobs_by_name[name], settings))
        except Exception:
            # Celery would log the exception's message. The next tick is the retry.
            logger.exception("job_failed", job=name)

    return celery


def run_worker(settings: Settings) -> None:
    # A receiver of this signal replaces Celery's own logging setup.
    signals.setup_logging.connect(lambda **_arguments: configure_logging(), weak=False)
    signals.worker_ready.connect(lambda **_arguments: logger.info("worker_ready"), weak=False)
    create_celery(settings).worker_main(
        [
            "--quiet",
            "worker",
            "--beat",
            "--without-gossip",
            "--without-mingle",
            "--without-heartbeat",
        ]
    )
