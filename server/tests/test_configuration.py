import pytest

from sunisle.config import ConfigurationError, DatabaseSettings, load_settings
from sunisle.main import create_app


@pytest.fixture(autouse=True)
def production_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://sunisle@database.invalid/sunisle")
    monkeypatch.setenv("SECRET_KEY", "s" * 32)
    monkeypatch.setenv("CWA_API_KEY", "key")


def test_production_refuses_to_start_without_the_cwa_key(monkeypatch):
    monkeypatch.setenv("CWA_API_KEY", "")

    with pytest.raises(ConfigurationError, match="CWA_API_KEY: Field required"):
        create_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "changeme"),
        ("DATABASE_URL", "sqlite:///sunisle.db"),
        ("DATABASE_URL", "not a url"),
        ("CWA_BASE_URL", "https://cwa.invalid/api/v1"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=name) as error:
        load_settings()

    assert value not in str(error.value)


@pytest.mark.parametrize("scheme", ["postgresql", "postgres", "postgresql+psycopg"])
def test_any_postgresql_scheme_selects_psycopg(scheme):
    settings = DatabaseSettings(database_url=f"{scheme}://database.invalid/sunisle")

    assert str(settings.sqlalchemy_url) == "postgresql+psycopg://database.invalid/sunisle"
