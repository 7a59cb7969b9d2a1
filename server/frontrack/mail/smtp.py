import asyncio
from email.message import Message
from io import BytesIO
from typing import cast

from aiosmtplib import SMTPDataError, SMTPException, SMTPRecipientsRefused
from email_validator import EmailNotValidError, validate_email
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.connection import Connection
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail
from starlette.datastructures import Headers, UploadFile

from frontrack.core.settings import Settings
from frontrack.mail.messages import (
    MailContent,
    PdfAttachment,
    PermanentMailError,
    TemporaryMailError,
)
from frontrack.mail.rendering import render_html, render_text

SENDER_NAME = "Frontrack"
SEND_TIMEOUT_SECONDS = 60
MIN_PERMANENT_REPLY_CODE = 500


def create_upload_file(attachment: PdfAttachment) -> UploadFile:
    headers = Headers({"content-type": "application/pdf"})
    return UploadFile(BytesIO(attachment.content), filename=attachment.filename, headers=headers)


def encode_address(address: str) -> NameEmail:
    """Convert the domain to Punycode. A local part outside ASCII cannot be converted."""
    try:
        validated = validate_email(address, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError:
        raise PermanentMailError("Mail can’t be sent to this email address.") from None
    return NameEmail("", str(validated.ascii_email))


def create_message_schema(recipient: str, content: MailContent) -> MessageSchema:
    return MessageSchema(
        recipients=[encode_address(recipient)],
        subject=" ".join(content.subject.split()),
        body=render_text(content),
        alternative_body=render_html(content),
        subtype=MessageType.plain,
        multipart_subtype=MultipartSubtypeEnum.alternative,
        attachments=[create_upload_file(content.attachment)] if content.attachment else [],
    )


def classify_smtp_error(error: BaseException) -> TemporaryMailError | PermanentMailError:
    """Only a refusal of this recipient or message is permanent; settings can be corrected."""
    if isinstance(error, SMTPRecipientsRefused | SMTPDataError):
        reply = error.recipients[0] if isinstance(error, SMTPRecipientsRefused) else error
        is_permanent = reply.code >= MIN_PERMANENT_REPLY_CODE
        error_type = PermanentMailError if is_permanent else TemporaryMailError
        return error_type(f"The mail server refused it: {reply.code} {reply.message}")
    if isinstance(error, TimeoutError):
        return TemporaryMailError("The mail server didn’t answer in time.")
    cause = error.__context__ if isinstance(error, ConnectionErrors) else error
    return TemporaryMailError(f"Couldn’t send through the mail server: {cause}")


class SmtpSender:
    def __init__(self, settings: Settings) -> None:
        self.config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME=SENDER_NAME,
        )

    async def send(self, recipient: str, content: MailContent) -> None:
        schema = create_message_schema(recipient, content)
        # get_message returns a list only when it is given one.
        message = cast(Message, await FastMail(self.config).get_message(schema))
        # fastapi-mail chooses multipart/related, in which some clients hide attachments.
        message.set_type("multipart/mixed")
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS), Connection(self.config) as connection:
                await connection.session.send_message(message)
        except (SMTPException, ConnectionErrors, OSError) as error:
            raise classify_smtp_error(error) from error
