"""Imports every table, so that `metadata` is complete."""

from sunisle.accounts import models as account_models
from sunisle.alerts import models as alert_models
from sunisle.content import models as content_models
from sunisle.database import Base
from sunisle.ingestion import models as ingestion_models
from sunisle.medical import models as medical_models
from sunisle.weather import models as weather_models

__all__ = [
    "account_models",
    "alert_models",
    "content_models",
    "ingestion_models",
    "medical_models",
    "metadata",
    "weather_models",
]

metadata = Base.metadata
