from datetime import date

import pytest

from tests.content.factories import (
    ENGLISH,
    create_activity,
    create_article,
    create_station,
    create_tourism_record,
)


def get_station(client, headers=None):
    return client.get("/stations/466920", headers=headers).json()


def list_activity_titles(client):
    return [activity["title"] for activity in get_station(client)["activities"]]


def create_event(name, start_date, end_date):
    return create_tourism_record(
        name,
        kind="event",
        start_date=date.fromisoformat(start_date),
        end_date=date.fromisoformat(end_date),
    )


def test_list_gives_a_summary_in_the_requested_language(client, store_rows):
    store_rows(create_station())

    assert client.get("/stations", headers=ENGLISH).json() == [
        {
            "id": "466920",
            "name": "Taipei Weather Station",
            "county": "Taipei City",
            "summary": "Summary",
            "lat": 25.04,
            "lon": 121.51,
            "altitudeM": 6.3,
            "setting": "city",
            "imageUrl": "http://testserver/media/shipped/station_pictures/466920.webp",
            "isImageIllustration": True,
        }
    ]


def test_unpublished_station_is_not_listed(client, store_rows):
    store_rows(create_station(is_published=False))

    assert client.get("/stations").json() == []


def test_unpublished_station_is_not_found(client, store_rows):
    store_rows(create_station(is_published=False))

    assert get_station(client)["code"] == "not_found"


def test_added_station_gets_the_picture_of_its_setting(client, store_rows):
    store_rows(create_station(id="new-station", setting="coast"))

    assert client.get("/stations").json()[0]["imageUrl"].endswith("/station_pictures/coast.webp")


def test_uploaded_photo_replaces_the_illustration(client, store_rows):
    store_rows(create_station(photo_path="uploads/a.jpg"))

    station = get_station(client)

    assert station["imageUrl"] == "http://testserver/media/uploads/a.jpg"
    assert station["isImageIllustration"] is False


def test_shipped_panorama_is_labelled_and_has_hotspots(client, store_rows):
    store_rows(create_station())

    station = get_station(client, ENGLISH)

    assert station["isPanoramaIllustration"] is True
    assert station["panoramaHotspots"][0]["title"] == "Stevenson screen"


def test_uploaded_panorama_replaces_the_illustration_and_its_hotspots(client, store_rows):
    store_rows(create_station(panorama_path="uploads/b.jpg"))

    station = get_station(client)

    assert station["panoramaUrl"] == "http://testserver/media/uploads/b.jpg"
    assert (station["isPanoramaIllustration"], station["panoramaHotspots"]) == (False, [])


def test_related_articles_omit_drafts(client, store_rows):
    articles = [create_article(), create_article(id="draft", is_published=False)]
    store_rows(create_station(related_articles=articles))

    assert get_station(client)["relatedArticleIds"] == ["tides"]


def test_activities_list_events_then_edited_sights_then_imported_sights(client, store_rows):
    store_rows(
        create_station(activities=[create_activity()]),
        create_tourism_record("遠的", lat=25.09),
        create_tourism_record("近的"),
        create_event("十月", "2026-10-01", "2026-10-02"),
        create_event("九月", "2026-09-01", "2026-09-30"),
    )

    assert list_activity_titles(client) == ["九月", "十月", "臺北植物園", "近的", "遠的"]


@pytest.mark.parametrize(
    ("now", "expected_titles"), [("2026-09-30 23:59", ["燈會"]), ("2026-10-01 00:00", [])]
)
def test_imported_event_is_hidden_after_its_last_day(
    client, store_rows, clock, now, expected_titles
):
    store_rows(create_station(), create_event("燈會", "2026-09-01", "2026-09-30"))
    clock.set(now)

    assert list_activity_titles(client) == expected_titles


@pytest.mark.parametrize(("day", "expected_titles"), [(24, ["臺北植物園"]), (23, [])])
def test_edited_event_is_hidden_after_its_only_day(client, store_rows, day, expected_titles):
    store_rows(create_station(activities=[create_activity(start_date=date(2026, 9, day))]))

    assert list_activity_titles(client) == expected_titles


def test_event_more_than_90_days_ahead_is_hidden(client, store_rows):
    store_rows(create_station(), create_event("跨年", "2026-12-31", "2027-01-01"))

    assert list_activity_titles(client) == []


def test_attraction_beyond_10_km_is_hidden(client, store_rows):
    store_rows(create_station(), create_tourism_record("遠的", lat=25.135))

    assert list_activity_titles(client) == []


def test_only_the_five_nearest_attractions_are_listed(client, store_rows):
    records = [create_tourism_record(str(index), lat=25.1 - index / 200) for index in range(7)]
    store_rows(create_station(), *records)

    assert list_activity_titles(client) == ["6", "5", "4", "3", "2"]


@pytest.mark.parametrize("name", ["台北植物園", "臺北植物園 (荷花池)", "台北氣象站"])
def test_imported_attraction_does_not_repeat_a_listed_name(client, store_rows, name):
    store_rows(create_station(activities=[create_activity()]), create_tourism_record(name))

    assert list_activity_titles(client) == ["臺北植物園"]


def test_imported_attraction_states_its_distance_and_language(client, store_rows):
    store_rows(create_station(), create_tourism_record("公園"))

    [activity] = get_station(client, ENGLISH)["activities"]

    assert (activity["distanceKm"], activity["language"]) == (1.1, "zh-TW")


def test_imported_records_are_credited(client, store_rows):
    store_rows(create_station(), create_tourism_record("公園"))

    assert "Tourism Administration" in get_station(client, ENGLISH)["activitiesAttribution"]


def test_edited_activities_need_no_credit(client, store_rows):
    store_rows(create_station(activities=[create_activity()]))

    assert get_station(client)["activitiesAttribution"] is None
