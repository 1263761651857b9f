"""Tides (F-A0021-001), and buoys and tide gauges (O-B0075-001, O-B0076-001)."""

from collections.abc import Callable
from typing import Literal

from pydantic import AliasPath, Field

from sunisle.providers.parsing import (
    ParseResult,
    ProviderLatitude,
    ProviderList,
    ProviderLongitude,
    ProviderModel,
    ProviderText,
    ProviderTime,
    find_records,
    parse_number,
    parse_records,
)
from sunisle.providers.stations import Position
from sunisle.providers.values import parse_sea_temperature, parse_wave_height
from sunisle.weather.records import MarineObservation, Reading, Site, TideForecast
from sunisle.weather.schemas import Tide

FILE_DATA_PATH = "cwaopendata.Resources.Resource.Data"


class TideEvent(ProviderModel):
    date_time: ProviderTime
    tide: Literal["滿潮", "乾潮"]
    height_cm: object = Field(None, validation_alias=AliasPath("TideHeights", "AboveLocalMSL"))


class TideDay(ProviderModel):
    time: ProviderList[TideEvent]


class TideLocation(ProviderModel):
    location_id: ProviderText
    location_name: ProviderText
    latitude: ProviderLatitude
    longitude: ProviderLongitude
    days: ProviderList[TideDay] = Field(validation_alias=AliasPath("TimePeriods", "Daily"))


class MarineStation(Position):
    station_id: ProviderText = Field(validation_alias="StationID")
    station_name: ProviderText


class MarineReport(ProviderModel):
    date_time: ProviderTime
    weather_elements: dict[str, object]


class MarineStationReports(ProviderModel):
    station_id: ProviderText = Field(validation_alias=AliasPath("Station", "StationID"))
    reports: ProviderList[MarineReport] = Field(
        validation_alias=AliasPath("StationObsTimes", "StationObsTime")
    )

    def find_newest_reading(
        self, key: str, parse_value: Callable[[object], float | None]
    ) -> Reading | None:
        for report in sorted(self.reports, key=lambda report: report.date_time, reverse=True):
            if (value := parse_value(report.weather_elements.get(key))) is not None:
                return Reading(value=value, observed_at=report.date_time)
        return None


def build_tide(event: TideEvent) -> Tide:
    # This dataset has no missing-value marker: -99 cm is an ordinary low tide.
    height_cm = parse_number(event.height_cm, -800, 800)
    return Tide(
        time=event.date_time,
        type="high" if event.tide == "滿潮" else "low",
        height_m=None if height_cm is None else round(height_cm / 100, 2),
    )


def parse_tide_location(item: object) -> TideForecast:
    location = TideLocation.model_validate(item)
    tides = [build_tide(event) for day in location.days for event in day.time]
    if not tides:
        raise ValueError(f"location {location.location_id} has no tides")
    return TideForecast(
        site_id=location.location_id,
        name=location.location_name,
        lat=location.latitude,
        lon=location.longitude,
        tides=sorted(tides, key=lambda tide: tide.time),
    )


def parse_marine_station(item: object) -> Site:
    station = MarineStation.model_validate(item)
    return Site(
        site_id=station.station_id,
        name=station.station_name,
        lat=station.station_latitude,
        lon=station.station_longitude,
    )


def parse_marine_observation(item: object) -> MarineObservation:
    station = MarineStationReports.model_validate(item)
    return MarineObservation(
        site_id=station.station_id,
        wave_m=station.find_newest_reading("WaveHeight", parse_wave_height),
        sea_temp_c=station.find_newest_reading("SeaTemperature", parse_sea_temperature),
    )


def parse_tides(body: bytes) -> ParseResult[TideForecast]:
    items = find_records(
        body, "records.TideForecasts.Location", f"{FILE_DATA_PATH}.TideForecasts.Location"
    )
    return parse_records(items, parse_tide_location)


def parse_marine_stations(body: bytes) -> ParseResult[Site]:
    items = find_records(body, f"{FILE_DATA_PATH}.SeaSurfaceObs.Location.Station")
    return parse_records(items, parse_marine_station)


def parse_marine_observations(body: bytes) -> ParseResult[MarineObservation]:
    items = find_records(body, "Records.SeaSurfaceObs.Location")
    return parse_records(items, parse_marine_observation)
