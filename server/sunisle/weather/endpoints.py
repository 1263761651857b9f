from fastapi import APIRouter

from sunisle.dependencies import Latitude, Longitude
from sunisle.errors import DataUnavailableError, OutsideCoverageError, describe_errors
from sunisle.weather.schemas import ForecastPoint, WeatherSnapshot

router = APIRouter(tags=["weather"])


@router.get("/weather", responses=describe_errors(OutsideCoverageError, DataUnavailableError))
async def get_weather(lat: Latitude, lon: Longitude) -> WeatherSnapshot:
    """Current conditions, forecasts, marine data and warnings for one 0.01° cell."""
    raise DataUnavailableError("No weather data has been ingested yet")


@router.get("/forecast-points")
async def list_forecast_points() -> list[ForecastPoint]:
    """Peaks, forests, beaches, ports and other named places that have their own forecast."""
    return []
