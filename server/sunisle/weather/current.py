"""Current conditions: each field from the nearest usable station, else from the forecast."""

from collections.abc import Callable, Iterable
from datetime import datetime, timedelta
from typing import Generic, NamedTuple, TypeVar

from sunisle.weather.conditions import Condition
from sunisle.weather.index import MAX_STATION_AGE, WeatherIndex
from sunisle.weather.land import LandSection
from sunisle.weather.records import Observation
from sunisle.weather.schemas import DataSource
from sunisle.weather.sites import Location, SiteIndex, describe_source

MAX_STATION_DISTANCE_KM = 10
# Beyond this a station can be at another altitude, so it has to agree with the forecast.
NEARBY_STATION_DISTANCE_KM = 2
MAX_FORECAST_DIFFERENCE_C = 3
MAX_RAIN_GAUGE_DISTANCE_KM = 10
MAX_UV_STATION_DISTANCE_KM = 20
MAX_AIR_QUALITY_DISTANCE_KM = 25
MAX_RAIN_AGE = timedelta(hours=1)
MAX_UV_AGE = timedelta(hours=1)
MAX_AIR_QUALITY_AGE = timedelta(hours=3)
DAYTIME_HOURS = range(6, 18)

T = TypeVar("T")


class Sourced(NamedTuple, Generic[T]):
    """A value and where it comes from. Both are None when the value is missing."""

    value: T | None = None
    source: DataSource | None = None


class Wind(NamedTuple):
    kph: float
    direction_deg: int | None
    is_lower_bound: bool = False


def attach_source(value: T | None, source: DataSource | None) -> Sourced[T]:
    return Sourced(value, None if value is None else source)


def is_recent(observed_at: datetime, max_age: timedelta, now: datetime) -> bool:
    """Also rejects a time that is as far in the future."""
    return abs(now - observed_at) <= max_age


def read_first_value(
    stations: Iterable[tuple[Observation, float]], read_value: Callable[[Observation], T | None]
) -> Sourced[T] | None:
    for station, distance_km in stations:
        if (value := read_value(station)) is not None:
            source = describe_source(station, "station", distance_km, station.observed_at)
            return Sourced(value, source)
    return None


def read_station_wind(station: Observation) -> Wind | None:
    if station.wind_kph is None:
        return None
    return Wind(station.wind_kph, station.wind_direction_deg)


class CurrentConditions:
    def __init__(
        self,
        index: WeatherIndex,
        location: Location,
        forecast: LandSection,
        forecast_source: DataSource | None,
        now: datetime,
    ) -> None:
        self._index = index
        self._location = location
        self._step = forecast.current_step
        self._period = forecast.current_period
        self._forecast_source = forecast_source
        self._now = now
        self.has_station_in_range = False
        self._stations = self._select_stations()

    def get_temperature(self) -> Sourced[float]:
        observed = read_first_value(self._stations, lambda station: station.temp_c)
        return observed or self._use_forecast(self._step.temp_c if self._step else None)

    def get_humidity(self) -> Sourced[int]:
        observed = read_first_value(self._stations, lambda station: station.humidity_percent)
        return observed or self._use_forecast(self._step.humidity_percent if self._step else None)

    def get_wind(self) -> Sourced[Wind]:
        if observed := read_first_value(self._stations, read_station_wind):
            return observed
        forecast = self._step or self._period
        if forecast is None or forecast.wind_kph is None:
            return Sourced()
        direction_deg = self._step.wind_direction_deg if self._step else None
        return self._use_forecast(
            Wind(forecast.wind_kph, direction_deg, forecast.is_wind_lower_bound)
        )

    def get_rain(self) -> Sourced[float]:
        gauges = self._find_recent(
            self._index.rain_gauges, MAX_RAIN_GAUGE_DISTANCE_KM, MAX_RAIN_AGE
        )
        return read_first_value(gauges, lambda gauge: gauge.rain_mm) or Sourced()

    def get_uv(self) -> Sourced[float]:
        stations = self._find_recent(
            self._index.uv_stations, MAX_UV_STATION_DISTANCE_KM, MAX_UV_AGE
        )
        if observed := read_first_value(stations, lambda station: station.uv):
            return observed
        if self._period is None:
            return Sourced()
        # The forecast is the day's maximum, which does not apply at night.
        return self._use_forecast(self._period.uv if self._now.hour in DAYTIME_HOURS else 0)

    def get_aqi(self) -> Sourced[int]:
        stations = self._find_recent(
            self._index.air_quality_stations, MAX_AIR_QUALITY_DISTANCE_KM, MAX_AIR_QUALITY_AGE
        )
        return read_first_value(stations, lambda station: station.aqi) or Sourced()

    def get_rain_chance(self) -> int | None:
        if self._step and self._step.rain_chance is not None:
            return self._step.rain_chance
        return self._period.rain_chance if self._period else None

    def get_condition(self) -> Condition | None:
        for station, _ in self._stations:
            if station.condition is not None:
                return station.condition
        forecast = self._step or self._period
        return forecast.condition if forecast else None

    def estimate_feels_like(self, temp_c: float | None) -> float | None:
        """Stations report none, so this adds the forecast's offset to the current temperature."""
        step = self._step
        if temp_c is None or step is None or step.temp_c is None or step.feels_like_c is None:
            return None
        return round(temp_c + step.feels_like_c - step.temp_c, 1)

    def _use_forecast(self, value: T | None) -> Sourced[T]:
        return attach_source(value, self._forecast_source)

    def _find_recent(
        self, stations: SiteIndex[Observation], max_distance_km: float, max_age: timedelta
    ) -> Iterable[tuple[Observation, float]]:
        for station, distance_km in stations.find_nearest(self._location, max_distance_km):
            if is_recent(station.observed_at, max_age, self._now):
                yield station, distance_km

    def _select_stations(self) -> list[tuple[Observation, float]]:
        """Lists the usable stations, nearest first, up to the first that has every field."""
        selected = []
        nearest = self._index.stations.find_nearest(self._location, MAX_STATION_DISTANCE_KM)
        for station, distance_km in nearest:
            self.has_station_in_range = True
            if not is_recent(station.observed_at, MAX_STATION_AGE, self._now):
                continue
            if distance_km <= NEARBY_STATION_DISTANCE_KM or self._agrees_with_forecast(station):
                selected.append((station, distance_km))
                if None not in (station.temp_c, station.humidity_percent, station.wind_kph):
                    break
        return selected

    def _agrees_with_forecast(self, station: Observation) -> bool:
        if station.temp_c is None or self._step is None or self._step.temp_c is None:
            return False
        return abs(station.temp_c - self._step.temp_c) <= MAX_FORECAST_DIFFERENCE_C
