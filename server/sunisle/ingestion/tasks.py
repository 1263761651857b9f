from celery import Celery

from sunisle.context import Context
from sunisle.ingestion.registry import list_enabled_feeds
from sunisle.ingestion.service import DUE_CHECK_INTERVAL, ingest_feed_if_due
from sunisle.task_queue import schedule_task

INGEST_FEED_TASK = "ingestion.ingest_feed"


def register_ingestion_tasks(celery: Celery, context: Context) -> None:
    feeds_by_id = {feed.id: feed for feed in list_enabled_feeds(context.settings)}

    @celery.task(name=INGEST_FEED_TASK, shared=False)
    def ingest_scheduled_feed(feed_id: str) -> None:
        ingest_feed_if_due(context, feeds_by_id[feed_id])

    # The database decides what is due, so a restart of the scheduler delays no slow feed.
    for feed in feeds_by_id.values():
        interval = min(feed.interval, DUE_CHECK_INTERVAL)
        schedule_task(celery, INGEST_FEED_TASK, feed.id, interval=interval, queue=feed.queue)
