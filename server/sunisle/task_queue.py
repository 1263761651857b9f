from datetime import timedelta

from celery import Celery
from celery.beat import PersistentScheduler, ScheduleEntry
from kombu import Producer

from sunisle.config import Settings
from sunisle.database import ENGINE_OPTIONS

DEFAULT_QUEUE = "default"
# Warning feeds have their own queue and worker, so a slow download cannot delay them.
WARNINGS_QUEUE = "warnings"


class ReconnectingScheduler(PersistentScheduler):
    """Connects for each task: beat's own producer stays disconnected after one failed send."""

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, Producer(connection))


def create_task_queue(settings: Settings) -> Celery:
    """Builds a Celery application without tasks, which is enough for `send_task`."""
    database_url = settings.sqlalchemy_url.render_as_string(hide_password=False)
    celery = Celery(
        "sunisle",
        broker=settings.celery_broker_url or f"sqla+{database_url}",
        set_as_current=False,
    )
    celery.conf.update(
        task_default_queue=DEFAULT_QUEUE,
        task_queues={DEFAULT_QUEUE: {}, WARNINGS_QUEUE: {}},
        task_ignore_result=True,
        task_time_limit=timedelta(minutes=15).total_seconds(),
        beat_scheduler=f"{__name__}:{ReconnectingScheduler.__name__}",
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
    )
    if settings.celery_broker_url is None:
        celery.conf.broker_transport_options = ENGINE_OPTIONS
    return celery


def schedule_task(
    celery: Celery,
    task_name: str,
    *args: str,
    interval: timedelta,
    queue: str = DEFAULT_QUEUE,
) -> None:
    """Runs a task every `interval`. A queued run expires when the next is due."""
    celery.conf.beat_schedule[":".join((task_name, *args))] = {
        "task": task_name,
        "args": args,
        "schedule": interval,
        "options": {"queue": queue, "expires": interval.total_seconds()},
    }
