from contextlib import ExitStack

import httpx
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from sunisle.ingestion.models import FeedStatus
from sunisle.weather.models import SiteRecord
from tests.support import ingest, simulate_database_outage, wait_until
from tests.weather.documents import (
    BADOUZI,
    DAAN,
    build_location,
    build_station,
    build_three_day_elements,
    move_north,
    wrap_stations,
    wrap_townships,
)

STATIONS = "O-A0001-001"
WEATHER_URL = "/weather?lat=25.03&lon=121.54"
PROVIDER_FAULTS = {
    "timeout": httpx.ReadTimeout("timed out"),
    "tls": httpx.ConnectError("certificate verify failed"),
    "401": lambda _: httpx.Response(401, text="401 Forbidden: Authorization key is not correct."),
    "429": lambda _: httpx.Response(429),
    "500": lambda _: httpx.Response(500),
    "html": b"<html><body>Maintenance</body></html>",
    "truncated": b'{"success": "true", "records": {"Station": [{"StationId": "4',
    "empty list": wrap_stations(),
    "unknown structure": {"success": "true", "records": {"Observatories": []}},
    "only bad records": wrap_stations({"StationId": "466920"}),
}


@pytest.fixture
def station(publish):
    publish(STATIONS, wrap_stations(build_station()))


def get_feed_health(client, feed_id):
    return next(feed for feed in client.get("/readyz").json()["feeds"] if feed["id"] == feed_id)


@pytest.mark.usefixtures("station")
@pytest.mark.parametrize("fault", PROVIDER_FAULTS)
def test_provider_fault_leaves_the_last_data_with_its_true_age(publish, get_snapshot, clock, fault):
    clock.advance(hours=1)

    status = publish(STATIONS, PROVIDER_FAULTS[fault])

    snapshot = get_snapshot()
    assert status.failure_count == 1
    assert (snapshot["tempC"], snapshot["fetchedAt"]) == (25.4, "2026-09-24T04:10:00+08:00")


@pytest.mark.usefixtures("station")
def test_provider_fault_shows_in_readyz(publish, client, clock):
    clock.advance(hours=2)

    publish(STATIONS, PROVIDER_FAULTS["429"])

    assert get_feed_health(client, STATIONS) == {
        "id": STATIONS,
        "description": "Weather stations, hourly",
        "lastSuccessAt": "2026-09-24T04:10:00+08:00",
        "ageSeconds": 7200,
        "isOverdue": True,
        "lastError": "HTTP status 429",
        "recordCount": 1,
        "skippedCount": 0,
    }


@pytest.mark.usefixtures("station")
def test_bad_record_is_counted_and_keeps_its_last_valid_data(publish, get_snapshot):
    broken = {**build_station(AirTemperature="30.0"), "GeoInfo": {"Coordinates": []}}

    status = publish(STATIONS, wrap_stations(broken, build_station("淡水", move_north(DAAN, 15))))

    assert (status.record_count, status.skipped_count, get_snapshot()["tempC"]) == (1, 1, 25.4)


@pytest.mark.usefixtures("station")
def test_site_that_stays_absent_for_a_week_is_deleted(publish, session, clock):
    clock.advance(days=8)

    publish(STATIONS, wrap_stations(build_station("淡水")))

    assert [row.site_id for row in session.query(SiteRecord)] == ["淡水"]


def test_failing_county_does_not_affect_the_others(publish, get_snapshot):
    def answer_for_keelung_only(request):
        if request.url.params["locationId"] != "F-D0047-049,F-D0047-051":
            return httpx.Response(404)
        elements = build_three_day_elements()
        return wrap_townships(build_location(elements, "中正區", BADOUZI, "10017010"))

    publish("F-D0047-093", answer_for_keelung_only)

    assert get_snapshot(BADOUZI)["tempC"] == 24


@pytest.mark.usefixtures("station")
def test_weather_answers_during_a_database_outage(settings, get_snapshot):
    with simulate_database_outage(settings):
        assert get_snapshot()["tempC"] == 25.4


@pytest.mark.usefixtures("station")
def test_process_stays_ready_during_a_database_outage(settings, client):
    with simulate_database_outage(settings):
        response = client.get("/readyz")

    assert response.status_code == 200
    assert response.json() == {"status": "degraded", "isDatabaseReachable": False, "feeds": []}


@pytest.mark.usefixtures("station")
def test_listener_catches_up_on_a_missed_notification(context, settings, get_snapshot):
    with context.database.sessions.begin() as session:
        row = session.get(SiteRecord, (STATIONS, "大安森林"))
        row.data = row.data.replace("25.4", "26.0")
        session.execute(update(FeedStatus).values(revision=FeedStatus.revision + 1))

    with simulate_database_outage(settings):
        pass

    assert wait_until(lambda: get_snapshot()["tempC"] == 26.0)


def test_process_started_during_an_outage_loads_afterwards(context, settings, provider, app):
    provider.set_reply(STATIONS, wrap_stations(build_station()))
    ingest(context, STATIONS)

    with ExitStack() as stack:
        with simulate_database_outage(settings):
            client = stack.enter_context(TestClient(app))

        assert wait_until(lambda: client.get(WEATHER_URL).json().get("tempC")) == 25.4
