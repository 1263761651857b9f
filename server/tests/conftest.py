import os
from pathlib import Path

import hypothesis
import pytest
from fastapi.testclient import TestClient

from sunisle.config import Settings
from sunisle.context import Context
from sunisle.main import create_app
from sunisle.models import metadata
from tests.processes import create_temporary_database
from tests.support import FakeClock, FakeProvider

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("test") as url:
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-of-sufficient-length",
        cwa_api_key="test-cwa-key",
        cwa_base_url="https://cwa.invalid",
        moenv_api_key="test-moenv-key",
        moenv_base_url="https://moenv.invalid",
        celery_broker_url="memory://",
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def clock():
    return FakeClock("2026-09-24 04:10")


@pytest.fixture
def provider():
    return FakeProvider()


@pytest.fixture
def context(settings, clock, provider):
    """Tests commit for real, because NOTIFY needs it, so every table is emptied afterwards."""
    context = Context(settings=settings, clock=clock, provider_transport=provider)
    yield context
    with context.database.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    context.database.engine.dispose()


@pytest.fixture
def session(context):
    with context.database.sessions() as session:
        yield session


@pytest.fixture
async def async_session(context):
    async with context.database.async_sessions() as session:
        yield session
    await context.database.async_engine.dispose()


@pytest.fixture
def app(context):
    return create_app(context)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


def get_directory_or_skip(variable_name):
    if not os.environ.get(variable_name):
        pytest.skip(f"{variable_name} is not set")
    return Path(os.environ[variable_name])


@pytest.fixture(scope="session")
def samples_directory():
    return get_directory_or_skip("SUNISLE_SAMPLES_DIRECTORY")


@pytest.fixture(scope="session")
def reference_data_directory():
    return get_directory_or_skip("SUNISLE_REFERENCE_DATA_DIRECTORY")
