"""The stand-in's warning feeds: default advisories, unless /dev/warnings chose another reply."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

import httpx
from sqlalchemy import JSON, Column, Connection, MetaData, String, Table, func, select, text
from sqlalchemy.dialects.postgresql import insert

from dev.providers.responder import Responder, wrap_rest_records
from sunisle.alerts.levels import LEVELS, WarningKind
from sunisle.alerts.sources import SOURCES, list_sources
from sunisle.context import Context
from sunisle.providers.earthquakes import INTENSITY_LEVELS
from sunisle.providers.sea_alerts import STATION_POSITIONS
from sunisle.providers.warning_reports import RAIN_LEVELS

# The API chooses a reply and the worker reads it. The schema keeps it apart from the migrations.
CHOSEN_REPLIES = Table(
    "chosen_replies",
    MetaData(schema="dev"),
    Column("dataset_id", String, primary_key=True),
    Column("records", JSON, nullable=False),
)

DESCRIPTIONS = {
    WarningKind.HEAVY_RAIN: "受鋒面及東北季風影響，{areas}有局部較大雨勢，請注意雷擊及強陣風，"
    "山區請慎防落石，低窪地區請慎防積水。",
    WarningKind.TYPHOON: "颱風暴風圈正逐漸接近，{areas}應嚴加戒備，並防強風豪雨。",
    WarningKind.EARTHQUAKE: "臺灣東部海域發生有感地震，{areas}搖晃明顯。",
    WarningKind.HEAT: "天氣高溫炎熱，{areas}中午前後氣溫偏高，請注意防曬並多補充水分。",
    WarningKind.COLD: "強烈冷氣團影響，{areas}清晨氣溫偏低，請注意保暖。",
    WarningKind.MARINE: "颱風正向西北移動，{areas}航行及作業船隻應嚴加戒備。",
    WarningKind.STRONG_WIND: "東北風增強，{areas}沿海及空曠地區易有較強陣風，請注意。",
}


@dataclass(frozen=True)
class SampleWarning:
    kind: WarningKind
    level: int
    # Counties, townships with their county, forecast regions or sea areas, in Chinese.
    areas: list[str]
    duration: timedelta


DEFAULT_DURATION = timedelta(hours=9)
DEFAULT_WARNINGS = [
    SampleWarning(WarningKind.HEAVY_RAIN, 1, ["宜蘭縣", "基隆市"], DEFAULT_DURATION),
    SampleWarning(WarningKind.STRONG_WIND, 1, ["澎湖縣", "恆春半島"], DEFAULT_DURATION),
]


def get_dataset_id(kind: WarningKind) -> str:
    return list_sources(kind)[0].dataset_id


def build_warning_records(warning: SampleWarning, issued_at: datetime) -> dict[str, object]:
    description = "（範例資料）" + DESCRIPTIONS[warning.kind].format(areas="、".join(warning.areas))
    issue_time, end_time = issued_at.isoformat(), (issued_at + warning.duration).isoformat()
    if warning.kind == WarningKind.EARTHQUAKE:
        intensity = list(INTENSITY_LEVELS)[warning.level - 1]
        areas = [{"CountyName": name, "AreaIntensity": intensity} for name in warning.areas]
        report = {
            "IssueTime": issue_time,
            "ValidTime": {"EndTime": end_time},
            "ReportContent": description,
            "EarthquakeInfo": {"OriginTime": (issued_at - timedelta(minutes=4)).isoformat()},
            "Intensity": {"ShakingArea": areas},
        }
        return {"Earthquake": [report]}
    label = LEVELS[warning.kind][warning.level].title
    if warning.kind == WarningKind.HEAVY_RAIN:
        label = list(RAIN_LEVELS)[warning.level - 1]
    info = {
        "urgency": "Future",
        "effective": issue_time,
        "onset": issue_time,
        "expires": end_time,
        "headline": LEVELS[warning.kind][warning.level].title,
        "description": description,
        "parameter": [{"valueName": "severity_level", "value": label}],
        "area": [{"areaDesc": name} for name in warning.areas],
    }
    return {"info": [info]}


def build_cancellation_records(issued_at: datetime) -> dict[str, object]:
    return {"info": [{"urgency": "Past", "effective": issued_at.isoformat(), "headline": "解除"}]}


def build_default_records(dataset_id: str, now: datetime) -> dict[str, object]:
    # Reissued every six hours, as CWA does with a lasting warning.
    issued_at = now.replace(hour=now.hour // 6 * 6, minute=0, second=0, microsecond=0)
    for warning in DEFAULT_WARNINGS:
        if get_dataset_id(warning.kind) == dataset_id:
            return build_warning_records(warning, issued_at)
    if dataset_id.startswith("E-"):
        return {"Earthquake": []}
    return build_cancellation_records(issued_at)


def create_reply_table(connection: Connection) -> None:
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext(CHOSEN_REPLIES.name))))
    connection.execute(text("CREATE SCHEMA IF NOT EXISTS dev"))
    CHOSEN_REPLIES.create(connection, checkfirst=True)


def choose_reply(context: Context, dataset_id: str, records: dict[str, object]) -> None:
    with context.database.engine.begin() as connection:
        create_reply_table(connection)
        connection.execute(
            insert(CHOSEN_REPLIES)
            .values(dataset_id=dataset_id, records=records)
            .on_conflict_do_update(index_elements=["dataset_id"], set_={"records": records})
        )


def clear_chosen_replies(context: Context) -> None:
    with context.database.engine.begin() as connection:
        create_reply_table(connection)
        connection.execute(CHOSEN_REPLIES.delete())


def respond_with_warnings(dataset_id: str, _request: httpx.Request, context: Context) -> object:
    with context.database.engine.begin() as connection:
        create_reply_table(connection)
        records = connection.scalar(
            select(CHOSEN_REPLIES.c.records).where(CHOSEN_REPLIES.c.dataset_id == dataset_id)
        )
    return wrap_rest_records(
        dataset_id, records or build_default_records(dataset_id, context.clock())
    )


def respond_with_calm_sea(_request: httpx.Request, context: Context) -> object:
    observation = {
        "EndTime": context.clock().replace(minute=0, second=0, microsecond=0).isoformat(),
        "WeatherElements": {"WarningStatus": "低於警戒"},
    }
    stations = [
        {"Location": {"StationName": name, "StationObsTimes": {"StationObsTime": observation}}}
        for name in STATION_POSITIONS
    ]
    return {"cwaopendata": {"Resources": {"Resource": {"Data": {"SeaSurfaceObs": stations}}}}}


WARNING_RESPONDERS: dict[str, Responder] = {
    source.dataset_id: respond_with_calm_sea
    if source.dataset_id.startswith("O-")
    else partial(respond_with_warnings, source.dataset_id)
    for source in SOURCES
}
