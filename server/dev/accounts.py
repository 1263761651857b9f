from fastapi import APIRouter

from sunisle.accounts.mail import MailSender
from sunisle.context import Context

router = APIRouter()


def seed_accounts(context: Context) -> None:
    pass


def create_mail_sender(context: Context) -> MailSender | None:
    return None
