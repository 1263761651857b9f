from typing import Any

from fastapi import FastAPI

from sunisle.access.api_keys import API_KEY_HEADER
from sunisle.access.errors import InvalidApiKeyError, RateLimitedError
from sunisle.access.middleware import RATE_LIMITED_PATH_PREFIXES

SECURITY_SCHEME_NAME = "apiKey"
SECURITY_SCHEME = {
    "type": "apiKey",
    "in": "header",
    "name": API_KEY_HEADER,
    "description": "Optional. A key raises the request limit. Create one at `/keys`.",
}
ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}}
ERROR_RESPONSES = {
    str(InvalidApiKeyError.status_code): {
        "description": f"Error code `{InvalidApiKeyError.code}`",
        "content": ERROR_CONTENT,
    },
    str(RateLimitedError.status_code): {
        "description": f"Error code `{RateLimitedError.code}`",
        "headers": {
            "Retry-After": {
                "description": "Seconds until the limit resets",
                "schema": {"type": "integer"},
            }
        },
        "content": ERROR_CONTENT,
    },
}


def document_access_control(app: FastAPI) -> None:
    """Adds the key and the errors of `PublicApiMiddleware`, which no route declares."""
    create_document = app.openapi

    def create_document_with_access_control() -> dict[str, Any]:
        document = create_document()
        document["components"]["securitySchemes"] = {SECURITY_SCHEME_NAME: SECURITY_SCHEME}
        for path, operations in document["paths"].items():
            if path.startswith(RATE_LIMITED_PATH_PREFIXES):
                operations["get"]["security"] = [{}, {SECURITY_SCHEME_NAME: []}]
                operations["get"]["responses"].update(ERROR_RESPONSES)
        return document

    app.openapi = create_document_with_access_control  # type: ignore[method-assign]
