import logging
from datetime import timedelta

from celery import Celery

from sunisle.content.tourism import TourismSettings, describe_import, import_tourism
from sunisle.context import Context
from sunisle.sources import SourceError
from sunisle.task_queue import schedule_task

logger = logging.getLogger(__name__)

REFRESH_TOURISM_TASK = "content.refresh_tourism"


def register_content_tasks(celery: Celery, context: Context) -> None:
    sources = TourismSettings().tourism_sources

    @celery.task(
        name=REFRESH_TOURISM_TASK,
        shared=False,
        autoretry_for=(SourceError,),
        retry_backoff=120,
        max_retries=3,
    )
    def refresh_tourism() -> None:
        for tourism_list in import_tourism(context.database, sources):
            logger.info(describe_import(tourism_list))

    if sources:
        schedule_task(celery, REFRESH_TOURISM_TASK, interval=timedelta(weeks=1))
