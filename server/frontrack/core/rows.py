"""Reads and writes of single rows that the console's services share."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import TypeVar
from uuid import UUID

import asyncpg
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.database import Entity
from frontrack.core.errors import ConflictError, NotFoundError

EntityT = TypeVar("EntityT", bound=Entity)


async def get_row(
    session: AsyncSession, model: type[EntityT], row_id: UUID, *, for_update: bool = False
) -> EntityT:
    """Load a row of any club, so only for an admin. `for_update` locks and refreshes it."""
    row = await session.get(
        model,
        row_id,
        with_for_update={"of": model} if for_update else None,
        populate_existing=for_update,
    )
    if row is None:
        raise NotFoundError(f"No {model.__name__} has id {row_id}")
    return row


@asynccontextmanager
async def require_unique(session: AsyncSession, duplicate_error: Exception) -> AsyncIterator[None]:
    """Flush the enclosed changes in a savepoint. A unique violation raises `duplicate_error`."""
    try:
        async with session.begin_nested():
            yield
    except IntegrityError as error:
        if isinstance(error.driver_exception, asyncpg.UniqueViolationError):
            raise duplicate_error from None
        if isinstance(error.driver_exception, asyncpg.ForeignKeyViolationError):
            raise ConflictError("Another request deleted a referenced row") from None
        raise
