from datetime import UTC, datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sunisle.alerts.bulletins import FeedReport
from sunisle.alerts.episodes import update_episodes
from sunisle.alerts.index import WarningIndex
from sunisle.alerts.levels import WarningKind
from sunisle.alerts.merging import merge_reports
from sunisle.alerts.models import EpisodeRecord, ReportRecord
from sunisle.alerts.schemas import WARNING_LIST
from sunisle.alerts.sources import WarningSource, list_sources
from sunisle.ingestion.feed import MISSED_INTERVALS_UNTIL_OVERDUE, FeedResult, FeedRun

WARNINGS_CHANNEL = "warnings"
NEVER_CHECKED_AT = datetime.fromtimestamp(0, UTC)


def ingest_source(source: WarningSource, run: FeedRun) -> FeedResult:
    record = run.session.get(ReportRecord, source.dataset_id)
    stored = FeedReport.model_validate_json(record.report) if record else FeedReport()
    latest = source.read(source, run.client, stored)

    # Several feeds write the episodes of one kind. The lock is taken after the download,
    # so that a slow feed delays no other.
    run.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(WARNINGS_CHANNEL))))
    report = merge_reports(stored, latest, run.now).model_dump_json()
    checked_at = run.now
    if latest.may_lack_warnings(run.now) or source.has_stalled(latest, run.now):
        checked_at = record.checked_at if record else NEVER_CHECKED_AT
    run.session.merge(
        ReportRecord(dataset_id=source.dataset_id, checked_at=checked_at, report=report)
    )
    for kind in source.kinds:
        update_episodes(run.session, kind, run.now)
    return FeedResult(record_count=len(latest.bulletins), skipped_count=latest.skipped_count)


async def load_warning_index(session: AsyncSession) -> WarningIndex:
    # The check times are read first, so that they never vouch for newer data than is loaded.
    rows = await session.execute(select(ReportRecord.dataset_id, ReportRecord.checked_at))
    checked_times: dict[str, datetime] = dict(rows.tuples().all())
    check_deadlines = {
        kind: min(
            checked_times[source.dataset_id] + source.interval * MISSED_INTERVALS_UNTIL_OVERDUE
            for source in list_sources(kind)
        )
        for kind in WarningKind
        if all(source.dataset_id in checked_times for source in list_sources(kind))
    }
    documents = await session.scalars(select(EpisodeRecord.warnings))
    warnings = [item for document in documents for item in WARNING_LIST.validate_json(document)]
    return WarningIndex(warnings, check_deadlines)
