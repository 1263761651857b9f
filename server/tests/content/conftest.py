import pytest


@pytest.fixture
def store_rows(session):
    def store(*rows):
        session.add_all(rows)
        session.commit()

    return store
