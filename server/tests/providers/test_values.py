import pytest

from sunisle.providers import values


@pytest.mark.parametrize("marker", [-99, "-99", "-99.0", -999, "-990.0", "-", "X", "", "NaN", None])
@pytest.mark.parametrize(
    "parse",
    [
        values.parse_temperature,
        values.parse_sea_temperature,
        values.parse_percent,
        values.parse_uv,
        values.parse_aqi,
        values.parse_wave_height,
        values.parse_hourly_rain,
        values.parse_wind_kph,
        values.parse_weather_code,
        values.parse_observed_weather,
        values.parse_compass_direction,
    ],
)
def test_missing_value_marker_is_none(parse, marker):
    assert parse(marker) is None


@pytest.mark.parametrize(("value", "expected"), [("0", 0), (15, 15), (60, None), ("6e17", None)])
def test_uv_is_limited_to_plausible_values(value, expected):
    assert values.parse_uv(value) == expected


@pytest.mark.parametrize("value", ["T", "-98", "-98.0", -98])
def test_trace_and_dry_markers_are_zero_rain(value):
    assert values.parse_hourly_rain(value) == 0


@pytest.mark.parametrize(("value", "expected"), [("2.5", 9.0), (0, 0), (">= 11", 39.6)])
def test_wind_is_converted_to_kph(value, expected):
    assert values.parse_wind_kph(value) == expected


@pytest.mark.parametrize(("text", "expected"), [("偏北風", 0), ("東南風", 135), ("偏西風", 270)])
def test_compass_point_is_a_bearing(text, expected):
    assert values.parse_compass_direction(text) == expected


def test_every_assigned_weather_code_has_a_condition():
    unknown = [code for code in range(1, 43) if values.parse_weather_code(f"{code:02}") is None]

    assert unknown == [40]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("晴有靄", "clear"), ("多雲有霧", "fog"), ("陰有雨", "rain"), ("陰有雷雨", "thunderstorm")],
)
def test_observed_phenomenon_takes_precedence_over_the_sky(text, expected):
    assert values.parse_observed_weather(text) == expected
