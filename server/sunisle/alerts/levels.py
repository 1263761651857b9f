"""The kinds of warning, and the severity and title of each level. A higher level is worse."""

from enum import IntEnum, StrEnum
from typing import NamedTuple


class WarningKind(StrEnum):
    HEAVY_RAIN = "heavy_rain"
    TYPHOON = "typhoon"
    EARTHQUAKE = "earthquake"
    HEAT = "heat"
    COLD = "cold"
    MARINE = "marine"
    STRONG_WIND = "strong_wind"


class Severity(StrEnum):
    ADVISORY = "advisory"
    WARNING = "warning"


class MarineLevel(IntEnum):
    SPRING_TIDE = 1
    SWELL = 2
    STORM_SURGE = 3
    HUGE_WAVES = 4
    TYPHOON_AT_SEA = 5


class LevelDefinition(NamedTuple):
    severity: Severity
    title: str
    title_en: str


def _define_color_levels(title: str, hazard_en: str) -> dict[int, LevelDefinition]:
    return {
        1: LevelDefinition(Severity.ADVISORY, f"{title}（黃色燈號）", f"{hazard_en} advisory"),
        2: LevelDefinition(
            Severity.WARNING, f"{title}（橙色燈號）", f"{hazard_en} warning (orange)"
        ),
        3: LevelDefinition(Severity.WARNING, f"{title}（紅色燈號）", f"{hazard_en} warning (red)"),
    }


LEVELS: dict[WarningKind, dict[int, LevelDefinition]] = {
    WarningKind.HEAVY_RAIN: {
        1: LevelDefinition(Severity.ADVISORY, "大雨特報", "Heavy rain advisory"),
        2: LevelDefinition(Severity.WARNING, "豪雨特報", "Extremely heavy rain warning"),
        3: LevelDefinition(Severity.WARNING, "大豪雨特報", "Torrential rain warning"),
        4: LevelDefinition(Severity.WARNING, "超大豪雨特報", "Extremely torrential rain warning"),
    },
    WarningKind.TYPHOON: {
        1: LevelDefinition(Severity.WARNING, "陸上颱風警報", "Typhoon land warning"),
    },
    WarningKind.EARTHQUAKE: {
        1: LevelDefinition(Severity.ADVISORY, "地震：震度 3 級", "Earthquake: intensity 3"),
        2: LevelDefinition(Severity.WARNING, "地震：震度 4 級", "Earthquake: intensity 4"),
        3: LevelDefinition(Severity.WARNING, "地震：震度 5 弱", "Earthquake: intensity 5 lower"),
        4: LevelDefinition(Severity.WARNING, "地震：震度 5 強", "Earthquake: intensity 5 upper"),
        5: LevelDefinition(Severity.WARNING, "地震：震度 6 弱", "Earthquake: intensity 6 lower"),
        6: LevelDefinition(Severity.WARNING, "地震：震度 6 強", "Earthquake: intensity 6 upper"),
        7: LevelDefinition(Severity.WARNING, "地震：震度 7 級", "Earthquake: intensity 7"),
    },
    WarningKind.HEAT: _define_color_levels("高溫資訊", "Heat"),
    WarningKind.COLD: _define_color_levels("低溫特報", "Cold"),
    WarningKind.STRONG_WIND: _define_color_levels("陸上強風特報", "Strong wind"),
    WarningKind.MARINE: {
        MarineLevel.SPRING_TIDE: LevelDefinition(
            Severity.ADVISORY, "大潮注意", "Spring tide advisory"
        ),
        MarineLevel.SWELL: LevelDefinition(Severity.ADVISORY, "長浪警戒", "Swell advisory"),
        MarineLevel.STORM_SURGE: LevelDefinition(
            Severity.WARNING, "暴潮警戒", "Storm surge warning"
        ),
        MarineLevel.HUGE_WAVES: LevelDefinition(Severity.WARNING, "巨浪警戒", "Huge wave warning"),
        MarineLevel.TYPHOON_AT_SEA: LevelDefinition(
            Severity.WARNING, "海上颱風警報", "Typhoon sea warning"
        ),
    },
}
