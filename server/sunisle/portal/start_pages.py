from fastapi import Request, Response

from sunisle.accounts.dependencies import load_user
from sunisle.accounts.services import RequestServices
from sunisle.website.rendering import render_page
from sunisle.website.routing import create_page_router

EXAMPLE_PATHS = {
    "taipei": "/weather?lat=25.03&lon=121.54",
    "yushan": "/weather?lat=23.47&lon=120.96",
    "kenting": "/weather?lat=21.94&lon=120.80",
    "penghu": "/weather?lat=23.57&lon=119.58",
}

router = create_page_router(authenticate=load_user)


def get_example_url(request: Request) -> str:
    return str(request.base_url).rstrip("/") + EXAMPLE_PATHS["taipei"]


@router.get("/")
async def show_start_page(request: Request, services: RequestServices) -> Response:
    return render_page(
        request,
        "portal/start.html",
        example_paths=EXAMPLE_PATHS,
        example_url=get_example_url(request),
        address_limit=services.settings.rate_limit_per_minute,
        key_limit=services.settings.api_key_rate_limit_per_minute,
    )


@router.get("/docs")
async def show_api_reference(request: Request) -> Response:
    return render_page(
        request,
        "portal/reference.html",
        openapi_url=request.app.openapi_url,
        stream_url=request.url_for("stream_warnings"),
    )
