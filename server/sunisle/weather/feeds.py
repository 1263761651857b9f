from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from typing import TypeVar

from sunisle.ingestion.feed import Feed, FeedResult, FeedRun
from sunisle.providers.air_quality import parse_air_quality_forecasts, parse_air_quality_stations
from sunisle.providers.client import ProviderClient
from sunisle.providers.datasets import RECREATION_DATASET_IDS, TOWNSHIP_DATASET_IDS
from sunisle.providers.forecasts import (
    parse_coastal_forecasts,
    parse_recreation_forecasts,
    parse_township_forecasts,
)
from sunisle.providers.marine import parse_marine_observations, parse_marine_stations, parse_tides
from sunisle.providers.parsing import ParseResult
from sunisle.providers.stations import parse_stations
from sunisle.weather.records import (
    AirQualityForecast,
    MarineObservation,
    Observation,
    Record,
    Site,
)
from sunisle.weather.schemas import PointCategory
from sunisle.weather.storage import store_records

WEATHER_CHANNEL = "weather"

R = TypeVar("R", bound=Record)


@dataclass(frozen=True, kw_only=True)
class WeatherFeed(Feed):
    # What the index parses on reload. For forecasts it is only the `Site`; the rest is parsed
    # when a request needs it, which keeps a reload short.
    indexed_type: type[Record]


def define_feed(
    feed_id: str,
    description: str,
    interval: timedelta,
    fetch: Callable[[ProviderClient, str], bytes],
    parse: Callable[[bytes], ParseResult[R]],
    indexed_type: type[Record] = Site,
) -> WeatherFeed:
    def ingest(run: FeedRun) -> FeedResult:
        return store_records(run, parse(fetch(run.client, feed.dataset_id)))

    feed = WeatherFeed(
        id=feed_id,
        description=description,
        interval=interval,
        ingest=ingest,
        channel=WEATHER_CHANNEL,
        requires_moenv_key=fetch is ProviderClient.fetch_moenv,
        indexed_type=indexed_type,
    )
    return feed


# One request per county, so that a failure leaves the other counties current.
TOWNSHIP_FEEDS = tuple(
    define_feed(
        f"F-D0047-093/{county_code}",
        f"Township forecasts of county {county_code}",
        timedelta(hours=3),
        partial(ProviderClient.fetch_cwa_rest, params={"locationId": ",".join(dataset_ids)}),
        parse_township_forecasts,
    )
    for county_code, dataset_ids in TOWNSHIP_DATASET_IDS.items()
)
RECREATION_FEEDS: Mapping[PointCategory, tuple[WeatherFeed, ...]] = {
    category: tuple(
        define_feed(
            dataset_id,
            f"{product} {category.replace('_', ' ')} forecasts",
            timedelta(hours=6),
            ProviderClient.fetch_cwa_file,
            parse_recreation_forecasts,
        )
        for product, dataset_id in zip(("3-day", "1-week"), dataset_ids, strict=True)
    )
    for category, dataset_ids in RECREATION_DATASET_IDS.items()
}
HOURLY_STATION_FEED = define_feed(
    "O-A0001-001",
    "Weather stations, hourly",
    timedelta(minutes=30),
    ProviderClient.fetch_cwa_rest,
    parse_stations,
    Observation,
)
TEN_MINUTE_STATION_FEED = define_feed(
    "O-A0003-001",
    "Weather stations and UV, every 10 minutes",
    timedelta(minutes=10),
    ProviderClient.fetch_cwa_rest,
    parse_stations,
    Observation,
)
RAIN_GAUGE_FEED = define_feed(
    "O-A0002-001",
    "Rain gauges",
    timedelta(minutes=10),
    ProviderClient.fetch_cwa_rest,
    parse_stations,
    Observation,
)
AIR_QUALITY_FEED = define_feed(
    "aqx_p_432",
    "Air quality stations",
    timedelta(minutes=30),
    ProviderClient.fetch_moenv,
    parse_air_quality_stations,
    Observation,
)
AIR_QUALITY_FORECAST_FEED = define_feed(
    "aqf_p_01",
    "Air quality forecasts",
    timedelta(hours=3),
    ProviderClient.fetch_moenv,
    parse_air_quality_forecasts,
    AirQualityForecast,
)
COASTAL_FEED = define_feed(
    "F-D0047-095",
    "Coastal forecasts",
    timedelta(hours=3),
    ProviderClient.fetch_cwa_file,
    parse_coastal_forecasts,
)
TIDE_FEED = define_feed(
    "F-A0021-001", "Tide tables", timedelta(days=1), ProviderClient.fetch_cwa_rest, parse_tides
)
MARINE_STATION_FEED = define_feed(
    "O-B0076-001",
    "Positions of buoys and tide gauges",
    timedelta(days=1),
    ProviderClient.fetch_cwa_file,
    parse_marine_stations,
)
MARINE_OBSERVATION_FEED = define_feed(
    "O-B0075-001",
    "Buoy and tide gauge observations",
    timedelta(hours=1),
    ProviderClient.fetch_cwa_rest,
    parse_marine_observations,
    MarineObservation,
)

WEATHER_FEEDS = (
    HOURLY_STATION_FEED,
    TEN_MINUTE_STATION_FEED,
    RAIN_GAUGE_FEED,
    AIR_QUALITY_FEED,
    AIR_QUALITY_FORECAST_FEED,
    *TOWNSHIP_FEEDS,
    *(feed for feeds in RECREATION_FEEDS.values() for feed in feeds),
    COASTAL_FEED,
    TIDE_FEED,
    MARINE_STATION_FEED,
    MARINE_OBSERVATION_FEED,
)
