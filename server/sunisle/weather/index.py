import asyncio
from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime, timedelta
from functools import cached_property
from typing import NamedTuple, TypeVar

from sunisle.weather import feeds
from sunisle.weather.records import (
    AirQualityForecast,
    MarineObservation,
    Observation,
    Record,
    Site,
)
from sunisle.weather.schemas import ForecastPoint, SourceKind
from sunisle.weather.sites import ForecastSite, SiteIndex

MAX_STATION_AGE = timedelta(hours=2)

R = TypeVar("R", bound=Record)


class StoredRecord(NamedTuple):
    # An instance of the feed's `indexed_type`.
    record: Record
    # UTF-8, because one Chinese name makes a `str` take two bytes for every character.
    document: bytes
    received_at: datetime


def index_observations(observations: list[Observation]) -> SiteIndex[Observation]:
    return SiteIndex(observations, observations)


def index_forecasts(forecasts: Iterable[ForecastSite]) -> SiteIndex[ForecastSite]:
    items = list(forecasts)
    return SiteIndex(items, [item.site for item in items])


class WeatherIndex:
    """An immutable view of the stored records."""

    def __init__(self, records_by_feed: Mapping[str, Sequence[StoredRecord]]) -> None:
        self._records_by_feed = records_by_feed

    async def build_lookups(self) -> None:
        """Evaluates each cached property ahead of its first use, letting requests run between."""
        for name, attribute in vars(WeatherIndex).items():
            if isinstance(attribute, cached_property):
                getattr(self, name)
                await asyncio.sleep(0)

    @cached_property
    def last_received_at(self) -> datetime | None:
        """None until a feed has stored something."""
        stored_records = self._list_stored(*feeds.WEATHER_FEEDS)
        return max((stored.received_at for stored in stored_records), default=None)

    @cached_property
    def stations_received_at(self) -> datetime | None:
        """A report that was already old on arrival counts with its observation time."""
        stored_records = self._list_stored(feeds.TEN_MINUTE_STATION_FEED, feeds.HOURLY_STATION_FEED)
        times = (
            received_at
            if received_at - record.observed_at <= MAX_STATION_AGE
            else record.observed_at
            for record, _, received_at in stored_records
            if isinstance(record, Observation)
        )
        return max(times, default=None)

    @cached_property
    def stations(self) -> SiteIndex[Observation]:
        """A station that is in both feeds appears twice, its newer report first."""
        observations = self._list_records(Observation, feeds.TEN_MINUTE_STATION_FEED)
        observations += self._list_records(Observation, feeds.HOURLY_STATION_FEED)
        observations.sort(key=lambda observation: observation.observed_at, reverse=True)
        return index_observations(observations)

    @cached_property
    def uv_stations(self) -> SiteIndex[Observation]:
        return index_observations([item for item in self.stations.items if item.uv is not None])

    @cached_property
    def rain_gauges(self) -> SiteIndex[Observation]:
        return index_observations(self._list_records(Observation, feeds.RAIN_GAUGE_FEED))

    @cached_property
    def air_quality_stations(self) -> SiteIndex[Observation]:
        return index_observations(self._list_records(Observation, feeds.AIR_QUALITY_FEED))

    @cached_property
    def air_quality_forecasts(self) -> Mapping[str, AirQualityForecast]:
        forecasts = self._list_records(AirQualityForecast, feeds.AIR_QUALITY_FORECAST_FEED)
        return {forecast.site_id: forecast for forecast in forecasts}

    @cached_property
    def townships(self) -> Mapping[str, ForecastSite]:
        return self._group_forecasts("township", *feeds.TOWNSHIP_FEEDS)

    @cached_property
    def recreation_points(self) -> SiteIndex[ForecastSite]:
        return index_forecasts(
            forecast
            for category, category_feeds in feeds.RECREATION_FEEDS.items()
            for forecast in self._group_forecasts(category, *category_feeds).values()
        )

    @cached_property
    def coastal_areas(self) -> SiteIndex[ForecastSite]:
        return index_forecasts(self._group_forecasts("coastal_area", feeds.COASTAL_FEED).values())

    @cached_property
    def tide_locations(self) -> SiteIndex[ForecastSite]:
        return index_forecasts(self._group_forecasts("tide_location", feeds.TIDE_FEED).values())

    @cached_property
    def marine_stations(self) -> SiteIndex[tuple[Site, MarineObservation]]:
        sites = {site.site_id: site for site in self._list_records(Site, feeds.MARINE_STATION_FEED)}
        items = [
            (sites[observation.site_id], observation)
            for observation in self._list_records(MarineObservation, feeds.MARINE_OBSERVATION_FEED)
            if observation.site_id in sites
        ]
        return SiteIndex(items, [site for site, _ in items])

    def list_forecast_points(self) -> list[ForecastPoint]:
        return [
            ForecastPoint(
                id=f"{category}:{site_id}",
                name=forecast.site.name,
                category=category,
                lat=round(forecast.site.lat, 5),
                lon=round(forecast.site.lon, 5),
            )
            for category, category_feeds in feeds.RECREATION_FEEDS.items()
            for site_id, forecast in self._group_forecasts(category, *category_feeds).items()
        ]

    def _list_stored(self, *weather_feeds: feeds.WeatherFeed) -> list[StoredRecord]:
        return [item for feed in weather_feeds for item in self._records_by_feed.get(feed.id, ())]

    def _list_records(self, record_type: type[R], feed: feeds.WeatherFeed) -> list[R]:
        records = (stored.record for stored in self._list_stored(feed))
        return [record for record in records if isinstance(record, record_type)]

    def _group_forecasts(
        self, kind: SourceKind, *weather_feeds: feeds.WeatherFeed
    ) -> dict[str, ForecastSite]:
        forecasts: dict[str, ForecastSite] = {}
        for site, document, received_at in self._list_stored(*weather_feeds):
            if not isinstance(site, Site):
                continue
            forecast = ForecastSite(site, kind, received_at, (document,))
            if (other := forecasts.get(site.site_id)) is not None:
                # A forecast made of two products is as old as the older one.
                received_at = min(received_at, other.received_at)
                forecast = ForecastSite(site, kind, received_at, (*other.documents, document))
            forecasts[site.site_id] = forecast
        return forecasts
