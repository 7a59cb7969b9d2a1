import pytest


@pytest.fixture
async def member(factory, club):
    return await factory.create_member(club, email="marcus@example.com", balance_due_cents=2000)
