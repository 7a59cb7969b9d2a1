"""The development server: the real API with seed data and stand-ins for outside systems."""

import asyncio
import os
import secrets
from contextlib import AsyncExitStack

import asyncpg
import click
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.server.background_jobs import run_background_jobs
from dev.server.databases import create_database_if_missing
from dev.server.door_simulation import run_door_simulation
from dev.server.logins import LOGIN_DESCRIPTIONS, PASSWORD, get_email
from dev.server.seed import claim_database, seed_database
from frontrack.app import create_app
from frontrack.core.migration import upgrade_database
from frontrack.core.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://localhost/frontrack_dev"


def print_instructions(public_url: str, is_seeded: bool) -> None:
    click.echo(f"API      {public_url}\nConsole  {public_url}/admin\nMail     {public_url}/outbox")
    if is_seeded:
        click.echo(f"Test logins, all with the password {PASSWORD}:")
        for login, description in LOGIN_DESCRIPTIONS.items():
            click.echo(f"  {get_email(login):32}{description}")
    click.echo(
        "On a phone: run `npm run dev`, join this computer's network and scan Expo's QR code "
        "with Expo Go. The app finds this server by itself."
    )


async def prepare_database(database_url: str) -> str:
    """Create the database if it is missing, and return the secret key that is stored in it."""
    try:
        await create_database_if_missing(database_url)
    except (OSError, asyncpg.PostgresError) as error:
        raise click.ClickException(
            f"Cannot reach PostgreSQL ({error}). Start it, or set DATABASE_URL to "
            "postgresql://USER:PASSWORD@HOST/frontrack_dev."
        ) from None
    return await claim_database(database_url, secrets.token_hex(32))


async def serve(settings: Settings, host: str, port: int, *, is_seeded: bool) -> None:
    app = create_app(settings)
    # The browser preview runs on another origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    if is_seeded:
        await seed_database(app.state.session_factory)
    async with AsyncExitStack() as stack:
        await stack.enter_async_context(run_background_jobs(app))
        await stack.enter_async_context(run_door_simulation(app, is_seeded=is_seeded))
        print_instructions(settings.public_url, is_seeded)
        await uvicorn.Server(uvicorn.Config(app, host, port, log_level="warning")).serve()


@click.command()
@click.option("--host", envvar="HOST", default="0.0.0.0", show_default=True)
@click.option("--port", envvar="PORT", default=8000, show_default=True)
@click.option("--database-url", envvar="DATABASE_URL", default=DEFAULT_DATABASE_URL)
@click.option("--seed/--no-seed", default=True, help="Add the sample data and test logins.")
def main(host: str, port: int, database_url: str, seed: bool) -> None:
    secret_key = asyncio.run(prepare_database(database_url))
    upgrade_database(database_url)
    settings = Settings.model_validate(
        {
            "database_url": database_url,
            "secret_key": secret_key,
            "public_url": os.environ.get("PUBLIC_URL", f"http://localhost:{port}"),
            "controller_networks": os.environ.get("CONTROLLER_NETWORKS", "127.0.0.0/8"),
        }
    )
    asyncio.run(serve(settings, host, port, is_seeded=seed))


if __name__ == "__main__":
    main()
