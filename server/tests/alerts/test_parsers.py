import copy
from contextlib import suppress
from functools import partial

import orjson
import pytest
from hypothesis import given
from hypothesis import strategies as st

from sunisle.alerts.levels import LEVELS, MarineLevel, WarningKind
from sunisle.geography.townships import get_townships
from sunisle.providers.cap import parse_cap_feed
from sunisle.providers.earthquakes import parse_earthquake_feed
from sunisle.providers.errors import ProviderError
from sunisle.providers.rain_fallback import parse_rain_fallback
from sunisle.providers.sea_alerts import parse_sea_alert_feed
from sunisle.providers.warning_areas import SEA_AREAS, resolve_area_name, resolve_geocode
from tests.alerts import replies
from tests.support import parse_time


def parse_cap(reply, kind=WarningKind.HEAVY_RAIN):
    return parse_cap_feed(orjson.dumps(reply), kind).bulletins


def parse_earthquake(intensities):
    reply = replies.build_earthquake_reply(replies.build_earthquake("04:00", intensities))
    return parse_earthquake_feed(orjson.dumps(reply)).bulletins


def parse_sea(statuses, **options):
    return parse_sea_alert_feed(orjson.dumps(replies.build_sea_reply(statuses, **options)))


def list_names(codes):
    return [get_townships()[code].name for code in sorted(codes)]


@pytest.mark.parametrize(
    ("geocode", "expected_code"),
    [("63000080", "63000080"), ("6300800", "63000080"), ("1000404", "10004040")],
)
def test_township_geocode_resolves_to_one_township(geocode, expected_code):
    assert resolve_geocode(geocode) == {expected_code}


@pytest.mark.parametrize(
    ("geocode", "expected_count"), [("63", 12), ("63000000", 12), ("09007", 4)]
)
def test_county_geocode_resolves_to_all_its_townships(geocode, expected_count):
    assert len(resolve_geocode(geocode)) == expected_count


def test_area_name_accepts_both_spellings_of_tai():
    assert resolve_area_name("台北市大安區") == {"63000030"}


def test_township_name_ending_in_mountain_district_is_not_a_county():
    assert resolve_area_name("臺北市中山區") == {"63000040"}


def test_north_coast_region_includes_shuangxi():
    assert "雙溪區" in list_names(resolve_area_name("基隆北海岸"))


def test_sea_areas_cover_every_coastal_township():
    covered_codes = {code for name in SEA_AREAS for code in resolve_area_name(name)}

    assert covered_codes == {item.code for item in get_townships().values() if item.is_coastal}


@pytest.mark.parametrize(
    ("label", "expected_level"),
    [("大雨", 1), ("豪雨", 2), ("大豪雨", 3), ("超大豪雨", 4), ("新", 1)],
)
def test_rain_level_follows_its_label(label, expected_level):
    assert parse_cap(replies.build_rain_reply(label=label))[0].level == expected_level


@pytest.mark.parametrize(
    ("label", "expected_level"), [("高溫黃色燈號", 1), ("高溫橙色38燈號", 2), ("高溫紅色燈號", 3)]
)
def test_heat_level_follows_its_color(label, expected_level):
    reply = replies.build_cap_reply(replies.build_info(label=label))

    assert parse_cap(reply, WarningKind.HEAT)[0].level == expected_level


@pytest.mark.parametrize(("color", "expected_level"), [("橙色", 2), ("紅色", 3), ("紫色", 4)])
def test_rain_level_with_an_unknown_label_follows_its_color(color, expected_level):
    reply = replies.build_rain_reply(parameter=[{"valueName": "alert_color", "value": color}])

    assert parse_cap(reply)[0].level == expected_level


def test_wind_level_without_parameters_follows_the_headline():
    info = replies.build_info(parameter=[], headline="陸上強風特報(橙色燈號)")

    assert parse_cap(replies.build_cap_reply(info), WarningKind.STRONG_WIND)[0].level == 2


@pytest.mark.parametrize("marker", [{"urgency": "Past"}, {"headline": "解除大雨特報"}])
def test_cancellation_yields_no_bulletin(marker):
    assert parse_cap(replies.build_rain_reply("63", **marker)) == []


@pytest.mark.parametrize("expires", [None, "", "-"])
def test_message_without_an_end_time_gets_a_bounded_expiry(expires):
    reply = replies.build_cap_reply(replies.build_info() | {"expires": expires})

    assert parse_cap(reply)[0].expires_at == parse_time("2026-09-24 16:00")


def test_time_without_an_offset_is_taiwan_time():
    reply = replies.build_rain_reply(expires="2026-09-24T10:00:00")

    assert parse_cap(reply)[0].expires_at == parse_time("2026-09-24T02:00:00+00:00")


def test_description_with_child_elements_becomes_readable_text():
    sections = [{"title": "位置", "value": "宜蘭東方"}, {"title": "動態", "value": "向北"}]
    reply = replies.build_rain_reply(description={"section": sections})

    assert parse_cap(reply)[0].text == "【位置】\n宜蘭東方\n\n【動態】\n向北"


