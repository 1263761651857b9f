from sunisle.content.loader import load_content
from sunisle.content.media import CONTENT_DIRECTORY
from sunisle.content.tourism import TourismSettings, import_tourism
from sunisle.context import Context


def seed_content(context: Context) -> None:
    with context.database.sessions.begin() as session:
        load_content(session, content_directory=CONTENT_DIRECTORY)
    # The development environment empties TOURISM_SOURCES unless the developer sets it.
    import_tourism(context.database, TourismSettings().tourism_sources)
