"""`python -m dev`: every `sunisle` command with the development settings, plus its own."""

import psycopg
import typer
from sqlalchemy import delete

from dev.accounts import seed_accounts
from dev.content import seed_content
from dev.context import create_development_context
from dev.database import create_database_if_missing, drop_database, migrate_database
from dev.medical import seed_medical
from sunisle.alerts.models import EpisodeRecord, ReportRecord
from sunisle.cli import app
from sunisle.command_line import exit_with_error, get_command_context
from sunisle.config import ConfigurationError
from sunisle.context import Context
from sunisle.ingestion.registry import list_enabled_feeds
from sunisle.ingestion.service import ingest_feed
from sunisle.weather.models import SiteRecord


def ingest_all_feeds(context: Context) -> None:
    # Starting empty keeps sample data out of live data after CWA_API_KEY is set.
    with context.database.sessions.begin() as session:
        for model in (SiteRecord, ReportRecord, EpisodeRecord):
            session.execute(delete(model))
    feeds = list_enabled_feeds(context.settings)
    success_count = sum(ingest_feed(context, feed).last_error is None for feed in feeds)
    source = "sample data" if context.is_sample_data else "live data"
    typer.echo(f"Ingested {success_count} of {len(feeds)} feeds ({source})")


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
    ingest_all_feeds(context)
    seed_content(context)
    seed_medical(context)
    seed_accounts(context)


@app.command("drop-database")
def drop_development_database(invocation: typer.Context) -> None:
    """Drop the database that DATABASE_URL names."""
    drop_database(get_command_context(invocation).settings)


try:
    development_context = create_development_context()
except ConfigurationError as error:
    raise SystemExit(str(error)) from None
app(obj=development_context, prog_name="python -m dev")
