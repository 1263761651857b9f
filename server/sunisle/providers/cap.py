"""CWA's Common Alerting Protocol feeds: W-C0033-003 to -006 and W-C0034-001."""

from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

from sunisle.alerts.bulletins import Bulletin, FeedReport
from sunisle.alerts.levels import MarineLevel, WarningKind
from sunisle.providers.parsing import ProviderList, ProviderTime, find_records
from sunisle.providers.warning_areas import resolve_area_name, resolve_geocode
from sunisle.providers.warning_reports import (
    RAIN_LEVELS,
    OptionalProviderTime,
    combine_areas,
    create_cancellation_report,
    find_level,
    get_expiry,
    parse_messages,
)

COLOR_LEVELS = {"黃色": 1, "橙色": 2, "紅色": 3}
RAIN_COLOR_LEVELS = COLOR_LEVELS | {"紫色": 4}


def flatten_text(node: object) -> str:
    """Join the text of an element that may have children, such as a typhoon's sections."""
    match node:
        case str():
            return node.strip()
        case list():
            return "\n\n".join(filter(None, map(flatten_text, node)))
        case {"title": str(title), "value": value}:
            return f"【{title}】\n{flatten_text(value)}"
        case dict():
            # `typhoon-info` repeats the sections as machine-readable values.
            return flatten_text([child for name, child in node.items() if name != "typhoon-info"])
        case _:
            return ""


CapText = Annotated[str, BeforeValidator(flatten_text)]


class CapModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, coerce_numbers_to_str=True, str_strip_whitespace=True
    )


class CapValue(CapModel):
    value_name: str = ""
    value: str | None = None


class CapArea(CapModel):
    area_desc: CapText = ""
    geocode: CapValue | None = None

    @property
    def is_sea_area(self) -> bool:
        return self.area_desc.endswith(("海面", "海域")) or "海峽" in self.area_desc

    def resolve_townships(self) -> frozenset[str] | None:
        geocode = self.geocode and self.geocode.value
        return (resolve_geocode(geocode) if geocode else None) or resolve_area_name(self.area_desc)


class CapInfo(CapModel):
    urgency: CapText = ""
    effective: ProviderTime
    onset: OptionalProviderTime = None
    expires: OptionalProviderTime = None
    headline: CapText = ""
    description: CapText = ""
    instruction: CapText = ""
    parameter: ProviderList[CapValue] = []
    area: ProviderList[CapArea] = []

    def get_parameter(self, name: str) -> str:
        return next((item.value or "" for item in self.parameter if item.value_name == name), "")

    def create_bulletin(self, kind: WarningKind, level: int, codes: frozenset[str]) -> Bulletin:
        onset_at = self.onset or self.effective
        return Bulletin(
            kind=kind,
            level=level,
            township_codes=codes,
            text=flatten_text([self.description, self.instruction]),
            issued_at=self.effective,
            onset_at=onset_at,
            expires_at=get_expiry(self.expires, onset_at),
        )


def parse_cap_feed(body: bytes, kind: WarningKind) -> FeedReport:
    return parse_messages(find_records(body, "records.info"), lambda item: _parse_info(item, kind))


def _parse_info(item: object, kind: WarningKind) -> FeedReport:
    info = CapInfo.model_validate(item)
    areas = [area.resolve_townships() for area in info.area]
    # A cancellation lists all 22 counties and expires in the future, like a nationwide warning.
    if info.urgency == "Past" or info.headline.startswith("解除"):
        return create_cancellation_report(info.effective, areas)

    codes = combine_areas(areas)
    if kind == WarningKind.TYPHOON:
        land_areas = [area.resolve_townships() or () for area in info.area if not area.is_sea_area]
        land_codes = frozenset[str]().union(*land_areas)
        bulletins = [
            info.create_bulletin(WarningKind.TYPHOON, 1, land_codes),
            info.create_bulletin(
                WarningKind.MARINE, MarineLevel.TYPHOON_AT_SEA, codes - land_codes
            ),
        ]
    else:
        bulletins = [info.create_bulletin(kind, _read_level(info, kind), codes)]
    return FeedReport(
        bulletins=[item for item in bulletins if item.township_codes],
        issued_at=info.effective,
        skipped_count=areas.count(None),
    )


def _read_level(info: CapInfo, kind: WarningKind) -> int:
    # CAP's own `severity` does not follow CWA's levels. An unknown label keeps the warning.
    keywords = RAIN_LEVELS | RAIN_COLOR_LEVELS if kind == WarningKind.HEAVY_RAIN else COLOR_LEVELS
    # The headline comes last, because it names the highest level of the whole message.
    labels = info.get_parameter("severity_level"), info.get_parameter("alert_color"), info.headline
    return next(filter(None, (find_level(label, keywords) for label in labels)), 1)
