"""CWA's earthquake reports: E-A0015-001 (significant) and E-A0016-001 (local)."""

from datetime import timedelta

from pydantic import AliasPath, Field

from sunisle.alerts.bulletins import Bulletin, FeedReport
from sunisle.alerts.levels import WarningKind
from sunisle.providers.parsing import ProviderList, ProviderModel, ProviderTime, find_records
from sunisle.providers.warning_areas import resolve_area_name
from sunisle.providers.warning_reports import OptionalProviderTime, find_level, parse_messages

# Older reports have no end time; newer ones state this duration.
REPORT_VALIDITY = timedelta(hours=8)
INTENSITY_LEVELS = {"3級": 1, "4級": 2, "5弱": 3, "5強": 4, "6弱": 5, "6強": 6, "7級": 7}


class ShakingArea(ProviderModel):
    # A summary row joins several counties with `、`.
    county_name: str | None = None
    area_intensity: str | None = None


class EarthquakeReport(ProviderModel):
    report_content: str = ""
    issue_time: OptionalProviderTime = None
    end_time: OptionalProviderTime = Field(None, validation_alias=AliasPath("ValidTime", "EndTime"))
    origin_time: ProviderTime = Field(validation_alias=AliasPath("EarthquakeInfo", "OriginTime"))
    areas: ProviderList[ShakingArea] = Field(validation_alias=AliasPath("Intensity", "ShakingArea"))


def parse_earthquake_feed(body: bytes) -> FeedReport:
    return parse_messages(find_records(body, "records.Earthquake"), _parse_report)


def _parse_report(item: object) -> FeedReport:
    report = EarthquakeReport.model_validate(item)
    issued_at = report.issue_time or report.origin_time
    level_by_code: dict[str, int] = {}
    for area in report.areas:
        if level := find_level(area.area_intensity or "", INTENSITY_LEVELS):
            for county_name in (area.county_name or "").split("、"):
                for code in resolve_area_name(county_name) or ():
                    level_by_code[code] = max(level, level_by_code.get(code, level))
    bulletins = [
        Bulletin(
            kind=WarningKind.EARTHQUAKE,
            level=level,
            township_codes=frozenset(
                code for code, code_level in level_by_code.items() if code_level == level
            ),
            text=report.report_content,
            issued_at=issued_at,
            # Every local report has the same EarthquakeNo, so the origin time is the identity.
            onset_at=report.origin_time,
            expires_at=report.end_time or report.origin_time + REPORT_VALIDITY,
        )
        for level in sorted(set(level_by_code.values()))
    ]
    return FeedReport(bulletins=bulletins, origin_times=[report.origin_time], issued_at=issued_at)
