import pytest


@pytest.fixture
async def member(factory, club):
    return await factory.create_member(club)


@pytest.fixture
async def new_york_club(factory):
    return await factory.create_club(name="Hudson", city="New York", timezone="America/New_York")


@pytest.fixture
async def new_york_client(factory, create_client, new_york_club):
    return await create_client(await factory.create_user(clubs=[new_york_club]))
