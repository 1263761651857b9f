from datetime import date

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from sunisle.content import schemas
from sunisle.content.activities import find_imported_activities, list_edited_activities
from sunisle.content.illustrations import get_panorama_path, get_picture_path, load_hotspots
from sunisle.content.localization import select_text
from sunisle.content.media import MediaUrlBuilder
from sunisle.content.models import Station
from sunisle.errors import NotFoundError
from sunisle.language import Language

TOURISM_ATTRIBUTIONS = {
    Language.ZH_TW: "部分景點與活動資料來自交通部觀光署（政府資料開放授權條款第 1 版）",
    Language.EN: "Includes data from the Tourism Administration (Open Government Data License 1.0)",
}


def summarize_station(
    station: Station, language: Language, media: MediaUrlBuilder
) -> schemas.StationSummary:
    image_path = station.photo_path or get_picture_path(station.id, station.setting)
    return schemas.StationSummary(
        id=station.id,
        name=select_text(language, station.name_zh, station.name_en),
        county=select_text(language, station.county_zh, station.county_en),
        summary=select_text(language, station.summary_zh, station.summary_en),
        lat=station.lat,
        lon=station.lon,
        altitude_m=station.altitude_m,
        setting=station.setting,
        image_url=media.build_url(image_path),
        is_image_illustration=not station.photo_path,
    )


async def list_stations(
    session: AsyncSession, *, language: Language, media: MediaUrlBuilder
) -> list[schemas.StationSummary]:
    query = select(Station).where(Station.is_published).order_by(Station.position, Station.id)
    return [summarize_station(station, language, media) for station in await session.scalars(query)]


async def get_station(
    session: AsyncSession,
    *,
    station_id: str,
    today: date,
    language: Language,
    media: MediaUrlBuilder,
) -> schemas.Station:
    station = await session.get(
        Station,
        station_id,
        options=[selectinload(Station.activities), selectinload(Station.related_articles)],
    )
    if station is None or not station.is_published:
        raise NotFoundError(f"No published station has id {station_id!r}")

    imported_activities = await find_imported_activities(session, station=station, today=today)
    activities = list_edited_activities(station, today, language) + imported_activities
    return schemas.Station(
        **dict(summarize_station(station, language, media)),
        history=select_text(language, station.history_zh, station.history_en),
        duties=select_text(language, station.duties_zh, station.duties_en),
        sources=station.sources,
        related_article_ids=[
            article.id for article in station.related_articles if article.is_published
        ],
        activities=sorted(activities, key=lambda activity: activity.date or date.max),
        activities_attribution=TOURISM_ATTRIBUTIONS[language] if imported_activities else None,
        panorama_url=media.build_url(station.panorama_path or get_panorama_path(station.setting)),
        is_panorama_illustration=not station.panorama_path,
        panorama_hotspots=[] if station.panorama_path else load_hotspots(language),
    )
