from typing import NamedTuple

from fastapi import Request, Response
from zlib_ng import zlib_ng

from sunisle.compression import compress_body, create_compressed_response


class CompressedJson(NamedTuple):
    body: bytes
    etag: str


def compress_json(document: bytes) -> CompressedJson:
    # The tag is weak because it stands for the compressed and the plain body alike.
    etag = f'W/"{len(document):x}-{zlib_ng.crc32(document):08x}"'
    return CompressedJson(compress_body(document), etag)


def create_conditional_response(request: Request, document: CompressedJson) -> Response:
    # `no-cache` lets a client store the body, provided that it revalidates with the ETag.
    headers = {"etag": document.etag, "cache-control": "no-cache", "vary": "Accept-Encoding"}
    if document.etag.removeprefix("W/") in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    return create_compressed_response(request, document.body, headers)
