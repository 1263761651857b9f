from contextlib import suppress

from fastapi import Request, Response
from fastapi_users.exceptions import InvalidVerifyToken, UserAlreadyExists, UserAlreadyVerified
from sqlalchemy.exc import IntegrityError

from sunisle.accounts.dependencies import RequestUser, RequestUserManager, load_user
from sunisle.accounts.forms import RegistrationForm
from sunisle.accounts.login_pages import log_in_and_redirect
from sunisle.accounts.models import Role
from sunisle.accounts.services import RequestServices
from sunisle.accounts.users import UserCreate
from sunisle.dependencies import RequestSession
from sunisle.website.forms import add_field_error
from sunisle.website.rendering import redirect_to, render_page
from sunisle.website.routing import ErrorPage, PageError, create_page_router

router = create_page_router("/account", authenticate=load_user)


@router.get("/register")
async def show_registration_form(request: Request) -> Response:
    return render_page(request, "accounts/register.html", form=RegistrationForm())


@router.post("/register")
async def register_developer(
    request: Request,
    session: RequestSession,
    services: RequestServices,
    user_manager: RequestUserManager,
) -> Response:
    services.mail_queue.require_origin()
    form = await RegistrationForm.read_request(request)
    if form.validate():
        await services.mail_limit.enforce(request, email=form.data["email"])
        try:
            user = await user_manager.create(UserCreate(**form.data, role=Role.DEVELOPER))
        # Of two simultaneous registrations, the second fails on the unique index.
        except (UserAlreadyExists, IntegrityError):
            add_field_error(form.email, "register.email_taken")
        else:
            await user_manager.request_verify(user, request)
            return await log_in_and_redirect(request, session, services, user)
    return render_page(request, "accounts/register.html", status_code=422, form=form)


@router.post("/resend-verification")
async def resend_verification(
    request: Request, services: RequestServices, user_manager: RequestUserManager, user: RequestUser
) -> Response:
    if user.is_verified:
        return redirect_to(request, "/keys", message_key="verification.completed")
    await services.mail_limit.enforce(request, email=user.email)
    await user_manager.request_verify(user, request)
    return redirect_to(request, "/keys", message_key="verification.resent")


@router.get("/verify")
async def verify_email(
    request: Request, user_manager: RequestUserManager, token: str = ""
) -> Response:
    try:
        # A mail scanner may have opened the link before the user did.
        with suppress(UserAlreadyVerified):
            await user_manager.verify(token, request)
    except InvalidVerifyToken:
        raise PageError(ErrorPage.INVALID_LINK, action_path="/keys") from None
    return redirect_to(request, "/keys", message_key="verification.completed")
