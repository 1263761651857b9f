import logging
from contextlib import suppress
from pathlib import Path

from alembic import command
from alembic.config import Config
from psycopg import Connection, OperationalError, sql
from psycopg.conninfo import make_conninfo

from sunisle.config import DatabaseSettings
from sunisle.database import CONNECTION_PARAMETERS

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def connect_to_server(settings: DatabaseSettings) -> Connection:
    """Connects to the maintenance database, from which others can be created and dropped."""
    connection_info = make_conninfo(settings.libpq_url, dbname="postgres", **CONNECTION_PARAMETERS)
    return Connection.connect(connection_info, autocommit=True)


def get_database_identifier(settings: DatabaseSettings) -> sql.Identifier:
    return sql.Identifier(settings.sqlalchemy_url.database or "")


def create_database_if_missing(settings: DatabaseSettings) -> None:
    # A role that was given a database may have no access to the maintenance database.
    with suppress(OperationalError):
        Connection.connect(make_conninfo(settings.libpq_url, **CONNECTION_PARAMETERS)).close()
        return
    with connect_to_server(settings) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [settings.sqlalchemy_url.database]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(get_database_identifier(settings)))


def drop_database(settings: DatabaseSettings) -> None:
    with connect_to_server(settings) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(get_database_identifier(settings)))


def create_alembic_config(settings: DatabaseSettings) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": settings.sqlalchemy_url})


def migrate_database(settings: DatabaseSettings) -> None:
    logging.getLogger("alembic").setLevel(logging.WARNING)
    command.upgrade(create_alembic_config(settings), "head")
