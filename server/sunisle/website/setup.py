from pathlib import Path

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from sunisle.accounts.settings import AccountSettings
from sunisle.context import Context
from sunisle.website.error_middleware import ErrorPageMiddleware
from sunisle.website.session import PageSessionMiddleware

STATIC_DIRECTORY = Path(__file__).parent / "static"


def install_website(app: FastAPI, context: Context, settings: AccountSettings) -> None:
    app.mount("/static/swagger", StaticFiles(packages=[("fastapi_swagger", "resources")]))
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    # Added first, so that it runs inside the session, which holds the language.
    app.add_middleware(ErrorPageMiddleware)
    app.add_middleware(
        PageSessionMiddleware,
        secret_key=context.settings.secret_key.get_secret_value(),
        https_only=settings.uses_secure_cookies,
    )
