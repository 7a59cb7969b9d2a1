"""The interface between features, which compose mail, and the delivery job."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from typing import Protocol

from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.settings import Settings
from frontrack.mail.models import MailJob


@dataclass(frozen=True)
class MailButton:
    label: str
    url: str


@dataclass(frozen=True)
class PdfAttachment:
    filename: str
    content: bytes


@dataclass(frozen=True)
class MailContent:
    """Plain text throughout; the sender escapes it into the HTML layout."""

    subject: str
    paragraphs: list[str]
    button: MailButton | None = None
    attachment: PdfAttachment | None = None


class TemporaryMailError(Exception):
    """A failure that a later attempt may not meet. The console shows the message."""


class PermanentMailError(Exception):
    """A failure that every attempt would meet. The console shows the message."""


class MailSender(Protocol):
    async def send(self, recipient: str, content: MailContent) -> None:
        """Hand the message over, or raise TemporaryMailError or PermanentMailError."""


class MailComposer(ABC):
    """Composes the mail of one MailKind.

    Both methods run in the delivery transaction before the message is sent, and their writes are
    rolled back when sending fails. Row locks that they take are held while SMTP answers.
    """

    @abstractmethod
    async def compose(
        self, session: AsyncSession, settings: Settings, job: MailJob
    ) -> MailContent | None:
        """Return the content, or None to cancel a job that no longer applies."""

    async def record_result(self, session: AsyncSession, job: MailJob) -> None:  # noqa: B027
        """React to the final `job.status`: sent, failed or cancelled."""
