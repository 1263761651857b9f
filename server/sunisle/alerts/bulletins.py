"""What a warning feed says, independent of the provider's format."""

from datetime import datetime, timedelta

from pydantic import BaseModel, ConfigDict

from sunisle.alerts.levels import WarningKind

# A revised report, or the same earthquake in the other feed, can state another origin time.
ORIGIN_TIME_TOLERANCE = timedelta(seconds=5)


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


class Cancellation(BaseModel):
    issued_at: datetime
    township_codes: frozenset[str]


class FeedReport(BaseModel):
    """One reply of a feed."""

    bulletins: list[Bulletin] = []
    cancellations: list[Cancellation] = []
    # Of every listed earthquake, including those too weak for a bulletin.
    origin_times: list[datetime] = []
    # The time of the newest message; None when the reply holds no message at all.
    issued_at: datetime | None = None
    # Unreadable messages, and unknown areas in readable ones.
    skipped_count: int = 0

    def lists_earthquake(self, origin_time: datetime) -> bool:
        return any(is_same_earthquake(origin_time, other) for other in self.origin_times)

    def may_lack_warnings(self, now: datetime) -> bool:
        if self.skipped_count == 0:
            return False
        if self.origin_times or not self.bulletins:
            return True
        # A feed keeps its last message for months, and the parts of a message expire together.
        return any(bulletin.expires_at > now for bulletin in self.bulletins)


def is_same_earthquake(origin_time: datetime, other_origin_time: datetime) -> bool:
    return abs(origin_time - other_origin_time) <= ORIGIN_TIME_TOLERANCE
