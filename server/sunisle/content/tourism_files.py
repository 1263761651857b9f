"""Parses the Tourism Administration's attraction and event lists (data standard 2.0)."""

import io
import json
import zipfile
import zlib
from collections import Counter
from dataclasses import dataclass, field
from datetime import UTC, date, time, timedelta
from typing import Annotated, Any, Literal

from pydantic import (
    AliasChoices,
    AliasPath,
    BaseModel,
    BeforeValidator,
    Field,
    StringConstraints,
    ValidationError,
)

from sunisle.clock import to_taiwan_time
from sunisle.content.models import TourismKind, TourismRecord
from sunisle.geography.cells import find_cell
from sunisle.schemas import TaiwanDatetime

# The attraction list is 3 MB as an archive and 16 MB as JSON.
MAX_FILE_BYTES = 64 * 1024 * 1024
MAX_DESCRIPTION_LENGTH = 160
# A longer event has a mistyped year, such as 2126, and would never leave the list.
MAX_EVENT_DURATION = timedelta(days=3 * 365)
ARCHIVE_MEMBER_NAMES = ("AttractionList.json", "EventList.json")
SERVICE_STATUS_OPEN = 1
# The values of schema.org's EventStatusType, without case or spaces.
EventStatus = Annotated[
    Literal[
        "eventscheduled", "eventrescheduled", "eventcancelled", "eventpostponed", "eventmovedonline"
    ],
    BeforeValidator(lambda value: "".join(str(value).lower().split())),
]
HELD_EVENT_STATUSES = ("eventscheduled", "eventrescheduled")

# PostgreSQL text cannot hold a NUL character.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]


class InvalidTourismFileError(Exception):
    pass


class PublishedRecord(BaseModel):
    id: Text = Field(validation_alias=AliasChoices("AttractionID", "EventID"), min_length=1)
    name: Text = Field(validation_alias=AliasChoices("AttractionName", "EventName"), min_length=1)
    description: Text | None = Field(None, validation_alias="Description")
    lat: float = Field(validation_alias="PositionLat", ge=-90, le=90)
    lon: float = Field(validation_alias="PositionLon", ge=-180, le=180)
    url: Text | None = Field(None, validation_alias="WebsiteURL")

    def find_skip_reason(self) -> str | None:
        return "outside Taiwan" if find_cell(self.lat, self.lon) is None else None

    def create_row(self, kind: TourismKind) -> TourismRecord:
        description = " ".join((self.description or "").split())
        if len(description) > MAX_DESCRIPTION_LENGTH:
            description = description[: MAX_DESCRIPTION_LENGTH - 1] + "…"
        is_web_url = self.url is not None and self.url.startswith(("https://", "http://"))
        return TourismRecord(
            kind=kind,
            id=self.id,
            name=self.name,
            description=description,
            lat=self.lat,
            lon=self.lon,
            url=self.url if is_web_url else None,
        )


class PublishedAttraction(PublishedRecord):
    service_status: int = Field(validation_alias="ServiceStatus")
    is_public_access: bool | None = Field(None, validation_alias="IsPublicAccess")

    def find_skip_reason(self) -> str | None:
        if self.service_status != SERVICE_STATUS_OPEN or self.is_public_access is False:
            return "closed"
        return super().find_skip_reason()


class PublishedEvent(PublishedRecord):
    status: EventStatus = Field(validation_alias="EventStatus")
    start_time: TaiwanDatetime = Field(validation_alias="StartDateTime")
    end_time: TaiwanDatetime = Field(validation_alias="EndDateTime")
    township_code: str | None = Field(None, validation_alias=AliasPath("PostalAddress", "TownCode"))

    def get_dates(self) -> tuple[date, date]:
        start_time, end_time = self.start_time, self.end_time
        # Some publishers convert whole Taiwan days to UTC and still label the result +08:00.
        if (start_time.time(), end_time.time()) == (time(16), time(15, 59, 59)):
            start_time = to_taiwan_time(start_time.replace(tzinfo=UTC))
            end_time = to_taiwan_time(end_time.replace(tzinfo=UTC))
        return start_time.date(), end_time.date()

    def find_skip_reason(self) -> str | None:
        if self.status not in HELD_EVENT_STATUSES:
            return "cancelled"
        if not timedelta(0) <= self.end_time - self.start_time <= MAX_EVENT_DURATION:
            return "implausible dates"
        # The address and the point disagree, so the event cannot be placed near any station.
        cell = find_cell(self.lat, self.lon)
        if cell and self.township_code and self.township_code not in cell.township_codes:
            return "outside its township"
        return super().find_skip_reason()

    def create_row(self, kind: TourismKind) -> TourismRecord:
        row = super().create_row(kind)
        row.start_date, row.end_date = self.get_dates()
        return row


@dataclass
class TourismList:
    kind: TourismKind
    rows_by_id: dict[str, TourismRecord] = field(default_factory=dict)
    skip_counts: Counter[str] = field(default_factory=Counter)


def parse_tourism_file(content: bytes) -> TourismList:
    """Accepts the publisher's ZIP archive, or the JSON list from inside it."""
    try:
        document = json.loads(extract_list(content) if content.startswith(b"PK") else content)
    except (ValueError, RecursionError, zipfile.BadZipFile, zlib.error) as error:
        raise InvalidTourismFileError(f"not a valid ZIP or JSON file ({error})") from error
    match document:
        case {"Attractions": list(items)}:
            return parse_records(TourismKind.ATTRACTION, PublishedAttraction, items)
        case {"Events": list(items)}:
            return parse_records(TourismKind.EVENT, PublishedEvent, items)
    raise InvalidTourismFileError("expected a JSON object with an Attractions or Events list")


def extract_list(content: bytes) -> bytes:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        for member in archive.infolist():
            if member.filename in ARCHIVE_MEMBER_NAMES:
                with archive.open(member) as file:
                    list_content = file.read(MAX_FILE_BYTES + 1)
                if len(list_content) > MAX_FILE_BYTES:
                    raise InvalidTourismFileError(
                        f"{member.filename} exceeds the limit of {MAX_FILE_BYTES:,} bytes"
                    )
                return list_content
    raise InvalidTourismFileError(f"the archive has no {' or '.join(ARCHIVE_MEMBER_NAMES)}")


def parse_records(kind: TourismKind, model: type[PublishedRecord], items: list[Any]) -> TourismList:
    tourism_list = TourismList(kind)
    for item in items:
        try:
            record = model.model_validate(item)
        except ValidationError:
            tourism_list.skip_counts["invalid"] += 1
            continue
        if record.id in tourism_list.rows_by_id:
            tourism_list.skip_counts["duplicate id"] += 1
        elif skip_reason := record.find_skip_reason():
            tourism_list.skip_counts[skip_reason] += 1
        else:
            tourism_list.rows_by_id[record.id] = record.create_row(kind)
    # An empty feed or a changed format must not erase the stored records.
    if not tourism_list.rows_by_id or tourism_list.skip_counts["invalid"] > len(items) / 2:
        raise InvalidTourismFileError(
            f"only {len(tourism_list.rows_by_id)} of {len(items)} records are usable"
        )
    return tourism_list
