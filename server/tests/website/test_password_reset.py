import pytest

from tests.website.support import get_texts

NEW_PASSWORD = "a different passphrase"


@pytest.fixture
def reset_link(developer, mailbox):
    developer.submit("/account/forgot-password", {"email": "developer@example.com"})
    return mailbox.get_latest_link()


def test_new_password_logs_in(developer, reset_link):
    developer.submit(reset_link, {"password": NEW_PASSWORD})

    developer.log_in("developer@example.com", NEW_PASSWORD)

    assert developer.is_logged_in


def test_reset_revokes_existing_sessions(developer, reset_link):
    developer.submit(reset_link, {"password": NEW_PASSWORD})

    assert not developer.is_logged_in


def test_reset_link_works_once(developer, reset_link):
    developer.submit(reset_link, {"password": NEW_PASSWORD})

    response = developer.submit(reset_link, {"password": "yet another passphrase"})

    assert get_texts(response, "h1") == ["This link no longer works"]


def test_unknown_email_gets_the_usual_page_and_no_mail(browser, mailbox):
    response = browser.submit("/account/forgot-password", {"email": "unknown@example.com"})

    assert get_texts(response, "h1") == ["Check your email"]
    assert mailbox.receive_messages() == []


def test_21st_mail_request_from_one_address_is_refused(browser):
    status_codes = [
        browser.submit("/account/forgot-password", {"email": f"{index}@example.com"}).status_code
        for index in range(21)
    ]

    assert status_codes == [200] * 20 + [429]
