from collections.abc import Callable, Coroutine
from enum import Enum

from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)

from sunisle.accounts.settings import AccountSettings
from sunisle.config import ConfigurationError
from sunisle.language import Language
from sunisle.website.rendering import templates
from sunisle.website.translations import translate

MailSender = Callable[[MessageSchema], Coroutine[None, None, None]]


class MailKind(Enum):
    """Each value is the path of the page that the mail links to."""

    VERIFICATION = "/account/verify"
    PASSWORD_RESET = "/account/reset-password"


def compose_mail(*, kind: MailKind, recipient: str, url: str, language: Language) -> MessageSchema:
    texts = {
        name: translate(language, f"mail.{kind.name.lower()}.{name}")
        for name in ("subject", "text", "action", "footer")
    }
    html = templates.get_template("mail/link.html").render(language=language, url=url, **texts)
    return MessageSchema(
        recipients=[recipient],
        subject=texts["subject"],
        subtype=MessageType.plain,
        body="\n\n".join((texts["text"], url, texts["footer"])),
        alternative_body=html,
        multipart_subtype=MultipartSubtypeEnum.alternative,
    )


async def send_with_smtp(message: MessageSchema) -> None:
    settings = AccountSettings()
    if settings.mail_server is None or settings.mail_from is None:
        raise ConfigurationError("MAIL_SERVER and MAIL_FROM must be set to send mail")
    connection_config = ConnectionConfig(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_STARTTLS=settings.mail_security == "starttls",
        MAIL_SSL_TLS=settings.mail_security == "tls",
        USE_CREDENTIALS=bool(settings.mail_username),
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Sunisle 晴嶼",
    )
    await FastMail(connection_config).send_message(message)
