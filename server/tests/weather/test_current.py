import pytest

from tests.weather.documents import (
    DAAN,
    build_air_quality_row,
    build_location,
    build_rain_gauge,
    build_station,
    build_three_day_elements,
    build_week_elements,
    move_north,
    wrap_stations,
    wrap_townships,
)

STATIONS = "O-A0001-001"
TAIPEI_FORECASTS = "F-D0047-093/63000"


@pytest.fixture
def township_forecast(publish):
    """24 °C from 03:00 to 08:00."""
    publish(TAIPEI_FORECASTS, wrap_townships(build_location(build_three_day_elements())))


def test_nearest_station_gives_the_current_values(publish, get_snapshot):
    farther = build_station("信義", move_north(DAAN, 1.5), AirTemperature="27.0")
    publish(STATIONS, wrap_stations(farther, build_station(Weather="陰有雨")))

    snapshot = get_snapshot()

    names = ("tempC", "humidityPercent", "windKph", "windDirectionDeg", "condition")
    assert [snapshot[name] for name in names] == [25.4, 80, 7.2, 90, "rain"]


def test_source_has_the_name_distance_altitude_and_time_of_the_station(publish, get_snapshot):
    publish(STATIONS, wrap_stations(build_station("鞍部", move_north(DAAN, 1.5), altitude=837.6)))

    assert get_snapshot()["dataSources"]["temperature"] == {
        "name": "鞍部",
        "kind": "station",
        "distanceKm": 1.5,
        "altitudeM": 837.6,
        "time": "2026-09-24T04:00:00+08:00",
    }


def test_newer_report_of_a_station_in_both_feeds_is_used(publish, get_snapshot):
    publish(STATIONS, wrap_stations(build_station(AirTemperature="26.0")))
    publish("O-A0003-001", wrap_stations(build_station(time="2026-09-24 03:20")))

    assert get_snapshot()["tempC"] == 26.0


@pytest.mark.usefixtures("township_forecast")
def test_distant_station_near_the_forecast_is_used(publish, get_snapshot):
    publish(STATIONS, wrap_stations(build_station(position=move_north(DAAN, 6))))

    assert get_snapshot()["tempC"] == 25.4


@pytest.mark.usefixtures("township_forecast")
def test_distant_summit_station_gives_way_to_the_forecast(publish, get_snapshot):
    summit = build_station(position=move_north(DAAN, 3), AirTemperature="16.0", WindSpeed="14")
    publish(STATIONS, wrap_stations(summit))

    snapshot = get_snapshot()

    assert (snapshot["tempC"], snapshot["windKph"]) == (24, 10.8)
    assert snapshot["dataSources"]["temperature"]["kind"] == "township"


@pytest.mark.usefixtures("township_forecast")
def test_nearby_station_is_used_however_far_from_the_forecast(publish, get_snapshot):
    publish(STATIONS, wrap_stations(build_station(AirTemperature="16.0")))

    assert get_snapshot()["tempC"] == 16.0


@pytest.mark.usefixtures("township_forecast")
def test_station_past_the_distance_limit_is_not_used(publish, get_snapshot):
    publish(STATIONS, wrap_stations(build_station(position=move_north(DAAN, 11))))

    assert get_snapshot()["tempC"] == 24


def test_only_the_missing_field_comes_from_the_next_station(publish, get_snapshot):
    farther = build_station("信義", move_north(DAAN, 1.5), AirTemperature="27.0", WindSpeed="5")
    publish(STATIONS, wrap_stations(build_station(WindSpeed="-99"), farther))

    snapshot = get_snapshot()

    assert (snapshot["tempC"], snapshot["windKph"]) == (25.4, 18.0)


def test_value_that_nothing_supplies_is_null(publish, get_snapshot):
    publish(STATIONS, wrap_stations(build_station(AirTemperature="-99")))

    snapshot = get_snapshot()

    names = ("tempC", "feelsLikeC", "rainMm", "rainChance", "uv", "aqi", "waveM", "seaTempC")
    assert [snapshot[name] for name in names] == [None] * 8


