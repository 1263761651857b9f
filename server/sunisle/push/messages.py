from datetime import datetime
from typing import Literal

from sunisle.alerts.index import WarningIndex
from sunisle.alerts.schemas import WarningSummary
from sunisle.schemas import Schema


class TokenMessage(Schema):
    type: Literal["token"] = "token"
    token: str


class HeartbeatMessage(Schema):
    type: Literal["heartbeat"] = "heartbeat"


class WarningGroup(Schema):
    """A typhoon bulletin has 4 kB of text for 20 counties, so the text is sent once."""

    text: str
    warnings: list[WarningSummary]


class UpdateMessage(Schema):
    type: Literal["update"] = "update"
    groups: list[WarningGroup]
    cancelled_ids: list[str]


def build_update_message(
    previous_index: WarningIndex, index: WarningIndex, now: datetime
) -> UpdateMessage | None:
    """Returns the new, changed and cancelled warnings, or None when there are none."""
    previous_warnings = {warning.id: warning for warning in previous_index.list_active(now)}
    changed_by_text: dict[str, list[WarningSummary]] = {}
    for warning in index.list_active(now):
        if previous_warnings.pop(warning.id, None) != warning:
            changed_by_text.setdefault(warning.text, []).append(warning)
    if not changed_by_text and not previous_warnings:
        return None
    return UpdateMessage(
        groups=[WarningGroup(text=text, warnings=items) for text, items in changed_by_text.items()],
        cancelled_ids=list(previous_warnings),
    )
