"""Reads and validates the articles and stations that ship in the content directory."""

import tomllib
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from pathlib import Path

import frontmatter
from pydantic import BaseModel, ConfigDict, Field
from yaml import YAMLError

from sunisle.content.media import get_shipped_path
from sunisle.content.models import ID_PATTERN, ArticleCategory, StationSetting

# Accepts the byte order mark that some editors write.
ENCODING = "utf-8-sig"


class ContentFileError(Exception):
    pass


class ContentValues(BaseModel):
    """Column values, read from files or from a row so that the two can be compared."""

    model_config = ConfigDict(extra="forbid", from_attributes=True)


class SourceValues(ContentValues):
    title: str
    publisher: str
    url: str | None = None


class ArticleValues(ContentValues):
    id: str = Field(pattern=ID_PATTERN)
    category: ArticleCategory
    position: int
    is_published: bool = True
    title_zh: str
    title_en: str
    summary_zh: str
    summary_en: str
    body_zh: str
    body_en: str
    image_path: str | None
    image_alt_zh: str | None
    image_alt_en: str | None
    sources: list[SourceValues]


class ActivityValues(ContentValues):
    title_zh: str
    title_en: str
    text_zh: str
    text_en: str
    start_date: date | None = None
    end_date: date | None = None


class StationValues(ContentValues):
    id: str = Field(pattern=ID_PATTERN)
    position: int
    is_published: bool = True
    name_zh: str
    name_en: str
    county_zh: str
    county_en: str
    lat: float
    lon: float
    altitude_m: float
    setting: StationSetting
    summary_zh: str
    summary_en: str
    history_zh: str
    history_en: str
    duties_zh: str
    duties_en: str
    sources: list[SourceValues]
    activities: list[ActivityValues]
    related_article_ids: list[str]


@contextmanager
def report_errors_in(path: Path) -> Iterator[None]:
    try:
        yield
    except KeyError as error:
        raise ContentFileError(f"{path}: key {error} is not defined") from error
    except (OSError, ValueError, YAMLError) as error:
        raise ContentFileError(f"{path}: {error}") from error


def read_article(directory: Path) -> ArticleValues:
    with report_errors_in(directory):
        values = tomllib.loads((directory / "article.toml").read_text(ENCODING))
        for suffix, file_name in (("zh", "zh-TW.md"), ("en", "en.md")):
            metadata, body = frontmatter.parse((directory / file_name).read_text(ENCODING))
            values |= {f"{key}_{suffix}": value for key, value in metadata.items()}
            values[f"body_{suffix}"] = body
        image_path = get_shipped_path(Path("articles", directory.name, "illustration.png"))
        return ArticleValues.model_validate(
            values | {"id": directory.name, "image_path": image_path}
        )


def read_articles(content_directory: Path) -> list[ArticleValues]:
    paths = sorted(content_directory.glob("articles/*/article.toml"))
    return [read_article(path.parent) for path in paths]


def read_stations(content_directory: Path) -> list[StationValues]:
    sources_path = content_directory / "station_sources.toml"
    with report_errors_in(sources_path):
        sources_by_id = tomllib.loads(sources_path.read_text(ENCODING))
    stations = []
    for path in sorted(content_directory.glob("stations/*.toml")):
        with report_errors_in(path):
            values = tomllib.loads(path.read_text(ENCODING))
            values["sources"] = [sources_by_id[source_id] for source_id in values.pop("source_ids")]
            stations.append(StationValues.model_validate(values))
    return stations
