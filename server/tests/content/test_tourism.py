import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from sunisle.cli import app as cli
from sunisle.content.models import TourismRecord
from sunisle.content.tasks import REFRESH_TOURISM_TASK, register_content_tasks
from sunisle.content.tourism import import_tourism
from sunisle.task_queue import create_task_queue
from tests.content.factories import create_published_attraction, create_tourism_record, encode_list


@pytest.fixture
def attractions_path(tmp_path):
    path = tmp_path / "AttractionList.json"
    closed = create_published_attraction(AttractionID="Attraction_2", ServiceStatus=0)
    path.write_bytes(encode_list(Attractions=[create_published_attraction(), closed]))
    return path


def run_import(context, *paths):
    return CliRunner().invoke(cli, ["import-tourism", *map(str, paths)], obj=context)


def list_names(session):
    return sorted(session.scalars(select(TourismRecord.name)))


def create_celery(context, monkeypatch, *paths):
    monkeypatch.setenv("TOURISM_SOURCES", json.dumps([str(path) for path in paths]))
    celery = create_task_queue(context.settings)
    register_content_tasks(celery, context)
    return celery


def test_import_reports_its_counts(context, attractions_path):
    result = run_import(context, attractions_path)

    assert result.stdout == "Attractions imported: 1. Skipped: 1 closed.\n"


def test_import_replaces_only_its_own_kind(context, session, store_rows, attractions_path):
    store_rows(create_tourism_record("舊景點"), create_tourism_record("舊活動", kind="event"))

    run_import(context, attractions_path)

    assert list_names(session) == ["河濱公園", "舊活動"]


def test_one_bad_source_changes_nothing(context, session, store_rows, attractions_path, tmp_path):
    store_rows(create_tourism_record("舊景點"))

    run_import(context, attractions_path, tmp_path / "missing.zip")

    assert list_names(session) == ["舊景點"]


def test_bad_source_is_named_in_the_error(context, tmp_path):
    path = tmp_path / "events.json"
    path.write_text("<html>")

    result = run_import(context, path)

    assert result.exit_code == 1
    assert f"Nothing was imported: {path}: not a valid ZIP or JSON file" in result.stderr


def test_concurrent_imports_store_one_copy(context, session, attractions_path):
    with ThreadPoolExecutor() as executor:
        list(executor.map(import_tourism, [context.database] * 4, [[str(attractions_path)]] * 4))

    assert list_names(session) == ["河濱公園"]


def test_task_imports_the_configured_sources(context, session, monkeypatch, attractions_path):
    create_celery(context, monkeypatch, attractions_path).tasks[REFRESH_TOURISM_TASK]()

    assert list_names(session) == ["河濱公園"]


def test_task_is_scheduled_weekly(context, monkeypatch, attractions_path):
    schedule = create_celery(context, monkeypatch, attractions_path).conf.beat_schedule

    assert schedule[REFRESH_TOURISM_TASK]["schedule"] == timedelta(days=7)


def test_task_is_not_scheduled_without_sources(context, monkeypatch):
    assert REFRESH_TOURISM_TASK not in create_celery(context, monkeypatch).conf.beat_schedule
