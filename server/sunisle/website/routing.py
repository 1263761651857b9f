import logging
from collections.abc import Callable, Coroutine
from enum import Enum
from typing import Any
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from sqlalchemy.exc import OperationalError

from sunisle.website.rendering import redirect_to, render_page
from sunisle.website.session import has_valid_csrf_token

MAX_FORM_BYTES = 64 * 1024
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' data: blob:; style-src 'self' 'unsafe-inline'; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    # Not no-store, with which the Back button loses what was typed into a form.
    "Cache-Control": "private, no-cache",
    # The URLs of verification and reset pages hold tokens.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

logger = logging.getLogger(__name__)


class ErrorPage(Enum):
    """Each value is the key of the page's text under `errors`, and its status code."""

    INVALID_LINK = ("invalid_link", 400)
    EXPIRED_FORM = ("expired_form", 403)
    EDITORS_ONLY = ("editors_only", 403)
    NOT_FOUND = ("not_found", 404)
    TOO_LARGE = ("too_large", 413)
    TOO_MANY_ATTEMPTS = ("too_many_attempts", 429)
    MAIL_UNAVAILABLE = ("mail_unavailable", 503)
    DATABASE_UNAVAILABLE = ("database_unavailable", 503)


class PageError(Exception):
    def __init__(
        self, page: ErrorPage, *, action_path: str = "/", headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(page.name)
        self.page = page
        self.action_path = action_path
        self.headers = headers or {}

    def to_response(self, request: Request) -> Response:
        code, status_code = self.page.value
        response = render_page(
            request, "error.html", status_code=status_code, code=code, action_path=self.action_path
        )
        response.headers.update(self.headers)
        return response


class LoginRequiredError(Exception):
    pass


class PageRoute(APIRoute):
    """Answers errors with a page instead of JSON, and adds the security headers."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                response = await handle_request(request)
            except LoginRequiredError:
                response = redirect_to_login(request)
            except PageError as error:
                response = error.to_response(request)
            except RequestValidationError:
                response = PageError(ErrorPage.NOT_FOUND).to_response(request)
            except OperationalError as error:
                logger.error("Database request failed: %s", error.orig)
                response = PageError(ErrorPage.DATABASE_UNAVAILABLE).to_response(request)
            finally:
                await request.close()
            for name, value in PAGE_HEADERS.items():
                response.headers.setdefault(name, value)
            return response

        return handle_page_request


def redirect_to_login(request: Request) -> Response:
    query = f"?{urlencode({'next': request.url.path})}" if request.method == "GET" else ""
    return redirect_to(request, f"/account/login{query}")


async def require_csrf_token(request: Request) -> None:
    if request.method == "POST" and not await has_valid_csrf_token(request):
        raise PageError(ErrorPage.EXPIRED_FORM)


def create_page_router(
    prefix: str = "", *, authenticate: Callable[..., object], max_body_size: int = MAX_FORM_BYTES
) -> APIRouter:
    """`authenticate` runs first, so a refused request is answered before its body is read."""
    return APIRouter(
        prefix=prefix,
        route_class=PageRoute,
        dependencies=[Depends(authenticate), Depends(require_csrf_token)],
        include_in_schema=False,
        max_body_size=max_body_size,
    )
