from typing import Annotated

import typer

from sunisle.command_line import exit_with_error, get_command_context
from sunisle.content import loader, tourism
from sunisle.content.files import ContentFileError
from sunisle.content.media import CONTENT_DIRECTORY
from sunisle.sources import SourceError

commands = typer.Typer()


@commands.command()
def load_content(invocation: typer.Context) -> None:
    """Load the shipped articles and stations. An editor's change or deletion is kept."""
    context = get_command_context(invocation)
    try:
        with context.database.sessions.begin() as session:
            outcomes = loader.load_content(session, content_directory=CONTENT_DIRECTORY)
    except ContentFileError as error:
        exit_with_error(f"Nothing was loaded: {error}")
    typer.echo(", ".join(f"{count} {outcome}" for outcome, count in outcomes.items()))


@commands.command()
def import_tourism(
    invocation: typer.Context,
    sources: Annotated[
        list[str],
        typer.Argument(metavar="SOURCE...", help="Paths or URLs of ZIP or JSON files."),
    ],
) -> None:
    """Replace the attractions, the events or both with the Tourism Administration's lists."""
    try:
        tourism_lists = tourism.import_tourism(get_command_context(invocation).database, sources)
    except SourceError as error:
        exit_with_error(f"Nothing was imported: {error}")
    for tourism_list in tourism_lists:
        typer.echo(tourism.describe_import(tourism_list))
