"""Parser for the GeoJSON list of institutions under National Health Insurance contract."""

import json
import re
from dataclasses import dataclass, field
from typing import Annotated, Literal

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, ValidationError

from sunisle.medical.models import MedicalCategory, MedicalKind
from sunisle.medical.phone import normalize_phone
from sunisle.medical.schemas import MedicalPlace

PRIMARY_CARE_TYPE = "基層醫療單位"
# The first two digits of an institution code give its class. The name identifies the few
# dental and traditional institutions of other classes; "臺中醫院" is not one of them.
DENTAL_CODE_PREFIX = "37"
TRADITIONAL_CODE_PREFIX = "38"
DENTAL_NAME_PATTERN = re.compile("牙醫")
TRADITIONAL_NAME_PATTERN = re.compile("中醫(診所|醫院)")

WHITESPACE_PATTERN = re.compile(r"[\s\x00]+")
MAX_SKIPPED_RATIO = 0.5


class InvalidRegistryError(ValueError):
    pass


def normalize_whitespace(value: object) -> object:
    return WHITESPACE_PATTERN.sub(" ", value).strip() if isinstance(value, str) else value


class Properties(BaseModel):
    model_config = ConfigDict(str_strip_whitespace=True, coerce_numbers_to_str=True)

    id: str = Field(pattern=r"^[0-9A-Za-z]{1,20}$")
    name: Annotated[
        str, Field(pattern=r"^[^\x00-\x1f]{1,200}$"), BeforeValidator(normalize_whitespace)
    ]
    type: Annotated[
        Literal["醫學中心", "區域醫院", "地區醫院", "基層醫療單位"],
        BeforeValidator(normalize_whitespace),
    ]
    phone: str | None = None


class Geometry(BaseModel):
    # The limits enclose Taiwan and its outlying islands, so swapped axes are rejected.
    coordinates: tuple[
        Annotated[float, Field(ge=114, le=123)], Annotated[float, Field(ge=10, le=27)]
    ]


class Feature(BaseModel):
    properties: Properties
    geometry: Geometry


class FeatureCollection(BaseModel):
    features: list[object] = Field(min_length=1)


@dataclass
class Registry:
    places_by_id: dict[str, MedicalPlace] = field(default_factory=dict)
    skipped_rows: list[str] = field(default_factory=list)
    invalid_phones: list[str] = field(default_factory=list)
    repaired_phone_count: int = 0

    def add_feature(self, row_number: int, feature: Feature) -> None:
        place = convert_feature(feature)
        if place.id in self.places_by_id:
            self.skipped_rows.append(f"row {row_number}: duplicate id {place.id}")
            return
        self.places_by_id[place.id] = place
        published_phone = feature.properties.phone or ""
        if place.phone is None:
            self.invalid_phones.append(f"row {row_number}: {place.name}: {published_phone!r}")
        elif place.phone.replace("-", "") != published_phone.replace("-", ""):
            self.repaired_phone_count += 1


def parse_registry(content: bytes) -> Registry:
    try:
        collection = FeatureCollection.model_validate(json.loads(content))
    except ValidationError as error:
        raise InvalidRegistryError(
            f"expected a GeoJSON FeatureCollection ({describe_error(error)})"
        ) from error
    except (ValueError, RecursionError) as error:
        raise InvalidRegistryError(f"expected JSON in UTF-8 ({error})") from error

    registry = Registry()
    for row_number, row in enumerate(collection.features, start=1):
        try:
            registry.add_feature(row_number, Feature.model_validate(row))
        except ValidationError as error:
            registry.skipped_rows.append(f"row {row_number}: {describe_error(error)}")

    if len(registry.skipped_rows) > MAX_SKIPPED_RATIO * len(collection.features):
        raise InvalidRegistryError(
            f"{len(registry.skipped_rows)} of {len(collection.features)} rows are invalid"
            f" (first: {registry.skipped_rows[0]})"
        )
    return registry


def describe_error(error: ValidationError) -> str:
    problem = error.errors()[0]
    return f"{'.'.join(map(str, problem['loc'])) or 'value'}: {problem['msg']}"


def convert_feature(feature: Feature) -> MedicalPlace:
    properties = feature.properties
    kind = MedicalKind.CLINIC if properties.type == PRIMARY_CARE_TYPE else MedicalKind.HOSPITAL
    lon, lat = feature.geometry.coordinates
    return MedicalPlace(
        id=properties.id,
        phone=normalize_phone(properties.phone or ""),
        lat=lat,
        lon=lon,
        name=properties.name,
        kind=kind,
        category=classify_institution(properties, kind),
    )


def classify_institution(properties: Properties, kind: MedicalKind) -> MedicalCategory:
    code, name = properties.id, properties.name
    if code.startswith(DENTAL_CODE_PREFIX) or DENTAL_NAME_PATTERN.search(name):
        return MedicalCategory.DENTAL
    if code.startswith(TRADITIONAL_CODE_PREFIX) or TRADITIONAL_NAME_PATTERN.search(name):
        return MedicalCategory.TRADITIONAL
    return MedicalCategory(kind)
