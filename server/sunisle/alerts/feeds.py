from functools import partial

from sunisle.alerts.service import WARNINGS_CHANNEL, ingest_source
from sunisle.alerts.sources import SOURCES
from sunisle.ingestion.feed import Feed
from sunisle.task_queue import WARNINGS_QUEUE

WARNING_FEEDS = tuple(
    Feed(
        id=source.dataset_id,
        description=source.description,
        interval=source.interval,
        ingest=partial(ingest_source, source),
        channel=WARNINGS_CHANNEL,
        queue=WARNINGS_QUEUE,
    )
    for source in SOURCES
)
