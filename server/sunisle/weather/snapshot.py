from datetime import datetime

from sunisle.errors import DataUnavailableError
from sunisle.geography.cells import Cell
from sunisle.weather.current import CurrentConditions, Sourced, Wind
from sunisle.weather.index import WeatherIndex
from sunisle.weather.land import LandSection, build_land_section, select_forecast_site
from sunisle.weather.marine import MarineSection, build_marine_section, is_offshore
from sunisle.weather.schemas import DataSource, DataSources, SnapshotSummary
from sunisle.weather.sites import ForecastSite, Location

ATTRIBUTION = "資料來源：交通部中央氣象署、環境部（政府資料開放授權條款第1版）"
SAMPLE_ATTRIBUTION = "Sample data"
# An islet such as Pengjia has a station, but is too small to have a land cell.
MAX_ISLET_STATION_DISTANCE_KM = 1

# The lists are serialized once per forecast site and spliced into each cell's summary.
SNAPSHOT_TEMPLATE = (
    b'%b,"alerts":%b,"hourly":%b,"periods":%b,"daily":%b,"marineHourly":%b,"tides":%b}'
)


def get_land_section(
    index: WeatherIndex, forecast: ForecastSite, cell: Cell, now: datetime
) -> LandSection:
    air_quality = index.air_quality_forecasts.get(cell.township.county_code)
    return build_land_section(
        forecast.documents,
        tuple(air_quality.aqi_by_date.items()) if air_quality else (),
        now.replace(minute=0),
        is_offshore(cell),
    )


def find_land_forecast(
    index: WeatherIndex, location: Location, now: datetime
) -> tuple[LandSection, DataSource | None]:
    selection = select_forecast_site(index, location, now)
    if selection is None:
        return LandSection(), None
    forecast, distance_km = selection
    return get_land_section(index, forecast, location.cell, now), forecast.describe(distance_km)


def select_wind(
    location: Location, current: CurrentConditions, marine: MarineSection
) -> Sourced[Wind]:
    wind = current.get_wind()
    is_on_islet = wind.source and wind.source.distance_km <= MAX_ISLET_STATION_DISTANCE_KM
    return marine.wind if is_offshore(location.cell) and not is_on_islet else wind


def get_fetched_at(
    index: WeatherIndex, forecast_source: DataSource | None, has_station_in_range: bool
) -> datetime:
    if forecast_source is not None and not has_station_in_range:
        return forecast_source.time
    if (received_at := index.stations_received_at or index.last_received_at) is None:
        raise DataUnavailableError("No weather data has been ingested yet")
    return received_at


def serialize_snapshot(
    index: WeatherIndex,
    location: Location,
    now: datetime,
    *,
    alerts_json: bytes,
    is_sample_data: bool,
) -> bytes:
    """Returns the JSON of a `WeatherSnapshot`. `now` is a whole minute in Taiwan time."""
    land, forecast_source = find_land_forecast(index, location, now)
    marine = build_marine_section(index, location, now)
    current = CurrentConditions(index, location, land, forecast_source, now)
    temperature = current.get_temperature()
    humidity = current.get_humidity()
    wind, wind_source = select_wind(location, current, marine)
    rain = current.get_rain()
    uv = current.get_uv()
    aqi = current.get_aqi()
    summary = SnapshotSummary(
        key=f"{location.lat:.2f},{location.lon:.2f}",
        fetched_at=get_fetched_at(index, forecast_source, current.has_station_in_range),
        temp_c=temperature.value,
        feels_like_c=current.estimate_feels_like(temperature.value),
        humidity_percent=humidity.value,
        condition=current.get_condition(),
        rain_mm=rain.value,
        rain_chance=current.get_rain_chance(),
        wind_kph=wind.kph if wind else None,
        wind_direction_deg=wind.direction_deg if wind else None,
        is_wind_lower_bound=wind.is_lower_bound if wind else False,
        uv=uv.value,
        aqi=aqi.value,
        wave_m=marine.wave.value,
        sea_temp_c=marine.sea_temp.value,
        forecast_horizon_days=land.horizon_days,
        attribution=SAMPLE_ATTRIBUTION if is_sample_data else ATTRIBUTION,
        is_sample_data=is_sample_data,
        data_sources=DataSources(
            forecast=forecast_source,
            temperature=temperature.source,
            humidity=humidity.source,
            wind=wind_source,
            rain=rain.source,
            uv=uv.source,
            aqi=aqi.source,
            wave=marine.wave.source,
            sea_temp=marine.sea_temp.source,
            tide=marine.tide_source,
            marine_forecast=marine.forecast_source,
        ),
    )
    return SNAPSHOT_TEMPLATE % (
        summary.model_dump_json().encode().removesuffix(b"}"),
        alerts_json,
        land.hourly_json,
        land.periods_json,
        land.daily_json,
        marine.marine_hourly_json,
        marine.tides_json,
    )
