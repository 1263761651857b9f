from collections.abc import Mapping

from fastapi import Request, Response
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send
from zlib_ng import zlib_ng

GZIP_WINDOW_BITS = 31
COMPRESSION_LEVEL = 5
# These routes cache their compressed bodies and answer with `create_compressed_response`.
PRECOMPRESSED_PATHS = frozenset({"/weather", "/forecast-points", "/warnings"})


def compress_body(document: bytes) -> bytes:
    body = zlib_ng.compress(document, COMPRESSION_LEVEL, GZIP_WINDOW_BITS)
    # zlib shrinks a 16 kB buffer in place. Caching that instead of a copy fragments the heap.
    return bytes(memoryview(body))


def create_compressed_response(
    request: Request, compressed_json: bytes, headers: Mapping[str, str]
) -> Response:
    headers = {**headers, "vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("accept-encoding", ""):
        body, headers = compressed_json, {**headers, "content-encoding": "gzip"}
    else:
        body = zlib_ng.decompress(compressed_json, GZIP_WINDOW_BITS)
    return Response(body, headers=headers, media_type="application/json")


class CompressionMiddleware:
    """Compresses responses, except those of `PRECOMPRESSED_PATHS`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.compressing_app = GZipMiddleware(app, compresslevel=6)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self.app if scope.get("path") in PRECOMPRESSED_PATHS else self.compressing_app
        await app(scope, receive, send)
