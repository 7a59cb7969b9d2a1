"""Ranked member search over two columns that PostgreSQL generates.

`search_keys` holds a hash of the club with each pair of adjacent characters. Its GIN index finds
a club's candidates for any fragment of two or more characters, and `search_text` confirms and
ranks them. The statements are built once, because building one takes longer than running it.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    String,
    Uuid,
    all_,
    bindparam,
    case,
    func,
    literal_column,
    select,
    true,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.pagination import PAGE_SIZE, decode_cursor, split_page
from frontrack.core.schemas import RawText
from frontrack.members.models import Member

NATIONAL_PHONE_DIGIT_COUNT = 10
PATTERN_TEMPLATES = {"word_patterns": "% {} %", "prefix_patterns": "% {}%", "patterns": "%{}%"}
FIRST_SORT_KEY = (0, "", UUID(int=0))

CURSOR_ADAPTER = TypeAdapter(tuple[Annotated[int, Field(ge=0, le=2)], RawText, UUID])


@dataclass(frozen=True)
class SearchPage:
    members: list[Member]
    next_cursor: str | None
    terms: list[str]


def match_all(parameter_name: str) -> ColumnElement[bool]:
    return Member.search_text.like(all_(bindparam(parameter_name, type_=ARRAY(String))))


def build_page_query(rank: ColumnElement[int], *conditions: ColumnElement[bool]) -> Executable:
    """Merge each club's first page, and only then load the members."""
    limit: ColumnElement[int] = literal_column(str(PAGE_SIZE + 1))
    club_page = (
        select(rank.label("rank"), Member.search_text, Member.id)
        .where(*conditions)
        .order_by("rank", Member.search_text, Member.id)
        .limit(limit)
        .correlate(CLUBS)
        .lateral()
    )
    page = (
        select(club_page).join_from(CLUBS, club_page, true()).order_by(*club_page.c).limit(limit)
    ).subquery()
    return select(page.c.rank, Member).join(page, page.c.id == Member.id).order_by(*page.c)


CLUBS = func.unnest(bindparam("club_ids", type_=ARRAY(Uuid))).table_valued("id").render_derived()
RANK = case((match_all("word_patterns"), 0), (match_all("prefix_patterns"), 1), else_=2)
START_KEY: list[ColumnElement[Any]] = [
    bindparam("start_rank"),
    bindparam("start_text"),
    bindparam("start_id"),
]

WORDS_QUERY = select(func.get_search_words(bindparam("query")))
SEARCH_QUERY = build_page_query(
    RANK,
    Member.search_keys.contains(
        func.get_search_keys(CLUBS.c.id, bindparam("key_texts", type_=ARRAY(String)))
    ),
    # Hashes can collide. Unlike "=", this operator keeps the planner on the GIN index.
    Member.home_club_id.is_not_distinct_from(CLUBS.c.id),
    match_all("patterns"),
    tuple_(RANK, Member.search_text, Member.id) > tuple_(*START_KEY),
)
LIST_QUERY = build_page_query(
    literal_column("0"),
    Member.home_club_id == CLUBS.c.id,
    tuple_(Member.search_text, Member.id) > tuple_(*START_KEY[1:]),
)


async def split_into_terms(session: AsyncSession, query: str) -> list[str]:
    """Return the normalized words of `query`. They hold no punctuation, so no LIKE wildcard."""
    words = (await session.execute(WORDS_QUERY, {"query": query})).scalar_one()
    # A typed country code or trunk prefix may be absent from the stored phone number.
    return [
        word[-NATIONAL_PHONE_DIGIT_COUNT:] if word.isdigit() else word
        for word in dict.fromkeys(words.split())
    ]


async def search_members(
    session: AsyncSession, club_ids: Sequence[UUID], query: str, cursor: str | None = None
) -> SearchPage:
    """Return a page of the members of `club_ids` that match every word of `query`.

    Whole words rank first, then word prefixes, then other fragments; each rank is in name order.
    A query of single characters matches initials. An empty `query` lists every member.
    """
    rank, text, member_id = decode_cursor(cursor, CURSOR_ADAPTER) if cursor else FIRST_SORT_KEY
    terms = await split_into_terms(session, query)
    if query and not terms:
        return SearchPage([], None, terms)

    parameters = {
        "club_ids": club_ids,
        "key_texts": [term for term in terms if len(term) > 1] or [f" {term}" for term in terms],
        "start_rank": rank,
        "start_text": text,
        "start_id": member_id,
        **{name: list(map(template.format, terms)) for name, template in PATTERN_TEMPLATES.items()},
    }
    rows = (await session.execute(SEARCH_QUERY if terms else LIST_QUERY, parameters)).all()
    page, next_cursor = split_page(
        rows, lambda row: (row.rank, row.Member.search_text, row.Member.id)
    )
    return SearchPage([row.Member for row in page], next_cursor, terms)
