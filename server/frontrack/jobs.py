"""The background jobs, which the worker and the dev server both run."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from frontrack.account_actions.agreement_mail import AgreementComposer
from frontrack.core.database import SessionFactory
from frontrack.core.settings import Settings
from frontrack.mail.delivery import MailDelivery
from frontrack.mail.messages import MailComposer, MailSender
from frontrack.mail.models import MailKind
from frontrack.member_import.job import process_pending_imports
from frontrack.retention import delete_expired_rows
from frontrack.staff_administration.mail import ACCOUNT_MAIL_COMPOSERS

MAIL_COMPOSERS: dict[MailKind, MailComposer] = {
    MailKind.AGREEMENT: AgreementComposer(),
    **ACCOUNT_MAIL_COMPOSERS,
}


@dataclass(frozen=True)
class JobContext:
    session_factory: SessionFactory
    settings: Settings
    # None while SMTP is not configured, which leaves mail pending.
    mail_sender: MailSender | None


@dataclass(frozen=True)
class PeriodicJob:
    """A function that processes whatever is pending, so a missed run loses nothing."""

    name: str
    interval_seconds: int
    run: Callable[[JobContext], Awaitable[None]]


async def deliver_mail(context: JobContext) -> None:
    if context.mail_sender is not None:
        delivery = MailDelivery(context.settings, context.mail_sender, MAIL_COMPOSERS)
        await delivery.deliver_due_jobs(context.session_factory)


async def prune_rows(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await delete_expired_rows(session)


async def process_imports(context: JobContext) -> None:
    await process_pending_imports(context.session_factory)


MAIL_JOB = PeriodicJob("deliver_mail", 2, deliver_mail)
JOBS = [
    MAIL_JOB,
    PeriodicJob("process_imports", 2, process_imports),
    PeriodicJob("prune_rows", 600, prune_rows),
]
