from contextlib import suppress

from fastapi import Request, Response
from fastapi_users.exceptions import InvalidResetPasswordToken, UserInactive, UserNotExists

from sunisle.accounts.dependencies import RequestUserManager, load_user
from sunisle.accounts.forms import EmailForm, NewPasswordForm
from sunisle.accounts.services import RequestServices
from sunisle.website.rendering import redirect_to, render_page
from sunisle.website.routing import ErrorPage, PageError, create_page_router

router = create_page_router("/account", authenticate=load_user)


@router.get("/forgot-password")
async def show_reset_request_form(request: Request) -> Response:
    form = EmailForm(obj=request.state.user)
    return render_page(request, "accounts/forgot_password.html", form=form)


@router.post("/forgot-password")
async def request_password_reset(
    request: Request, services: RequestServices, user_manager: RequestUserManager
) -> Response:
    services.mail_queue.require_origin()
    form = await EmailForm.read_request(request)
    if not form.validate():
        return render_page(request, "accounts/forgot_password.html", status_code=422, form=form)
    email = form.data["email"]
    await services.mail_limit.enforce(request, email=email)
    with suppress(UserNotExists, UserInactive):
        await user_manager.forgot_password(await user_manager.get_by_email(email), request)
    return render_page(request, "accounts/reset_link_sent.html", email=email)


@router.get("/reset-password")
async def show_new_password_form(request: Request) -> Response:
    return render_page(request, "accounts/reset_password.html", form=NewPasswordForm())


@router.post("/reset-password")
async def reset_password(
    request: Request, user_manager: RequestUserManager, token: str = ""
) -> Response:
    form = await NewPasswordForm.read_request(request)
    if not form.validate():
        return render_page(request, "accounts/reset_password.html", status_code=422, form=form)
    try:
        await user_manager.reset_password(token, form.data["password"], request)
    except (InvalidResetPasswordToken, UserNotExists, UserInactive):
        raise PageError(ErrorPage.INVALID_LINK, action_path="/account/forgot-password") from None
    return redirect_to(request, "/account/login", message_key="reset_password.completed")
