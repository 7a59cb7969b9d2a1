"""Creates and drops databases on the PostgreSQL server that a URL names."""

from urllib.parse import urlsplit

import asyncpg

from frontrack.core.database import open_connection


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.lstrip("/")


def replace_database_name(database_url: str, name: str) -> str:
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{name}" + (f"?{parts.query}" if parts.query else "")


async def execute_maintenance_statement(database_url: str, template: str) -> None:
    """Run `template`, with %I replaced by the URL's database name, in the postgres database."""
    connection = await open_connection(replace_database_name(database_url, "postgres"))
    try:
        name = get_database_name(database_url)
        statement = await connection.fetchval("SELECT format($1, $2::text)", template, name)
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await open_connection(database_url)
    except asyncpg.InvalidCatalogNameError:
        await execute_maintenance_statement(database_url, "CREATE DATABASE %I")
    else:
        await connection.close()


async def drop_database(database_url: str) -> None:
    await execute_maintenance_statement(database_url, "DROP DATABASE IF EXISTS %I WITH (FORCE)")
