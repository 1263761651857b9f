from datetime import datetime

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from sunisle.database import Base


class SiteRecord(Base):
    """The latest data that one feed has for one station, township or other site."""

    __tablename__ = "site_records"

    feed_id: Mapped[str] = mapped_column(primary_key=True)
    site_id: Mapped[str] = mapped_column(primary_key=True)
    # When `data` last changed.
    received_at: Mapped[datetime]
    # JSON of a model in records.py. It is text because no query looks inside it.
    data: Mapped[str] = mapped_column(Text)
