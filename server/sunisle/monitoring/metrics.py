import os
from functools import cache
from time import perf_counter

from prometheus_client import REGISTRY, CollectorRegistry, Histogram, generate_latest
from prometheus_client.multiprocess import MultiProcessCollector
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_DURATION = Histogram(
    "sunisle_http_request_duration_seconds",
    "Time until the response headers, by route template and status code",
    ["route", "status"],
    buckets=(0.001, 0.005, 0.01, 0.03, 0.1, 0.5, 2),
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
