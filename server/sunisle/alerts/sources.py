"""The datasets that warnings come from, and how each is read."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from sunisle.alerts.bulletins import FeedReport
from sunisle.alerts.levels import WarningKind
from sunisle.providers.cap import parse_cap_feed
from sunisle.providers.client import ProviderClient
from sunisle.providers.earthquakes import parse_earthquake_feed
from sunisle.providers.errors import ProviderError
from sunisle.providers.rain_fallback import parse_rain_fallback
from sunisle.providers.sea_alerts import ALERT_VALIDITY, parse_sea_alert_feed

RAIN_FALLBACK_DATASET_ID = "W-C0033-002"
# A significant report is about 55 kB, and the feed is read every minute.
EARTHQUAKE_REPORT_COUNT = 3
EARTHQUAKE_BACKLOG_COUNT = 20

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class WarningSource:
    dataset_id: str
    description: str
    kinds: tuple[WarningKind, ...]
    # Receives the source, the client and the stored report.
    read: Callable[["WarningSource", ProviderClient, FeedReport], FeedReport]
    interval: timedelta = timedelta(minutes=1)
    # Set for a feed that is reissued on a schedule, where an old reply means that it has stalled.
    max_report_age: timedelta | None = None

    def has_stalled(self, report: FeedReport, now: datetime) -> bool:
        if self.max_report_age is None:
            return False
        return report.issued_at is None or now - report.issued_at > self.max_report_age


def read_cap(source: WarningSource, client: ProviderClient, _stored: FeedReport) -> FeedReport:
    return parse_cap_feed(client.fetch_cwa_rest(source.dataset_id), source.kinds[0])


def read_rain(source: WarningSource, client: ProviderClient, stored: FeedReport) -> FeedReport:
    try:
        return read_cap(source, client, stored)
    except ProviderError as error:
        logger.warning("Feed %s failed; reading its fallback: %s", source.dataset_id, error)
    fallback = parse_rain_fallback(client.fetch_cwa_rest(RAIN_FALLBACK_DATASET_ID))
    # The fallback names whole counties, so it must not widen a message already read by township.
    if stored.issued_at and fallback.issued_at and fallback.issued_at <= stored.issued_at:
        return stored
    return fallback


def read_earthquakes(
    source: WarningSource, client: ProviderClient, stored: FeedReport
) -> FeedReport:
    def fetch_reports(count: int) -> FeedReport:
        body = client.fetch_cwa_rest(source.dataset_id, {"limit": str(count)})
        return parse_earthquake_feed(body)

    latest = fetch_reports(EARTHQUAKE_REPORT_COUNT)
    new_times = [time for time in latest.origin_times if not stored.lists_earthquake(time)]
    # When every report is new, aftershocks may have displaced the main shock.
    if len(new_times) >= EARTHQUAKE_REPORT_COUNT:
        try:
            return fetch_reports(EARTHQUAKE_BACKLOG_COUNT)
        except ProviderError as error:
            logger.warning("Backlog of feed %s failed: %s", source.dataset_id, error)
    return latest


def read_sea_alerts(
    source: WarningSource, client: ProviderClient, _stored: FeedReport
) -> FeedReport:
    return parse_sea_alert_feed(client.fetch_cwa_file(source.dataset_id))


def create_sea_alert_source(dataset_id: str, description: str) -> WarningSource:
    return WarningSource(
        dataset_id,
        description,
        (WarningKind.MARINE,),
        read_sea_alerts,
        interval=timedelta(minutes=30),
        max_report_age=ALERT_VALIDITY,
    )


SOURCES = (
    WarningSource("W-C0033-003", "Heavy rain warnings", (WarningKind.HEAVY_RAIN,), read_rain),
    WarningSource("W-C0033-004", "Cold warnings", (WarningKind.COLD,), read_cap),
    WarningSource("W-C0033-005", "Heat warnings", (WarningKind.HEAT,), read_cap),
    WarningSource("W-C0033-006", "Strong wind warnings", (WarningKind.STRONG_WIND,), read_cap),
    WarningSource(
        "W-C0034-001", "Typhoon warnings", (WarningKind.TYPHOON, WarningKind.MARINE), read_cap
    ),
    WarningSource(
        "E-A0015-001", "Significant earthquakes", (WarningKind.EARTHQUAKE,), read_earthquakes
    ),
    WarningSource("E-A0016-001", "Local earthquakes", (WarningKind.EARTHQUAKE,), read_earthquakes),
    create_sea_alert_source("O-B0069-001", "Tide alerts"),
    create_sea_alert_source("O-B0070-001", "Wave alerts"),
)


def list_sources(kind: WarningKind) -> list[WarningSource]:
    return [source for source in SOURCES if kind in source.kinds]
