from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import lru_cache
from typing import Annotated

from fastapi import APIRouter, FastAPI, Request, Response

from sunisle.alerts.index import EMPTY_INDEX, WarningIndex
from sunisle.alerts.schemas import Warning
from sunisle.alerts.service import WARNINGS_CHANNEL, load_warning_index
from sunisle.compression import compress_body, create_compressed_response
from sunisle.dependencies import LATITUDE_QUERY, LONGITUDE_QUERY, RequestTime, get_app_context
from sunisle.errors import (
    DataUnavailableError,
    InvalidRequestError,
    OutsideCoverageError,
    describe_errors,
)
from sunisle.geography.cells import find_cell
from sunisle.listener import subscribe
from sunisle.push.endpoints import get_broadcaster
from sunisle.push.messages import build_update_message

OVERDUE_KINDS_HEADER = "X-Overdue-Warning-Kinds"

# Every open app polls for the nationwide list, which exceeds 100 kB during a typhoon.
compress_warnings = lru_cache(maxsize=32)(compress_body)


def get_warning_index(app: FastAPI) -> WarningIndex:
    index: WarningIndex = app.state.warning_index
    return index


@asynccontextmanager
async def follow_stored_warnings(app: FastAPI) -> AsyncIterator[None]:
    context = get_app_context(app)
    app.state.warning_index = EMPTY_INDEX

    # Comparing whole copies also catches up on notifications missed during a database outage.
    async def reload_and_push() -> None:
        async with context.database.async_sessions() as session:
            index = await load_warning_index(session)
        message = build_update_message(get_warning_index(app), index, context.clock())
        app.state.warning_index = index
        if message is not None:
            get_broadcaster(app).broadcast(message)

    async with subscribe(context, WARNINGS_CHANNEL, reload_and_push):
        yield


router = APIRouter(tags=["warnings"], lifespan=follow_stored_warnings)


@router.get(
    "/warnings",
    response_model=list[Warning],
    responses={
        200: {
            "headers": {
                OVERDUE_KINDS_HEADER: {
                    "description": "Comma-separated kinds whose feed could not be read lately, "
                    "so that the list may lack warnings of those kinds. Empty when none.",
                    "schema": {"type": "string"},
                }
            }
        },
        **describe_errors(OutsideCoverageError, DataUnavailableError),
    },
)
async def list_warnings(
    request: Request,
    now: RequestTime,
    lat: Annotated[float | None, LATITUDE_QUERY] = None,
    lon: Annotated[float | None, LONGITUDE_QUERY] = None,
) -> Response:
    """Active warnings, most severe first; without coordinates, nationwide.

    With coordinates, the warnings of every township that the surrounding 0.01° cell touches.
    """
    township_codes = None
    if lat is not None and lon is not None:
        cell = find_cell(lat, lon)
        if cell is None:
            raise OutsideCoverageError
        township_codes = cell.township_codes
    elif lat is not None or lon is not None:
        raise InvalidRequestError("lat and lon must be given together")

    index = get_warning_index(request.app)
    if index is EMPTY_INDEX:
        raise DataUnavailableError("The warnings have not been loaded from the database yet")
    return create_compressed_response(
        request,
        compress_warnings(index.serialize_active(now, township_codes)),
        headers={
            OVERDUE_KINDS_HEADER: ",".join(index.list_overdue_kinds(now)),
            # The app corrects its clock from the Date header, so no cache may replay it.
            "Cache-Control": "no-store",
        },
    )
