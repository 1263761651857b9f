import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from sunisle.schemas import Schema

logger = logging.getLogger(__name__)


class ErrorBody(Schema):
    code: str
    """Stable identifier for programs, such as `outside_coverage`."""
    message: str
    """Explanation for developers, in English."""


class SunisleError(Exception):
    """An error that reaches the client as an `ErrorBody`."""

    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"

    def __init__(self, message: str, *, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.headers = headers

    def to_response(self) -> JSONResponse:
        return create_error_response(self.status_code, self.code, str(self), self.headers)


class NotFoundError(SunisleError):
    status_code = 404
    code = "not_found"


class OutsideCoverageError(SunisleError):
    status_code = 404
    code = "outside_coverage"

    def __init__(self) -> None:
        super().__init__("lat and lon are outside Taiwan and its coastal waters")


class InvalidRequestError(SunisleError):
    status_code = 422
    code = "invalid_request"


class DataUnavailableError(SunisleError):
    status_code = 503
    code = "data_unavailable"


def create_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorBody(code=code, message=message).model_dump(), status_code, headers)


def describe_errors(*error_types: type[SunisleError]) -> dict[int | str, dict[str, Any]]:
    """Builds the `responses` argument of a route that raises `error_types`."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in error_types:
        codes_by_status.setdefault(error_type.status_code, []).append(f"`{error_type.code}`")
    return {
        status_code: {"model": ErrorBody, "description": f"Error code {' or '.join(codes)}"}
        for status_code, codes in codes_by_status.items()
    }


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    match error:
        case SunisleError():
            return error.to_response()
        case RequestValidationError():
            problems = [f"{item['loc'][-1]}: {item['msg']}" for item in error.errors()]
            return InvalidRequestError("; ".join(problems)).to_response()
        case HTTPException():
            code = HTTPStatus(error.status_code).name.lower()
            return create_error_response(error.status_code, code, error.detail, error.headers)
        case OperationalError():
            logger.error("Database request failed: %s", error.orig)
            return DataUnavailableError("The database is unreachable").to_response()
        case PoolTimeoutError():
            return DataUnavailableError("Every database connection is busy").to_response()
        case _:
            return SunisleError("The server failed to handle the request").to_response()


def install_error_handler(app: FastAPI) -> None:
    for error_type in (
        SunisleError,
        RequestValidationError,
        HTTPException,
        OperationalError,
        PoolTimeoutError,
        Exception,
    ):
        app.add_exception_handler(error_type, handle_error)
