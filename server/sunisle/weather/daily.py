"""Summarizes a forecast by date. A night belongs to the date on which it starts, as at CWA."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import date, datetime, timedelta

from sunisle.weather.records import LandForecast, PeriodRecord, StepRecord
from sunisle.weather.schemas import DailyForecast

MAX_STEP_DURATION = timedelta(hours=3)
# The 3-day product describes a date only if it reaches the afternoon maximum.
AFTERNOON_HOUR = 15
NOON_HOUR = 12


def find_maximum(values: Iterable[float | None]) -> float | None:
    return max((value for value in values if value is not None), default=None)


def find_minimum(values: Iterable[float | None]) -> float | None:
    return min((value for value in values if value is not None), default=None)


def convert_step_to_period(step: StepRecord) -> PeriodRecord:
    return PeriodRecord(
        start_time=step.time,
        end_time=step.time + MAX_STEP_DURATION,
        min_temp_c=step.temp_c,
        max_temp_c=step.temp_c,
        max_feels_like_c=step.feels_like_c,
        rain_chance=step.rain_chance,
        wind_kph=step.wind_kph,
        is_wind_lower_bound=step.is_wind_lower_bound,
        uv=None,
        condition=step.condition,
    )


def group_periods_by_date(forecast: LandForecast) -> dict[date, list[PeriodRecord]]:
    """Uses the 1-week product, and the 3-day product for the dates that it lacks."""
    periods_by_date: dict[date, list[PeriodRecord]] = defaultdict(list)
    for period in forecast.periods:
        periods_by_date[period.start_time.date()].append(period)
    step_dates = {step.time.date() for step in forecast.steps if step.time.hour >= AFTERNOON_HOUR}
    missing_dates = step_dates - periods_by_date.keys()
    for step in forecast.steps:
        if step.time.date() in missing_dates:
            periods_by_date[step.time.date()].append(convert_step_to_period(step))
    return periods_by_date


def summarize_date(
    day: date, periods: Sequence[PeriodRecord], aqi: int | None, now: datetime
) -> DailyForecast:
    """Temperatures and UV cover the whole date; rain, wind and condition only what remains."""
    remaining = [period for period in periods if period.end_time > now] or periods
    noon = remaining[0].start_time.replace(hour=NOON_HOUR)
    daytime = next((period for period in remaining if period.end_time > noon), remaining[-1])
    rain_chances = [period.rain_chance for period in remaining if period.rain_chance is not None]
    return DailyForecast(
        date=day,
        min_temp_c=find_minimum(period.min_temp_c for period in periods),
        max_temp_c=find_maximum(period.max_temp_c for period in periods),
        max_feels_like_c=find_maximum(period.max_feels_like_c for period in periods),
        rain_chance=max(rain_chances, default=None),
        wind_kph=find_maximum(period.wind_kph for period in remaining),
        is_wind_lower_bound=any(period.is_wind_lower_bound for period in remaining),
        uv=find_maximum(period.uv for period in periods),
        aqi=aqi,
        condition=daytime.condition,
    )


def build_daily_forecasts(
    forecast: LandForecast, aqi_by_date: Mapping[date, int], now: datetime
) -> list[DailyForecast]:
    return [
        summarize_date(day, periods, aqi_by_date.get(day), now)
        for day, periods in sorted(group_periods_by_date(forecast).items())
        if day >= now.date()
    ]
