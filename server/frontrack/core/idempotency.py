import hashlib
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from frontrack.core.database import Base
from frontrack.core.errors import ConflictError, ErrorCode


class IdempotencyKey(Base):
    __tablename__ = "idempotency_keys"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    request_digest: Mapped[bytes]


async def claim_id(
    session: AsyncSession, row_id: UUID, *, author_id: UUID, parent_id: UUID, body: BaseModel
) -> bool:
    """Return True when `row_id` is new, and False when this request repeats its first use.

    A concurrent request with the same `row_id` waits until the first one commits or rolls back.
    Raises ConflictError when `row_id` was used with another author, parent or body.
    """
    request = f"{author_id}:{parent_id}:{type(body).__name__}:{body.model_dump_json()}"
    digest = hashlib.sha256(request.encode()).digest()
    inserted_id = await session.scalar(
        insert(IdempotencyKey)
        .values(id=row_id, request_digest=digest)
        .on_conflict_do_nothing()
        .returning(IdempotencyKey.id)
    )
    if inserted_id is not None:
        return True
    stored_digest = await session.scalar(
        select(IdempotencyKey.request_digest).where(IdempotencyKey.id == row_id)
    )
    if stored_digest != digest:
        raise ConflictError(
            f"id {row_id} was already used for a different request", code=ErrorCode.ID_CONFLICT
        )
    return False
