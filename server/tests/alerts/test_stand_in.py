from datetime import timedelta

import pytest

from dev.providers.responder import wrap_rest_records
from dev.providers.warnings import SampleWarning, build_warning_records, get_dataset_id
from sunisle.alerts.levels import WarningKind


@pytest.mark.parametrize(
    ("kind", "level", "area"),
    [
        (WarningKind.HEAVY_RAIN, 4, "臺北市"),
        (WarningKind.TYPHOON, 1, "臺北市"),
        (WarningKind.EARTHQUAKE, 3, "臺北市"),
        (WarningKind.HEAT, 2, "臺北市"),
        (WarningKind.COLD, 3, "臺北市"),
        (WarningKind.STRONG_WIND, 1, "臺北市"),
        (WarningKind.MARINE, 5, "澎湖海面"),
    ],
)
def test_chosen_warning_passes_through_the_real_parser(ingest_reply, clock, kind, level, area):
    records = build_warning_records(SampleWarning(kind, level, [area], timedelta(hours=6)), clock())
    dataset_id = get_dataset_id(kind)

    warnings = ingest_reply(dataset_id, wrap_rest_records(dataset_id, records))

    assert [(warning.kind, warning.level) for warning in warnings] == [(kind, level)]
