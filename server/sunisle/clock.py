from collections.abc import Callable
from datetime import datetime, timedelta, timezone

TAIWAN_TIME = timezone(timedelta(hours=8))

Clock = Callable[[], datetime]


def get_current_time() -> datetime:
    return datetime.now(TAIWAN_TIME)


def to_taiwan_time(time: datetime) -> datetime:
    """Converts `time` to UTC+8. A naive value is Taiwan time, as the providers write it."""
    if time.tzinfo is None:
        return time.replace(tzinfo=TAIWAN_TIME)
    return time.astimezone(TAIWAN_TIME)
