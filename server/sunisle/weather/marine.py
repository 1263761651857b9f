"""Waves, sea temperature, tides and the coastal forecast for a location."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import lru_cache

from pydantic import TypeAdapter

from sunisle.geography.cells import Cell, find_cell
from sunisle.weather.current import Sourced, Wind, attach_source, is_recent
from sunisle.weather.index import WeatherIndex
from sunisle.weather.land import drop_past_steps, find_current_step
from sunisle.weather.records import (
    CoastalForecast,
    CoastalStepRecord,
    MarineObservation,
    Reading,
    Site,
    TideForecast,
)
from sunisle.weather.schemas import DataSource, MarineForecast, Tide
from sunisle.weather.sites import Location, describe_source

MAX_INLAND_DISTANCE_KM = 5
# A cell whose centre is nearer to the shore than this also contains land.
MIN_OFFSHORE_DISTANCE_KM = 1
MAX_BUOY_DISTANCE_KM = 20
MAX_SEA_TEMPERATURE_DISTANCE_KM = 40
MAX_COASTAL_AREA_DISTANCE_KM = 30
MAX_TIDE_LOCATION_DISTANCE_KM = 25
MAX_WAVE_AGE = timedelta(hours=3)
MAX_SEA_TEMPERATURE_AGE = timedelta(hours=6)
MAX_COASTAL_FORECAST_AGE = timedelta(hours=24)
MARINE_HORIZON = timedelta(hours=72)
TIDE_HORIZON = timedelta(days=8)
# The line to a site on the same coast can cut across a headland, but not through the interior.
MAX_HEADLAND_DEPTH_KM = 3
PATH_SAMPLE_SPACING_KM = 3
# More than the number of coastal areas or of tide locations.
SECTION_CACHE_SIZE = 512

MARINE_HOURLY_ADAPTER = TypeAdapter(list[MarineForecast])
TIDES_ADAPTER = TypeAdapter(list[Tide])


@dataclass(frozen=True, slots=True)
class MarineSection:
    wave: Sourced[float]
    sea_temp: Sourced[float]
    wind: Sourced[Wind]
    forecast_source: DataSource | None = None
    tide_source: DataSource | None = None
    marine_hourly_json: bytes = b"[]"
    tides_json: bytes = b"[]"


INLAND_SECTION = MarineSection(Sourced(), Sourced(), Sourced())


def is_offshore(cell: Cell) -> bool:
    return cell.is_at_sea and cell.coast_distance_km > MIN_OFFSHORE_DISTANCE_KM


def get_inland_distance_km(cell: Cell | None) -> float:
    return 0 if cell is None or cell.is_at_sea else cell.coast_distance_km


def is_on_same_coast(location: Location, site: Site, distance_km: float) -> bool:
    max_depth_km = max(MAX_HEADLAND_DEPTH_KM, get_inland_distance_km(location.cell) + 1)
    segment_count = int(distance_km / PATH_SAMPLE_SPACING_KM) + 1
    for sample_index in range(1, segment_count):
        fraction = sample_index / segment_count
        cell = find_cell(
            location.lat + (site.lat - location.lat) * fraction,
            location.lon + (site.lon - location.lon) * fraction,
        )
        if get_inland_distance_km(cell) > max_depth_km:
            return False
    return True


@lru_cache(maxsize=SECTION_CACHE_SIZE)
def serialize_coastal_forecast(
    document: bytes, hour: datetime
) -> tuple[CoastalStepRecord | None, bytes]:
    steps = drop_past_steps(CoastalForecast.model_validate_json(document).steps, hour)
    steps_json = MARINE_HOURLY_ADAPTER.dump_json(
        [step for step in steps if step.time <= steps[0].time + MARINE_HORIZON]
    )
    return find_current_step(steps, hour), steps_json


@lru_cache(maxsize=SECTION_CACHE_SIZE)
def serialize_tides(document: bytes, today: date) -> bytes | None:
    """Includes the last tide before today, from which the curve starts. None if the table ended."""
    tides = TideForecast.model_validate_json(document).tides
    earlier = [tide for tide in tides if tide.time.date() < today]
    upcoming = [tide for tide in tides if today <= tide.time.date() < today + TIDE_HORIZON]
    return TIDES_ADAPTER.dump_json(earlier[-1:] + upcoming) if upcoming else None


def find_reading(
    index: WeatherIndex,
    location: Location,
    read_value: Callable[[MarineObservation], Reading | None],
    max_distance_km: float,
    max_age: timedelta,
    now: datetime,
) -> Sourced[float] | None:
    stations = index.marine_stations.find_nearest(location, max_distance_km)
    for (site, observation), distance_km in stations:
        reading = read_value(observation)
        if (
            reading is not None
            and is_recent(reading.observed_at, max_age, now)
            and is_on_same_coast(location, site, distance_km)
        ):
            source = describe_source(site, "station", distance_km, reading.observed_at)
            return Sourced(reading.value, source)
    return None


def find_coastal_forecast(
    index: WeatherIndex, location: Location, now: datetime
) -> tuple[CoastalStepRecord | None, bytes, DataSource | None]:
    areas = index.coastal_areas.find_nearest(location, MAX_COASTAL_AREA_DISTANCE_KM)
    for area, distance_km in areas:
        is_current = now - area.received_at <= MAX_COASTAL_FORECAST_AGE
        if is_current and is_on_same_coast(location, area.site, distance_km):
            step, steps_json = serialize_coastal_forecast(area.documents[0], now.replace(minute=0))
            if step is not None:
                return step, steps_json, area.describe(distance_km)
    return None, b"[]", None


def find_tides(
    index: WeatherIndex, location: Location, now: datetime
) -> tuple[bytes, DataSource | None]:
    tables = index.tide_locations.find_nearest(location, MAX_TIDE_LOCATION_DISTANCE_KM)
    for table, distance_km in tables:
        if is_on_same_coast(location, table.site, distance_km) and (
            tides_json := serialize_tides(table.documents[0], now.date())
        ):
            return tides_json, table.describe(distance_km)
    return b"[]", None


def build_marine_section(index: WeatherIndex, location: Location, now: datetime) -> MarineSection:
    if get_inland_distance_km(location.cell) > MAX_INLAND_DISTANCE_KM:
        return INLAND_SECTION
    step, marine_hourly_json, forecast_source = find_coastal_forecast(index, location, now)
    tides_json, tide_source = find_tides(index, location, now)
    wave = find_reading(
        index, location, lambda station: station.wave_m, MAX_BUOY_DISTANCE_KM, MAX_WAVE_AGE, now
    )
    sea_temp = find_reading(
        index,
        location,
        lambda station: station.sea_temp_c,
        MAX_SEA_TEMPERATURE_DISTANCE_KM,
        MAX_SEA_TEMPERATURE_AGE,
        now,
    )
    wind = None
    if step is not None and step.wind_kph is not None:
        wind = Wind(step.wind_kph, step.wind_direction_deg)
    return MarineSection(
        wave=wave or attach_source(step.wave_m if step else None, forecast_source),
        sea_temp=sea_temp or Sourced(),
        wind=attach_source(wind, forecast_source),
        forecast_source=forecast_source,
        tide_source=tide_source,
        marine_hourly_json=marine_hourly_json,
        tides_json=tides_json,
    )
