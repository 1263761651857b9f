import pytest

from tests.weather.documents import (
    DAAN,
    build_air_quality_forecast_row,
    build_location,
    build_three_day_elements,
    build_week_elements,
    move_north,
    wrap_forecast_file,
    wrap_townships,
)

TAIPEI_FORECASTS = "F-D0047-093/63000"
MOUNTAIN_FORECASTS = "F-B0053-035"


@pytest.fixture
def publish_township(publish):
    def publish_products(*products, position=DAAN):
        locations = [build_location(elements, position=position) for elements in products]
        publish(TAIPEI_FORECASTS, wrap_townships(*locations))

    return publish_products


def build_peak(name, position):
    return build_location(build_three_day_elements([8] * 6), name, position)


def list_values(rows, *names):
    return [tuple(row[name] for name in names) for row in rows]


def test_hourly_starts_at_the_step_that_contains_now(publish_township, get_snapshot):
    publish_township(build_three_day_elements([20, 21, 22, 23, 24, 25]))

    assert get_snapshot()["hourly"][0] == {
        "time": "2026-09-24T04:00:00+08:00",
        "tempC": 21,
        "feelsLikeC": 23,
        "rainChance": 20,
        "windKph": 10.8,
        "isWindLowerBound": False,
        "condition": "overcast",
    }


def test_each_hour_has_the_rain_chance_of_its_period(publish_township, get_snapshot):
    publish_township(build_three_day_elements())

    assert [step["rainChance"] for step in get_snapshot()["hourly"]] == [20, 20, 60, 60, 60]


def test_cached_snapshot_moves_on_with_the_clock(publish_township, get_snapshot, clock):
    publish_township(build_three_day_elements([20, 21, 22, 23, 24, 25]))
    get_snapshot()

    clock.advance(hours=1)

    assert get_snapshot()["tempC"] == 22


def test_capped_wind_is_a_lower_bound(publish_township, get_snapshot):
    publish_township(build_three_day_elements(wind=">= 11"))

    snapshot = get_snapshot()

    assert (snapshot["windKph"], snapshot["isWindLowerBound"]) == (39.6, True)


def test_new_issue_keeps_the_hours_before_its_first_step(publish_township, get_snapshot):
    publish_township(build_three_day_elements([24] * 6))

    publish_township(build_three_day_elements([30] * 2, start="2026-09-24 06:00"))

    assert [step["tempC"] for step in get_snapshot()["hourly"]] == [24, 24, 30, 30]


def test_half_days_become_one_row_per_date(publish_township, get_snapshot):
    publish_township(build_week_elements([(25, 32), (23, 28), (26, 33), (24, 29)]))

    assert list_values(get_snapshot()["daily"], "date", "minTempC", "maxTempC") == [
        ("2026-09-24", 23, 32),
        ("2026-09-25", 24, 33),
    ]


def test_horizon_counts_the_dates_from_today(publish_township, get_snapshot, clock):
    publish_township(build_week_elements([(25, 32)] * 14))

    clock.advance(days=1)

    assert get_snapshot()["forecastHorizonDays"] == 6


def test_evening_issue_keeps_todays_maximum_and_uv(publish_township, get_snapshot, clock):
    publish_township(build_week_elements([(25, 32), (23, 28)], uv=9))
    clock.set("2026-09-24 18:20")

    publish_township(build_week_elements([(22, 27), (26, 33)], start="2026-09-24 18:00"))

    assert list_values(get_snapshot()["daily"], "minTempC", "maxTempC", "uv")[0] == (22, 32, 9)


def test_todays_rain_chance_ignores_a_period_that_has_ended(publish_township, get_snapshot, clock):
    publish_township(build_week_elements([(25, 32), (23, 28)], rain_chances=[90, 10]))

    clock.set("2026-09-24 19:00")

    assert get_snapshot()["daily"][0]["rainChance"] == 10


def test_unpublished_rain_chance_is_null(publish_township, get_snapshot):
    publish_township(build_week_elements([(25, 32)] * 4, rain_chances=[0, 0, "-", "-"]))

    assert [day["rainChance"] for day in get_snapshot()["daily"]] == [0, None]


def test_periods_are_those_that_end_after_hourly(publish_township, get_snapshot):
    publish_township(build_three_day_elements([24] * 15), build_week_elements([(25, 32)] * 3))

    assert [period["startTime"] for period in get_snapshot()["periods"]] == [
        "2026-09-24T18:00:00+08:00",
        "2026-09-25T06:00:00+08:00",
    ]


def test_daily_falls_back_to_hours_for_dates_that_reach_the_afternoon(
    publish_township, get_snapshot
):
    publish_township(build_three_day_elements([22] * 10 + [31] + [25] * 14))

    daily = get_snapshot()["daily"]

    assert list_values(daily, "date", "minTempC", "maxTempC") == [("2026-09-24", 22, 31)]


def test_daily_aqi_is_the_newest_whole_day_forecast(publish, publish_township, get_snapshot):
    publish_township(build_week_elements([(25, 32)] * 4))
    rows = [
        build_air_quality_forecast_row("70"),
        build_air_quality_forecast_row("95", period="下午"),
        build_air_quality_forecast_row("40", publish_time="2026-09-22 10:30"),
    ]

    publish("aqf_p_01", rows)

    assert [day["aqi"] for day in get_snapshot()["daily"]] == [70, None]


def test_forecast_is_withdrawn_after_two_days(publish_township, get_snapshot, clock):
    publish_township(build_week_elements([(25, 32)] * 14))

    clock.advance(hours=49)

    assert get_snapshot()["daily"] == []


@pytest.mark.parametrize(
    ("peak_km", "township_km", "expected"),
    [(2.5, 5, "象山"), (2.5, 1, "大安區"), (3.5, 5, "大安區")],
)
def test_recreation_point_applies_within_3_km_if_nearer_than_the_township(
    publish, publish_township, get_snapshot, peak_km, township_km, expected
):
    publish_township(build_three_day_elements(), position=move_north(DAAN, township_km))
    publish(MOUNTAIN_FORECASTS, wrap_forecast_file(build_peak("象山", move_north(DAAN, peak_km))))

    assert get_snapshot()["dataSources"]["forecast"]["name"] == expected


def test_peak_keeps_its_own_forecast_when_rounding_moves_towards_another(publish, get_snapshot):
    corner_of_cell = (25.0349, 121.5449)
    peaks = build_peak("主峰", corner_of_cell), build_peak("西峰", (25.03, 121.5345))
    publish(MOUNTAIN_FORECASTS, wrap_forecast_file(*peaks))

    assert get_snapshot(corner_of_cell)["dataSources"]["forecast"]["name"] == "主峰"


def test_forecast_points_lists_a_point_of_both_products_once(publish, client):
    week = build_location(build_week_elements([(5, 9)]), "象山")
    publish(MOUNTAIN_FORECASTS, wrap_forecast_file(build_peak("象山", DAAN)))
    publish("F-B0053-033", wrap_forecast_file(week))

    assert client.get("/forecast-points").json() == [
        {"id": "mountain:象山", "name": "象山", "category": "mountain", "lat": 25.03, "lon": 121.54}
    ]
