from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from fastapi_users_db_sqlalchemy import SQLAlchemyBaseUserTableUUID
from fastapi_users_db_sqlalchemy.access_token import SQLAlchemyBaseAccessTokenTable
from sqlalchemy import Enum, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sunisle.database import Base


class Role(StrEnum):
    DEVELOPER = "developer"
    EDITOR = "editor"


class User(SQLAlchemyBaseUserTableUUID, Base):
    __tablename__ = "users"

    role: Mapped[Role] = mapped_column(
        Enum(Role, native_enum=False, length=20), default=Role.DEVELOPER
    )

    @property
    def can_log_in(self) -> bool:
        return self.is_active and self.is_verified

    @property
    def is_editor(self) -> bool:
        return self.role == Role.EDITOR


class LoginSession(SQLAlchemyBaseAccessTokenTable[UUID], Base):
    __tablename__ = "login_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class ApiKey(Base):
    __tablename__ = "api_keys"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    prefix: Mapped[str]
    key_hash: Mapped[bytes] = mapped_column(unique=True)
    created_at: Mapped[datetime]
