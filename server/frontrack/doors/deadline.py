"""The deadline of a door command, which starts when its HTTP request arrives."""

import asyncio
from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import aclosing, asynccontextmanager
from datetime import timedelta
from typing import Annotated, Any

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute

from frontrack.core.settings import Settings
from frontrack.doors.drivers import create_driver
from frontrack.doors.drivers.connection import Endpoint
from frontrack.doors.drivers.interface import Driver, limit_duration
from frontrack.doors.models import Controller

COMMAND_TIMEOUT_SECONDS = 5
# A command without a result after this time belongs to a process that has crashed.
COMMAND_EXPIRY = timedelta(seconds=3 * COMMAND_TIMEOUT_SECONDS)


class DeadlineRoute(APIRoute):
    """Starts the deadline before any dependency can wait for a database connection."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_with_deadline(request: Request) -> Response:
            request.state.deadline = asyncio.get_running_loop().time() + COMMAND_TIMEOUT_SECONDS
            return await handle_request(request)

        return handle_with_deadline


async def provide_deadline(request: Request) -> float:
    deadline: float = request.state.deadline
    return deadline


CommandDeadline = Annotated[float, Depends(provide_deadline)]


@asynccontextmanager
async def open_driver(
    controller: Controller, settings: Settings, deadline: float
) -> AsyncIterator[Driver]:
    """Yield a driver whose calls fail with NO_RESPONSE at `deadline`, an event loop time."""
    async with (
        aclosing(create_driver(Endpoint.from_controller(controller), settings)) as driver,
        limit_duration(deadline - asyncio.get_running_loop().time()),
    ):
        yield driver
