from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from sunisle.access.openapi import document_access_control
from sunisle.accounts.setup import install_accounts
from sunisle.alerts.endpoints import router as alerts_router
from sunisle.compression import CompressionMiddleware
from sunisle.content.endpoints import router as content_router
from sunisle.content.media import mount_media
from sunisle.context import Context
from sunisle.dependencies import get_app_context
from sunisle.errors import InvalidRequestError, describe_errors, install_error_handler
from sunisle.logs import configure_logging
from sunisle.medical.endpoints import router as medical_router
from sunisle.monitoring.endpoints import router as monitoring_router
from sunisle.monitoring.metrics import MetricsMiddleware
from sunisle.push.endpoints import router as push_router
from sunisle.weather.endpoints import router as weather_router

DESCRIPTION = """\
Weather, marine data and warnings for any point in Taiwan, from the open data of the Central
Weather Administration and the Ministry of Environment (Open Government Data License 1.0).

Times are ISO 8601 in Taiwan time (UTC+8). A value that the provider did not supply is `null`.
Every error has the body `{code, message}`.
"""


@asynccontextmanager
async def close_database_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    await get_app_context(app).database.close()


def create_api() -> FastAPI:
    """Builds the public routes. It needs no settings, so the OpenAPI export uses it alone."""
    app = FastAPI(
        title="Sunisle API",
        version=version("sunisle"),
        description=DESCRIPTION,
        lifespan=close_database_on_shutdown,
        responses=describe_errors(InvalidRequestError),
        generate_unique_id_function=lambda route: route.name,
        # OpenTelemetry spans would record query strings, which hold coordinates.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        # The portal serves the reference without a CDN.
        docs=None,
    )
    install_error_handler(app)
    # Routes match in order, so the most requested come first.
    app.include_router(weather_router)
    app.include_router(alerts_router)
    app.include_router(push_router)
    app.include_router(medical_router)
    app.include_router(content_router)
    app.include_router(monitoring_router)
    document_access_control(app)
    return app


def create_app(context: Context | None = None) -> FastAPI:
    configure_logging()
    context = context or Context()
    app = create_api()
    app.state.context = context
    mount_media(app, context.settings.media_directory)
    # The middleware added last runs first.
    app.add_middleware(CompressionMiddleware)
    install_accounts(app, context)
    app.add_middleware(MetricsMiddleware)
    return app
