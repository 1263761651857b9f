from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response
from wtforms import StringField

from sunisle.access.api_keys import (
    MAX_API_KEY_COUNT,
    ApiKeyLimitError,
    DuplicateApiKeyNameError,
    create_api_key,
    list_api_keys,
    revoke_api_keys,
)
from sunisle.accounts.dependencies import RequestUser, require_user
from sunisle.accounts.services import RequestServices
from sunisle.dependencies import RequestSession, RequestTime
from sunisle.portal.start_pages import get_example_url
from sunisle.website.forms import REQUIRED, PageForm, add_field_error, clean_text, limit_length
from sunisle.website.rendering import redirect_to, render_page
from sunisle.website.routing import create_page_router

router = create_page_router("/keys", authenticate=require_user)


class ApiKeyForm(PageForm):
    name = StringField("keys.name", [REQUIRED, limit_length(40)], filters=[clean_text])


@dataclass
class KeysPage:
    request: Request
    session: RequestSession
    services: RequestServices
    user: RequestUser

    async def render(self, form: ApiKeyForm, *, new_key: str | None = None) -> Response:
        return render_page(
            self.request,
            "portal/keys.html",
            status_code=422 if form.errors else 200,
            form=form,
            new_key=new_key,
            api_keys=await list_api_keys(self.session, user_id=self.user.id),
            example_url=get_example_url(self.request),
            key_limit=self.services.settings.api_key_rate_limit_per_minute,
            max_key_count=MAX_API_KEY_COUNT,
        )


RequestKeysPage = Annotated[KeysPage, Depends()]


@router.get("")
async def show_keys(page: RequestKeysPage) -> Response:
    return await page.render(ApiKeyForm())


@router.post("")
async def create_key(
    request: Request,
    page: RequestKeysPage,
    session: RequestSession,
    user: RequestUser,
    now: RequestTime,
) -> Response:
    form = await ApiKeyForm.read_request(request)
    if form.validate():
        try:
            key = await create_api_key(session, user_id=user.id, name=form.data["name"], now=now)
        except ApiKeyLimitError:
            form.form_errors.append("keys.limit_reached")
        except DuplicateApiKeyNameError:
            add_field_error(form.name, "keys.duplicate_name")
        else:
            # No redirect, because the key would have to be stored to survive it.
            response = await page.render(ApiKeyForm(), new_key=key)
            response.headers["Cache-Control"] = "no-store"
            return response
    return await page.render(form)


@router.post("/{key_id}/revoke")
async def revoke_key(
    request: Request, session: RequestSession, user: RequestUser, key_id: UUID
) -> Response:
    await revoke_api_keys(session, user_id=user.id, key_id=key_id)
    return redirect_to(request, "/keys", message_key="keys.revoked")
