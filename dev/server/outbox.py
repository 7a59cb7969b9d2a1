"""A MailSender that keeps messages in memory, and the pages that show them."""

import asyncio
from dataclasses import dataclass, field
from datetime import datetime
from ipaddress import ip_address
from pathlib import Path
from typing import Annotated

from fastapi import Depends, FastAPI, HTTPException, Response
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader

from frontrack.core.clock import get_now
from frontrack.core.dependencies import ClientAddress
from frontrack.core.schemas import ApiModel
from frontrack.mail.messages import MailContent
from frontrack.mail.rendering import render_html, render_text

environment = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"), autoescape=True
)


@dataclass(frozen=True)
class SentMessage:
    index: int
    recipient: str
    content: MailContent
    sent_at: datetime = field(default_factory=get_now)


class MessageSummary(ApiModel):
    index: int
    recipient: str
    subject: str
    text: str
    link: str | None
    attachment_filename: str | None
    sent_at: datetime


class Outbox:
    def __init__(self) -> None:
        self.messages: list[SentMessage] = []
        # Held during delivery, so that a message is listed only once its link is committed.
        self.delivery_lock = asyncio.Lock()

    async def send(self, recipient: str, content: MailContent) -> None:
        self.messages.append(SentMessage(len(self.messages), recipient, content))


def summarize_message(message: SentMessage) -> MessageSummary:
    content = message.content
    return MessageSummary(
        index=message.index,
        recipient=message.recipient,
        subject=content.subject,
        text=render_text(content),
        link=content.button.url if content.button else None,
        attachment_filename=content.attachment.filename if content.attachment else None,
        sent_at=message.sent_at,
    )


async def require_loopback_client(address: ClientAddress) -> None:
    """The dev server listens on the local network, and messages hold password links."""
    if not ip_address(address).is_loopback:
        raise HTTPException(403, "The outbox answers only loopback clients")


def create_outbox_app(outbox: Outbox) -> FastAPI:
    app = FastAPI(openapi_url=None, dependencies=[Depends(require_loopback_client)])

    async def resolve_content(index: int) -> MailContent:
        if not 0 <= index < len(outbox.messages):
            raise HTTPException(404, f"No message has index {index}")
        return outbox.messages[index].content

    @app.get("/messages")
    async def list_messages(recipient: str | None = None) -> list[MessageSummary]:
        async with outbox.delivery_lock:
            return [
                summarize_message(message)
                for message in reversed(outbox.messages)
                if recipient in (None, message.recipient)
            ]

    @app.get("/")
    async def show_outbox() -> Response:
        template = environment.get_template("outbox.html")
        return HTMLResponse(template.render(messages=await list_messages()))

    @app.get("/messages/{index}")
    async def show_message(content: Annotated[MailContent, Depends(resolve_content)]) -> Response:
        return HTMLResponse(render_html(content))

    @app.get("/messages/{index}/attachment")
    async def get_attachment(content: Annotated[MailContent, Depends(resolve_content)]) -> Response:
        if content.attachment is None:
            raise HTTPException(404, "The message has no attachment")
        return Response(content.attachment.content, media_type="application/pdf")

    return app
