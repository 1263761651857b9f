import hashlib
import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sunisle.accounts.models import ApiKey, User
from sunisle.database import Database
from sunisle.listener import create_notify_statement

API_KEY_HEADER = "X-API-Key"
API_KEYS_CHANNEL = "api_keys_changed"
MAX_API_KEY_COUNT = 10
DISPLAYED_PREFIX_LENGTH = 12


class ApiKeyLimitError(Exception):
    pass


class DuplicateApiKeyNameError(Exception):
    pass


def hash_api_key(key: bytes) -> bytes:
    """A key has 256 random bits, so a fast unsalted hash is enough."""
    return hashlib.sha256(key).digest()


async def list_api_keys(session: AsyncSession, *, user_id: UUID) -> list[ApiKey]:
    query = select(ApiKey).where(ApiKey.user_id == user_id).order_by(ApiKey.created_at.desc())
    return list(await session.scalars(query))


async def create_api_key(session: AsyncSession, *, user_id: UUID, name: str, now: datetime) -> str:
    """Returns the key, which cannot be recovered afterwards."""
    # The row lock serializes concurrent requests of one user for the checks below.
    await session.get_one(User, user_id, with_for_update=True)
    existing_keys = await list_api_keys(session, user_id=user_id)
    if len(existing_keys) >= MAX_API_KEY_COUNT:
        raise ApiKeyLimitError
    if any(existing_key.name == name for existing_key in existing_keys):
        raise DuplicateApiKeyNameError

    key = f"sunisle_{secrets.token_urlsafe(32)}"
    session.add(
        ApiKey(
            user_id=user_id,
            name=name,
            prefix=key[:DISPLAYED_PREFIX_LENGTH],
            key_hash=hash_api_key(key.encode()),
            created_at=now,
        )
    )
    await session.execute(create_notify_statement(API_KEYS_CHANNEL))
    await session.commit()
    return key


async def revoke_api_keys(
    session: AsyncSession, *, user_id: UUID, key_id: UUID | None = None
) -> None:
    """Revokes the user's key `key_id`, or all of the user's keys when it is None."""
    statement = delete(ApiKey).where(ApiKey.user_id == user_id)
    if key_id is not None:
        statement = statement.where(ApiKey.id == key_id)
    await session.execute(statement)
    await session.execute(create_notify_statement(API_KEYS_CHANNEL))
    await session.commit()


class ApiKeyIndex:
    """The valid keys, held in memory so that checking one needs no query."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._user_ids_by_key_hash: dict[bytes, str] = {}

    async def reload(self) -> None:
        async with self._database.async_sessions() as session:
            rows = await session.execute(select(ApiKey.key_hash, ApiKey.user_id))
        self._user_ids_by_key_hash = {key_hash: str(user_id) for key_hash, user_id in rows}

    def find_user_id(self, key: bytes) -> str | None:
        return self._user_ids_by_key_hash.get(hash_api_key(key))
