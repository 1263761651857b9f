from collections.abc import Iterable
from typing import Annotated

import typer

from sunisle.command_line import exit_with_error, get_command_context
from sunisle.ingestion.feed import Feed
from sunisle.ingestion.registry import list_enabled_feeds
from sunisle.ingestion.service import ingest_feed

commands = typer.Typer()


def select_feeds(feeds: list[Feed], dataset_ids: Iterable[str]) -> list[Feed]:
    selected: dict[str, Feed] = {}
    for dataset_id in dataset_ids:
        name = dataset_id.strip().lower()
        matches = [feed for feed in feeds if name in (feed.id.lower(), feed.dataset_id.lower())]
        if not matches:
            enabled_ids = ", ".join(sorted({feed.dataset_id for feed in feeds}))
            exit_with_error(f"Dataset {dataset_id!r} is unknown or disabled. Use: {enabled_ids}")
        selected.update({feed.id: feed for feed in matches})
    return list(selected.values())


@commands.command()
def ingest_datasets(
    invocation: typer.Context,
    dataset_ids: Annotated[list[str] | None, typer.Argument(help="Default: all")] = None,
) -> None:
    """Fetch datasets once. Stores what succeeded and exits with 1 if any failed."""
    context = get_command_context(invocation)
    feeds = list_enabled_feeds(context.settings)
    failed_ids = []
    for feed in select_feeds(feeds, dataset_ids) if dataset_ids else feeds:
        status = ingest_feed(context, feed)
        if status.last_error is None:
            typer.echo(f"{feed.id}: {status.record_count} stored, {status.skipped_count} skipped")
        else:
            failed_ids.append(feed.id)
    if failed_ids:
        exit_with_error(f"Failed: {', '.join(failed_ids)}")
