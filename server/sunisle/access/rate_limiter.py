import logging
import math
from collections import Counter
from datetime import timedelta
from functools import lru_cache
from ipaddress import IPv6Address, IPv6Network

from limits import RateLimitItemPerSecond
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError
from starlette.types import Scope

from sunisle.accounts.settings import AccountSettings

REDIS_TIMEOUT_SECONDS = 0.1
BATCHES_PER_LIMIT = 100
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

logger = logging.getLogger(__name__)


def create_shared_limiter(settings: AccountSettings) -> FixedWindowRateLimiter | None:
    if settings.rate_limit_redis_url is None:
        return None
    storage = RedisStorage(
        f"async+{settings.rate_limit_redis_url}",
        implementation="redispy",
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return FixedWindowRateLimiter(storage)


@lru_cache(maxsize=4096)
def get_ipv6_subscriber(host: str) -> str:
    """One subscriber controls a whole /64, so its addresses share a limit."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def get_client_address(scope: Scope) -> str:
    host: str = scope["client"][0] if scope.get("client") else ""
    return get_ipv6_subscriber(host) if ":" in host else host


class RateLimiter:
    """Counts requests per client in fixed windows.

    Each process counts in a dictionary, because the memory storage of `limits` scans every client
    on every hit. With `shared_limiter`, a process also reports each 1% of a client's limit to
    Redis: a phone never causes a round trip, and the local count applies while Redis is down.
    """

    def __init__(
        self,
        name: str,
        *,
        limit: int,
        window: timedelta,
        shared_limiter: FixedWindowRateLimiter | None,
    ) -> None:
        self._limit = limit
        self._window_seconds = int(window.total_seconds())
        self._shared_limiter = shared_limiter
        self._shared_limit = RateLimitItemPerSecond(limit, self._window_seconds, namespace=name)
        self._batch_size = max(1, limit // BATCHES_PER_LIMIT)
        self._window_index = 0
        self._is_shared_limiter_down = False
        self._request_counts: Counter[str] = Counter()

    async def count_request(self, client: str, *, timestamp: float) -> int | None:
        """Returns None for an allowed request, otherwise the seconds until the next window."""
        window_index = int(timestamp // self._window_seconds)
        if window_index != self._window_index:
            self._window_index = window_index
            self._is_shared_limiter_down = False
            self._request_counts = Counter()

        request_counts = self._request_counts
        request_counts[client] = request_count = request_counts[client] + 1
        if request_count <= self._limit:
            if request_count % self._batch_size or await self._report_batch(client):
                return None
            request_counts[client] = self._limit
        return math.ceil((window_index + 1) * self._window_seconds - timestamp)

    async def _report_batch(self, client: str) -> bool:
        """Returns whether the total of all processes is within the limit."""
        if self._shared_limiter is None or self._is_shared_limiter_down:
            return True
        try:
            return await self._shared_limiter.hit(
                self._shared_limit, str(self._window_index), client, cost=self._batch_size
            )
        except StorageError as error:
            self._is_shared_limiter_down = True
            logger.warning(
                "Redis failed, so limit %s is per process until the next window: %r",
                self._shared_limit.namespace,
                error.storage_error,
            )
            return True
