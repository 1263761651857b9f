import pytest

from dev.medical import SAMPLE_PHONE
from sunisle.medical.phone import normalize_phone


@pytest.mark.parametrize(
    ("published", "expected"),
    [
        ("02-23456789", "02-23456789"),
        ("049-2345678", "049-2345678"),
        ("2-23456789", "02-23456789"),
        ("4-92345678", "049-2345678"),
        ("912-345678", "0912-345678"),
        ("02-2345-6789", "02-23456789"),
        ("08-.8345678", "08-8345678"),
        (" 04- 23456789 ", "04-23456789"),
        ("（０２）２３４５６７８９", "02-23456789"),
        ("07-3456781~2", "07-3456781"),
        ("07-3456781-2", "07-3456781"),
        ("02-23456789#12", "02-23456789"),
    ],
)
def test_phone_is_normalized(published, expected):
    assert normalize_phone(published) == expected


@pytest.mark.parametrize("published", ["", "無", "02-2345678", "0-25345678", "+1 202 555 0100"])
def test_invalid_phone_is_null(published):
    assert normalize_phone(published) is None


def test_sample_phone_is_not_a_valid_number():
    assert normalize_phone(SAMPLE_PHONE) is None
