from sqlalchemy import select

from sunisle.context import Context
from sunisle.ingestion.models import FeedStatus
from sunisle.ingestion.registry import list_enabled_feeds
from sunisle.schemas import Schema, TaiwanDatetime


class FeedHealth(Schema):
    id: str
    description: str
    last_success_at: TaiwanDatetime | None
    age_seconds: int | None
    """Time since the last successful download."""
    is_overdue: bool
    """True when the feed has never succeeded, or not for three of its intervals."""
    last_error: str | None
    """Why the latest attempt failed; null when it succeeded."""
    record_count: int
    skipped_count: int
    """Invalid records in the last successful download."""


async def list_feed_health(context: Context) -> list[FeedHealth]:
    async with context.database.async_sessions() as session:
        statuses = {status.feed_id: status for status in await session.scalars(select(FeedStatus))}
    now = context.clock()
    health = []
    for feed in list_enabled_feeds(context.settings):
        status = statuses.get(feed.id) or FeedStatus(record_count=0, skipped_count=0)
        success_time = status.last_success_at
        health.append(
            FeedHealth(
                id=feed.id,
                description=feed.description,
                last_success_at=success_time,
                age_seconds=int((now - success_time).total_seconds()) if success_time else None,
                is_overdue=feed.is_overdue(success_time, now),
                last_error=status.last_error,
                record_count=status.record_count,
                skipped_count=status.skipped_count,
            )
        )
    return health
