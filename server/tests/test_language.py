import pytest

from sunisle.language import negotiate_language


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("", "zh-TW"),
        ("EN-us", "en"),
        ("zh-Hant-TW,en;q=0.8", "zh-TW"),
        ("ja, zh;q=0.5, en;q=0.9", "en"),
        ("en;q=0", "zh-TW"),
        ("fr, ;;q=x", "zh-TW"),
    ],
)
def test_supported_language_with_the_highest_quality_is_chosen(header, expected):
    assert negotiate_language(header) == expected
