"""Keeps in-memory state in step with PostgreSQL through LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress

from psycopg import AsyncConnection, sql
from psycopg.conninfo import make_conninfo
from sqlalchemy import Executable, func, select

from sunisle.context import Context
from sunisle.database import CONNECTION_PARAMETERS

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


def create_notify_statement(channel: str) -> Executable:
    """PostgreSQL delivers the notification when the statement's transaction commits."""
    return select(func.pg_notify(channel, ""))


@asynccontextmanager
async def subscribe(
    context: Context, channel: str, reload: Callable[[], Awaitable[None]]
) -> AsyncIterator[None]:
    """Runs `reload` on entry, after notifications on `channel`, and after each reconnection.

    Calls never overlap, and notifications that arrive during one cause a single further call.
    A call that raises is repeated. Entry succeeds while the database is unreachable.
    """
    first_attempt_finished = asyncio.Event()
    connection_info = make_conninfo(context.settings.libpq_url, **CONNECTION_PARAMETERS)

    async def listen_until_error() -> None:
        async with await AsyncConnection.connect(connection_info, autocommit=True) as connection:
            await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
            while True:
                await reload()
                first_attempt_finished.set()
                # The generator also yields the rest of the batch that arrived with the first.
                async for _notification in connection.notifies(stop_after=1):
                    pass

    async def listen_forever() -> None:
        while True:
            try:
                await listen_until_error()
            except Exception as error:
                logger.warning("Listener on channel %s failed and will retry: %r", channel, error)
            first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    task = asyncio.create_task(listen_forever())
    try:
        await first_attempt_finished.wait()
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
