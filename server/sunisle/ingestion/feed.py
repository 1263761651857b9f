from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from sunisle.providers.client import ProviderClient
from sunisle.task_queue import DEFAULT_QUEUE

MISSED_INTERVALS_UNTIL_OVERDUE = 3


@dataclass(frozen=True)
class FeedRun:
    feed_id: str
    client: ProviderClient
    session: Session
    now: datetime


@dataclass(frozen=True)
class FeedResult:
    record_count: int
    skipped_count: int


@dataclass(frozen=True)
class Feed:
    """A download that succeeds or fails as a whole, independently of every other."""

    # The dataset id, followed by `/` and a part when the dataset is downloaded in parts.
    id: str
    description: str
    interval: timedelta
    # Downloads and writes through `FeedRun.session`. An exception rolls its writes back.
    ingest: Callable[[FeedRun], FeedResult]
    # Notified after each success.
    channel: str
    queue: str = DEFAULT_QUEUE
    requires_moenv_key: bool = False

    @property
    def dataset_id(self) -> str:
        return self.id.partition("/")[0]

    def is_overdue(self, last_success_at: datetime | None, now: datetime) -> bool:
        max_age = self.interval * MISSED_INTERVALS_UNTIL_OVERDUE
        return last_success_at is None or now - last_success_at > max_age
