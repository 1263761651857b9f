"""Township (F-D0047), recreation (F-B0053) and coastal (F-D0047-095) forecasts."""

from collections import defaultdict
from datetime import datetime, timedelta

from pydantic import AliasChoices, AliasPath, Field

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
    is_lower_bound,
    parse_compass_direction,
    parse_percent,
    parse_temperature,
    parse_uv,
    parse_wave_height,
    parse_weather_code,
    parse_wind_kph,
)
from sunisle.weather.records import (
    CoastalForecast,
    CoastalStepRecord,
    LandForecast,
    PeriodRecord,
    StepRecord,
)

LOCATION_PATHS = ("records.Locations.Location", "cwaopendata.Dataset.Locations.Location")
# The 3-day product gives these every 3 hours, even while temperatures are hourly.
THREE_HOURLY_KEYS = ("ProbabilityOfPrecipitation", "WindSpeed", "WindDirection", "WeatherCode")

Values = dict[str, object]


class TimeEntry(ProviderModel):
    start_time: ProviderTime = Field(validation_alias=AliasChoices("DataTime", "StartTime"))
    end_time: ProviderTime | None = None
    element_value: ProviderList[Values]


class WeatherElement(ProviderModel):
    time: ProviderList[TimeEntry]


class ForecastLocation(ProviderModel):
    location_name: ProviderText
    latitude: ProviderLatitude
    longitude: ProviderLongitude
    weather_element: ProviderList[WeatherElement]

    def group_values_by_time(self) -> dict[datetime, Values]:
        """Joins the elements, whose value keys are unique, and sorts by time."""
        values_by_time: dict[datetime, Values] = defaultdict(dict)
        for element in self.weather_element:
            for entry in element.time:
                for values in entry.element_value:
                    values_by_time[entry.start_time].update(values)
                if entry.end_time is not None:
                    values_by_time[entry.start_time]["EndTime"] = entry.end_time
        return dict(sorted(values_by_time.items()))


class TownshipLocation(ForecastLocation):
    id: str = Field(validation_alias="Geocode", pattern=r"^[0-9]{8}$")


class NamedLocation(ForecastLocation):
    id: ProviderText = Field(
        validation_alias=AliasChoices(
            AliasPath("ParameterSet", "Parameter", "ParameterValue"), "LocationName"
        )
    )


def build_steps(values_by_time: dict[datetime, Values]) -> list[StepRecord]:
    steps = []
    for time, own_values in values_by_time.items():
        if "Temperature" not in own_values:
            continue
        values = own_values.copy()
        for hours in (1, 2):
            earlier_values = values_by_time.get(time - timedelta(hours=hours), {})
            for key in earlier_values.keys() & THREE_HOURLY_KEYS:
                values.setdefault(key, earlier_values[key])
        steps.append(
            StepRecord(
                time=time,
                temp_c=parse_temperature(values["Temperature"]),
                feels_like_c=parse_temperature(values.get("ApparentTemperature")),
                humidity_percent=parse_percent(values.get("RelativeHumidity")),
                rain_chance=parse_percent(values.get("ProbabilityOfPrecipitation")),
                wind_kph=parse_wind_kph(values.get("WindSpeed")),
                wind_direction_deg=parse_compass_direction(values.get("WindDirection")),
                is_wind_lower_bound=is_lower_bound(values.get("WindSpeed")),
                condition=parse_weather_code(values.get("WeatherCode")),
            )
        )
    return steps


def build_periods(values_by_time: dict[datetime, Values]) -> list[PeriodRecord]:
    return [
        PeriodRecord(
            start_time=time,
            end_time=end_time,
            min_temp_c=parse_temperature(values.get("MinTemperature")),
            max_temp_c=parse_temperature(values["MaxTemperature"]),
            max_feels_like_c=parse_temperature(values.get("MaxApparentTemperature")),
            rain_chance=parse_percent(values.get("ProbabilityOfPrecipitation")),
            wind_kph=parse_wind_kph(values.get("WindSpeed")),
            is_wind_lower_bound=is_lower_bound(values.get("WindSpeed")),
            uv=parse_uv(find_uv_value(values_by_time, end_time)),
            condition=parse_weather_code(values.get("WeatherCode")),
        )
        for time, values in values_by_time.items()
        if "MaxTemperature" in values and isinstance(end_time := values.get("EndTime"), datetime)
    ]


def find_uv_value(values_by_time: dict[datetime, Values], end_time: datetime) -> object:
    """Joins by end time, because an issue's first period can start later than its UV period."""
    for values in values_by_time.values():
        if "UVIndex" in values and values.get("EndTime") == end_time:
            return values["UVIndex"]
    return None


def build_land_forecast(location: TownshipLocation | NamedLocation) -> LandForecast:
    values_by_time = location.group_values_by_time()
    periods = build_periods(values_by_time)
    steps = [] if periods else build_steps(values_by_time)
    temperatures = [step.temp_c for step in steps] + [period.max_temp_c for period in periods]
    if all(temperature is None for temperature in temperatures):
        raise ValueError(f"location {location.id} has no temperature")
    return LandForecast(
        site_id=location.id,
        name=location.location_name,
        lat=location.latitude,
        lon=location.longitude,
        steps=steps,
        periods=periods,
    )


def build_coastal_forecast(location: NamedLocation) -> CoastalForecast:
    steps = [
        CoastalStepRecord(
            time=time,
            wave_m=parse_wave_height(values.get("WaveHeight")),
            wave_period_s=parse_number(values.get("WavePeriod"), 0, 40),
            wind_kph=parse_wind_kph(values.get("WindSpeed")),
            wind_direction_deg=parse_compass_direction(values.get("WindDirection")),
            cloud_cover_percent=parse_percent(values.get("SkyCover")),
        )
        for time, values in location.group_values_by_time().items()
    ]
    if all(step.wave_m is None and step.wind_kph is None for step in steps):
        raise ValueError(f"location {location.id} has no wave height and no wind")
    return CoastalForecast(
        site_id=location.id,
        name=location.location_name,
        lat=location.latitude,
        lon=location.longitude,
        steps=steps,
    )


def parse_township_forecasts(body: bytes) -> ParseResult[LandForecast]:
    return parse_records(
        find_records(body, *LOCATION_PATHS),
        lambda item: build_land_forecast(TownshipLocation.model_validate(item)),
    )


def parse_recreation_forecasts(body: bytes) -> ParseResult[LandForecast]:
    return parse_records(
        find_records(body, *LOCATION_PATHS),
        lambda item: build_land_forecast(NamedLocation.model_validate(item)),
    )


def parse_coastal_forecasts(body: bytes) -> ParseResult[CoastalForecast]:
    return parse_records(
        find_records(body, *LOCATION_PATHS),
        lambda item: build_coastal_forecast(NamedLocation.model_validate(item)),
    )
