from sunisle.errors import SunisleError


class InvalidApiKeyError(SunisleError):
    status_code = 401
    code = "invalid_api_key"

    def __init__(self) -> None:
        super().__init__(
            "X-API-Key is unknown or revoked; send a valid key or omit the header",
            headers={"WWW-Authenticate": "APIKey"},
        )


class RateLimitedError(SunisleError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"The request limit is exceeded; retry in {retry_after_seconds} s",
            headers={"Retry-After": str(retry_after_seconds)},
        )
