"""Turns the cells of a table into member values, collecting every question and error."""

import re
from collections.abc import Callable, Iterable
from contextlib import suppress
from dataclasses import dataclass, field
from functools import cache, partial
from typing import Any

from frontrack.member_import import amounts, cells, dates
from frontrack.member_import.cells import CellError, ValueT, allow_placeholder
from frontrack.member_import.columns import NAME_FIELDS, Column, ImportField
from frontrack.member_import.report import (
    ImportOptions,
    ImportReport,
    Question,
    QuestionKind,
    RowError,
    get_answer_key,
)
from frontrack.member_import.table import SourceRow, clean_cell
from frontrack.members.models import MemberStatus

MAX_STATUS_QUESTION_COUNT = 20
MAX_QUOTED_LENGTH = 60
STATUS_CHOICES = {
    **{str(status): status.replace("_", " ").capitalize() for status in MemberStatus},
    cells.SKIPPED_STATUS: "Not a member: skip the row",
}
ALPHANUMERIC = re.compile(r"[^\W_]")
TOTAL_LABEL = re.compile(r"(grand |sub)?totals?( \w+)?:?( [\d,.]+)?", re.IGNORECASE)
TEXT_PARSERS: dict[ImportField, Callable[[str], str]] = {
    ImportField.MEMBER_NUMBER: allow_placeholder(cells.parse_member_number, ""),
    ImportField.FIRST_NAME: cells.parse_name,
    ImportField.LAST_NAME: cells.parse_name,
    ImportField.EMAIL: allow_placeholder(cells.parse_email, ""),
    ImportField.PHONE: allow_placeholder(cells.parse_phone, ""),
    ImportField.PLAN: allow_placeholder(cells.parse_name, ""),
}


@dataclass(slots=True)
class MemberRow:
    """`values` holds each mapped cell's text, which parsing replaces with its value."""

    line: int
    values: dict[ImportField, Any]
    is_valid: bool = True


def quote_value(text: str) -> str:
    return f"“{text[:MAX_QUOTED_LENGTH]}{'…' if len(text) > MAX_QUOTED_LENGTH else ''}”"


def is_total_row(row_cells: list[str]) -> bool:
    """True for the label "Total" followed by nothing but numbers."""
    label, *others = filter(str.strip, row_cells)
    return bool(TOTAL_LABEL.fullmatch(label.strip())) and not re.search(
        r"[^\W\d]{4}", " ".join(others)
    )


def parse_valid_texts(
    texts: Iterable[str], parse: Callable[[str, str], ValueT], format_name: str
) -> dict[str, ValueT]:
    values = {}
    for text in texts:
        with suppress(CellError):
            values[text] = parse(text, format_name)
    return values


