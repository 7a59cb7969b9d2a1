"""What importing does to members that already exist."""

import asyncio
from datetime import timedelta

import pytest

from frontrack.core.clock import get_now
from frontrack.member_import import importer
from frontrack.members.models import Member, Plan
from tests.member_import.support import (
    CANONICAL_MEMBERS,
    CANONICAL_TEXT,
    get_counts,
    import_content,
    list_members,
    read_fixture,
)
from tests.schedule.rows import create_attendee, create_booking, create_item

PAID_UP_TEXT = CANONICAL_TEXT.replace("Past due", "Active").replace("20.00", "0")
UNNUMBERED_TEXT = "Name,Email,Phone\nAna Díaz,a@example.com,312-555-0142\nBo Díaz,a@example.com,\n"


@pytest.fixture
async def imported(factory, club):
    await import_content(factory, club, CANONICAL_TEXT)


async def test_dry_run_counts_and_writes_nothing(factory, club):
    report = await import_content(factory, club, CANONICAL_TEXT, dry_run=True)

    assert get_counts(report) == (4, 0, 0, 0)
    assert await list_members(factory) == await factory.list_rows(Plan) == []


async def test_importing_again_changes_nothing(factory, club, imported):
    report = await import_content(factory, club, read_fixture("vendor-report.csv"))

    assert get_counts(report) == (0, 0, 4, 0)
    assert await list_members(factory) == CANONICAL_MEMBERS


async def test_simultaneous_imports_create_no_duplicates(factory, club):
    await asyncio.gather(*(import_content(factory, club, UNNUMBERED_TEXT) for _ in range(3)))

    assert len(await list_members(factory)) == 2


async def test_numbers_match_only_within_the_club(factory, other_club, imported):
    assert get_counts(await import_content(factory, other_club, CANONICAL_TEXT)) == (4, 0, 0, 0)


async def test_changes_are_listed_and_written(factory, club, imported, monkeypatch):
    monkeypatch.setattr(importer, "BATCH_ROW_COUNT", 2)
    content = CANONICAL_TEXT.replace("family@example.com", "").replace("Student", "")

    report = await import_content(factory, club, content)

    assert [(change.line, change.old_value, change.new_value) for change in report.changes] == [
        (3, "family@example.com", ""),
        (4, "family@example.com", ""),
        (5, "Student", ""),
    ]
    members = await list_members(factory)
    assert [member.email for member in members] == ["jose@example.com", "", "", ""]
    assert members[3].plan is None


async def test_status_and_balance_are_kept(factory, club, imported):
    report = await import_content(factory, club, PAID_UP_TEXT)

    assert report.kept_account_count == 1
    assert await list_members(factory) == CANONICAL_MEMBERS


async def test_status_and_balance_are_overwritten_on_request(factory, club, imported):
    await import_content(factory, club, PAID_UP_TEXT, overwrite_status_and_balance=True)

    member = (await list_members(factory))[0]
    assert (member.status, member.balance_due_cents) == ("active", 0)


async def test_overwriting_with_cancelled_cancels_reservations(factory, club):
    tomorrow = get_now() + timedelta(days=1)
    members = [await factory.create_member(club, member_number=number) for number in "12"]
    booking = await create_booking(factory, club, members[0], tomorrow)
    attendee = await create_attendee(
        factory, await create_item(factory, club, tomorrow), members[1]
    )
    content = "ID,Status\n1,Expired\n2,Expired"

    await import_content(factory, club, content, overwrite_status_and_balance=True)

    assert (await factory.reload(booking)).status == "cancelled"
    assert await factory.reload(attendee) is None


async def test_absent_column_changes_nothing(factory, club, imported):
    content = "Member No.,Balance\n00123,5"

    await import_content(factory, club, content, overwrite_status_and_balance=True)

    assert await list_members(factory) == [
        (*CANONICAL_MEMBERS[0][:-1], 500),
        *CANONICAL_MEMBERS[1:],
    ]


@pytest.mark.parametrize(
    ("content", "message"),
    [("ID,Balance\n999,5", "needs a full name"), ("ID,Name\n123,Jose Diaz", "Check the zeros")],
)
async def test_unknown_number_is_an_error(factory, club, imported, content, message):
    [error] = (await import_content(factory, club, content)).errors

    assert message in error.message


async def test_full_name_keeps_the_stored_split(factory, club):
    await factory.create_member(club, member_number="1", first_name="Mary Ann", last_name="Lee")

    assert get_counts(await import_content(factory, club, "ID,Name\n1,Mary Ann Lee")) == (
        0,
        0,
        1,
        0,
    )


async def test_plan_names_ignore_case_and_typography(factory, club):
    await factory.add(Plan(name="Off-Peak"))

    await import_content(factory, club, "Name,Plan\nAl,OFF–PEAK\nBo,Gold\nCy,gold")

    assert [member.plan for member in await list_members(factory)] == ["Off-Peak", "Gold", "Gold"]


async def test_rows_without_numbers_match_on_name_email_and_phone(factory, club):
    await import_content(factory, club, UNNUMBERED_TEXT)
    content = UNNUMBERED_TEXT.replace("312-555-0142", "+1 312 555 0142") + "Bo Díaz,b@example.com,"

    report = await import_content(factory, club, content)

    assert get_counts(report) == (1, 1, 1, 0)
    numbers = [member.member_number for member in await list_members(factory)]
    assert numbers == ["FT00001", "FT00002", "FT00003"]


async def test_repeated_row_without_a_number_is_an_error(factory, club):
    [error] = (
        await import_content(factory, club, UNNUMBERED_TEXT + "BO DIAZ,A@example.com,")
    ).errors

    assert (error.line, error.message) == (4, "Line 3 has the same name, email and phone.")


async def test_row_that_matches_two_members_is_an_error(factory, club):
    for _ in range(2):
        await factory.create_member(club, first_name="Al", last_name="Lee")

    [error] = (await import_content(factory, club, "Name\nAl Lee")).errors

    assert error.message.startswith("2 members match")
    assert len(await factory.list_rows(Member)) == 2
