"""Sample data, dated from today. Each step adds only what is missing and changes nothing."""

import click
from sqlalchemy import literal, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.accounts import seed_accounts
from dev.server.seed.member_history import seed_member_history
from dev.server.seed.members import seed_members
from dev.server.seed.schedule import seed_schedule
from dev.server.seed.tours import seed_tours
from frontrack.account_actions.models import AccountAction
from frontrack.core.database import SessionFactory, open_connection
from frontrack.core.idempotency import IdempotencyKey
from frontrack.notes.models import MemberNote
from frontrack.tours.models import Tour

# query_to_xml runs a query on each table; the result of a query without rows is empty.
HAS_DATA_QUERY = """
    SELECT EXISTS (
        SELECT FROM pg_tables, format('SELECT 1 FROM %I.%I LIMIT 1', schemaname, tablename) AS query
        WHERE schemaname = 'public' AND tablename <> 'alembic_version'
        AND query_to_xml(query, false, true, '')::text <> ''
    )
"""


async def claim_database(database_url: str, new_secret_key: str) -> str:
    """Mark an empty database as the dev server's, and return the secret key in its marker.

    Refuses a database that has rows and no marker, because the seed adds known passwords.
    """
    connection = await open_connection(database_url)
    try:
        if await connection.fetchval("SELECT to_regclass('dev.marker') IS NULL"):
            if await connection.fetchval(HAS_DATA_QUERY):
                raise click.ClickException(
                    "DATABASE_URL names a database with data that the dev server did not create. "
                    "Name an empty or missing database."
                )
            await connection.execute("CREATE SCHEMA dev; CREATE TABLE dev.marker (secret_key text)")
            await connection.execute("INSERT INTO dev.marker VALUES ($1)", new_secret_key)
        secret_key: str = await connection.fetchval("SELECT secret_key FROM dev.marker")
        return secret_key
    finally:
        await connection.close()


async def claim_seeded_ids(session: AsyncSession) -> None:
    """Make a create request that names a seeded row's id a conflict, as for any other row."""
    rows = union_all(
        *(select(model.id, literal(b"")) for model in (Tour, MemberNote, AccountAction))
    )
    await session.execute(
        insert(IdempotencyKey).from_select(["id", "request_digest"], rows).on_conflict_do_nothing()
    )


async def seed_database(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as session:
        accounts = await seed_accounts(session)
        for seed_step in (seed_members, seed_member_history, seed_tours, seed_schedule):
            await seed_step(session, accounts)
        await claim_seeded_ids(session)
