from pathlib import Path

import httpx

DOWNLOAD_TIMEOUT_SECONDS = 60


class SourceError(Exception):
    pass


def read_source(source: str, *, max_bytes: int) -> bytes:
    """Reads an operator's file path or HTTP(S) URL, and refuses more than `max_bytes`."""
    try:
        if source.startswith(("http://", "https://")):
            content = download_prefix(source, max_bytes + 1)
        else:
            with Path(source).open("rb") as file:
                content = file.read(max_bytes + 1)
    except (OSError, httpx.HTTPError, httpx.InvalidURL) as error:
        raise SourceError(f"cannot read {source}: {error}") from error
    if len(content) > max_bytes:
        raise SourceError(f"{source} exceeds the limit of {max_bytes:,} bytes")
    return content


def download_prefix(url: str, byte_count: int) -> bytes:
    content = bytearray()
    with httpx.stream(
        "GET", url, follow_redirects=True, timeout=DOWNLOAD_TIMEOUT_SECONDS
    ) as response:
        for chunk in response.raise_for_status().iter_bytes():
            content += chunk
            if len(content) >= byte_count:
                break
    return bytes(content)
