"""State of one browser, in a signed cookie: language, CSRF token and flash message."""

import secrets
from datetime import timedelta

from fastapi import Request
from starlette.middleware.sessions import SessionMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from sunisle.access.middleware import PUBLIC_PATH_PREFIXES
from sunisle.language import Language, negotiate_language

BROWSER_COOKIE_LIFETIME = timedelta(days=365)
CSRF_TOKEN_KEY = "csrf_token"


def is_page_request(scope: Scope) -> bool:
    return scope["type"] == "http" and not scope["path"].startswith(PUBLIC_PATH_PREFIXES)


class PageSessionMiddleware:
    """Starlette's sessions, bypassed on the public API, which uses no cookies."""

    def __init__(self, app: ASGIApp, secret_key: str, https_only: bool) -> None:
        self.app = app
        self.session_app = SessionMiddleware(
            app,
            secret_key,
            session_cookie="sunisle_browser",
            max_age=int(BROWSER_COOKIE_LIFETIME.total_seconds()),
            https_only=https_only,
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await (self.session_app if is_page_request(scope) else self.app)(scope, receive, send)


def select_language(request: Request) -> Language:
    """A `language` query parameter is remembered and overrides Accept-Language."""
    if request.query_params.get("language") in list(Language):
        request.session["language"] = request.query_params["language"]
    return negotiate_language(
        request.session.get("language") or request.headers.get("accept-language", "")
    )


def get_csrf_token(request: Request) -> str:
    token: str = request.session.setdefault(CSRF_TOKEN_KEY, secrets.token_urlsafe())
    return token


def discard_csrf_token(request: Request) -> None:
    request.session.pop(CSRF_TOKEN_KEY, None)


async def has_valid_csrf_token(request: Request) -> bool:
    submitted_token = str((await request.form()).get(CSRF_TOKEN_KEY))
    return secrets.compare_digest(submitted_token.encode(), get_csrf_token(request).encode())


def set_flash_message(request: Request, message_key: str) -> None:
    request.session["flash_message"] = message_key


def pop_flash_message(request: Request) -> str | None:
    message_key: str | None = request.session.pop("flash_message", None)
    return message_key
