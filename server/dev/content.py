from sunisle.content.loader import load_content
from sunisle.content.media import CONTENT_DIRECTORY
from sunisle.content.tourism import TourismSettings, import_tourism
from sunisle.context import Context


def seed_content(context: Context) -> None:
    with context.database.sessions.begin() as session:
        load_content(session, content_directory=CONTENT_DIRECTORY)
    # The default sources are the publisher's, which development never calls.
    if "tourism_sources" in (settings := TourismSettings()).model_fields_set:
        import_tourism(context.database, settings.tourism_sources)
