"""Station alerts for tides (O-B0069-001) and waves (O-B0070-001)."""

from datetime import timedelta

import shapely
from pydantic import AliasPath, Field

from sunisle.alerts.bulletins import Bulletin, FeedReport
from sunisle.alerts.levels import MarineLevel, WarningKind
from sunisle.geography.distance import project_to_km
from sunisle.geography.townships import get_townships
from sunisle.providers.parsing import ProviderModel, ProviderTime, find_records
from sunisle.providers.warning_reports import find_level, parse_messages

# The feeds state no expiry and are updated hourly.
ALERT_VALIDITY = timedelta(hours=3)
ALERT_RADIUS_KM = 25
# Below a threshold, or no data.
NORMAL_STATUS_PREFIXES = ("低於", "None")
STATUS_LEVELS: dict[str, int] = {
    "注意": MarineLevel.SPRING_TIDE,
    "大潮": MarineLevel.SPRING_TIDE,
    "長浪": MarineLevel.SWELL,
    "暴潮": MarineLevel.STORM_SURGE,
    "潮位警戒": MarineLevel.STORM_SURGE,
    "巨浪": MarineLevel.HUGE_WAVES,
}

# The feeds have neither ids nor coordinates, and their names differ from the station list
# (O-B0076-001). Each (lat, lon) is that of the listed station with the same name or county.
STATION_POSITIONS = {
    "基隆": (25.16, 121.75),
    "宜蘭": (24.87, 121.84),
    "蘇澳": (24.59, 121.87),
    "花蓮": (23.98, 121.62),
    "成功": (23.10, 121.38),
    "臺東": (22.79, 121.19),
    "蘭嶼": (22.06, 121.51),
    "恆春": (21.95, 120.75),
    "東港": (22.47, 120.44),
    "高雄": (22.61, 120.29),
    "將軍": (23.21, 120.08),
    "嘉義": (23.47, 120.12),
    "雲林": (23.79, 120.16),
    "臺中港": (24.29, 120.53),
    "苗栗": (24.65, 120.77),
    "新竹": (24.85, 120.92),
    "桃園": (25.12, 121.24),
    "淡水": (25.18, 121.42),
    "金門水頭": (24.42, 118.29),
    "馬祖": (26.16, 119.94),
    "彭佳嶼浮標": (25.62, 122.07),
    "富貴角浮標": (25.30, 121.53),
    "龍洞浮標": (25.10, 121.92),
    "蘇澳浮標": (24.63, 121.88),
    "花蓮浮標": (24.03, 121.63),
    "成功浮球": (23.13, 121.42),
    "臺東浮標": (22.72, 121.14),
    "蘭嶼浮標": (22.07, 121.58),
    "鵝鑾鼻浮標": (21.92, 120.82),
    "小琉球浮標": (22.32, 120.38),
    "彌陀浮標": (22.77, 120.17),
    "七股浮標": (23.10, 120.01),
    "臺中浮標": (24.24, 120.41),
    "新竹浮標": (24.76, 120.84),
    "臺北港浮標": (25.17, 121.35),
    "澎湖浮標": (23.73, 119.55),
    "七美浮標": (23.19, 119.67),
    "金門浮標": (24.38, 118.42),
    "馬祖浮標": (26.35, 120.51),
    "東沙島浮標": (21.06, 118.85),
}

OBSERVATION_PATH = ("StationObsTimes", "StationObsTime")


class StationAlert(ProviderModel):
    station_name: str
    end_time: ProviderTime = Field(validation_alias=AliasPath(*OBSERVATION_PATH, "EndTime"))
    status: str | None = Field(
        validation_alias=AliasPath(*OBSERVATION_PATH, "WeatherElements", "WarningStatus")
    )


def parse_sea_alert_feed(body: bytes) -> FeedReport:
    path = "cwaopendata.Resources.Resource.Data.SeaSurfaceObs.Location"
    return parse_messages(find_records(body, path), _parse_station)


def _parse_station(item: object) -> FeedReport:
    station = StationAlert.model_validate(item)
    if not station.status or station.status.startswith(NORMAL_STATUS_PREFIXES):
        return FeedReport(issued_at=station.end_time)
    level = find_level(station.status, STATUS_LEVELS)
    if level is None or station.station_name not in STATION_POSITIONS:
        raise ValueError(f"unknown status {station.status} or station {station.station_name}")
    point = shapely.Point(project_to_km(*STATION_POSITIONS[station.station_name]))
    bulletin = Bulletin(
        kind=WarningKind.MARINE,
        level=level,
        township_codes=frozenset(
            township.code
            for township in get_townships().values()
            if shapely.dwithin(township.coastline, point, ALERT_RADIUS_KM)
        ),
        text=f"{station.station_name}：{station.status}",
        issued_at=station.end_time,
        onset_at=station.end_time,
        expires_at=station.end_time + ALERT_VALIDITY,
    )
    return FeedReport(bulletins=[bulletin], issued_at=station.end_time)
