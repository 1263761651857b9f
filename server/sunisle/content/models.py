from datetime import date, datetime
from enum import StrEnum
from typing import NotRequired, TypedDict

from sqlalchemy import CheckConstraint, Column, Enum, ForeignKey, Index, String, Table, Text, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunisle.database import Base

ID_PATTERN = r"^[a-z0-9]+(-[a-z0-9]+)*$"
MAX_ID_LENGTH = 80


class ArticleCategory(StrEnum):
    ASTRONOMY = "astronomy"
    METEOROLOGY = "meteorology"
    EARTHQUAKE = "earthquake"
    MARINE = "marine"
    DISASTER = "disaster"
    HEALTH = "health"


class StationSetting(StrEnum):
    """The landscape around a station, which selects its illustrated panorama."""

    CITY = "city"
    COAST = "coast"
    FOREST = "forest"
    MOUNTAIN = "mountain"
    PLAIN = "plain"


class TourismKind(StrEnum):
    ATTRACTION = "attraction"
    EVENT = "event"


class SourceRecord(TypedDict):
    title: str
    publisher: str
    url: NotRequired[str | None]


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Stores member values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=20,
        values_callable=lambda members: [member.value for member in members],
    )


class Article(Base):
    __tablename__ = "articles"
    __table_args__ = (CheckConstraint(f"id ~ '{ID_PATTERN}'", name="id_format"),)

    id: Mapped[str] = mapped_column(String(MAX_ID_LENGTH), primary_key=True)
    category: Mapped[ArticleCategory] = mapped_column(create_enum_type(ArticleCategory))
    position: Mapped[int] = mapped_column(default=0)
    is_published: Mapped[bool] = mapped_column(default=False)
    title_zh: Mapped[str] = mapped_column(String(200))
    title_en: Mapped[str] = mapped_column(String(200))
    summary_zh: Mapped[str] = mapped_column(Text)
    summary_en: Mapped[str] = mapped_column(Text)
    body_zh: Mapped[str] = mapped_column(Text)
    body_en: Mapped[str] = mapped_column(Text)
    # Every `*_path` column is relative to /media; see `sunisle.content.media`.
    image_path: Mapped[str | None]
    image_alt_zh: Mapped[str | None] = mapped_column(Text)
    image_alt_en: Mapped[str | None] = mapped_column(Text)
    sources: Mapped[list[SourceRecord]] = mapped_column(JSONB, default=list)
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now(), onupdate=func.now())

    def __str__(self) -> str:
        return self.title_zh


station_articles = Table(
    "station_articles",
    Base.metadata,
    Column("station_id", ForeignKey("stations.id", ondelete="CASCADE"), primary_key=True),
    Column("article_id", ForeignKey("articles.id", ondelete="CASCADE"), primary_key=True),
)


class Station(Base):
    __tablename__ = "stations"
    __table_args__ = (CheckConstraint(f"id ~ '{ID_PATTERN}'", name="id_format"),)

    id: Mapped[str] = mapped_column(String(MAX_ID_LENGTH), primary_key=True)
    position: Mapped[int] = mapped_column(default=0)
    is_published: Mapped[bool] = mapped_column(default=False)
    name_zh: Mapped[str] = mapped_column(String(200))
    name_en: Mapped[str] = mapped_column(String(200))
    county_zh: Mapped[str] = mapped_column(String(200))
    county_en: Mapped[str] = mapped_column(String(200))
    lat: Mapped[float]
    lon: Mapped[float]
    altitude_m: Mapped[float]
    setting: Mapped[StationSetting] = mapped_column(create_enum_type(StationSetting))
    summary_zh: Mapped[str] = mapped_column(Text)
    summary_en: Mapped[str] = mapped_column(Text)
    history_zh: Mapped[str] = mapped_column(Text)
    history_en: Mapped[str] = mapped_column(Text)
    duties_zh: Mapped[str] = mapped_column(Text)
    duties_en: Mapped[str] = mapped_column(Text)
    sources: Mapped[list[SourceRecord]] = mapped_column(JSONB, default=list)
    # Uploads. Each replaces the shipped illustration while it is set.
    photo_path: Mapped[str | None]
    panorama_path: Mapped[str | None]
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now(), onupdate=func.now())

    activities: Mapped[list["StationActivity"]] = relationship(
        back_populates="station", cascade="all, delete-orphan", order_by="StationActivity.id"
    )
    related_articles: Mapped[list[Article]] = relationship(
        secondary=station_articles, order_by=(Article.position, Article.id)
    )

    @property
    def related_article_ids(self) -> list[str]:
        return sorted(article.id for article in self.related_articles)

    def __str__(self) -> str:
        return self.name_zh


class StationActivity(Base):
    """A sight or, when it has `start_date`, an event. Editors own these rows."""

    __tablename__ = "station_activities"
    __table_args__ = (
        CheckConstraint(
            "end_date IS NULL OR (start_date IS NOT NULL AND end_date >= start_date)",
            name="date_order",
        ),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    station_id: Mapped[str] = mapped_column(
        ForeignKey("stations.id", ondelete="CASCADE"), index=True
    )
    title_zh: Mapped[str] = mapped_column(String(200))
    title_en: Mapped[str] = mapped_column(String(200))
    text_zh: Mapped[str] = mapped_column(Text)
    text_en: Mapped[str] = mapped_column(Text)
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]

    station: Mapped[Station] = relationship(back_populates="activities")

    def __str__(self) -> str:
        return self.title_zh


class TourismRecord(Base):
    """An attraction or event of the Tourism Administration. Each import replaces these rows."""

    __tablename__ = "tourism_records"
    __table_args__ = (Index(None, "kind", "lat", "lon"),)

    kind: Mapped[TourismKind] = mapped_column(create_enum_type(TourismKind), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    description: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    url: Mapped[str | None]
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]


class LoadedContent(Base):
    """What `load-content` last wrote, from which it detects an editor's change or deletion."""

    __tablename__ = "loaded_content"

    table_name: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[str] = mapped_column(primary_key=True)
    digest: Mapped[str]
