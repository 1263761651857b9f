import asyncio
from collections.abc import Awaitable, Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from typing import TypeVar
from uuid import UUID

from fastapi import Request
from fastapi_users import BaseUserManager, UUIDIDMixin
from fastapi_users.exceptions import UserAlreadyExists, UserInactive, UserNotExists
from fastapi_users.schemas import BaseUserCreate
from fastapi_users_db_sqlalchemy import SQLAlchemyUserDatabase
from pydantic import SecretStr
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from sunisle.access.api_keys import revoke_api_keys
from sunisle.accounts.login_sessions import revoke_login_sessions
from sunisle.accounts.mail import MailKind
from sunisle.accounts.models import Role, User
from sunisle.accounts.services import get_account_services
from sunisle.context import Context
from sunisle.database import Database

T = TypeVar("T")

# Each Argon2 hash takes 64 MiB, so few run at once.
HASHING_THREADS = ThreadPoolExecutor(max_workers=2)


class UserCreate(BaseUserCreate):
    role: Role


class UserManager(UUIDIDMixin, BaseUserManager[User, UUID]):
    def __init__(self, session: AsyncSession, secret_key: SecretStr) -> None:
        super().__init__(SQLAlchemyUserDatabase(session, User))
        self.session = session
        self.verification_token_secret = secret_key
        self.reset_password_token_secret = secret_key

    async def on_after_request_verify(
        self, user: User, token: str, request: Request | None = None
    ) -> None:
        await enqueue_mail(request, MailKind.VERIFICATION, user, token)

    async def on_after_forgot_password(
        self, user: User, token: str, request: Request | None = None
    ) -> None:
        await enqueue_mail(request, MailKind.PASSWORD_RESET, user, token)

    async def on_after_reset_password(self, user: User, request: Request | None = None) -> None:
        await revoke_login_sessions(self.session, user_id=user.id)
        # The reset link proves control of the mailbox, as a verification link does.
        await self.user_db.update(user, {"is_verified": True})

    async def on_before_delete(self, user: User, request: Request | None = None) -> None:
        # The cascade would delete the keys too, but without notifying the API processes.
        await revoke_api_keys(self.session, user_id=user.id)

    async def register_developer(self, request: Request, *, email: str, password: str) -> None:
        """Mails one link in either case, so the caller cannot learn whether `email` was taken."""
        try:
            user = await self.create(
                UserCreate(email=email, password=password, role=Role.DEVELOPER)
            )
        # Of two simultaneous registrations, the second fails on the unique index.
        except (UserAlreadyExists, IntegrityError):
            await self.session.rollback()
            await self.send_reset_link(request, email=email)
        else:
            await self.request_verify(user, request)

    async def send_reset_link(self, request: Request, *, email: str) -> None:
        with suppress(UserNotExists, UserInactive):
            await self.forgot_password(await self.get_by_email(email), request)

    async def create_verified_user(self, *, email: str, password: str, role: Role) -> User:
        return await self.create(
            UserCreate(email=email, password=password, role=role, is_verified=True)
        )


def run_with_user_manager(context: Context, operation: Callable[[UserManager], Awaitable[T]]) -> T:
    """Runs `operation` on a new event loop, which needs database connections of its own."""

    async def run_operation() -> T:
        database = Database(context.settings.sqlalchemy_url)
        try:
            async with database.async_sessions() as session:
                return await operation(UserManager(session, context.settings.secret_key))
        finally:
            await database.close()

    return asyncio.run(run_operation())


async def run_in_hashing_thread(
    context: Context, operation: Callable[[UserManager], Awaitable[T]]
) -> T:
    """fastapi-users hashes inside its coroutines, which would stall every other request."""
    return await asyncio.wrap_future(
        HASHING_THREADS.submit(run_with_user_manager, context, operation)
    )


async def enqueue_mail(request: Request | None, kind: MailKind, user: User, token: str) -> None:
    if request is None:
        raise ValueError("request is required to select the language of the mail")
    services = await get_account_services(request)
    await services.mail_queue.enqueue(request, kind, email=user.email, token=token)
