import os
from collections.abc import Iterator
from math import cos, sin, tau
from random import Random

from sqlalchemy import select

from sunisle.context import Context
from sunisle.geography.distance import KM_PER_DEGREE_LAT, KM_PER_DEGREE_LON
from sunisle.geography.townships import Township, get_townships
from sunisle.medical.importer import import_registry
from sunisle.medical.models import MedicalCategory, MedicalKind, MedicalPlaceRecord
from sunisle.medical.schemas import MedicalPlace
from sunisle.medical.service import replace_places

# Too short to be connected.
SAMPLE_PHONE = "02-0000"
SAMPLE_SPREAD_KM = 1.5
SAMPLE_NAMES = {
    MedicalCategory.HOSPITAL: "範例醫院 Sample hospital",
    MedicalCategory.CLINIC: "範例診所 Sample clinic",
    MedicalCategory.DENTAL: "範例牙醫 Sample dentist",
    MedicalCategory.TRADITIONAL: "範例中醫 Sample TCM clinic",
}
RURAL_CATEGORIES = [MedicalCategory.CLINIC] * 2
URBAN_CATEGORIES = [*MedicalCategory, *[MedicalCategory.CLINIC] * 5]


def seed_medical(context: Context) -> None:
    """Imports the file or URL in MEDICAL_SOURCE, or else fills an empty table with samples."""
    if source := os.environ.get("MEDICAL_SOURCE"):
        import_registry(context, source)
        return
    with context.database.sessions.begin() as session:
        if session.scalar(select(MedicalPlaceRecord.id).limit(1)) is None:
            townships = get_townships().values()
            replace_places(
                session, [place for township in townships for place in generate_places(township)]
            )


def generate_places(township: Township) -> Iterator[MedicalPlace]:
    random = Random(township.code)
    categories = RURAL_CATEGORIES if township.name.endswith("鄉") else URBAN_CATEGORIES
    for index, category in enumerate(categories):
        bearing = random.uniform(0, tau)
        distance_km = random.uniform(0.2, SAMPLE_SPREAD_KM)
        is_hospital = category is MedicalCategory.HOSPITAL
        yield MedicalPlace(
            id=f"sample-{township.code}-{index}",
            phone=SAMPLE_PHONE,
            lat=township.lat + distance_km * cos(bearing) / KM_PER_DEGREE_LAT,
            lon=township.lon + distance_km * sin(bearing) / KM_PER_DEGREE_LON,
            name=f"{SAMPLE_NAMES[category]} {random.randint(1, 99)}",
            kind=MedicalKind.HOSPITAL if is_hospital else MedicalKind.CLINIC,
            category=category,
        )
