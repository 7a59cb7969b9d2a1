import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 10


def open_socket(server_url):
    return connect(f"{server_url.replace('http', 'ws', 1)}/ws", proxy=None)


@asynccontextmanager
async def open_subscribed_socket(server_url, token):
    async with open_socket(server_url) as socket:
        await socket.send(json.dumps({"token": token}))
        assert await receive_message(socket) == {"topic": "connected", "clubId": None}
        yield socket


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_close_code(socket):
    """Fail unless the next frame closes the socket."""
    with pytest.raises(ConnectionClosed):
        await receive_message(socket)
    return socket.close_code
