"""The fake's HTTP interface: authentication, paths, faults and missing replies."""

import asyncio
import base64
import hashlib
import secrets
from collections import Counter
from contextlib import suppress
from urllib.request import parse_http_list, parse_keqv_list

from starlette.requests import ClientDisconnect, Request
from starlette.responses import JSONResponse, Response
from starlette.types import Receive, Scope, Send

from dev.server.fake_controller.device import Behavior, Device, FaultError, Json
from frontrack.doors.models import AuthScheme

REALM = "AXIS_FAKE"
LATE_REPLY_SECONDS = 6
COMMANDS = {"tdc:AccessDoor", "tdc:LockDoor", "tdc:UnlockDoor", "axtdc:ReleaseDoor"}
PREFIXES_BY_PATH = {
    "/vapix/doorcontrol": ("tdc:", "axtdc:"),
    "/vapix/eventlogger": ("axlog:",),
    "/vapix/pacs": ("pacsaxis:", "axudb:"),
}


def compute_md5(*parts: str) -> str:
    return hashlib.md5(":".join(parts).encode()).hexdigest()


class FakeController:
    """The ASGI application of one `Device`."""

    def __init__(
        self,
        device: Device,
        username: str,
        password: str,
        auth_scheme: AuthScheme = AuthScheme.DIGEST,
    ) -> None:
        self.device = device
        self.username = username
        self.password = password
        self.auth_scheme = auth_scheme
        self.nonce = secrets.token_hex()
        # How often each operation was requested with valid credentials.
        self.operation_counts: Counter[str] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        with suppress(ClientDisconnect):
            response = await self.handle_request(Request(scope, receive))
            await response(scope, receive, send)

    async def handle_request(self, request: Request) -> Response:
        if not self.is_authenticated(request):
            digest_fields = f', nonce="{self.nonce}", algorithm=MD5, qop="auth"'
            challenge = f'{self.auth_scheme.title()} realm="{REALM}"'
            challenge += digest_fields if self.auth_scheme is AuthScheme.DIGEST else ""
            return Response(status_code=401, headers={"WWW-Authenticate": challenge})
        if request.method != "POST" or request.url.path not in PREFIXES_BY_PATH:
            return Response(status_code=404)

        [(operation, arguments)] = (await request.json()).items()
        self.operation_counts[operation] += 1
        try:
            if not operation.startswith(PREFIXES_BY_PATH[request.url.path]):
                raise FaultError("ter:ActionNotSupported")
            return JSONResponse(await self.run_operation(request, operation, arguments))
        except FaultError as error:
            fault = {"Fault": "env:Sender", "FaultCode": "ter:InvalidArgVal"}
            return JSONResponse(fault | {"FaultSubCode": str(error), "FaultReason": None}, 400)

    async def run_operation(self, request: Request, operation: str, arguments: Json) -> Json:
        door = self.device.find_door(arguments.get("Token"))
        behavior = door.behavior if door else Behavior.ANSWERS
        if operation not in COMMANDS and behavior is not Behavior.IGNORES_EVERYTHING:
            behavior = Behavior.ANSWERS

        if behavior in (Behavior.IGNORES_COMMANDS, Behavior.IGNORES_EVERYTHING):
            # The body has been read, so the next message is the client's disconnect.
            await request.receive()
            raise ClientDisconnect
        if behavior is Behavior.REFUSES_COMMANDS:
            raise FaultError("ter:Failure")
        reply = self.device.execute_operation(operation, arguments)
        if behavior is Behavior.REPLIES_LATE:
            await asyncio.sleep(LATE_REPLY_SECONDS)
        return reply

    def is_authenticated(self, request: Request) -> bool:
        scheme, _, credentials = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != self.auth_scheme:
            return False
        if self.auth_scheme is AuthScheme.BASIC:
            return base64.b64decode(credentials).decode() == f"{self.username}:{self.password}"
        fields = parse_keqv_list(parse_http_list(credentials))
        return fields["response"] == compute_md5(
            compute_md5(self.username, REALM, self.password),
            self.nonce,
            fields["nc"],
            fields["cnonce"],
            "auth",
            compute_md5(request.method, request.url.path),
        )
