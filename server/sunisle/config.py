from pathlib import Path

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

ORIGIN_PATTERN = r"^https?://[^/?#\s]+/?$"


class ConfigurationError(Exception):
    pass


class DatabaseSettings(BaseSettings):
    """The part of `Settings` that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: str) -> str:
        try:
            backend_name = make_url(value).get_backend_name()
        except ArgumentError:
            backend_name = None
        if backend_name not in ("postgresql", "postgres"):
            raise ValueError("must be a postgresql:// URL")
        return value

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @property
    def libpq_url(self) -> str:
        url = self.sqlalchemy_url.set(drivername="postgresql")
        return url.render_as_string(hide_password=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    cwa_api_key: SecretStr
    cwa_base_url: str = Field("https://opendata.cwa.gov.tw", pattern=ORIGIN_PATTERN)
    moenv_api_key: SecretStr | None = None
    moenv_base_url: str = Field("https://data.moenv.gov.tw", pattern=ORIGIN_PATTERN)
    celery_broker_url: str | None = Field(None, repr=False)
    media_directory: Path = Path("media")


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise ConfigurationError(
            f"Invalid environment variables (see .env.example). {'; '.join(problems)}"
        ) from None
