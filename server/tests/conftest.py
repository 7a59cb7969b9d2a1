"""Fixtures. Tests commit for real, so races and notifications behave as in production."""

import asyncio
import os
import secrets
from contextlib import aclosing
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text

from dev.server.databases import (
    create_database_if_missing,
    drop_database,
    execute_maintenance_statement,
    replace_database_name,
)
from dev.server.loopback_listener import LoopbackListener
from frontrack.app import create_app
from frontrack.auth.models import Audience
from frontrack.auth.passwords import password_context
from frontrack.console.cookies import SESSION_COOKIE
from frontrack.core.database import open_connection
from frontrack.core.migration import upgrade_database
from frontrack.core.notifications import CLUB_CHANNEL, ClubChange
from frontrack.core.settings import Settings
from frontrack.models import metadata
from tests.support.console import ConsoleClient
from tests.support.factory import Factory

POSTGRES_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://localhost/postgres")

# The replica role skips foreign keys and the append-only triggers.
DELETE_ALL_ROWS = text(
    "DO $$ BEGIN SET LOCAL session_replication_role = replica; "
    + " ".join(f"DELETE FROM {name};" for name in metadata.tables)
    + " END $$"
)

password_context.update(bcrypt_sha256__rounds=4)


def create_database_url():
    return replace_database_name(POSTGRES_URL, f"frontrack_test_{uuid4().hex[:12]}")


@pytest.fixture(scope="session")
async def database_url():
    url = create_database_url()
    await create_database_if_missing(url)
    await execute_maintenance_statement(url, "ALTER DATABASE %I SET synchronous_commit = off")
    await asyncio.to_thread(upgrade_database, url)
    yield url
    await drop_database(url)


@pytest.fixture
async def unused_database_url():
    """The URL of a database that does not exist yet, and is dropped after the test."""
    url = create_database_url()
    yield url
    await drop_database(url)


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(
        database_url=database_url,
        secret_key=secrets.token_hex(32),
        public_url="http://localhost",
        controller_networks="127.0.0.0/8",
    )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def session_factory(app):
    yield app.state.session_factory
    async with app.state.session_factory.begin() as session:
        await session.execute(DELETE_ALL_ROWS)


@pytest.fixture
def factory(session_factory, settings):
    return Factory(session_factory, settings)


@pytest.fixture
def transport(app, session_factory):
    """Each test has its own client address, so per-address rate limits start at zero."""
    address = ".".join(["127", *(str(byte) for byte in secrets.token_bytes(3))])
    return httpx.ASGITransport(app, client=(address, 50000))


@pytest.fixture
def anonymous(transport):
    return httpx.AsyncClient(transport=transport, base_url="http://localhost")


@pytest.fixture
def create_client(transport, factory):
    """Return a function that signs `user` in and returns their API client."""

    async def create(user):
        headers = {"Authorization": f"Bearer {await factory.create_token(user)}"}
        return httpx.AsyncClient(transport=transport, base_url="http://localhost", headers=headers)

    return create


@pytest.fixture
async def club(factory):
    return await factory.create_club(name="Riverside")


@pytest.fixture
async def other_club(factory):
    return await factory.create_club(name="Northgate", city="Denver", timezone="America/Denver")


@pytest.fixture
async def staff(factory, club):
    return await factory.create_user(name="Luis Ortega", clubs=[club])


@pytest.fixture
async def manager(factory, club):
    return await factory.create_user(name="Dana Reyes", role="manager", clubs=[club])


@pytest.fixture
async def admin(factory):
    return await factory.create_user(name="Morgan Ellis", is_admin=True, permissions=[])


@pytest.fixture
async def staff_client(create_client, staff):
    return await create_client(staff)


@pytest.fixture
async def manager_client(create_client, manager):
    return await create_client(manager)


@pytest.fixture
def anonymous_console(transport):
    return ConsoleClient(transport=transport, base_url="http://localhost")


@pytest.fixture
async def console(transport, factory, admin):
    cookies = {SESSION_COOKIE: await factory.create_token(admin, Audience.CONSOLE)}
    return ConsoleClient(transport=transport, base_url="http://localhost", cookies=cookies)


@pytest.fixture(scope="module")
async def server_url(app):
    """The address of `app`, served on the tests' event loop."""
    async with aclosing(LoopbackListener(app)) as listener:
        yield listener.url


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
