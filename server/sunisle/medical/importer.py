from sunisle.context import Context
from sunisle.medical.registry import Registry, parse_registry
from sunisle.medical.service import replace_places
from sunisle.sources import read_source

MAX_SOURCE_BYTES = 64 * 1024 * 1024


def import_registry(context: Context, source: str) -> Registry:
    registry = parse_registry(read_source(source, max_bytes=MAX_SOURCE_BYTES))
    with context.database.sessions.begin() as session:
        replace_places(session, list(registry.places_by_id.values()))
    return registry
