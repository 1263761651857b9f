import os
from collections.abc import Callable, Iterator
from functools import cache
from time import perf_counter

from prometheus_client import REGISTRY, CollectorRegistry, Histogram, Metric, generate_latest
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.multiprocess import MultiProcessCollector
from prometheus_client.registry import Collector
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sunisle.ingestion.health import FeedHealth

REQUEST_DURATION = Histogram(
    "sunisle_http_request_duration_seconds",
    "Time until the response headers, by route template and status code",
    ["route", "status"],
    buckets=(0.001, 0.005, 0.01, 0.03, 0.1, 0.5, 2),
)
FEED_GAUGES: tuple[tuple[str, str, Callable[[FeedHealth], float | None]], ...] = (
    ("age_seconds", "Time since the last successful download", lambda feed: feed.age_seconds),
    ("overdue", "1 after three intervals without a success", lambda feed: feed.is_overdue),
    ("failing", "1 if the last attempt failed", lambda feed: feed.last_error is not None),
    ("skipped_records", "Invalid records in the last download", lambda feed: feed.skipped_count),
)


@cache
def get_request_histogram(route: str, status_code: int) -> Histogram:
    return REQUEST_DURATION.labels(route, status_code)


class MetricsMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = perf_counter()

        async def send_and_observe(message: Message) -> None:
            if message["type"] == "http.response.start":
                route = getattr(scope.get("route"), "path", "other")
                get_request_histogram(route, message["status"]).observe(perf_counter() - start_time)
            await send(message)

        await self.app(scope, receive, send_and_observe)


def render_process_metrics() -> bytes:
    """Sums the processes of `uvicorn --workers` when PROMETHEUS_MULTIPROC_DIR is set."""
    if "PROMETHEUS_MULTIPROC_DIR" not in os.environ:
        return generate_latest(REGISTRY)
    registry = CollectorRegistry()
    MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
    return generate_latest(registry)


class FeedCollector(Collector):
    """Reports the feeds as the database has them; `feeds` is None while it is unreachable."""

    def __init__(self, feeds: list[FeedHealth] | None) -> None:
        self._feeds = feeds

    def collect(self) -> Iterator[Metric]:
        yield GaugeMetricFamily(
            "sunisle_database_up", "1 if the database answers", value=self._feeds is not None
        )
        for name, documentation, read_value in FEED_GAUGES:
            gauge = GaugeMetricFamily(f"sunisle_feed_{name}", documentation, labels=["feed"])
            for feed in self._feeds or []:
                if (value := read_value(feed)) is not None:
                    gauge.add_metric([feed.id], value)
            yield gauge


def render_feed_metrics(feeds: list[FeedHealth] | None) -> bytes:
    registry = CollectorRegistry()
    registry.register(FeedCollector(feeds))
    return generate_latest(registry)
