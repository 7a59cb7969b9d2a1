"""An SMTP server on the loopback interface, for tests and benchmarks of the real sender."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.smtp import SMTP, Envelope, Session


class RecordingHandler:
    """aiosmtpd calls the handle_* methods by these names."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(  # noqa: N802
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _options: object
    ) -> str:
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"


@asynccontextmanager
async def run_smtp_server(port: int, **smtp_options: Any) -> AsyncIterator[RecordingHandler]:
    handler = RecordingHandler()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", **smtp_options), "127.0.0.1", port
    )
    try:
        yield handler
    finally:
        server.close()
