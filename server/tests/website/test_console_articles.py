import pytest

from tests.website.support import (
    MARKUP,
    encode_image,
    find_injected_elements,
    get_errors,
    get_texts,
    parse_page,
)

FORM_PATH = "/console/articles/sea-breezes"
ARTICLE = {
    "id": "sea-breezes",
    "category": "meteorology",
    "title_zh": "海風",
    "title_en": "Sea breezes",
    "summary_zh": "白天的風從海上來。",
    "summary_en": "By day the wind comes from the sea.",
    "body_zh": "陸地升溫較快。",
    "body_en": "Land warms faster.",
    "is_published": "true",
}
SOURCE = {"sources-0-title": "Sea breeze", "sources-0-publisher": "Example Press"}


def create_article(editor, files=None, **values):
    return editor.submit("/console/new-article", ARTICLE | values, files=files)


def get_public_article(editor, language="en"):
    return editor.get("/articles/sea-breezes", headers={"Accept-Language": language})


@pytest.mark.parametrize(("language", "expected_title"), [("en", "Sea breezes"), ("zh-TW", "海風")])
def test_published_article_reaches_the_api(editor, language, expected_title):
    create_article(editor)

    assert get_public_article(editor, language).json()["title"] == expected_title


def test_edit_reaches_the_api(editor):
    create_article(editor)

    editor.submit(FORM_PATH, {"body_en": "First.\r\n\r\nSecond.\x00", "is_published": "true"})

    assert get_public_article(editor).json()["body"] == "First.\n\nSecond."


def test_unpublished_article_leaves_the_api(editor):
    create_article(editor)

    editor.submit(FORM_PATH, {"is_published": "false"})

    assert get_public_article(editor).status_code == 404


def test_draft_needs_no_translation(editor):
    response = create_article(editor, title_en="", body_en="", is_published="false")

    assert get_texts(response, "h1, .badge") == ["海風", "Draft"]


def test_publishing_needs_both_languages(editor):
    response = create_article(editor, body_en=" ")

    assert get_texts(response, "#body_en-help .field-error") == ["Fill this in to publish."]


def test_refused_form_keeps_the_typed_text(editor):
    response = create_article(editor, title_en="")

    assert get_texts(response, "#body_zh") == ["陸地升溫較快。"]


def test_deleted_article_leaves_the_api(editor):
    create_article(editor)

    editor.post(f"{FORM_PATH}/delete")

    assert get_public_article(editor).status_code == 404


def test_deleting_an_article_deletes_its_cover(editor, settings):
    create_article(editor, files={"image": encode_image((300, 200))})
    [cover_path] = settings.media_directory.iterdir()

    editor.post(f"{FORM_PATH}/delete")

    assert not cover_path.exists()


def test_id_is_normalized(editor):
    assert create_article(editor, id=" Ｓea Breezes ").url.path == FORM_PATH


@pytest.mark.parametrize("article_id", ["海風", "sea/breezes", "-"])
def test_invalid_id_is_refused(editor, article_id):
    response = create_article(editor, id=article_id)

    assert get_texts(response, ".field-error") == ["Use English letters, digits and hyphens."]


def test_duplicate_id_is_refused(editor):
    create_article(editor)

    response = create_article(editor, title_en="Another article")

    assert get_texts(response, ".field-error") == ["Another article has this short name."]


def test_edit_of_an_outdated_version_is_not_saved(editor):
    create_article(editor)
    outdated_form = editor.read_form(FORM_PATH)
    editor.submit(FORM_PATH, {"title_en": "First edit", "is_published": "true"})

    response = editor.submit(FORM_PATH, outdated_form | {"title_en": "Second edit"})

    assert get_errors(response)[0].startswith("Not saved yet: someone else changed this")
    assert get_public_article(editor).json()["title"] == "First edit"


def test_source_without_a_link_has_a_null_url(editor):
    create_article(editor, **SOURCE, **{"sources-0-url": ""})

    assert get_public_article(editor).json()["sources"] == [
        {"title": "Sea breeze", "publisher": "Example Press", "url": None}
    ]


def test_source_link_must_be_http(editor):
    response = create_article(editor, **SOURCE, **{"sources-0-url": "javascript:alert(1)"})

    assert get_texts(response, ".field-error") == [
        "Enter a link that starts with https:// or http://."
    ]


def test_list_filters_by_category(editor):
    create_article(editor)
    create_article(editor, id="tides", title_en="Tides", category="marine")

    assert get_texts(editor.get("/console/articles?category=marine"), ".list h2") == ["Tides"]


@pytest.mark.parametrize(
    ("path", "title_selector"), [("/console/articles", ".list h2"), (FORM_PATH, "h1")]
)
def test_markup_in_an_article_stays_text(editor, path, title_selector):
    create_article(editor, title_en=MARKUP, summary_en=MARKUP, body_en=MARKUP)

    response = editor.get(path)

    assert get_texts(response, title_selector) == [MARKUP]
    assert find_injected_elements(response) == []


@pytest.mark.parametrize("article_id", ["missing", "%00"])
def test_unknown_article_shows_the_not_found_page(editor, article_id):
    response = editor.get(f"/console/articles/{article_id}")

    assert (response.status_code, parse_page(response).h1.text) == (404, "Page not found")
