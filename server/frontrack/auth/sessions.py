"""Session rows and the signed tokens that name them. A token carries no authorization."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from frontrack.auth.models import Audience, StaffSession
from frontrack.auth.principal import Principal
from frontrack.core.clock import get_now
from frontrack.core.errors import ErrorCode, ForbiddenError, UnauthenticatedError
from frontrack.core.notifications import publish_account_change
from frontrack.core.settings import Settings
from frontrack.staff.models import StaffUser

SESSION_LIFETIME = timedelta(hours=12)
TOKEN_ALGORITHM = "HS256"

# Runs on every request, so it is built once.
SESSION_QUERY = (
    select(StaffSession.expires_at, StaffSession.revoked_at, StaffUser)
    .join(StaffUser)
    .options(joinedload(StaffUser.clubs))
    .where(StaffSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class IssuedSession:
    token: str
    expires_at: datetime


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def create_not_approved_error() -> ForbiddenError:
    return ForbiddenError(
        "The account is not both approved and active", code=ErrorCode.ACCOUNT_NOT_APPROVED
    )


def create_session(
    session: AsyncSession, settings: Settings, user: StaffUser, audience: Audience
) -> IssuedSession:
    session_id = uuid4()
    expires_at = get_now().replace(microsecond=0) + SESSION_LIFETIME
    session.add(
        StaffSession(id=session_id, staff_id=user.id, audience=audience, expires_at=expires_at)
    )
    claims = {"jti": str(session_id), "sub": user.auth_subject, "aud": audience, "exp": expires_at}
    token = jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)
    return IssuedSession(token, expires_at)


async def authenticate_token(
    session: AsyncSession, settings: Settings, token: str, audience: Audience
) -> Principal:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[TOKEN_ALGORITHM],
            audience=audience,
            options={"require": ["jti", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("The token is malformed or expired") from None

    session_id = UUID(claims["jti"])
    result = await session.execute(SESSION_QUERY, {"session_id": session_id})
    row = result.unique().one_or_none()
    if row is None:
        raise UnauthenticatedError("The token's session does not exist")
    expires_at, revoked_at, user = row
    # Deactivation also revokes sessions; checking access first lets the app name the cause.
    if not user.has_access:
        raise create_not_approved_error()
    if revoked_at is not None:
        raise UnauthenticatedError("The token's session was revoked")
    return Principal(user, session_id, expires_at)


async def revoke_session(session: AsyncSession, principal: Principal) -> None:
    await session.execute(
        update(StaffSession)
        .where(StaffSession.id == principal.session_id)
        .values(revoked_at=get_now())
    )
    await publish_account_change(session, principal.id)


async def revoke_all_sessions(
    session: AsyncSession, staff_id: UUID, *, except_session_id: UUID | None = None
) -> None:
    await session.execute(
        update(StaffSession)
        .where(
            StaffSession.staff_id == staff_id,
            StaffSession.id != except_session_id,
            StaffSession.revoked_at.is_(None),
        )
        .values(revoked_at=get_now())
    )
    await publish_account_change(session, staff_id)
