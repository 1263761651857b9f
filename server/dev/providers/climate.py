"""A smooth, deterministic model of Taiwan's weather, by season, hour, position and altitude."""

from dataclasses import dataclass
from datetime import datetime
from math import cos, exp, pi, sin, tau

from dev.providers.places import Place

SECONDS_PER_DAY = 86400
COLDEST_DAY_OF_YEAR = 20
LAPSE_RATE_C_PER_M = 0.0052


@dataclass(frozen=True)
class Weather:
    temp_c: float
    feels_like_c: float
    humidity_percent: int
    cloud_cover_percent: int
    rain_chance: int
    rain_mm: float
    wind_mps: float
    wind_direction_deg: int
    uv: int
    weather_code: int


@dataclass(frozen=True)
class Sea:
    temp_c: float
    wave_m: float
    wave_period_s: float
    wind_mps: float


def clamp(value: float, minimum: float = 0, maximum: float = 1) -> float:
    return max(minimum, min(maximum, value))


def get_winter_fraction(time: datetime) -> float:
    """1 in late January and 0 in late July."""
    return (1 + cos(tau * (time.timetuple().tm_yday - COLDEST_DAY_OF_YEAR) / 365)) / 2


def get_front_strength(place: Place, time: datetime) -> float:
    """From 0 to 1. Fronts arrive every few days and move southwards."""
    days = time.timestamp() / SECONDS_PER_DAY + (place.lat - 24) / 4
    return 0.5 + 0.35 * sin(tau * days / 5.3) + 0.15 * sin(tau * days / 1.9)


def get_monsoon_exposure(place: Place) -> float:
    """1 in the north-east, which faces the winter monsoon, and 0 in the south-west."""
    return clamp(0.3 + (place.lat - 23.5) * 0.2 + (place.lon - 120.8) * 0.4)


def select_weather_code(
    cloud_cover: float, rain_chance: int, temp_c: float, is_convective: bool
) -> int:
    if rain_chance < 40:
        return (1, 2, 3, 4, 5, 7, 7)[int(cloud_cover * 6)]
    if temp_c < 2:
        return 42 if temp_c < 0 else 23
    if is_convective:
        return 22
    return 8 if rain_chance < 70 else 11


def simulate_weather(place: Place, time: datetime) -> Weather:
    winter = get_winter_fraction(time)
    front = get_front_strength(place, time)
    exposure = get_monsoon_exposure(place)
    hour = time.hour + time.minute / 60
    warmth = cos(tau * (hour - 13.5) / 24)
    convection = (1 - winter) * exp(-(((hour - 15) / 3) ** 2))
    cloud_cover = clamp(front * (0.45 + 0.7 * winter * exposure) + 0.55 * convection - 0.05)
    rain_chance = round(clamp(1.7 * cloud_cover - 0.7) * 10) * 10
    temp_c = (
        29.3
        - winter * (9 + 1.4 * (place.lat - 22.5) + 5 * (front - 0.5))
        + warmth * (4.6 - 3.2 * cloud_cover)
        - LAPSE_RATE_C_PER_M * place.altitude_m * (1 - 0.1 * winter)
    )
    humidity = clamp(0.68 + 0.24 * cloud_cover - 0.1 * warmth)
    island_factor = 2.4 if place.lon < 120 else 1
    wind_mps = (1.4 + 3.2 * winter * front + 0.6 * warmth + place.altitude_m / 1200) * island_factor
    vapour_pressure_hpa = humidity * 6.105 * exp(17.27 * temp_c / (237.7 + temp_c))
    sun_height = clamp(sin(pi * (hour - 6) / 12)) ** 2
    clear_sky_uv = (12 - 5.5 * winter) * (1 + place.altitude_m / 12000)
    return Weather(
        temp_c=round(temp_c, 1),
        # Steadman's apparent temperature.
        feels_like_c=1.04 * temp_c + 0.2 * vapour_pressure_hpa - 0.65 * wind_mps - 2.7,
        humidity_percent=round(100 * humidity),
        cloud_cover_percent=round(100 * cloud_cover),
        rain_chance=rain_chance,
        rain_mm=max(0, rain_chance - 50) / 20,
        wind_mps=round(wind_mps, 1),
        wind_direction_deg=45 if winter > 0.35 else 225,
        uv=round(clear_sky_uv * sun_height * (1 - 0.6 * cloud_cover)),
        weather_code=select_weather_code(cloud_cover, rain_chance, temp_c, convection > 0.3),
    )


def simulate_sea(place: Place, time: datetime) -> Sea:
    winter = get_winter_fraction(time)
    roughness = get_front_strength(place, time) * (0.35 + winter)
    exposure = 0.45 + 0.55 * get_monsoon_exposure(place)
    # The Kuroshio keeps the east coast warm in winter.
    winter_cooling = 4.5 + (place.lat - 22) * (0.9 if place.lon > 121.1 else 2.2)
    wave_m = 0.3 + 2.2 * roughness * exposure
    return Sea(
        temp_c=round(29 - winter * winter_cooling, 1),
        wave_m=round(wave_m, 1),
        wave_period_s=round(4.2 + 1.3 * wave_m, 1),
        wind_mps=round(3 + 8 * roughness * exposure, 1),
    )


def simulate_aqi(place: Place, time: datetime) -> int:
    """Pollution collects in the sheltered south-west in winter, until a front clears it."""
    shelter = (1 - get_monsoon_exposure(place)) * (1 - get_front_strength(place, time) / 2)
    return round((28 + 95 * get_winter_fraction(time) * shelter) / (1 + place.altitude_m / 1500))
