"""The Axis driver and its connection. Every server here is the test's own, on loopback."""

import secrets
import socket
from contextlib import aclosing
from dataclasses import replace

import httpx
import pytest
import trustme
from pydantic import SecretStr
from starlette.responses import JSONResponse, RedirectResponse, Response

from dev.server.fake_controller.device import FakeDoor
from dev.server.loopback_listener import LoopbackListener
from frontrack.core.settings import Settings
from frontrack.doors.drivers import create_driver
from frontrack.doors.drivers.connection import MAX_REPLY_BYTES, Endpoint, resolve_allowed_address
from frontrack.doors.drivers.interface import ControllerError
from frontrack.doors.models import AuthScheme
from frontrack.doors.passwords import encrypt_password
from tests.doors.support import PASSWORD, USERNAME, get_shared_listener, serve_application

DOOR_TOKEN = FakeDoor("Main entrance").token
FAULT = {"Fault": "env:Sender", "FaultCode": None}


@pytest.fixture
async def endpoint(settings, fake):
    encrypted_password = encrypt_password(settings, PASSWORD)
    return Endpoint(
        get_shared_listener().url, AuthScheme.DIGEST, USERNAME, encrypted_password, None
    )


@pytest.fixture(scope="module")
def certificate():
    return trustme.CA().issue_cert("axis-accc8e000001.local")


@pytest.fixture
async def https_url(fake, certificate):
    with certificate.private_key_and_cert_chain_pem.tempfile() as path:
        async with aclosing(LoopbackListener(fake, path)) as listener:
            yield listener.url


def get_pem(certificate):
    return certificate.cert_chain_pems[0].bytes().decode()


def replace_networks(settings, networks):
    return Settings.model_validate(settings.model_dump() | {"controller_networks": networks})


async def send_pulse(endpoint, settings):
    """Return the failure's reason, or None."""
    async with aclosing(create_driver(endpoint, settings)) as driver:
        try:
            await driver.send_pulse(DOOR_TOKEN)
        except ControllerError as error:
            return error.reason
    return None


async def list_doors(endpoint, settings):
    async with aclosing(create_driver(endpoint, settings)) as driver:
        return await driver.list_doors()


@pytest.mark.parametrize("scheme", AuthScheme)
async def test_both_schemes_authenticate(endpoint, settings, fake, fake_door, scheme):
    fake.auth_scheme = scheme
    assert await send_pulse(replace(endpoint, auth_scheme=scheme), settings) is None
    assert len(fake_door.pulses) == 1


async def test_wrong_password_is_reported(endpoint, settings, fake):
    fake.password = "another password"
    assert await send_pulse(endpoint, settings) == "invalid_credentials"


async def test_changed_secret_key_is_reported_as_invalid_credentials(endpoint, settings):
    settings = settings.model_copy(update={"secret_key": SecretStr(secrets.token_hex(32))})
    assert await send_pulse(endpoint, settings) == "invalid_credentials"


async def test_fake_relocks_an_unlocked_door_that_is_pulsed(endpoint, settings, fake_door):
    fake_door.action = "Unlock"
    await send_pulse(endpoint, settings)
    assert fake_door.action == "Lock"


async def test_door_list_follows_every_page(endpoint, settings, fake):
    fake.device.doors = [FakeDoor(f"Door {index}") for index in range(9)]
    assert len(await list_doors(endpoint, settings)) == 9


@pytest.mark.parametrize(
    ("has_override", "access_time", "expected"),
    [(True, "PT7S", True), (False, "PT4S", True), (False, "PT14S", False), (False, "PT4M", False)],
)
async def test_pulse_needs_the_override_or_an_access_time_of_four_seconds(
    endpoint, settings, fake_door, has_override, access_time, expected
):
    fake_door.has_timing_override, fake_door.access_time = has_override, access_time
    assert (await list_doors(endpoint, settings))[0].supports_pulse is expected


@pytest.mark.parametrize(
    ("response", "expected_reason"),
    [
        (JSONResponse(FAULT, 200), "refused"),
        (JSONResponse(FAULT, 500), "refused"),
        (JSONResponse({}, 500), "invalid_reply"),
        (JSONResponse([]), "invalid_reply"),
        (Response("<html>"), "invalid_reply"),
        (Response(b"{}" + b" " * MAX_REPLY_BYTES), "invalid_reply"),
        (RedirectResponse("/vapix/doorcontrol"), "invalid_reply"),
        (Response(status_code=401, headers={"WWW-Authenticate": "Digest x"}), "invalid_reply"),
    ],
)
async def test_only_an_object_with_status_200_and_no_fault_is_success(
    endpoint, settings, response, expected_reason
):
    serve_application(response)
    assert await send_pulse(endpoint, settings) == expected_reason


async def test_closed_port_means_that_nothing_was_sent(endpoint, settings):
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        url = f"http://127.0.0.1:{server_socket.getsockname()[1]}"
    async with aclosing(create_driver(replace(endpoint, url=url), settings)) as driver:
        with pytest.raises(ControllerError, match="no_response") as raised:
            await driver.send_pulse(DOOR_TOKEN)
    assert not raised.value.request_sent


async def test_proxy_variables_are_ignored(endpoint, settings, monkeypatch):
    monkeypatch.setenv("HTTP_PROXY", "unsupported://127.0.0.1")
    monkeypatch.setenv("NO_PROXY", "")
    assert await send_pulse(endpoint, settings) is None


@pytest.mark.parametrize("networks", [[], ["192.0.2.0/24"]])
@pytest.mark.parametrize("host", ["127.0.0.1", "localhost"])
async def test_address_outside_the_networks_gets_no_request(
    endpoint, settings, fake, networks, host
):
    endpoint = replace(endpoint, url=endpoint.url.replace("127.0.0.1", host))
    assert await send_pulse(endpoint, replace_networks(settings, networks)) == "address_not_allowed"
    assert not fake.operation_counts


async def test_host_name_that_resolves_into_the_networks_is_accepted(endpoint, settings):
    endpoint = replace(endpoint, url=endpoint.url.replace("127.0.0.1", "localhost"))
    assert await send_pulse(endpoint, settings) is None


async def test_plain_http_is_refused_outside_loopback(settings):
    settings = replace_networks(settings, ["192.0.2.0/24"])
    assert await resolve_allowed_address(httpx.URL("https://192.0.2.7"), settings) == "192.0.2.7"
    with pytest.raises(ControllerError, match="address_not_allowed"):
        await resolve_allowed_address(httpx.URL("http://192.0.2.7"), settings)


async def test_https_accepts_the_supplied_certificate(endpoint, settings, https_url, certificate):
    endpoint = replace(endpoint, url=https_url, certificate_pem=get_pem(certificate))
    assert await send_pulse(endpoint, settings) is None


@pytest.mark.parametrize("has_certificate", [True, False])
async def test_https_refuses_any_other_certificate(endpoint, settings, https_url, has_certificate):
    pem = get_pem(trustme.CA().issue_cert("127.0.0.1")) if has_certificate else None
    endpoint = replace(endpoint, url=https_url, certificate_pem=pem)
    assert await send_pulse(endpoint, settings) == "untrusted_certificate"
