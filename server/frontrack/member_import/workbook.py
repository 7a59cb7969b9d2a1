"""Reads .xlsx worksheets as rows of text."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import partial
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook

from frontrack.core.body_limit import MEGABYTE
from frontrack.member_import.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    FileRefusedError,
    TooManyRowsError,
    UnreadableFileError,
)

# Member lists expand 5 to 20 times.
MAX_EXPANSION_RATIO = 50
MAX_EXPANDED_BYTES = 250 * MEGABYTE
LAST_WORKSHEET_ROW = 1_048_576


@contextmanager
def refuse_damaged_workbook() -> Iterator[None]:
    """zipfile and openpyxl raise many unrelated exception types for a damaged file."""
    try:
        yield
    except FileRefusedError:
        raise
    except Exception as error:
        raise UnreadableFileError from error


@refuse_damaged_workbook()
def estimate_row_count(content: bytes) -> int:
    """Count the rows of the longest worksheet without parsing XML, and enforce the limits."""
    archive = ZipFile(BytesIO(content))
    expanded_bytes = sum(entry.file_size for entry in archive.infolist())
    if expanded_bytes > min(len(content) * MAX_EXPANSION_RATIO, MAX_EXPANDED_BYTES):
        raise FileRefusedError("This workbook is too large once unpacked. Save it as CSV.")
    row_count = 0
    for entry in archive.infolist():
        with archive.open(entry) as part:
            chunks = iter(partial(part.read, MEGABYTE), b"")
            row_count = max(row_count, sum(chunk.count(b"</row>") for chunk in chunks))
    if row_count > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
        raise TooManyRowsError
    return row_count


def format_cell(cell: Any) -> str:
    match cell.value:
        case None:
            return ""
        case datetime():
            return str(cell.value.date())
        case int() if re.fullmatch("0+", cell.number_format):
            return str(cell.value).zfill(len(cell.number_format))
        case float():
            # Spreadsheets show 15 significant digits, which hides binary rounding errors.
            return f"{cell.value:.15g}"
        case _:
            return str(cell.value)


def read_worksheet(worksheet: Any) -> Iterator[tuple[int, list[str]]]:
    # Some exporters declare wrong dimensions, which would cut rows off.
    worksheet.reset_dimensions()
    with refuse_damaged_workbook():
        for line, cells in enumerate(worksheet.iter_rows(max_row=LAST_WORKSHEET_ROW), start=1):
            if cells:
                yield line, [format_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]


@refuse_damaged_workbook()
def read_visible_worksheets(content: bytes) -> dict[str, Iterator[tuple[int, list[str]]]]:
    """Return a lazy iterator of (line, cells) for each worksheet title."""
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    return {
        worksheet.title: read_worksheet(worksheet)
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    }
