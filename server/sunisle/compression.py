from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send


class CompressionMiddleware:
    """Compresses responses, except those of routes that cache their compressed bodies."""

    def __init__(self, app: ASGIApp, precompressed_paths: frozenset[str]) -> None:
        self.app = app
        self.compressing_app = GZipMiddleware(app, compresslevel=6)
        self.precompressed_paths = precompressed_paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self.app if scope.get("path") in self.precompressed_paths else self.compressing_app
        await app(scope, receive, send)
