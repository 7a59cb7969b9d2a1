"""Two `frontrack serve` processes on one database. Only the first trusts 127.0.0.1 as a proxy."""

import json
from contextlib import ExitStack
from dataclasses import dataclass
from pathlib import Path

import httpx
import pytest

from dev.server.processes import (
    FRONTRACK_COMMAND,
    find_free_port,
    run_process,
    wait_until_healthy,
)
from frontrack.auth.models import SignInFailure
from tests.support.sockets import open_subscribed_socket, receive_close_code, receive_message


@dataclass
class Server:
    url: str
    log_path: Path

    async def request(self, method, path, token="none", headers=None, **options):
        headers = {"Authorization": f"Bearer {token}", **(headers or {})}
        async with httpx.AsyncClient(base_url=self.url, trust_env=False) as client:
            return await client.request(method, path, headers=headers, **options)


@pytest.fixture(scope="module")
async def servers(environment, tmp_path_factory):
    servers = []
    with ExitStack() as stack:
        for overrides in ({}, {"TRUSTED_PROXIES": "127.0.0.2, 127.1.0.0/16"}):
            port = find_free_port()
            log_path = tmp_path_factory.mktemp("serve") / "output.log"
            command = [FRONTRACK_COMMAND, "serve", "--host", "127.0.0.1", "--port", str(port)]
            stack.enter_context(run_process(command, environment | overrides, log_path))
            servers.append(Server(f"http://127.0.0.1:{port}", log_path))
        for server in servers:
            await wait_until_healthy(server.url)
        yield servers


async def test_change_on_one_process_reaches_a_socket_on_the_other(servers, factory, staff, club):
    token = await factory.create_token(staff)
    async with open_subscribed_socket(servers[0].url, token) as socket:
        path = f"/clubs/{club.id}/tours"
        await servers[1].request("POST", path, token, json={"prospectName": "Ana Ruiz"})
        assert await receive_message(socket) == {"topic": "tours", "clubId": str(club.id)}


async def test_revocation_on_one_process_closes_a_socket_on_the_other(servers, factory, staff):
    token = await factory.create_token(staff)
    async with open_subscribed_socket(servers[0].url, token) as socket:
        await servers[1].request("POST", "/auth/sign-out", token)
        assert await receive_close_code(socket) == 1000


@pytest.mark.parametrize(("index", "expected_address"), [(0, "192.0.2.7"), (1, "127.0.0.1")])
async def test_only_a_trusted_proxy_names_the_client(servers, factory, index, expected_address):
    await servers[index].request(
        "POST",
        "/auth/sign-in",
        headers={"X-Forwarded-For": "192.0.2.99, 192.0.2.7"},
        json={"email": "kim@example.com", "password": "wrong password"},
    )
    [failure] = await factory.list_rows(SignInFailure)
    assert failure.ip_address == expected_address


async def test_log_is_json_with_route_templates_and_no_input(servers, factory, staff):
    server, token = servers[0], await factory.create_token(staff)
    credentials = {"email": staff.email, "password": "private password"}
    await server.request("POST", "/auth/sign-in", json=credentials)
    await server.request("GET", "/members?q=private", token)
    await server.request("GET", "/members/private", token)
    await server.request("GET", "/admin/set-password/private?token=private")
    await server.request("POST", "/admin/mail/private/retry")
    async with open_subscribed_socket(server.url, token):
        log_text = server.log_path.read_text()

    routes = {json.loads(line).get("route") for line in log_text.splitlines()}
    assert {"/auth/sign-in", "/members", "/admin/mail/{job_id}/retry"} <= routes
    assert "private" not in log_text
    assert token not in log_text
