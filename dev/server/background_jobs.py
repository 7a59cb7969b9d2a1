"""Runs the worker's jobs inside the dev server, which therefore needs no Redis."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, nullcontext

import structlog
from fastapi import FastAPI
from fastapi.responses import RedirectResponse
from starlette.routing import Mount, Route

from dev.server.outbox import Outbox, create_outbox_app
from dev.server.tasks import run_in_background
from frontrack.jobs import JOBS, MAIL_JOB, JobContext, PeriodicJob

# Jobs run this many times as often as in the worker.
FREQUENCY_FACTOR = 5

logger = structlog.get_logger()


async def repeat_job(job: PeriodicJob, context: JobContext, outbox: Outbox) -> None:
    while True:
        try:
            async with outbox.delivery_lock if job is MAIL_JOB else nullcontext():
                await job.run(context)
        except Exception:
            logger.exception("job_failed", job=job.name)
        await asyncio.sleep(job.interval_seconds / FREQUENCY_FACTOR)


@asynccontextmanager
async def run_background_jobs(app: FastAPI) -> AsyncIterator[None]:
    outbox = Outbox()
    outbox_app = create_outbox_app(outbox)
    # The API is mounted at "/", so only earlier routes are reached.
    app.router.routes[:0] = [
        Route("/outbox", RedirectResponse("/outbox/")),
        Mount("/outbox", outbox_app),
    ]
    context = JobContext(app.state.session_factory, app.state.settings, outbox)
    async with run_in_background(repeat_job(job, context, outbox) for job in JOBS):
        yield
