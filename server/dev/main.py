"""Entry point of `uvicorn --factory dev.main:create_app`."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import accounts, alerts
from dev.context import create_development_context
from sunisle import main
from sunisle.dependencies import get_app_context
from sunisle.errors import install_error_handler

LOCAL_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def mount_development_routes(app: FastAPI) -> None:
    development_app = FastAPI(openapi_url=None)
    development_app.state.context = get_app_context(app)
    install_error_handler(development_app)
    development_app.include_router(alerts.router)
    development_app.include_router(accounts.router)
    # The preview's scenario panel calls these routes from Metro's port.
    development_app.add_middleware(
        CORSMiddleware, allow_origin_regex=LOCAL_ORIGIN_PATTERN, allow_methods=["POST", "DELETE"]
    )
    app.mount("/dev", development_app)


def create_app() -> FastAPI:
    app = main.create_app(create_development_context())
    mount_development_routes(app)
    return app
