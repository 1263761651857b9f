"""Entry point of `uvicorn --factory dev.main:create_app`."""

from fastapi import FastAPI

from dev import accounts, alerts
from dev.context import create_development_context
from sunisle import main


def create_app() -> FastAPI:
    app = main.create_app(create_development_context())
    app.include_router(alerts.router, prefix="/dev", include_in_schema=False)
    app.include_router(accounts.router, prefix="/dev", include_in_schema=False)
    return app
