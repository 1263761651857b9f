import re

from fastapi import Request, Response
from fastapi.security import OAuth2PasswordRequestForm

from sunisle.accounts.dependencies import RequestUser, load_user
from sunisle.accounts.forms import LoginForm
from sunisle.accounts.login_sessions import (
    LOGIN_COOKIE_NAME,
    count_login_sessions,
    end_login_session,
    revoke_login_sessions,
    start_login_session,
)
from sunisle.accounts.models import User
from sunisle.accounts.services import AccountServices, RequestServices
from sunisle.accounts.users import run_in_hashing_thread
from sunisle.dependencies import RequestContext, RequestSession
from sunisle.website.rendering import redirect_to, render_page
from sunisle.website.routing import create_page_router
from sunisle.website.session import discard_csrf_token

# Excludes "//host" and "/\host", which browsers resolve to another site.
LOCAL_PATH = re.compile(r"(/[\w-]+)+", re.ASCII)

router = create_page_router("/account", authenticate=load_user)


async def log_in_and_redirect(
    request: Request, session: RequestSession, services: AccountServices, user: User
) -> Response:
    path = request.query_params.get("next", "")
    if not LOCAL_PATH.fullmatch(path):
        path = "/console" if user.is_editor else "/keys"
    response = redirect_to(request, path)
    discard_csrf_token(request)
    await start_login_session(session, services.settings, user=user, response=response)
    return response


@router.get("")
async def show_account(request: Request, session: RequestSession, user: RequestUser) -> Response:
    session_count = await count_login_sessions(session, user_id=user.id)
    return render_page(request, "accounts/account.html", session_count=session_count)


@router.get("/login")
async def show_login_form(request: Request) -> Response:
    return render_page(request, "accounts/login.html", form=LoginForm())


@router.post("/login")
async def log_in(
    request: Request,
    session: RequestSession,
    services: RequestServices,
    context: RequestContext,
) -> Response:
    form = await LoginForm.read_request(request)
    if form.validate():
        await services.login_limit.enforce(request, email=form.data["email"])
        credentials = OAuth2PasswordRequestForm(
            username=form.data["email"], password=form.data["password"]
        )
        user = await run_in_hashing_thread(
            context, lambda manager: manager.authenticate(credentials)
        )
        # An unverified account gets the same message, or registering would reveal a taken email.
        if user is not None and user.can_log_in:
            return await log_in_and_redirect(request, session, services, user)
        form.form_errors.append("login.invalid_credentials")
    return render_page(request, "accounts/login.html", status_code=422, form=form)


@router.post("/logout")
async def log_out(
    request: Request, session: RequestSession, services: RequestServices, user: RequestUser
) -> Response:
    response = redirect_to(request, "/account/login", message_key="login.logged_out")
    token = request.cookies[LOGIN_COOKIE_NAME]
    await end_login_session(session, services.settings, user=user, token=token, response=response)
    return response


@router.post("/logout-everywhere")
async def log_out_everywhere(
    request: Request, session: RequestSession, services: RequestServices, user: RequestUser
) -> Response:
    await revoke_login_sessions(session, user_id=user.id)
    return await log_out(request, session, services, user)
