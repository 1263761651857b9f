from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated
from urllib.parse import urlencode

from celery import Celery
from fastapi import Depends, Request
from kombu.exceptions import OperationalError
from limits.aio.strategies import FixedWindowRateLimiter
from starlette.concurrency import run_in_threadpool

from sunisle.access.rate_limiter import RateLimiter, get_client_address
from sunisle.accounts.mail import MailKind
from sunisle.accounts.settings import AccountSettings
from sunisle.accounts.tasks import SEND_MAIL_TASK
from sunisle.clock import Clock
from sunisle.context import Context
from sunisle.task_queue import create_task_queue
from sunisle.website.routing import ErrorPage, PageError
from sunisle.website.session import select_language


@dataclass(frozen=True)
class AttemptLimit:
    """Limits an action by client address and by the email address that it targets."""

    address_limiter: RateLimiter
    email_limiter: RateLimiter
    clock: Clock

    async def enforce(self, request: Request, *, email: str) -> None:
        timestamp = self.clock().timestamp()
        retry_after_seconds = await self.address_limiter.count_request(
            get_client_address(request.scope), timestamp=timestamp
        ) or await self.email_limiter.count_request(email, timestamp=timestamp)
        if retry_after_seconds is not None:
            headers = {"Retry-After": str(retry_after_seconds)}
            raise PageError(ErrorPage.TOO_MANY_ATTEMPTS, headers=headers)


@dataclass(frozen=True)
class MailQueue:
    task_queue: Celery
    public_url: str | None

    def require_origin(self) -> str:
        if self.public_url is None:
            raise PageError(ErrorPage.MAIL_UNAVAILABLE)
        return self.public_url.rstrip("/")

    async def enqueue(self, request: Request, kind: MailKind, *, email: str, token: str) -> None:
        arguments = {
            "kind": kind.name,
            "recipient": email,
            "url": f"{self.require_origin()}{kind.value}?{urlencode({'token': token})}",
            "language": select_language(request).value,
        }
        try:
            # Celery logs `kwargsrepr` in place of the arguments, which hold the token.
            await run_in_threadpool(
                self.task_queue.send_task, SEND_MAIL_TASK, kwargs=arguments, kwargsrepr=kind.name
            )
        except OperationalError as error:
            raise PageError(ErrorPage.MAIL_UNAVAILABLE) from error


@dataclass(frozen=True)
class AccountServices:
    settings: AccountSettings
    mail_queue: MailQueue
    login_limit: AttemptLimit
    mail_limit: AttemptLimit


def create_account_services(
    context: Context, settings: AccountSettings, shared_limiter: FixedWindowRateLimiter | None
) -> AccountServices:
    def create_attempt_limit(
        name: str, *, per_address: int, per_email: int, window: timedelta
    ) -> AttemptLimit:
        address_limiter, email_limiter = (
            RateLimiter(
                f"{name}_{scope}", limit=limit, window=window, shared_limiter=shared_limiter
            )
            for scope, limit in (("address", per_address), ("email", per_email))
        )
        return AttemptLimit(address_limiter, email_limiter, context.clock)

    return AccountServices(
        settings=settings,
        mail_queue=MailQueue(create_task_queue(context.settings), settings.public_url),
        login_limit=create_attempt_limit(
            "login", per_address=60, per_email=20, window=timedelta(minutes=10)
        ),
        mail_limit=create_attempt_limit(
            "mail", per_address=20, per_email=5, window=timedelta(hours=1)
        ),
    )


async def get_account_services(request: Request) -> AccountServices:
    services: AccountServices = request.app.state.account_services
    return services


RequestServices = Annotated[AccountServices, Depends(get_account_services)]
