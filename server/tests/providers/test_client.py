import gzip
import logging
import ssl

import httpx
import pytest

from sunisle.logs import configure_logging
from sunisle.providers import client as client_module
from sunisle.providers.client import ProviderClient, create_ssl_context
from sunisle.providers.errors import ProviderError

DATASET_ID = "O-A0001-001"


@pytest.fixture
def provider_client(settings, provider):
    with ProviderClient(settings, provider) as provider_client:
        yield provider_client


def test_rest_request_has_the_key_in_a_header(provider_client, provider):
    provider.set_reply(DATASET_ID, {})

    provider_client.fetch_cwa_rest(DATASET_ID)

    (request,) = provider.requests
    assert request.url == "https://cwa.invalid/api/v1/rest/datastore/O-A0001-001"
    assert request.headers["Authorization"] == "test-cwa-key"


def test_redirect_to_storage_does_not_receive_the_key(provider_client, provider):
    location = "https://storage.invalid/file.json"
    provider.set_reply("F-D0047-095", httpx.Response(302, headers={"Location": location}))
    provider.set_reply("file.json", b"[]")

    provider_client.fetch_cwa_file("F-D0047-095")

    redirected = provider.requests[1]
    assert (redirected.url, redirected.headers.get("Authorization")) == (location, None)


def test_transient_failure_is_retried(provider_client, provider):
    replies = iter([httpx.Response(503), httpx.ReadTimeout("timed out"), b"[]"])
    provider.set_reply(DATASET_ID, lambda _: next(replies))

    assert provider_client.fetch_cwa_rest(DATASET_ID) == b"[]"


@pytest.mark.parametrize(("status_code", "expected_count"), [(500, 3), (401, 1), (429, 1)])
def test_attempts_are_bounded(provider_client, provider, status_code, expected_count):
    provider.set_reply(DATASET_ID, lambda _: httpx.Response(status_code))

    with pytest.raises(ProviderError, match=f"HTTP status {status_code}"):
        provider_client.fetch_cwa_rest(DATASET_ID)

    assert len(provider.requests) == expected_count


def test_endless_response_is_refused_at_the_size_limit(provider_client, provider):
    endless_body = iter(lambda: bytes(1024 * 1024), None)
    provider.set_reply(DATASET_ID, httpx.Response(200, content=endless_body))

    with pytest.raises(ProviderError, match="larger than 50331648 bytes"):
        provider_client.fetch_cwa_rest(DATASET_ID)


def test_size_limit_applies_after_decompression(provider_client, provider, monkeypatch):
    monkeypatch.setattr(client_module, "MAX_RESPONSE_BYTES", 1000)
    body = gzip.compress(bytes(2000))
    provider.set_reply(
        DATASET_ID, httpx.Response(200, content=body, headers={"Content-Encoding": "gzip"})
    )

    with pytest.raises(ProviderError, match="larger than 1000 bytes"):
        provider_client.fetch_cwa_rest(DATASET_ID)


def test_key_in_a_url_is_not_logged(provider_client, provider, caplog):
    configure_logging()
    caplog.set_level(logging.DEBUG)
    provider.set_reply("aqx_p_432", [])

    provider_client.fetch_moenv("aqx_p_432")

    assert "test-moenv-key" in str(provider.requests[0].url)
    assert "test-moenv-key" not in caplog.text


def test_key_in_a_url_is_not_in_the_error(provider_client, provider):
    provider.set_reply("aqx_p_432", lambda request: httpx.ConnectError(f"to {request.url}"))

    with pytest.raises(ProviderError, match=r"^Request failed: ConnectError$"):
        provider_client.fetch_moenv("aqx_p_432")


def test_tls_verifies_the_chain_and_the_host_name():
    context = create_ssl_context()

    assert (context.verify_mode, context.check_hostname) == (ssl.CERT_REQUIRED, True)
