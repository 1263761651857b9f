"""Resolves the geocodes and area names of CWA's warning feeds to township codes."""

from collections.abc import Iterable
from functools import cache

from sunisle.geography.townships import Township, get_townships

# Forecast regions that are not counties.
REGIONS = {
    "基隆北海岸": (
        *("基隆市", "新北市淡水區", "新北市三芝區", "新北市石門區"),
        *("新北市金山區", "新北市萬里區", "新北市瑞芳區", "新北市貢寮區", "新北市雙溪區"),
    ),
    "恆春半島": (
        *("屏東縣恆春鎮", "屏東縣車城鄉", "屏東縣滿州鄉"),
        *("屏東縣枋山鄉", "屏東縣獅子鄉", "屏東縣牡丹鄉"),
    ),
    "蘭嶼綠島": ("臺東縣蘭嶼鄉", "臺東縣綠島鄉"),
}

# The shores that each sea area adjoins; only their coastal townships are meant. The seven
# large areas follow the polygons of a typhoon bulletin, which miss parts of the shore.
SEA_AREAS = {
    "臺灣北部海面": ("基隆市", "新北市", "桃園市", "連江縣", "金門縣烏坵鄉"),
    "臺灣東北部海面": ("宜蘭縣", "花蓮縣", "新北市貢寮區"),
    "臺灣東南部海面": ("臺東縣", "花蓮縣豐濱鄉", "屏東縣牡丹鄉", "屏東縣滿州鄉", "屏東縣恆春鎮"),
    "巴士海峽": ("臺東縣蘭嶼鄉", "屏東縣恆春鎮", "屏東縣滿州鄉", "屏東縣車城鄉"),
    "巴士海峽東部": ("臺東縣蘭嶼鄉", "屏東縣恆春鎮", "屏東縣滿州鄉"),
    "巴士海峽西部": ("屏東縣恆春鎮", "屏東縣滿州鄉", "屏東縣車城鄉"),
    "臺灣海峽北部": (
        *("桃園市新屋區", "桃園市觀音區", "新竹縣", "新竹市", "苗栗縣", "臺中市"),
        *("彰化縣", "雲林縣", "嘉義縣", "臺南市", "澎湖縣", "金門縣"),
    ),
    "臺灣海峽南部": ("臺南市南區", "臺南市安南區", "臺南市安平區", "高雄市", "屏東縣"),
    "澎湖海面": ("澎湖縣",),
    "金門海面": ("金門縣",),
    "馬祖海面": ("連江縣",),
    # Known, but outside coverage.
    "東沙島海面": (),
    "東沙島海域": (),
}


@cache
def _get_townships_by_name() -> dict[str, list[Township]]:
    townships_by_name: dict[str, list[Township]] = {}
    for township in get_townships().values():
        for name in (township.county_name, township.county_name + township.name):
            townships_by_name.setdefault(name, []).append(township)
    return townships_by_name


def _list_townships(names: Iterable[str]) -> list[Township]:
    return [township for name in names for township in _get_townships_by_name()[name]]


def resolve_area_name(area_name: str) -> frozenset[str] | None:
    """Return the townships of a county, township, region or sea area; None when unknown."""
    name = area_name.strip().replace("台", "臺")
    if name in SEA_AREAS:
        return frozenset(item.code for item in _list_townships(SEA_AREAS[name]) if item.is_coastal)
    # CWA publishes no boundary for a county's mountains or lowlands, so both mean the county.
    name = name.removesuffix("山區") if name[3:] == "山區" else name.removesuffix("平地")
    if name in REGIONS or name in _get_townships_by_name():
        return frozenset(item.code for item in _list_townships(REGIONS.get(name, [name])))
    return None


def resolve_geocode(geocode: str) -> frozenset[str] | None:
    """Return the townships of a 2, 5, 7 or 8-digit geocode; None when unknown."""
    if len(geocode) == 7 and geocode.startswith("6"):
        geocode = f"{geocode[:2]}000{geocode[3:5]}"
    code = geocode.ljust(8, "0")
    townships = get_townships().values()
    codes = {item.code for item in townships if code in (item.code, item.county_code + "000")}
    return frozenset(codes) or None
