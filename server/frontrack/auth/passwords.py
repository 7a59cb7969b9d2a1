"""Password hashing, off the event loop."""

import asyncio
from typing import Annotated

from passlib.context import CryptContext
from pydantic import StringConstraints

from frontrack.core.schemas import RawText

NewPassword = Annotated[RawText, StringConstraints(min_length=10, max_length=128)]

# Plain bcrypt ignores everything after 72 bytes; bcrypt_sha256 hashes the whole password.
password_context = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A missing `password_hash` takes as long as a mismatch."""
    return await asyncio.to_thread(password_context.verify, password, password_hash)
