from enum import StrEnum


class Condition(StrEnum):
    CLEAR = "clear"
    MOSTLY_CLEAR = "mostly_clear"
    PARTLY_CLOUDY = "partly_cloudy"
    CLOUDY = "cloudy"
    OVERCAST = "overcast"
    FOG = "fog"
    AFTERNOON_SHOWERS = "afternoon_showers"
    SHOWERS = "showers"
    RAIN = "rain"
    AFTERNOON_THUNDERSTORM = "afternoon_thunderstorm"
    THUNDERSTORM = "thunderstorm"
    SLEET = "sleet"
    SNOW = "snow"
