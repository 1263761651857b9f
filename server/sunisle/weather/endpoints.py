import gc
from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager
from typing import Any
from urllib.parse import parse_qsl

from fastapi import APIRouter, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from pydantic import BaseModel, ValidationError

from sunisle.alerts.endpoints import get_warning_index
from sunisle.dependencies import Latitude, Longitude, get_app_context
from sunisle.errors import DataUnavailableError, OutsideCoverageError, describe_errors
from sunisle.geography.cells import load_cells
from sunisle.listener import subscribe
from sunisle.weather.feeds import WEATHER_CHANNEL
from sunisle.weather.responses import create_conditional_response
from sunisle.weather.schemas import ForecastPoint, WeatherSnapshot
from sunisle.weather.service import WeatherService

NOT_MODIFIED: dict[int | str, dict[str, Any]] = {
    304: {"description": "`If-None-Match` holds the current `ETag`"}
}


class RequestOnlyRoute(APIRoute):
    """Passes only the request: FastAPI's parameter handling costs more than a cache hit."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        return self.endpoint


class WeatherQuery(BaseModel):
    lat: Latitude
    lon: Longitude


def parse_weather_query(request: Request) -> WeatherQuery:
    parameters = dict(parse_qsl(request.scope["query_string"].decode("latin-1")))
    try:
        return WeatherQuery.model_validate(parameters)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from None


def describe_weather_query() -> list[dict[str, Any]]:
    return [
        {
            "name": name,
            "in": "query",
            "required": True,
            "description": schema["description"],
            "schema": schema,
        }
        for name, schema in WeatherQuery.model_json_schema()["properties"].items()
    ]


@asynccontextmanager
async def keep_weather_loaded(app: FastAPI) -> AsyncIterator[None]:
    load_cells()
    context = get_app_context(app)
    service = app.state.weather_service = WeatherService(context)
    async with subscribe(context, WEATHER_CHANNEL, service.reload):
        # A full collection that scans the cell table and the imported modules stalls every
        # request for over 100 ms. Frozen objects are still freed by reference counting.
        gc.freeze()
        yield
        gc.unfreeze()


def get_weather_service(app: FastAPI) -> WeatherService:
    service: WeatherService = app.state.weather_service
    return service


router = APIRouter(tags=["weather"], lifespan=keep_weather_loaded, route_class=RequestOnlyRoute)


@router.get(
    "/weather",
    response_model=WeatherSnapshot,
    responses=NOT_MODIFIED | describe_errors(OutsideCoverageError, DataUnavailableError),
    openapi_extra={"parameters": describe_weather_query()},
)
async def get_weather(request: Request) -> Response:
    """Current conditions, forecasts, marine data and warnings for one 0.01° cell."""
    query = parse_weather_query(request)
    warnings = get_warning_index(request.app)
    snapshot = get_weather_service(request.app).get_snapshot(query.lat, query.lon, warnings)
    return create_conditional_response(request, snapshot)


@router.get(
    "/forecast-points",
    response_model=list[ForecastPoint],
    responses=NOT_MODIFIED | describe_errors(DataUnavailableError),
)
async def list_forecast_points(request: Request) -> Response:
    """Peaks, forests, beaches, ports and other named places that have their own forecast."""
    return create_conditional_response(
        request, get_weather_service(request.app).get_forecast_points()
    )
