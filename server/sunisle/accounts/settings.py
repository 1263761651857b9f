from typing import Literal

from pydantic import EmailStr, Field, PositiveInt, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from sunisle.config import ORIGIN_PATTERN


class AccountSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    # Mail links use this origin and never the Host header, which the client controls.
    public_url: str | None = Field(None, pattern=ORIGIN_PATTERN)

    # A phone at every limit sends under 100 requests, and a carrier shares one address among many.
    rate_limit_per_minute: PositiveInt = 12_000
    api_key_rate_limit_per_minute: PositiveInt = 60_000
    rate_limit_redis_url: RedisDsn | None = Field(None, repr=False)

    mail_server: str | None = None
    mail_port: PositiveInt = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_from: EmailStr | None = None

    @property
    def uses_secure_cookies(self) -> bool:
        return self.public_url is None or self.public_url.startswith("https://")
