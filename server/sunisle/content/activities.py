import re
import unicodedata
from datetime import date, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from sunisle.content.localization import select_text
from sunisle.content.models import Station, TourismKind, TourismRecord
from sunisle.content.schemas import StationActivity
from sunisle.geography.distance import calculate_distance_km
from sunisle.language import Language

ATTRACTION_RADIUS_KM = 10
EVENT_RADIUS_KM = 20
MAX_RECORDS_PER_KIND = 5
EVENT_LOOKAHEAD = timedelta(days=90)
# A degree of latitude or longitude is longer than this everywhere in Taiwan.
MIN_KM_PER_DEGREE = 99
VARIANT_CHARACTERS = str.maketrans("台猫", "臺貓")


def list_edited_activities(
    station: Station, today: date, language: Language
) -> list[StationActivity]:
    activities = [
        StationActivity(
            kind=TourismKind.EVENT if activity.start_date else TourismKind.ATTRACTION,
            title=select_text(language, activity.title_zh, activity.title_en),
            text=select_text(language, activity.text_zh, activity.text_en),
            date=activity.start_date,
            end_date=activity.end_date or activity.start_date,
            language=language,
        )
        for activity in station.activities
    ]
    return [item for item in activities if item.end_date is None or item.end_date >= today]


async def find_imported_activities(
    session: AsyncSession, *, station: Station, today: date
) -> list[StationActivity]:
    events = await find_nearest_records(
        session,
        station,
        EVENT_RADIUS_KM,
        TourismRecord.kind == TourismKind.EVENT,
        TourismRecord.end_date >= today,
        TourismRecord.start_date <= today + EVENT_LOOKAHEAD,
    )
    attractions = await find_nearest_records(
        session, station, ATTRACTION_RADIUS_KM, TourismRecord.kind == TourismKind.ATTRACTION
    )
    event_names = [item.title_zh for item in station.activities if item.start_date]
    sight_names = [item.title_zh for item in station.activities if not item.start_date]
    return [
        *remove_duplicates(events, event_names)[:MAX_RECORDS_PER_KIND],
        *remove_duplicates(attractions, [station.name_zh, *sight_names])[:MAX_RECORDS_PER_KIND],
    ]


async def find_nearest_records(
    session: AsyncSession, station: Station, radius_km: float, *conditions: ColumnElement[bool]
) -> list[StationActivity]:
    radius_deg = radius_km / MIN_KM_PER_DEGREE
    lat_offset, lon_offset = TourismRecord.lat - station.lat, TourismRecord.lon - station.lon
    candidates = await session.scalars(
        select(TourismRecord)
        .where(
            *conditions,
            TourismRecord.lat.between(station.lat - radius_deg, station.lat + radius_deg),
            TourismRecord.lon.between(station.lon - radius_deg, station.lon + radius_deg),
        )
        # Distance in degrees is close enough to choose candidates, with spares for duplicates.
        .order_by(lat_offset * lat_offset + lon_offset * lon_offset, TourismRecord.id)
        .limit(MAX_RECORDS_PER_KIND * 4)
    )
    distances_km = {
        record: calculate_distance_km(station.lat, station.lon, record.lat, record.lon)
        for record in candidates
    }
    return [
        StationActivity(
            kind=record.kind,
            title=record.name,
            text=record.description,
            date=record.start_date,
            end_date=record.end_date,
            distance_km=round(distance_km, 1),
            url=record.url,
            language=Language.ZH_TW,
        )
        for record, distance_km in sorted(distances_km.items(), key=lambda item: item[1])
        if distance_km <= radius_km
    ]


def remove_duplicates(
    activities: list[StationActivity], listed_names: list[str]
) -> list[StationActivity]:
    unique_activities: list[StationActivity] = []
    for activity in activities:
        names = listed_names + [unique.title for unique in unique_activities]
        if not any(is_same_name(activity.title, name) for name in names):
            unique_activities.append(activity)
    return unique_activities


def is_same_name(name: str, other_name: str) -> bool:
    """Publishers add prefixes and suffixes: 國立中正紀念堂 is 中正紀念堂."""
    key, other_key = normalize_name(name), normalize_name(other_name)
    return key in other_key or other_key in key


def normalize_name(name: str) -> str:
    return (
        re.sub(r"\s", "", unicodedata.normalize("NFKC", name))
        .translate(VARIANT_CHARACTERS)
        .casefold()
    )
