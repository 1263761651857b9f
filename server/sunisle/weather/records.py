"""Weather data as it is stored: independent of the providers' formats, in the API's units."""

import datetime
from typing import Self

from pydantic import BaseModel

from sunisle.schemas import TaiwanDatetime
from sunisle.weather.conditions import Condition
from sunisle.weather.schemas import ForecastPeriod, HourlyForecast, MarineForecast, Tide

# A new issue omits the hours that have passed, but today's values still need them.
RETAINED_HISTORY = datetime.timedelta(hours=24)
# A daily tide table is followed by a whole day of queries for the last tide before today.
RETAINED_TIDE_HISTORY = datetime.timedelta(hours=48)
# A lagging replica of the provider can answer with an earlier report. A larger difference means
# that the stored report has a wrong time.
MAX_REPLICA_LAG = datetime.timedelta(hours=3)


class Record(BaseModel):
    site_id: str

    def merge_over(self, previous: Self) -> Self:
        """Returns this record, with whatever it must keep from the one that it replaces."""
        return self


class Site(Record):
    name: str
    lat: float
    lon: float
    altitude_m: float | None = None


class Observation(Site):
    """One report of a weather station, a rain gauge or an air quality station."""

    observed_at: TaiwanDatetime
    temp_c: float | None = None
    humidity_percent: int | None = None
    wind_kph: float | None = None
    wind_direction_deg: int | None = None
    condition: Condition | None = None
    uv: float | None = None
    rain_mm: float | None = None
    aqi: int | None = None

    def merge_over(self, previous: Self) -> Self:
        lag = previous.observed_at - self.observed_at
        return previous if datetime.timedelta(0) < lag <= MAX_REPLICA_LAG else self


class StepRecord(HourlyForecast):
    humidity_percent: int | None
    wind_direction_deg: int | None


class PeriodRecord(ForecastPeriod):
    max_feels_like_c: float | None
    uv: float | None


class LandForecast(Site):
    """The 3-day product fills `steps`, and the 1-week product fills `periods`."""

    steps: list[StepRecord] = []
    periods: list[PeriodRecord] = []

    def merge_over(self, previous: Self) -> Self:
        steps, periods = previous.steps, previous.periods
        if self.steps:
            start = self.steps[0].time
            steps = [step for step in steps if start - RETAINED_HISTORY <= step.time < start]
        if self.periods:
            start = self.periods[0].start_time
            periods = [
                period.model_copy(update={"end_time": min(period.end_time, start)})
                for period in periods
                if start - RETAINED_HISTORY <= period.start_time < start
            ]
        return self.model_copy(
            update={"steps": steps + self.steps, "periods": periods + self.periods}
        )


class AirQualityForecast(Record):
    """`site_id` is a 5-digit county code."""

    aqi_by_date: dict[datetime.date, int]


class CoastalStepRecord(MarineForecast):
    wind_direction_deg: int | None


class CoastalForecast(Site):
    steps: list[CoastalStepRecord]

    def merge_over(self, previous: Self) -> Self:
        start = self.steps[0].time
        steps = [step for step in previous.steps if start - RETAINED_HISTORY <= step.time < start]
        return self.model_copy(update={"steps": steps + self.steps})


class TideForecast(Site):
    tides: list[Tide]

    def merge_over(self, previous: Self) -> Self:
        start = self.tides[0].time.replace(hour=0, minute=0, second=0, microsecond=0)
        tides = [
            tide for tide in previous.tides if start - RETAINED_TIDE_HISTORY <= tide.time < start
        ]
        return self.model_copy(update={"tides": tides + self.tides})


class Reading(BaseModel):
    value: float
    observed_at: TaiwanDatetime


class MarineObservation(Record):
    """The newest valid readings of a buoy or tide gauge, whose position is in another dataset."""

    wave_m: Reading | None
    sea_temp_c: Reading | None
