import pytest

from tests.alerts.replies import (
    BANQIAO,
    DAAN,
    EARTHQUAKES,
    LOCAL_EARTHQUAKES,
    RAIN,
    WENSHAN,
    build_cancellation_reply,
    build_cap_reply,
    build_earthquake,
    build_earthquake_reply,
    build_info,
    build_rain_reply,
)
from tests.support import parse_time

EPISODE_ID = "heavy_rain-63000-20260924T040000"


def list_ids(warnings):
    return [warning.id for warning in warnings]


def test_each_county_has_its_own_episode(ingest_reply):
    warnings = ingest_reply(RAIN, build_rain_reply(DAAN, WENSHAN, BANQIAO))

    assert [(warning.episode_id, warning.area) for warning in warnings] == [
        (EPISODE_ID, "臺北市大安區、文山區"),
        ("heavy_rain-65000-20260924T040000", "新北市板橋區"),
    ]


def test_county_wide_warning_is_one_warning_named_after_the_county(ingest_reply):
    assert [warning.area for warning in ingest_reply(RAIN, build_rain_reply("63"))] == ["臺北市"]


def test_levels_in_one_county_share_the_episode(ingest_reply):
    reply = build_cap_reply(build_info(DAAN), build_info(WENSHAN, label="豪雨"))

    assert list_ids(ingest_reply(RAIN, reply)) == [f"{EPISODE_ID}-2", f"{EPISODE_ID}-1"]


def test_message_that_expired_months_ago_is_not_a_warning(ingest_reply, clock):
    clock.advance(days=200)

    assert ingest_reply(RAIN, build_rain_reply()) == []


def test_warning_with_a_future_onset_is_active_at_once(ingest_reply):
    [warning] = ingest_reply(RAIN, build_rain_reply(onset="2026-09-24T09:00:00+08:00"))

    assert warning.onset_at == parse_time("2026-09-24 09:00")


class TestAfterAnAdvisory:
    @pytest.fixture(autouse=True)
    def ingest_advisory(self, ingest_reply):
        ingest_reply(RAIN, build_rain_reply(DAAN, effective="04:00", expires="10:00"))

    def test_reissue_updates_the_text_under_the_same_id(self, ingest_reply, clock):
        clock.set("2026-09-24 07:00")

        [warning] = ingest_reply(
            RAIN, build_rain_reply(effective="07:00", description="雨勢持續。")
        )

        assert (warning.id, warning.text) == (f"{EPISODE_ID}-1", "雨勢持續。")

    def test_wider_area_keeps_the_id(self, ingest_reply):
        warnings = ingest_reply(RAIN, build_rain_reply(DAAN, WENSHAN, effective="04:05"))

        assert list_ids(warnings) == [f"{EPISODE_ID}-1"]

    def test_upgrade_replaces_the_id_within_the_episode(self, ingest_reply):
        warnings = ingest_reply(RAIN, build_rain_reply(label="豪雨", effective="04:05"))

        assert list_ids(warnings) == [f"{EPISODE_ID}-2"]

    def test_cancellation_removes_the_warning(self, ingest_reply):
        assert ingest_reply(RAIN, build_cancellation_reply("04:05")) == []

    def test_county_missing_from_a_reissue_loses_its_warning(self, ingest_reply):
        warnings = ingest_reply(RAIN, build_rain_reply(BANQIAO, effective="04:05"))

        assert [warning.area for warning in warnings] == ["新北市板橋區"]

    def test_warning_after_a_cancellation_starts_a_new_episode(self, ingest_reply):
        ingest_reply(RAIN, build_cancellation_reply("04:05"))

        warnings = ingest_reply(RAIN, build_rain_reply(effective="04:10"))

        assert list_ids(warnings) == ["heavy_rain-63000-20260924T041000-1"]

    def test_reissue_minutes_after_expiry_continues_the_episode(self, ingest_reply, clock):
        clock.set("2026-09-24 10:05")
        ingest_reply(RAIN, build_rain_reply())

        warnings = ingest_reply(RAIN, build_rain_reply(effective="10:06", expires="16:00"))

        assert list_ids(warnings) == [f"{EPISODE_ID}-1"]

    def test_warning_an_hour_after_expiry_starts_a_new_episode(self, ingest_reply, clock):
        clock.set("2026-09-24 11:00")
        ingest_reply(RAIN, build_rain_reply())

        warnings = ingest_reply(RAIN, build_rain_reply(effective="11:01", expires="16:00"))

        assert list_ids(warnings) == ["heavy_rain-63000-20260924T110100-1"]

    def test_extension_found_after_an_outage_continues_the_episode(self, ingest_reply, clock):
        clock.set("2026-09-24 14:00")

        warnings = ingest_reply(RAIN, build_rain_reply(effective="13:00", expires="19:00"))

        assert list_ids(warnings) == [f"{EPISODE_ID}-1"]

    def test_warning_found_days_into_an_outage_starts_a_new_episode(self, ingest_reply, clock):
        clock.set("2026-09-27 14:00")
        reply = build_rain_reply(effective="2026-09-27T13:00", expires="2026-09-27T19:00")

        assert list_ids(ingest_reply(RAIN, reply)) == ["heavy_rain-63000-20260927T130000-1"]


def test_one_earthquake_is_one_episode_across_counties(ingest_reply):
    earthquake = build_earthquake("04:00", {"花蓮縣": "4級", "宜蘭縣": "3級", "南投縣": "3級"})

    warnings = ingest_reply(EARTHQUAKES, build_earthquake_reply(earthquake))

    assert [(warning.id, warning.area) for warning in warnings] == [
        ("earthquake-20260924T040000-2", "花蓮縣"),
        ("earthquake-20260924T040000-1", "宜蘭縣、南投縣"),
    ]


def test_local_earthquakes_that_share_a_number_are_separate_episodes(ingest_reply):
    earthquakes = [build_earthquake(time, {"花蓮縣": "3級"}) for time in ("04:00", "03:00")]

    assert len(ingest_reply(LOCAL_EARTHQUAKES, build_earthquake_reply(*earthquakes))) == 2


def test_earthquake_in_both_feeds_is_one_warning(ingest_reply):
    reply = build_earthquake_reply(build_earthquake("04:00", {"花蓮縣": "4級"}))
    ingest_reply(LOCAL_EARTHQUAKES, reply)

    assert list_ids(ingest_reply(EARTHQUAKES, reply)) == ["earthquake-20260924T040000-2"]


def test_earthquake_stays_after_aftershocks_displace_its_report(ingest_reply):
    ingest_reply(EARTHQUAKES, build_earthquake_reply(build_earthquake("03:00", {"花蓮縣": "6弱"})))
    aftershock = build_earthquake("04:00", {"花蓮縣": "2級"})

    warnings = ingest_reply(EARTHQUAKES, build_earthquake_reply(aftershock))

    assert list_ids(warnings) == ["earthquake-20260924T030000-5"]
