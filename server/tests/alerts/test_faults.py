from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from sqlalchemy import select

from sunisle.alerts import service
from sunisle.alerts.models import EpisodeRecord
from tests.alerts.replies import (
    BANQIAO,
    DAAN,
    EARTHQUAKES,
    LOCAL_EARTHQUAKES,
    RAIN,
    RAIN_FALLBACK,
    TYPHOON,
    WAVES,
    build_cancellation_reply,
    build_cap_reply,
    build_earthquake,
    build_earthquake_reply,
    build_fallback_reply,
    build_info,
    build_rain_reply,
    build_sea_reply,
    build_typhoon_reply,
)
from tests.support import ingest

FAILURES = {
    "timeout": httpx.ReadTimeout("timed out"),
    "401": httpx.Response(401, text="401 Forbidden: Authorization key is not correct."),
    "429": httpx.Response(429),
    "500": httpx.Response(500),
    "HTML": b"<html>Maintenance</html>",
    "truncated JSON": b'{"records": {"info": [{"urgency"',
    "unknown structure": {"records": {"alerts": []}},
    "empty list": build_cap_reply(),
}


@pytest.mark.parametrize("failure", FAILURES.values(), ids=FAILURES)
def test_provider_failure_cancels_no_warning(ingest_reply, failure):
    [warning] = ingest_reply(RAIN, build_rain_reply())

    assert ingest_reply(RAIN, failure) == [warning]


@pytest.mark.parametrize("failure", FAILURES.values(), ids=FAILURES)
def test_recovery_from_a_provider_failure_repeats_no_warning(ingest_reply, clock, failure):
    [warning] = ingest_reply(RAIN, build_rain_reply())
    clock.advance(hours=2)
    ingest_reply(RAIN, failure)

    [reissue] = ingest_reply(RAIN, build_rain_reply(effective="06:00"))

    assert reissue.id == warning.id


def test_lagging_replica_does_not_revive_a_cancelled_warning(ingest_reply):
    ingest_reply(RAIN, build_rain_reply(effective="04:00"))
    ingest_reply(RAIN, build_cancellation_reply("04:05"))

    assert ingest_reply(RAIN, build_rain_reply(effective="04:00")) == []


def test_lagging_replica_does_not_cancel_a_newer_warning(ingest_reply):
    [warning] = ingest_reply(RAIN, build_rain_reply(effective="04:00"))

    assert ingest_reply(RAIN, build_cancellation_reply("01:00")) == [warning]


def test_message_dated_in_the_future_does_not_block_later_ones(ingest_reply):
    ingest_reply(RAIN, build_cancellation_reply("2027-09-24T04:00"))

    assert len(ingest_reply(RAIN, build_rain_reply(effective="04:05"))) == 1


def test_unreadable_message_among_readable_ones_ends_no_warning(ingest_reply):
    warnings = ingest_reply(RAIN, build_cap_reply(build_info(DAAN), build_info(BANQIAO)))

    assert ingest_reply(RAIN, build_cap_reply(build_info(DAAN), {"effective": "-"})) == warnings


def test_unknown_area_is_counted_as_skipped(context, provider):
    provider.set_reply(RAIN, build_rain_reply(DAAN, "99999"))

    assert ingest(context, RAIN).skipped_count == 1


def test_empty_list_is_a_successful_check(context, provider):
    provider.set_reply(RAIN, build_cap_reply())

    assert ingest(context, RAIN).last_error is None


def test_healthy_feed_does_not_end_the_episode_of_an_unreadable_one(ingest_reply, clock):
    [warning] = ingest_reply(TYPHOON, build_typhoon_reply(sea_areas=["澎湖海面"]))
    clock.set("2026-09-24 12:00")
    ingest_reply(WAVES, build_sea_reply({"澎湖浮標": "低於警戒"}))
    reply = build_typhoon_reply(sea_areas=["澎湖海面"], effective="11:30", expires="15:30")

    assert [reissue.id for reissue in ingest_reply(TYPHOON, reply)] == [warning.id]


