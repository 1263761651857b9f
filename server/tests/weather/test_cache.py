import pytest

from sunisle.weather import service
from tests.alerts.replies import build_rain_reply
from tests.support import ingest, wait_until
from tests.weather.documents import BADOUZI, build_station, wrap_stations

STATIONS = "O-A0001-001"
RAIN_WARNINGS = "W-C0033-003"


@pytest.fixture
def publish_temperature(publish):
    return lambda value: publish(STATIONS, wrap_stations(build_station(AirTemperature=value)))


@pytest.fixture
def postponed_rebuild(monkeypatch, publish_temperature, get_snapshot):
    """The cache holds 21 °C, the index has 22 °C, and the next rebuild is an hour away."""
    monkeypatch.setattr(service, "MIN_REBUILD_INTERVAL_SECONDS", 3600)
    for temperature in ("20", "21", "22"):
        publish_temperature(temperature)
        get_snapshot()


@pytest.fixture
def issue_taipei_warning(context, provider, client):
    def issue_warning(**options):
        provider.set_reply(RAIN_WARNINGS, build_rain_reply("63", **options))
        ingest(context, RAIN_WARNINGS)
        wait_until(lambda: client.get("/warnings").json())

    return issue_warning


@pytest.mark.usefixtures("postponed_rebuild")
def test_previous_snapshot_is_served_until_its_turn_to_be_rebuilt(get_snapshot):
    assert get_snapshot()["tempC"] == 21


@pytest.mark.usefixtures("postponed_rebuild")
def test_rebuild_is_not_postponed_past_ten_minutes(get_snapshot, clock):
    clock.advance(minutes=10)

    assert get_snapshot()["tempC"] == 22


@pytest.mark.usefixtures("postponed_rebuild")
def test_new_warning_is_never_postponed(issue_taipei_warning, get_snapshot):
    issue_taipei_warning()

    assert [warning["kind"] for warning in get_snapshot()["alerts"]] == ["heavy_rain"]


def test_warning_leaves_a_cached_snapshot_when_it_expires(
    publish_temperature, issue_taipei_warning, get_snapshot, clock
):
    publish_temperature("20")
    issue_taipei_warning(expires="04:12")
    get_snapshot()

    clock.advance(minutes=3)

    assert get_snapshot()["alerts"] == []


def test_warning_of_another_county_is_not_in_the_snapshot(
    publish_temperature, issue_taipei_warning, get_snapshot
):
    publish_temperature("20")

    issue_taipei_warning()

    assert get_snapshot(BADOUZI)["alerts"] == []
