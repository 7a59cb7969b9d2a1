import csv
from datetime import datetime
from io import StringIO

import pytest

from frontrack.audit.models import AuditEntry
from frontrack.doors.administration import export
from tests.doors.support import create_door, create_event
from tests.support.console import get_field_error

NOON = datetime.fromisoformat("2026-01-12T18:00Z")


@pytest.fixture
def request_export(console, club):
    defaults = {"scope_id": str(club.id), "first_date": "2026-01-12", "last_date": "2026-01-12"}
    return lambda **values: console.submit("/admin/doors/export", defaults | values)


def parse_rows(response):
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"))))


async def test_row_has_the_local_time_and_the_member_number(factory, club, door, request_export):
    member = await factory.create_member(club, member_number="A42")
    await create_event(
        factory, door, occurred_at=NOON, actor_label="José, Jr.", member_id=member.id
    )
    assert parse_rows(await request_export()) == [
        {
            "Time": "2026-01-12 12:00:00-06:00",
            "Club": "Riverside",
            "Door": "Main entrance",
            "Kind": "member_entry",
            "Result": "granted",
            "Person": "José, Jr.",
            "Member number": "A42",
            "Mode": "",
            "Detail": "",
        }
    ]


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
async def test_name_that_looks_like_a_formula_stays_text(factory, controller, request_export, name):
    door = await create_door(factory, controller, name)
    await create_event(factory, door, occurred_at=NOON, actor_label=name)
    [row] = parse_rows(await request_export())
    assert (row["Person"], row["Door"]) == (f"'{name}", f"'{name}")


async def test_dates_are_inclusive_local_dates(factory, door, request_export):
    for instant in ("12T05:59Z", "12T06:00Z", "14T05:59Z", "14T06:00Z"):
        await create_event(factory, door, occurred_at=datetime.fromisoformat(f"2026-01-{instant}"))
    rows = parse_rows(await request_export(last_date="2026-01-13"))
    assert [row["Time"][:16] for row in rows] == ["2026-01-12 00:00", "2026-01-13 23:59"]


async def test_one_door_can_be_exported(factory, controller, door, request_export):
    await create_event(factory, door, occurred_at=NOON)
    other_door = await create_door(factory, controller, "Pool deck")
    await create_event(factory, other_door, occurred_at=NOON)
    rows = parse_rows(await request_export(scope_id=str(door.id)))
    assert [row["Door"] for row in rows] == ["Main entrance"]


async def test_export_is_audited(factory, door, request_export):
    await request_export()
    [entry] = await factory.list_rows(AuditEntry)
    assert (entry.action, entry.actor_name) == ("door_events_exported", "Morgan Ellis")


async def test_reversed_dates_are_refused(door, request_export):
    assert get_field_error(await request_export(last_date="2026-01-11"), "last_date")


async def test_range_over_the_limit_is_refused(factory, door, request_export, monkeypatch):
    monkeypatch.setattr(export, "MAX_EXPORTED_EVENTS", 1)
    await create_event(factory, door, occurred_at=NOON)
    await create_event(factory, door, occurred_at=NOON)
    assert "Choose fewer days" in get_field_error(await request_export(), "last_date")