def test_fallback_is_not_requested_while_the_cap_feed_is_readable(ingest_reply, provider):
    ingest_reply(RAIN, build_rain_reply())

    assert [request.url.path.rpartition("/")[2] for request in provider.requests] == [RAIN]


def test_fallback_extends_a_warning_under_the_same_id(ingest_reply, provider):
    [warning] = ingest_reply(RAIN, build_rain_reply())
    provider.set_reply(RAIN_FALLBACK, build_fallback_reply("臺北市", issue_time="04:05"))

    [extension] = ingest_reply(RAIN, httpx.Response(404))

    assert (extension.id, extension.expires_at.hour) == (warning.id, 12)


def test_fallback_does_not_widen_a_message_already_read(ingest_reply, provider):
    ingest_reply(RAIN, build_rain_reply())
    provider.set_reply(RAIN_FALLBACK, build_fallback_reply("臺北市", issue_time="04:00"))

    [warning] = ingest_reply(RAIN, httpx.Response(404))

    assert warning.township_codes == ["63000030"]


def test_fallback_cancellation_removes_the_warning(ingest_reply, provider):
    ingest_reply(RAIN, build_rain_reply())
    provider.set_reply(RAIN_FALLBACK, build_fallback_reply(issue_time="04:05"))

    assert ingest_reply(RAIN, httpx.Response(404)) == []


def test_fallback_with_unreadable_hazards_is_not_a_cancellation(ingest_reply, provider):
    [warning] = ingest_reply(RAIN, build_rain_reply())
    reply = build_fallback_reply(issue_time="04:05")
    reply["records"]["record"][0]["hazardConditions"] = {"renamedHazards": [{"info": {}}]}
    provider.set_reply(RAIN_FALLBACK, reply)

    assert ingest_reply(RAIN, httpx.Response(404)) == [warning]


def test_recovered_feed_does_not_undo_a_newer_fallback_cancellation(ingest_reply, provider):
    ingest_reply(RAIN, build_rain_reply(effective="04:00"))
    provider.set_reply(RAIN_FALLBACK, build_fallback_reply(issue_time="04:05"))
    ingest_reply(RAIN, httpx.Response(404))

    assert ingest_reply(RAIN, build_rain_reply(effective="04:00")) == []


def test_recovered_feed_narrows_the_fallback_to_its_townships(ingest_reply, provider):
    provider.set_reply(RAIN_FALLBACK, build_fallback_reply("臺北市", issue_time="04:00"))
    [county_warning] = ingest_reply(RAIN, httpx.Response(404))

    [warning] = ingest_reply(RAIN, build_rain_reply(DAAN, effective="04:00"))

    assert (warning.id, warning.area) == (county_warning.id, "臺北市大安區")


def test_concurrent_workers_store_one_episode(context, provider, session):
    reply = build_earthquake_reply(build_earthquake("04:00", {"花蓮縣": "4級"}))
    provider.set_reply(EARTHQUAKES, reply)
    provider.set_reply(LOCAL_EARTHQUAKES, reply)

    with ThreadPoolExecutor(4) as executor:
        dataset_ids = [EARTHQUAKES, LOCAL_EARTHQUAKES] * 2
        statuses = list(executor.map(lambda dataset_id: ingest(context, dataset_id), dataset_ids))

    assert [status.last_error for status in statuses] == [None] * 4
    assert session.scalars(select(EpisodeRecord.episode_id)).all() == ["earthquake-20260924T040000"]


def test_failure_between_two_kinds_stores_neither(ingest_reply, monkeypatch):
    update_episodes = service.update_episodes

    def fail_on_marine(session, kind, now):
        if kind == "marine":
            raise RuntimeError("worker failed")
        update_episodes(session, kind, now)

    monkeypatch.setattr(service, "update_episodes", fail_on_marine)
    reply = build_typhoon_reply(sea_areas=["澎湖海面"], county_codes=["63"])

    assert ingest_reply(TYPHOON, reply) == []
