"""Routes that change the provider stand-in's warnings. The real worker then ingests them."""

from datetime import timedelta
from typing import Literal

from fastapi import APIRouter, status
from pydantic import Field
from sqlalchemy import delete

from dev.providers.warnings import (
    SampleWarning,
    build_cancellation_records,
    build_warning_records,
    choose_reply,
    clear_chosen_replies,
    get_dataset_id,
)
from sunisle.alerts.feeds import WARNING_FEEDS
from sunisle.alerts.levels import LEVELS, MarineLevel, WarningKind
from sunisle.alerts.models import EpisodeRecord, ReportRecord
from sunisle.context import Context
from sunisle.dependencies import RequestContext
from sunisle.errors import InvalidRequestError
from sunisle.ingestion.service import ingest_feed
from sunisle.ingestion.tasks import INGEST_FEED_TASK
from sunisle.providers.warning_areas import resolve_area_name
from sunisle.schemas import Schema
from sunisle.task_queue import WARNINGS_QUEUE, create_task_queue

router = APIRouter(prefix="/warnings")

CancellableKind = Literal["heavy_rain", "typhoon", "heat", "cold", "marine", "strong_wind"]


class WarningRequest(Schema):
    kind: WarningKind
    level: int = 1
    areas: list[str] = Field(min_length=1)
    hours: float = Field(6, gt=0, le=72)


def publish_reply(context: Context, kind: WarningKind, records: dict[str, object]) -> None:
    dataset_id = get_dataset_id(kind)
    choose_reply(context, dataset_id, records)
    with create_task_queue(context.settings) as task_queue:
        task_queue.send_task(INGEST_FEED_TASK, [dataset_id], queue=WARNINGS_QUEUE)


@router.post("", status_code=status.HTTP_202_ACCEPTED)
def issue_warning(request: WarningRequest, context: RequestContext) -> None:
    """Replace the message of the kind's feed. `marine` is a typhoon warning for sea areas."""
    level = MarineLevel.TYPHOON_AT_SEA if request.kind == WarningKind.MARINE else request.level
    if level not in LEVELS[request.kind]:
        raise InvalidRequestError(f"level must be one of {list(LEVELS[request.kind])}")
    if unknown_names := [name for name in request.areas if resolve_area_name(name) is None]:
        raise InvalidRequestError(f"areas has unknown names: {unknown_names}")
    warning = SampleWarning(request.kind, level, request.areas, timedelta(hours=request.hours))
    issued_at = context.clock().replace(microsecond=0)
    publish_reply(context, request.kind, build_warning_records(warning, issued_at))


@router.delete("/{kind}", status_code=status.HTTP_202_ACCEPTED)
def cancel_warning(kind: CancellableKind, context: RequestContext) -> None:
    publish_reply(context, WarningKind(kind), build_cancellation_records(context.clock()))


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
def reset_warnings(context: RequestContext) -> None:
    """Return to the default advisories, with no trace of chosen warnings."""
    clear_chosen_replies(context)
    with context.database.sessions.begin() as session:
        session.execute(delete(EpisodeRecord))
        session.execute(delete(ReportRecord))
    for feed in WARNING_FEEDS:
        ingest_feed(context, feed)
