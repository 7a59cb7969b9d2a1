from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import TypeVar

import click
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from frontrack.core.database import SessionFactory, create_engine, create_session_factory
from frontrack.core.settings import DatabaseSettings

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = [
            f"{'_'.join(map(str, detail['loc'][:1])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise click.ClickException("Invalid settings\n" + "\n".join(lines)) from None


@asynccontextmanager
async def open_session_factory(settings: DatabaseSettings) -> AsyncIterator[SessionFactory]:
    engine = create_engine(settings.database_url)
    try:
        yield create_session_factory(engine)
    except (OSError, DBAPIError) as error:
        raise click.ClickException(
            f"{error.orig if isinstance(error, DBAPIError) else error}\n"
            "Check DATABASE_URL, and that `frontrack migrate` has run."
        ) from None
    finally:
        await engine.dispose()
