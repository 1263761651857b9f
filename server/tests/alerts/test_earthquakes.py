import httpx

from tests.alerts.replies import (
    EARTHQUAKES,
    LOCAL_EARTHQUAKES,
    build_earthquake,
    build_earthquake_reply,
    list_ids,
)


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


def test_revised_origin_time_keeps_the_id(ingest_reply):
    ingest_reply(EARTHQUAKES, build_earthquake_reply(build_earthquake("04:00", {"花蓮縣": "4級"})))
    revision = build_earthquake("04:00", {"花蓮縣": "4級"}, second=2)

    warnings = ingest_reply(EARTHQUAKES, build_earthquake_reply(revision))

    assert list_ids(warnings) == ["earthquake-20260924T040000-2"]


def test_revision_to_an_earlier_origin_time_updates_the_warning(ingest_reply):
    first_report = build_earthquake("04:00", {"花蓮縣": "3級"}, second=2)
    ingest_reply(EARTHQUAKES, build_earthquake_reply(first_report))
    revision = build_earthquake("04:00", {"花蓮縣": "4級"})

    warnings = ingest_reply(EARTHQUAKES, build_earthquake_reply(revision))

    assert list_ids(warnings) == ["earthquake-20260924T040002-2"]


def test_revision_below_intensity_3_removes_the_warning(ingest_reply):
    ingest_reply(EARTHQUAKES, build_earthquake_reply(build_earthquake("04:00", {"花蓮縣": "3級"})))
    revision = build_earthquake("04:00", {"花蓮縣": "2級"})

    assert ingest_reply(EARTHQUAKES, build_earthquake_reply(revision)) == []


def test_area_without_an_intensity_does_not_discard_the_report(ingest_reply):
    earthquake = build_earthquake("04:00", {"花蓮縣": "4級", "宜蘭縣": None})

    warnings = ingest_reply(EARTHQUAKES, build_earthquake_reply(earthquake))

    assert [warning.area for warning in warnings] == ["花蓮縣"]


def test_new_earthquake_counts_after_a_later_revision_of_an_older_one(ingest_reply):
    revision = build_earthquake("03:00", {"花蓮縣": "2級"}) | {"IssueTime": "2026-09-24T04:05"}
    ingest_reply(EARTHQUAKES, build_earthquake_reply(revision))
    earthquake = build_earthquake("04:00", {"花蓮縣": "4級"}) | {"IssueTime": "2026-09-24T04:04"}

    warnings = ingest_reply(EARTHQUAKES, build_earthquake_reply(earthquake))

    assert list_ids(warnings) == ["earthquake-20260924T040000-2"]


def test_failure_of_the_longer_list_keeps_the_newest_reports(ingest_reply):
    earthquakes = [build_earthquake(f"04:0{minute}", {"花蓮縣": "4級"}) for minute in (3, 2, 1)]
    replies = iter([build_earthquake_reply(*earthquakes), httpx.Response(429)])

    assert len(ingest_reply(EARTHQUAKES, lambda _request: next(replies))) == 3


def reply_with_aftershocks(request):
    earthquakes = [
        *(build_earthquake(time, {"花蓮縣": "2級"}) for time in ("04:03", "04:02", "04:01")),
        build_earthquake("04:00", {"花蓮縣": "6弱"}),
    ]
    return build_earthquake_reply(*earthquakes[: int(request.url.params["limit"])])


def test_earthquake_displaced_by_aftershocks_during_an_outage_is_found(ingest_reply):
    warnings = ingest_reply(EARTHQUAKES, reply_with_aftershocks)

    assert list_ids(warnings) == ["earthquake-20260924T040000-5"]


def test_longer_list_is_not_requested_once_the_reports_are_known(ingest_reply, provider):
    ingest_reply(EARTHQUAKES, reply_with_aftershocks)
    provider.requests.clear()

    ingest_reply(EARTHQUAKES, reply_with_aftershocks)

    assert [request.url.params["limit"] for request in provider.requests] == ["3"]
