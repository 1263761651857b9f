from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query, Request

from sunisle.content import articles, stations
from sunisle.content.media import MediaUrlBuilder
from sunisle.content.models import ID_PATTERN, MAX_ID_LENGTH, ArticleCategory
from sunisle.content.schemas import Article, ArticleSummary, Station, StationSummary
from sunisle.dependencies import RequestLanguage, RequestSession, RequestTime
from sunisle.errors import DataUnavailableError, NotFoundError, describe_errors

router = APIRouter(tags=["content"], responses=describe_errors(DataUnavailableError))


async def get_media_url_builder(request: Request) -> MediaUrlBuilder:
    # The address that the client used is the one address that it is known to reach.
    return MediaUrlBuilder(str(request.base_url))


RequestMedia = Annotated[MediaUrlBuilder, Depends(get_media_url_builder)]
ContentId = Annotated[str, Path(alias="id", pattern=ID_PATTERN, max_length=MAX_ID_LENGTH)]


@router.get("/articles")
async def list_articles(
    session: RequestSession,
    language: RequestLanguage,
    media: RequestMedia,
    category: Annotated[ArticleCategory | None, Query(description="Omit for all")] = None,
) -> list[ArticleSummary]:
    """Published science and health articles in the editors' order, without their bodies."""
    return await articles.list_articles(session, category=category, language=language, media=media)


@router.get("/articles/{id}", responses=describe_errors(NotFoundError))
async def get_article(
    article_id: ContentId, session: RequestSession, language: RequestLanguage, media: RequestMedia
) -> Article:
    """One article with its Markdown body, images and sources."""
    return await articles.get_article(
        session, article_id=article_id, language=language, media=media
    )


@router.get("/stations")
async def list_stations(
    session: RequestSession, language: RequestLanguage, media: RequestMedia
) -> list[StationSummary]:
    """The staffed weather stations in the editors' order."""
    return await stations.list_stations(session, language=language, media=media)


@router.get("/stations/{id}", responses=describe_errors(NotFoundError))
async def get_station(
    station_id: ContentId,
    session: RequestSession,
    now: RequestTime,
    language: RequestLanguage,
    media: RequestMedia,
) -> Station:
    """One station's history, observer duties, nearby activities and panorama."""
    return await stations.get_station(
        session, station_id=station_id, today=now.date(), language=language, media=media
    )
