import ssl
import time
from collections.abc import Mapping
from functools import cache
from typing import Self

import httpx
from tenacity import Retrying, retry_if_exception_type, stop_after_attempt, wait_random_exponential

from sunisle.config import Settings
from sunisle.providers.errors import ProviderError, TransientProviderError

MAX_RESPONSE_BYTES = 48 * 1024 * 1024
MAX_ATTEMPTS = 3
SOCKET_TIMEOUT = httpx.Timeout(15, connect=5)
MAX_DOWNLOAD_SECONDS = 120


@cache
def create_ssl_context() -> ssl.SSLContext:
    context = httpx.create_ssl_context()
    # CWA's root certificate has no Subject Key Identifier, which the strict mode of Python 3.13
    # rejects. The chain and the host name are still verified.
    context.verify_flags &= ~ssl.VERIFY_X509_STRICT
    return context


class ProviderClient:
    """Downloads datasets from CWA and MOENV. Every failure is a `ProviderError`."""

    def __init__(
        self,
        settings: Settings,
        transport: httpx.BaseTransport | None,
        *,
        max_attempts: int = MAX_ATTEMPTS,
    ) -> None:
        self._max_attempts = max_attempts
        self._settings = settings
        self._http = httpx.Client(
            transport=transport,
            verify=create_ssl_context(),
            timeout=SOCKET_TIMEOUT,
            follow_redirects=True,
        )

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self._http.close()

    def fetch_cwa_rest(self, dataset_id: str, params: Mapping[str, str] | None = None) -> bytes:
        request = self._http.build_request(
            "GET",
            httpx.URL(self._settings.cwa_base_url).join(f"/api/v1/rest/datastore/{dataset_id}"),
            params=params,
            headers={"Authorization": self._settings.cwa_api_key.get_secret_value()},
        )
        return self._download(request)

    def fetch_cwa_file(self, dataset_id: str) -> bytes:
        # This API takes the key only in the query, which the redirect to storage does not repeat.
        request = self._http.build_request(
            "GET",
            httpx.URL(self._settings.cwa_base_url).join(f"/fileapi/v1/opendataapi/{dataset_id}"),
            params={
                "Authorization": self._settings.cwa_api_key.get_secret_value(),
                "downloadType": "WEB",
                "format": "JSON",
            },
        )
        return self._download(request)

    def fetch_moenv(self, dataset_id: str) -> bytes:
        if self._settings.moenv_api_key is None:
            raise ProviderError("MOENV_API_KEY is not set")
        request = self._http.build_request(
            "GET",
            httpx.URL(self._settings.moenv_base_url).join(f"/api/v2/{dataset_id}"),
            params={
                "api_key": self._settings.moenv_api_key.get_secret_value(),
                "format": "json",
                "limit": "1000",
            },
        )
        return self._download(request)

    def _download(self, request: httpx.Request) -> bytes:
        retrying = Retrying(
            retry=retry_if_exception_type(TransientProviderError),
            stop=stop_after_attempt(self._max_attempts),
            wait=wait_random_exponential(multiplier=0.25),
            reraise=True,
        )
        return retrying(self._download_once, request)

    def _download_once(self, request: httpx.Request) -> bytes:
        try:
            response = self._http.send(request, stream=True)
            try:
                return read_body(response)
            finally:
                response.close()
        except httpx.HTTPError as error:
            # The cause is dropped because it refers to the URL, and so to the key.
            raise TransientProviderError(f"Request failed: {type(error).__name__}") from None


def read_body(response: httpx.Response) -> bytes:
    if not response.is_success:
        error_type = TransientProviderError if response.is_server_error else ProviderError
        raise error_type(f"HTTP status {response.status_code}")
    deadline = time.monotonic() + MAX_DOWNLOAD_SECONDS
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise ProviderError(f"Response is larger than {MAX_RESPONSE_BYTES} bytes")
        if time.monotonic() > deadline:
            raise ProviderError(f"Download took longer than {MAX_DOWNLOAD_SECONDS} s")
    return bytes(body)
