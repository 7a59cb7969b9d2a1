import asyncio
import json
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
from sqlalchemy import text

from frontrack.auth.models import Audience, StaffSession
from frontrack.core.clock import get_now
from frontrack.core.database import POOL_SIZE
from frontrack.core.notifications import Topic, publish_account_change, publish_club_change
from frontrack.realtime import listener, router
from tests.support.sockets import (
    open_socket,
    open_subscribed_socket,
    receive_close_code,
    receive_message,
)

NORMAL_CLOSURE = 1000
POLICY_VIOLATION = 1008


@pytest.fixture
async def token(factory, staff):
    return await factory.create_token(staff)


@pytest.fixture
async def socket(server_url, token):
    async with open_subscribed_socket(server_url, token) as socket:
        yield socket


async def publish_changes(factory, *changes):
    async with factory.session_factory.begin() as session:
        for topic, club in changes:
            await publish_club_change(session, topic, club.id)


async def update_account(factory, user, **values):
    await factory.update(user, **values)
    async with factory.session_factory.begin() as session:
        await publish_account_change(session, user.id)


async def test_only_changes_at_assigned_clubs_arrive(factory, socket, club, other_club):
    await publish_changes(factory, (Topic.TOURS, other_club), (Topic.TOURS, club))
    assert await receive_message(socket) == {"topic": "tours", "clubId": str(club.id)}


@pytest.mark.parametrize(
    ("permission", "expected_topics"),
    [
        ("tours.view", ["tours"]),
        ("members.view", ["members"]),
        ("schedule.view", ["schedule"]),
        ("bookings.view", ["bookings"]),
        ("doors.unlock", ["doors"]),
        ("access.view", ["doors", "accessEvents"]),
    ],
)
async def test_only_permitted_topics_arrive(server_url, factory, club, permission, expected_topics):
    user = await factory.create_user(clubs=[club], permissions=[permission])
    async with open_subscribed_socket(server_url, await factory.create_token(user)) as socket:
        await publish_changes(factory, *((topic, club) for topic in Topic))
        topics = [(await receive_message(socket))["topic"] for _ in expected_topics]
        assert topics == expected_topics
        await update_account(factory, user, name="Renamed")
        assert await receive_close_code(socket) == NORMAL_CLOSURE


async def test_rolled_back_change_does_not_arrive(factory, socket, club):
    async with factory.session_factory() as session:
        await publish_club_change(session, Topic.MEMBERS, club.id)
    await publish_changes(factory, (Topic.TOURS, club))
    assert (await receive_message(socket))["topic"] == "tours"


async def test_change_of_another_account_keeps_the_socket_open(factory, socket, manager, club):
    await update_account(factory, manager, active=False)
    await publish_changes(factory, (Topic.TOURS, club))
    assert (await receive_message(socket))["topic"] == "tours"


async def test_sign_out_closes_the_socket(socket, token, anonymous):
    await anonymous.post("/auth/sign-out", headers={"Authorization": f"Bearer {token}"})
    assert await receive_close_code(socket) == NORMAL_CLOSURE


async def test_session_expiry_closes_the_socket(server_url, factory, token):
    [staff_session] = await factory.list_rows(StaffSession)
    await factory.update(staff_session, expires_at=get_now() + timedelta(milliseconds=200))
    async with open_subscribed_socket(server_url, token) as socket:
        assert await receive_close_code(socket) == NORMAL_CLOSURE


async def send_first_frame(server_url, frame):
    async with open_socket(server_url) as socket:
        await socket.send(frame)
        return await receive_close_code(socket)


@pytest.mark.parametrize("frame", ["", "[]", '{"token": 1}', '{"token": "é\\u0000"}', b"\x00\xff"])
async def test_malformed_first_frame_is_refused(server_url, frame):
    assert await send_first_frame(server_url, frame) == POLICY_VIOLATION


async def test_console_token_is_refused(server_url, factory, admin):
    frame = json.dumps({"token": await factory.create_token(admin, Audience.CONSOLE)})
    assert await send_first_frame(server_url, frame) == POLICY_VIOLATION


async def test_socket_without_a_token_times_out(server_url, monkeypatch):
    monkeypatch.setattr(router, "HANDSHAKE_TIMEOUT_SECONDS", 0.05)
    async with open_socket(server_url) as socket:
        assert await receive_close_code(socket) == POLICY_VIOLATION


async def test_deactivation_before_the_subscription_is_not_missed(
    server_url, factory, staff, token, monkeypatch
):
    authenticate_socket = router.authenticate_socket

    async def authenticate_then_deactivate(websocket, token):
        principal = await authenticate_socket(websocket, token)
        await factory.update(staff, active=False)
        return principal

    monkeypatch.setattr(router, "authenticate_socket", authenticate_then_deactivate)
    assert await send_first_frame(server_url, json.dumps({"token": token})) == POLICY_VIOLATION


async def test_sockets_hold_no_pooled_connection(app, server_url, token):
    async with AsyncExitStack() as stack:
        for _ in range(POOL_SIZE + 1):
            await stack.enter_async_context(open_subscribed_socket(server_url, token))
        assert app.state.engine.pool.checkedout() == 0


async def test_blocked_socket_delays_no_other_and_still_closes(
    server_url, factory, club, manager, socket, monkeypatch
):
    async def send_and_block(websocket, _subscription):
        await websocket.send_json(router.CONNECTED_MESSAGE)
        await asyncio.Event().wait()

    monkeypatch.setattr(router, "send_changes", send_and_block)
    manager_token = await factory.create_token(manager)
    async with open_subscribed_socket(server_url, manager_token) as blocked_socket:
        await publish_changes(factory, (Topic.TOURS, club))
        assert (await receive_message(socket))["topic"] == "tours"
        await update_account(factory, manager, active=False)
        assert await receive_close_code(blocked_socket) == NORMAL_CLOSURE


async def test_dropped_listener_closes_sockets_and_reconnects(
    server_url, factory, club, token, socket, monkeypatch
):
    monkeypatch.setattr(listener, "RECONNECT_DELAY_SECONDS", 0.05)
    async with factory.session_factory() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND pid <> pg_backend_pid()"
            )
        )
    assert await receive_close_code(socket) == NORMAL_CLOSURE

    async with open_subscribed_socket(server_url, token) as new_socket:
        await publish_changes(factory, (Topic.TOURS, club))
        assert (await receive_message(new_socket))["topic"] == "tours"
