from collections.abc import Callable, Mapping, Sequence
from datetime import datetime, timedelta
from functools import partial

import httpx

from dev.providers.climate import Weather, simulate_sea, simulate_weather
from dev.providers.places import Place, get_township_place, list_named_places, list_shore_places
from dev.providers.responder import Json, Responder, wrap_rest_records
from sunisle.context import Context
from sunisle.geography.townships import get_townships_by_county
from sunisle.providers.datasets import RECREATION_DATASET_IDS, TOWNSHIP_DATASET_IDS

HOUR = timedelta(hours=1)
STEP_OFFSETS_HOURS = (*range(36), *range(36, 96, 3))
RAIN_CHANCE_PERIOD_COUNT = 7
MAX_LAND_WIND_MPS = 11
WIND_DIRECTIONS = {45: "東北風", 225: "西南風"}

# An element's name, and its times (without `ElementValue`) and values.
Elements = Mapping[str, Sequence[tuple[Json, Json]]]
ElementBuilder = Callable[[Place, datetime], Elements]


def get_issue_start(now: datetime) -> datetime:
    return now.replace(hour=now.hour // 6 * 6, minute=0, second=0, microsecond=0)


def format_wind(wind_mps: float) -> Json:
    is_capped = wind_mps >= MAX_LAND_WIND_MPS
    return {"WindSpeed": f">= {MAX_LAND_WIND_MPS}" if is_capped else str(round(wind_mps))}


def format_wind_direction(weather: Weather) -> Json:
    return {"WindDirection": WIND_DIRECTIONS[weather.wind_direction_deg]}


def format_integer(key: str, value: float) -> Json:
    return {key: str(round(value))}


def build_three_day_elements(place: Place, now: datetime) -> Elements:
    times = [get_issue_start(now) + offset * HOUR for offset in STEP_OFFSETS_HOURS]
    samples = [(time, simulate_weather(place, time)) for time in times]
    three_hourly = [(time, weather) for time, weather in samples if time.hour % 3 == 0]

    def list_instants(
        items: list[tuple[datetime, Weather]], format_values: Callable[[Weather], Json]
    ) -> list[tuple[Json, Json]]:
        return [({"DataTime": time}, format_values(weather)) for time, weather in items]

    def list_periods(format_values: Callable[[Weather], Json]) -> list[tuple[Json, Json]]:
        return [
            ({"StartTime": time, "EndTime": time + 3 * HOUR}, format_values(weather))
            for time, weather in three_hourly
        ]

    return {
        "溫度": list_instants(samples, lambda item: format_integer("Temperature", item.temp_c)),
        "體感溫度": list_instants(
            samples, lambda item: format_integer("ApparentTemperature", item.feels_like_c)
        ),
        "相對濕度": list_instants(
            samples, lambda item: format_integer("RelativeHumidity", item.humidity_percent)
        ),
        "風速": list_instants(three_hourly, lambda item: format_wind(item.wind_mps)),
        "風向": list_instants(three_hourly, format_wind_direction),
        "3小時降雨機率": list_periods(
            lambda item: format_integer("ProbabilityOfPrecipitation", item.rain_chance)
        ),
        "天氣現象": list_periods(lambda item: {"WeatherCode": f"{item.weather_code:02}"}),
    }


def build_week_elements(place: Place, now: datetime) -> Elements:
    """Always includes today's daytime, as a server that received the morning issue would have."""
    morning = now.replace(hour=6, minute=0, second=0, microsecond=0)
    boundaries = [morning + index * 12 * HOUR for index in range(15)]
    if now < morning:
        boundaries.insert(0, morning - 6 * HOUR)
    elements: dict[str, list[tuple[Json, Json]]] = {}
    for index, start in enumerate(boundaries[:-1]):
        end = boundaries[index + 1]
        offsets = range(0, (end - start) // HOUR + 1, 2)
        samples = [simulate_weather(place, start + offset * HOUR) for offset in offsets]
        wettest = max(samples, key=lambda item: item.cloud_cover_percent)
        rain_chance = str(wettest.rain_chance) if index < RAIN_CHANCE_PERIOD_COUNT else "-"
        values_by_name: dict[str, Json] = {
            "最高溫度": format_integer("MaxTemperature", max(item.temp_c for item in samples)),
            "最低溫度": format_integer("MinTemperature", min(item.temp_c for item in samples)),
            "最高體感溫度": format_integer(
                "MaxApparentTemperature", max(item.feels_like_c for item in samples)
            ),
            "風速": format_wind(max(item.wind_mps for item in samples)),
            "12小時降雨機率": {"ProbabilityOfPrecipitation": rain_chance},
            "天氣現象": {"WeatherCode": f"{wettest.weather_code:02}"},
        }
        if start.hour == morning.hour:
            values_by_name["紫外線指數"] = format_integer(
                "UVIndex", max(item.uv for item in samples)
            )
        for name, values in values_by_name.items():
            elements.setdefault(name, []).append(({"StartTime": start, "EndTime": end}, values))
    return elements


def build_coastal_elements(place: Place, now: datetime) -> Elements:
    elements: dict[str, list[tuple[Json, Json]]] = {}
    for offset in range(0, 97, 3):
        time = get_issue_start(now) + offset * HOUR
        sea, weather = simulate_sea(place, time), simulate_weather(place, time)
        values_by_name: dict[str, Json] = {
            "浪高": {"WaveHeight": str(sea.wave_m)},
            "浪週期": {"WavePeriod": str(sea.wave_period_s)},
            "風速": {"WindSpeed": str(sea.wind_mps)},
            "風向": format_wind_direction(weather),
            "雲量": format_integer("SkyCover", weather.cloud_cover_percent),
        }
        for name, values in values_by_name.items():
            elements.setdefault(name, []).append(({"DataTime": time}, values))
    return elements


def build_location(place: Place, elements: Elements, *, is_rest: bool) -> Json:
    parameter = {"ParameterName": "id", "ParameterValue": place.id}
    return {
        "LocationName": place.name,
        "Latitude": str(place.lat),
        "Longitude": str(place.lon),
        **({"Geocode": place.id} if is_rest else {"ParameterSet": {"Parameter": parameter}}),
        "WeatherElement": [
            {
                "ElementName": name,
                "Time": [
                    {**times, "ElementValue": [values] if is_rest else values}
                    for times, values in entries
                ],
            }
            for name, entries in elements.items()
        ],
    }


PRODUCT_BUILDERS: tuple[ElementBuilder, ...] = (build_three_day_elements, build_week_elements)


def build_township_response(request: httpx.Request, context: Context) -> Json:
    requested_ids = request.url.params["locationId"].split(",")
    groups = [
        {
            "Dataid": dataset_id.removeprefix("F-"),
            "Location": [
                build_location(place, build_elements(place, context.clock()), is_rest=True)
                for place in map(get_township_place, get_townships_by_county()[county_code])
            ],
        }
        for county_code, dataset_ids in TOWNSHIP_DATASET_IDS.items()
        for dataset_id, build_elements in zip(dataset_ids, PRODUCT_BUILDERS, strict=True)
        if dataset_id in requested_ids
    ]
    return wrap_rest_records("F-D0047-093", {"Locations": groups})


def build_forecast_file(
    list_places: Callable[[], list[Place]],
    build_elements: ElementBuilder,
    _request: httpx.Request,
    context: Context,
) -> Json:
    locations = [
        build_location(place, build_elements(place, context.clock()), is_rest=False)
        for place in list_places()
    ]
    return {"cwaopendata": {"Dataset": {"Locations": {"Location": locations}}}}


def list_coastal_areas() -> list[Place]:
    county_name_length = 3
    return [
        Place(f"{place.id}C01", f"{place.name[county_name_length:]}沿海", place.lat, place.lon, 0)
        for place in list_shore_places()
    ]


FORECAST_RESPONDERS: dict[str, Responder] = {
    "F-D0047-093": build_township_response,
    "F-D0047-095": partial(build_forecast_file, list_coastal_areas, build_coastal_elements),
    **{
        dataset_id: partial(build_forecast_file, partial(list_named_places, category), builder)
        for category, dataset_ids in RECREATION_DATASET_IDS.items()
        for dataset_id, builder in zip(dataset_ids, PRODUCT_BUILDERS, strict=True)
    },
}
