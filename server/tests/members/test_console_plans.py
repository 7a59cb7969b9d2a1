import pytest

from frontrack.members.models import Plan
from frontrack.members.plans import MAX_AGREEMENT_BYTES, sanitize_filename
from tests.members.rows import PDF_CONTENT, create_plan
from tests.support.api import get_status_codes
from tests.support.console import get_field_error, get_text
from tests.support.locks import send_simultaneously


async def submit_plan(console, content, filename="Terms.pdf"):
    files = {"agreement": (filename, content, "application/pdf")}
    return await console.submit("/admin/plans/new", {"name": "Student"}, files)


async def test_pdf_at_the_size_limit_is_stored(factory, console):
    content = PDF_CONTENT.ljust(MAX_AGREEMENT_BYTES)
    await submit_plan(console, content, "Términos.pdf")
    [plan] = await factory.list_rows(Plan)
    assert (await console.get(f"/admin/plans/{plan.id}/agreement")).content == content


async def test_pdf_past_the_size_limit_is_refused(factory, console):
    response = await submit_plan(console, PDF_CONTENT.ljust(MAX_AGREEMENT_BYTES + 1))
    assert "larger than 10 MB" in get_field_error(response, "agreement")
    assert await factory.list_rows(Plan) == []


@pytest.mark.parametrize("content", [b"<html>", b""])
async def test_other_content_with_a_pdf_name_is_refused(console, content):
    assert "isn’t a PDF" in get_field_error(await submit_plan(console, content), "agreement")


async def test_renaming_keeps_the_agreement(factory, console):
    plan = await create_plan(factory)
    await console.submit(f"/admin/plans/{plan.id}", {"name": "Premium"})
    plan = await factory.reload(plan)
    assert (plan.name, plan.agreement_filename) == ("Premium", "Terms.pdf")


async def test_duplicate_name_is_refused_in_any_case(factory, console):
    await create_plan(factory, name="Student")
    plan = await create_plan(factory)
    response = await console.submit(f"/admin/plans/{plan.id}", {"name": "STUDENT"})
    assert get_field_error(response, "name") == "Another plan has this name."


async def test_removed_agreement_cannot_be_downloaded(factory, console):
    plan = await create_plan(factory)
    await console.submit(f"/admin/plans/{plan.id}/remove-agreement")
    assert (await console.get(f"/admin/plans/{plan.id}/agreement")).status_code == 404


async def test_unused_plan_is_deleted(factory, console):
    plan = await create_plan(factory)
    await console.submit(f"/admin/plans/{plan.id}/delete")
    assert await factory.reload(plan) is None


async def test_plan_with_members_is_not_deleted(factory, console, club):
    plan = await create_plan(factory)
    await factory.create_member(club, plan_id=plan.id)
    response = await console.submit(f"/admin/plans/{plan.id}/delete")
    assert "Members are on this plan" in get_text(response)


@pytest.mark.parametrize(
    ("filename", "expected"),
    [
        ("Términos.PDF", "Términos.pdf"),
        ('../a"\r\nb.exe', "a b exe.pdf"),
        (".pdf", "Agreement.pdf"),
    ],
)
def test_filename_is_sanitized(filename, expected):
    assert sanitize_filename(filename) == expected


async def test_second_of_two_simultaneous_deletions_is_not_found(factory, console):
    plan = await create_plan(factory)
    await console.get("/admin/plans")
    requests = [console.submit(f"/admin/plans/{plan.id}/delete") for _ in range(2)]
    responses = await send_simultaneously(factory, plan, *requests)
    assert get_status_codes(responses) == [200, 404]
