import asyncio

import click

from frontrack.cli.environment import load_settings, open_session_factory
from frontrack.core.logs import configure_logging
from frontrack.core.settings import Settings
from frontrack.doors.poller import run_poller


async def poll_until_cancelled(settings: Settings) -> None:
    async with open_session_factory(settings) as session_factory:
        await run_poller(session_factory, settings)


@click.command()
def poll_controllers() -> None:
    """Keep door states, modes and access events current. Runs until it is stopped."""
    settings = load_settings(Settings)
    configure_logging()
    asyncio.run(poll_until_cancelled(settings))
