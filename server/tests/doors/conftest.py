from contextlib import aclosing

import pytest

from frontrack.doors import controller_monitor
from frontrack.doors.poller import Poller
from tests.doors.support import create_controller, create_door, serve_fake


@pytest.fixture
async def fake():
    return serve_fake("Main entrance", "Pool deck")


@pytest.fixture
def fake_door(fake):
    return fake.device.doors[0]


@pytest.fixture
async def controller(factory, club, fake):
    return await create_controller(factory, club)


@pytest.fixture
async def door(factory, controller):
    return await create_door(factory, controller)


@pytest.fixture
async def poller(session_factory, settings, monkeypatch):
    # A busy machine must not cause a missed poll.
    monkeypatch.setattr(controller_monitor, "DOOR_TIMEOUT_SECONDS", 10)
    async with aclosing(Poller(session_factory, settings)) as poller:
        yield poller
