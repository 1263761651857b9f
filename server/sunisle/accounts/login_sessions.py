from datetime import timedelta
from uuid import UUID

from fastapi import Response
from fastapi_users.authentication import CookieTransport
from fastapi_users.authentication.strategy.db import DatabaseStrategy
from fastapi_users_db_sqlalchemy.access_token import SQLAlchemyAccessTokenDatabase
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sunisle.accounts.models import LoginSession, User
from sunisle.accounts.settings import AccountSettings

LOGIN_COOKIE_NAME = "sunisle_login"
LOGIN_LIFETIME = timedelta(days=14)
IS_EXPIRED = LoginSession.created_at < func.now() - LOGIN_LIFETIME

LoginStrategy = DatabaseStrategy[User, UUID, LoginSession]


def create_login_strategy(session: AsyncSession) -> LoginStrategy:
    return DatabaseStrategy(
        SQLAlchemyAccessTokenDatabase(session, LoginSession), int(LOGIN_LIFETIME.total_seconds())
    )


def create_cookie_transport(settings: AccountSettings) -> CookieTransport:
    return CookieTransport(
        cookie_name=LOGIN_COOKIE_NAME,
        cookie_max_age=int(LOGIN_LIFETIME.total_seconds()),
        cookie_secure=settings.uses_secure_cookies,
    )


async def start_login_session(
    session: AsyncSession, settings: AccountSettings, *, user: User, response: Response
) -> None:
    await session.execute(delete(LoginSession).where(IS_EXPIRED))
    token = await create_login_strategy(session).write_token(user)
    copy_cookie(await create_cookie_transport(settings).get_login_response(token), response)


async def end_login_session(
    session: AsyncSession, settings: AccountSettings, *, user: User, token: str, response: Response
) -> None:
    await create_login_strategy(session).destroy_token(token, user)
    copy_cookie(await create_cookie_transport(settings).get_logout_response(), response)


def copy_cookie(source: Response, destination: Response) -> None:
    """fastapi-users answers 204, where a form needs a redirect with the same cookie."""
    destination.headers.append("set-cookie", source.headers["set-cookie"])


async def count_login_sessions(session: AsyncSession, *, user_id: UUID) -> int:
    query = select(func.count()).where(LoginSession.user_id == user_id, ~IS_EXPIRED)
    return (await session.execute(query)).scalar_one()


async def revoke_login_sessions(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(delete(LoginSession).where(LoginSession.user_id == user_id))
    await session.commit()
