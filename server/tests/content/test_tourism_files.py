import io
import zipfile
from datetime import date

import pytest

from sunisle.content.tourism_files import (
    MAX_FILE_BYTES,
    InvalidTourismFileError,
    parse_tourism_file,
)
from tests.content.factories import create_published_attraction, create_published_event, encode_list


def create_archive(member_name, content):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr(member_name, content)
    return buffer.getvalue()


def parse_attraction(**overrides):
    content = encode_list(Attractions=[create_published_attraction(**overrides)])
    return parse_tourism_file(content).rows_by_id["Attraction_1"]


@pytest.mark.parametrize("status", ["eventscheduled", " EventScheduled ", "Event Scheduled"])
def test_event_status_ignores_case_and_spaces(status):
    content = encode_list(Events=[create_published_event(EventStatus=status)])

    assert list(parse_tourism_file(content).rows_by_id) == ["Event_1"]


def test_list_is_read_from_the_publishers_archive():
    content = create_archive("EventList.json", encode_list(Events=[create_published_event()]))

    assert parse_tourism_file(content).rows_by_id["Event_1"].name == "燈會"


@pytest.mark.parametrize(
    ("start_time", "end_time"),
    [
        ("2027-02-20T00:00:00+08:00", "2027-02-27T23:59:59+08:00"),
        ("2027-02-20T00:00:00+08:00", "2027-02-27T00:00:00+08:00"),
        ("2027-02-20T16:00:00+08:00", "2027-02-27T22:00:00+08:00"),
        ("2027-02-19T16:00:00Z", "2027-02-27T15:59:59Z"),
        ("2027-02-20T00:00:00", "2027-02-27T23:59:59"),
        pytest.param(
            "2027-02-19T16:00:00+08:00", "2027-02-27T15:59:59+08:00", id="mislabelled-utc"
        ),
    ],
)
def test_event_times_become_taiwan_dates(start_time, end_time):
    event = create_published_event(StartDateTime=start_time, EndDateTime=end_time)

    row = parse_tourism_file(encode_list(Events=[event])).rows_by_id["Event_1"]

    assert (row.start_date, row.end_date) == (date(2027, 2, 20), date(2027, 2, 27))


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"ServiceStatus": 0}, "closed"),
        ({"ServiceStatus": 3}, "closed"),
        ({"IsPublicAccess": 0}, "closed"),
        ({"PositionLat": 0, "PositionLon": 0}, "outside Taiwan"),
        ({"PositionLat": None}, "invalid"),
        ({"AttractionName": " "}, "invalid"),
        ({"Description": "a\x00b"}, "invalid"),
        ({"AttractionID": "Attraction_1"}, "duplicate id"),
    ],
)
def test_unusable_attraction_is_skipped(overrides, expected_reason):
    unusable = create_published_attraction(**{"AttractionID": "Attraction_2"} | overrides)

    result = parse_tourism_file(encode_list(Attractions=[create_published_attraction(), unusable]))

    assert result.skip_counts == {expected_reason: 1}


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"EventStatus": "EventCancelled"}, "cancelled"),
        ({"EventStatus": "Unknown"}, "invalid"),
        ({"EndDateTime": "2127-02-27T23:59:59+08:00"}, "implausible dates"),
        ({"EndDateTime": "2027-02-01T00:00:00+08:00"}, "implausible dates"),
        ({"PostalAddress": {"TownCode": "10015010"}}, "outside its township"),
    ],
)
def test_unusable_event_is_skipped(overrides, expected_reason):
    unusable = create_published_event(EventID="Event_2", **overrides)

    result = parse_tourism_file(encode_list(Events=[create_published_event(), unusable]))

    assert result.skip_counts == {expected_reason: 1}


def test_long_description_is_shortened():
    assert parse_attraction(Description="山" * 500).description == "山" * 159 + "…"


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [("https://example.org", "https://example.org"), ("", None), ("tel:119", None)],
)
def test_only_a_web_address_is_kept(url, expected_url):
    assert parse_attraction(WebsiteURL=url).url == expected_url


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"<html>Maintenance</html>", "not a valid ZIP or JSON file"),
        (b'{"Events": [{', "not a valid ZIP or JSON file"),
        (b"PK truncated", "not a valid ZIP or JSON file"),
        (b'{"Hotels": []}', "expected a JSON object with an Attractions or Events list"),
        (b'{"Events": []}', "only 0 of 0 records are usable"),
        (encode_list(Events=[create_published_event(), {}, {}]), "only 1 of 3 records are usable"),
    ],
)
def test_bad_file_is_rejected(content, expected_message):
    with pytest.raises(InvalidTourismFileError, match=expected_message):
        parse_tourism_file(content)


def test_archive_without_a_list_is_rejected():
    with pytest.raises(InvalidTourismFileError, match="the archive has no"):
        parse_tourism_file(create_archive("manifest.csv", b""))


def test_archive_that_expands_past_the_limit_is_rejected():
    content = create_archive("EventList.json", b" " * (MAX_FILE_BYTES + 1))

    with pytest.raises(InvalidTourismFileError, match="exceeds the limit of 67,108,864 bytes"):
        parse_tourism_file(content)


@pytest.mark.parametrize(
    ("file_name", "expected_count"), [("Attraction-json.zip", 5791), ("Event-json.zip", 1195)]
)
def test_published_archive_is_parsed(reference_data_directory, file_name, expected_count):
    result = parse_tourism_file((reference_data_directory / file_name).read_bytes())

    assert len(result.rows_by_id) == expected_count
