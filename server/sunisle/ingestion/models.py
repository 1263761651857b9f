from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sunisle.database import Base


class FeedStatus(Base):
    __tablename__ = "feed_statuses"

    feed_id: Mapped[str] = mapped_column(primary_key=True)
    last_attempt_at: Mapped[datetime]
    last_success_at: Mapped[datetime | None]
    # The next two describe the attempts since the last success.
    last_error: Mapped[str | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    # The next two describe the last success.
    record_count: Mapped[int] = mapped_column(default=0)
    skipped_count: Mapped[int] = mapped_column(default=0)
    # Incremented by each success, so that API processes reload only the feeds that changed.
    revision: Mapped[int] = mapped_column(default=0)
