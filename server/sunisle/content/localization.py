from typing import TypeVar

from sunisle.language import Language

Text = TypeVar("Text")


def select_text(language: Language, text_zh: Text, text_en: Text) -> Text:
    return text_en if language is Language.EN else text_zh
