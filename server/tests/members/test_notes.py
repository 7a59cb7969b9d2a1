import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from frontrack.audit.models import AuditEntry
from frontrack.core.clock import get_now
from frontrack.core.pagination import PAGE_SIZE
from frontrack.notes.models import MemberNote
from tests.members.rows import create_note, get_profile
from tests.support.api import get_error


async def post_note(client, member, **fields):
    body = {"category": "billing", "body": "Card expired"} | fields
    return await client.post(f"/members/{member.id}/notes", json=body)


@pytest.fixture
async def note(factory, member, staff):
    return await create_note(factory, member, staff, created_at=get_now() - timedelta(hours=23))


@pytest.fixture
async def expired_note(factory, member, staff):
    return await create_note(factory, member, staff, created_at=get_now() - timedelta(hours=25))


async def test_new_note_is_first_on_the_profile_with_its_author(staff_client, member, note):
    await post_note(staff_client, member, body="  Card expired ")
    first_note = (await get_profile(staff_client, member))["notes"][0]
    assert (first_note["body"], first_note["authorName"]) == ("Card expired", "Luis Ortega")


@pytest.mark.parametrize("body", ["a", "💪" * 1000], ids=["1", "1000"])
async def test_body_at_a_length_limit_is_accepted(staff_client, member, body):
    assert (await post_note(staff_client, member, body=body)).status_code == 201


@pytest.mark.parametrize("body", [" \n ", "a" * 1001, "a\x00"], ids=["blank", "1001", "nul"])
async def test_invalid_body_is_refused(staff_client, member, body):
    assert "body" in (await post_note(staff_client, member, body=body)).json()["fieldErrors"]


async def test_concurrent_requests_with_one_id_create_one_note(factory, staff_client, member):
    note_id = str(uuid4())
    first, second = await asyncio.gather(
        post_note(staff_client, member, id=note_id), post_note(staff_client, member, id=note_id)
    )
    assert first.json() == second.json()
    assert len(await factory.list_rows(MemberNote)) == 1


async def test_id_reused_with_another_body_is_a_conflict(staff_client, member):
    note_id = str(uuid4())
    await post_note(staff_client, member, id=note_id)
    response = await post_note(staff_client, member, id=note_id, body="Other text")
    assert get_error(response) == (409, "id_conflict")


async def test_author_edit_marks_the_note_as_edited(staff_client, note):
    edited = (await staff_client.patch(f"/notes/{note.id}", json={"body": "Towels"})).json()
    assert (edited["body"], edited["category"]) == ("Towels", "general")
    assert edited["editedAt"] is not None


async def test_edit_without_a_change_is_not_marked(staff_client, note):
    response = await staff_client.patch(f"/notes/{note.id}", json={"body": note.body})
    assert response.json()["editedAt"] is None


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_author_is_refused_after_24_hours(staff_client, expired_note, method):
    response = await staff_client.request(method, f"/notes/{expired_note.id}", json={"body": "x"})
    assert get_error(response) == (409, "edit_window_expired")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_colleague_is_refused(factory, create_client, club, note, method):
    client = await create_client(await factory.create_user(clubs=[club]))
    response = await client.request(method, f"/notes/{note.id}", json={"body": "x"})
    assert response.status_code == 403


async def test_manager_cannot_edit_the_note_of_another_author(manager_client, note):
    assert (await manager_client.patch(f"/notes/{note.id}", json={"body": "x"})).status_code == 403


async def test_manager_soft_deletes_any_note(factory, manager_client, expired_note):
    await manager_client.delete(f"/notes/{expired_note.id}")
    assert (await factory.reload(expired_note)).deleted_at is not None


async def test_deleted_note_leaves_the_profile(staff_client, member, note):
    await staff_client.delete(f"/notes/{note.id}")
    profile = await get_profile(staff_client, member)
    assert (profile["notes"], profile["noteCount"]) == ([], 0)


async def test_deleted_note_cannot_be_edited(staff_client, note):
    await staff_client.delete(f"/notes/{note.id}")
    assert (await staff_client.patch(f"/notes/{note.id}", json={"body": "x"})).status_code == 404


async def list_capabilities(client, member):
    notes = (await get_profile(client, member))["notes"]
    return [(note["canEdit"], note["canDelete"]) for note in notes]


async def test_author_capabilities_follow_the_edit_window(staff_client, member, note, expired_note):
    assert await list_capabilities(staff_client, member) == [(True, True), (False, False)]


async def test_manager_is_offered_deletion_only(manager_client, member, note):
    assert await list_capabilities(manager_client, member) == [(False, True)]


async def test_author_without_notes_write_is_offered_nothing(
    factory, staff, staff_client, member, note
):
    await factory.update(staff, permissions=["members.view"])
    assert await list_capabilities(staff_client, member) == [(False, False)]


async def test_every_change_is_audited(factory, staff_client, member):
    url = f"/notes/{(await post_note(staff_client, member)).json()['id']}"
    await staff_client.patch(url, json={"body": "Card replaced"})
    await staff_client.delete(url)
    entries = await factory.list_rows(AuditEntry, order_by=AuditEntry.occurred_at)
    assert [(entry.action, entry.old_values.get("note")) for entry in entries] == [
        ("note_added", None),
        ("note_edited", "Card expired"),
        ("note_deleted", "Card replaced"),
    ]


async def test_pages_hold_each_note_once_when_times_are_equal(factory, staff, staff_client, member):
    now = get_now()
    notes = [
        await create_note(factory, member, staff, created_at=now) for _ in range(PAGE_SIZE + 1)
    ]
    url = f"/members/{member.id}/notes"
    first = (await staff_client.get(url)).json()
    second = (await staff_client.get(url, params={"cursor": first["nextCursor"]})).json()
    listed_ids = [item["id"] for item in first["items"] + second["items"]]
    assert listed_ids == sorted((str(note.id) for note in notes), reverse=True)
