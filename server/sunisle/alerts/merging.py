"""Decides what a feed's latest reply changes in its stored report."""

from datetime import datetime, timedelta

from sunisle.alerts.bulletins import ORIGIN_TIME_TOLERANCE, Bulletin, FeedReport
from sunisle.alerts.levels import WarningKind

# An issue time further in the future is a mistake, and must not block later messages.
MAX_ISSUE_TIME_LEAD = timedelta(minutes=30)


def merge_reports(stored: FeedReport, latest: FeedReport, now: datetime) -> FeedReport:
    """Return `latest`, with whatever it cannot have withdrawn from `stored`."""
    if not _is_more_recent(latest, stored, now):
        return stored
    bulletins = [
        *(_apply_later_cancellations(bulletin, latest) for bulletin in latest.bulletins),
        *_list_retained_bulletins(stored, latest, now),
    ]
    return latest.model_copy(
        update={"bulletins": [bulletin for bulletin in bulletins if bulletin.township_codes]}
    )


def _is_more_recent(latest: FeedReport, stored: FeedReport, now: datetime) -> bool:
    # CWA ends a warning with a cancellation or lets it expire; an empty list does neither.
    if latest.issued_at is None:
        return False
    if stored.issued_at is None or stored.issued_at > now + MAX_ISSUE_TIME_LEAD:
        return True
    if not all(map(stored.lists_earthquake, latest.origin_times)):
        return True
    # A lagging replica, or a feed that is behind its fallback, repeats an older message.
    # The tolerance is for earthquake reports whose only time is the origin time.
    return latest.issued_at >= stored.issued_at - ORIGIN_TIME_TOLERANCE


def _list_retained_bulletins(
    stored: FeedReport, latest: FeedReport, now: datetime
) -> list[Bulletin]:
    unexpired = [bulletin for bulletin in stored.bulletins if bulletin.expires_at > now]
    # An earthquake feed lists only the last few reports, and never withdraws an older one.
    if any(bulletin.kind == WarningKind.EARTHQUAKE for bulletin in unexpired):
        return [item for item in unexpired if not latest.lists_earthquake(item.onset_at)]
    # A fully readable warning states every area in force. Other replies change only their own.
    if latest.skipped_count == 0 and (latest.bulletins or not latest.cancellations):
        return []
    mentioned_codes = [
        *(bulletin.township_codes for bulletin in latest.bulletins),
        *(cancellation.township_codes for cancellation in latest.cancellations),
    ]
    return [_remove_townships(bulletin, mentioned_codes) for bulletin in unexpired]


def _apply_later_cancellations(bulletin: Bulletin, report: FeedReport) -> Bulletin:
    return _remove_townships(
        bulletin,
        [
            item.township_codes
            for item in report.cancellations
            if item.issued_at > bulletin.issued_at
        ],
    )


def _remove_townships(bulletin: Bulletin, code_sets: list[frozenset[str]]) -> Bulletin:
    codes = bulletin.township_codes.difference(*code_sets)
    return bulletin.model_copy(update={"township_codes": codes})
