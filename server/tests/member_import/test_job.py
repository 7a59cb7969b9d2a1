import asyncio

import pytest

from frontrack.audit.models import AuditEntry
from frontrack.member_import import job, service
from frontrack.member_import.columns import ImportField
from frontrack.member_import.job import process_pending_imports
from frontrack.member_import.models import ImportStatus, MemberImportFile
from frontrack.member_import.report import ImportOptions
from tests.member_import.support import list_members


@pytest.fixture
async def pending_import(session_factory, admin, club):
    async with session_factory.begin() as session:
        member_import = await service.upload_file(session, admin, club, "a.csv", b"Name\nAl\nBo")
        service.request_check(
            member_import, admin, ImportOptions(mapping={ImportField.FULL_NAME: 0})
        )
        member_import.status = ImportStatus.IMPORTING
    return member_import


async def test_two_workers_import_once(factory, session_factory, pending_import):
    await asyncio.gather(*(process_pending_imports(session_factory) for _ in range(2)))

    [entry] = await factory.list_rows(AuditEntry)
    assert (entry.actor_name, entry.new_values["new"]) == ("Morgan Ellis", 2)


async def test_finished_import_deletes_its_file(factory, session_factory, pending_import):
    await process_pending_imports(session_factory)

    assert await factory.list_rows(MemberImportFile) == []


async def test_interrupted_import_shows_progress_writes_nothing_and_is_retried(
    factory, session_factory, pending_import, monkeypatch
):
    members_written = asyncio.Event()

    async def block_forever(*_):
        members_written.set()
        await asyncio.Future()

    with monkeypatch.context() as patch:
        patch.setattr(service, "record_completion", block_forever)
        worker = asyncio.create_task(process_pending_imports(session_factory))
        await members_written.wait()
        worker.cancel()
        await asyncio.wait([worker])
    assert (await factory.reload(pending_import)).progress_percent > 0
    assert await list_members(factory) == []

    await process_pending_imports(session_factory)

    assert (await factory.reload(pending_import)).status == "done"
    assert len(await list_members(factory)) == 2


async def test_import_that_keeps_crashing_fails(
    factory, session_factory, pending_import, monkeypatch
):
    async def raise_error(*_):
        raise RuntimeError

    monkeypatch.setattr(service, "record_completion", raise_error)

    for _ in range(job.MAX_ATTEMPT_COUNT + 1):
        await process_pending_imports(session_factory)

    assert (await factory.reload(pending_import)).status == "failed"
    assert await list_members(factory) == []
