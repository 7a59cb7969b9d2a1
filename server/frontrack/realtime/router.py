"""The WebSocket that tells an open app what to refetch. Any close makes the app reload /me."""

import asyncio
from contextlib import AsyncExitStack, suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError

from frontrack.auth.models import Audience
from frontrack.auth.principal import Principal
from frontrack.auth.sessions import authenticate_token
from frontrack.core.clock import get_now
from frontrack.core.error_handlers import is_database_unavailable
from frontrack.core.errors import ApiError
from frontrack.realtime.listener import ChangeListener
from frontrack.realtime.subscription import Subscription

HANDSHAKE_TIMEOUT_SECONDS = 5
# A burst of writes causes one refetch for each interval.
MIN_SEND_INTERVAL_SECONDS = 0.2
CONNECTED_MESSAGE = {"topic": "connected", "clubId": None}

router = APIRouter()


class TokenMessage(BaseModel):
    token: str


@router.websocket("/ws")
async def stream_changes(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_socket(websocket)
        except (ApiError, ValidationError, TimeoutError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except Exception as error:
            if not is_database_unavailable(error):
                raise
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        else:
            await websocket.close()


async def serve_socket(websocket: WebSocket) -> None:
    listener: ChangeListener = websocket.app.state.change_listener
    async with AsyncExitStack() as stack:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            token = TokenMessage.model_validate_json(await receive_text(websocket)).token
            principal = await authenticate_socket(websocket, token)
            subscription = await stack.enter_async_context(listener.subscribe(principal.id))
            # A change before the subscription sent it no notification; this second read sees it.
            principal = await authenticate_socket(websocket, token)
        subscription.authorize(principal)
        await forward_until_ended(websocket, subscription, principal)


async def receive_text(websocket: WebSocket) -> str:
    """Return the next frame's text, which is empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def authenticate_socket(websocket: WebSocket, token: str) -> Principal:
    state = websocket.app.state
    async with state.session_factory() as session:
        return await authenticate_token(session, state.settings, token, Audience.APP)


async def forward_until_ended(
    websocket: WebSocket, subscription: Subscription, principal: Principal
) -> None:
    """Return when the subscription ends, the session expires or the client sends another frame."""
    tasks = [
        asyncio.create_task(send_changes(websocket, subscription)),
        asyncio.create_task(subscription.ended.wait()),
        asyncio.create_task(receive_text(websocket)),
    ]
    try:
        completed_tasks, _ = await asyncio.wait(
            tasks,
            timeout=(principal.expires_at - get_now()).total_seconds(),
            return_when=asyncio.FIRST_COMPLETED,
        )
        await asyncio.gather(*completed_tasks)
    finally:
        for task in tasks:
            task.cancel()


async def send_changes(websocket: WebSocket, subscription: Subscription) -> None:
    await websocket.send_json(CONNECTED_MESSAGE)
    while True:
        for change in await subscription.wait_for_changes():
            await websocket.send_text(change.model_dump_json())
        await asyncio.sleep(MIN_SEND_INTERVAL_SECONDS)
