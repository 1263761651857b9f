import threading
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from sunisle.ingestion.feed import Feed
from sunisle.ingestion.models import FeedStatus
from sunisle.ingestion.service import ingest_feed, ingest_feed_if_due
from sunisle.weather.feeds import HOURLY_STATION_FEED, TIDE_FEED
from sunisle.weather.models import SiteRecord
from tests.weather.documents import build_station, wrap_stations


def count_requests_per_check(context, provider, clock, feed, check_count):
    """Runs the scheduled task every 5 minutes."""
    counts = []
    for _ in range(check_count):
        provider.requests.clear()
        ingest_feed_if_due(context, feed)
        counts.append(len(provider.requests))
        clock.advance(minutes=5)
    return counts


def test_feed_is_downloaded_once_per_interval(context, provider, clock):
    provider.set_reply(HOURLY_STATION_FEED.id, wrap_stations(build_station()))

    counts = count_requests_per_check(context, provider, clock, HOURLY_STATION_FEED, 8)

    assert counts == [1, 0, 0, 0, 0, 0, 1, 0]


def test_failing_feed_is_retried_with_a_growing_delay(context, provider, clock):
    provider.set_reply(TIDE_FEED.id, b"<html>")

    counts = count_requests_per_check(context, provider, clock, TIDE_FEED, 9)

    assert counts == [1, 1, 0, 1, 0, 0, 0, 1, 0]


def test_feed_that_is_already_failing_gets_one_attempt_per_run(context, provider, clock):
    provider.set_reply(TIDE_FEED.id, lambda _: httpx.Response(500))

    counts = count_requests_per_check(context, provider, clock, TIDE_FEED, 2)

    assert counts == [3, 1]


def test_success_clears_the_last_error(context, provider):
    provider.set_reply(HOURLY_STATION_FEED.id, httpx.Response(401))
    ingest_feed(context, HOURLY_STATION_FEED)
    provider.set_reply(HOURLY_STATION_FEED.id, wrap_stations(build_station()))

    status = ingest_feed(context, HOURLY_STATION_FEED)

    assert (status.last_error, status.failure_count) == (None, 0)


def test_unexpected_error_rolls_back_the_partial_write(context, session):
    def write_and_fail(run):
        run.session.add(SiteRecord(feed_id="f", site_id="s", received_at=run.now, data="{}"))
        run.session.flush()
        raise KeyError("key")

    feed = Feed("f", "Failing feed", TIDE_FEED.interval, write_and_fail, channel="test")

    status = ingest_feed(context, feed)

    assert (status.last_error, session.query(SiteRecord).count()) == ("Unexpected KeyError", 0)


@pytest.fixture
def blocked_ingestion(context, provider):
    """An ingestion that stays in its download until the returned event is set."""
    started, released = threading.Event(), threading.Event()

    def answer_when_released(_request):
        started.set()
        released.wait()
        return wrap_stations(build_station())

    provider.set_reply(HOURLY_STATION_FEED.id, answer_when_released)
    with ThreadPoolExecutor() as executor:
        future = executor.submit(ingest_feed_if_due, context, HOURLY_STATION_FEED)
        started.wait()
        yield released, future
        released.set()


def test_two_workers_with_the_same_task_download_once(
    context, provider, session, blocked_ingestion
):
    released, first_run = blocked_ingestion

    ingest_feed_if_due(context, HOURLY_STATION_FEED)

    released.set()
    first_run.result()
    revision = session.get(FeedStatus, HOURLY_STATION_FEED.id).revision
    assert (len(provider.requests), revision) == (1, 1)
