import re
import unicodedata

import phonenumbers

# "07-3485317~8" lists consecutive lines, and "#12" is an extension.
LINE_SUFFIX_PATTERN = re.compile(r"(?<=\d{6})[-~]\d{1,2}$|\s*(?:#|轉|分機).*$")
# The library accepts 7-digit numbers in area 02, where every number has 8 digits.
TRUNCATED_TAIPEI_PATTERN = re.compile(r"02-\d{7}")


def normalize_phone(published_phone: str) -> str | None:
    """Returns the number as "02-23123456", or None when it is not valid in Taiwan."""
    text = LINE_SUFFIX_PATTERN.sub("", unicodedata.normalize("NFKC", published_phone).strip())
    try:
        # The parser also accepts a number that has lost its leading 0.
        number = phonenumbers.parse(text, "TW")
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number_for_region(number, "TW"):
        return None
    prefix, *groups = phonenumbers.format_number(
        number, phonenumbers.PhoneNumberFormat.NATIONAL
    ).split()
    phone = f"{prefix}-{''.join(groups)}"
    return None if TRUNCATED_TAIPEI_PATTERN.fullmatch(phone) else phone
