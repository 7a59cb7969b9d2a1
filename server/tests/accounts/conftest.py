import pytest


@pytest.fixture
async def applicant(factory):
    """An account in the approval queue."""
    return await factory.create_user(name="Sam Whitfield", approved=False, permissions=[])


@pytest.fixture
async def invitee(factory, club):
    return await factory.create_user(name="Kim Novak", password_hash=None, clubs=[club])
