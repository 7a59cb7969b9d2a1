import asyncio
import socket
from collections.abc import Iterator
from contextlib import contextmanager

import uvicorn
from starlette.types import ASGIApp


class LoopbackListener(uvicorn.Server):
    """Serves `app` on a free loopback port, in the running event loop, until `aclose`."""

    def __init__(self, app: ASGIApp, certificate_path: str | None = None) -> None:
        """`certificate_path` names a PEM file with a key and a certificate, for HTTPS."""
        super().__init__(
            uvicorn.Config(
                app,
                interface="asgi3",
                lifespan="off",
                log_config=None,
                access_log=False,
                ssl_certfile=certificate_path,
            )
        )
        listening_socket = socket.create_server(("127.0.0.1", 0))
        # asyncio sets this only on its own sockets. Without it, each reply is delayed by 40 ms.
        listening_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        self.port: int = listening_socket.getsockname()[1]
        self.url = f"{'https' if certificate_path else 'http'}://127.0.0.1:{self.port}"
        self.task = asyncio.create_task(self.serve([listening_socket]))

    @contextmanager
    def capture_signals(self) -> Iterator[None]:
        """Leave signals to the process's main server."""
        yield

    async def aclose(self) -> None:
        self.should_exit = self.force_exit = True
        await self.task
