"""Weather stations (O-A0001-001, O-A0003-001) and rain gauges (O-A0002-001)."""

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
from sunisle.providers.values import (
    parse_hourly_rain,
    parse_integer,
    parse_observed_weather,
    parse_percent,
    parse_temperature,
    parse_uv,
    parse_wind_kph,
)
from sunisle.weather.records import Observation


class Position(ProviderModel):
    station_latitude: ProviderLatitude
    station_longitude: ProviderLongitude


class GeoInfo(ProviderModel):
    coordinates: ProviderList[dict[str, object]]
    station_altitude: object = None

    def get_wgs84_position(self) -> Position:
        for coordinates in self.coordinates:
            if coordinates.get("CoordinateName") == "WGS84":
                return Position.model_validate(coordinates)
        raise ValueError("Coordinates has no WGS84 entry")


class Station(ProviderModel):
    station_id: ProviderText
    station_name: ProviderText
    observed_at: ProviderTime = Field(validation_alias=AliasPath("ObsTime", "DateTime"))
    geo_info: GeoInfo
    weather_element: dict[str, object] = Field(default_factory=dict)
    hourly_rain: object = Field(
        None, validation_alias=AliasPath("RainfallElement", "Past1hr", "Precipitation")
    )


def parse_station(item: object) -> Observation:
    station = Station.model_validate(item)
    position = station.geo_info.get_wgs84_position()
    values = station.weather_element
    wind_kph = parse_wind_kph(values.get("WindSpeed"))
    observation = Observation(
        site_id=station.station_id,
        name=station.station_name,
        lat=position.station_latitude,
        lon=position.station_longitude,
        altitude_m=parse_number(station.geo_info.station_altitude, -20, 4000),
        observed_at=station.observed_at,
        temp_c=parse_temperature(values.get("AirTemperature")),
        humidity_percent=parse_percent(values.get("RelativeHumidity")),
        wind_kph=wind_kph,
        # Stations write 0 for a calm and 360 for north.
        wind_direction_deg=parse_integer(values.get("WindDirection"), 1, 360) if wind_kph else None,
        condition=parse_observed_weather(values.get("Weather")),
        uv=parse_uv(values.get("UVIndex")),
        rain_mm=parse_hourly_rain(station.hourly_rain),
    )
    measurements = (
        observation.temp_c,
        observation.humidity_percent,
        observation.wind_kph,
        observation.uv,
        observation.rain_mm,
    )
    if all(measurement is None for measurement in measurements):
        raise ValueError(f"station {station.station_id} has no valid measurement")
    return observation


def parse_stations(body: bytes) -> ParseResult[Observation]:
    return parse_records(
        find_records(body, "records.Station", "cwaopendata.dataset.Station"), parse_station
    )
