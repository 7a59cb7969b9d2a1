import json

import httpx
import pytest
from sqlalchemy import exc, text
from starlette.applications import Starlette
from starlette.routing import Route
from structlog.testing import capture_logs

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
