import logging
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sunisle.context import Context
from sunisle.ingestion.feed import Feed, FeedRun
from sunisle.ingestion.models import FeedStatus
from sunisle.listener import create_notify_statement
from sunisle.providers.client import MAX_ATTEMPTS, ProviderClient
from sunisle.providers.errors import ProviderError

# How often the scheduler asks whether a feed with a longer interval is due.
DUE_CHECK_INTERVAL = timedelta(minutes=5)
MAX_BACKOFF_EXPONENT = 10

logger = logging.getLogger(__name__)


def ingest_feed(context: Context, feed: Feed) -> FeedStatus:
    """Runs `feed` once, after any run that is in progress. A failure is in `last_error`."""
    with context.database.sessions.begin() as session:
        session.execute(select(func.pg_advisory_xact_lock(func.hashtext(feed.id))))
        return run_locked_feed(context, feed, session)


def ingest_feed_if_due(context: Context, feed: Feed) -> None:
    with context.database.sessions.begin() as session:
        has_lock = session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(feed.id))))
        if has_lock and is_due(feed, session.get(FeedStatus, feed.id), context.clock()):
            run_locked_feed(context, feed, session)


def is_due(feed: Feed, status: FeedStatus | None, now: datetime) -> bool:
    if status is None:
        return True
    delay = feed.interval
    if status.failure_count > 0:
        # The backoff keeps a large, unreadable download from using up the daily quota.
        exponent = min(status.failure_count - 1, MAX_BACKOFF_EXPONENT)
        delay = min(delay, DUE_CHECK_INTERVAL * 2**exponent)
    # Rounds to the nearest check, because checks do not run at exact times.
    return now - status.last_attempt_at >= delay - DUE_CHECK_INTERVAL / 2


def run_locked_feed(context: Context, feed: Feed, session: Session) -> FeedStatus:
    """Writes the data, the status and the notification in the one transaction of `session`."""
    now = context.clock()
    status = session.get(FeedStatus, feed.id) or FeedStatus(feed_id=feed.id)
    status.last_attempt_at = now
    session.add(status)
    session.flush()
    # Retrying every run of a long outage would use up the daily quota.
    max_attempts = 1 if status.failure_count > 0 else MAX_ATTEMPTS
    client = ProviderClient(context.settings, context.provider_transport, max_attempts=max_attempts)
    try:
        with client, session.begin_nested():
            result = feed.ingest(FeedRun(feed.id, client, session, now))
    except ProviderError as error:
        logger.warning("Feed %s failed: %s", feed.id, error)
        record_failure(status, str(error))
    except Exception as error:
        logger.exception("Feed %s failed unexpectedly", feed.id)
        record_failure(status, f"Unexpected {type(error).__name__}")
    else:
        status.last_success_at = now
        status.last_error = None
        status.failure_count = 0
        status.record_count = result.record_count
        status.skipped_count = result.skipped_count
        status.revision += 1
        session.execute(create_notify_statement(feed.channel))
    return status


def record_failure(status: FeedStatus, message: str) -> None:
    status.last_error = message
    status.failure_count += 1
