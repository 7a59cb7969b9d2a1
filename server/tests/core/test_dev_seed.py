import click
import pytest

from dev.server.seed import claim_database, seed_database
from frontrack.members.models import Member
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


async def test_database_with_other_data_is_refused(database_url, club):
    with pytest.raises(click.ClickException, match="did not create"):
        await claim_database(database_url, "secret key")
