from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from limits.aio.strategies import FixedWindowRateLimiter

from sunisle.access.api_keys import API_KEYS_CHANNEL, ApiKeyIndex
from sunisle.access.middleware import PublicApiMiddleware
from sunisle.accounts.settings import AccountSettings
from sunisle.context import Context
from sunisle.listener import subscribe


def install_access_control(
    app: FastAPI,
    context: Context,
    settings: AccountSettings,
    shared_limiter: FixedWindowRateLimiter | None,
) -> None:
    api_key_index = ApiKeyIndex(context.database)

    @asynccontextmanager
    async def synchronize_api_keys(_app: FastAPI) -> AsyncIterator[None]:
        async with subscribe(context, API_KEYS_CHANNEL, api_key_index.reload):
            yield

    app.include_router(APIRouter(lifespan=synchronize_api_keys))
    app.add_middleware(
        PublicApiMiddleware,
        settings=settings,
        clock=context.clock,
        api_key_index=api_key_index,
        shared_limiter=shared_limiter,
    )
