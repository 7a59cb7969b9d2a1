"""Reads .xlsx worksheets as rows of text.

calamine reads the values, about 20 times as fast as openpyxl. It does not report number formats,
so openpyxl reads the first rows of a workbook whose formats add leading zeros.
"""

import re
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime
from functools import partial
from io import BytesIO
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.utils import column_index_from_string
from python_calamine import CalamineSheet, CalamineWorkbook, CellError, SheetVisibleEnum

from frontrack.core.body_limit import MEGABYTE
from frontrack.member_import.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_ROW_COUNT,
    FileRefusedError,
    TooManyRowsError,
    UnreadableFileError,
)

# Member lists expand 5 to 20 times.
MAX_EXPANSION_RATIO = 50
MAX_EXPANDED_BYTES = 250 * MEGABYTE
# calamine allocates the whole rectangle that a worksheet's values span.
MAX_CELL_COUNT = 8_000_000
FILLED_CELL_REFERENCE = re.compile(rb'<c r="([A-Z]+)([0-9]+)"[^>/]*>')
ZERO_PADDING_FORMAT = re.compile(rb'formatCode="00+"')


@contextmanager
def refuse_damaged_workbook() -> Iterator[None]:
    """The readers raise many unrelated exception types for a damaged file."""
    try:
        yield
    except FileRefusedError:
        raise
    except Exception as error:
        raise UnreadableFileError from error


def read_chunks(archive: ZipFile, name: str) -> Iterator[bytes]:
    with archive.open(name) as part:
        yield from iter(partial(part.read, MEGABYTE), b"")


def count_spanned_cells(archive: ZipFile, name: str) -> int:
    width = height = 0
    for chunk in read_chunks(archive, name):
        if references := FILLED_CELL_REFERENCE.findall(chunk):
            columns = {letters for letters, _ in references}
            width = max(width, *(column_index_from_string(column.decode()) for column in columns))
            height = max(height, int(references[-1][1]))
    return width * height


def enforce_limits(archive: ZipFile, file_bytes: int) -> None:
    """Refuse an oversized workbook before any XML is parsed."""
    expanded_bytes = sum(entry.file_size for entry in archive.infolist())
    if expanded_bytes > min(file_bytes * MAX_EXPANSION_RATIO, MAX_EXPANDED_BYTES):
        raise FileRefusedError("This workbook is too large once unpacked. Save it as CSV.")
    for name in archive.namelist():
        row_count = sum(chunk.count(b"</row>") for chunk in read_chunks(archive, name))
        if row_count > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise TooManyRowsError
        if count_spanned_cells(archive, name) > MAX_CELL_COUNT:
            raise FileRefusedError(
                f"A sheet spans more than {MAX_CELL_COUNT:,} cells. "
                "Delete the values outside the member list, or save it as CSV."
            )


def find_padded_widths(content: bytes) -> dict[str, dict[int, int]]:
    """For each worksheet title, map the index of a column with a format like 00000 to its width."""
    return {
        worksheet.title: {
            index: len(cell.number_format)
            for cells in worksheet.iter_rows(max_row=2 * HEADER_SEARCH_ROW_COUNT)
            for index, cell in enumerate(cells)
            if re.fullmatch("00+", cell.number_format or "")
        }
        for worksheet in load_workbook(BytesIO(content), read_only=True).worksheets
    }


def format_cell(value: object, padded_width: int) -> str:
    match value:
        case str():
            return value
        case float() | int():
            # Spreadsheets show 15 significant digits, which hides binary rounding errors.
            return f"{value:.15g}".zfill(padded_width)
        case datetime():
            return str(value.date())
        case CellError():
            return value.value
        case _:
            return str(value)


def read_rows(sheet: CalamineSheet, widths: dict[int, int]) -> Iterator[tuple[int, list[str]]]:
    if sheet.start is None:
        return
    # The rows start at the first row, but their cells at the first column that has a value.
    first_index = sheet.start[1]
    rows: Iterator[Sequence[object]] = sheet.iter_rows(preserve_errors=True)
    for line, values in enumerate(rows, start=1):
        cells = [
            format_cell(value, widths.get(index, 0))
            for index, value in enumerate(values, start=first_index)
        ]
        yield line, [""] * first_index + cells


@refuse_damaged_workbook()
def read_worksheets(content: bytes) -> dict[str, tuple[Iterator[tuple[int, list[str]]], int]]:
    """Return the (line, cells) rows and the row count of each visible worksheet, by title."""
    archive = ZipFile(BytesIO(content))
    enforce_limits(archive, len(content))
    has_padding = any(
        ZERO_PADDING_FORMAT.search(archive.read(name))
        for name in archive.namelist()
        if name.endswith("styles.xml")
    )
    widths = find_padded_widths(content) if has_padding else {}
    workbook = CalamineWorkbook.from_filelike(BytesIO(content))
    sheets = [
        workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
        for metadata in workbook.sheets_metadata
        if metadata.visible == SheetVisibleEnum.Visible
    ]
    return {
        sheet.name: (read_rows(sheet, widths.get(sheet.name, {})), sheet.height) for sheet in sheets
    }
