"""Builds small provider responses in CWA's and MOENV's wire formats."""

from datetime import timedelta

from tests.support import parse_time

# Cell centres. The default clock of the tests is 2026-09-24 04:10.
DAAN = (25.03, 121.54)
DAAN_CODE = "63000030"
BADOUZI = (25.14, 121.79)
KM_PER_DEGREE_LAT = 111.195


def move_north(position, distance_km):
    return position[0] + distance_km / KM_PER_DEGREE_LAT, position[1]


def build_station(name="大安森林", position=DAAN, time="2026-09-24 04:00", altitude=18, **values):
    lat, lon = position
    return {
        "StationId": name,
        "StationName": name,
        "ObsTime": {"DateTime": parse_time(time).isoformat()},
        "GeoInfo": {
            "Coordinates": [
                {"CoordinateName": "TWD67", "StationLatitude": 23, "StationLongitude": 120},
                {"CoordinateName": "WGS84", "StationLatitude": lat, "StationLongitude": lon},
            ],
            "StationAltitude": str(altitude),
        },
        "WeatherElement": {
            "AirTemperature": "25.4",
            "RelativeHumidity": "80",
            "WindSpeed": "2.0",
            "WindDirection": "90.0",
            **values,
        },
    }


def build_rain_gauge(hourly_rain, **arguments):
    station = build_station(**arguments)
    del station["WeatherElement"]
    rainfall = {"Now": {"Precipitation": "88.0"}, "Past1hr": {"Precipitation": hourly_rain}}
    return {**station, "RainfallElement": rainfall}


def wrap_stations(*stations):
    return {"success": "true", "records": {"Station": list(stations)}}


def build_element(key, values, start, step_hours, *, is_period=False):
    entries = []
    for index, value in enumerate(values):
        time = parse_time(start) + timedelta(hours=index * step_hours)
        end_time = time + timedelta(hours=step_hours)
        times = (
            {"StartTime": time.isoformat(), "EndTime": end_time.isoformat()}
            if is_period
            else {"DataTime": time.isoformat()}
        )
        entries.append({**times, "ElementValue": [{key: str(value)}]})
    return {"ElementName": key, "Time": entries}


def build_three_day_elements(
    temperatures=(24,) * 6, start="2026-09-24 03:00", wind="3", rain_chances=(20, 60)
):
    """Hourly temperatures that feel 2 °C warmer, with two 3-hour periods."""
    return [
        build_element("Temperature", temperatures, start, 1),
        build_element("ApparentTemperature", [value + 2 for value in temperatures], start, 1),
        build_element("RelativeHumidity", [70] * len(temperatures), start, 1),
        build_element("WindSpeed", [wind] * 2, start, 3),
        build_element("WindDirection", ["東北風"] * 2, start, 3),
        build_element("ProbabilityOfPrecipitation", rain_chances, start, 3, is_period=True),
        build_element("WeatherCode", ["07", "08"], start, 3, is_period=True),
    ]


def build_week_elements(ranges, start="2026-09-24 06:00", uv=None, rain_chances=()):
    """`ranges` has a (minimum, maximum) per half day; `uv` is for the first of them."""
    minimums, maximums = zip(*ranges, strict=True)
    values_by_key = {
        "MinTemperature": minimums,
        "MaxTemperature": maximums,
        "ProbabilityOfPrecipitation": rain_chances,
        "WindSpeed": [3] * len(ranges),
        "UVIndex": [] if uv is None else [uv],
    }
    return [
        build_element(key, values, start, 12, is_period=True)
        for key, values in values_by_key.items()
    ]


def build_coastal_elements(start="2026-09-24 03:00"):
    values = {"WaveHeight": 1.9, "WavePeriod": 6.0, "WindSpeed": 15.0, "SkyCover": 100.0}
    return [build_element(key, [value] * 33, start, 3) for key, value in values.items()]


def build_location(elements, name="大安區", position=DAAN, geocode=DAAN_CODE):
    return {
        "LocationName": name,
        "Geocode": geocode,
        "Latitude": str(position[0]),
        "Longitude": str(position[1]),
        "WeatherElement": elements,
    }


def wrap_townships(*locations):
    return {"success": "true", "records": {"Locations": [{"Location": list(locations)}]}}


def wrap_forecast_file(*locations):
    return {"cwaopendata": {"Dataset": {"Locations": {"Location": list(locations)}}}}


def build_tide_response(events, name="基隆市中正區", position=BADOUZI):
    """`events` holds (time, 滿潮 or 乾潮, centimetres above local mean sea level)."""
    times = [
        {
            "DateTime": parse_time(time).isoformat(),
            "Tide": tide,
            "TideHeights": {"AboveTWVD": "", "AboveLocalMSL": height, "AboveChartDatum": 300},
        }
        for time, tide, height in events
    ]
    location = {
        "LocationId": name,
        "LocationName": name,
        "Latitude": position[0],
        "Longitude": position[1],
        "TimePeriods": {"Daily": [{"Time": times}]},
    }
    return {"records": {"TideForecasts": [{"Location": location}]}}


def build_buoy_list(position):
    station = {
        "StationID": "B1",
        "StationName": "測試浮標",
        "StationLatitude": str(position[0]),
        "StationLongitude": str(position[1]),
    }
    data = {"SeaSurfaceObs": {"Location": {"Station": station}}}
    return {"cwaopendata": {"Resources": {"Resource": {"Data": data}}}}


def build_buoy_response(*reports):
    """Each report is (time, wave height, sea temperature)."""
    times = [
        {
            "DateTime": parse_time(time).isoformat(),
            "WeatherElements": {"WaveHeight": wave, "SeaTemperature": temperature},
        }
        for time, wave, temperature in reports
    ]
    location = {"Station": {"StationID": "B1"}, "StationObsTimes": {"StationObsTime": times}}
    return {"Success": "true", "Records": {"SeaSurfaceObs": {"Location": [location]}}}


def build_air_quality_row(aqi, name="古亭", position=DAAN):
    return {
        "siteid": name,
        "sitename": name,
        "aqi": aqi,
        "latitude": str(position[0]),
        "longitude": str(position[1]),
        "publishtime": "2026/09/24 04:00:00",
    }


def build_air_quality_forecast_row(aqi, publish_time="2026-09-23 22:00", period="全日"):
    return {
        "area": "北部",
        "forecastdate": "2026-09-24",
        "timeperiod": period,
        "aqi": aqi,
        "publishtime": publish_time,
    }
