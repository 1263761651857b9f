"""MOENV's air quality stations (aqx_p_432) and forecast (aqf_p_01)."""

from collections import defaultdict
from datetime import date
from typing import Annotated

from pydantic import BeforeValidator, ConfigDict, Field

from sunisle.providers.parsing import (
    ParseResult,
    ProviderLatitude,
    ProviderLongitude,
    ProviderModel,
    ProviderText,
    ProviderTime,
    find_records,
    parse_records,
)
from sunisle.providers.values import parse_aqi
from sunisle.weather.records import AirQualityForecast, Observation

# The rows are a bare array, or under `records` in the older envelope.
ROW_PATHS = ("records", "")
WHOLE_DAY = "全日"

COUNTY_CODES_BY_AREA = {
    "北部": ("10017", "63000", "65000", "68000"),
    "竹苗": ("10004", "10018", "10005"),
    "中部": ("66000", "10007", "10008"),
    "雲嘉南": ("10009", "10010", "10020", "67000"),
    "高屏": ("64000", "10013"),
    "宜蘭": ("10002",),
    "花東": ("10015", "10014"),
    "澎湖": ("10016",),
    "金門": ("09020",),
    "馬祖": ("09007",),
}


def replace_date_separators(value: object) -> str:
    return str(value).replace("/", "-")


class AirQualityRow(ProviderModel):
    model_config = ConfigDict(alias_generator=lambda name: name.replace("_", ""))

    publish_time: Annotated[ProviderTime, BeforeValidator(replace_date_separators)]
    aqi: Annotated[int, BeforeValidator(parse_aqi)]


class StationRow(AirQualityRow):
    site_id: ProviderText
    site_name: ProviderText
    latitude: ProviderLatitude
    longitude: ProviderLongitude


class ForecastRow(AirQualityRow):
    area: str = Field(pattern=f"^({'|'.join(COUNTY_CODES_BY_AREA)})$")
    forecast_date: Annotated[date, BeforeValidator(replace_date_separators)]
    time_period: str = WHOLE_DAY


def parse_station_row(item: object) -> Observation:
    row = StationRow.model_validate(item)
    return Observation(
        site_id=row.site_id,
        name=row.site_name,
        lat=row.latitude,
        lon=row.longitude,
        observed_at=row.publish_time,
        aqi=row.aqi,
    )


def parse_air_quality_stations(body: bytes) -> ParseResult[Observation]:
    return parse_records(find_records(body, *ROW_PATHS), parse_station_row)


def parse_air_quality_forecasts(body: bytes) -> ParseResult[AirQualityForecast]:
    rows = parse_records(find_records(body, *ROW_PATHS), ForecastRow.model_validate)
    values_by_county: dict[str, dict[date, int]] = defaultdict(dict)
    # The response includes older issues, which the newer ones overwrite here.
    for row in sorted(rows.records, key=lambda row: row.publish_time):
        if row.time_period == WHOLE_DAY:
            for county_code in COUNTY_CODES_BY_AREA[row.area]:
                values_by_county[county_code][row.forecast_date] = row.aqi
    forecasts = [
        AirQualityForecast(site_id=county_code, aqi_by_date=aqi_by_date)
        for county_code, aqi_by_date in values_by_county.items()
    ]
    return ParseResult(forecasts, rows.skipped_count)
