import asyncio
import time
from datetime import datetime
from typing import NamedTuple

from cachetools import LRUCache
from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sunisle.alerts.index import WarningIndex
from sunisle.clock import TAIWAN_TIME
from sunisle.context import Context
from sunisle.errors import DataUnavailableError, OutsideCoverageError
from sunisle.geography.cells import find_cell
from sunisle.ingestion.models import FeedStatus
from sunisle.weather.feeds import WEATHER_FEEDS, WeatherFeed
from sunisle.weather.index import StoredRecord, WeatherIndex
from sunisle.weather.models import SiteRecord
from sunisle.weather.responses import CompressedJson, compress_json
from sunisle.weather.schemas import ForecastPoint
from sunisle.weather.sites import Location
from sunisle.weather.snapshot import serialize_snapshot
from sunisle.weather.warmup import warm_section_caches

# Holds every land cell while no warning is in force.
MAX_CACHE_BYTES = 64 * 1024 * 1024
# Snapshots are computed for the start of a time slot, so one serves the whole slot.
TIME_SLOT_SECONDS = 300
# New data outdates every snapshot at once. Spacing the rebuilds keeps latency level under load.
MIN_REBUILD_INTERVAL_SECONDS = 0.003
# A reload yields to requests after each batch.
RELOAD_BATCH_SIZE = 25

FORECAST_POINTS_ADAPTER = TypeAdapter(list[ForecastPoint])


class CachedSnapshot(NamedTuple):
    generation: int
    time_slot: int
    alerts_hash: int
    document: CompressedJson


def get_time_slot(now: datetime) -> int:
    return int(now.timestamp()) // TIME_SLOT_SECONDS


def get_slot_start(time_slot: int) -> datetime:
    return datetime.fromtimestamp(time_slot * TIME_SLOT_SECONDS, TAIWAN_TIME)


async def load_records(session: AsyncSession, feed: WeatherFeed) -> list[StoredRecord]:
    rows = await session.stream(
        select(SiteRecord.data, SiteRecord.received_at)
        .where(SiteRecord.feed_id == feed.id)
        .order_by(SiteRecord.site_id)
    )
    return [
        StoredRecord(feed.indexed_type.model_validate_json(data), data.encode(), received_at)
        async for batch in rows.partitions(RELOAD_BATCH_SIZE)
        for data, received_at in batch
    ]


class WeatherService:
    """Answers from memory. Only `reload` uses the database."""

    def __init__(self, context: Context) -> None:
        self._context = context
        self._reload_lock = asyncio.Lock()
        self._revisions: dict[str, int] = {}
        self._records_by_feed: dict[str, list[StoredRecord]] = {}
        self._index = WeatherIndex({})
        self._generation = 0
        self._next_rebuild_time = 0.0
        self._forecast_points: CompressedJson | None = None
        self._snapshots: LRUCache[tuple[float, float], CachedSnapshot] = LRUCache(
            MAX_CACHE_BYTES, getsizeof=lambda snapshot: len(snapshot.document.body)
        )

    @property
    def has_data(self) -> bool:
        return self._index.last_received_at is not None

    async def reload(self) -> None:
        """Loads the feeds whose revision changed, then switches to the new index at once."""
        async with self._reload_lock, self._context.database.async_sessions() as session:
            records_by_feed = self._records_by_feed.copy()
            rows = await session.execute(select(FeedStatus.feed_id, FeedStatus.revision))
            revisions = dict(rows.tuples().all())
            for feed in WEATHER_FEEDS:
                if revisions.get(feed.id) != self._revisions.get(feed.id):
                    records_by_feed[feed.id] = await load_records(session, feed)
            index = WeatherIndex(records_by_feed)
            await index.build_lookups()
            self._revisions = revisions
            self._records_by_feed = records_by_feed
            self._index = index
            self._generation += 1
            self._forecast_points = None
        await warm_section_caches(index, get_slot_start(get_time_slot(self._context.clock())))

    def get_snapshot(self, lat: float, lon: float, warnings: WarningIndex) -> CompressedJson:
        cell = find_cell(lat, lon)
        if cell is None:
            raise OutsideCoverageError
        key = round(lat, 2), round(lon, 2)
        now = self._context.clock()
        alerts_json = warnings.serialize_active(now, cell.township_codes)
        time_slot = get_time_slot(now)
        alerts_hash = hash(alerts_json)
        snapshot = self._snapshots.get(key)
        if snapshot is None or self._should_rebuild(snapshot, time_slot, alerts_hash):
            document = serialize_snapshot(
                self._index,
                Location(*key, cell),
                get_slot_start(time_slot),
                alerts_json=alerts_json,
                is_sample_data=self._context.is_sample_data,
            )
            snapshot = self._snapshots[key] = CachedSnapshot(
                self._generation, time_slot, alerts_hash, compress_json(document)
            )
        return snapshot.document

    def get_forecast_points(self) -> CompressedJson:
        if self._forecast_points is None:
            points = self._index.list_forecast_points()
            # An empty list would replace the copy that the app has cached.
            if not points:
                raise DataUnavailableError("No recreation forecast has been ingested yet")
            self._forecast_points = compress_json(FORECAST_POINTS_ADAPTER.dump_json(points))
        return self._forecast_points

    def _should_rebuild(self, snapshot: CachedSnapshot, time_slot: int, alerts_hash: int) -> bool:
        """New weather can wait its turn until the next time slot ends; a warning never waits."""
        if snapshot.alerts_hash != alerts_hash or time_slot - snapshot.time_slot not in (0, 1):
            return True
        is_current = snapshot.generation == self._generation and snapshot.time_slot == time_slot
        if is_current or time.monotonic() < self._next_rebuild_time:
            return False
        self._next_rebuild_time = time.monotonic() + MIN_REBUILD_INTERVAL_SECONDS
        return True
