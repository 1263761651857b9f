from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, FastAPI, Header, Query, Response
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from sunisle.context import Context
from sunisle.language import Language, negotiate_language


def get_app_context(app: FastAPI) -> Context:
    context: Context = app.state.context
    return context


# The dependencies are coroutines because FastAPI runs plain functions in a thread pool.
async def get_context(connection: HTTPConnection) -> Context:
    return get_app_context(connection.app)


RequestContext = Annotated[Context, Depends(get_context)]


async def get_session(context: RequestContext) -> AsyncIterator[AsyncSession]:
    async with context.database.async_sessions() as session:
        yield session


async def get_request_time(context: RequestContext) -> datetime:
    return context.clock()


async def get_language(
    response: Response,
    accept_language: Annotated[str, Header(description="`zh-TW` (default) or `en`")] = "",
) -> Language:
    response.headers.add_vary_header("Accept-Language")
    return negotiate_language(accept_language)


RequestSession = Annotated[AsyncSession, Depends(get_session)]
RequestTime = Annotated[datetime, Depends(get_request_time)]
RequestLanguage = Annotated[Language, Depends(get_language)]

LATITUDE_QUERY = Query(ge=-90, le=90, description="WGS 84 latitude", examples=[25.03])
LONGITUDE_QUERY = Query(ge=-180, le=180, description="WGS 84 longitude", examples=[121.54])
Latitude = Annotated[float, LATITUDE_QUERY]
Longitude = Annotated[float, LONGITUDE_QUERY]
