"""The `frontrack` command. Each subcommand has its own module."""

import click

from frontrack.cli.admins import create_admin
from frontrack.cli.controllers import poll_controllers
from frontrack.cli.database import migrate
from frontrack.cli.member_import import import_members
from frontrack.cli.openapi import print_openapi
from frontrack.cli.processes import serve_api, start_worker


@click.group(
    commands=[
        create_admin,
        migrate,
        import_members,
        poll_controllers,
        print_openapi,
        serve_api,
        start_worker,
    ]
)
def main() -> None:
    """Run and administer a Frontrack server."""
