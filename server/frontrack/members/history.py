"""Paging through the rows that accumulate on a member: notes and account actions."""

from typing import Any, TypeVar

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.pagination import select_newest_page, split_page
from frontrack.core.schemas import ApiModel
from frontrack.members.models import Member

ModelT = TypeVar("ModelT", bound=ApiModel)


async def fetch_history_page(
    session: AsyncSession,
    query: Select[*tuple[Any, ...]],
    item_type: type[ModelT],
    member: Member,
    cursor: str | None,
) -> tuple[list[ModelT], str | None]:
    """Return one page, newest first, and the next cursor. `query` takes the parameter member_id."""
    columns = query.selected_columns
    result = await session.execute(
        select_newest_page(query, columns.created_at, columns.id, cursor), {"member_id": member.id}
    )
    rows, next_cursor = split_page(result.all(), lambda row: (row.created_at, row.id))
    return [item_type.model_validate(row) for row in rows], next_cursor
