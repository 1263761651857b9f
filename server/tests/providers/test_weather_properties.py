import copy
import json
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sunisle.providers.air_quality import parse_air_quality_forecasts, parse_air_quality_stations
from sunisle.providers.errors import ProviderError
from sunisle.providers.forecasts import parse_coastal_forecasts, parse_township_forecasts
from sunisle.providers.marine import parse_marine_observations, parse_marine_stations, parse_tides
from sunisle.providers.parsing import parse_number
from sunisle.providers.stations import parse_stations
from tests.weather import documents

THREE_DAY_LOCATION = documents.build_location(documents.build_three_day_elements())
WEEK_LOCATION = documents.build_location(documents.build_week_elements([(20, 25)] * 3, uv=5))
VALID_DOCUMENTS = {
    parse_stations: documents.wrap_stations(
        documents.build_station(), documents.build_rain_gauge("1.0")
    ),
    parse_township_forecasts: documents.wrap_townships(THREE_DAY_LOCATION, WEEK_LOCATION),
    parse_coastal_forecasts: documents.wrap_forecast_file(
        documents.build_location(documents.build_coastal_elements())
    ),
    parse_tides: documents.build_tide_response([("2026-09-24 05:00", "滿潮", 50)]),
    parse_marine_stations: documents.build_buoy_list(documents.BADOUZI),
    parse_marine_observations: documents.build_buoy_response(("2026-09-24 04:00", "1.2", "26.5")),
    parse_air_quality_stations: [documents.build_air_quality_row("43")],
    parse_air_quality_forecasts: [documents.build_air_quality_forecast_row("43")],
}

json_values = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats(allow_nan=False, allow_infinity=False)
    | st.text(max_size=8)
    | st.sampled_from(["-99", "inf", "nan", "\x00", "0001-01-01T00:00:00Z", "9999-12-31T23:00Z"]),
    lambda children: (
        st.lists(children, max_size=2) | st.dictionaries(st.text(max_size=4), children, max_size=2)
    ),
    max_leaves=3,
)


def list_slots(node):
    """Yields (container, key) for every value below `node`."""
    if isinstance(node, dict | list):
        for key in node if isinstance(node, dict) else range(len(node)):
            yield node, key
            yield from list_slots(node[key])


@pytest.mark.parametrize("parse", VALID_DOCUMENTS)
@given(data=st.data())
def test_any_corrupted_value_gives_storable_records_or_a_provider_error(parse, data):
    document = copy.deepcopy(VALID_DOCUMENTS[parse])
    slots = list(list_slots(document))
    container, key = slots[data.draw(st.integers(0, len(slots) - 1))]
    container[key] = data.draw(json_values)

    with suppress(ProviderError):
        for record in parse(json.dumps(document).encode()).records:
            assert type(record).model_validate_json(record.model_dump_json()) == record


@pytest.mark.parametrize("parse", VALID_DOCUMENTS)
@given(data=st.data())
def test_any_truncation_is_a_provider_error(parse, data):
    body = json.dumps(VALID_DOCUMENTS[parse], ensure_ascii=False).encode()

    with pytest.raises(ProviderError):
        parse(body[: data.draw(st.integers(0, len(body) - 1))])


@given(st.randoms(use_true_random=False))
def test_order_of_forecast_elements_and_times_does_not_matter(random):
    shuffled = copy.deepcopy(THREE_DAY_LOCATION)
    random.shuffle(shuffled["WeatherElement"])
    for element in shuffled["WeatherElement"]:
        random.shuffle(element["Time"])
    body = json.dumps(documents.wrap_townships(THREE_DAY_LOCATION, shuffled)).encode()

    original, reordered = parse_township_forecasts(body).records

    assert reordered == original


@given(st.floats())
def test_number_and_its_text_parse_alike(number):
    assert parse_number(str(number), -45, 55) == parse_number(number, -45, 55)


@given(st.integers(0, 23))
def test_merging_the_same_issue_twice_changes_nothing(start_hour):
    start = f"2026-09-24 {start_hour:02}:00"
    newer_location = documents.build_location(documents.build_three_day_elements(start=start))
    body = json.dumps(documents.wrap_townships(THREE_DAY_LOCATION, newer_location)).encode()
    older, newer = parse_township_forecasts(body).records

    merged = newer.merge_over(older)

    assert newer.merge_over(merged) == merged
