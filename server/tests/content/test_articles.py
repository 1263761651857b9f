import pytest

from tests.content.factories import ENGLISH, create_article


def list_article_ids(client, query=""):
    return [article["id"] for article in client.get(f"/articles{query}").json()]


def test_articles_are_listed_by_position(client, store_rows):
    store_rows(create_article(id="a", position=20), create_article(id="b", position=10))

    assert list_article_ids(client) == ["b", "a"]


def test_category_filters_the_list(client, store_rows):
    store_rows(create_article(id="tides"), create_article(id="dengue", category="health"))

    assert list_article_ids(client, "?category=health") == ["dengue"]


def test_unknown_category_is_rejected(client):
    assert client.get("/articles?category=sport").json()["code"] == "invalid_request"


def test_list_omits_the_body(client, store_rows):
    store_rows(create_article())

    assert "body" not in client.get("/articles").json()[0]


def test_draft_is_not_listed(client, store_rows):
    store_rows(create_article(is_published=False))

    assert list_article_ids(client) == []


@pytest.mark.parametrize("article_id", ["draft", "unknown"])
def test_draft_or_unknown_article_is_not_found(client, store_rows, article_id):
    store_rows(create_article(id="draft", is_published=False))

    response = client.get(f"/articles/{article_id}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_id_with_a_nul_character_is_rejected(client):
    assert client.get("/articles/a%00b").status_code == 422


@pytest.mark.parametrize(
    ("headers", "expected_body"), [({}, "月亮拉著海水。"), (ENGLISH, "The Moon pulls the sea.")]
)
def test_accept_language_selects_the_text(client, store_rows, headers, expected_body):
    store_rows(create_article())

    assert client.get("/articles/tides", headers=headers).json()["body"] == expected_body


@pytest.mark.parametrize(("headers", "expected_minutes"), [({}, 3), (ENGLISH, 2)])
def test_reading_time_follows_the_language(client, store_rows, headers, expected_minutes):
    store_rows(create_article(body_zh="海" * 600, body_en="sea " * 300))

    assert client.get("/articles", headers=headers).json()[0]["readingMinutes"] == expected_minutes


def test_image_url_uses_the_address_of_the_request(client, store_rows):
    store_rows(create_article(image_path="uploads/a.jpg"))

    article = client.get("https://api.example.org/articles/tides").json()

    assert article["imageUrls"] == ["https://api.example.org/media/uploads/a.jpg"]


def test_article_without_an_image_has_no_urls(client, store_rows):
    store_rows(create_article())

    article = client.get("/articles/tides").json()

    assert (article["coverUrl"], article["imageUrls"]) == (None, [])


def test_source_without_a_link_has_a_null_url(client, store_rows):
    store_rows(create_article(sources=[{"title": "潮汐表", "publisher": "CWA"}]))

    sources = client.get("/articles/tides").json()["sources"]

    assert sources == [{"title": "潮汐表", "publisher": "CWA", "url": None}]
