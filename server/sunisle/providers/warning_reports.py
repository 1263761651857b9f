"""Parts that the parsers of the warning feeds share."""

from collections.abc import Callable, Iterable
from datetime import datetime, timedelta
from typing import Annotated

from pydantic import ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from sunisle.alerts.bulletins import Cancellation, FeedReport
from sunisle.geography.townships import get_townships
from sunisle.providers.errors import ProviderError
from sunisle.providers.parsing import ProviderTime, parse_records

# Bounds a message that has no end time.
DEFAULT_VALIDITY = timedelta(hours=12)

RAIN_LEVELS = {"大雨": 1, "豪雨": 2, "大豪雨": 3, "超大豪雨": 4}


def discard_invalid_value(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


# A warning is kept when only an optional time is unreadable.
OptionalProviderTime = Annotated[ProviderTime | None, WrapValidator(discard_invalid_value)]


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


def create_cancellation_report(
    issued_at: datetime, areas: Iterable[frozenset[str] | None] = ()
) -> FeedReport:
    """A cancellation that names no known area applies nationwide."""
    codes = frozenset[str]().union(*filter(None, areas)) or frozenset(get_townships())
    cancellation = Cancellation(issued_at=issued_at, township_codes=codes)
    return FeedReport(cancellations=[cancellation], issued_at=issued_at)


def parse_messages(
    items: list[object], parse_message: Callable[[object], FeedReport]
) -> FeedReport:
    """Combine the readable messages. A reply with only unreadable ones must not pass as empty."""
    result = parse_records(items, parse_message)
    if items and not result.records:
        raise ProviderError(f"None of the {len(items)} messages is readable")
    reports = result.records
    return FeedReport(
        bulletins=[bulletin for report in reports for bulletin in report.bulletins],
        cancellations=[cancellation for report in reports for cancellation in report.cancellations],
        origin_times=[time for report in reports for time in report.origin_times],
        issued_at=max((report.issued_at for report in reports if report.issued_at), default=None),
        skipped_count=result.skipped_count + sum(report.skipped_count for report in reports),
    )
