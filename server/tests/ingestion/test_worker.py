"""A real Celery worker, with the test database as its broker and the stand-in as its provider."""

from datetime import timedelta

import pytest
from celery import beat
from kombu.exceptions import OperationalError
from sqlalchemy import func, select, text

from dev.environment import STAND_IN_API_KEY
from sunisle.alerts.models import EpisodeRecord
from sunisle.database_broker import DELETE_DELIVERED_MESSAGES_TASK
from sunisle.ingestion.models import FeedStatus
from sunisle.ingestion.tasks import INGEST_FEED_TASK
from sunisle.tasks import create_worker
from sunisle.weather.models import SiteRecord
from tests.alerts.replies import RAIN
from tests.processes import create_environment, run_module
from tests.support import simulate_database_outage, wait_until

TIMEOUT_SECONDS = 90
BUOYS = "O-B0076-001"
BUOY_COUNT = 19
AIR_QUALITY = "aqf_p_01"
# The stand-in reports a rain advisory for these counties.
YILAN, KEELUNG = "10002", "10017"


@pytest.fixture
def celery(context):
    context.settings.celery_broker_url = None
    celery = create_worker(context)
    yield celery
    celery.close()
    execute(context, text("DELETE FROM kombu_message"))


def execute(context, statement):
    with context.database.engine.begin() as connection:
        result = connection.execute(statement)
        return result.scalar() if result.returns_rows else None


def run_worker(context):
    environment = create_environment(context.settings) | {"CWA_API_KEY": STAND_IN_API_KEY}
    return run_module(["celery", "-A", "dev.worker", "worker", "--concurrency=1"], environment)


def kill_worker_before_it_writes(context, celery, feed_id, table_name):
    """The table lock stops the worker after it has written the feed's status."""
    blocked_query = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with context.database.engine.begin() as connection:
        connection.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
        celery.send_task(INGEST_FEED_TASK, [feed_id])
        with run_worker(context):
            wait_until(lambda: execute(context, blocked_query), TIMEOUT_SECONDS)
    # Waits until PostgreSQL has ended the killed worker's transaction.
    execute(context, select(func.pg_advisory_xact_lock(func.hashtext(feed_id))))


def count_records(context, feed_id):
    return execute(context, select(func.count()).where(SiteRecord.feed_id == feed_id))


def wait_for_records(context, feed_id):
    return wait_until(lambda: count_records(context, feed_id), TIMEOUT_SECONDS)


def test_every_periodic_task_expires_when_the_next_is_due(celery):
    entries = celery.conf.beat_schedule.values()

    expiries = [timedelta(seconds=entry["options"]["expires"]) for entry in entries]

    assert expiries == [entry["schedule"] for entry in entries]


def test_expired_task_is_discarded(context, celery):
    celery.send_task(INGEST_FEED_TASK, [AIR_QUALITY], expires=0.001)
    celery.send_task(INGEST_FEED_TASK, [BUOYS])

    with run_worker(context):
        wait_for_records(context, BUOYS)

    assert count_records(context, AIR_QUALITY) == 0


def test_worker_resumes_after_a_database_outage(context, celery):
    with run_worker(context):
        celery.send_task(INGEST_FEED_TASK, [AIR_QUALITY])
        wait_for_records(context, AIR_QUALITY)
        with simulate_database_outage(context.settings):
            pass

        celery.send_task(INGEST_FEED_TASK, [BUOYS])

        assert wait_for_records(context, BUOYS) == BUOY_COUNT


def test_killed_worker_leaves_no_partial_data(context, celery, session):
    kill_worker_before_it_writes(context, celery, BUOYS, "site_records")

    assert (count_records(context, BUOYS), session.get(FeedStatus, BUOYS)) == (0, None)


def test_warnings_of_a_killed_worker_are_stored_once_by_the_next(context, celery, session):
    kill_worker_before_it_writes(context, celery, RAIN, "warning_episodes")
    celery.send_task(INGEST_FEED_TASK, [RAIN])

    with run_worker(context):
        status = wait_until(lambda: session.get(FeedStatus, RAIN), TIMEOUT_SECONDS)

    county_codes = session.scalars(select(EpisodeRecord.scope).order_by(EpisodeRecord.scope)).all()
    assert (status.revision, county_codes) == (1, [YILAN, KEELUNG])


def test_only_delivered_messages_are_deleted_from_the_broker(context, celery):
    celery.send_task(INGEST_FEED_TASK, [BUOYS])
    execute(context, text("UPDATE kombu_message SET visible = false"))
    celery.send_task(INGEST_FEED_TASK, [BUOYS])

    celery.tasks[DELETE_DELIVERED_MESSAGES_TASK]()

    assert execute(context, text("SELECT array_agg(visible) FROM kombu_message")) == [True]


def test_scheduler_resumes_after_a_database_outage(context, celery, tmp_path):
    service = beat.Service(
        celery,
        schedule_filename=str(tmp_path / "schedule"),
        scheduler_cls=celery.conf.beat_scheduler,
    )
    scheduler = service.scheduler
    entry = scheduler.schedule[f"{INGEST_FEED_TASK}:{BUOYS}"]
    with simulate_database_outage(context.settings):
        scheduler.apply_entry(entry, producer=scheduler.producer)

    scheduler.apply_entry(entry, producer=scheduler.producer)

    assert execute(context, text("SELECT count(*) FROM kombu_message")) == 1


def test_task_can_be_sent_after_a_send_failed_in_an_outage(context, celery):
    with simulate_database_outage(context.settings), pytest.raises(OperationalError):
        celery.send_task(INGEST_FEED_TASK, [BUOYS])

    celery.send_task(INGEST_FEED_TASK, [BUOYS])

    assert execute(context, text("SELECT count(*) FROM kombu_message")) == 1
