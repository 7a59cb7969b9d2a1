"""Processes pending checks and imports.

Each is one transaction, so a killed worker writes nothing and the next run starts it again.
"""

import asyncio
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.database import SessionFactory
from frontrack.member_import import service
from frontrack.member_import.importer import MemberImporter
from frontrack.member_import.limits import FileRefusedError
from frontrack.member_import.models import (
    PENDING_STATUSES,
    ImportStatus,
    MemberImport,
    MemberImportFile,
)
from frontrack.member_import.table import open_table

MAX_ATTEMPT_COUNT = 3

logger = structlog.get_logger()


async def commit_values(session_factory: SessionFactory, import_id: UUID, **values: int) -> None:
    """Update the import in a transaction of its own, which outlives a rollback of the job's."""
    async with session_factory.begin() as session:
        await session.execute(
            update(MemberImport).where(MemberImport.id == import_id).values(values)
        )


async def commit_progress(
    session_factory: SessionFactory, import_id: UUID, fraction: float
) -> None:
    await commit_values(session_factory, import_id, progress_percent=int(fraction * 100))


async def run_attempt(
    session_factory: SessionFactory,
    session: AsyncSession,
    member_import: MemberImport,
    content: bytes,
) -> None:
    if member_import.attempt_count >= MAX_ATTEMPT_COUNT:
        raise FileRefusedError(
            f"This was interrupted {MAX_ATTEMPT_COUNT} times. The server’s log has the cause."
        )
    await commit_values(
        session_factory, member_import.id, attempt_count=member_import.attempt_count + 1
    )
    options = service.get_options(member_import)
    importer = MemberImporter(
        session,
        member_import.club_id,
        options,
        dry_run=member_import.status is ImportStatus.CHECKING,
        report_progress=partial(commit_progress, session_factory, member_import.id),
    )
    report = await importer.import_table(await asyncio.to_thread(open_table, content))
    if report.is_importable and not importer.dry_run:
        await service.record_completion(session, member_import, options, report)
    else:
        await service.record_check(member_import, report)


async def process_import(session_factory: SessionFactory, import_id: UUID) -> None:
    async with session_factory.begin() as session:
        upload = await session.get(
            MemberImportFile, import_id, with_for_update={"skip_locked": True}
        )
        # Read under the lock: another worker may have finished this import in the meantime.
        member_import = await session.get(MemberImport, import_id)
        if not upload or not member_import or member_import.status not in PENDING_STATUSES:
            return
        try:
            await run_attempt(session_factory, session, member_import, upload.content)
        except FileRefusedError as error:
            member_import.status = ImportStatus.FAILED
            member_import.failure_reason = str(error)


async def process_pending_imports(session_factory: SessionFactory) -> None:
    async with session_factory() as session:
        import_ids = await session.scalars(
            select(MemberImport.id)
            .where(MemberImport.status.in_(PENDING_STATUSES))
            .order_by(MemberImport.created_at)
        )
    for import_id in import_ids:
        try:
            await process_import(session_factory, import_id)
        except Exception:
            logger.exception("member_import_attempt_failed", import_id=str(import_id))
