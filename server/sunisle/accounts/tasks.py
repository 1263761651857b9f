import asyncio

from aiosmtplib import SMTPException
from celery import Celery
from fastapi_mail.errors import ConnectionErrors

from sunisle.accounts.mail import MailKind, MailSender, compose_mail, send_with_smtp
from sunisle.context import Context
from sunisle.language import Language

SEND_MAIL_TASK = "accounts.send_mail"


def register_account_tasks(
    celery: Celery, context: Context, mail_sender: MailSender | None
) -> None:
    @celery.task(
        name=SEND_MAIL_TASK,
        shared=False,
        autoretry_for=(ConnectionErrors, SMTPException),
        retry_backoff=15,
        max_retries=5,
    )
    def send_mail(*, kind: str, recipient: str, url: str, language: str) -> None:
        message = compose_mail(
            kind=MailKind[kind], recipient=recipient, url=url, language=Language(language)
        )
        asyncio.run((mail_sender or send_with_smtp)(message))
