from typer.testing import CliRunner

from sunisle.cli import app
from sunisle.ingestion.models import FeedStatus
from tests.weather.documents import build_station, wrap_stations


def run_ingestion(context, *dataset_ids):
    return CliRunner().invoke(app, ["ingest-datasets", *dataset_ids], obj=context)


def test_named_dataset_is_ingested_whatever_its_case(context, provider):
    provider.set_reply("O-A0001-001", wrap_stations(build_station(), {}))

    result = run_ingestion(context, "o-a0001-001")

    assert (result.exit_code, result.stdout) == (0, "O-A0001-001: 1 stored, 1 skipped\n")


def test_failed_dataset_exits_with_1_after_the_others_are_stored(context, provider, session):
    provider.set_reply("O-A0001-001", wrap_stations(build_station()))

    result = run_ingestion(context, "F-A0021-001", "O-A0001-001")

    assert (result.exit_code, session.get(FeedStatus, "O-A0001-001").record_count) == (1, 1)


def test_unknown_dataset_is_refused_before_any_download(context, provider):
    result = run_ingestion(context, "O-A0001-001", "X-1")

    assert (result.exit_code, provider.requests) == (1, [])
    assert "Dataset 'X-1' is unknown" in result.stderr


def test_moenv_is_not_called_without_its_key(context, provider):
    context.settings.moenv_api_key = None

    run_ingestion(context)

    assert {request.url.host for request in provider.requests} == {"cwa.invalid"}
