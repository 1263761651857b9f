import codecs
import json

import pytest

from sunisle.providers.air_quality import parse_air_quality_forecasts, parse_air_quality_stations
from sunisle.providers.errors import ProviderError
from sunisle.providers.forecasts import parse_recreation_forecasts, parse_township_forecasts
from sunisle.providers.marine import parse_marine_observations, parse_marine_stations, parse_tides
from sunisle.providers.stations import parse_stations
from tests.weather.documents import (
    build_air_quality_row,
    build_location,
    build_station,
    build_three_day_elements,
    wrap_stations,
    wrap_townships,
)


def encode(document):
    return json.dumps(document, ensure_ascii=False).encode()


def parse_one_station(station):
    (observation,) = parse_stations(encode(wrap_stations(station))).records
    return observation


@pytest.mark.parametrize("root", ["cwaopendata", "cwbopendata"])
def test_file_with_either_root_and_a_single_child_parses(root):
    result = parse_stations(encode({root: {"dataset": {"Station": build_station()}}}))

    assert [station.temp_c for station in result.records] == [25.4]


def test_envelope_keys_ignore_case():
    location = build_location(build_three_day_elements())

    result = parse_township_forecasts(encode({"Records": {"locations": [{"location": location}]}}))

    assert [forecast.name for forecast in result.records] == ["大安區"]


def test_byte_order_mark_is_ignored():
    result = parse_stations(codecs.BOM_UTF8 + encode(wrap_stations(build_station())))

    assert len(result.records) == 1


def test_station_position_is_wgs84():
    observation = parse_one_station(build_station())

    assert (observation.lat, observation.lon) == (25.03, 121.54)


@pytest.mark.parametrize("time", ["2026-09-24 04:00:00", "2026-09-23T20:00:00Z"])
def test_time_becomes_taiwan_time(time):
    observation = parse_one_station({**build_station(), "ObsTime": {"DateTime": time}})

    assert observation.observed_at.isoformat() == "2026-09-24T04:00:00+08:00"


def test_station_without_a_time_is_skipped():
    station = {**build_station(), "ObsTime": {"DateTime": "-99"}}

    assert parse_stations(encode(wrap_stations(station))).skipped_count == 1


@pytest.mark.parametrize(("speed", "direction"), [("0.0", "0.0"), ("1.0", "990")])
def test_calm_or_variable_wind_has_no_direction(speed, direction):
    observation = parse_one_station(build_station(WindSpeed=speed, WindDirection=direction))

    assert observation.wind_direction_deg is None


def test_township_without_coordinates_is_skipped_and_the_rest_kept():
    valid = build_location(build_three_day_elements())
    invalid = {**valid, "Geocode": "63000010", "Latitude": ""}

    result = parse_township_forecasts(encode(wrap_townships(invalid, valid)))

    assert ([forecast.site_id for forecast in result.records], result.skipped_count) == (
        ["63000030"],
        1,
    )


def test_air_quality_rows_may_be_under_records():
    result = parse_air_quality_stations(encode({"records": [build_air_quality_row("43")]}))

    assert [station.aqi for station in result.records] == [43]


def test_moenv_refusal_with_status_200_is_an_error():
    with pytest.raises(ProviderError, match="not valid JSON"):
        parse_air_quality_stations("該 API KEY 不存在或是已經到期。".encode())


@pytest.mark.parametrize(
    ("parse", "file_name", "expected_counts"),
    [
        # The skipped stations report -99 for every measurement.
        (parse_stations, "O-A0001-001.rest-all-stations.json", (845, 31)),
        (parse_stations, "O-A0001-001.file-trimmed.json", (3, 0)),
        (parse_stations, "O-A0002-001.rest-all-stations.json", (1341, 0)),
        (parse_stations, "O-A0002-001.file-trimmed.json", (3, 0)),
        (parse_stations, "O-A0003-001.rest-all-stations.json", (352, 11)),
        (parse_stations, "O-A0003-001.file-daytime-uv.json", (343, 20)),
        (parse_township_forecasts, "F-D0047-093.rest-3day-taipei-kinmen.json", (18, 0)),
        (parse_township_forecasts, "F-D0047-093.rest-week-trimmed.json", (2, 0)),
        (parse_township_forecasts, "F-D0047-089.rest-3day-all-counties.json", (22, 0)),
        (parse_township_forecasts, "F-D0047-091.rest-week-all-counties.json", (22, 0)),
        (parse_township_forecasts, "F-D0047-069.rest-3day-banqiao.json", (1, 0)),
        (parse_recreation_forecasts, "F-B0053-033.file-mountain-week-trimmed.json", (2, 0)),
        (parse_recreation_forecasts, "F-B0053-035.file-mountain-3day-trimmed.json", (2, 0)),
        (parse_tides, "F-A0021-001.rest-all-locations.json", (266, 0)),
        (parse_tides, "F-A0021-001.rest-nangan.json", (1, 0)),
        (parse_marine_observations, "O-B0075-001.rest-all-stations.json", (86, 0)),
        (parse_marine_stations, "O-B0076-001.file-all-stations.json", (84, 0)),
        (parse_marine_stations, "O-B0076-001.file-trimmed.json", (79, 0)),
        (parse_air_quality_stations, "aqx_p_432.all-stations.json", (84, 0)),
        (parse_air_quality_forecasts, "aqf_p_01.first-1000-rows.json", (22, 0)),
    ],
)
def test_recording_parses(samples_directory, parse, file_name, expected_counts):
    result = parse((samples_directory / file_name).read_bytes())

    assert (len(result.records), result.skipped_count) == expected_counts
