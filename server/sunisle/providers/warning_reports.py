"""Parts that the parsers of the warning feeds share."""

from collections.abc import Callable, Iterable
from datetime import datetime, timedelta
from typing import Annotated

from pydantic import BeforeValidator

from sunisle.alerts.bulletins import FeedReport
from sunisle.providers.errors import ProviderError
from sunisle.providers.parsing import ProviderTime, parse_records

# Bounds a message that has no end time.
DEFAULT_VALIDITY = timedelta(hours=12)

RAIN_LEVELS = {"大雨": 1, "豪雨": 2, "大豪雨": 3, "超大豪雨": 4}

OptionalProviderTime = Annotated[ProviderTime | None, BeforeValidator(lambda value: value or None)]


def get_expiry(expires_at: datetime | None, onset_at: datetime) -> datetime:
    return expires_at or onset_at + DEFAULT_VALIDITY


def find_level(label: str, levels_by_keyword: dict[str, int]) -> int | None:
    """Return the highest level whose keyword occurs in `label`."""
    levels = [level for keyword, level in levels_by_keyword.items() if keyword in label]
    return max(levels, default=None)


def combine_areas(areas: Iterable[frozenset[str] | None]) -> frozenset[str]:
    """Skip unknown areas (None), but reject a message that has nothing else."""
    known_areas = [area for area in areas if area is not None]
    if not known_areas:
        raise ValueError("message has no known area")
    return frozenset[str]().union(*known_areas)


def parse_messages(
    items: list[object], parse_message: Callable[[object], FeedReport]
) -> FeedReport:
    """Combine the readable messages. A reply with only unreadable ones must not pass as empty."""
    result = parse_records(items, parse_message)
    if items and not result.records:
        raise ProviderError(f"None of the {len(items)} messages is readable")
    return FeedReport(
        bulletins=[bulletin for report in result.records for bulletin in report.bulletins],
        issued_at=max((item.issued_at for item in result.records if item.issued_at), default=None),
        has_cancellation=any(report.has_cancellation for report in result.records),
        skipped_count=result.skipped_count,
    )
