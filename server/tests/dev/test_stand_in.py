import json

import pytest
from fastapi.testclient import TestClient

from dev.providers.climate import simulate_weather
from dev.providers.places import Place
from dev.providers.transport import create_stand_in_transport
from sunisle.geography.townships import get_townships
from sunisle.ingestion.service import ingest_feed
from sunisle.weather.feeds import WEATHER_FEEDS
from sunisle.weather.schemas import WeatherSnapshot
from tests.support import ingest, parse_time

TAIPEI = Place("1", "臺北", 25.04, 121.51, 10)
KAOHSIUNG = Place("2", "高雄", 22.63, 120.30, 10)
YUSHAN = Place("3", "玉山", 23.47, 120.96, 3952)
COASTAL_FEED_IDS = ("F-D0047-093/10017", "F-D0047-095", "F-A0021-001", "O-B0075-001", "O-B0076-001")
OBSERVATION_FEED_IDS = ("O-A0003-001", "O-A0002-001", "aqx_p_432", "aqf_p_01")


@pytest.fixture(autouse=True)
def stand_in(context):
    context.provider_transport = create_stand_in_transport(context)
    context.is_sample_data = True


@pytest.fixture
def coastal_response(context, app):
    ingest(context, *COASTAL_FEED_IDS, *OBSERVATION_FEED_IDS)
    with TestClient(app) as client:
        return client.get("/weather?lat=25.14&lon=121.79")


def test_every_township_has_complete_weather(context, app):
    failed_ids = [feed.id for feed in WEATHER_FEEDS if ingest_feed(context, feed).last_error]

    with TestClient(app) as client:
        snapshots = [
            client.get("/weather", params={"lat": township.lat, "lon": township.lon}).json()
            for township in get_townships().values()
        ]

    summaries = {
        (item["tempC"] is not None, len(item["hourly"]), len(item["daily"])) for item in snapshots
    }
    assert (failed_ids, summaries) == ([], {(True, 52, 7)})


def test_snapshot_has_exactly_the_fields_of_its_schema(coastal_response):
    snapshot = WeatherSnapshot.model_validate_json(coastal_response.content)

    assert json.loads(snapshot.model_dump_json()) == coastal_response.json()


def test_coastal_snapshot_is_at_most_2800_bytes_with_gzip(coastal_response):
    assert len(coastal_response.json()["marineHourly"]) == 25
    assert int(coastal_response.headers["Content-Length"]) <= 2800


def test_snapshot_is_labelled_as_sample_data(coastal_response):
    snapshot = coastal_response.json()

    assert (snapshot["attribution"], snapshot["isSampleData"]) == ("Sample data", True)


@pytest.mark.parametrize(
    ("place", "time", "minimum_c", "maximum_c"),
    [
        (TAIPEI, "2027-01-15 05:00", 9, 18),
        (TAIPEI, "2027-07-15 13:00", 30, 36),
        (KAOHSIUNG, "2027-01-15 13:00", 20, 28),
        (YUSHAN, "2027-01-15 05:00", -8, 1),
    ],
)
def test_temperature_suits_the_season_hour_and_place(place, time, minimum_c, maximum_c):
    assert minimum_c <= simulate_weather(place, parse_time(time)).temp_c <= maximum_c
