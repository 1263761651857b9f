from contextlib import suppress
from typing import Literal

from fastapi import APIRouter, Request, Response
from prometheus_client import CONTENT_TYPE_LATEST
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from sunisle.context import Context
from sunisle.dependencies import RequestContext
from sunisle.ingestion.health import FeedHealth, list_feed_health
from sunisle.monitoring.metrics import render_feed_metrics, render_process_metrics
from sunisle.schemas import Schema
from sunisle.weather.endpoints import get_weather_service

router = APIRouter(tags=["monitoring"])


class Liveness(Schema):
    status: Literal["ok"] = "ok"


class Readiness(Schema):
    status: Literal["ok", "degraded"]
    """`degraded` when the database is unreachable, or a feed is failing or overdue."""
    is_database_reachable: bool
    feeds: list[FeedHealth]


async def find_feed_health(context: Context) -> list[FeedHealth] | None:
    """Returns None while the database is unreachable or every connection is busy."""
    with suppress(OperationalError, PoolTimeoutError):
        return await list_feed_health(context)
    return None


@router.get("/healthz")
async def get_liveness() -> Liveness:
    """Answers while the process runs, whatever the state of the database and the feeds."""
    return Liveness()


@router.get(
    "/readyz", responses={503: {"model": Readiness, "description": "No weather data is loaded"}}
)
async def get_readiness(request: Request, response: Response, context: RequestContext) -> Readiness:
    """The age and last error of each feed.

    The status code is 200 whenever the process has weather data to serve, so that an outage of a
    provider or of the database does not make a load balancer remove every process.
    """
    if not get_weather_service(request.app).has_data:
        response.status_code = 503
    feeds = await find_feed_health(context)
    is_healthy = feeds is not None and not any(feed.is_overdue or feed.last_error for feed in feeds)
    return Readiness(
        status="ok" if is_healthy else "degraded",
        is_database_reachable=feeds is not None,
        feeds=feeds or [],
    )


@router.get("/metrics", include_in_schema=False)
async def get_metrics(context: RequestContext) -> Response:
    body = render_process_metrics() + render_feed_metrics(await find_feed_health(context))
    return Response(body, media_type=CONTENT_TYPE_LATEST)
