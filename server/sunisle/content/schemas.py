import datetime

from pydantic import Field

from sunisle.content.models import ArticleCategory, StationSetting, TourismKind
from sunisle.language import Language
from sunisle.schemas import Schema, TaiwanDatetime


class ContentSource(Schema):
    title: str
    publisher: str
    url: str | None = None


class ArticleSummary(Schema):
    id: str = Field(examples=["typhoon-eye"])
    category: ArticleCategory
    title: str = Field(examples=["Why is a typhoon's eye so calm?"])
    summary: str
    cover_url: str | None
    cover_alt: str | None
    """Description of the cover for screen readers."""
    reading_minutes: int
    updated_at: TaiwanDatetime


class Article(ArticleSummary):
    body: str
    """Markdown. Show raw HTML in it as text."""
    image_urls: list[str]
    sources: list[ContentSource]


class StationSummary(Schema):
    id: str = Field(examples=["467550"])
    """The station number of the Central Weather Administration."""
    name: str = Field(examples=["Yushan Weather Station"])
    county: str = Field(examples=["Nantou County"])
    summary: str
    lat: float
    lon: float
    altitude_m: float
    setting: StationSetting
    image_url: str
    is_image_illustration: bool
    """True when `imageUrl` is a drawing, which must be labelled as such."""


class StationActivity(Schema):
    kind: TourismKind
    title: str
    text: str
    date: datetime.date | None = None
    """First day of an event, in Taiwan time; null for an attraction."""
    end_date: datetime.date | None = None
    """Last day of an event."""
    distance_km: float | None = None
    """Straight-line distance from the station; null for an entry written by an editor."""
    url: str | None = None
    language: Language
    """Language of `title` and `text`. Imported records exist only in Chinese."""


class PanoramaHotspot(Schema):
    id: str
    title: str
    text: str
    yaw_deg: float
    """Degrees to the right of the image's centre, from -180 to 180."""
    pitch_deg: float
    """Degrees above the horizon, from -90 to 90."""


class Station(StationSummary):
    history: str
    """Plain text; an empty line separates paragraphs."""
    duties: str
    """Plain text; an empty line separates paragraphs."""
    sources: list[ContentSource]
    related_article_ids: list[str]
    activities: list[StationActivity]
    """Events that have not ended, by first day, then attractions."""
    activities_attribution: str | None
    """Credit to show when `activities` includes imported records."""
    panorama_url: str
    """An equirectangular 2:1 image."""
    is_panorama_illustration: bool
    """True when the panorama is a drawing of a typical field, not a photograph of this station."""
    panorama_hotspots: list[PanoramaHotspot]
