"""Test logins, and a mail sender that prints each link instead of sending it."""

import hashlib
import re
from contextlib import suppress
from pathlib import Path

from fastapi import APIRouter
from fastapi_mail import MessageSchema
from fastapi_users.exceptions import UserAlreadyExists

from sunisle.accounts.mail import MailSender
from sunisle.accounts.models import Role
from sunisle.accounts.users import UserManager, run_with_user_manager
from sunisle.context import Context
from sunisle.dependencies import RequestContext
from sunisle.errors import NotFoundError

TEST_PASSWORD = "sunisle-dev-password"
TEST_EMAILS = {Role.EDITOR: "editor@example.com", Role.DEVELOPER: "developer@example.com"}

router = APIRouter()


async def create_test_users(manager: UserManager) -> None:
    for role, email in TEST_EMAILS.items():
        with suppress(UserAlreadyExists):
            await manager.create_verified_user(email=email, password=TEST_PASSWORD, role=role)


def seed_accounts(context: Context) -> None:
    run_with_user_manager(context, create_test_users)
    for role, email in TEST_EMAILS.items():
        print(f"Test login ({role}): {email} / {TEST_PASSWORD}")


def get_mail_link_path(context: Context, recipient: str) -> Path:
    """The worker and the API are separate processes, so the link passes through a file."""
    file_name = hashlib.sha256(recipient.encode()).hexdigest()
    return context.settings.media_directory / "mail-links" / file_name


def create_mail_sender(context: Context) -> MailSender:
    async def print_mail_link(message: MessageSchema) -> None:
        recipient = message.recipients[0].email
        [link] = re.findall(r"https?://\S+", str(message.body))
        print(f"Mail to {recipient}: {message.subject}: {link}", flush=True)
        link_path = get_mail_link_path(context, recipient)
        link_path.parent.mkdir(parents=True, exist_ok=True)
        link_path.write_text(link)

    return print_mail_link


@router.get("/mail-link")
def get_mail_link(context: RequestContext, recipient: str) -> str:
    """Returns the link in the latest mail to `recipient`, for the end-to-end flows."""
    link_path = get_mail_link_path(context, recipient)
    if not link_path.exists():
        raise NotFoundError(f"No mail was sent to {recipient}")
    return link_path.read_text()
