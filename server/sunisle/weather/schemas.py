import datetime
from typing import Literal

from pydantic import Field

from sunisle.alerts.schemas import Warning
from sunisle.schemas import Schema, TaiwanDatetime
from sunisle.weather.conditions import Condition

PointCategory = Literal[
    "mountain",
    "forest",
    "national_park",
    "scenic_area",
    "beach",
    "stargazing",
    "port",
    "sea_fishing",
]
SourceKind = Literal["station", "township", "coastal_area", "tide_location", PointCategory]


class ForecastPoint(Schema):
    """A named place for which CWA issues a forecast of its own."""

    id: str
    name: str = Field(examples=["玉山"])
    category: PointCategory
    lat: float
    lon: float


class HourlyForecast(Schema):
    """One forecast step, which lasts until the next: 1 hour at first, then 3 hours."""

    time: TaiwanDatetime
    temp_c: float | None
    feels_like_c: float | None
    rain_chance: int | None
    """Percent, for the 3-hour period that contains the step."""
    wind_kph: float | None
    is_wind_lower_bound: bool
    condition: Condition | None


class ForecastPeriod(Schema):
    """Half a day, with boundaries at 06:00 and 18:00."""

    start_time: TaiwanDatetime
    end_time: TaiwanDatetime
    min_temp_c: float | None
    max_temp_c: float | None
    rain_chance: int | None
    """Percent. CWA publishes it for the first 3 or 4 days only."""
    wind_kph: float | None
    is_wind_lower_bound: bool
    condition: Condition | None


class DailyForecast(Schema):
    date: datetime.date
    min_temp_c: float | None
    max_temp_c: float | None
    max_feels_like_c: float | None
    rain_chance: int | None
    """Percent; the highest of the date's periods."""
    wind_kph: float | None
    is_wind_lower_bound: bool
    uv: float | None
    """Maximum UV index."""
    aqi: int | None
    condition: Condition | None


class MarineForecast(Schema):
    """One 3-hour step of the coastal forecast."""

    time: TaiwanDatetime
    wave_m: float | None
    wave_period_s: float | None
    wind_kph: float | None
    cloud_cover_percent: int | None


class Tide(Schema):
    time: TaiwanDatetime
    type: Literal["high", "low"]
    height_m: float | None
    """Relative to local mean sea level, so it can be negative."""


class DataSource(Schema):
    name: str = Field(examples=["臺北"])
    kind: SourceKind
    distance_km: float
    """From the centre of the snapshot's 0.01° cell."""
    altitude_m: float | None
    time: TaiwanDatetime
    """Observation time of a station; for a forecast, when the server received the issue."""


class DataSources(Schema):
    """Where each value comes from. A current value whose `kind` is not `station` is a forecast."""

    forecast: DataSource | None
    temperature: DataSource | None
    humidity: DataSource | None
    wind: DataSource | None
    rain: DataSource | None
    uv: DataSource | None
    aqi: DataSource | None
    wave: DataSource | None
    sea_temp: DataSource | None
    tide: DataSource | None
    marine_forecast: DataSource | None


class SnapshotSummary(Schema):
    key: str = Field(examples=["25.03,121.54"])
    """The requested coordinates, rounded to 2 decimals."""
    fetched_at: TaiwanDatetime
    """When the server last received new land observations, or the forecast if none apply."""
    temp_c: float | None = Field(examples=[25.4])
    feels_like_c: float | None
    humidity_percent: int | None
    condition: Condition | None
    rain_mm: float | None
    """Rainfall in the last hour."""
    rain_chance: int | None
    """Percent, for the current forecast period."""
    wind_kph: float | None
    wind_direction_deg: int | None
    """Bearing that the wind blows from."""
    is_wind_lower_bound: bool
    """True when CWA forecasts only that the wind is at least `windKph`."""
    uv: float | None
    aqi: int | None
    wave_m: float | None
    sea_temp_c: float | None
    forecast_horizon_days: int
    """Number of dates, counting today, that the forecast covers; 0 without a forecast."""
    attribution: str
    is_sample_data: bool
    """True when the values do not come from the providers."""
    data_sources: DataSources


class WeatherSnapshot(SnapshotSummary):
    alerts: list[Warning]
    """Warnings of every township that the cell touches."""
    hourly: list[HourlyForecast]
    """From the step that contains the current time."""
    periods: list[ForecastPeriod]
    """The half days that end after `hourly` does."""
    daily: list[DailyForecast]
    """From today."""
    marine_hourly: list[MarineForecast]
    """72 hours; empty inland."""
    tides: list[Tide]
    """From the last event before today through the forecast horizon; empty inland."""
