"""Matches parsed rows to a club's members, and works out what to write."""

import re
from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from decimal import Decimal
from itertools import count
from typing import Any
from uuid import UUID

from anyascii import anyascii

from frontrack.member_import.columns import NAME_FIELDS, ImportField, has_whole_name
from frontrack.member_import.report import FieldChange, MemberSample
from frontrack.member_import.rows import MemberRow, RowParser, quote_value
from frontrack.members.models import MemberStatus
from frontrack.members.search import NATIONAL_PHONE_DIGIT_COUNT

# The stored fields of a member. The plan is its name, and the balance is in cents.
MemberValues = dict[ImportField, Any]

SAMPLE_COUNT = 10
# The prefix keeps generated numbers apart from those that a later file may bring.
GENERATED_NUMBER_PREFIX = "FT"
GENERATED_NUMBER = re.compile(GENERATED_NUMBER_PREFIX + "([0-9]{1,18})")
ACCOUNT_FIELDS = {ImportField.STATUS, ImportField.BALANCE}
NEW_MEMBER_DEFAULTS: MemberValues = {
    ImportField.MEMBER_NUMBER: "",
    ImportField.FIRST_NAME: "",
    ImportField.LAST_NAME: "",
    ImportField.EMAIL: "",
    ImportField.PHONE: "",
    ImportField.STATUS: MemberStatus.ACTIVE,
    ImportField.PLAN: "",
    ImportField.JOIN_DATE: None,
    ImportField.BALANCE: 0,
}


@dataclass
class ChangeSet:
    new_members: list[MemberValues] = field(default_factory=list)
    # Only the values that differ, by member id.
    changed_members: dict[UUID, MemberValues] = field(default_factory=dict)


def get_full_name(values: MemberValues) -> str:
    return f"{values[ImportField.FIRST_NAME]} {values[ImportField.LAST_NAME]}".strip()


def fold_name(values: MemberValues) -> str:
    return re.sub(r"\W", "", anyascii(get_full_name(values)).lower())


def fold_plan_name(name: str) -> str:
    """Ignore case, accents, and the typographic forms of dashes and apostrophes."""
    return anyascii(name).lower()


def format_value(import_field: ImportField, value: Any) -> str:
    if import_field is ImportField.BALANCE:
        return f"{Decimal(value) / 100:,.2f}"
    return str(value or "")


def build_sample(values: MemberValues) -> MemberSample:
    return MemberSample.model_validate({"name": get_full_name(values), **values})


