import json

import click


@click.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI description."""
    from frontrack.app import create_api

    click.echo(json.dumps(create_api().openapi(), indent=2))
