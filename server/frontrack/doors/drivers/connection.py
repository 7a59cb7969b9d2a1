"""Authenticated HTTP to one controller, confined to CONTROLLER_NETWORKS."""

import asyncio
import socket
import ssl
from dataclasses import dataclass, field
from functools import cached_property, lru_cache
from ipaddress import IPv4Address, IPv6Address, ip_address
from typing import Self

import httpx
from cryptography.fernet import InvalidToken

from frontrack.core.body_limit import MEGABYTE
from frontrack.core.settings import Settings
from frontrack.doors.drivers.interface import ControllerError
from frontrack.doors.models import AuthScheme, Controller, DoorFailureReason
from frontrack.doors.passwords import decrypt_password

MAX_REPLY_BYTES = 4 * MEGABYTE
AUTH_TYPES: dict[AuthScheme, type[httpx.DigestAuth | httpx.BasicAuth]] = {
    AuthScheme.DIGEST: httpx.DigestAuth,
    AuthScheme.BASIC: httpx.BasicAuth,
}


@dataclass(frozen=True)
class Endpoint:
    url: str
    auth_scheme: AuthScheme
    username: str
    encrypted_password: bytes = field(repr=False)
    certificate_pem: str | None

    @classmethod
    def from_controller(cls, controller: Controller) -> Self:
        return cls(
            controller.url,
            controller.auth_scheme,
            controller.username,
            controller.encrypted_password,
            controller.certificate_pem,
        )


@lru_cache(maxsize=1024)
def create_ssl_context(certificate_pem: str | None) -> ssl.SSLContext:
    """Trust only `certificate_pem`, or for None, the system's authorities.

    Cached because loading the authorities blocks the event loop for tens of milliseconds.
    """
    context = ssl.create_default_context(cadata=certificate_pem)
    if certificate_pem:
        # A device's own certificate identifies it, and rarely names its current address.
        context.check_hostname = False
        context.verify_flags = ssl.VERIFY_X509_PARTIAL_CHAIN
    return context


async def resolve_host(host: str) -> list[IPv4Address | IPv6Address]:
    try:
        return [ip_address(host)]
    except ValueError:
        pass
    try:
        records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    except (OSError, UnicodeError):
        raise ControllerError(DoorFailureReason.NO_RESPONSE, request_sent=False) from None
    return [ip_address(socket_address[0]) for *_, socket_address in records]


async def resolve_allowed_address(url: httpx.URL, settings: Settings) -> str:
    """Return the host's first address in CONTROLLER_NETWORKS. Plain HTTP needs loopback too."""
    for address in await resolve_host(url.raw_host.decode()):
        is_listed = any(address in network for network in settings.controller_networks)
        if is_listed and (url.scheme == "https" or address.is_loopback):
            return str(address)
    raise ControllerError(DoorFailureReason.ADDRESS_NOT_ALLOWED, request_sent=False)


def classify_connect_error(error: BaseException | None) -> DoorFailureReason:
    while error is not None:
        if isinstance(error, ssl.SSLCertVerificationError):
            return DoorFailureReason.UNTRUSTED_CERTIFICATE
        error = error.__cause__ or error.__context__
    return DoorFailureReason.NO_RESPONSE


async def read_limited_body(response: httpx.Response) -> bytes:
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        if len(body) > MAX_REPLY_BYTES:
            raise ControllerError(DoorFailureReason.INVALID_REPLY)
    return bytes(body)


class Connection:
    def __init__(self, endpoint: Endpoint, settings: Settings) -> None:
        self.endpoint = endpoint
        self.settings = settings
        self.url = httpx.URL(endpoint.url)
        self.client = httpx.AsyncClient(
            verify=create_ssl_context(endpoint.certificate_pem),
            follow_redirects=False,
            trust_env=False,
            timeout=None,
        )

    @cached_property
    def auth(self) -> httpx.Auth:
        """Cached because DigestAuth answers later requests from its last challenge."""
        try:
            password = decrypt_password(self.settings, self.endpoint.encrypted_password)
        except InvalidToken:
            raise ControllerError(
                DoorFailureReason.INVALID_CREDENTIALS, request_sent=False
            ) from None
        return AUTH_TYPES[self.endpoint.auth_scheme](self.endpoint.username, password)

    async def post_json(self, path: str, payload: object) -> tuple[int, bytes]:
        """Return the reply's status and body."""
        # Connecting to the checked address leaves no second lookup that could answer differently.
        address = await resolve_allowed_address(self.url, self.settings)
        try:
            async with self.client.stream(
                "POST",
                self.url.copy_with(host=address, path=path),
                json=payload,
                auth=self.auth,
                headers={"Host": self.url.netloc.decode()},
                extensions={"sni_hostname": self.url.raw_host.decode()},
            ) as response:
                if response.status_code in (401, 403):
                    raise ControllerError(DoorFailureReason.INVALID_CREDENTIALS)
                return response.status_code, await read_limited_body(response)
        except httpx.ConnectError as error:
            raise ControllerError(classify_connect_error(error), request_sent=False) from None
        except (httpx.TransportError, OSError):
            raise ControllerError(DoorFailureReason.NO_RESPONSE) from None
        # DigestAuth raises the built-in types for a malformed or unsupported challenge.
        except (httpx.DecodingError, KeyError, NotImplementedError, ValueError):
            raise ControllerError(DoorFailureReason.INVALID_REPLY) from None

    async def aclose(self) -> None:
        await self.client.aclose()