def test_unknown_area_is_skipped():
    assert parse_cap(replies.build_rain_reply("99999", replies.DAAN))[0].township_codes == {
        "63000030"
    }


def test_unreadable_message_does_not_discard_the_others():
    assert len(parse_cap(replies.build_cap_reply({"effective": "-"}, replies.build_info()))) == 1


def test_reply_without_any_readable_message_is_an_error():
    with pytest.raises(ProviderError):
        parse_cap(replies.build_rain_reply("99999"))


def test_typhoon_sea_warning_is_marine_for_coastal_townships():
    [bulletin] = parse_cap(replies.build_typhoon_reply(sea_areas=["巴士海峽西部"]), "typhoon")

    assert (bulletin.kind, list_names(bulletin.township_codes)) == (
        "marine",
        ["恆春鎮", "車城鄉", "滿州鄉"],
    )


@pytest.mark.parametrize("name", ["東沙島海域", "東沙島海面"])
def test_typhoon_warning_for_dongsha_alone_is_readable_and_empty(name):
    assert parse_cap(replies.build_typhoon_reply(sea_areas=[name]), WarningKind.TYPHOON) == []


def test_typhoon_land_warning_replaces_marine_in_its_counties():
    reply = replies.build_typhoon_reply(sea_areas=["巴士海峽東部"], county_codes=["10013000"])

    land, sea = parse_cap(reply, WarningKind.TYPHOON)

    assert (len(land.township_codes), list_names(sea.township_codes)) == (33, ["蘭嶼鄉"])


@pytest.mark.parametrize(
    ("intensity", "expected_severities"),
    [("2級", []), ("3級", ["advisory"]), ("4級", ["warning"]), ("6弱", ["warning"])],
)
def test_earthquake_severity_follows_county_intensity(intensity, expected_severities):
    bulletins = parse_earthquake({"花蓮縣": intensity})

    assert [LEVELS[item.kind][item.level].severity for item in bulletins] == expected_severities


def test_earthquake_summary_row_covers_each_of_its_counties():
    [bulletin] = parse_earthquake({"嘉義市、新竹市": "3級"})

    assert {code[:5] for code in bulletin.township_codes} == {"10018", "10020"}


def test_earthquake_without_an_end_time_lasts_eight_hours():
    assert parse_earthquake({"花蓮縣": "4級"})[0].expires_at == parse_time("2026-09-24 12:00")


@pytest.mark.parametrize(
    ("status", "expected_levels"),
    [
        ("低於警戒", []),
        ("低於注意", []),
        ("None", []),
        (None, []),
        ("潮位注意", [MarineLevel.SPRING_TIDE]),
        ("長浪警戒", [MarineLevel.SWELL]),
        ("暴潮警戒", [MarineLevel.STORM_SURGE]),
        ("巨浪警戒", [MarineLevel.HUGE_WAVES]),
    ],
)
def test_marine_level_follows_the_station_status(status, expected_levels):
    assert [item.level for item in parse_sea({"花蓮": status}).bulletins] == expected_levels


def test_station_alert_covers_the_coastal_townships_near_it():
    [bulletin] = parse_sea({"蘭嶼浮標": "長浪警戒"}).bulletins

    assert list_names(bulletin.township_codes) == ["蘭嶼鄉"]


def test_file_with_the_former_root_key_parses():
    assert len(parse_sea({"花蓮": "暴潮警戒"}, root="cwbopendata").bulletins) == 1


JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers(-(2**63), 2**63 - 1) | st.floats() | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=4,
)


def list_positions(node):
    keys = node if isinstance(node, dict) else range(len(node)) if isinstance(node, list) else []
    return [position for key in keys for position in [(node, key), *list_positions(node[key])]]


@pytest.mark.parametrize(
    ("parse_feed", "reply"),
    [
        (partial(parse_cap_feed, kind=WarningKind.HEAVY_RAIN), replies.build_rain_reply()),
        (
            partial(parse_cap_feed, kind=WarningKind.TYPHOON),
            replies.build_typhoon_reply(sea_areas=["巴士海峽"], county_codes=["63"]),
        ),
        (parse_rain_fallback, replies.build_fallback_reply("臺北市", issue_time="04:00")),
        (
            parse_earthquake_feed,
            replies.build_earthquake_reply(replies.build_earthquake("04:00", {"花蓮縣": "4級"})),
        ),
        (parse_sea_alert_feed, replies.build_sea_reply({"花蓮": "暴潮警戒"})),
    ],
)
@given(data=st.data())
def test_corrupt_value_yields_valid_bulletins_or_a_provider_error(parse_feed, reply, data):
    corrupt_reply = copy.deepcopy(reply)
    parent, key = data.draw(st.sampled_from(list_positions(corrupt_reply)))
    parent[key] = data.draw(JSON_VALUES)

    with suppress(ProviderError):
        for bulletin in parse_feed(orjson.dumps(corrupt_reply)).bulletins:
            assert bulletin.level in LEVELS[bulletin.kind]
            assert bulletin.township_codes <= get_townships().keys()
