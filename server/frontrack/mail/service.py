from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.mail.models import MailJob, MailKind


def enqueue_mail(session: AsyncSession, kind: MailKind, recipient: str, reference_id: UUID) -> None:
    """Request a message. It is sent only if the transaction of `session` commits."""
    session.add(MailJob(kind=kind, recipient=recipient, reference_id=reference_id))
