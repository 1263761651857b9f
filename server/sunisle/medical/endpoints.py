from typing import Annotated

from fastapi import APIRouter, Query, Response

from sunisle.dependencies import Latitude, Longitude, RequestSession
from sunisle.errors import DataUnavailableError, describe_errors
from sunisle.medical.models import MedicalCategory
from sunisle.medical.schemas import MedicalPlace
from sunisle.medical.service import select_nearby_places_json

DEFAULT_RADIUS_KM = 5
MAX_RADIUS_KM = 30

router = APIRouter(tags=["medical"])


@router.get(
    "/medical", response_model=list[MedicalPlace], responses=describe_errors(DataUnavailableError)
)
async def list_medical_places(
    session: RequestSession,
    lat: Latitude,
    lon: Longitude,
    radius_km: Annotated[
        float, Query(alias="radiusKm", gt=0, le=MAX_RADIUS_KM)
    ] = DEFAULT_RADIUS_KM,
    categories: Annotated[
        list[MedicalCategory] | None,
        Query(alias="category", description="Repeat for several categories. Default: all."),
    ] = None,
) -> Response:
    """Clinics and hospitals within `radiusKm`, nearest first. Coordinates have 4 decimals."""
    statement = select_nearby_places_json(
        lat=lat, lon=lon, radius_km=radius_km, categories=set(categories or MedicalCategory)
    )
    return Response(await session.scalar(statement), media_type="application/json")
