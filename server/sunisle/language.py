import re
from enum import StrEnum


class Language(StrEnum):
    ZH_TW = "zh-TW"
    EN = "en"


LANGUAGES_BY_PRIMARY_SUBTAG = {"zh": Language.ZH_TW, "en": Language.EN}
LANGUAGE_RANGE = re.compile(r"\s*([a-z]+)[\w-]*\s*(?:;\s*q=([01](?:\.\d*)?))?\s*")


def negotiate_language(accept_language: str) -> Language:
    """Returns the supported language with the highest quality value; zh-TW if there is none."""
    best_language, best_quality = Language.ZH_TW, 0.0
    for language_range in accept_language.lower().split(","):
        match = LANGUAGE_RANGE.fullmatch(language_range)
        if match is None or match[1] not in LANGUAGES_BY_PRIMARY_SUBTAG:
            continue
        quality = float(match[2] or 1)
        if quality > best_quality:
            best_language, best_quality = LANGUAGES_BY_PRIMARY_SUBTAG[match[1]], quality
    return best_language
