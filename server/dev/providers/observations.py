from datetime import datetime, timedelta
from functools import partial

import httpx

from dev.providers.climate import Weather, simulate_aqi, simulate_weather
from dev.providers.places import LOWLAND_ALTITUDE_M, Place, get_township_place, list_station_places
from dev.providers.responder import Json, Responder, wrap_rest_records
from sunisle.context import Context
from sunisle.geography.townships import get_townships_by_county
from sunisle.providers.air_quality import COUNTY_CODES_BY_AREA, WHOLE_DAY

AIR_QUALITY_FORECAST_DAYS = 4


def floor_time(time: datetime, minutes: int) -> datetime:
    return time.replace(minute=time.minute // minutes * minutes, second=0, microsecond=0)


def shorten_name(place: Place) -> str:
    """Stations are named after a township without its suffix: 板橋 for 板橋區."""
    return place.name[:-1] if len(place.name) > 2 and place.name[-1] in "鄉鎮市區" else place.name


def describe_weather(weather: Weather) -> str:
    sky = ("晴", "多雲", "陰")[min(2, weather.cloud_cover_percent // 35)]
    if weather.rain_mm == 0:
        return sky
    return f"{sky}有雪" if weather.temp_c < 0 else f"{sky}有雨"


def build_station(place: Place, time: datetime, dataset_id: str) -> Json:
    weather = simulate_weather(place, time)
    position = {"StationLatitude": str(place.lat), "StationLongitude": str(place.lon)}
    station: Json = {
        "StationId": place.id,
        "StationName": shorten_name(place),
        "ObsTime": {"DateTime": time},
        "GeoInfo": {
            "Coordinates": [{"CoordinateName": "WGS84", **position}],
            "StationAltitude": str(place.altitude_m),
        },
    }
    if dataset_id == "O-A0002-001":
        return {**station, "RainfallElement": {"Past1hr": {"Precipitation": str(weather.rain_mm)}}}
    values = {
        "Weather": describe_weather(weather),
        "AirTemperature": str(weather.temp_c),
        "RelativeHumidity": str(weather.humidity_percent),
        "WindSpeed": str(weather.wind_mps),
        "WindDirection": str(weather.wind_direction_deg),
    }
    if dataset_id == "O-A0003-001":
        values["UVIndex"] = str(weather.uv)
    return {**station, "WeatherElement": values}


def build_station_response(dataset_id: str, _request: httpx.Request, context: Context) -> Json:
    time = floor_time(context.clock(), 60 if dataset_id == "O-A0001-001" else 10)
    stations = [build_station(place, time, dataset_id) for place in list_station_places()]
    return wrap_rest_records(dataset_id, {"Station": stations})


def build_air_quality_response(_request: httpx.Request, context: Context) -> list[Json]:
    time = floor_time(context.clock(), 60)
    return [
        {
            "siteid": place.id,
            "sitename": shorten_name(place),
            "latitude": str(place.lat),
            "longitude": str(place.lon),
            "aqi": str(simulate_aqi(place, time)),
            "publishtime": f"{time:%Y/%m/%d %H:%M:%S}",
        }
        for place in list_station_places()
        if place.altitude_m == LOWLAND_ALTITUDE_M
    ]


def build_air_quality_forecast_response(_request: httpx.Request, context: Context) -> list[Json]:
    now = context.clock()
    noons = [
        floor_time(now, 60).replace(hour=12) + timedelta(days=offset)
        for offset in range(AIR_QUALITY_FORECAST_DAYS)
    ]
    return [
        {
            "area": area,
            "forecastdate": noon.date(),
            "timeperiod": WHOLE_DAY,
            "aqi": str(simulate_aqi(get_township_place(get_townships_by_county()[code][0]), noon)),
            "publishtime": f"{now:%Y-%m-%d %H}:00",
        }
        for area, (code, *_) in COUNTY_CODES_BY_AREA.items()
        for noon in noons
    ]


OBSERVATION_RESPONDERS: dict[str, Responder] = {
    "O-A0001-001": partial(build_station_response, "O-A0001-001"),
    "O-A0002-001": partial(build_station_response, "O-A0002-001"),
    "O-A0003-001": partial(build_station_response, "O-A0003-001"),
    "aqx_p_432": build_air_quality_response,
    "aqf_p_01": build_air_quality_forecast_response,
}
