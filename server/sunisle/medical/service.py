from collections.abc import Collection, Sequence
from math import cos, radians

from sqlalchemy import ColumnElement, Double, Select, Text, delete, func, insert, select, text
from sqlalchemy.orm import Mapped, Session

from sunisle.geography.distance import EARTH_RADIUS_KM, KM_PER_DEGREE_LAT
from sunisle.medical.models import MedicalCategory, MedicalPlaceRecord
from sunisle.medical.schemas import MedicalPlace

# Four decimals, about 11 m. Each further decimal adds 6% to the compressed response.
COORDINATE_STEPS_PER_DEGREE = 10_000.0
# A circle on the sphere is slightly wider than its radius along the central parallel.
BOUNDING_BOX_MARGIN = 1.01


def round_coordinate(degrees: Mapped[float]) -> ColumnElement[float]:
    step_count = func.round(degrees * COORDINATE_STEPS_PER_DEGREE, type_=Double[float])
    return step_count / COORDINATE_STEPS_PER_DEGREE


def build_distance_km(lat: float, lon: float) -> ColumnElement[float]:
    lat_sine = func.sind((MedicalPlaceRecord.lat - lat) * 0.5)
    lon_sine = func.sind((MedicalPlaceRecord.lon - lon) * 0.5)
    lat_cosines = func.cosd(MedicalPlaceRecord.lat) * cos(radians(lat))
    haversine = func.pow(lat_sine, 2) + lat_cosines * func.pow(lon_sine, 2)
    return func.asin(func.sqrt(func.least(haversine, 1))) * (2 * EARTH_RADIUS_KM)


def select_nearby_places_json(
    *, lat: float, lon: float, radius_km: float, categories: Collection[MedicalCategory]
) -> Select[tuple[str]]:
    """Selects one JSON array of `MedicalPlace`, nearest first.

    PostgreSQL builds the text because central Taipei has over 1,000 results, and a Python
    object for each blocks the event loop for tens of milliseconds.
    """
    lat_span = BOUNDING_BOX_MARGIN * radius_km / KM_PER_DEGREE_LAT
    lon_span = lat_span / cos(radians(lat))
    distance_km = build_distance_km(lat, lon)
    places = (
        select(
            # This key order compresses best.
            MedicalPlaceRecord.phone,
            round_coordinate(MedicalPlaceRecord.lat).label("lat"),
            round_coordinate(MedicalPlaceRecord.lon).label("lon"),
            MedicalPlaceRecord.id,
            MedicalPlaceRecord.name,
            MedicalPlaceRecord.kind,
            MedicalPlaceRecord.category,
        )
        .where(
            MedicalPlaceRecord.lat.between(lat - lat_span, lat + lat_span),
            MedicalPlaceRecord.lon.between(lon - lon_span, lon + lon_span),
            MedicalPlaceRecord.category.in_(categories),
            distance_km <= radius_km,
        )
        .order_by(distance_km, MedicalPlaceRecord.id)
        .subquery("place")
    )
    # array_agg keeps the order of the sorted subquery.
    array_json = func.array_to_json(func.array_agg(places.table_valued())).cast(Text)
    return select(func.coalesce(array_json, "[]")).select_from(places)


def replace_places(session: Session, places: Sequence[MedicalPlace]) -> None:
    """Readers see the previous rows until the caller's transaction commits."""
    # EXCLUSIVE mode serializes concurrent imports and does not block reads.
    session.execute(text(f"LOCK TABLE {MedicalPlaceRecord.__tablename__} IN EXCLUSIVE MODE"))
    session.execute(delete(MedicalPlaceRecord))
    session.execute(insert(MedicalPlaceRecord), [place.model_dump(mode="json") for place in places])
