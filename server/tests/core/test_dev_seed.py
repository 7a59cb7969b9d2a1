import click
import pytest

from dev.server.seed import claim_database, seed_database
from frontrack.members.models import Member
from frontrack.notes.models import MemberNote
from frontrack.staff.models import StaffUser


async def test_second_run_keeps_edited_rows(factory, session_factory):
    await seed_database(session_factory)
    [user] = await factory.list_rows(StaffUser, StaffUser.email == "staff@example.com")
    await factory.update(user, name="Luis O.")
    await seed_database(session_factory)
    assert (await factory.reload(user)).name == "Luis O."


async def test_second_run_adds_no_duplicates(factory, session_factory):
    await seed_database(session_factory)
    member_count = len(await factory.list_rows(Member))
    await seed_database(session_factory)
    assert len(await factory.list_rows(Member)) == member_count


async def test_id_of_a_seeded_row_is_a_conflict(factory, session_factory, create_client):
    await seed_database(session_factory)
    [user] = await factory.list_rows(StaffUser, StaffUser.email == "operator@example.com")
    note, *_ = await factory.list_rows(MemberNote)
    client = await create_client(user)
    body = {"id": str(note.id), "body": "Asked about lockers"}
    response = await client.post(f"/members/{note.member_id}/notes", json=body)
    assert response.json()["code"] == "id_conflict"


async def test_database_with_other_data_is_refused(database_url, club):
    with pytest.raises(click.ClickException, match="did not create"):
        await claim_database(database_url, "secret key")
