from typing import NamedTuple

from fastapi import Request, Response
from zlib_ng import zlib_ng

GZIP_WINDOW_BITS = 31
COMPRESSION_LEVEL = 5


class CompressedJson(NamedTuple):
    body: bytes
    etag: str


def compress_json(document: bytes) -> CompressedJson:
    body = zlib_ng.compress(document, COMPRESSION_LEVEL, GZIP_WINDOW_BITS)
    # The tag is weak because it stands for the compressed and the plain body alike.
    return CompressedJson(body, f'W/"{len(document):x}-{zlib_ng.crc32(document):08x}"')


def create_response(request: Request, document: CompressedJson) -> Response:
    # `no-cache` lets a client store the body, provided that it revalidates with the ETag.
    headers = {"etag": document.etag, "cache-control": "no-cache", "vary": "Accept-Encoding"}
    if document.etag.removeprefix("W/") in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("accept-encoding", ""):
        headers["content-encoding"] = "gzip"
        return Response(document.body, headers=headers, media_type="application/json")
    body = zlib_ng.decompress(document.body, GZIP_WINDOW_BITS)
    return Response(body, headers=headers, media_type="application/json")
