from datetime import datetime

from sqlalchemy import URL, DateTime, MetaData, create_engine
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, sessionmaker

# TCP keepalives detect a server that disappeared without closing the connection.
CONNECTION_PARAMETERS = {
    "connect_timeout": "5",
    "keepalives_idle": "15",
    "keepalives_interval": "5",
    "keepalives_count": "3",
}
ENGINE_OPTIONS = {
    "connect_args": CONNECTION_PARAMETERS,
    "pool_pre_ping": True,
    # Bound parameters hold coordinates and tokens, which must stay out of logs.
    "hide_parameters": True,
}
# Under overload a request fails instead of waiting until after its client has given up.
POOL_TIMEOUT_SECONDS = 5


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(column_0_N_label)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s_%(referred_table_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {datetime: DateTime(timezone=True)}  # noqa: RUF012


class Database:
    """Connection pools: synchronous for tasks and commands, asynchronous for requests."""

    def __init__(self, url: URL) -> None:
        self.engine = create_engine(url, **ENGINE_OPTIONS)
        self.async_engine = create_async_engine(
            url, pool_timeout=POOL_TIMEOUT_SECONDS, **ENGINE_OPTIONS
        )
        self.sessions = sessionmaker(self.engine, expire_on_commit=False)
        self.async_sessions = async_sessionmaker(self.async_engine, expire_on_commit=False)

    async def close(self) -> None:
        self.engine.dispose()
        await self.async_engine.dispose()
