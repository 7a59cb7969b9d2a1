"""The API's view of a search result, with the matched text marked."""

import re
from functools import lru_cache
from itertools import groupby
from uuid import UUID

from anyascii import anyascii

from frontrack.clubs.models import Club
from frontrack.core.schemas import ApiModel
from frontrack.members.models import Member, MemberStatus


class TextSegment(ApiModel):
    text: str
    is_match: bool


class MemberHighlights(ApiModel):
    """Each field's text, split so that its segments concatenate to the whole value."""

    name: list[TextSegment]
    member_number: list[TextSegment]
    phone: list[TextSegment]


class MemberSearchResult(ApiModel):
    id: UUID
    first_name: str
    last_name: str
    name: str
    member_number: str
    status: MemberStatus
    home_club_id: UUID
    home_club_name: str
    highlights: MemberHighlights


@lru_cache(maxsize=4096)
def fold_character(character: str) -> str:
    return re.sub("[^a-z0-9]", "", anyascii(character).lower())


def fold_text(text: str) -> str:
    return "".join(map(fold_character, text))


def split_at_matches(text: str, terms: list[str]) -> list[TextSegment]:
    """Mark one occurrence of each term in `text`, preferring the start of a word."""
    folded_text = fold_text(text)
    found_terms = [term for term in map(fold_text, terms) if term and term in folded_text]
    if not found_terms:
        return [TextSegment(text=text, is_match=False)] if text else []
    source_indexes = [i for i, character in enumerate(text) for _ in fold_character(character)]
    matched_indexes: set[int] = set()
    for term in found_terms:
        spans = [
            range(source_indexes[match.start()], source_indexes[match.end() - 1] + 1)
            for match in re.finditer(term, folded_text)
        ]
        matched_indexes.update(min(spans, key=lambda span: text[: span.start][-1:].isalnum()))
    return [
        TextSegment(text="".join(text[index] for index in indexes), is_match=is_match)
        for is_match, indexes in groupby(range(len(text)), matched_indexes.__contains__)
    ]


def build_search_result(member: Member, home_club: Club, terms: list[str]) -> MemberSearchResult:
    return MemberSearchResult(
        id=member.id,
        first_name=member.first_name,
        last_name=member.last_name,
        name=member.full_name,
        member_number=member.member_number,
        status=member.status,
        home_club_id=home_club.id,
        home_club_name=home_club.name,
        highlights=MemberHighlights(
            name=split_at_matches(member.full_name, terms),
            member_number=split_at_matches(member.member_number, terms),
            phone=split_at_matches(member.phone, terms),
        ),
    )
