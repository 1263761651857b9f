from datetime import timedelta
from typing import TypeVar

from sqlalchemy import select

from sunisle.ingestion.feed import FeedResult, FeedRun
from sunisle.providers.errors import ProviderError
from sunisle.providers.parsing import ParseResult
from sunisle.weather.models import SiteRecord
from sunisle.weather.records import Record

# A site that a response omits may only have had a bad record, so it is not deleted at once.
OMITTED_SITE_RETENTION = timedelta(days=7)

R = TypeVar("R", bound=Record)


def store_records(run: FeedRun, result: ParseResult[R]) -> FeedResult:
    if not result.records:
        raise ProviderError(f"Response has no valid record ({result.skipped_count} skipped)")
    query = select(SiteRecord).where(SiteRecord.feed_id == run.feed_id)
    rows = {row.site_id: row for row in run.session.scalars(query)}

    # A township appears once per product in one response.
    records: dict[str, R] = {}
    for record in result.records:
        previous = records.get(record.site_id)
        if previous is None and record.site_id in rows:
            previous = type(record).model_validate_json(rows[record.site_id].data)
        records[record.site_id] = record if previous is None else record.merge_over(previous)

    for site_id, record in records.items():
        row = rows.pop(site_id, None) or SiteRecord(feed_id=run.feed_id, site_id=site_id)
        data = record.model_dump_json()
        if row.data != data:
            row.data = data
            row.received_at = run.now.replace(microsecond=0)
            run.session.add(row)
    for row in rows.values():
        if run.now - row.received_at > OMITTED_SITE_RETENTION:
            run.session.delete(row)
    return FeedResult(len(records), result.skipped_count)
