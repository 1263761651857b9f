from string import Formatter

import pytest
from fastapi.testclient import TestClient

from sunisle.context import Context
from sunisle.language import Language
from sunisle.main import create_app
from sunisle.website.translations import load_messages
from tests.website.support import get_texts, parse_page


def list_placeholders(language):
    return {
        key: {name for _, name, _, _ in Formatter().parse(message) if name}
        for key, message in load_messages(language).items()
        if not key.startswith("feed_names.")
    }


def test_both_languages_have_the_same_keys_and_placeholders():
    assert list_placeholders(Language.ZH_TW) == list_placeholders(Language.EN)


def test_default_language_is_traditional_chinese(client):
    assert get_texts(client.get("/"), "h1") == ["全臺天氣，一次請求就到手"]


def test_chosen_language_is_remembered(browser):
    browser.get("/?language=zh-TW")

    assert get_texts(browser.get("/account/login"), "h1") == ["登入"]


@pytest.mark.parametrize("path", ["/", "/docs"])
def test_this_server_serves_every_script_and_style(browser, path):
    elements = parse_page(browser.get(path)).select("script[src], link[href]")
    urls = [element.get("src") or element["href"] for element in elements]

    assert {url.split("/")[1] for url in urls} == {"static"}
    assert {browser.get(url).status_code for url in urls} == {200}


def test_mistyped_address_shows_a_page_in_a_browser(browser):
    response = browser.get("/consle", headers={"Accept": "text/html"})

    assert (response.status_code, get_texts(response, "h1")) == (404, ["Page not found"])


def test_pages_cannot_be_framed(browser):
    assert "frame-ancestors 'none'" in browser.get("/").headers["content-security-policy"]


def test_reference_documents_the_optional_key_and_its_errors(browser):
    operation = browser.get("/openapi.json").json()["paths"]["/weather"]["get"]

    assert operation["security"] == [{}, {"apiKey": []}]
    assert {"401", "429"} <= operation["responses"].keys()


def test_database_outage_shows_an_error_page(settings, unused_tcp_port):
    database_url = f"postgresql://127.0.0.1:{unused_tcp_port}/sunisle"
    context = Context(settings.model_copy(update={"database_url": database_url}))

    with TestClient(create_app(context), cookies={"sunisle_login": "token"}) as client:
        response = client.get("/keys")

    assert (response.status_code, get_texts(response, "h1")) == (503, ["服務暫時中斷"])
