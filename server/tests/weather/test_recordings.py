"""/weather on recorded provider responses."""

import json

import pytest

from tests.weather.documents import wrap_forecast_file

TAIPEI_STATION = (25.037658, 121.514853)
YUSHAN_STATION = (23.48718, 120.95943)
ZHONGYANGJIAN_PEAK = (24.3112466, 121.4098925)
NANGAN = (26.154204, 119.929303)
LONGDONG = (25.11, 121.92)
CHENGGONG = (23.10, 121.38)


@pytest.fixture
def publish_recording(publish, samples_directory):
    def publish_file(feed_id, file_name):
        status = publish(feed_id, samples_directory / file_name)
        assert status.last_error is None

    return publish_file


@pytest.fixture
def september_recordings(publish_recording):
    publish_recording("O-A0001-001", "O-A0001-001.rest-all-stations.json")
    publish_recording("F-D0047-093/63000", "F-D0047-093.rest-3day-taipei-kinmen.json")


@pytest.mark.usefixtures("september_recordings")
def test_taipei_station_reports_its_own_temperature(get_snapshot):
    snapshot = get_snapshot(TAIPEI_STATION)

    assert (snapshot["tempC"], snapshot["dataSources"]["temperature"]["name"]) == (25.4, "臺北")


@pytest.mark.usefixtures("september_recordings")
def test_yushan_station_reports_without_a_forecast(get_snapshot):
    snapshot = get_snapshot(YUSHAN_STATION)

    assert (snapshot["tempC"], snapshot["hourly"], snapshot["daily"]) == (4.0, [], [])


def test_zhongyangjian_gets_the_forecast_of_its_peak(publish_recording, get_snapshot, clock):
    clock.set("2026-10-23 18:20")
    publish_recording("F-B0053-035", "F-B0053-035.file-mountain-3day-trimmed.json")
    publish_recording("F-B0053-033", "F-B0053-033.file-mountain-week-trimmed.json")

    snapshot = get_snapshot(ZHONGYANGJIAN_PEAK)

    source = snapshot["dataSources"]["forecast"]
    assert (source["name"], source["kind"]) == ("中央尖山", "mountain")
    assert (snapshot["tempC"], snapshot["rainChance"], snapshot["daily"][1]["uv"]) == (12, 100, 9)


def test_evening_issue_keeps_the_day_of_the_morning_issue(publish_recording, get_snapshot, clock):
    clock.set("2026-11-09 06:10")
    publish_recording("F-D0047-093/09007", "F-D0047-083.rest-week-nangan.json")
    clock.set("2026-11-09 18:10")
    publish_recording("F-D0047-093/09007", "F-D0047-083.rest-week-nangan-evening.json")

    today = get_snapshot(NANGAN)["daily"][0]

    assert (today["minTempC"], today["maxTempC"], today["uv"]) == (14, 21, 5)


def test_longdong_gets_the_waves_of_its_coast(publish_recording, get_snapshot, clock):
    clock.set("2026-02-28 23:30")
    publish_recording("O-B0076-001", "O-B0076-001.file-all-stations.json")
    publish_recording("O-B0075-001", "O-B0075-001.rest-all-stations.json")

    assert get_snapshot(LONGDONG)["dataSources"]["wave"]["name"] == "龍洞資料浮標"


def test_chenggong_gets_its_coastal_forecast(publish, samples_directory, get_snapshot, clock):
    clock.set("2027-01-03 00:30")
    recording = (samples_directory / "F-D0047-095.rewrapped-chenggong.json").read_bytes()
    location = json.loads(recording)["records"]["locations"][0]["location"][0]
    publish("F-D0047-095", wrap_forecast_file(location))

    assert get_snapshot(CHENGGONG)["marineHourly"][0] == {
        "time": "2027-01-03T00:00:00+08:00",
        "waveM": 1.9,
        "wavePeriodS": 6.0,
        "windKph": 33.5,
        "cloudCoverPercent": 100,
    }


def test_jian_gets_its_tide_table(publish_recording, get_snapshot, clock):
    clock.set("2026-12-22 08:00")
    publish_recording("F-A0021-001", "F-A0021-001.rest-all-locations.json")

    tides = get_snapshot((23.9424, 121.6125))["tides"]

    assert tides[:2] == [
        {"time": "2026-12-21T22:29:00+08:00", "type": "low", "heightM": -0.63},
        {"time": "2026-12-22T05:08:00+08:00", "type": "high", "heightM": 0.55},
    ]
