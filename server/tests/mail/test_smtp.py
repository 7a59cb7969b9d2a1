import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from bs4 import BeautifulSoup
from pydantic import SecretStr

from dev.server.processes import find_free_port
from dev.server.smtp_server import run_smtp_server
from frontrack.mail.messages import (
    MailButton,
    MailContent,
    PdfAttachment,
    PermanentMailError,
    TemporaryMailError,
)
from frontrack.mail.smtp import SmtpSender

CONTENT = MailContent(
    "Welcome", ["Hello Søren"], MailButton("Open", "https://example.com/?a=1&b=2")
)


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def create_sender(settings, port):
    defaults = {
        "smtp_host": "127.0.0.1",
        "smtp_port": port,
        "smtp_security": "none",
        "mail_from": "frontrack@example.com",
    }
    return lambda **values: SmtpSender(settings.model_copy(update=defaults | values))


@pytest.fixture
async def smtp_server(port):
    async with run_smtp_server(port) as handler:
        yield handler


@pytest.fixture
async def starttls_server(port, tmp_path):
    """Requires STARTTLS, with a certificate of the CA in tmp_path/ca.pem, and a password."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    async with run_smtp_server(
        port,
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=lambda *arguments: AuthResult(
            success=arguments[-1].password == b"smtp password", handled=False
        ),
    ) as handler:
        yield handler


def create_starttls_sender(create_sender, password):
    return create_sender(
        smtp_security="starttls", smtp_username="frontrack", smtp_password=SecretStr(password)
    )


async def test_message_has_text_and_html_bodies(create_sender, smtp_server):
    await create_sender().send("kim@example.com", CONTENT)
    [message] = smtp_server.messages
    assert message["From"] == "Frontrack <frontrack@example.com>"
    assert message.get_body(["plain"]).get_content().splitlines() == [
        "Hello Søren",
        "",
        "Open:",
        CONTENT.button.url,
    ]
    html = BeautifulSoup(message.get_body(["html"]).get_content(), "html.parser")
    assert html.a["href"] == CONTENT.button.url


async def test_markup_and_line_breaks_stay_text(create_sender, smtp_server):
    text = "<img src=x>\r\nBcc: other@example.com"
    await create_sender().send(
        "kim@example.com", MailContent(text, [text], MailButton(text, '"><img>'))
    )
    [message] = smtp_server.messages
    assert message["Subject"] == "<img src=x> Bcc: other@example.com"
    assert "<img" not in message.get_body(["html"]).get_content()


async def test_pdf_is_attached(create_sender, smtp_server):
    content = MailContent("Agreement", ["Attached"], None, PdfAttachment("Año.pdf", b"%PDF\xff"))
    await create_sender().send("kim@example.com", content)
    [message] = smtp_server.messages
    [attachment] = [part for part in message.iter_parts() if part.is_attachment()]
    assert message.get_content_type() == "multipart/mixed"
    assert (attachment.get_filename(), attachment.get_content()) == ("Año.pdf", b"%PDF\xff")


@pytest.mark.parametrize(
    ("reply", "error_type"),
    [("550 No such user", PermanentMailError), ("451 Try later", TemporaryMailError)],
)
async def test_reply_code_decides_permanence(create_sender, smtp_server, reply, error_type):
    smtp_server.recipient_reply = reply
    with pytest.raises(error_type, match=reply):
        await create_sender().send("kim@example.com", CONTENT)


@pytest.mark.parametrize("recipient", ["no at sign", "søren@example.com"])
async def test_undeliverable_address_is_permanent(create_sender, smtp_server, recipient):
    with pytest.raises(PermanentMailError):
        await create_sender().send(recipient, CONTENT)


async def test_international_domain_is_sent_as_punycode(create_sender, smtp_server):
    await create_sender().send("kim@müller.example.com", CONTENT)
    assert smtp_server.messages[0]["To"] == "kim@xn--mller-kva.example.com"


async def test_unreachable_server_is_temporary(create_sender):
    with pytest.raises(TemporaryMailError):
        await create_sender().send("kim@example.com", CONTENT)


async def test_starttls_signs_in(create_sender, starttls_server, tmp_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    await create_starttls_sender(create_sender, "smtp password").send("kim@example.com", CONTENT)
    assert len(starttls_server.messages) == 1


async def test_wrong_password_is_temporary(create_sender, starttls_server, tmp_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    with pytest.raises(TemporaryMailError, match="535"):
        await create_starttls_sender(create_sender, "wrong").send("kim@example.com", CONTENT)


async def test_untrusted_certificate_is_refused(create_sender, starttls_server):
    sender = create_starttls_sender(create_sender, "smtp password")
    with pytest.raises(TemporaryMailError, match="CERTIFICATE_VERIFY_FAILED"):
        await sender.send("kim@example.com", CONTENT)
