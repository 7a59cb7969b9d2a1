"""How cells are read: spellings, questions and row errors."""

import csv
from datetime import date
from io import StringIO

import pytest

from frontrack.member_import.limits import FileRefusedError
from tests.member_import.support import get_counts, import_content, list_members, read_fixture


def build_file(heading, values):
    output = StringIO()
    rows = [(f"{index:04}", "Ana Silva", value) for index, value in enumerate(values)]
    csv.writer(output).writerows([("ID", "Name", heading), *rows])
    return output.getvalue()


async def read_values(factory, club, heading, values, attribute, **answers):
    report = await import_content(factory, club, build_file(heading, values), answers=answers)
    assert (report.errors, report.open_questions) == ([], [])
    return [getattr(member, attribute) for member in await list_members(factory)]


@pytest.mark.parametrize(
    "values",
    [
        ["2024-03-23", "2024/3/23", "20240323", "2024-03-23T23:30:00-06:00", "45374"],
        ["3/23/2024", "03-23-24", "3/23/2024 1:05 PM"],
        ["23.03.2024", "23/3/2024"],
        ["23-Mar-24", "March 23rd, 2024", "Sat, 23 March 2024", "2024 MAR 23"],
    ],
)
async def test_date_spellings(factory, club, values):
    dates = await read_values(factory, club, "Join Date", values, "join_date")

    assert set(dates) == {date(2024, 3, 23)}


@pytest.mark.parametrize(
    "values",
    [
        ["1234.5", "$1,234.50", "USD 1234.50", "1 234.50", "1'234.50", "1.2345E+03"],
        ["1234,50", "1.234,50 €", "1\u202f234,5", "EUR1234,50"],
    ],
)
async def test_amount_spellings(factory, club, values):
    assert set(await read_values(factory, club, "Balance", values, "balance_due_cents")) == {123450}


@pytest.mark.parametrize(
    ("expected", "values"),
    [
        ("active", ["Active", "CURRENT", "OK", "Pending Cancel"]),
        ("frozen", ["Frozen", "paused", "On-Hold"]),
        ("past_due", ["past_due", "Declined", "Overdue", "Alert"]),
        ("cancelled", ["Cancelled", "Canceled", "Terminated", "Expired", "Alumni"]),
    ],
)
async def test_status_spellings(factory, club, expected, values):
    assert set(await read_values(factory, club, "Status", values, "status")) == {expected}


async def test_non_members_are_skipped_without_being_checked(factory, club):
    content = "ID,Name,Status\n1,Al,Active\n,,Lead\n,B,Prospect\n1,C,Visitor\n,D,Non-member"

    assert get_counts(await import_content(factory, club, content)) == (1, 0, 0, 4)


@pytest.mark.parametrize(
    ("heading", "text", "expected"),
    [
        ("Name", "Ana de la Cruz", ("Ana", "de la Cruz")),
        ("Name", "de la Cruz, Ana María", ("Ana María", "de la Cruz")),
        ("Name", "Sam Reed, Jr.", ("Sam", "Reed Jr.")),
        ("Name", "Cher", ("Cher", "")),
        ("Name (last first)", "Chen Mei", ("Mei", "Chen")),
    ],
)
async def test_full_name_is_split(factory, club, heading, text, expected):
    await import_content(factory, club, f'ID,{heading}\n1,"{text}"')

    [member] = await list_members(factory)
    assert (member.first_name, member.last_name) == expected


@pytest.mark.parametrize(
    ("heading", "values", "attribute", "key", "answer", "expected"),
    [
        ("Joined", ["03/04/2024"], "join_date", "date-order:", "dmy", [date(2024, 4, 3)]),
        ("Joined", ["24-03-15"], "join_date", "date-order:", "ymd", [date(2024, 3, 15)]),
        ("Balance", ["1.234"], "balance_due_cents", "decimal-mark:", "comma", [123400]),
        ("Balance", ["-5", "7"], "balance_due_cents", "negative-balances:", "credit", [0, 700]),
        ("Balance", ["($5)", "7"], "balance_due_cents", "negative-balances:", "owed", [500, 0]),
        (
            "Status",
            ["Suspended", "SUSPENDED"],
            "status",
            "status:suspended",
            "frozen",
            ["frozen"] * 2,
        ),
        ("Status", ["", "Active"], "status", "status:", "skip", ["active"]),
    ],
)
async def test_ambiguity_is_asked_and_the_answer_applies(
    factory, club, heading, values, attribute, key, answer, expected
):
    report = await import_content(factory, club, build_file(heading, values))

    assert [question.key for question in report.open_questions] == [key]
    assert await list_members(factory) == []
    assert await read_values(factory, club, heading, values, attribute, **{key: answer}) == expected


async def test_questions_and_errors_are_reported_together(factory, club):
    report = await import_content(factory, club, read_fixture("ambiguous-values.csv"))

    assert {question.key for question in report.questions} == {"status:suspended", "date-order:"}
    assert [error[:2] for error in report.errors] == [(4, "A (Client ID)"), (5, "F (Join Date)")]
    assert await list_members(factory) == []


@pytest.mark.parametrize(
    ("heading", "values", "message"),
    [
        ("Joined", ["2024-02-30"], "isn’t a date"),
        ("Joined", ["1899-12-31"], "between 1950"),
        ("Joined", ["1/23/2024", "1/24/2024", "25/1/2024"], "order of the other dates"),
        ("Joined", ["1/1/" + "9" * 5000], "isn’t a date"),
        ("Balance", ["0.001"], "two decimal places"),
        ("Balance", ["1,23,4"], "isn’t an amount"),
        ("Balance", ["NaN"], "isn’t an amount"),
        ("Balance", ["TBD"], "isn’t an amount"),
        ("Balance", ["9" * 30], "more than 1,000,000"),
        ("Email", ["Yes"], "isn’t an email address"),
        ("Phone", ["3.12556E+09"], "shortened by a spreadsheet"),
        ("Phone", ["ask at desk"], "isn’t a phone number"),
        ("Plan", ["x" * 101], "longer than 100"),
        ("Status", [f"code {index}" for index in range(21)], "too many unknown statuses"),
    ],
)
async def test_invalid_cell_is_an_error_with_line_and_column(
    factory, club, heading, values, message
):
    [error] = (await import_content(factory, club, build_file(heading, values))).errors

    assert (error.line, error.column) == (len(values) + 1, f"C ({heading})")
    assert message in error.message


@pytest.mark.parametrize(
    ("row", "message"),
    [("2,,", "name is missing"), (",Bo,", "number is missing"), ("2,Bo,1,200", "more cells")],
)
async def test_malformed_row_is_an_error(factory, club, row, message):
    content = f'ID,Name,Balance\n1,"Al\nLee",0\n\n{row}'

    [error] = (await import_content(factory, club, content)).errors

    assert error.line == 5
    assert message in error.message


async def test_a_plan_for_every_row_is_refused(factory, club):
    content = build_file("Plan", [f"Plan {index}" for index in range(501)])

    with pytest.raises(FileRefusedError, match="more than 500 new plans"):
        await import_content(factory, club, content)
