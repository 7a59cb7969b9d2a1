import asyncio

import pytest
from click.testing import CliRunner

from dev.server.databases import create_database_if_missing
from frontrack.cli import main
from frontrack.staff.models import StaffUser
from tests.accounts.steps import NEW_PASSWORD, get_user, list_entries


@pytest.fixture
def create_admin(database_url, session_factory):
    async def run_command(email="Rosa@Example.com", *options, password=NEW_PASSWORD, url=None):
        return await asyncio.to_thread(
            CliRunner().invoke,
            main,
            ["create-admin", "--name", "Rosa Delgado", "--email", email, *options],
            input=f"{password}\n",
            env={"DATABASE_URL": url or database_url, "SECRET_KEY": None, "PUBLIC_URL": None},
        )

    return run_command


async def get_landing_path(console, email):
    response = await console.submit("/admin/sign-in", {"email": email, "password": NEW_PASSWORD})
    return response.url.path


async def test_new_admin_opens_the_console(create_admin, anonymous_console):
    await create_admin()
    assert await get_landing_path(anonymous_console, "rosa@example.com") == "/admin/staff"


async def test_creation_is_audited_without_an_actor(create_admin, factory):
    await create_admin()
    (entry,) = await list_entries(factory, await get_user(factory))
    assert (entry.action, entry.actor_id) == ("admin_created", None)


async def test_short_password_is_refused(create_admin, factory):
    result = await create_admin(password="short")
    assert "password: String should have at least 10 characters" in result.output
    assert await factory.list_rows(StaffUser) == []


async def test_existing_account_is_left_unchanged(create_admin, factory, staff):
    assert (await create_admin(staff.email)).exit_code == 1
    assert not (await factory.reload(staff)).is_admin


async def test_reset_existing_recovers_an_admin(create_admin, anonymous_console, factory, admin):
    await factory.update(admin, active=False)
    await create_admin(admin.email, "--reset-existing")
    assert await get_landing_path(anonymous_console, admin.email) == "/admin/staff"


async def test_unmigrated_database_names_the_next_step(create_admin, unused_database_url):
    await create_database_if_missing(unused_database_url)
    assert "frontrack migrate" in (await create_admin(url=unused_database_url)).output
