"""The places that the stand-in reports on. Positions and altitudes are approximate."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import shapely

from sunisle.geography.distance import KM_PER_DEGREE_LAT, KM_PER_DEGREE_LON, project_to_km
from sunisle.geography.townships import Township, get_townships

PLACES_PATH = Path(__file__).with_suffix(".csv")
LOWLAND_ALTITUDE_M = 25
UPLAND_ALTITUDES_M = {
    "仁愛鄉": 1150,
    "阿里山鄉": 1000,
    "和平區": 900,
    "霧臺鄉": 800,
    "那瑪夏區": 700,
    "魚池鄉": 650,
    "桃源區": 600,
    "信義鄉": 550,
    "鹿谷鄉": 500,
    "泰安鄉": 500,
    "五峰鄉": 500,
    "埔里鎮": 450,
    "復興區": 450,
    "尖石鄉": 400,
}


@dataclass(frozen=True)
class Place:
    id: str
    name: str
    lat: float
    lon: float
    altitude_m: float


@cache
def list_named_places(category: str) -> list[Place]:
    with PLACES_PATH.open(encoding="utf-8", newline="") as file:
        return [
            Place(
                f"S{row_index:03}",
                row["name"],
                float(row["lat"]),
                float(row["lon"]),
                float(row["altitude_m"]),
            )
            for row_index, row in enumerate(csv.DictReader(file))
            if row["category"] == category
        ]


def get_township_place(township: Township) -> Place:
    altitude_m = UPLAND_ALTITUDES_M.get(township.name, LOWLAND_ALTITUDE_M)
    return Place(township.code, township.name, township.lat, township.lon, altitude_m)


def list_station_places() -> list[Place]:
    return [*map(get_township_place, get_townships().values()), *list_named_places("station")]


@cache
def list_shore_places() -> list[Place]:
    """One point on the shore of each coastal township, named with its county."""
    places = []
    for township in get_townships().values():
        if township.is_coastal:
            interior_point = shapely.Point(project_to_km(township.lat, township.lon))
            x, y = shapely.shortest_line(township.coastline, interior_point).coords[0]
            lat, lon = round(y / KM_PER_DEGREE_LAT, 4), round(x / KM_PER_DEGREE_LON, 4)
            places.append(Place(township.code, township.county_name + township.name, lat, lon, 0))
    return places
