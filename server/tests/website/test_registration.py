import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from sunisle.accounts.models import Role, User
from sunisle.accounts.users import UserManager
from sunisle.main import create_app
from tests.website.support import PASSWORD, Browser, get_errors, get_texts


def test_registration_asks_for_verification(browser):
    response = browser.register("new@example.com")

    assert get_texts(response, "h1") == ["Check your email"]


def test_registration_ignores_submitted_privileges(browser, session):
    browser.register("new@example.com", role="editor", is_verified="true", is_superuser="true")

    user = session.scalars(select(User)).one()
    assert (user.role, user.is_verified, user.is_superuser) == (Role.DEVELOPER, False, False)


def test_verified_developer_can_log_in(browser, mailbox):
    browser.register("new@example.com")
    browser.get(mailbox.get_latest_link())

    assert get_texts(browser.log_in("new@example.com"), "h1") == ["API keys"]


def test_unverified_developer_cannot_log_in(browser):
    browser.register("new@example.com")

    browser.log_in("new@example.com")

    assert not browser.is_logged_in


def test_verification_link_can_be_opened_twice(browser, mailbox):
    browser.register("new@example.com")
    browser.get(mailbox.get_latest_link())

    response = browser.get(mailbox.get_latest_link())

    assert get_texts(response, "[role=status]") == ["Your email is confirmed."]


def test_expired_verification_link_is_refused(browser, mailbox, monkeypatch):
    monkeypatch.setattr(UserManager, "verification_token_lifetime_seconds", -1)
    browser.register("new@example.com")

    response = browser.get(mailbox.get_latest_link())

    assert get_texts(response, "h1") == ["This link no longer works"]


def test_second_registration_sends_a_link_that_verifies(browser, mailbox):
    browser.register("new@example.com")
    browser.register("new@example.com")
    browser.submit(mailbox.get_latest_link(), {"password": PASSWORD})

    browser.log_in("new@example.com")

    assert browser.is_logged_in


def test_mail_link_ignores_the_host_header(browser, mailbox):
    browser.client.base_url = "https://other.example.org"

    browser.register("new@example.com")

    assert mailbox.get_latest_link().startswith("https://sunisle.example.com/account/verify?token=")


def test_mail_uses_the_language_of_the_page(browser, mailbox):
    browser.get("/?language=zh-TW")

    browser.register("new@example.com")

    assert mailbox.receive_messages()[0].subject == "請驗證你的晴嶼帳號"


@pytest.mark.parametrize("email", [" New@Example.COM ", "ｎｅｗ＠ｅｘａｍｐｌｅ．ｃｏｍ"])
def test_email_is_normalized(browser, session, email):
    browser.register(email)

    assert session.scalars(select(User.email)).all() == ["new@example.com"]


@pytest.mark.parametrize("email", ["new", "new@example.com\nBcc: other@example.com"])
def test_invalid_email_is_refused(browser, email):
    assert get_errors(browser.register(email)) == ["Enter an address like name@example.com."]


@pytest.mark.parametrize("length", [11, 129])
def test_password_of_invalid_length_is_refused(browser, length):
    response = browser.register("new@example.com", "x" * length)

    assert get_errors(response) == ["Use 12 to 128 characters."]


def test_registered_email_gets_the_same_page_as_a_new_one(browser):
    new_response = browser.register("user@example.com")

    repeated_response = browser.register("user@example.com")

    assert (repeated_response.status_code, repeated_response.text) == (200, new_response.text)


def test_registering_a_taken_email_keeps_its_password(browser, create_user):
    create_user("taken@example.com")
    browser.register("Taken@example.com", "a different passphrase")

    browser.log_in("taken@example.com")

    assert browser.is_logged_in


def test_registration_without_a_public_url_creates_no_account(context, session, monkeypatch):
    monkeypatch.delenv("PUBLIC_URL")

    with TestClient(create_app(context)) as client:
        response = Browser(client).register("new@example.com")

    assert response.status_code == 503
    assert session.scalars(select(User)).all() == []


def test_sixth_mail_to_one_recipient_in_an_hour_is_refused(browser):
    responses = [browser.register("new@example.com") for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]
