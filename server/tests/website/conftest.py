from functools import cache

import pytest
from fastapi_users.password import PasswordHelper

from sunisle.accounts.models import Role, User
from sunisle.accounts.settings import AccountSettings
from tests.website.support import PASSWORD, PUBLIC_URL, Browser, Mailbox


@cache
def hash_test_password():
    return PasswordHelper().hash(PASSWORD)


@pytest.fixture(autouse=True)
def account_environment(monkeypatch):
    for name in AccountSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("PUBLIC_URL", PUBLIC_URL)


@pytest.fixture
def browser(client):
    return Browser(client)


@pytest.fixture
def create_user(session):
    def create(email, role=Role.DEVELOPER, is_verified=True):
        user = User(
            email=email, hashed_password=hash_test_password(), role=role, is_verified=is_verified
        )
        session.add(user)
        session.commit()
        return user

    return create


@pytest.fixture
def developer(browser, create_user):
    """A browser in which a verified developer is logged in."""
    create_user("developer@example.com")
    browser.log_in("developer@example.com")
    return browser


@pytest.fixture
def editor(browser, create_user):
    """A browser in which an editor is logged in."""
    create_user("editor@example.com", Role.EDITOR)
    browser.log_in("editor@example.com")
    return browser


@pytest.fixture
def mailbox(context):
    return Mailbox(context)
