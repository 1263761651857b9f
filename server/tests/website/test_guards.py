import re

import pytest
from fastapi.routing import iter_route_contexts
from sqlalchemy import select

from sunisle.accounts.models import ApiKey
from sunisle.accounts.setup import PAGE_ROUTERS
from tests.website.support import get_texts

PAGE_ROUTES = sorted(
    (method, re.sub(r"\{\w+\}", "example", route.path))
    for router in PAGE_ROUTERS
    for route in iter_route_contexts(router.routes)
    for method in route.methods
)
CONSOLE_ROUTES = [(method, path) for method, path in PAGE_ROUTES if path.startswith("/console")]
POST_PATHS = [path for method, path in PAGE_ROUTES if method == "POST"]


def send_request(browser, method, path):
    send = browser.post if method == "POST" else browser.get
    return send(path, follow_redirects=False)


@pytest.mark.parametrize(("method", "path"), CONSOLE_ROUTES)
def test_console_route_sends_anonymous_users_to_login(browser, method, path):
    response = send_request(browser, method, path)

    assert response.status_code == 303
    assert response.headers["location"].startswith("/account/login")


@pytest.mark.parametrize(("method", "path"), CONSOLE_ROUTES)
def test_console_route_refuses_developers(developer, method, path):
    response = send_request(developer, method, path)

    assert response.status_code == 403
    assert "For editors only" in response.text


@pytest.mark.parametrize("path", POST_PATHS)
def test_post_without_a_csrf_token_is_refused(editor, path):
    response = editor.client.post(path)

    assert response.status_code == 403
    assert "This form has expired" in response.text


def test_csrf_token_from_before_the_login_is_refused(browser, create_user, session):
    create_user("developer@example.com")
    earlier_token = browser.read_form("/account/login")["csrf_token"]
    browser.log_in("developer@example.com")

    response = browser.submit("/keys", {"name": "Weather clock", "csrf_token": earlier_token})

    assert response.status_code == 403
    assert session.scalars(select(ApiKey)).all() == []


def test_form_over_64_kib_is_refused(browser):
    response = browser.log_in("user@example.com", "x" * 65_536)

    assert (response.status_code, get_texts(response, "h1")) == (413, ["That’s too much to send"])


def test_streamed_form_over_64_kib_is_refused(browser):
    response = browser.client.post(
        "/account/login",
        content=iter([b"email=", b"x" * 65_536]),
        headers={"Content-Type": "application/x-www-form-urlencoded"},
    )

    assert (response.status_code, get_texts(response, "h1")) == (413, ["That’s too much to send"])


def test_file_in_a_text_field_counts_as_empty(developer):
    token = developer.read_form("/keys")["csrf_token"]

    response = developer.client.post("/keys", data={"csrf_token": token}, files={"name": b"file"})

    assert response.status_code == 422
