"""Converts provider values to the API's units. A marker or an implausible value becomes None."""

from sunisle.providers.parsing import parse_number
from sunisle.weather.conditions import Condition

KPH_PER_METRE_PER_SECOND = 3.6
# A trace of rain, and no rain for 6 hours.
ZERO_RAIN_TEXT = "T"
ZERO_RAIN_NUMBER = -98

COMPASS_POINTS = ("北", "東北", "東", "東南", "南", "西南", "西", "西北")

WEATHER_CODES_BY_CONDITION = {
    Condition.CLEAR: (1,),
    Condition.MOSTLY_CLEAR: (2,),
    Condition.PARTLY_CLOUDY: (3, 4),
    Condition.CLOUDY: (5, 6),
    Condition.OVERCAST: (7,),
    Condition.FOG: (24, 25, 26, 27, 28),
    Condition.AFTERNOON_SHOWERS: (19, 20),
    Condition.SHOWERS: (8, 9, 10, 29, 30, 31, 32, 38),
    Condition.RAIN: (11, 12, 13, 14, 39),
    Condition.AFTERNOON_THUNDERSTORM: (21, 22),
    Condition.THUNDERSTORM: (15, 16, 17, 18, 33, 34, 35, 36, 41),
    Condition.SLEET: (23, 37),
    Condition.SNOW: (42,),
}
CONDITIONS_BY_WEATHER_CODE = {
    code: condition for condition, codes in WEATHER_CODES_BY_CONDITION.items() for code in codes
}
# Stations report the sky and then a phenomenon, as in 陰有雷雨. The first match applies.
CONDITIONS_BY_OBSERVED_TEXT = {
    "雷": Condition.THUNDERSTORM,
    "雨雪": Condition.SLEET,
    "雪": Condition.SNOW,
    "陣雨": Condition.SHOWERS,
    "雨": Condition.RAIN,
    "霧": Condition.FOG,
    "陰": Condition.OVERCAST,
    "多雲": Condition.PARTLY_CLOUDY,
    "晴": Condition.CLEAR,
}


def parse_integer(value: object, minimum: float, maximum: float) -> int | None:
    number = parse_number(value, minimum, maximum)
    return None if number is None else round(number)


def parse_temperature(value: object) -> float | None:
    return parse_number(value, -45, 55)


def parse_sea_temperature(value: object) -> float | None:
    return parse_number(value, 1, 40)


def parse_percent(value: object) -> int | None:
    return parse_integer(value, 0, 100)


def parse_uv(value: object) -> float | None:
    return parse_number(value, 0, 25)


def parse_aqi(value: object) -> int | None:
    return parse_integer(value, 0, 500)


def parse_wave_height(value: object) -> float | None:
    return parse_number(value, 0, 35)


def parse_hourly_rain(value: object) -> float | None:
    if value == ZERO_RAIN_TEXT or parse_number(value, ZERO_RAIN_NUMBER, ZERO_RAIN_NUMBER):
        return 0
    return parse_number(value, 0, 400)


def is_lower_bound(value: object) -> bool:
    return isinstance(value, str) and value.lstrip().startswith(">")


def parse_wind_kph(metres_per_second: object) -> float | None:
    """Reads a bound, such as `>= 11`, as its number."""
    if isinstance(metres_per_second, str):
        metres_per_second = metres_per_second.lstrip("<>= ")
    speed = parse_number(metres_per_second, 0, 120)
    return None if speed is None else round(speed * KPH_PER_METRE_PER_SECOND, 1)


def parse_compass_direction(text: object) -> int | None:
    """Converts 偏北風 to 0 and 東北風 to 45."""
    point = str(text).removeprefix("偏").removesuffix("風")
    return COMPASS_POINTS.index(point) * 45 if point in COMPASS_POINTS else None


def parse_weather_code(value: object) -> Condition | None:
    code = parse_integer(value, 1, 99)
    return None if code is None else CONDITIONS_BY_WEATHER_CODE.get(code)


def parse_observed_weather(text: object) -> Condition | None:
    for fragment, condition in CONDITIONS_BY_OBSERVED_TEXT.items():
        if fragment in str(text):
            return condition
    return None
