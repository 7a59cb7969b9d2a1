import httpx
import pytest

from dev.server.outbox import Outbox, create_outbox_app
from frontrack.mail.messages import MailButton, MailContent, PdfAttachment
from tests.support.console import get_text


async def create_outbox_client(client_address="127.0.0.1"):
    outbox = Outbox()
    button = MailButton("Set password", "http://localhost/link")
    await outbox.send("kim@example.com", MailContent("Invitation", ["Hello Kim"], button))
    attachment = PdfAttachment("plan.pdf", b"%PDF-1.4")
    await outbox.send("lee@example.com", MailContent("Agreement", [], attachment=attachment))
    transport = httpx.ASGITransport(create_outbox_app(outbox), client=(client_address, 50000))
    return httpx.AsyncClient(transport=transport, base_url="http://localhost")


async def test_messages_are_filtered_by_recipient():
    client = await create_outbox_client()
    [message] = (await client.get("/messages", params={"recipient": "kim@example.com"})).json()
    assert (message["subject"], message["link"]) == ("Invitation", "http://localhost/link")


async def test_page_lists_messages_that_can_be_opened():
    client = await create_outbox_client()
    assert "kim@example.com" in get_text(await client.get("/"))
    assert "Hello Kim" in get_text(await client.get("/messages/0"))
    assert (await client.get("/messages/1/attachment")).content == b"%PDF-1.4"


@pytest.mark.parametrize("path", ["/", "/messages", "/messages/0", "/messages/1/attachment"])
async def test_client_outside_loopback_is_refused(path):
    client = await create_outbox_client("192.0.2.7")
    assert (await client.get(path)).status_code == 403
