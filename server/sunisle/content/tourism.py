from collections.abc import Sequence

from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import delete, text

from sunisle.content.models import TourismRecord
from sunisle.content.tourism_files import (
    MAX_FILE_BYTES,
    InvalidTourismFileError,
    TourismList,
    parse_tourism_file,
)
from sunisle.database import Database
from sunisle.sources import SourceError, read_source

PUBLISHER_URL = "https://media.taiwan.net.tw/XMLReleaseAll_public/v2.0/Zh_tw"


class TourismSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    tourism_sources: tuple[str, ...] = (
        f"{PUBLISHER_URL}/Attraction-json.zip",
        f"{PUBLISHER_URL}/Event-json.zip",
    )


def import_tourism(database: Database, sources: Sequence[str]) -> list[TourismList]:
    """Replaces the records of each kind that `sources` holds. One bad source changes nothing."""
    tourism_lists = [read_tourism_list(source) for source in sources]
    kinds = {tourism_list.kind for tourism_list in tourism_lists}
    rows_by_key = {
        (row.kind, row.id): row
        for tourism_list in tourism_lists
        for row in tourism_list.rows_by_id.values()
    }
    with database.sessions.begin() as session:
        # Serializes imports. Readers see the old rows until the commit.
        session.execute(text("LOCK tourism_records IN EXCLUSIVE MODE"))
        session.execute(delete(TourismRecord).where(TourismRecord.kind.in_(kinds)))
        session.add_all(rows_by_key.values())
    return tourism_lists


def read_tourism_list(source: str) -> TourismList:
    try:
        return parse_tourism_file(read_source(source, max_bytes=MAX_FILE_BYTES))
    except InvalidTourismFileError as error:
        raise SourceError(f"{source}: {error}") from error


def describe_import(tourism_list: TourismList) -> str:
    skipped = ", ".join(f"{count} {reason}" for reason, count in tourism_list.skip_counts.items())
    row_count = len(tourism_list.rows_by_id)
    return f"{tourism_list.kind.title()}s imported: {row_count}. Skipped: {skipped or 'none'}."
