import json

from sunisle.content.models import (
    Article,
    Station,
    StationActivity,
    TourismKind,
    TourismRecord,
)

ENGLISH = {"Accept-Language": "en"}


def create_article(**overrides):
    values = {
        "id": "tides",
        "category": "marine",
        "is_published": True,
        "title_zh": "潮汐",
        "title_en": "Tides",
        "summary_zh": "一天兩次",
        "summary_en": "Twice a day",
        "body_zh": "月亮拉著海水。",
        "body_en": "The Moon pulls the sea.",
    }
    return Article(**values | overrides)


def create_station(**overrides):
    values = {
        "id": "466920",
        "is_published": True,
        "name_zh": "臺北氣象站",
        "name_en": "Taipei Weather Station",
        "county_zh": "臺北市",
        "county_en": "Taipei City",
        "lat": 25.04,
        "lon": 121.51,
        "altitude_m": 6.3,
        "setting": "city",
        "summary_zh": "摘要",
        "summary_en": "Summary",
        "history_zh": "歷史",
        "history_en": "History",
        "duties_zh": "工作",
        "duties_en": "Duties",
    }
    return Station(**values | overrides)


def create_activity(**overrides):
    values = {"title_zh": "臺北植物園", "title_en": "Garden", "text_zh": "荷花", "text_en": "Lotus"}
    return StationActivity(**values | overrides)


def create_tourism_record(name, **overrides):
    values = {"kind": TourismKind.ATTRACTION, "description": "介紹", "lat": 25.05, "lon": 121.51}
    return TourismRecord(id=name, name=name, **values | overrides)


def create_published_attraction(**overrides):
    return {
        "AttractionID": "Attraction_1",
        "AttractionName": "河濱公園",
        "Description": "草地",
        "PositionLat": 25.04,
        "PositionLon": 121.51,
        "ServiceStatus": 1,
        "IsPublicAccess": 1,
        "WebsiteURL": "",
    } | overrides


def create_published_event(**overrides):
    return {
        "EventID": "Event_1",
        "EventName": "燈會",
        "Description": "花燈",
        "PositionLat": 25.0377,
        "PositionLon": 121.5149,
        "PostalAddress": {"TownCode": "63000050"},
        "StartDateTime": "2027-02-20T00:00:00+08:00",
        "EndDateTime": "2027-02-27T23:59:59+08:00",
        "EventStatus": "EventScheduled",
    } | overrides


def encode_list(**document):
    """Encodes a list as the publisher does, with a byte order mark."""
    return json.dumps(document, ensure_ascii=False).encode("utf-8-sig")
