import pytest

from frontrack.member_import.job import process_pending_imports
from frontrack.member_import.models import MemberImport
from tests.member_import.support import (
    CANONICAL_MEMBERS,
    CANONICAL_TEXT,
    import_content,
    list_members,
    read_fixture,
)
from tests.support.console import get_field_error, get_text, parse_html


def get_selected_columns(response):
    return {
        select["name"]: (select.select_one("[selected]") or select.option)["value"]
        for select in parse_html(response).select("select")
    }


@pytest.fixture
def upload(console, club):
    async def upload_content(content):
        files = {"file": ("members.csv", content)}
        return await console.submit("/admin/imports", {"club_id": str(club.id)}, files)

    return upload_content


@pytest.fixture
def submit_and_process(console, session_factory):
    """Submit a step, run the job, and return the import's page."""

    async def submit(path, data=None):
        progress_page = await console.submit(path, data)
        assert parse_html(progress_page).progress is not None
        await process_pending_imports(session_factory)
        return await console.get(progress_page.url)

    return submit


@pytest.fixture
def preview(upload, submit_and_process):
    async def preview_content(content, **values):
        page = await upload(content)
        return await submit_and_process(page.url.path, get_selected_columns(page) | values)

    return preview_content


async def test_upload_preview_and_import(console, factory, preview, submit_and_process):
    page = await preview(read_fixture("vendor-report.csv"))
    assert "4 New 0 Changed 0 Unchanged 0 Skipped" in get_text(page)
    assert await list_members(factory) == []

    page = await submit_and_process(f"{page.url.path}/confirm")

    assert "Import complete" in get_text(page)
    assert await list_members(factory) == CANONICAL_MEMBERS
    assert "Imported 4 new, 0 changed" in get_text(await console.get("/admin/imports"))


async def test_preview_shows_the_changes(factory, club, preview):
    await import_content(factory, club, CANONICAL_TEXT)

    page = await preview("ID,Status\n00123,Active", overwrite_status_and_balance="on")

    assert "José Díaz #00123 · line 2 Status Past due Active" in get_text(page)


async def test_answers_lead_to_the_preview(console, preview, submit_and_process):
    page = await preview("Name,Status,Joined\nAl Lee,Suspended,03/04/2024")
    answers_path = f"{page.url.path}/answers"
    incomplete = await console.submit(answers_path, {"answer_0": "frozen", "answer_1": "x"})
    assert get_field_error(incomplete, "answer_1") == "Choose one of the options."

    page = await submit_and_process(answers_path, {"answer_0": "frozen", "answer_1": "dmy"})

    assert "Frozen Empty Apr 3, 2024 $0.00" in get_text(page)


async def test_file_with_errors_cannot_be_confirmed(console, preview):
    page = await preview(read_fixture("ambiguous-values.csv"))

    assert "4 A (Client ID) “502” is also the number on line 3." in get_text(page)
    assert (await console.submit(f"{page.url.path}/confirm")).status_code == 409


async def test_download_has_every_error(console, preview):
    page = await preview("Name,Email\n" + "Al,no\n" * 150)

    download = await console.get(f"{page.url.path}/details.csv")

    assert "The first 100 of 150." in get_text(page)
    assert len(download.text.splitlines()) == 151


async def test_file_text_stays_text(console, factory, club, preview):
    await factory.create_member(club, member_number="1")

    page = await preview("ID,Name\n1,=SUM(A1) <b>Lee</b>")

    assert "<b>Lee</b>" in get_text(page)
    assert ",'=SUM(A1)" in (await console.get(f"{page.url.path}/details.csv")).text


async def test_ambiguous_column_must_be_chosen(console, upload):
    page = await upload("Name,Home Phone,Cell Phone\nAl,1,2")

    response = await console.submit(page.url.path, get_selected_columns(page))

    assert get_field_error(response, "phone") == "Choose one of the options."


async def test_column_cannot_fill_two_fields(console, upload):
    page = await upload(CANONICAL_TEXT)

    response = await console.submit(page.url.path, get_selected_columns(page) | {"phone": "3"})

    assert get_field_error(response, "phone") == "This column is already the email."


async def test_refused_upload_names_the_field_and_stores_nothing(factory, upload):
    response = await upload(bytes(21 * 1024 * 1024))

    assert "larger than 20 MB" in get_field_error(response, "file")
    assert await factory.list_rows(MemberImport) == []


async def test_upload_requires_a_file_and_a_club(console, club):
    response = await console.submit("/admin/imports")

    assert get_field_error(response, "file") == "Choose a file."
    assert get_field_error(response, "club_id") == "This is required."


async def test_refusal_during_the_check_is_shown(preview):
    page = await preview("ID,Name,Plan\n" + "".join(f"{i},Al,Plan {i}\n" for i in range(501)))

    assert "Check the plan column. Nothing was imported." in get_text(page)


async def test_discard_deletes_the_upload(console, factory, preview):
    page = await preview(CANONICAL_TEXT)

    await console.submit(f"{page.url.path}/discard")

    assert await factory.list_rows(MemberImport) == []


async def test_queued_import_reports_progress_and_cannot_be_discarded(console, preview):
    path = (await preview(CANONICAL_TEXT)).url.path
    await console.submit(f"{path}/confirm")

    progress = await console.get(f"{path}/progress")

    assert progress.json() == {"isPending": True, "isStarted": False, "percent": 0}
    assert (await console.submit(f"{path}/discard")).status_code == 409


async def test_page_without_clubs_says_what_to_do(console):
    assert "Add a club first" in get_text(await console.get("/admin/imports"))
