"""Signed double-submit CSRF tokens, bound to the browser's nonce and its session."""

import hmac

from fastapi import Request

from frontrack.console.cookies import CSRF_COOKIE, SESSION_COOKIE
from frontrack.core.errors import ForbiddenError


def compute_csrf_token(request: Request, nonce: str) -> str:
    secret_key = request.app.state.settings.secret_key.get_secret_value()
    message = f"csrf:{nonce}:{request.cookies.get(SESSION_COOKIE, '')}"
    return hmac.new(secret_key.encode(), message.encode(), "sha256").hexdigest()


async def verify_csrf_token(request: Request) -> None:
    if request.method in ("GET", "HEAD"):
        return
    submitted_token = str((await request.form()).get("csrf_token", ""))
    nonce = request.cookies.get(CSRF_COOKIE)
    if nonce is None or not hmac.compare_digest(
        submitted_token.encode(), compute_csrf_token(request, nonce).encode()
    ):
        raise ForbiddenError("csrf_token is missing or does not match the cookies")
