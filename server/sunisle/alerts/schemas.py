from pydantic import ConfigDict, Field, TypeAdapter

from sunisle.alerts.levels import Severity, WarningKind
from sunisle.schemas import Schema, TaiwanDatetime


class WarningTitle(Schema):
    zh_tw: str = Field(serialization_alias="zh-TW", validation_alias="zh-TW")
    en: str


class WarningSummary(Schema):
    model_config = ConfigDict(frozen=True)

    id: str
    """`episodeId` plus `level`. Reissues and extensions keep it."""
    episode_id: str
    """One continuous run of a kind in a county, or one earthquake."""
    kind: WarningKind
    severity: Severity
    level: int
    """Orders the warnings of one kind, from 1 for the mildest."""
    title: WarningTitle
    area: str
    """The counties or townships, in Chinese."""
    township_codes: list[str]
    """The 8-digit codes of every township covered."""
    issued_at: TaiwanDatetime
    onset_at: TaiwanDatetime
    """When the hazard begins, which can be in the future. An earthquake's origin time."""
    expires_at: TaiwanDatetime


class Warning(WarningSummary):
    text: str
    """The description and instructions in Chinese, as CWA issued them."""


WARNING_LIST = TypeAdapter(list[Warning])
