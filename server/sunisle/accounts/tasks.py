from celery import Celery

from sunisle.accounts.mail import MailSender
from sunisle.context import Context


def register_account_tasks(
    celery: Celery, context: Context, mail_sender: MailSender | None
) -> None:
    pass
