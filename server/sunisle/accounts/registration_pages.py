from contextlib import suppress

from fastapi import Request, Response
from fastapi_users.exceptions import InvalidVerifyToken, UserAlreadyVerified

from sunisle.accounts.dependencies import RequestUserManager, load_user
from sunisle.accounts.forms import RegistrationForm
from sunisle.accounts.services import RequestServices
from sunisle.accounts.users import run_in_hashing_thread
from sunisle.dependencies import RequestContext
from sunisle.website.rendering import redirect_to, render_page
from sunisle.website.routing import ErrorPage, PageError, create_page_router

router = create_page_router("/account", authenticate=load_user)


@router.get("/register")
async def show_registration_form(request: Request) -> Response:
    return render_page(request, "accounts/register.html", form=RegistrationForm())


@router.post("/register")
async def register_developer(
    request: Request, services: RequestServices, context: RequestContext
) -> Response:
    services.mail_queue.require_origin()
    form = await RegistrationForm.read_request(request)
    if not form.validate():
        return render_page(request, "accounts/register.html", status_code=422, form=form)
    email = form.data["email"]
    await services.mail_limit.enforce(request, email=email)
    await run_in_hashing_thread(
        context, lambda manager: manager.register_developer(request, **form.data)
    )
    return render_page(
        request, "accounts/link_sent.html", text_key="link_sent.registration", email=email
    )


@router.get("/verify")
async def verify_email(
    request: Request, user_manager: RequestUserManager, token: str = ""
) -> Response:
    try:
        # A mail scanner may have opened the link before the user did.
        with suppress(UserAlreadyVerified):
            await user_manager.verify(token, request)
    except InvalidVerifyToken:
        raise PageError(ErrorPage.INVALID_LINK, action_path="/account/forgot-password") from None
    return redirect_to(request, "/account/login", message_key="register.verified")
