import pytest

from tests.alerts.replies import (
    BANQIAO,
    DAAN,
    HEAT,
    RAIN,
    TYPHOON,
    WENSHAN,
    build_cancellation,
    build_cancellation_reply,
    build_cap_reply,
    build_info,
    build_rain_reply,
    build_typhoon_reply,
    list_ids,
)
from tests.support import parse_time

EPISODE_ID = "heavy_rain-63000-20260924T040000"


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


def test_cancellation_of_one_county_keeps_the_other(ingest_reply):
    ingest_reply(RAIN, build_rain_reply(DAAN, BANQIAO))

    warnings = ingest_reply(RAIN, build_cap_reply(build_cancellation("63", effective="04:05")))

    assert [warning.area for warning in warnings] == ["新北市板橋區"]


def test_cancellation_ends_an_earlier_message_of_the_same_reply(ingest_reply):
    reply = build_cap_reply(build_info(DAAN), build_cancellation("63", effective="04:05"))

    assert ingest_reply(RAIN, reply) == []


def test_cancellation_keeps_a_simultaneous_message_of_the_same_reply(ingest_reply):
    reply = build_cap_reply(build_info(DAAN), build_cancellation("63", effective="04:00"))

    assert list_ids(ingest_reply(RAIN, reply)) == [f"{EPISODE_ID}-1"]


def test_warning_for_tomorrow_issued_minutes_after_expiry_starts_a_new_episode(ingest_reply, clock):
    ingest_reply(HEAT, build_cap_reply(build_info(expires="17:00")))
    clock.set("2026-09-24 17:21")
    info = build_info(effective="17:20", onset="2026-09-25T08:00", expires="2026-09-25T17:00")

    assert list_ids(ingest_reply(HEAT, build_cap_reply(info))) == ["heat-63000-20260924T172000-1"]


class TestAfterATyphoonSeaThenLandWarning:
    @pytest.fixture(autouse=True)
    def ingest_sea_then_land_warning(self, ingest_reply, clock):
        ingest_reply(TYPHOON, build_typhoon_reply(sea_areas=["澎湖海面"]))
        land_reply = build_typhoon_reply(
            sea_areas=["澎湖海面"], county_codes=["10016000"], effective="05:30", expires="23:30"
        )
        for time in ("05:31", "23:00"):
            clock.set(f"2026-09-24 {time}")
            ingest_reply(TYPHOON, land_reply)

    def test_sea_warning_that_outlasts_the_land_warning_keeps_its_id(self, ingest_reply):
        reply = build_typhoon_reply(sea_areas=["澎湖海面"], effective="23:00", expires="23:59")

        assert list_ids(ingest_reply(TYPHOON, reply)) == ["marine-10016-20260924T040000-5"]

    def test_cancellation_without_areas_removes_every_warning(self, ingest_reply):
        cancellation = build_cancellation(effective="23:00") | {"area": []}

        assert ingest_reply(TYPHOON, build_cap_reply(cancellation)) == []
