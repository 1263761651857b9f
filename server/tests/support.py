import time
from datetime import datetime, timedelta

from sunisle.clock import to_taiwan_time


def parse_time(text):
    """Reads ISO 8601; a value without an offset is Taiwan time."""
    return to_taiwan_time(datetime.fromisoformat(text))


class FakeClock:
    def __init__(self, text):
        self.set(text)

    def __call__(self):
        return self.now

    def set(self, text):
        self.now = parse_time(text)

    def advance(self, **duration):
        self.now += timedelta(**duration)


def wait_until(predicate, timeout_seconds=20):
    """Polls `predicate` and returns its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after {timeout_seconds} s")
        time.sleep(0.02)
    return result
