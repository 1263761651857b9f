import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event, select, text

from sunisle.accounts.models import ApiKey
from sunisle.context import Context
from sunisle.main import create_app
from tests.support import wait_until
from tests.website.support import MARKUP, find_injected_elements, get_errors, get_texts


@pytest.fixture(autouse=True)
def low_limits(account_environment, monkeypatch):
    monkeypatch.setenv("RATE_LIMIT_PER_MINUTE", "2")
    monkeypatch.setenv("API_KEY_RATE_LIMIT_PER_MINUTE", "50")


def call_api(client, key=""):
    return client.get("/articles", headers={"X-API-Key": key})


@pytest.fixture
def key(developer, clock):
    """A key that the API process has loaded, with its whole limit left."""
    key = developer.create_key()
    wait_until(lambda: call_api(developer, key).status_code == 200)
    clock.advance(minutes=1)
    return key


def test_key_is_shown_once(developer, key):
    assert key not in developer.get("/keys").text


def test_page_with_a_new_key_is_not_cached(developer):
    response = developer.submit("/keys", {"name": "Weather clock"})

    assert response.headers["cache-control"] == "no-store"


def test_key_is_not_stored(key, session):
    stored_row = session.scalars(text("SELECT api_keys::text FROM api_keys")).one()

    assert key[12:] not in stored_row
    assert key[12:].encode().hex() not in stored_row


def test_request_over_the_address_limit_gets_429(client, clock):
    clock.advance(seconds=15)

    response = [call_api(client) for _ in range(3)][-1]

    assert response.status_code == 429
    assert response.headers["retry-after"] == "45"
    assert response.json()["code"] == "rate_limited"


def test_browser_scripts_can_read_a_429(client):
    response = [call_api(client) for _ in range(3)][-1]

    assert response.headers["access-control-allow-origin"] == "*"


def test_key_raises_the_limit(client, key):
    status_codes = [call_api(client, key).status_code for _ in range(51)]

    assert status_codes == [200] * 50 + [429]


def test_keys_of_one_account_share_a_limit(developer, key):
    for _ in range(50):
        call_api(developer, key)

    second_key = developer.create_key("Second project")

    wait_until(lambda: call_api(developer, second_key).status_code != 401)
    assert call_api(developer, second_key).status_code == 429


def test_unknown_key_gets_401(client):
    response = call_api(client, "sunisle_unknown")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_api_key")


def test_revocation_reaches_another_api_process(developer, key, settings, session):
    with TestClient(create_app(Context(settings))) as other_client:
        assert call_api(other_client, key).status_code == 200

        developer.post(f"/keys/{session.scalar(select(ApiKey.id))}/revoke")

        assert wait_until(lambda: call_api(other_client, key).status_code == 401)


def test_weather_request_with_a_key_runs_no_query(client, key, context):
    statements = []
    for engine in (context.database.engine, context.database.async_engine.sync_engine):
        event.listen(engine, "before_execute", lambda *arguments: statements.append(arguments[1]))

    client.get("/weather?lat=25.03&lon=121.54", headers={"X-API-Key": key})

    assert statements == []


def test_key_of_another_account_cannot_be_revoked(browser, key, create_user, session):
    key_id = session.scalar(select(ApiKey.id))
    create_user("other@example.com")
    browser.log_in("other@example.com")

    browser.post(f"/keys/{key_id}/revoke")

    assert session.scalars(select(ApiKey.id)).all() == [key_id]


def test_unverified_developer_cannot_create_a_key(browser, session):
    browser.register("new@example.com")
    browser.log_in("new@example.com")

    browser.submit("/keys", {"name": "Weather clock"})

    assert session.scalars(select(ApiKey)).all() == []


def test_11th_key_is_refused(developer):
    for index in range(10):
        developer.create_key(f"Project {index}")

    response = developer.submit("/keys", {"name": "Project 10"})

    assert get_errors(response) == [
        "You have reached the key limit. Revoke a key to create another."
    ]


def test_resubmitted_form_creates_no_second_key(developer):
    developer.create_key("Weather clock")

    response = developer.submit("/keys", {"name": "Weather clock"})

    assert get_errors(response) == ["You already have a key with this name."]


def test_markup_in_a_key_name_stays_text(developer):
    developer.create_key(MARKUP[:27])

    response = developer.get("/keys")

    assert get_texts(response, ".list h3") == ['"><script>alert(1)</script>']
    assert find_injected_elements(response) == []
