import shutil
import subprocess
from datetime import timedelta

import pytest
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter

from sunisle.access.rate_limiter import RateLimiter, create_shared_limiter, get_client_address
from sunisle.accounts.settings import AccountSettings


def create_limiter(limit, shared_limiter=None):
    return RateLimiter(
        "test", limit=limit, window=timedelta(minutes=1), shared_limiter=shared_limiter
    )


def connect_to_redis(port):
    return create_shared_limiter(AccountSettings(rate_limit_redis_url=f"redis://127.0.0.1:{port}"))


async def count_allowed_requests(limiter, request_count, client="client", timestamp=0):
    results = [
        await limiter.count_request(client, timestamp=timestamp) for _ in range(request_count)
    ]
    return results.count(None)


@pytest.fixture
def redis_port(unused_tcp_port):
    if shutil.which("redis-server") is None:
        pytest.skip("redis-server is not installed")
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(unused_tcp_port), "--save", ""]
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as process:
        next(line for line in process.stdout if "Ready to accept connections" in line)
        yield unused_tcp_port
        process.terminate()


async def test_requests_up_to_the_limit_are_allowed():
    assert await count_allowed_requests(create_limiter(250), 300) == 250


async def test_refusal_gives_the_seconds_until_the_next_window():
    limiter = create_limiter(1)
    await limiter.count_request("client", timestamp=60)

    assert await limiter.count_request("client", timestamp=119.5) == 1


async def test_next_window_resets_the_count():
    limiter = create_limiter(2)
    await count_allowed_requests(limiter, 3, timestamp=59)

    assert await count_allowed_requests(limiter, 3, timestamp=60) == 2


async def test_clients_have_separate_counts():
    limiter = create_limiter(2)
    await count_allowed_requests(limiter, 3, client="first")

    assert await count_allowed_requests(limiter, 3, client="second") == 2


async def test_default_limit_admits_100_phones_at_every_limit_behind_one_address():
    limiter = create_limiter(AccountSettings.model_fields["rate_limit_per_minute"].default)

    assert await count_allowed_requests(limiter, 100 * (20 + 20 + 30)) == 7_000


async def test_client_below_one_percent_of_the_limit_never_reaches_the_shared_store():
    storage = MemoryStorage()

    await count_allowed_requests(create_limiter(12_000, FixedWindowRateLimiter(storage)), 119)

    assert await storage.reset() == 0


async def test_processes_share_a_limit_through_redis(redis_port):
    first, second = (create_limiter(1_000, connect_to_redis(redis_port)) for _ in range(2))
    await count_allowed_requests(first, 600)

    # The excess is detected on the tenth request of the batch that crosses the limit.
    assert await count_allowed_requests(second, 600) == 409


async def test_local_limit_applies_while_redis_is_down(unused_tcp_port):
    limiter = create_limiter(100, connect_to_redis(unused_tcp_port))

    assert await count_allowed_requests(limiter, 150) == 100


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:0:1:aaaa::1", "2001:db8:0:1::/64"),
    ],
)
def test_client_address_identifies_the_subscriber(host, expected_address):
    assert get_client_address({"client": (host, 443)}) == expected_address
