"""The importable fields, and the headings that exports give them."""

import re
from collections.abc import Sequence
from enum import StrEnum

from pydantic import BaseModel


class ImportField(StrEnum):
    MEMBER_NUMBER = "member_number"
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    FULL_NAME = "full_name"
    EMAIL = "email"
    PHONE = "phone"
    STATUS = "status"
    PLAN = "plan"
    JOIN_DATE = "join_date"
    BALANCE = "balance"

    @property
    def label(self) -> str:
        return self.replace("_", " ").capitalize()


# The zero-based column index of each imported field.
ColumnMapping = dict[ImportField, int]

NAME_PART_FIELDS = {ImportField.FIRST_NAME, ImportField.LAST_NAME}
NAME_FIELDS = NAME_PART_FIELDS | {ImportField.FULL_NAME}

OWNER = "(member|client|customer|account)"
IDENTIFIER = "(number|num|no|nr|id)"
# Each pattern must match the whole normalized heading, so "Email Consent" is not the email.
HEADING_PATTERNS = {
    ImportField.MEMBER_NUMBER: f"({OWNER}|membership|agreement)?{IDENTIFIER}",
    ImportField.FIRST_NAME: f"{OWNER}?(first|firstname|fname|givenname|forename)",
    ImportField.LAST_NAME: f"{OWNER}?(last|lastname|lname|familyname|surname)",
    ImportField.FULL_NAME: f"{OWNER}?(full)?name(lastfirst|firstlast)?|member|client|customer",
    ImportField.EMAIL: f"({OWNER}|primary)?email(address)?",
    ImportField.PHONE: (
        f"({OWNER}|primary|home|work|cell|mobile)?(phone|telephone|tel|cell|mobile){IDENTIFIER}?"
    ),
    ImportField.STATUS: f"({OWNER}|membership|agreement)?status",
    ImportField.PLAN: "(current)?(membership|plan|membershipplan)(name|type)?",
    ImportField.JOIN_DATE: (
        f"({OWNER}|membership)?((join|joining|joined|start|signup|enroll?ment)(date|on|at)|since)"
        "|joined|datejoined"
    ),
    ImportField.BALANCE: (
        "(account|current|outstanding)?balance(due|owed)?|(amount|total)(due|owed)|outstanding"
    ),
}


class Column(BaseModel):
    index: int
    heading: str
    samples: list[str]

    @property
    def letters(self) -> str:
        """The column's name in a spreadsheet: A, B, ..., Z, AA."""
        letters, number = "", self.index + 1
        while number:
            number, remainder = divmod(number - 1, 26)
            letters = chr(ord("A") + remainder) + letters
        return letters

    @property
    def label(self) -> str:
        return f"{self.letters} ({self.heading})" if self.heading else self.letters


def normalize_heading(heading: str) -> str:
    """Keep the letters in lower case, without a trailing note such as "(USD)"."""
    without_note = re.sub(r"[(\[][^(\[]*[)\]]\W*$", "", heading)
    return re.sub(r"[\W_]", "", without_note.lower().replace("#", "number"))


def recognize_heading(heading: str) -> ImportField | None:
    normalized_heading = normalize_heading(heading)
    for field, pattern in HEADING_PATTERNS.items():
        if re.fullmatch(pattern, normalized_heading):
            return field
    return None


def find_candidate_columns(columns: Sequence[Column]) -> dict[ImportField, list[Column]]:
    """Group the columns by the field that their headings name. Several make it ambiguous."""
    candidates: dict[ImportField, list[Column]] = {}
    for column in columns:
        if field := recognize_heading(column.heading):
            candidates.setdefault(field, []).append(column)
    if candidates.keys() >= NAME_PART_FIELDS:
        candidates.pop(ImportField.FULL_NAME, None)
    return candidates


def has_whole_name(mapping: ColumnMapping) -> bool:
    return ImportField.FULL_NAME in mapping or mapping.keys() >= NAME_PART_FIELDS


def find_mapping_errors(mapping: ColumnMapping) -> dict[ImportField, str]:
    errors = {}
    fields_by_index: dict[int, ImportField] = {}
    for field, index in mapping.items():
        if fields_by_index.setdefault(index, field) != field:
            errors[field] = f"This column is already the {fields_by_index[index].label.lower()}."
    if ImportField.FULL_NAME in mapping and mapping.keys() & NAME_PART_FIELDS:
        errors[ImportField.FULL_NAME] = "Use either the full name or the first and last names."
    elif ImportField.MEMBER_NUMBER not in mapping and not has_whole_name(mapping):
        errors[ImportField.MEMBER_NUMBER] = (
            "Choose a column for the member number, the full name, or the first and last names."
        )
    return errors