class MemberMatcher:
    """Compares the rows of `parser` with `members`, and completes the parser's report."""

    def __init__(
        self, parser: RowParser, members: Mapping[UUID, MemberValues], plan_names: Iterable[str]
    ) -> None:
        self.parser = parser
        self.report = parser.report
        self.mapping = parser.options.mapping
        self.members = members
        self.plan_names = {"": ""} | {fold_plan_name(name): name for name in plan_names}
        self.change_set = ChangeSet()

    def compute_changes(self) -> ChangeSet:
        for row in self.parser.rows:
            if row.is_valid and ImportField.FULL_NAME in row.values:
                first_name, last_name = row.values.pop(ImportField.FULL_NAME)
                row.values |= {ImportField.FIRST_NAME: first_name, ImportField.LAST_NAME: last_name}
        has_numbers = any(row.values.get(ImportField.MEMBER_NUMBER) for row in self.parser.rows)
        if has_whole_name(self.mapping) and not has_numbers:
            self.match_by_identity()
        else:
            self.match_by_number()
        self.report.counts.new = len(self.change_set.new_members)
        self.report.counts.changed = len(self.change_set.changed_members)
        self.report.new_member_samples = [
            build_sample(values) for values in self.change_set.new_members[:SAMPLE_COUNT]
        ]
        return self.change_set

    def match_by_number(self) -> None:
        number_field = ImportField.MEMBER_NUMBER
        ids_by_number = {values[number_field]: key for key, values in self.members.items()}
        members_by_unpadded_number = {
            values[number_field].lstrip("0"): values for values in self.members.values()
        }
        first_lines: dict[str, int] = {}
        for row in self.parser.rows:
            number = row.values[number_field]
            if not number:
                self.parser.add_error(row, number_field, "The member number is missing.")
            elif first_lines.setdefault(number, row.line) != row.line:
                message = f"{quote_value(number)} is also the number on line {first_lines[number]}."
                self.parser.add_error(row, number_field, message)
            elif not row.is_valid:
                continue
            elif number in ids_by_number:
                self.add_existing_member(row, ids_by_number[number])
            else:
                self.add_numbered_member(row, members_by_unpadded_number.get(number.lstrip("0")))

    def add_numbered_member(self, row: MemberRow, similar_member: MemberValues | None) -> None:
        """`similar_member` has the row's number with other leading zeros."""
        number = quote_value(row.values[ImportField.MEMBER_NUMBER])
        if not has_whole_name(self.mapping):
            message = (
                f"{number} is a new member, which needs a full name, or a first and last name."
            )
        elif similar_member and fold_name(similar_member) == fold_name(row.values):
            stored_number = quote_value(similar_member[ImportField.MEMBER_NUMBER])
            message = f"This member’s number is {stored_number}, not {number}. Check the zeros."
        else:
            self.add_new_member(row)
            return
        self.parser.add_error(row, ImportField.MEMBER_NUMBER, message)

    def get_identity(self, values: MemberValues) -> tuple[str, str, str]:
        """Return the name, and the email and phone if the file has those columns."""
        email = values[ImportField.EMAIL] if ImportField.EMAIL in self.mapping else ""
        phone = values[ImportField.PHONE] if ImportField.PHONE in self.mapping else ""
        phone_key = re.sub("[^0-9]", "", phone)[-NATIONAL_PHONE_DIGIT_COUNT:]
        return fold_name(values), email.lower(), phone_key

    def match_by_identity(self) -> None:
        ids_by_identity = defaultdict(list)
        last_number = 0
        for member_id, values in self.members.items():
            ids_by_identity[self.get_identity(values)].append(member_id)
            if match := GENERATED_NUMBER.fullmatch(values[ImportField.MEMBER_NUMBER]):
                last_number = max(last_number, int(match[1]))
        unused_numbers = count(last_number + 1)

        name_field = min(self.mapping.keys() & NAME_FIELDS)
        first_lines: dict[tuple[str, str, str], int] = {}
        for row in self.parser.rows:
            if not row.is_valid:
                continue
            row.values.pop(ImportField.MEMBER_NUMBER, None)
            identity = self.get_identity(row.values)
            member_ids = ids_by_identity.get(identity, [])
            if first_lines.setdefault(identity, row.line) != row.line:
                message = f"Line {first_lines[identity]} has the same name, email and phone."
                self.parser.add_error(row, name_field, message)
            elif len(member_ids) > 1:
                message = f"{len(member_ids)} members match this row. Add member numbers."
                self.parser.add_error(row, name_field, message)
            elif member_ids:
                self.add_existing_member(row, member_ids[0])
            else:
                number = f"{GENERATED_NUMBER_PREFIX}{next(unused_numbers):05}"
                row.values[ImportField.MEMBER_NUMBER] = number
                self.add_new_member(row)

    def resolve_plan(self, row: MemberRow) -> None:
        """Give the row's plan its stored spelling, or report it as new."""
        if (name := row.values.get(ImportField.PLAN)) is None:
            return
        if (key := fold_plan_name(name)) not in self.plan_names:
            self.plan_names[key] = name
            self.report.new_plan_names.append(name)
        row.values[ImportField.PLAN] = self.plan_names[key]

    def add_new_member(self, row: MemberRow) -> None:
        self.resolve_plan(row)
        self.change_set.new_members.append(NEW_MEMBER_DEFAULTS | row.values)

    def add_existing_member(self, row: MemberRow, member_id: UUID) -> None:
        self.resolve_plan(row)
        stored = self.members[member_id]
        fields = [name for name, value in row.values.items() if value != stored[name]]
        # One column does not say where "Mary Ann Lee" splits, so the stored split stays.
        is_same_name = get_full_name(stored | row.values) == get_full_name(stored)
        if ImportField.FULL_NAME in self.mapping and is_same_name:
            fields = [name for name in fields if name not in NAME_FIELDS]
        if ACCOUNT_FIELDS & set(fields) and not self.parser.options.overwrite_status_and_balance:
            self.report.kept_account_count += 1
            fields = [name for name in fields if name not in ACCOUNT_FIELDS]
        if not fields:
            self.report.counts.unchanged += 1
            return
        self.change_set.changed_members[member_id] = {name: row.values[name] for name in fields}
        self.report.changes += [
            FieldChange(
                row.line,
                stored[ImportField.MEMBER_NUMBER],
                get_full_name(stored),
                name,
                format_value(name, stored[name]),
                format_value(name, row.values[name]),
            )
            for name in fields
        ]
