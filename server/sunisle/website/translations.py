import tomllib
from collections.abc import Iterator
from functools import cache
from pathlib import Path
from typing import Any

from sunisle.language import Language

LOCALES_DIRECTORY = Path(__file__).parent / "locales"


def flatten_table(table: dict[str, Any], prefix: str = "") -> Iterator[tuple[str, str]]:
    for name, value in table.items():
        if isinstance(value, dict):
            yield from flatten_table(value, f"{prefix}{name}.")
        else:
            yield f"{prefix}{name}", value


@cache
def load_messages(language: Language) -> dict[str, str]:
    return {
        key: message
        for path in (LOCALES_DIRECTORY / language).glob("*.toml")
        for key, message in flatten_table(tomllib.loads(path.read_text(encoding="utf-8")))
    }


def translate(language: Language, key: str, /, **values: object) -> str:
    return load_messages(language)[key].format(**values)
