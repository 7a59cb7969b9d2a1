import asyncio
import socket

import pytest
import uvicorn


@pytest.fixture(scope="module")
async def server_url(app):
    """The address of `app`, served on the tests' event loop."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        task = asyncio.create_task(server.serve([server_socket]))
        yield f"http://127.0.0.1:{server_socket.getsockname()[1]}"
        server.should_exit = True
        await task
