"""Upkeep that kombu's SQLAlchemy transport needs when PostgreSQL is the Celery broker."""

from contextlib import suppress
from datetime import timedelta
from typing import Any

from celery import Celery
from sqlalchemy import func, select, text
from sqlalchemy.exc import OperationalError

from sunisle.context import Context
from sunisle.task_queue import DEFAULT_QUEUE, WARNINGS_QUEUE, schedule_task

DELETE_DELIVERED_MESSAGES_TASK = "broker.delete_delivered_messages"


def declare_queues(celery: Celery, context: Context) -> None:
    """The transport creates its tables on first use, which fails if two processes do it at once."""
    with (
        # An unreachable database is left to Celery, which retries.
        suppress(OperationalError),
        context.database.engine.begin() as connection,
        celery.connection_for_write() as broker,
    ):
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext(__name__))))
        channel: Any = broker.default_channel
        # The channel leaves its session in a transaction unless it is closed here.
        with channel.session:
            for queue in (DEFAULT_QUEUE, WARNINGS_QUEUE):
                channel.queue_declare(queue)
    # The worker forks after this, and its children must not share a connection.
    context.database.engine.dispose()


def register_broker_tasks(celery: Celery, context: Context) -> None:
    @celery.task(name=DELETE_DELIVERED_MESSAGES_TASK, shared=False)
    def delete_delivered_messages() -> None:
        """The transport only hides a delivered message, so its table would grow without bound."""
        with context.database.engine.begin() as connection:
            connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))

    schedule_task(celery, DELETE_DELIVERED_MESSAGES_TASK, interval=timedelta(minutes=10))
