from collections.abc import Collection, Sequence
from math import cos, radians
from typing import Any

from sqlalchemy import Select, delete, insert, select, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from sunisle.geography.distance import KM_PER_DEGREE_LAT, calculate_distance_km
from sunisle.medical.models import MedicalCategory, MedicalPlaceRecord
from sunisle.medical.schemas import MedicalPlace

# About 11 m. Two more digits would add a tenth to the compressed response.
RESPONSE_COORDINATE_DIGITS = 4
# A circle on the sphere is slightly wider than its radius along the central parallel.
BOUNDING_BOX_MARGIN = 1.01


def select_places_in_bounding_box(
    *, lat: float, lon: float, radius_km: float, categories: Collection[MedicalCategory]
) -> Select[Any]:
    lat_span = BOUNDING_BOX_MARGIN * radius_km / KM_PER_DEGREE_LAT
    lon_span = lat_span / cos(radians(lat))
    return select(MedicalPlaceRecord.__table__).where(
        MedicalPlaceRecord.lat.between(lat - lat_span, lat + lat_span),
        MedicalPlaceRecord.lon.between(lon - lon_span, lon + lon_span),
        MedicalPlaceRecord.category.in_(categories),
    )


async def find_nearby_places(
    session: AsyncSession,
    *,
    lat: float,
    lon: float,
    radius_km: float,
    categories: Collection[MedicalCategory],
) -> list[MedicalPlace]:
    rows = await session.execute(
        select_places_in_bounding_box(lat=lat, lon=lon, radius_km=radius_km, categories=categories)
    )
    candidates = sorted((calculate_distance_km(lat, lon, row.lat, row.lon), row) for row in rows)
    return [
        MedicalPlace(
            id=row.id,
            phone=row.phone,
            lat=round(row.lat, RESPONSE_COORDINATE_DIGITS),
            lon=round(row.lon, RESPONSE_COORDINATE_DIGITS),
            name=row.name,
            kind=row.kind,
            category=row.category,
        )
        for distance_km, row in candidates
        if distance_km <= radius_km
    ]


def replace_places(session: Session, places: Sequence[MedicalPlace]) -> None:
    """Readers see the previous rows until the caller's transaction commits."""
    # EXCLUSIVE mode serializes concurrent imports and does not block reads.
    session.execute(text(f"LOCK TABLE {MedicalPlaceRecord.__tablename__} IN EXCLUSIVE MODE"))
    session.execute(delete(MedicalPlaceRecord))
    session.execute(insert(MedicalPlaceRecord), [place.model_dump() for place in places])
