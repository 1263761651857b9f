from typing import Literal

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST

from sunisle.monitoring.metrics import render_process_metrics
from sunisle.schemas import Schema

router = APIRouter(tags=["monitoring"])


class Liveness(Schema):
    status: Literal["ok"] = "ok"


@router.get("/healthz")
async def get_liveness() -> Liveness:
    """Answers while the process runs, whatever the state of the database and the feeds."""
    return Liveness()


@router.get("/metrics", include_in_schema=False)
async def get_metrics() -> Response:
    return Response(render_process_metrics(), media_type=CONTENT_TYPE_LATEST)
