from datetime import timedelta
from uuid import uuid4

from frontrack.auth.models import SignInFailure, StaffSession
from frontrack.core.clock import get_now
from frontrack.jobs import JobContext, prune_rows
from frontrack.mail.models import MailJob, MailKind, MailStatus


async def prune(factory):
    await prune_rows(JobContext(factory.session_factory, factory.settings, None))


async def test_only_expired_sessions_are_deleted(factory, staff, manager, manager_client):
    await factory.add(StaffSession(staff_id=staff.id, audience="app", expires_at=get_now()))
    await prune(factory)
    assert [row.staff_id for row in await factory.list_rows(StaffSession)] == [manager.id]


async def test_only_failures_that_no_limit_counts_are_deleted(factory):
    for email, age_minutes in (("recent@example.com", 10), ("old@example.com", 20)):
        occurred_at = get_now() - timedelta(minutes=age_minutes)
        await factory.add(SignInFailure(email=email, ip_address="::1", occurred_at=occurred_at))
    await prune(factory)
    assert [row.email for row in await factory.list_rows(SignInFailure)] == ["recent@example.com"]


async def test_only_old_finished_mail_is_deleted(factory):
    for status, age_days in (("pending", 100), ("sent", 100), ("failed", 80)):
        await factory.add(
            MailJob(
                kind=MailKind.APPROVAL,
                recipient="kim@example.com",
                reference_id=uuid4(),
                status=MailStatus(status),
                created_at=get_now() - timedelta(days=age_days),
            )
        )
    await prune(factory)
    assert {job.status for job in await factory.list_rows(MailJob)} == {"pending", "failed"}
