"""Paging through the rows that accumulate on a member: notes and account actions."""

from typing import Any, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.pagination import PAGE_SIZE, decode_cursor, split_page
from frontrack.core.schemas import ApiModel, Timestamp
from frontrack.members.models import Member

ModelT = TypeVar("ModelT", bound=ApiModel)

CURSOR_ADAPTER = TypeAdapter(tuple[Timestamp, UUID])


async def fetch_history_page(
    session: AsyncSession,
    query: Select[*tuple[Any, ...]],
    item_type: type[ModelT],
    member: Member,
    cursor: str | None,
) -> tuple[list[ModelT], str | None]:
    """Return one page and the next cursor.

    `query` takes the parameter member_id, and is in descending order of (created_at, id).
    """
    if cursor is not None:
        sort_key = tuple_(query.selected_columns.created_at, query.selected_columns.id)
        query = query.where(sort_key < decode_cursor(cursor, CURSOR_ADAPTER))
    result = await session.execute(query.limit(PAGE_SIZE + 1), {"member_id": member.id})
    rows, next_cursor = split_page(result.all(), lambda row: (row.created_at, row.id))
    return [item_type.model_validate(row) for row in rows], next_cursor
