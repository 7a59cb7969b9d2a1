from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024


class BodyLimitMiddleware:
    """Raises a 413 HTTPException when a handler reads a body over the limit.

    Starlette's own middleware answers in plain text; raising lets the error handlers answer.
    """

    def __init__(self, app: ASGIApp, max_bytes: int, max_multipart_bytes: int | None = None):
        self.app = app
        self.max_bytes = max_bytes
        self.max_multipart_bytes = max_multipart_bytes or max_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        limit = self.max_multipart_bytes if is_multipart else self.max_bytes
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > limit:
                raise HTTPException(413, f"Request body exceeds {limit} bytes")
            return message

        await self.app(scope, receive_within_limit, send)
