import pytest

from sunisle.geography.cells import find_cell
from tests.weather.documents import (
    BADOUZI,
    DAAN,
    build_buoy_list,
    build_buoy_response,
    build_coastal_elements,
    build_location,
    build_three_day_elements,
    build_tide_response,
    move_north,
    wrap_forecast_file,
    wrap_townships,
)

TIDES = "F-A0021-001"
OFFSHORE = (25.20, 121.80)
# The two coasts of the Hengchun Peninsula, 20 km apart.
FENGGANG = (22.20, 120.69)
XUHAI = (22.20, 120.89)


@pytest.fixture
def publish_buoy(publish):
    def publish_reports(*reports, position=BADOUZI):
        publish("O-B0075-001", build_buoy_response(*reports))
        publish("O-B0076-001", build_buoy_list(position))

    return publish_reports


@pytest.fixture
def publish_coastal_forecast(publish):
    def publish_area(position=BADOUZI):
        location = build_location(build_coastal_elements(), "中正區沿海", position)
        publish("F-D0047-095", wrap_forecast_file(location))

    return publish_area


def test_buoy_gives_the_newest_valid_value_of_each_element(publish_buoy, get_snapshot):
    publish_buoy(
        ("2026-09-24 03:00", "1.2", "26.5"),
        ("2026-09-24 04:00", "1.4", "None"),
        ("2026-09-24 02:00", "1.0", "26.0"),
    )

    snapshot = get_snapshot(BADOUZI)

    assert (snapshot["waveM"], snapshot["seaTempC"]) == (1.4, 26.5)


def test_old_buoy_values_are_null(publish_buoy, get_snapshot):
    publish_buoy(("2026-09-23 20:00", "1.2", "26.5"))

    snapshot = get_snapshot(BADOUZI)

    assert (snapshot["waveM"], snapshot["seaTempC"]) == (None, None)


@pytest.mark.parametrize(("distance_km", "expected"), [(39, 26.5), (41, None)])
def test_sea_temperature_has_a_distance_limit(publish_buoy, get_snapshot, distance_km, expected):
    publish_buoy(("2026-09-24 04:00", "1.2", "26.5"), position=move_north(BADOUZI, distance_km))

    assert get_snapshot(BADOUZI)["seaTempC"] == expected


def test_wave_height_falls_back_to_the_coastal_forecast(publish_coastal_forecast, get_snapshot):
    publish_coastal_forecast()

    snapshot = get_snapshot(BADOUZI)

    assert (snapshot["waveM"], snapshot["dataSources"]["wave"]["kind"]) == (1.9, "coastal_area")


def test_marine_hourly_covers_72_hours_from_the_current_step(
    publish_coastal_forecast, get_snapshot
):
    publish_coastal_forecast()

    steps = get_snapshot(BADOUZI)["marineHourly"]

    assert steps[0] == {
        "time": "2026-09-24T03:00:00+08:00",
        "waveM": 1.9,
        "wavePeriodS": 6.0,
        "windKph": 54.0,
        "cloudCoverPercent": 100,
    }
    assert steps[-1]["time"] == "2026-09-27T03:00:00+08:00"


def test_coastal_forecast_is_withdrawn_after_a_day(publish_coastal_forecast, get_snapshot, clock):
    publish_coastal_forecast()

    clock.advance(hours=25)

    assert get_snapshot(BADOUZI)["marineHourly"] == []


def test_inland_cell_has_no_marine_data(
    publish, publish_buoy, publish_coastal_forecast, get_snapshot
):
    publish_buoy(("2026-09-24 04:00", "1.2", "26.5"), position=DAAN)
    publish_coastal_forecast(DAAN)
    publish(TIDES, build_tide_response([("2026-09-24 05:00", "滿潮", 50)], position=DAAN))

    snapshot = get_snapshot(DAAN)

    names = ("waveM", "seaTempC", "marineHourly", "tides")
    assert [snapshot[name] for name in names] == [None, None, [], []]


def test_other_coast_is_not_used(publish, publish_buoy, publish_coastal_forecast, get_snapshot):
    publish_buoy(("2026-09-24 04:00", "1.2", "26.5"), position=XUHAI)
    publish_coastal_forecast(XUHAI)
    publish(TIDES, build_tide_response([("2026-09-24 05:00", "滿潮", 50)], position=XUHAI))

    snapshot = get_snapshot(FENGGANG)

    names = ("waveM", "seaTempC", "marineHourly", "tides")
    assert [snapshot[name] for name in names] == [None, None, [], []]


def test_land_wind_is_not_used_at_sea(publish, publish_coastal_forecast, get_snapshot):
    township_code = find_cell(*OFFSHORE).township.code
    township = build_location(build_three_day_elements(), "中正區", BADOUZI, township_code)
    publish("F-D0047-093/10017", wrap_townships(township))
    publish_coastal_forecast()

    snapshot = get_snapshot(OFFSHORE)

    assert (snapshot["windKph"], snapshot["hourly"][0]["windKph"]) == (54.0, None)


def test_minus_99_is_a_tide_height(publish, get_snapshot):
    publish(TIDES, build_tide_response([("2026-09-24 05:00", "乾潮", -99)]))

    assert get_snapshot(BADOUZI)["tides"] == [
        {"time": "2026-09-24T05:00:00+08:00", "type": "low", "heightM": -0.99}
    ]


def test_tides_are_sorted_and_keep_their_types(publish, get_snapshot):
    events = [
        ("2026-09-24 21:00", "滿潮", 40),
        ("2026-09-24 03:00", "乾潮", -30),
        ("2026-09-24 12:00", "滿潮", 20),
    ]
    publish(TIDES, build_tide_response(events))

    tides = get_snapshot(BADOUZI)["tides"]

    assert [(tide["type"], tide["heightM"]) for tide in tides] == [
        ("low", -0.3),
        ("high", 0.2),
        ("high", 0.4),
    ]


def test_last_tide_of_yesterday_survives_a_table_that_starts_today(publish, get_snapshot):
    yesterday = [("2026-09-23 16:00", "滿潮", 45), ("2026-09-23 22:30", "乾潮", -40)]
    publish(TIDES, build_tide_response(yesterday))

    publish(TIDES, build_tide_response([("2026-09-24 05:00", "滿潮", 50)]))

    assert [tide["heightM"] for tide in get_snapshot(BADOUZI)["tides"]] == [-0.4, 0.5]


def test_tide_location_is_named(publish, get_snapshot):
    events = [("2026-09-24 05:00", "滿潮", 50)]
    publish(TIDES, build_tide_response(events, position=move_north(BADOUZI, 24)))

    source = get_snapshot(BADOUZI)["dataSources"]["tide"]

    assert (source["name"], source["distanceKm"]) == ("基隆市中正區", 24.0)


def test_tide_location_past_the_distance_limit_is_not_used(publish, get_snapshot):
    events = [("2026-09-24 05:00", "滿潮", 50)]
    publish(TIDES, build_tide_response(events, position=move_north(BADOUZI, 26)))

    assert get_snapshot(BADOUZI)["tides"] == []
