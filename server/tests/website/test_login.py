from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event

import pytest
from fastapi_users.password import PasswordHelper
from sqlalchemy import func, update

from sunisle.accounts.models import LoginSession, Role
from tests.website.support import PASSWORD, get_errors


@pytest.mark.parametrize(
    ("role", "expected_path"), [(Role.DEVELOPER, "/keys"), (Role.EDITOR, "/console/articles")]
)
def test_login_opens_the_first_page_of_the_role(browser, create_user, role, expected_path):
    create_user("user@example.com", role)

    assert browser.log_in("user@example.com").url.path == expected_path


@pytest.mark.parametrize(
    ("email", "password"), [("user@example.com", "wrong"), ("unknown@example.com", PASSWORD)]
)
def test_wrong_credentials_get_one_message(browser, create_user, email, password):
    create_user("user@example.com")

    assert get_errors(browser.log_in(email, password)) == [
        "That email and password don’t match, or the email isn’t confirmed yet."
    ]


def test_login_returns_to_the_requested_page(browser, create_user):
    create_user("editor@example.com", Role.EDITOR)
    login_url = browser.get("/console/feeds").url

    response = browser.submit(login_url, {"email": "editor@example.com", "password": PASSWORD})

    assert response.url.path == "/console/feeds"


@pytest.mark.parametrize("target", ["https://example.org", "//example.org", "/\\example.org"])
def test_login_never_redirects_to_another_site(browser, create_user, target):
    create_user("user@example.com")

    response = browser.log_in("user@example.com", params={"next": target}, follow_redirects=False)

    assert response.headers["location"] == "/keys"


def test_cookies_are_http_only_same_site_and_secure(browser, create_user):
    create_user("user@example.com")

    response = browser.log_in("user@example.com", follow_redirects=False)

    cookies = response.headers.get_list("set-cookie")
    assert len(cookies) == 2
    for cookie in cookies:
        assert {"httponly", "samesite=lax", "secure"} <= set(cookie.lower().split("; "))


def test_logout_revokes_the_session_on_the_server(developer):
    login_token = developer.client.cookies["sunisle_login"]

    developer.post("/account/logout")

    developer.client.cookies["sunisle_login"] = login_token
    assert not developer.is_logged_in


def test_logout_everywhere_revokes_other_sessions(developer):
    earlier_token = developer.client.cookies["sunisle_login"]
    developer.log_in("developer@example.com")

    developer.post("/account/logout-everywhere")

    developer.client.cookies["sunisle_login"] = earlier_token
    assert not developer.is_logged_in


@pytest.mark.parametrize(("age_days", "expected"), [(13, True), (15, False)])
def test_session_lasts_14_days(developer, session, age_days, expected):
    session.execute(update(LoginSession).values(created_at=func.now() - timedelta(days=age_days)))
    session.commit()

    assert developer.is_logged_in is expected


def test_api_answers_while_a_password_is_being_hashed(browser, monkeypatch):
    hashing_started, api_answered = Event(), Event()
    wait_results = []

    def wait_for_api(_helper, _password):
        hashing_started.set()
        wait_results.append(api_answered.wait(timeout=10))

    monkeypatch.setattr(PasswordHelper, "hash", wait_for_api)

    with ThreadPoolExecutor() as executor:
        executor.submit(browser.log_in, "unknown@example.com")
        hashing_started.wait(timeout=10)
        browser.get("/healthz")
        api_answered.set()

    assert wait_results == [True]


def test_21st_login_attempt_is_refused_with_retry_after(browser, create_user):
    create_user("user@example.com")
    for _ in range(20):
        browser.log_in("user@example.com", "wrong")

    response = browser.log_in("user@example.com")

    assert (response.status_code, response.headers["retry-after"]) == (429, "600")
