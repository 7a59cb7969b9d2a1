from datetime import timedelta
from uuid import uuid4

import pytest

from frontrack.audit.models import AuditEntry
from frontrack.core.clock import get_now
from frontrack.core.pagination import PAGE_SIZE
from frontrack.mail.models import MailStatus
from tests.support.console import get_text, parse_html


async def test_failure_is_shown_as_text(console, create_job):
    await create_job(status=MailStatus.FAILED, last_error="550 <b>No such user</b>")
    await create_job(status=MailStatus.SENT, recipient="sent@example.com")
    text = get_text(await console.get("/admin/mail?status=failed"))
    assert "550 <b>No such user</b>" in text
    assert "sent@example.com" not in text


async def test_next_page_holds_the_oldest_job(console, create_job):
    for index in range(PAGE_SIZE + 1):
        await create_job(recipient=f"user{index}@example.com")
    next_link = parse_html(await console.get("/admin/mail")).select_one("[aria-label=Pages] a")
    page = parse_html(await console.get(f"/admin/mail{next_link['href']}"))
    assert [cell.text for cell in page.select("tbody strong")] == ["user0@example.com"]


async def test_retry_makes_a_failed_job_due_and_is_audited(console, factory, create_job):
    job = await create_job(status=MailStatus.FAILED, attempt_count=9, last_error="Refused")
    await console.submit(f"/admin/mail/{job.id}/retry")
    job = await factory.reload(job)
    assert (job.status, job.attempt_count) == (MailStatus.PENDING, 0)
    assert [entry.action for entry in await factory.list_rows(AuditEntry)] == ["mail_retried"]


async def test_retry_does_not_repeat_a_sent_job(console, factory, create_job):
    job = await create_job(status=MailStatus.SENT)
    await console.submit(f"/admin/mail/{job.id}/retry")
    assert (await factory.reload(job)).status is MailStatus.SENT


async def test_retry_of_an_unknown_job_is_not_found(console):
    assert (await console.submit(f"/admin/mail/{uuid4()}/retry")).status_code == 404


async def test_notice_says_that_smtp_is_not_configured(console):
    assert "No mail server is set up" in get_text(await console.get("/admin/mail"))


@pytest.mark.parametrize(("delay_minutes", "is_notice_expected"), [(0, False), (5, True)])
async def test_notice_says_that_mail_is_overdue(
    console, settings, create_job, monkeypatch, delay_minutes, is_notice_expected
):
    monkeypatch.setattr(settings, "smtp_host", "127.0.0.1")
    await create_job(next_attempt_at=get_now() - timedelta(minutes=delay_minutes))
    text = get_text(await console.get("/admin/mail"))
    assert ("Mail is running late" in text) == is_notice_expected
