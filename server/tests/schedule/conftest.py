import asyncio

import pytest

from frontrack.core.database import open_connection
from frontrack.core.notifications import CLUB_CHANNEL, ClubChange


@pytest.fixture
async def member(factory, club):
    return await factory.create_member(club)


@pytest.fixture
async def new_york_club(factory):
    return await factory.create_club(name="Hudson", city="New York", timezone="America/New_York")


@pytest.fixture
async def new_york_client(factory, create_client, new_york_club):
    return await create_client(await factory.create_user(clubs=[new_york_club]))


@pytest.fixture
async def collect_changes(database_url):
    """Return a function that returns the (topic, club id) pairs committed during the test."""
    changes = set()

    def add_change(_connection, _process_id, _channel, payload):
        change = ClubChange.model_validate_json(payload)
        changes.add((change.topic, change.club_id))

    async def collect():
        # Notifications arrive in commit order, so this one follows all the others.
        is_flushed = asyncio.Event()
        await connection.add_listener("flush", lambda *_: is_flushed.set())
        await connection.execute("NOTIFY flush")
        await is_flushed.wait()
        return changes

    connection = await open_connection(database_url)
    await connection.add_listener(CLUB_CHANNEL, add_change)
    yield collect
    await connection.close()
