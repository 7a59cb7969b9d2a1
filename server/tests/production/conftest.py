import os

import pytest


@pytest.fixture(scope="session")
def environment(settings):
    """The variables with which a `frontrack` process shares the tests' database and tokens."""
    return {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
    }
