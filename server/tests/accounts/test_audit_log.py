from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError

from frontrack.audit.models import AuditEntry
from frontrack.core.pagination import PAGE_SIZE
from tests.support.console import get_text, parse_html

MIDNIGHT = datetime(2026, 3, 10, tzinfo=UTC)


async def create_entry(factory, subject_name="Luis", **values):
    defaults = {
        "subject_type": "staff",
        "subject_id": uuid4(),
        "action": "updated",
        "old_values": {},
        "new_values": {},
    }
    return await factory.add(AuditEntry(subject_name=subject_name, **defaults | values))


async def list_subjects(console, query=""):
    page = parse_html(await console.get(f"/admin/audit{query}"))
    return [link.text for link in page.select("tbody a")]


@pytest.mark.parametrize(
    ("old_value", "new_value", "expected_text"),
    [
        ("staff", "manager", "staff → manager"),
        (False, True, "no → yes"),
        (0, None, "0 → none"),
        (["a", "b"], ["b", "c"], "removed a ; added c"),
    ],
)
async def test_change_shows_both_values(console, factory, old_value, new_value, expected_text):
    await create_entry(factory, old_values={"key": old_value}, new_values={"key": new_value})
    assert expected_text in get_text(await console.get("/admin/audit"))


async def test_type_filter(console, factory):
    await create_entry(factory)
    await create_entry(factory, "Riverside", subject_type="club")
    assert await list_subjects(console, "?subject_type=club") == ["Riverside"]


async def test_actor_filter(console, factory, admin):
    await create_entry(factory)
    await create_entry(factory, "Dana", actor_id=admin.id)
    assert await list_subjects(console, f"?actor_id={admin.id}") == ["Dana"]


async def test_subject_filter(console, factory):
    await create_entry(factory)
    entry = await create_entry(factory, "Dana")
    assert await list_subjects(console, f"?subject_id={entry.subject_id}") == ["Dana"]


async def test_date_range_includes_its_whole_last_day(console, factory):
    for hours in (-1, 0, 23, 24):
        await create_entry(factory, f"{hours} h", occurred_at=MIDNIGHT + timedelta(hours=hours))
    query = "?start_date=2026-03-10&end_date=2026-03-10"
    assert await list_subjects(console, query) == ["23 h", "0 h"]


async def test_next_page_holds_the_oldest_entry(console, factory):
    for index in range(PAGE_SIZE + 1):
        await create_entry(factory, str(index), occurred_at=MIDNIGHT + timedelta(seconds=index))
    page = parse_html(await console.get("/admin/audit"))
    assert await list_subjects(console, page.select_one("[aria-label=Pages] a")["href"]) == ["0"]


@pytest.mark.parametrize("statement", [update(AuditEntry).values(action="x"), delete(AuditEntry)])
async def test_entries_are_append_only(factory, session_factory, statement):
    await create_entry(factory)
    async with session_factory() as session:
        with pytest.raises(DBAPIError, match="append-only"):
            await session.execute(statement)
