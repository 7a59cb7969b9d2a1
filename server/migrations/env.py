import asyncio

from alembic import context
from sqlalchemy import Connection

from frontrack.core.database import create_engine
from frontrack.core.settings import DatabaseSettings
from frontrack.models import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    async with create_engine(database_url, pooled=False).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
