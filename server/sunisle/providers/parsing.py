"""Parts that every provider parser shares."""

import codecs
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic, TypeVar

import orjson
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_pascal

from sunisle.clock import to_taiwan_time
from sunisle.providers.errors import ProviderError

T = TypeVar("T")


def wrap_in_list(value: object) -> list[object]:
    """CWA's files are converted XML, in which one child is an object and none is null."""
    if value is None:
        return []
    return value if isinstance(value, list) else [value]


def validate_provider_time(time: datetime) -> datetime:
    # Pydantic reads the missing-value marker -99 as a Unix timestamp.
    if not 2000 <= time.year < 2200:
        raise ValueError(f"time has the implausible year {time.year}")
    return to_taiwan_time(time)


ProviderList = Annotated[list[T], BeforeValidator(wrap_in_list)]
ProviderTime = Annotated[datetime, AfterValidator(validate_provider_time)]
# PostgreSQL cannot store a NUL character.
ProviderText = Annotated[str, Field(min_length=1, max_length=100, pattern=r"^[^\x00]*$")]
# The bounds include Taiping Island and exclude the missing-value markers.
ProviderLatitude = Annotated[float, Field(ge=5, le=35)]
ProviderLongitude = Annotated[float, Field(ge=110, le=130)]


class ProviderModel(BaseModel):
    """Base of a wire-format record with PascalCase keys; strings and numbers are equivalent."""

    model_config = ConfigDict(
        alias_generator=to_pascal, coerce_numbers_to_str=True, str_strip_whitespace=True
    )


@dataclass(frozen=True)
class ParseResult(Generic[T]):
    records: list[T]
    skipped_count: int


def parse_json(body: bytes) -> object:
    try:
        return orjson.loads(body.removeprefix(codecs.BOM_UTF8))
    except orjson.JSONDecodeError:
        raise ProviderError("Response is not valid JSON") from None


def select_path(document: object, path: str) -> list[object] | None:
    """Returns the items at a dotted `path`, ignoring case and flattening lists; None if absent."""
    if not path:
        return wrap_in_list(document)
    if isinstance(document, list):
        selections = [select_path(item, path) for item in document]
        if selections and all(selection is None for selection in selections):
            return None
        return [item for selection in selections for item in selection or []]
    if isinstance(document, dict):
        name, _, remaining_path = path.lower().partition(".")
        for key, child in document.items():
            # The root element of files was renamed with the agency in 2023.
            if key.lower().replace("cwbopendata", "cwaopendata") == name:
                return select_path(child, remaining_path)
    return None


def find_records(body: bytes, *paths: str) -> list[object]:
    """Returns the items at the first of `paths` that exists in the JSON `body`."""
    document = parse_json(body)
    for path in paths:
        if (records := select_path(document, path)) is not None:
            return records
    raise ProviderError(f"Response has no {paths[0]}")


def parse_records(items: Iterable[object], parse_record: Callable[[object], T]) -> ParseResult[T]:
    """Skips and counts each item for which `parse_record` raises a `ValueError`."""
    records = []
    skipped_count = 0
    for item in items:
        try:
            records.append(parse_record(item))
        except ValueError:
            skipped_count += 1
    return ParseResult(records, skipped_count)


def parse_number(value: object, minimum: float, maximum: float) -> float | None:
    """Returns None for markers such as `-`, `X` and `-99`, and for anything else out of range."""
    if isinstance(value, bool) or not isinstance(value, int | float | str):
        return None
    try:
        number = float(value)
    except ValueError:
        return None
    return number if minimum <= number <= maximum else None
