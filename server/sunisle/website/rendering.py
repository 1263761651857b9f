from functools import partial
from typing import Any

from babel import Locale, dates
from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from sunisle.clock import to_taiwan_time
from sunisle.language import Language
from sunisle.website.session import (
    get_csrf_token,
    pop_flash_message,
    select_language,
    set_flash_message,
)
from sunisle.website.translations import translate

templates = Environment(
    loader=PackageLoader("sunisle.website"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.globals.update(get_csrf_token=get_csrf_token, pop_flash_message=pop_flash_message)


def create_language_helpers(language: Language) -> dict[str, Any]:
    locale = Locale.parse(language, sep="-")
    return {
        "language": language,
        "column_suffix": "en" if language == Language.EN else "zh",
        "t": partial(translate, language),
        "format_date": lambda time: dates.format_date(to_taiwan_time(time), locale=locale),
        "format_age": lambda seconds: dates.format_timedelta(
            -max(seconds, 1), add_direction=True, locale=locale
        ),
    }


def render_page(
    request: Request, template_name: str, *, status_code: int = 200, **values: object
) -> HTMLResponse:
    html = templates.get_template(template_name).render(
        request=request,
        # Unset on an error page when the request failed before its user was loaded.
        user=getattr(request.state, "user", None),
        **create_language_helpers(select_language(request)),
        **values,
    )
    return HTMLResponse(html, status_code)


def redirect_to(request: Request, path: str, *, message_key: str | None = None) -> RedirectResponse:
    if message_key is not None:
        set_flash_message(request, message_key)
    return RedirectResponse(path, status_code=303)