@pytest.mark.usefixtures("township_forecast")
def test_feels_like_keeps_the_forecast_offset_from_the_observation(publish, get_snapshot):
    publish(STATIONS, wrap_stations(build_station()))

    assert get_snapshot()["feelsLikeC"] == 27.4


@pytest.mark.usefixtures("township_forecast")
def test_old_observation_in_a_fresh_response_is_not_current(publish, get_snapshot):
    publish(STATIONS, wrap_stations(build_station(time="2026-09-23 20:00")))

    assert get_snapshot()["tempC"] == 24


@pytest.mark.usefixtures("township_forecast")
def test_fetched_at_is_the_observation_time_when_all_are_old(publish, get_snapshot):
    publish(STATIONS, wrap_stations(build_station(time="2026-09-23 20:00")))

    assert get_snapshot()["fetchedAt"] == "2026-09-23T20:00:00+08:00"


def test_repeated_response_does_not_advance_fetched_at(publish, get_snapshot, clock):
    publish(STATIONS, wrap_stations(build_station()))
    clock.advance(hours=1)

    publish(STATIONS, wrap_stations(build_station()))

    assert get_snapshot()["fetchedAt"] == "2026-09-24T04:10:00+08:00"


@pytest.mark.usefixtures("township_forecast")
def test_fetched_at_is_the_forecast_time_where_no_station_applies(publish, get_snapshot, clock):
    clock.advance(minutes=30)
    publish(STATIONS, wrap_stations(build_station(position=move_north(DAAN, 20))))

    assert get_snapshot()["fetchedAt"] == "2026-09-24T04:10:00+08:00"


def test_rain_is_that_of_the_last_hour(publish, get_snapshot):
    publish("O-A0002-001", wrap_stations(build_rain_gauge("2.5")))

    assert get_snapshot()["rainMm"] == 2.5


def test_uv_comes_from_the_nearest_station_that_measures_it(publish, get_snapshot):
    uv_station = build_station("臺北", move_north(DAAN, 15), UVIndex="15")
    publish("O-A0003-001", wrap_stations(build_station(UVIndex="-99"), uv_station))

    assert get_snapshot()["uv"] == 15


@pytest.mark.parametrize(("time", "expected"), [("2026-09-24 12:00", 9), ("2026-09-24 21:00", 0)])
def test_forecast_uv_applies_by_day_only(publish, get_snapshot, clock, time, expected):
    elements = build_week_elements([(25, 32), (24, 28)], uv=9)
    publish(TAIPEI_FORECASTS, wrap_townships(build_location(elements)))

    clock.set(time)

    assert get_snapshot()["uv"] == expected


def test_aqi_comes_from_the_nearest_station_with_a_value(publish, get_snapshot):
    farther = build_air_quality_row("43", "士林", move_north(DAAN, 8))
    publish("aqx_p_432", [build_air_quality_row(""), farther])

    assert get_snapshot()["aqi"] == 43


@pytest.mark.parametrize(("time", "expected_temp_c"), [("03:00", 25.4), ("00:00", 20)])
def test_earlier_report_replaces_the_stored_one_only_beyond_the_replica_lag(
    publish, get_snapshot, clock, time, expected_temp_c
):
    clock.set("2026-09-24 02:00")
    publish(STATIONS, wrap_stations(build_station(time="2026-09-24 04:00")))

    publish(STATIONS, wrap_stations(build_station(time=f"2026-09-24 {time}", AirTemperature="20")))

    assert get_snapshot()["tempC"] == expected_temp_c


def test_islet_without_a_land_cell_gets_the_wind_of_its_station(publish, get_snapshot):
    pengjia_islet = (25.63, 122.08)
    publish(STATIONS, wrap_stations(build_station("彭佳嶼", pengjia_islet)))

    assert get_snapshot(pengjia_islet)["windKph"] == 7.2
