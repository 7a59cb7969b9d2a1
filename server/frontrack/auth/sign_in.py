"""The sign-in gate of the app and the console, with its failure limits."""

import asyncio
import math
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.auth.models import Audience, SignInFailure
from frontrack.auth.passwords import verify_password
from frontrack.auth.schemas import SignInRequest
from frontrack.auth.sessions import IssuedSession, create_not_approved_error, create_session
from frontrack.core.clock import get_now
from frontrack.core.database import POOL_SIZE, acquire_advisory_lock
from frontrack.core.errors import (
    ApiError,
    ErrorCode,
    ForbiddenError,
    RateLimitedError,
    UnauthenticatedError,
)
from frontrack.core.settings import Settings
from frontrack.staff.models import StaffUser

FAILURE_WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10
MAX_FAILURES_PER_EMAIL = 100

# A sign-in holds a connection while the password is hashed, so it may use only part of the pool.
sign_in_semaphore = asyncio.Semaphore(POOL_SIZE // 3)


async def sign_in(
    session: AsyncSession,
    settings: Settings,
    credentials: SignInRequest,
    ip_address: str,
    audience: Audience,
) -> IssuedSession | ApiError:
    """Start a session. A refusal is returned, so that the caller commits the recorded failure."""
    async with sign_in_semaphore:
        user = await check_credentials(session, credentials.email, credentials.password, ip_address)
    if isinstance(user, ApiError):
        return user
    if not user.has_access:
        return create_not_approved_error()
    if audience is Audience.CONSOLE and not user.is_admin:
        return ForbiddenError("The console requires is_admin")
    user.last_sign_in_at = get_now()
    return create_session(session, settings, user, audience)


async def lock_email(session: AsyncSession, email: str) -> None:
    """Lock `email` until the transaction ends, whether or not an account has it."""
    await acquire_advisory_lock(session, f"email:{email}")


async def check_credentials(
    session: AsyncSession, email: str, password: str, ip_address: str
) -> StaffUser | ApiError:
    """Return the user with this email and password, or the refusal. A mismatch is recorded."""
    # Attempts on one email run in sequence, so simultaneous guesses cannot exceed the limit.
    await lock_email(session, email)
    retry_at = await find_retry_time(session, email, ip_address)
    if retry_at is not None:
        return RateLimitedError(math.ceil((retry_at - get_now()).total_seconds()))

    # The row lock makes a simultaneous reset or deactivation also revoke the new session.
    user = await session.scalar(
        select(StaffUser)
        .where(StaffUser.email == email)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    is_password_correct = await verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        session.add(SignInFailure(email=email, ip_address=ip_address))
        return UnauthenticatedError(
            "The email or password is incorrect", code=ErrorCode.INVALID_CREDENTIALS
        )
    return user


async def find_retry_time(session: AsyncSession, email: str, ip_address: str) -> datetime | None:
    """Return when the next attempt is allowed, or None when it is allowed now."""
    result = await session.scalars(
        select(SignInFailure)
        .where(SignInFailure.email == email, SignInFailure.occurred_at > get_now() - FAILURE_WINDOW)
        .order_by(SignInFailure.occurred_at.desc())
    )
    failures = list(result)
    address_failures = [failure for failure in failures if failure.ip_address == ip_address]
    retry_times = [
        counted_failures[limit - 1].occurred_at + FAILURE_WINDOW
        for counted_failures, limit in (
            (failures, MAX_FAILURES_PER_EMAIL),
            (address_failures, MAX_FAILURES_PER_EMAIL_AND_ADDRESS),
        )
        if len(counted_failures) >= limit
    ]
    return max(retry_times, default=None)


async def clear_sign_in_failures(session: AsyncSession, email: str) -> None:
    await session.execute(delete(SignInFailure).where(SignInFailure.email == email))
