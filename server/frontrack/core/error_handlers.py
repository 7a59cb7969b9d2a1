"""Translates every exception into a status and an ErrorResponse."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field

import asyncpg
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from frontrack.core.errors import ApiError, ErrorCode, ErrorResponse, InvalidInputError

HTTP_STATUS_CODES = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}
DATABASE_CONNECTION_ERRORS = (
    OSError,
    asyncpg.InvalidAuthorizationSpecificationError,
    asyncpg.InvalidCatalogNameError,
    asyncpg.OperatorInterventionError,
    asyncpg.PostgresConnectionError,
    asyncpg.TooManyConnectionsError,
    exc.TimeoutError,
)


@dataclass(frozen=True)
class Failure:
    status_code: int
    body: ErrorResponse
    headers: Mapping[str, str] = field(default_factory=dict)


def is_database_unavailable(error: Exception) -> bool:
    if isinstance(error, exc.DBAPIError):
        return error.connection_invalidated or isinstance(
            error.driver_exception, DATABASE_CONNECTION_ERRORS
        )
    return isinstance(error, DATABASE_CONNECTION_ERRORS)


def classify_exception(error: Exception) -> Failure:
    if isinstance(error, RequestValidationError):
        error = InvalidInputError(
            {
                ".".join(map(str, detail["loc"][1:] or detail["loc"])): detail["msg"]
                for detail in error.errors()
            }
        )
    if isinstance(error, ClientDisconnect):
        error = HTTPException(400, "The client disconnected before it sent the whole body")
    if isinstance(error, ApiError):
        body = ErrorResponse(
            code=error.code, message=error.message, field_errors=error.field_errors
        )
        return Failure(error.status_code, body, error.headers)
    if isinstance(error, HTTPException):
        code = HTTP_STATUS_CODES.get(error.status_code, ErrorCode.BAD_REQUEST)
        body = ErrorResponse(code=code, message=error.detail)
        return Failure(error.status_code, body, error.headers or {})
    if is_database_unavailable(error):
        message = "No database connection is available"
        return Failure(503, ErrorResponse(code=ErrorCode.DATABASE_UNAVAILABLE, message=message))
    return Failure(500, ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="Unhandled exception"))


def render_json_failure(_request: Request, failure: Failure) -> Response:
    content = failure.body.model_dump(mode="json", exclude_none=True)
    return JSONResponse(content, failure.status_code, failure.headers)


def install_error_handlers(app: FastAPI, render: Callable[[Request, Failure], Response]) -> None:
    async def handle_exception(request: Request, error: Exception) -> Response:
        return render(request, classify_exception(error))

    for error_type in (
        ApiError,
        ClientDisconnect,
        HTTPException,
        RequestValidationError,
        *DATABASE_CONNECTION_ERRORS,
        Exception,
    ):
        app.add_exception_handler(error_type, handle_exception)
