import asyncio
import sys

import click
from pydantic import ValidationError

from frontrack.cli.environment import load_settings, open_session_factory
from frontrack.core.settings import DatabaseSettings
from frontrack.staff_administration import onboarding
from frontrack.staff_administration.errors import EmailTakenError
from frontrack.staff_administration.schemas import AdminCredentials


def read_password() -> str:
    if not sys.stdin.isatty():
        return sys.stdin.readline().rstrip("\r\n")
    password: str = click.prompt("Password", hide_input=True, confirmation_prompt=True)
    return password


async def store_admin(
    settings: DatabaseSettings, credentials: AdminCredentials, *, reset_existing: bool
) -> None:
    async with (
        open_session_factory(settings) as session_factory,
        session_factory.begin() as session,
    ):
        await onboarding.create_admin(session, credentials, reset_existing=reset_existing)


@click.command()
@click.option("--email", prompt=True, help="The address that the admin signs in with.")
@click.option("--name", prompt=True, help="The admin's full name.")
@click.option(
    "--reset-existing",
    is_flag=True,
    help="If the account exists, make it an active admin and replace its password.",
)
def create_admin(email: str, name: str, reset_existing: bool) -> None:
    """Create an account that can open the admin console.

    Prompts for the password, or reads it as one line when standard input is not a terminal.
    """
    settings = load_settings(DatabaseSettings)
    try:
        credentials = AdminCredentials(name=name, email=email, password=read_password())
        asyncio.run(store_admin(settings, credentials, reset_existing=reset_existing))
    except ValidationError as error:
        lines = [f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors()]
        raise click.ClickException("\n".join(lines)) from None
    except EmailTakenError as error:
        raise click.ClickException(f"{error}; pass --reset-existing to take it over") from None
    click.echo(f"{credentials.email} can now sign in to the console at /admin.")
