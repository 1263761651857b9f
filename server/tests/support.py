import time
from contextlib import contextmanager
from datetime import datetime, timedelta
from pathlib import Path

import httpx
from psycopg import sql

from dev.database import connect_to_server, get_database_identifier
from sunisle.clock import to_taiwan_time
from sunisle.ingestion.commands import select_feeds
from sunisle.ingestion.registry import list_enabled_feeds
from sunisle.ingestion.service import ingest_feed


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


class FakeProvider(httpx.MockTransport):
    """Answers each dataset with what the test set for it, and any other with 404."""

    def __init__(self):
        super().__init__(self.handle_dataset_request)
        self.replies = {}
        self.requests = []

    def set_reply(self, dataset_id, reply):
        """`reply` is JSON data, bytes, a file path, a response, an exception or a handler."""
        self.replies[dataset_id] = reply

    def handle_dataset_request(self, request):
        self.requests.append(request)
        reply = self.replies.get(request.url.path.rpartition("/")[2], httpx.Response(404))
        match reply(request) if callable(reply) else reply:
            case Exception() as error:
                raise error
            case httpx.Response() as response:
                return response
            case Path() as path:
                return httpx.Response(200, content=path.read_bytes())
            case bytes() as body:
                return httpx.Response(200, content=body)
            case document:
                return httpx.Response(200, json=document)


def ingest(context, *dataset_ids):
    """Runs the feeds of `dataset_ids` and returns the status of the last."""
    feeds = select_feeds(list_enabled_feeds(context.settings), dataset_ids)
    statuses = [ingest_feed(context, feed) for feed in feeds]
    return statuses[-1]


@contextmanager
def simulate_database_outage(settings):
    """Ends every connection to the test database and refuses new ones until the block ends."""
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_server(settings) as connection:
        connection.execute(statement.format(get_database_identifier(settings), False))
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s",
                [settings.sqlalchemy_url.database],
            )
            yield
        finally:
            connection.execute(statement.format(get_database_identifier(settings), True))
