"""`python -m dev`: every `sunisle` command with the development settings, plus its own."""

import psycopg
import typer

from dev.accounts import seed_accounts
from dev.content import seed_content
from dev.context import create_development_context
from dev.database import create_database_if_missing, drop_database, migrate_database
from dev.medical import seed_medical
from sunisle.cli import app
from sunisle.command_line import exit_with_error, get_command_context
from sunisle.config import ConfigurationError


@app.command("prepare")
def prepare_database(invocation: typer.Context) -> None:
    """Create the database if it is missing, migrate it and load its data."""
    context = get_command_context(invocation)
    try:
        create_database_if_missing(context.settings)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        exit_with_error(
            "Cannot use PostgreSQL: start it, or set DATABASE_URL in .env to a database that you "
            f"own or may create ({reason})"
        )
    migrate_database(context.settings)
    seed_content(context)
    seed_medical(context)
    seed_accounts(context)


@app.command("drop-database")
def drop_development_database(invocation: typer.Context) -> None:
    """Drop the database that DATABASE_URL names."""
    settings = get_command_context(invocation).settings
    drop_database(settings)


try:
    development_context = create_development_context()
except ConfigurationError as error:
    raise SystemExit(str(error)) from None
app(obj=development_context, prog_name="python -m dev")
