from datetime import datetime

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from sunisle.database import Base


class ReportRecord(Base):
    """The current report of one warning feed."""

    __tablename__ = "warning_reports"

    dataset_id: Mapped[str] = mapped_column(primary_key=True)
    # When the feed last gave a reply that cannot have lacked a warning.
    checked_at: Mapped[datetime]
    # A FeedReport as JSON.
    report: Mapped[str] = mapped_column(Text)


class EpisodeRecord(Base):
    """An episode that is in force, or that ended so recently that a reissue continues it."""

    __tablename__ = "warning_episodes"

    kind: Mapped[str] = mapped_column(primary_key=True)
    # A county code, or the origin time of an earthquake.
    scope: Mapped[str] = mapped_column(primary_key=True)
    episode_id: Mapped[str]
    issued_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    # A JSON array of the episode's warnings; empty once it has ended.
    warnings: Mapped[str] = mapped_column(Text)
