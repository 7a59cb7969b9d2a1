"""The per-process limit on requests that send mail without a sign-in."""

import math
import time

from fastapi import Request
from slowapi import Limiter
from slowapi.errors import RateLimitExceeded
from slowapi.util import get_remote_address

from frontrack.core.errors import RateLimitedError

# Generous, because everyone at a club shares one address.
MAX_REQUESTS_PER_ADDRESS = 30

# uvicorn replaces the peer address with X-Forwarded-For only when the peer is a trusted proxy.
# The storage is in memory, because slowapi's storage calls block the event loop.
limiter = Limiter(key_func=get_remote_address, storage_uri="memory://")


@limiter.shared_limit(f"{MAX_REQUESTS_PER_ADDRESS} per 15 minutes", scope="account_mail")
async def count_mail_request(request: Request) -> None:
    """Count `request`. The decorator raises RateLimitExceeded above the limit."""


async def limit_mail_requests(request: Request) -> None:
    try:
        await count_mail_request(request)
    except RateLimitExceeded:
        limit, identifiers = request.state.view_rate_limit
        reset_time = limiter.limiter.get_window_stats(limit, *identifiers).reset_time
        raise RateLimitedError(max(1, math.ceil(reset_time - time.time()))) from None
