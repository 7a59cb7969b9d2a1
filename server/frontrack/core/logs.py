"""JSON logs on standard output. They hold no URL, request body or exception message."""

import logging
import sys
import time
import traceback

import structlog
from starlette.routing import Route
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, Processor

logger = structlog.get_logger()


def describe_exception(error: BaseException) -> dict[str, object]:
    """Describe `error` without its message: database and validation errors quote user input."""
    cause = error.__cause__ or (None if error.__suppress_context__ else error.__context__)
    description = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "errno": getattr(error, "errno", None),
        "sqlstate": getattr(error, "sqlstate", None),
        "constraint": getattr(error, "constraint_name", None),
        "stack": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
        "cause": describe_exception(cause) if cause else None,
    }
    return {key: value for key, value in description.items() if value}


def render_exception(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["exception"] = describe_exception(error)
    return event


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        render_exception,
    ]
    renderer = structlog.processors.JSONRenderer(default=str)
    structlog.configure(
        processors=[*processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(),
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer, foreign_pre_chain=[structlog.stdlib.add_logger_name, *processors]
        )
    )
    # Below WARNING, uvicorn and httpx log URLs.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)


def get_route_template(scope: Scope) -> str | None:
    """Return a template such as /tours/{tour_id}, or None when no route matched."""
    route = scope.get("route")
    return scope["root_path"] + route.path if isinstance(route, Route) else None


class RequestLogMiddleware:
    """Logs one line for each HTTP request, with the exception that ended it."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        started_at = time.perf_counter()
        status_code = None
        unhandled_error = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            # Starlette re-raises after it has sent the error response.
            unhandled_error = error
        logger.log(
            logging.ERROR if unhandled_error else logging.INFO,
            "request",
            method=scope["method"],
            route=get_route_template(scope),
            status=status_code,
            duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
            client=scope["client"][0] if scope["client"] else None,
            exc_info=unhandled_error,
        )
