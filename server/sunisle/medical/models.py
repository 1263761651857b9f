from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from sunisle.database import Base


class MedicalKind(StrEnum):
    CLINIC = "clinic"
    HOSPITAL = "hospital"


class MedicalCategory(StrEnum):
    HOSPITAL = "hospital"
    CLINIC = "clinic"
    DENTAL = "dental"
    TRADITIONAL = "traditional"


class MedicalPlaceRecord(Base):
    __tablename__ = "medical_places"
    __table_args__ = (Index("ix_medical_places_lat_lon", "lat", "lon"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    kind: Mapped[str]
    category: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    phone: Mapped[str | None]
