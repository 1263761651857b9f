from collections.abc import Iterable, Mapping, Set
from datetime import datetime

from sunisle.alerts.levels import Severity, WarningKind
from sunisle.alerts.schemas import Warning


class WarningIndex:
    """An immutable copy of the stored warnings. Every result lists the most severe first."""

    def __init__(
        self, warnings: Iterable[Warning], check_deadlines: Mapping[WarningKind, datetime]
    ) -> None:
        """`check_deadlines` holds the time at which each kind's feeds become overdue."""
        self._check_deadlines = check_deadlines
        self._entries = [
            (warning, frozenset(warning.township_codes), warning.model_dump_json().encode())
            for warning in sorted(warnings, key=_get_sort_key)
        ]

    def list_active(self, now: datetime) -> list[Warning]:
        return [warning for warning, _, _ in self._entries if warning.expires_at > now]

    def serialize_active(self, now: datetime, township_codes: Set[str] | None = None) -> bytes:
        """Return the JSON array of the warnings in `township_codes`, or nationwide for None."""
        documents = [
            document
            for warning, codes, document in self._entries
            if (township_codes is None or not codes.isdisjoint(township_codes))
            and warning.expires_at > now
        ]
        return b"[" + b",".join(documents) + b"]"

    def list_overdue_kinds(self, now: datetime) -> list[WarningKind]:
        return [kind for kind in WarningKind if self._check_deadlines.get(kind, now) <= now]


def _get_sort_key(warning: Warning) -> tuple[bool, bool, int, str]:
    return (
        warning.severity != Severity.WARNING,
        warning.kind != WarningKind.TYPHOON,
        -warning.level,
        warning.id,
    )


EMPTY_INDEX = WarningIndex([], {})
