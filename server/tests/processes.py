"""Real server processes and a temporary database, for the fault tests and the benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import uuid
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import NamedTuple

import httpx
from dotenv import dotenv_values
from sqlalchemy import make_url
from tenacity import retry, stop_after_delay, wait_fixed

from dev.database import create_database_if_missing, drop_database, migrate_database
from dev.environment import ENV_FILE_PATH
from sunisle.config import DatabaseSettings, Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
STARTUP_TIMEOUT_SECONDS = 90
# As in docs/operations.md.
UVICORN_OPTIONS = ("--no-access-log", "--ws-max-size=1024", "--ws-per-message-deflate=false")


class ApiProcess(NamedTuple):
    url: str
    pid: int

    @property
    def socket_url(self) -> str:
        return f"{self.url.replace('http', 'ws')}/push/stream"


@contextmanager
def create_temporary_database(purpose: str) -> Iterator[str]:
    """Yields the URL of a new, migrated database on the server that DATABASE_URL names."""
    server_url = (
        os.environ.get("DATABASE_URL")
        or dotenv_values(ENV_FILE_PATH).get("DATABASE_URL")
        or "postgresql://"
    )
    url = make_url(server_url).set(database=f"sunisle_{purpose}_{uuid.uuid4().hex[:12]}")
    settings = DatabaseSettings(database_url=url.render_as_string(hide_password=False))
    create_database_if_missing(settings)
    try:
        migrate_database(settings)
        yield settings.database_url
    finally:
        drop_database(settings)


def create_environment(settings: Settings) -> dict[str, str]:
    """The variables for a process with `settings`, and with the database as its only service."""
    return {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "CWA_API_KEY": settings.cwa_api_key.get_secret_value(),
        "CWA_BASE_URL": settings.cwa_base_url,
        "MOENV_BASE_URL": settings.moenv_base_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "CELERY_BROKER_URL": "",
        "RATE_LIMIT_REDIS_URL": "",
    }


@contextmanager
def run_module(arguments: Sequence[str], environment: Mapping[str, str]) -> Iterator[int]:
    """Runs `python -m`, yields its pid, and ends it and its children with SIGKILL."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        start_new_session=True,
    )
    try:
        yield process.pid
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_api(
    environment: Mapping[str, str], factory: str = "sunisle.main:create_app"
) -> Iterator[ApiProcess]:
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    arguments = ["uvicorn", "--factory", factory, f"--port={port}", "--log-level=warning"]
    with run_module([*arguments, *UVICORN_OPTIONS], environment) as pid:
        url = f"http://127.0.0.1:{port}"
        wait_for_server(url)
        yield ApiProcess(url, pid)


@retry(wait=wait_fixed(0.1), stop=stop_after_delay(STARTUP_TIMEOUT_SECONDS), reraise=True)
def wait_for_server(url: str) -> None:
    httpx.get(f"{url}/healthz", trust_env=False)
