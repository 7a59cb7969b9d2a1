import json

import httpx
import pytest
from fastapi.routing import iter_route_contexts
from sqlalchemy import exc, text
from starlette.applications import Starlette
from starlette.requests import ClientDisconnect
from starlette.routing import Route
from structlog.testing import capture_logs

from frontrack.console.app import create_console
from frontrack.core.error_handlers import classify_exception
from frontrack.core.logs import RequestLogMiddleware, describe_exception


async def test_database_error_is_described_without_the_values(session_factory):
    async with session_factory() as session:
        with pytest.raises(exc.DBAPIError, match="private") as error_info:
            await session.execute(text("SELECT 'private'::integer"))
    description = json.dumps(describe_exception(error_info.value))
    assert '"sqlstate": "22P02"' in description
    assert "private" not in description


async def test_unhandled_exception_is_logged_with_its_route():
    error = RuntimeError("handler defect")

    async def raise_error(_request):
        raise error

    app = RequestLogMiddleware(Starlette(routes=[Route("/tours/{tour_id}", raise_error)]))
    with capture_logs() as events:
        await httpx.AsyncClient(transport=httpx.ASGITransport(app)).get("http://localhost/tours/7")
    [event] = events
    assert (event["route"], event["status"], event["exc_info"]) == ("/tours/{tour_id}", 500, error)


def test_console_routes_hold_the_whole_path_that_is_logged():
    contexts = list(iter_route_contexts(create_console().routes))
    assert [context.route.path for context in contexts] == [context.path for context in contexts]


def test_client_disconnect_is_not_a_server_error():
    assert classify_exception(ClientDisconnect()).status_code == 400
