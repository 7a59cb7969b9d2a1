"""What an admin's change does to open apps and to assigned tours."""

import asyncio
from datetime import timedelta

import pytest

from frontrack.core.clock import get_now
from frontrack.core.database import open_connection
from frontrack.core.notifications import ACCOUNT_CHANNEL
from tests.accounts.steps import edit_account, run_action
from tests.support.sockets import RECEIVE_TIMEOUT_SECONDS
from tests.tours.support import create_tour


@pytest.fixture
async def receive_changed_id(database_url):
    """Return a function that waits for the id of the next account whose sockets must close."""
    payloads = asyncio.Queue()
    connection = await open_connection(database_url)
    await connection.add_listener(ACCOUNT_CHANNEL, lambda *args: payloads.put_nowait(args[-1]))
    yield lambda: asyncio.wait_for(payloads.get(), RECEIVE_TIMEOUT_SECONDS)
    await connection.close()


@pytest.mark.parametrize("action", ["deactivate", "end-sessions"])
async def test_revocation_is_published(console, staff, receive_changed_id, action):
    await run_action(console, staff, action)
    assert await receive_changed_id() == str(staff.id)


@pytest.mark.parametrize("changes", [{"permissions": []}, {"club_ids": []}, {"role": "manager"}])
async def test_edit_is_published(console, staff, receive_changed_id, changes):
    await edit_account(console, staff, **changes)
    assert await receive_changed_id() == str(staff.id)


async def test_club_edit_is_published_for_its_staff(console, club, staff, receive_changed_id):
    values = {"name": club.name, "city": club.city, "timezone": "America/Denver"}
    await console.submit(f"/admin/clubs/{club.id}", values)
    assert await receive_changed_id() == str(staff.id)


@pytest.fixture
async def assignee(factory, club, other_club):
    return await factory.create_user(clubs=[club, other_club])


@pytest.fixture
async def list_assignee_ids(factory, assignee, club, other_club):
    """Assign a future tour at each club, and return a function that reads their assignees."""
    values = {"starts_at": get_now() + timedelta(days=1), "assigned_staff_id": assignee.id}
    tours = [await create_tour(factory, tour_club, **values) for tour_club in (club, other_club)]

    async def list_ids():
        return [(await factory.reload(tour)).assigned_staff_id for tour in tours]

    return list_ids


async def test_deactivation_unassigns_tours_at_every_club(console, assignee, list_assignee_ids):
    await run_action(console, assignee, "deactivate")
    assert await list_assignee_ids() == [None, None]


async def test_leaving_a_club_unassigns_only_its_tours(console, assignee, club, list_assignee_ids):
    await edit_account(console, assignee, club_ids=[club.id])
    assert await list_assignee_ids() == [assignee.id, None]


async def test_losing_tours_view_unassigns_tours(console, assignee, list_assignee_ids):
    await edit_account(console, assignee, permissions=["schedule.view"])
    assert await list_assignee_ids() == [None, None]


async def test_other_edit_keeps_tours(console, assignee, list_assignee_ids):
    await edit_account(console, assignee, permissions=["tours.view"])
    assert await list_assignee_ids() == [assignee.id, assignee.id]
