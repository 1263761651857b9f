"""W-C0033-002, which carries the rain warning by county when the CAP feed is unreadable."""

from functools import partial

from pydantic import AliasPath, Field

from sunisle.alerts.bulletins import Bulletin, FeedReport
from sunisle.alerts.levels import WarningKind
from sunisle.providers.cap import CapModel, CapText
from sunisle.providers.parsing import ProviderTime, find_records, select_path
from sunisle.providers.warning_areas import resolve_area_name
from sunisle.providers.warning_reports import (
    RAIN_LEVELS,
    OptionalProviderTime,
    combine_areas,
    create_cancellation_report,
    find_level,
    get_expiry,
    parse_messages,
)


class ValidTime(CapModel):
    start_time: OptionalProviderTime = None
    end_time: OptionalProviderTime = None


class DatasetInfo(CapModel):
    dataset_description: str
    issue_time: ProviderTime
    valid_time: ValidTime = ValidTime()


class HazardRecord(CapModel):
    dataset_info: DatasetInfo
    text: CapText = Field("", validation_alias=AliasPath("contents", "content", "contentText"))
    hazard_conditions: object = None


def parse_rain_fallback(body: bytes) -> FeedReport:
    return parse_messages(find_records(body, "records.record"), _parse_record)


def _select_texts(document: object, path: str) -> list[str]:
    return [str(item) for item in select_path(document, path) or []]


def _parse_record(item: object) -> FeedReport:
    record = HazardRecord.model_validate(item)
    info = record.dataset_info
    hazards = [
        hazard
        for hazard in select_path(record.hazard_conditions, "hazards.hazard.info") or []
        if _find_rain_level(hazard)
    ]
    if hazards:
        return parse_messages(hazards, partial(_parse_hazard, record))
    if find_level(info.dataset_description, RAIN_LEVELS) is None:
        # The dataset also holds wind and fog records.
        return FeedReport()
    if record.hazard_conditions:
        raise ValueError("hazardConditions of a rain record has no rain hazard")
    # A cancellation keeps its title and a future end time, but has no hazards.
    return create_cancellation_report(info.issue_time)


def _find_rain_level(hazard: object) -> int | None:
    return find_level("".join(_select_texts(hazard, "phenomena")), RAIN_LEVELS)


def _parse_hazard(record: HazardRecord, hazard: object) -> FeedReport:
    info = record.dataset_info
    area_names = _select_texts(hazard, "affectedAreas.location.locationName")
    areas = [resolve_area_name(name) for name in area_names]
    onset_at = info.valid_time.start_time or info.issue_time
    bulletin = Bulletin(
        kind=WarningKind.HEAVY_RAIN,
        level=_find_rain_level(hazard),
        township_codes=combine_areas(areas),
        text=record.text,
        issued_at=info.issue_time,
        onset_at=onset_at,
        expires_at=get_expiry(info.valid_time.end_time, onset_at),
    )
    return FeedReport(
        bulletins=[bulletin], issued_at=info.issue_time, skipped_count=areas.count(None)
    )
