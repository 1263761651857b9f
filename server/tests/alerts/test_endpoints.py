import pytest
from fastapi.testclient import TestClient

from dev.providers.transport import create_stand_in_transport
from sunisle.alerts.sources import SOURCES
from tests.alerts.replies import (
    BANQIAO,
    DAAN,
    RAIN,
    TYPHOON,
    build_cap_reply,
    build_info,
    build_rain_reply,
    build_sea_reply,
    build_typhoon_reply,
)
from tests.support import ingest

OVERDUE_HEADER = "X-Overdue-Warning-Kinds"


@pytest.fixture
def get_warnings(app):
    """Starts the API after the test's ingestion, so that it loads what is stored."""

    def start_and_get(**params):
        with TestClient(app) as client:
            return client.get("/warnings", params=params)

    return start_and_get


@pytest.fixture
def ingest_all_sources(context):
    context.provider_transport = create_stand_in_transport(context)
    ingest(context, *(source.dataset_id for source in SOURCES))


def test_warning_has_the_documented_fields(ingest_reply, get_warnings):
    ingest_reply(RAIN, build_rain_reply(instruction="請注意。"))

    assert get_warnings().json() == [
        {
            "id": "heavy_rain-63000-20260924T040000-1",
            "episodeId": "heavy_rain-63000-20260924T040000",
            "kind": "heavy_rain",
            "severity": "advisory",
            "level": 1,
            "title": {"zh-TW": "大雨特報", "en": "Heavy rain advisory"},
            "area": "臺北市大安區",
            "townshipCodes": ["63000030"],
            "issuedAt": "2026-09-24T04:00:00+08:00",
            "onsetAt": "2026-09-24T04:00:00+08:00",
            "expiresAt": "2026-09-24T10:00:00+08:00",
            "text": "局部大雨。\n\n請注意。",
        }
    ]


def test_coordinates_select_the_warnings_of_every_township_in_the_cell(ingest_reply, get_warnings):
    ingest_reply(RAIN, build_rain_reply(DAAN, BANQIAO))

    # The centre of this cell is in Zhongzheng; Da'an covers only a corner.
    assert [item["area"] for item in get_warnings(lat=25.04, lon=121.53).json()] == ["臺北市大安區"]


def test_most_severe_warning_comes_first(ingest_reply, get_warnings):
    ingest_reply(RAIN, build_rain_reply(label="豪雨"))
    ingest_reply(TYPHOON, build_typhoon_reply(sea_areas=[], county_codes=["63"]))

    assert [item["kind"] for item in get_warnings().json()] == ["typhoon", "heavy_rain"]


def test_expired_warning_is_hidden_without_another_ingestion(ingest_reply, get_warnings, clock):
    ingest_reply(RAIN, build_rain_reply(expires="10:00"))
    clock.set("2026-09-24 10:00")

    assert get_warnings().json() == []


def test_point_outside_coverage_is_not_found(get_warnings):
    assert get_warnings(lat=35.68, lon=139.69).json()["code"] == "outside_coverage"


@pytest.mark.parametrize("params", [{"lat": 25.03}, {"lat": "nan", "lon": 121.5}])
def test_incomplete_or_invalid_coordinates_are_rejected(get_warnings, params):
    assert get_warnings(**params).status_code == 422


def test_kinds_never_read_are_overdue(ingest_reply, get_warnings):
    ingest_reply(RAIN, build_rain_reply())

    assert (
        get_warnings().headers[OVERDUE_HEADER] == "typhoon,earthquake,heat,cold,marine,strong_wind"
    )


@pytest.mark.usefixtures("ingest_all_sources")
def test_no_kind_is_overdue_after_every_feed_was_read(get_warnings):
    assert get_warnings().headers[OVERDUE_HEADER] == ""


@pytest.mark.usefixtures("ingest_all_sources")
def test_kind_is_overdue_when_one_of_its_feeds_is(context, get_warnings, clock):
    clock.advance(minutes=4)
    ingest(context, *(item.dataset_id for item in SOURCES if item.dataset_id != "E-A0016-001"))

    assert get_warnings().headers[OVERDUE_HEADER] == "earthquake"


@pytest.mark.parametrize(("hour_count", "is_overdue"), [(2, False), (5, True)])
def test_sea_alert_file_that_stopped_updating_is_overdue(
    context, provider, get_warnings, clock, hour_count, is_overdue
):
    provider.set_reply(TYPHOON, build_cap_reply())
    for dataset_id in ("O-B0069-001", "O-B0070-001"):
        provider.set_reply(dataset_id, build_sea_reply({"基隆": "低於警戒"}))
    clock.advance(hours=hour_count)

    ingest(context, TYPHOON, "O-B0069-001", "O-B0070-001")

    assert ("marine" in get_warnings().headers[OVERDUE_HEADER]) == is_overdue


def test_kind_with_an_unreadable_message_is_overdue(ingest_reply, get_warnings):
    ingest_reply(RAIN, build_cap_reply(build_info(), {"effective": "-"}))

    assert "heavy_rain" in get_warnings().headers[OVERDUE_HEADER]


def test_expired_message_with_an_unknown_area_is_not_overdue(ingest_reply, get_warnings, clock):
    clock.advance(days=200)
    ingest_reply(RAIN, build_rain_reply(DAAN, "99999"))

    assert "heavy_rain" not in get_warnings().headers[OVERDUE_HEADER]


def test_list_is_never_cached(get_warnings):
    assert get_warnings().headers["Cache-Control"] == "no-store"


def test_api_that_never_reached_the_database_does_not_claim_an_empty_list(
    get_warnings, monkeypatch
):
    async def fail_to_load(session):
        raise ConnectionError

    monkeypatch.setattr("sunisle.alerts.endpoints.load_warning_index", fail_to_load)

    assert get_warnings().status_code == 503
