import asyncio
import shlex

import pytest
from click.testing import CliRunner

from frontrack.cli import main
from frontrack.member_import.models import MemberImport
from tests.member_import.support import CANONICAL_MEMBERS, CANONICAL_TEXT, list_members

AMBIGUOUS_TEXT = "Name,Status,Joined,Balance\nAl Lee,Suspended,03/04/2024,-1.234"
TWO_PHONES_TEXT = "Name,Home Phone,Cell Phone\nAl Lee,111,222"


@pytest.fixture
def run_command(database_url, club, tmp_path):
    async def run(content, options=""):
        path = tmp_path / "members.csv"
        path.write_text(content, encoding="utf-8")
        arguments = ["import-members", str(path), "--club", "riverside", *shlex.split(options)]
        runner = CliRunner(env={"DATABASE_URL": database_url}, catch_exceptions=False)
        return await asyncio.to_thread(runner.invoke, main, arguments)

    return run


async def test_import_prints_the_counts_and_enters_the_history(run_command, factory):
    result = await run_command(CANONICAL_TEXT)

    assert result.exit_code == 0
    assert "4 new, 0 changed, 0 unchanged, 0 skipped" in result.output
    assert await list_members(factory) == CANONICAL_MEMBERS
    assert [row.status for row in await factory.list_rows(MemberImport)] == ["done"]


async def test_dry_run_writes_nothing(run_command, factory):
    result = await run_command(CANONICAL_TEXT, "--dry-run")

    assert (result.exit_code, "4 new" in result.output) == (0, True)
    assert await list_members(factory) == await factory.list_rows(MemberImport) == []


@pytest.mark.parametrize(
    ("content", "options", "expected"),
    [
        (AMBIGUOUS_TEXT, "", '--status "suspended=active|'),
        (AMBIGUOUS_TEXT, "", "--date-order mdy|dmy"),
        (AMBIGUOUS_TEXT, "", "--decimal-mark point|comma"),
        (AMBIGUOUS_TEXT, "", "--negative-balances credit|owed"),
        (AMBIGUOUS_TEXT, "--status Suspended=late", "TEXT=STATUS"),
        (TWO_PHONES_TEXT, "", "--column phone=COLUMN"),
        (TWO_PHONES_TEXT, "--column phone=Fax", "heading or letter"),
        (TWO_PHONES_TEXT, "--column fax=B", "FIELD=COLUMN"),
        ("Nombre,Apellido\nAl,Lee", "", "--column member_number=COLUMN"),
        ("Name,Email\nAl,no", "", "Line 2, column B (Email)"),
        (CANONICAL_TEXT, "--club Lakeside", "Clubs: Riverside"),
        ("", "", "This file is empty"),
    ],
)
async def test_refusal_exits_non_zero_and_names_the_fix(
    run_command, factory, content, options, expected
):
    result = await run_command(content, options)

    assert result.exit_code != 0
    assert expected in result.stderr
    assert await list_members(factory) == []


async def test_options_answer_the_questions(run_command, factory):
    await run_command(
        AMBIGUOUS_TEXT,
        "--status Suspended=past_due --date-order dmy --decimal-mark comma "
        "--negative-balances owed",
    )

    [member] = await list_members(factory)
    assert (member.status, member.join_date.month, member.balance_due_cents) == (
        "past_due",
        4,
        123400,
    )


@pytest.mark.parametrize(("column", "expected"), [("'cell phone'", "222"), ("B", "111"), ("", "")])
async def test_column_option_chooses_the_column(run_command, factory, column, expected):
    await run_command(TWO_PHONES_TEXT, f"--column phone={column}")

    assert [member.phone for member in await list_members(factory)] == [expected]
