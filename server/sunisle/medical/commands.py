from typing import Annotated

import typer

from sunisle.command_line import exit_with_error, get_command_context
from sunisle.medical.importer import import_registry
from sunisle.medical.registry import InvalidRegistryError
from sunisle.sources import SourceError

commands = typer.Typer()


@commands.command()
def import_medical(
    invocation: typer.Context,
    source: Annotated[str, typer.Argument(help="Path or URL of the GeoJSON file.")],
) -> None:
    """Replace all clinics and hospitals with the National Health Insurance list in SOURCE."""
    try:
        registry = import_registry(get_command_context(invocation), source)
    except (SourceError, InvalidRegistryError) as error:
        exit_with_error(f"Nothing was imported: {error}")

    for description in registry.skipped_rows:
        typer.echo(f"Skipped {description}")
    for description in registry.invalid_phones:
        typer.echo(f"No valid phone number in {description}")
    typer.echo(
        f"Places imported: {len(registry.places_by_id)}."
        f" Rows skipped: {len(registry.skipped_rows)}."
        f" Phone numbers repaired: {registry.repaired_phone_count}."
        f" Places without a phone number: {len(registry.invalid_phones)}."
    )
