from collections import defaultdict
from datetime import date, datetime, timedelta
from math import ceil, cos, exp, tau

import httpx

from dev.providers.climate import simulate_sea
from dev.providers.observations import floor_time
from dev.providers.places import Place, list_named_places, list_shore_places
from dev.providers.responder import Json, Responder, wrap_rest_records
from sunisle.clock import TAIWAN_TIME
from sunisle.context import Context

# A quarter of a lunar day separates a high tide from a low tide.
TIDE_INTERVAL = timedelta(hours=6, minutes=12, seconds=37)
SPRING_TIDE_CYCLE = timedelta(days=14.765)
REFERENCE_SPRING_TIDE = datetime(2026, 1, 20, 6, 40, tzinfo=TAIWAN_TIME)
TIDE_TABLE_DURATION = timedelta(days=16)


def get_strait_fraction(place: Place) -> float:
    """1 in the middle of the Taiwan Strait, where tides are largest and latest."""
    if place.lon < 120.1 and place.lat > 24:
        return 1
    return exp(-(((place.lat - 24.3) / 0.95) ** 2)) if place.lon < 121.2 else 0


def build_tide_location(place: Place, now: datetime) -> Json:
    # The table starts yesterday, as that of a server that also has the previous download would.
    start = floor_time(now, 60).replace(hour=0) - timedelta(days=1)
    strait = get_strait_fraction(place)
    origin = REFERENCE_SPRING_TIDE + timedelta(hours=5 * strait)
    first_index = ceil((start - origin) / TIDE_INTERVAL)
    events_by_date: dict[date, list[Json]] = defaultdict(list)
    for index in range(first_index, first_index + TIDE_TABLE_DURATION // TIDE_INTERVAL):
        time = floor_time(origin + index * TIDE_INTERVAL, 1)
        is_high = index % 2 == 0
        spring_factor = 1 + 0.3 * cos(tau * ((time - origin) / SPRING_TIDE_CYCLE))
        height_cm = (45 + 160 * strait) * spring_factor * (1 if is_high else -1)
        daily_inequality_cm = 12 * cos(tau * (index + 0.5) / 4)
        events_by_date[time.date()].append(
            {
                "DateTime": time,
                "Tide": "滿潮" if is_high else "乾潮",
                "TideHeights": {"AboveLocalMSL": round(height_cm + daily_inequality_cm)},
            }
        )
    days = [{"Date": day, "Time": events} for day, events in events_by_date.items()]
    return {
        "LocationId": place.id,
        "LocationName": place.name,
        "Latitude": str(place.lat),
        "Longitude": str(place.lon),
        "TimePeriods": {"Daily": days},
    }


def build_tide_response(_request: httpx.Request, context: Context) -> Json:
    now = context.clock()
    forecasts = [{"Location": build_tide_location(place, now)} for place in list_shore_places()]
    return wrap_rest_records("F-A0021-001", {"TideForecasts": forecasts})


def build_buoy_list_response(_request: httpx.Request, _context: Context) -> Json:
    locations = [
        {
            "Station": {
                "StationID": place.id,
                "StationName": place.name,
                "StationLatitude": str(place.lat),
                "StationLongitude": str(place.lon),
            }
        }
        for place in list_named_places("buoy")
    ]
    data = {"SeaSurfaceObs": {"Location": locations}}
    return {"cwaopendata": {"Resources": {"Resource": {"Data": data}}}}


def build_buoy_reports(place: Place, time: datetime) -> Json:
    sea = simulate_sea(place, time)
    values = {"WaveHeight": str(sea.wave_m), "SeaTemperature": str(sea.temp_c)}
    return {
        "Station": {"StationID": place.id},
        "StationObsTimes": {"StationObsTime": [{"DateTime": time, "WeatherElements": values}]},
    }


def build_buoy_response(_request: httpx.Request, context: Context) -> Json:
    time = floor_time(context.clock(), 60)
    locations = [build_buoy_reports(place, time) for place in list_named_places("buoy")]
    return {"Success": "true", "Records": {"SeaSurfaceObs": {"Location": locations}}}


MARINE_RESPONDERS: dict[str, Responder] = {
    "F-A0021-001": build_tide_response,
    "O-B0075-001": build_buoy_response,
    "O-B0076-001": build_buoy_list_response,
}
