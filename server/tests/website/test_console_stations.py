import re

import pytest
from sqlalchemy import select

from sunisle.content.models import Station, StationActivity, StationSetting
from tests.website.support import (
    MARKUP,
    encode_image,
    find_injected_elements,
    get_texts,
    parse_page,
)

FORM_PATH = "/console/stations/yushan"
EVENT = {
    "activities-1-title_zh": "開放日",
    "activities-1-title_en": "Open day",
    "activities-1-text_zh": "參觀觀測坪。",
    "activities-1-text_en": "Visit the instruments.",
    "activities-1-start_date": "2026-10-10",
}


@pytest.fixture(autouse=True)
def station(session):
    texts = {
        f"{name}_{suffix}": name
        for name in ("name", "county", "summary", "history", "duties")
        for suffix in ("zh", "en")
    }
    activity = StationActivity(title_zh="步道", title_en="Trail", text_zh="健行", text_en="Hike")
    session.add(
        Station(
            id="yushan",
            is_published=True,
            lat=23.4876,
            lon=120.9595,
            altitude_m=3845,
            setting=StationSetting.MOUNTAIN,
            activities=[activity],
            **texts,
        )
    )
    session.commit()


def save_station(editor, files=None, **values):
    return editor.submit(FORM_PATH, {"is_published": "true"} | values, files=files)


def get_public_station(editor):
    return editor.get("/stations/yushan").json()


def test_edited_history_reaches_the_api(editor):
    save_station(editor, history_en="Opened in 1943.")

    assert get_public_station(editor)["history"] == "Opened in 1943."


def test_added_event_reaches_the_api(editor):
    save_station(editor, **EVENT)

    activities = get_public_station(editor)["activities"]
    assert [(activity["title"], activity["date"]) for activity in activities] == [
        ("Open day", "2026-10-10"),
        ("Trail", None),
    ]


def test_entry_templates_use_the_field_names_that_the_form_reads(editor):
    templates = parse_page(editor.get(FORM_PATH)).select("template")

    assert [template.input["name"] for template in templates] == [
        "activities-__index__-title_zh",
        "sources-__index__-title",
    ]


def test_removed_activity_is_deleted(editor, session):
    form = editor.read_form(FORM_PATH)

    editor.client.post(
        FORM_PATH, data={name: form[name] for name in form if not name.startswith("activities")}
    )

    assert session.scalars(select(StationActivity)).all() == []


@pytest.mark.parametrize("start_date", ["2026-10-11", ""])
def test_end_date_needs_an_earlier_start_date(editor, start_date):
    dates = {"activities-1-start_date": start_date, "activities-1-end_date": "2026-10-10"}

    response = save_station(editor, **(EVENT | dates))

    assert get_texts(response, ".field-error") == ["Choose a start date on or before the end date."]


@pytest.mark.parametrize("latitude", ["121", "nan"])
def test_latitude_outside_taiwan_is_refused(editor, latitude):
    response = save_station(editor, lat=latitude)

    assert get_texts(response, ".field-error") == ["Enter a number from 10 to 27."]


@pytest.mark.parametrize(("path", "selector"), [("/console/stations", "h2"), (FORM_PATH, "h1")])
def test_markup_in_a_station_name_stays_text(editor, path, selector):
    save_station(editor, name_en=MARKUP, history_en=MARKUP)

    response = editor.get(path)

    assert get_texts(response, selector) == [MARKUP]
    assert find_injected_elements(response) == []


def test_panorama_replaces_the_illustration_and_its_hotspots(editor):
    save_station(editor, files={"panorama": encode_image((400, 200))})

    station = get_public_station(editor)
    assert (station["isPanoramaIllustration"], station["panoramaHotspots"]) == (False, [])


def test_upload_gets_a_generated_name(editor):
    save_station(editor, files={"photo": ("../summit.html", encode_image((400, 300)))})

    assert re.search(r"/media/uploads/[0-9a-f]{32}\.jpg$", get_public_station(editor)["imageUrl"])


def test_upload_is_served_with_cache_and_cors_headers(editor):
    save_station(editor, files={"panorama": encode_image((400, 200))})

    headers = editor.get(get_public_station(editor)["panoramaUrl"]).headers

    assert headers["cache-control"] == "public, max-age=31536000, immutable"
    assert headers["access-control-allow-origin"] == "*"


def test_removing_the_panorama_restores_the_illustration(editor):
    save_station(editor, files={"panorama": encode_image((400, 200))})

    save_station(editor, remove_panorama="y")

    assert get_public_station(editor)["isPanoramaIllustration"] is True


def test_replaced_upload_is_deleted(editor, settings):
    save_station(editor, files={"photo": encode_image((400, 300))})

    save_station(editor, files={"photo": encode_image((300, 200))})

    assert len(list(settings.media_directory.iterdir())) == 1


def test_one_refused_image_saves_nothing(editor, settings):
    files = {"photo": encode_image((400, 300)), "panorama": encode_image((400, 300))}

    save_station(editor, files=files, history_en="Opened in 1943.")

    assert get_public_station(editor)["history"] == "history"
    assert list(settings.media_directory.iterdir()) == []


def test_file_over_25_mib_is_refused(editor):
    response = save_station(editor, files={"photo": bytes(25 * 1024 * 1024 + 1)})

    assert get_texts(response, ".field-error") == ["This file is too large."]


def test_request_over_51_mib_is_refused_from_its_length_alone(editor):
    headers = {
        "Content-Type": "multipart/form-data; boundary=x",
        "Content-Length": str(51 * 1024 * 1024 + 1),
    }

    assert editor.client.post(FORM_PATH, content=b"", headers=headers).status_code == 413
