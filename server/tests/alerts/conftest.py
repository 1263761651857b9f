import pytest
from sqlalchemy import select

from sunisle.alerts.index import WarningIndex
from sunisle.alerts.models import EpisodeRecord
from sunisle.alerts.schemas import WARNING_LIST
from tests.support import ingest


@pytest.fixture
def ingest_reply(context, provider):
    """Ingests one reply and returns the warnings that are then active."""

    def ingest_and_list_warnings(dataset_id, reply):
        provider.set_reply(dataset_id, reply)
        ingest(context, dataset_id)
        with context.database.sessions() as session:
            documents = session.scalars(select(EpisodeRecord.warnings)).all()
        warnings = [item for document in documents for item in WARNING_LIST.validate_json(document)]
        return WarningIndex(warnings, {}).list_active(context.clock())

    return ingest_and_list_warnings
