"""Form plumbing. Labels and error messages are translation keys, translated when rendered."""

import re
from typing import Self

from fastapi import Request
from starlette.datastructures import FormData
from wtforms import Field, Form
from wtforms.meta import DefaultMeta
from wtforms.validators import DataRequired, Length

# PostgreSQL rejects NUL. Removing CR also turns a browser's CRLF into LF.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\ufeff]")
REQUIRED = DataRequired("validation.required")


class BuiltInMessages:
    """Replaces the parse errors of WTForms, such as an invalid date, with one key."""

    def gettext(self, string: str) -> str:
        return "validation.invalid"

    def ngettext(self, singular: str, plural: str, n: int) -> str:
        return "validation.invalid"


class PageForm(Form):
    class Meta(DefaultMeta):
        def get_translations(self, form: object) -> BuiltInMessages:
            return BuiltInMessages()

    @classmethod
    async def read_request(cls, request: Request) -> Self:
        items = (await request.form()).multi_items()
        return cls(FormData([(name, value) for name, value in items if isinstance(value, str)]))


def add_field_error(field: Field, message_key: str) -> None:
    field.errors = [*field.errors, message_key]


def clean_text(value: str | None) -> str:
    return CONTROL_CHARACTERS.sub("", value or "").strip()


def limit_length(max_length: int) -> Length:
    return Length(max=max_length, message="validation.too_long")
