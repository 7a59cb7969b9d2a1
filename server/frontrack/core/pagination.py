"""Keyset pagination. A cursor is the sort key of a page's last row."""

import base64
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, SQLColumnExpression, tuple_

from frontrack.core.errors import InvalidInputError
from frontrack.core.schemas import ApiModel, Timestamp

PAGE_SIZE = 30
TIME_KEY_ADAPTER = TypeAdapter(tuple[Timestamp, UUID])

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

Cursor = Annotated[str | None, Query(max_length=2000)]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError({"cursor": "is not a nextCursor value of this list"}) from None


def select_newest_page(
    query: SelectT,
    time_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
    cursor: str | None,
    page_size: int = PAGE_SIZE,
) -> SelectT:
    """Limit `query` to the rows after `cursor` that `split_page` takes, newest first."""
    if cursor:
        last_key = decode_cursor(cursor, TIME_KEY_ADAPTER)
        query = query.where(tuple_(time_column, id_column) < last_key)
    return query.order_by(None).order_by(time_column.desc(), id_column.desc()).limit(page_size + 1)


def split_page(
    rows: Sequence[ItemT], get_key: Callable[[ItemT], object], page_size: int = PAGE_SIZE
) -> tuple[list[ItemT], str | None]:
    """Split the rows of a query with LIMIT page_size + 1 into the page and the next cursor."""
    items = list(rows[:page_size])
    if len(rows) <= page_size:
        return items, None
    return items, base64.urlsafe_b64encode(to_json(get_key(items[-1]))).decode()
