"""What a warning feed says, independent of the provider's format."""

from datetime import datetime

from pydantic import BaseModel, ConfigDict

from sunisle.alerts.levels import WarningKind


class Bulletin(BaseModel):
    """One hazard at one level over a set of townships, which may span counties."""

    model_config = ConfigDict(frozen=True)

    kind: WarningKind
    level: int
    township_codes: frozenset[str]
    text: str
    issued_at: datetime
    onset_at: datetime
    expires_at: datetime


class FeedReport(BaseModel):
    """One reply of a feed. It replaces the feed's previous report."""

    bulletins: list[Bulletin] = []
    # The time of the newest message; None when the reply holds no message at all.
    issued_at: datetime | None = None
    has_cancellation: bool = False
    skipped_count: int = 0


def merge_reports(previous: FeedReport, latest: FeedReport, now: datetime) -> FeedReport:
    """Return `latest`, with those bulletins of `previous` that it cannot have withdrawn."""
    # CWA ends a warning with a cancellation or lets it expire; an empty list does neither.
    if latest.issued_at is None:
        return previous
    # An earthquake feed lists only the last few reports, and never withdraws an older one.
    listed_origin_times = {bulletin.onset_at for bulletin in latest.bulletins}
    unlisted_earthquakes = [
        bulletin
        for bulletin in previous.bulletins
        if bulletin.kind == WarningKind.EARTHQUAKE
        and bulletin.onset_at not in listed_origin_times
        and bulletin.expires_at > now
    ]
    return latest.model_copy(update={"bulletins": [*latest.bulletins, *unlisted_earthquakes]})
