from importlib.resources import files

from alembic import command
from alembic.config import Config


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(files("frontrack.migrations")))
    return config


def upgrade_database(database_url: str, revision: str = "head") -> None:
    """Apply the migrations up to `revision`. Runs its own event loop."""
    command.upgrade(create_alembic_config(database_url), revision)