@dataclass
class RowParser:
    """Call `add_rows` for each batch of the table, then `parse_rows` once."""

    columns: list[Column]
    options: ImportOptions
    report: ImportReport
    rows: list[MemberRow] = field(default_factory=list)

    def add_rows(self, source_rows: Iterable[SourceRow]) -> None:
        for line, row_cells in source_rows:
            values = {
                import_field: clean_cell(row_cells[index]) if index < len(row_cells) else ""
                for import_field, index in self.options.mapping.items()
            }
            if is_total_row(row_cells) or not any(map(ALPHANUMERIC.search, values.values())):
                self.report.counts.skipped += 1
            elif any(map(str.strip, row_cells[len(self.columns) :])):
                message = "This row has more cells than the header. Check its separators."
                self.report.errors.append(RowError(line, self.columns[-1].label, message))
            else:
                self.rows.append(MemberRow(line, values))

    def parse_rows(self) -> None:
        mapping = self.options.mapping
        if ImportField.STATUS in mapping:
            self.parse_statuses()
        for import_field, parse in TEXT_PARSERS.items():
            if import_field in mapping:
                self.parse_column(import_field, parse)
        if mapping.keys() & NAME_FIELDS:
            self.parse_names()
        if ImportField.JOIN_DATE in mapping:
            self.parse_join_dates()
        if ImportField.BALANCE in mapping:
            self.parse_balances()

    def add_error(self, row: MemberRow, import_field: ImportField, message: str) -> None:
        column = self.columns[self.options.mapping[import_field]]
        self.report.errors.append(RowError(row.line, column.label, message))
        row.is_valid = False

    def parse_column(self, import_field: ImportField, parse: Callable[[str], object]) -> None:
        for row in self.rows:
            text = row.values[import_field]
            try:
                row.values[import_field] = parse(text)
            except CellError as error:
                self.add_error(row, import_field, f"{quote_value(text)} {error}")

    def find_first_lines(self, import_field: ImportField) -> dict[str, int]:
        """Map each distinct text of a column to the first line that has it."""
        first_lines: dict[str, int] = {}
        for row in self.rows:
            first_lines.setdefault(row.values[import_field], row.line)
        return first_lines

    def get_answer(self, kind: QuestionKind, subject: str = "") -> str | None:
        return self.options.answers.get(get_answer_key(kind, subject))

    def add_question(
        self, kind: QuestionKind, prompt: str, choices: dict[str, str], subject: str = ""
    ) -> None:
        self.report.questions.append(
            Question(
                kind=kind,
                subject=subject,
                prompt=prompt,
                choices=list(choices.items()),
                answer=self.get_answer(kind, subject),
            )
        )

    def choose_format(
        self,
        import_field: ImportField,
        kind: QuestionKind,
        prompt_template: str,
        formats: dict[str, str],
        parse: Callable[[str, str], object],
    ) -> str:
        """Return the format that parses the most values. Ask if several do, and they disagree."""
        first_lines = self.find_first_lines(import_field)
        results = {name: parse_valid_texts(first_lines, parse, name) for name in formats}
        best_count = max(map(len, results.values()))
        candidates = [name for name in formats if len(results[name]) == best_count]
        for text, line in first_lines.items():
            if len({results[name].get(text) for name in candidates}) > 1:
                prompt = prompt_template.format(value=quote_value(text), line=line)
                self.add_question(kind, prompt, {name: formats[name] for name in candidates})
                break
        return self.get_answer(kind) or candidates[0]

    def parse_statuses(self) -> None:
        meanings: dict[str, str] = {}
        asked_spellings: set[str] = set()
        for text, line in self.find_first_lines(ImportField.STATUS).items():
            spelling = cells.normalize_status(text)
            known_meaning = cells.STATUS_MEANINGS.get(spelling)
            if known_meaning is None and spelling not in asked_spellings:
                if len(asked_spellings) == MAX_STATUS_QUESTION_COUNT:
                    continue
                asked_spellings.add(spelling)
                name = f"the status {quote_value(text)}" if text else "an empty status"
                prompt = f"What does {name} on line {line} mean?"
                self.add_question(QuestionKind.STATUS, prompt, STATUS_CHOICES, spelling)
            # An open question blocks the import, so its rows are only checked as active.
            answer = self.get_answer(QuestionKind.STATUS, spelling)
            meanings[text] = answer or known_meaning or MemberStatus.ACTIVE

        def parse_status(text: str) -> MemberStatus:
            if text not in meanings:
                raise CellError("is one of too many unknown statuses. Is this the right column?")
            return MemberStatus(meanings[text])

        member_rows = [
            row
            for row in self.rows
            if meanings.get(row.values[ImportField.STATUS]) != cells.SKIPPED_STATUS
        ]
        self.report.counts.skipped += len(self.rows) - len(member_rows)
        self.rows = member_rows
        self.parse_column(ImportField.STATUS, parse_status)

    def parse_names(self) -> None:
        name_fields = sorted(self.options.mapping.keys() & NAME_FIELDS)
        for row in self.rows:
            if not any(row.values[name_field].strip(", ") for name_field in name_fields):
                self.add_error(row, name_fields[0], "The name is missing.")
        if name_fields == [ImportField.FULL_NAME]:
            heading = self.columns[self.options.mapping[ImportField.FULL_NAME]].heading
            is_last_name_first = bool(re.search("last.*first", heading, re.IGNORECASE))
            parse = partial(cells.parse_full_name, is_last_name_first=is_last_name_first)
            self.parse_column(ImportField.FULL_NAME, parse)

    def parse_join_dates(self) -> None:
        for row in self.rows:
            row.values[ImportField.JOIN_DATE] = dates.remove_time_of_day(
                row.values[ImportField.JOIN_DATE]
            )
        order = self.choose_format(
            ImportField.JOIN_DATE,
            QuestionKind.DATE_ORDER,
            "In which order is the date {value} on line {line}?",
            dates.DATE_ORDERS,
            dates.parse_join_date,
        )
        parse = partial(dates.parse_join_date, order=order)
        self.parse_column(ImportField.JOIN_DATE, cache(allow_placeholder(parse, None)))

    def parse_balances(self) -> None:
        decimal_mark = self.choose_format(
            ImportField.BALANCE,
            QuestionKind.DECIMAL_MARK,
            "The balance {value} on line {line} can be read in two ways. What marks decimals?",
            amounts.DECIMAL_MARKS,
            amounts.parse_amount,
        )
        first_lines = self.find_first_lines(ImportField.BALANCE)
        valid_amounts = parse_valid_texts(first_lines, amounts.parse_amount, decimal_mark)
        for text, amount in valid_amounts.items():
            if amount < 0:
                prompt = (
                    f"What does the negative balance {quote_value(text)} "
                    f"on line {first_lines[text]} mean?"
                )
                self.add_question(QuestionKind.NEGATIVE_BALANCES, prompt, amounts.NEGATIVE_MEANINGS)
                break
        negative_meaning = self.get_answer(QuestionKind.NEGATIVE_BALANCES) or "credit"

        def parse_cents(text: str) -> int:
            amount = amounts.parse_amount(text, decimal_mark)
            return amounts.convert_to_cents_due(amount, negative_meaning)

        self.parse_column(ImportField.BALANCE, cache(parse_cents))
