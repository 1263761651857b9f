from sunisle.medical.models import MedicalCategory, MedicalKind
from sunisle.schemas import Schema


class MedicalPlace(Schema):
    id: str
    """The National Health Insurance Administration's institution code."""
    phone: str | None
    """National format, such as `02-23123456`. Null when the published number is invalid."""
    lat: float
    lon: float
    name: str
    kind: MedicalKind
    category: MedicalCategory
    """`dental` or `traditional` (Chinese medicine) where that applies, otherwise `kind`."""
