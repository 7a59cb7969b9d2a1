"""The steps of an import: upload, check, confirm, and the record of its result."""

import asyncio
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.audit.service import AuditSubject, SubjectType, record_audit_entry
from frontrack.clubs.models import Club
from frontrack.core.errors import ConflictError, NotFoundError
from frontrack.core.pagination import select_newest_page, split_page
from frontrack.member_import.columns import Column
from frontrack.member_import.models import (
    PENDING_STATUSES,
    ImportStatus,
    MemberImport,
    MemberImportFile,
)
from frontrack.member_import.report import (
    ImportOptions,
    ImportReport,
    ReportSummary,
    build_details_csv,
    summarize_report,
)
from frontrack.member_import.table import clean_cell, open_table
from frontrack.staff.models import StaffUser

MAX_FILENAME_LENGTH = 200


def get_columns(member_import: MemberImport) -> list[Column]:
    return [Column.model_validate(column) for column in member_import.columns]


def get_options(member_import: MemberImport) -> ImportOptions:
    """Before the columns are confirmed, the mapping is empty."""
    return ImportOptions.model_validate(member_import.options or {"mapping": {}})


def get_summary(member_import: MemberImport) -> ReportSummary | None:
    return ReportSummary.model_validate(member_import.report) if member_import.report else None


async def list_imports(
    session: AsyncSession, cursor: str | None
) -> tuple[list[MemberImport], str | None]:
    query = select_newest_page(
        select(MemberImport), MemberImport.created_at, MemberImport.id, cursor
    )
    rows = (await session.scalars(query)).all()
    return split_page(rows, lambda row: (row.created_at, row.id))


async def get_details_csv(session: AsyncSession, import_id: UUID) -> bytes:
    content = await session.scalar(
        select(MemberImport.details_csv).where(MemberImport.id == import_id)
    )
    if content is None:
        raise NotFoundError(f"No checked import has id {import_id}")
    return content


def add_import(
    session: AsyncSession, actor: StaffUser | None, club: Club, filename: str
) -> MemberImport:
    member_import = MemberImport(
        id=uuid4(), club=club, actor=actor, filename=clean_cell(filename)[:MAX_FILENAME_LENGTH]
    )
    session.add(member_import)
    return member_import


async def upload_file(
    session: AsyncSession, actor: StaffUser, club: Club, filename: str, content: bytes
) -> MemberImport:
    """Store the file with its columns. Raises FileRefusedError."""
    table = await asyncio.to_thread(open_table, content)
    member_import = add_import(session, actor, club, filename)
    member_import.columns = [column.model_dump() for column in table.columns]
    await session.flush()
    session.add(MemberImportFile(import_id=member_import.id, content=content))
    return member_import


def is_editable(member_import: MemberImport) -> bool:
    return member_import.status not in (*PENDING_STATUSES, ImportStatus.DONE)


def require_editable(member_import: MemberImport) -> None:
    if not is_editable(member_import):
        raise ConflictError(f"Import {member_import.id} has status {member_import.status}")


def enqueue_import(member_import: MemberImport, actor: StaffUser, status: ImportStatus) -> None:
    require_editable(member_import)
    member_import.status = status
    member_import.actor_id = actor.id
    member_import.progress_percent = 0
    member_import.attempt_count = 0
    member_import.failure_reason = None


def request_check(member_import: MemberImport, actor: StaffUser, options: ImportOptions) -> None:
    enqueue_import(member_import, actor, ImportStatus.CHECKING)
    member_import.options = options.model_dump(mode="json")
    member_import.report = None


def request_import(member_import: MemberImport, actor: StaffUser) -> None:
    summary = get_summary(member_import)
    if summary is None or not summary.is_importable:
        raise ConflictError(f"Import {member_import.id} has no report without errors or questions")
    enqueue_import(member_import, actor, ImportStatus.IMPORTING)


async def discard_import(session: AsyncSession, member_import: MemberImport) -> None:
    require_editable(member_import)
    await session.delete(member_import)


async def record_check(member_import: MemberImport, report: ImportReport) -> None:
    member_import.status = ImportStatus.CHECKED
    member_import.report = summarize_report(report).model_dump(mode="json")
    member_import.details_csv = await asyncio.to_thread(build_details_csv, report)


async def record_completion(
    session: AsyncSession, member_import: MemberImport, options: ImportOptions, report: ImportReport
) -> None:
    """Record an import whose members are written in the transaction of `session`."""
    await record_check(member_import, report)
    member_import.status = ImportStatus.DONE
    await session.execute(
        delete(MemberImportFile).where(MemberImportFile.import_id == member_import.id)
    )
    subject = AuditSubject(SubjectType.IMPORT, member_import.id, member_import.filename)
    values = {
        "club": member_import.club.name,
        **report.counts.model_dump(),
        "overwrite_status_and_balance": options.overwrite_status_and_balance,
        "new_plans": report.new_plan_names,
    }
    record_audit_entry(session, member_import.actor, subject, "members_imported", new=values)
