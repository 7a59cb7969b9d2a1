import click

from frontrack.cli.environment import load_settings
from frontrack.core.migration import upgrade_database
from frontrack.core.settings import DatabaseSettings


@click.command()
def migrate() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    upgrade_database(load_settings(DatabaseSettings).database_url)
    click.echo("The database schema is current.")
