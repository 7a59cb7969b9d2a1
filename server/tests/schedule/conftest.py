import pytest


@pytest.fixture
async def member(factory, club):
    return await factory.create_member(club)
