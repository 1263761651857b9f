"""Writes shipped content to the database, leaving alone whatever an editor changed or deleted."""

import hashlib
from collections import Counter
from collections.abc import Callable
from enum import StrEnum
from pathlib import Path
from typing import TypeVar

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from sunisle.content.files import ArticleValues, StationValues, read_articles, read_stations
from sunisle.content.models import Article, LoadedContent, Station, StationActivity

Row = TypeVar("Row", Article, Station)
Values = TypeVar("Values", ArticleValues, StationValues)


class LoadOutcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    EDITED = "kept as edited"
    DELETED = "kept deleted"


def load_content(session: Session, *, content_directory: Path) -> Counter[LoadOutcome]:
    articles, stations = read_articles(content_directory), read_stations(content_directory)
    # Blocks a second loader, and an editor's save between the comparison and the write.
    session.execute(
        text("LOCK articles, stations, station_activities, station_articles IN EXCLUSIVE MODE")
    )
    outcomes = Counter(load_row(session, Article, values, write_article) for values in articles)

    article_ids = set(session.scalars(select(Article.id)))
    for values in stations:
        values.related_article_ids = sorted(article_ids.intersection(values.related_article_ids))
        outcomes[load_row(session, Station, values, write_station)] += 1
    return outcomes


def load_row(
    session: Session,
    model: type[Row],
    shipped_values: Values,
    write_row: Callable[[Session, Row, Values], None],
) -> LoadOutcome:
    row = session.get(model, shipped_values.id)
    last_load = session.get(LoadedContent, (model.__tablename__, shipped_values.id))
    shipped_digest = calculate_digest(shipped_values)

    if row is None:
        if last_load is not None:
            return LoadOutcome.DELETED
        row, outcome = model(), LoadOutcome.CREATED
    else:
        row_digest = calculate_digest(shipped_values.model_validate(row))
        if last_load is None or row_digest not in (last_load.digest, shipped_digest):
            return LoadOutcome.EDITED
        if row_digest == shipped_digest:
            last_load.digest = shipped_digest
            return LoadOutcome.UNCHANGED
        outcome = LoadOutcome.UPDATED

    write_row(session, row, shipped_values)
    session.add(row)
    session.merge(
        LoadedContent(table_name=model.__tablename__, record_id=row.id, digest=shipped_digest)
    )
    return outcome


def calculate_digest(values: ArticleValues | StationValues) -> str:
    return hashlib.sha256(values.model_dump_json().encode()).hexdigest()


def write_article(_session: Session, article: Article, values: ArticleValues) -> None:
    for column_name, value in values.model_dump().items():
        setattr(article, column_name, value)


def write_station(session: Session, station: Station, values: StationValues) -> None:
    columns = values.model_dump(exclude={"activities", "related_article_ids"})
    for column_name, value in columns.items():
        setattr(station, column_name, value)
    station.activities = [StationActivity(**item.model_dump()) for item in values.activities]
    station.related_articles = [
        session.get_one(Article, article_id) for article_id in values.related_article_ids
    ]
