"""Chooses the land forecast for a location and prepares it for the snapshot."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import lru_cache, reduce
from typing import TypeVar

from pydantic import TypeAdapter

from sunisle.geography.distance import calculate_distance_km
from sunisle.weather.daily import MAX_STEP_DURATION, build_daily_forecasts
from sunisle.weather.index import WeatherIndex
from sunisle.weather.records import CoastalStepRecord, LandForecast, PeriodRecord, StepRecord
from sunisle.weather.schemas import DailyForecast, ForecastPeriod, HourlyForecast
from sunisle.weather.sites import ForecastSite, Location

MAX_POINT_DISTANCE_KM = 3
MAX_FORECAST_AGE = timedelta(hours=48)
# About twice the number of townships and recreation points.
SECTION_CACHE_SIZE = 2048

HOURLY_ADAPTER = TypeAdapter(list[HourlyForecast])
PERIODS_ADAPTER = TypeAdapter(list[ForecastPeriod])
DAILY_ADAPTER = TypeAdapter(list[DailyForecast])

Step = TypeVar("Step", StepRecord, CoastalStepRecord)


@dataclass(frozen=True, slots=True)
class LandSection:
    """One site's forecast as of one hour. Every cell that uses the site shares it."""

    current_step: StepRecord | None = None
    current_period: PeriodRecord | None = None
    horizon_days: int = 0
    hourly_json: bytes = b"[]"
    periods_json: bytes = b"[]"
    daily_json: bytes = b"[]"


def select_forecast_site(
    index: WeatherIndex, location: Location, now: datetime
) -> tuple[ForecastSite, float] | None:
    """Returns the recreation point or township whose forecast applies, and its distance in km."""
    candidates = list(index.recreation_points.find_nearest(location, MAX_POINT_DISTANCE_KM))
    if (township := index.townships.get(location.cell.township.code)) is not None:
        site = township.site
        candidates.append(
            (township, calculate_distance_km(location.lat, location.lon, site.lat, site.lon))
        )

    def rank_candidate(candidate: tuple[ForecastSite, float]) -> tuple[bool, float]:
        # Rounding moves a request for a peak by up to 0.8 km, possibly towards another peak.
        forecast, distance_km = candidate
        site_cell = round(forecast.site.lat, 2), round(forecast.site.lon, 2)
        return site_cell != (location.lat, location.lon), distance_km

    current = [item for item in candidates if now - item[0].received_at <= MAX_FORECAST_AGE]
    return min(current, key=rank_candidate, default=None)


def drop_past_steps(steps: Sequence[Step], now: datetime) -> list[Step]:
    """Returns the step that contains `now`, if one does, and those after it."""
    started = [step for step in steps if now - MAX_STEP_DURATION < step.time <= now]
    return started[-1:] + [step for step in steps if step.time > now]


def find_current_step(remaining_steps: Sequence[Step], now: datetime) -> Step | None:
    """Accepts a step that starts soon, because CWA publishes an issue before its first step."""
    if remaining_steps and remaining_steps[0].time <= now + MAX_STEP_DURATION:
        return remaining_steps[0]
    return None


def remove_wind(forecast: LandForecast) -> None:
    items: list[StepRecord | PeriodRecord] = [*forecast.steps, *forecast.periods]
    for item in items:
        item.wind_kph = None
        item.is_wind_lower_bound = False


@lru_cache(maxsize=SECTION_CACHE_SIZE)
def build_land_section(
    documents: tuple[bytes, ...],
    aqi_items: tuple[tuple[date, int], ...],
    hour: datetime,
    is_offshore: bool,
) -> LandSection:
    forecast = reduce(LandForecast.merge_over, map(LandForecast.model_validate_json, documents))
    if is_offshore:
        # Land wind is far weaker than the wind at sea, which `marineHourly` gives.
        remove_wind(forecast)
    steps = drop_past_steps(forecast.steps, hour)
    steps_end = steps[-1].time + MAX_STEP_DURATION if steps else hour
    daily = build_daily_forecasts(forecast, dict(aqi_items), hour)
    return LandSection(
        current_step=find_current_step(steps, hour),
        current_period=next(
            (period for period in forecast.periods if period.start_time <= hour < period.end_time),
            None,
        ),
        horizon_days=(daily[-1].date - hour.date()).days + 1 if daily else 0,
        hourly_json=HOURLY_ADAPTER.dump_json(list(steps)),
        periods_json=PERIODS_ADAPTER.dump_json(
            [period for period in forecast.periods if period.end_time > steps_end]
        ),
        daily_json=DAILY_ADAPTER.dump_json(daily),
    )
