"""The dev server's fake controllers and door seed."""

import pytest
from fastapi import FastAPI

from dev.server.door_simulation import run_door_simulation
from dev.server.seed.accounts import seed_accounts
from dev.server.seed.doors import get_door_id
from dev.server.seed.members import seed_members
from frontrack.doors.models import AccessEvent, Door
from tests.doors.support import request_mode, request_unlock


@pytest.fixture
async def accounts(session_factory):
    async with session_factory.begin() as session:
        accounts = await seed_accounts(session)
        await seed_members(session, accounts)
    return accounts


async def test_restart_keeps_a_changed_mode_and_repeats_no_event(
    app, factory, create_client, accounts
):
    client = await create_client(accounts.users["manager"])
    dev_app = FastAPI()
    dev_app.state = app.state
    async with run_door_simulation(dev_app, is_seeded=True):
        [door] = await factory.list_rows(Door, Door.id == get_door_id("Riverside", "Main entrance"))
        await request_mode(client, door, "unlocked")
    event_count = len(await factory.list_rows(AccessEvent, AccessEvent.door_id == door.id))
    async with run_door_simulation(dev_app, is_seeded=True):
        assert (await request_unlock(client, door)).json()["alreadyUnlocked"]
    assert (
        len(await factory.list_rows(AccessEvent, AccessEvent.door_id == door.id)) == event_count + 1
    )
