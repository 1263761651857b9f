from alembic import context
from sqlalchemy import NullPool, create_engine

from sunisle.config import DatabaseSettings
from sunisle.models import metadata


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Excludes the tables that Celery's SQLAlchemy transport creates for itself."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


url = context.config.attributes.get("database_url") or DatabaseSettings().sqlalchemy_url

with create_engine(url, poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=metadata, include_name=is_application_object)
    with context.begin_transaction():
        context.run_migrations()
