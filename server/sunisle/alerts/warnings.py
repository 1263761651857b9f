"""Turns bulletins into warnings: one for each episode and level."""

from collections.abc import Iterable, Set
from datetime import datetime

from sunisle.alerts.bulletins import Bulletin, is_same_earthquake
from sunisle.alerts.levels import LEVELS, WarningKind
from sunisle.alerts.schemas import Warning, WarningTitle
from sunisle.clock import to_taiwan_time
from sunisle.geography.townships import get_townships_by_county

ID_TIME_FORMAT = "%Y%m%dT%H%M%S"


def group_by_county(bulletins: Iterable[Bulletin]) -> dict[str, list[Bulletin]]:
    groups: dict[str, list[Bulletin]] = {}
    for bulletin in bulletins:
        for county_code, townships in get_townships_by_county().items():
            if codes := bulletin.township_codes & {township.code for township in townships}:
                county_bulletin = bulletin.model_copy(update={"township_codes": codes})
                groups.setdefault(county_code, []).append(county_bulletin)
    return groups


def group_by_earthquake(
    bulletins: Iterable[Bulletin], known_scopes: list[str]
) -> dict[str, list[Bulletin]]:
    """The scope of an earthquake is the origin time that was reported first."""
    groups: dict[str, list[Bulletin]] = {}
    for bulletin in bulletins:
        matching_scopes = (
            scope
            for scope in (*known_scopes, *groups)
            if is_same_earthquake(bulletin.onset_at, to_taiwan_time(datetime.fromisoformat(scope)))
        )
        scope = next(matching_scopes, _format_id_time(bulletin.onset_at))
        groups.setdefault(scope, []).append(bulletin)
    return groups


def create_episode_id(kind: WarningKind, scope: str, bulletins: list[Bulletin]) -> str:
    """The id depends only on the first bulletins, so a replayed reply gives the same one."""
    if kind == WarningKind.EARTHQUAKE:
        return f"{kind}-{scope}"
    return f"{kind}-{scope}-{_format_id_time(min(item.issued_at for item in bulletins))}"


def _format_id_time(time: datetime) -> str:
    return to_taiwan_time(time).strftime(ID_TIME_FORMAT)


def build_warnings(episode_id: str, bulletins: list[Bulletin]) -> list[Warning]:
    return [
        _merge_bulletins(episode_id, [item for item in bulletins if item.level == level])
        for level in sorted({bulletin.level for bulletin in bulletins})
    ]


def _merge_bulletins(episode_id: str, bulletins: list[Bulletin]) -> Warning:
    kind, level = bulletins[0].kind, bulletins[0].level
    definition = LEVELS[kind][level]
    township_codes = {code for bulletin in bulletins for code in bulletin.township_codes}
    return Warning(
        id=f"{episode_id}-{level}",
        episode_id=episode_id,
        kind=kind,
        severity=definition.severity,
        level=level,
        title=WarningTitle(zh_tw=definition.title, en=definition.title_en),
        area=_describe_area(township_codes),
        township_codes=sorted(township_codes),
        text="\n\n".join(dict.fromkeys(bulletin.text for bulletin in bulletins)),
        issued_at=max(bulletin.issued_at for bulletin in bulletins),
        onset_at=min(bulletin.onset_at for bulletin in bulletins),
        expires_at=max(bulletin.expires_at for bulletin in bulletins),
    )


def _describe_area(township_codes: Set[str]) -> str:
    descriptions = []
    for townships in get_townships_by_county().values():
        names = [township.name for township in townships if township.code in township_codes]
        if names:
            township_list = "" if len(names) == len(townships) else "、".join(names)
            descriptions.append(townships[0].county_name + township_list)
    return "、".join(descriptions)
