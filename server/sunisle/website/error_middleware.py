from fastapi import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sunisle.website.routing import PAGE_HEADERS, ErrorPage, PageError
from sunisle.website.session import is_page_request


class ErrorPageMiddleware:
    """Replaces the 404 and 413 responses that Starlette sends without running a page's route."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if not is_page_request(scope):
            await self.app(scope, receive, send)
            return
        request = Request(scope)
        page: ErrorPage | None = None

        async def send_unless_replaced(message: Message) -> None:
            nonlocal page
            if message["type"] == "http.response.start":
                page = select_error_page(request, message)
            if page is None:
                await send(message)

        await self.app(scope, receive, send_unless_replaced)
        if page is not None:
            await PageError(page, headers=PAGE_HEADERS).to_response(request)(scope, receive, send)


def select_error_page(request: Request, response_start: Message) -> ErrorPage | None:
    if response_start["status"] == 413:
        return ErrorPage.TOO_LARGE
    accepts_html = "text/html" in request.headers.get("accept", "")
    return ErrorPage.NOT_FOUND if response_start["status"] == 404 and accepts_html else None
