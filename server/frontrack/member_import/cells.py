"""Parsers of text cells. Each raises CellError, whose message follows the quoted value."""

import re
from collections.abc import Callable
from typing import TypeVar

from frontrack.members.models import MemberStatus

ValueT = TypeVar("ValueT")

MAX_NAME_LENGTH = 100
MAX_MEMBER_NUMBER_LENGTH = 50
MAX_PHONE_LENGTH = 50
MAX_EMAIL_LENGTH = 254

PLACEHOLDERS = {"", "-", "--", "–", "—", "n/a", "#n/a", "na", "nan", "none", "null", "\\n"}
EMAIL = re.compile(r"[\w!#$%&'*+/=?^`{|}~.-]+@[\w-]+(\.[\w-]+)+")
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?[eE]\+\d+")
WRAPPED_DIGITS = re.compile(r"""="(.*)"|'(.*)|(\d+)\.0""")
NAME_SUFFIX = re.compile(r"(jr|sr|ii|iii|iv|md|phd)\.?", re.IGNORECASE)

SKIPPED_STATUS = "skip"
STATUS_SPELLINGS = {
    MemberStatus.ACTIVE: ("active", "current", "ok", "pending cancel"),
    MemberStatus.FROZEN: ("frozen", "paused", "on hold"),
    MemberStatus.PAST_DUE: ("past due", "pastdue", "declined", "overdue", "alert"),
    MemberStatus.CANCELLED: ("cancelled", "canceled", "terminated", "expired", "alumni"),
    SKIPPED_STATUS: ("lead", "prospect", "visitor", "non member", "nonmember"),
}
STATUS_MEANINGS = {
    spelling: str(meaning)
    for meaning, spellings in STATUS_SPELLINGS.items()
    for spelling in spellings
}


class CellError(Exception):
    pass


def allow_placeholder(parse: Callable[[str], ValueT], empty: ValueT) -> Callable[[str], ValueT]:
    """Wrap `parse` so that an empty cell, or one such as "N/A", gives `empty`."""
    return lambda text: empty if text.lower() in PLACEHOLDERS else parse(text)


def require_max_length(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise CellError(f"is longer than {max_length} characters.")
    return text


def normalize_status(text: str) -> str:
    return " ".join(re.split(r"[\s_-]+", text.lower())).strip()


def parse_name(text: str) -> str:
    return require_max_length(text, MAX_NAME_LENGTH)


def parse_full_name(text: str, *, is_last_name_first: bool) -> tuple[str, str]:
    """Return the first and last name of "First Last", "Last, First" or "First Last, Jr."."""
    parts = [part.strip() for part in parse_name(text).split(",") if part.strip()]
    suffixes = [part for part in parts[1:] if NAME_SUFFIX.fullmatch(part)]
    names = [part for part in parts if part not in suffixes]
    if len(names) > 1:
        last_name, first_name = names[0], " ".join(names[1:])
    elif is_last_name_first:
        last_name, _, first_name = "".join(names).partition(" ")
    else:
        first_name, _, last_name = "".join(names).partition(" ")
    return first_name, " ".join([last_name, *suffixes]).strip()


def unwrap_digits(text: str) -> str:
    """Undo what spreadsheets add to digits that are text: ="007", '007 and 7.0."""
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellError("was shortened by a spreadsheet. Export this column as text.")
    match = WRAPPED_DIGITS.fullmatch(text)
    return "".join(match.groups("")) if match else text


def parse_member_number(text: str) -> str:
    return require_max_length(unwrap_digits(text), MAX_MEMBER_NUMBER_LENGTH)


def parse_phone(text: str) -> str:
    phone = require_max_length(unwrap_digits(text), MAX_PHONE_LENGTH)
    if phone and not re.search("[0-9]", phone):
        raise CellError("isn’t a phone number.")
    return phone


def parse_email(text: str) -> str:
    if not EMAIL.fullmatch(require_max_length(text, MAX_EMAIL_LENGTH)):
        raise CellError("isn’t an email address.")
    return text.lower()
