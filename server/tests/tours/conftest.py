import pytest
import time_machine

from tests.tours.support import NOW, create_tour


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
async def tour(factory, club):
    """Scheduled for now."""
    return await create_tour(factory, club)


@pytest.fixture
async def colleague(factory, club):
    return await factory.create_user(name="Kim Novak", clubs=[club])


@pytest.fixture
async def colleague_client(create_client, colleague):
    return await create_client(colleague)
