"""Single-use links to the set-password page."""

import hashlib
import secrets
from datetime import timedelta
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.clock import get_now
from frontrack.core.settings import Settings
from frontrack.staff.models import StaffUser
from frontrack.staff_administration.models import PasswordLink

NEW_ACCOUNT_LINK_LIFETIME = timedelta(hours=72)
RESET_LINK_LIFETIME = timedelta(hours=1)


class LinkRefusal(StrEnum):
    USED = "used"
    EXPIRED = "expired"
    INVALID = "invalid"


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def create_link(
    session: AsyncSession, settings: Settings, user: StaffUser, lifetime: timedelta
) -> str:
    """Store a new link and return its URL, which cannot be recovered later."""
    token = secrets.token_urlsafe(32)
    session.add(
        PasswordLink(
            staff_id=user.id,
            token_hash=hash_token(token),
            link_version=user.link_version,
            expires_at=get_now() + lifetime,
        )
    )
    return f"{settings.public_url}/admin/set-password?token={token}"


def revoke_links(user: StaffUser) -> None:
    """Revoke every link of `user`, whose row must be locked.

    A version also revokes a link that a mail delivery in progress has not committed yet.
    """
    user.link_version += 1


async def resolve_link(
    session: AsyncSession, token: str
) -> tuple[PasswordLink, StaffUser] | LinkRefusal:
    """Return the usable link with its user, both locked, or the reason to refuse `token`."""
    result = await session.execute(
        select(StaffUser, PasswordLink)
        .join(PasswordLink)
        .where(PasswordLink.token_hash == hash_token(token))
        .with_for_update(key_share=True)
    )
    row = result.one_or_none()
    if row is None:
        return LinkRefusal.INVALID
    user, link = row
    if link.used_at is not None:
        return LinkRefusal.USED
    if link.link_version != user.link_version:
        return LinkRefusal.INVALID
    if link.expires_at <= get_now():
        return LinkRefusal.EXPIRED
    return link, user
