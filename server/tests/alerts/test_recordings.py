from collections import Counter

import pytest

from tests.support import ingest


@pytest.fixture
def ingest_recording(ingest_reply, samples_directory, clock):
    def ingest_at(file_name, time):
        clock.set(time)
        return ingest_reply(file_name.partition(".")[0], samples_directory / file_name)

    return ingest_at


def test_recorded_cancellation_yields_no_warning(ingest_recording):
    assert ingest_recording("W-C0033-003.rest-cancelled.json", "2026-09-22 01:55") == []


def test_recorded_cold_message_has_ended_by_november(ingest_recording):
    assert ingest_recording("W-C0033-004.rest-yellow.json", "2026-11-05 12:00") == []


@pytest.mark.parametrize(
    ("file_name", "time", "expected_kind", "expected_township_count"),
    [
        ("W-C0033-004.rest-yellow.json", "2026-03-16 07:00", "cold", 11),
        ("W-C0033-005.rest-yellow.json", "2026-09-27 07:40", "heat", 20),
        ("W-C0033-006.rest-strong-wind.json", "2026-11-05 11:00", "strong_wind", 38),
    ],
)
def test_recorded_advisory_covers_each_listed_township(
    ingest_recording, file_name, time, expected_kind, expected_township_count
):
    warnings = ingest_recording(file_name, time)

    assert Counter(
        (item.kind, item.severity) for item in warnings for _ in item.township_codes
    ) == {(expected_kind, "advisory"): expected_township_count}


def test_recorded_sea_warning_is_marine_in_the_north_and_east(ingest_recording):
    warnings = ingest_recording("W-C0034-001.rest-sea-warning.json", "2026-10-22 09:00")

    assert {(item.kind, item.area[:2]) for item in warnings} == {
        ("marine", county)
        for county in ["連江", "金門", "宜蘭", "屏東", "臺東", "花蓮", "基隆", "新北", "桃園"]
    }


def test_recorded_land_warning_leaves_marine_only_for_kinmen(ingest_recording):
    warnings = ingest_recording("W-C0034-001.rest-sea-and-land-warning.json", "2026-10-23 18:00")

    assert Counter(item.area if item.kind == "marine" else item.kind for item in warnings) == {
        "typhoon": 21,
        "金門縣": 1,
    }


def test_recorded_significant_earthquakes_yield_only_the_current_one(ingest_recording):
    warnings = ingest_recording("E-A0015-001.rest-five-reports.json", "2026-07-02 07:10")

    assert [(item.id, item.area) for item in warnings] == [
        ("earthquake-20260702T070606-2", "花蓮縣")
    ]


def test_recorded_local_earthquake_is_an_advisory(ingest_recording):
    warnings = ingest_recording("E-A0016-001.rest-trimmed.json", "2026-09-24 06:00")

    assert [(item.severity, item.area) for item in warnings] == [("advisory", "嘉義市")]


def test_recorded_surge_alert_covers_the_yunlin_coast(ingest_recording):
    warnings = ingest_recording("O-B0069-001.file-surge-alert.json", "2026-11-22 12:40")

    assert [(item.title.zh_tw, item.area[:3]) for item in warnings] == [
        ("暴潮警戒", "彰化縣"),
        ("暴潮警戒", "雲林縣"),
    ]


def test_recorded_calm_sea_is_read_completely(context, provider, samples_directory):
    provider.set_reply("O-B0070-001", samples_directory / "O-B0070-001.file-below-threshold.json")

    status = ingest(context, "O-B0070-001")

    assert (status.last_error, status.record_count, status.skipped_count) == (None, 0, 0)


@pytest.mark.parametrize(
    ("file_name", "time", "expected_warnings"),
    [
        (
            "W-C0033-002.rest-rain-and-wind.json",
            "2026-11-14 19:10",
            [("豪雨特報", "高雄市"), ("大雨特報", "屏東縣")],
        ),
        ("W-C0033-002.rest-cancelled.json", "2026-07-07 19:10", []),
    ],
)
def test_recorded_fallback_yields_only_its_rain_warnings(
    ingest_reply, provider, samples_directory, clock, file_name, time, expected_warnings
):
    clock.set(time)
    provider.set_reply("W-C0033-002", samples_directory / file_name)

    warnings = ingest_reply("W-C0033-003", b"<html></html>")

    assert [(item.title.zh_tw, item.area) for item in warnings] == expected_warnings
