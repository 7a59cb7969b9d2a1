"""File shapes that give the same members, and files that are refused."""

from datetime import datetime
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl.chart import BarChart

from frontrack.member_import import table, workbook
from frontrack.member_import.limits import MAX_FILE_BYTES, FileRefusedError, TooManyRowsError
from frontrack.member_import.table import open_table
from tests.member_import.support import (
    CANONICAL_MEMBERS,
    CANONICAL_TEXT,
    build_workbook,
    get_canonical_rows,
    import_content,
    list_members,
    read_fixture,
    save_workbook,
)

HEADER_LINE = CANONICAL_TEXT.splitlines()[0]
EQUIVALENT_FILES = {
    "canonical": read_fixture("canonical.csv"),
    "excel-european": read_fixture("excel-european.csv"),
    "vendor-report": read_fixture("vendor-report.csv"),
    "utf-16 with tabs": CANONICAL_TEXT.replace(",", "\t").encode("utf-16"),
    "pipes and carriage returns": CANONICAL_TEXT.replace(",", "|").replace("\n", "\r"),
    "padded cells": CANONICAL_TEXT.replace(",", " ,\u00a0"),
    "titles": f"sep=,\nMembers, by name\nStatus:,All\n\n{CANONICAL_TEXT}",
    "repeated header": CANONICAL_TEXT.replace("00125", f"{HEADER_LINE}\n00125"),
    "total row": CANONICAL_TEXT + "Total,,,,,,,,1254.50\n",
    "ruled line": CANONICAL_TEXT.replace("00123", "-----,-----,=====\n00123"),
    "accounting zero": CANONICAL_TEXT.replace(",0.00", ",$ -"),
    "decomposed accents": CANONICAL_TEXT.replace("é", "e\u0301"),
    "numbers as formulas": CANONICAL_TEXT.replace("00123", '="00123"'),
    "placeholders": CANONICAL_TEXT.replace("Chen,,", "Chen,N/A,"),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
async def test_file_gives_the_canonical_members(factory, club, name):
    await import_content(factory, club, EQUIVALENT_FILES[name])

    assert await list_members(factory) == CANONICAL_MEMBERS


async def test_workbook_with_typed_cells_gives_the_canonical_members(factory, club):
    header, *rows = get_canonical_rows()
    typed_rows = [
        [int(row[0]), *row[1:7], datetime.fromisoformat(row[7]), float(row[8]) + 0.1 - 0.1]
        for row in rows
    ]
    typed_rows[3][4] = 3125550145
    typed_rows[1].append("A note beside the table")
    source = build_workbook([["Member list"], [], header, *typed_rows])
    for cell in source.active["A"]:
        cell.number_format = "00000"
    source.create_chartsheet("Chart").add_chart(BarChart())
    source.create_sheet("Cover", 0).append(["Exported for Riverside"])

    await import_content(factory, club, save_workbook(source))

    assert await list_members(factory) == CANONICAL_MEMBERS


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_short_file_with_symbols_is_decoded(encoding):
    content = "First,Last,Balance\nJosé,Peña,€20\n".encode(encoding)

    assert list(open_table(content).rows) == [(2, ["José", "Peña", "€20"])]


def build_archive(entries):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, content in entries.items():
            archive.writestr(name, content)
    return output.getvalue()


def test_workbook_keeps_its_lines_columns_and_error_cells():
    source = build_workbook([[], [None, "Name", "Balance"], [], [None, "Al", "#DIV/0!"]])

    assert list(open_table(save_workbook(source)).rows) == [(4, ["", "Al", "#DIV/0!"])]


def build_sparse_workbook():
    source = build_workbook(get_canonical_rows())
    source.active["ZZ100000"] = "stray"
    return save_workbook(source)


def build_workbook_with_two_lists():
    source = build_workbook(get_canonical_rows())
    source.copy_worksheet(source.active)
    return save_workbook(source)


@pytest.mark.parametrize(
    ("build_content", "message"),
    [
        (lambda: b"", "is empty"),
        (lambda: save_workbook(build_workbook([])), "is empty"),
        (HEADER_LINE.encode, "no members below"),
        (lambda: CANONICAL_TEXT.removeprefix(HEADER_LINE).encode(), "no header"),
        (lambda: CANONICAL_TEXT.replace("Pat", '"Pat').encode(), "Line 3 has a quotation mark"),
        (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(501), "can’t be read"),
        (lambda: build_archive({"letter.txt": "text"}), "can’t be read"),
        (lambda: save_workbook(build_workbook(get_canonical_rows()))[:900], "can’t be read"),
        (lambda: build_archive({"xl/sharedStrings.xml": bytes(10**7)}), "too large once unpacked"),
        (build_sparse_workbook, "spans more than"),
        (build_workbook_with_two_lists, "Several sheets"),
        (lambda: bytes(MAX_FILE_BYTES + 1), "larger than 20 MB"),
        (lambda: b"Name\n" + b"Al\n" * 200_100, "more than 200,000 rows"),
        (lambda: b"Name" + b",x" * 500 + b"\nAl", "more than 500 columns"),
    ],
)
def test_unusable_file_is_refused_when_opened(build_content, message):
    with pytest.raises(FileRefusedError, match=message):
        open_table(build_content())


def test_long_workbook_is_refused_before_it_is_parsed(monkeypatch):
    monkeypatch.setattr(workbook, "MAX_ROW_COUNT", 10)

    with pytest.raises(TooManyRowsError):
        open_table(save_workbook(build_workbook([["Name"]] + [["Al"]] * 100)))


def test_row_limit_is_exact(monkeypatch):
    monkeypatch.setattr(table, "MAX_ROW_COUNT", 2)

    assert len(list(open_table(b"Title\nName\nAl\n\nBo\n").rows)) == 2
    with pytest.raises(TooManyRowsError):
        list(open_table(b"Name\nAl\nBo\nCy\n").rows)
