"""Opens a CSV or .xlsx file, and finds its header."""

import csv
import math
import re
import unicodedata
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from io import StringIO
from itertools import chain, islice

from charset_normalizer import from_bytes

from frontrack.core.body_limit import MEGABYTE
from frontrack.member_import.columns import Column, recognize_heading
from frontrack.member_import.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    FileRefusedError,
    TooManyRowsError,
    UnreadableFileError,
)

# The line on which a row starts, and its cells.
SourceRow = tuple[int, list[str]]

ZIP_SIGNATURE = b"PK\x03\x04"
DELIMITERS = ",;\t|"
SAMPLE_COUNT = 3
MAX_HEADING_LENGTH = 100
INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u202a-\u202e\ufeff]"
)
# An email address, a number or a date, none of which is a heading.
DATA_VALUE = re.compile(r"\S+@\S+|[\d\W]*\d[\d\W]*")


@dataclass(frozen=True)
class Table:
    columns: list[Column]
    rows: Iterator[SourceRow]
    estimated_row_count: int


def clean_cell(cell: str) -> str:
    visible_text = cell if cell.isprintable() else INVISIBLE_CHARACTERS.sub("", cell)
    return unicodedata.normalize("NFC", " ".join(visible_text.split()))


def skip_empty_rows(rows: Iterator[SourceRow]) -> Iterator[SourceRow]:
    return (row for row in rows if any(map(clean_cell, row[1])))


def read_delimited_rows(text: str, delimiter: str) -> Iterator[SourceRow]:
    # Without strict, an unclosed quote would swallow the following rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    line = 1
    try:
        for cells in reader:
            yield line, cells
            line = reader.line_num + 1
    except csv.Error:
        raise FileRefusedError(
            f"Line {line} has a quotation mark that is misplaced or never closed."
        ) from None


def score_header(row: SourceRow) -> tuple[int, int]:
    """Prefer more recognized headings, then more filled cells."""
    headings = [cell[:MAX_HEADING_LENGTH] for cell in row[1][:MAX_COLUMN_COUNT] if cell.strip()]
    return len(set(map(recognize_heading, headings)) - {None}), len(headings)


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    best_score = (0, 0)
    with suppress(FileRefusedError):
        rows = skip_empty_rows(read_delimited_rows(text[:MEGABYTE], delimiter))
        for row in islice(rows, HEADER_SEARCH_ROW_COUNT):
            best_score = max(best_score, score_header(row))
    return best_score


def limit_row_count(rows: Iterator[SourceRow]) -> Iterator[SourceRow]:
    yield from islice(rows, MAX_ROW_COUNT)
    if next(rows, None):
        raise TooManyRowsError


def build_table(head: list[SourceRow], rest: Iterator[SourceRow], row_count: int) -> Table:
    """Take the header from `head`, and drop the titles above it."""
    if not head:
        raise FileRefusedError("This file is empty.")
    header = max(head, key=score_header)
    headings = [clean_cell(cell)[:MAX_HEADING_LENGTH] for cell in header[1]]
    if score_header(header)[0] < 2 and any(map(DATA_VALUE.fullmatch, headings)):
        raise FileRefusedError("This file has no header. Add a first row that names each column.")
    if any(headings[MAX_COLUMN_COUNT:]):
        raise FileRefusedError(f"This file has more than {MAX_COLUMN_COUNT} columns.")
    first_rows = head[head.index(header) + 1 :]
    if not first_rows:
        raise FileRefusedError("This file has no members below its header.")

    columns = []
    for index, heading in enumerate(headings[:MAX_COLUMN_COUNT]):
        values = (clean_cell(cells[index]) for _, cells in first_rows if index < len(cells))
        samples = dict.fromkeys(value[:MAX_HEADING_LENGTH] for value in values if value)
        columns.append(Column(index=index, heading=heading, samples=list(samples)[:SAMPLE_COUNT]))
    # Paged reports repeat their header.
    rows = (row for row in chain(first_rows, rest) if row[1] != header[1])
    return Table(columns, limit_row_count(rows), row_count)


def split_head(rows: Iterator[SourceRow]) -> tuple[list[SourceRow], Iterator[SourceRow]]:
    filled_rows = skip_empty_rows(rows)
    return list(islice(filled_rows, HEADER_SEARCH_ROW_COUNT)), filled_rows


def open_csv(content: bytes) -> Table:
    matches = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"], threshold=math.inf)
    # best() rates prose, and reads the "€" of a valid UTF-8 table as three Windows-1252 letters.
    decoded = max(matches, key=lambda match: match.multi_byte_usage, default=None)
    if decoded is None or "\0" in (text := str(decoded)):
        raise UnreadableFileError
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(text, candidate))
    row_count = sum(1 for _ in skip_empty_rows(read_delimited_rows(text, delimiter)))
    if row_count > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
        raise TooManyRowsError
    return build_table(*split_head(read_delimited_rows(text, delimiter)), row_count)


def open_workbook(content: bytes) -> Table:
    # The workbook libraries are slow to import, and most processes never need them.
    from frontrack.member_import import workbook

    worksheets = workbook.read_worksheets(content)
    sheets = {title: split_head(rows) for title, (rows, _) in worksheets.items()}
    scores = {title: max(map(score_header, head)) for title, (head, _) in sheets.items() if head}
    if not scores:
        raise FileRefusedError("This file is empty.")
    member_sheet_titles = [title for title, score in scores.items() if score[0] >= 2]
    if len(member_sheet_titles) > 1:
        raise FileRefusedError(
            f"Several sheets look like member lists: {', '.join(member_sheet_titles)}. "
            "Hide or delete all but one."
        )
    title = max(scores, key=scores.__getitem__)
    return build_table(*sheets[title], row_count=worksheets[title][1])


def open_table(content: bytes) -> Table:
    """Raise FileRefusedError, here or while `Table.rows` is consumed, for an unusable file."""
    if len(content) > MAX_FILE_BYTES:
        raise FileRefusedError(
            f"This file is larger than {MAX_FILE_BYTES // MEGABYTE} MB. Split it into parts."
        )
    return open_workbook(content) if content.startswith(ZIP_SIGNATURE) else open_csv(content)
