from datetime import timedelta

from limits.aio.strategies import FixedWindowRateLimiter
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sunisle.access.api_keys import API_KEY_HEADER, ApiKeyIndex
from sunisle.access.errors import InvalidApiKeyError, RateLimitedError
from sunisle.access.rate_limiter import RateLimiter, get_client_address
from sunisle.accounts.settings import AccountSettings
from sunisle.clock import Clock
from sunisle.errors import SunisleError

RATE_LIMITED_PATH_PREFIXES = (
    "/weather",
    "/warnings",
    "/forecast-points",
    "/medical",
    "/articles",
    "/stations",
)
# /media sets its own CORS header.
PUBLIC_PATH_PREFIXES = (*RATE_LIMITED_PATH_PREFIXES, "/openapi.json")

RAW_API_KEY_HEADER = API_KEY_HEADER.lower().encode()
# Sent with or without an Origin header, so that a cached response is valid for every caller.
CORS_HEADERS = ((b"access-control-allow-origin", b"*"), (b"access-control-expose-headers", b"*"))
PREFLIGHT_HEADERS = {
    "Access-Control-Allow-Methods": "GET, HEAD",
    "Access-Control-Allow-Headers": "*",
    "Access-Control-Max-Age": "86400",
}


class PublicApiMiddleware:
    """Applies CORS, API keys and rate limits to the public read routes, and to no others."""

    def __init__(
        self,
        app: ASGIApp,
        settings: AccountSettings,
        clock: Clock,
        api_key_index: ApiKeyIndex,
        shared_limiter: FixedWindowRateLimiter | None,
    ) -> None:
        self.app = app
        self.clock = clock
        self.api_key_index = api_key_index
        self.address_limiter = RateLimiter(
            "address",
            limit=settings.rate_limit_per_minute,
            window=timedelta(minutes=1),
            shared_limiter=shared_limiter,
        )
        self.developer_limiter = RateLimiter(
            "developer",
            limit=settings.api_key_rate_limit_per_minute,
            window=timedelta(minutes=1),
            shared_limiter=shared_limiter,
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or not scope["path"].startswith(PUBLIC_PATH_PREFIXES):
            await self.app(scope, receive, send)
            return

        async def send_with_cors_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                # A new list, because a route can reuse one response for many requests.
                message["headers"] = [*message["headers"], *CORS_HEADERS]
            await send(message)

        responder = self.app
        if scope["method"] == "OPTIONS" and is_preflight_request(scope):
            responder = Response(status_code=204, headers=PREFLIGHT_HEADERS)
        elif scope["path"].startswith(RATE_LIMITED_PATH_PREFIXES):
            error = await self.check_access(scope)
            if error is not None:
                responder = error.to_response()
        await responder(scope, receive, send_with_cors_headers)

    async def check_access(self, scope: Scope) -> SunisleError | None:
        key = dict(scope["headers"]).get(RAW_API_KEY_HEADER)
        if not key:
            limiter, client = self.address_limiter, get_client_address(scope)
        elif user_id := self.api_key_index.find_user_id(key):
            limiter, client = self.developer_limiter, user_id
        else:
            return InvalidApiKeyError()
        retry_after_seconds = await limiter.count_request(
            client, timestamp=self.clock().timestamp()
        )
        return None if retry_after_seconds is None else RateLimitedError(retry_after_seconds)


def is_preflight_request(scope: Scope) -> bool:
    return b"access-control-request-method" in dict(scope["headers"])
