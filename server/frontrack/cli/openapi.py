import json

import click

from frontrack.app import create_api


@click.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI description."""
    click.echo(json.dumps(create_api().openapi(), indent=2))
