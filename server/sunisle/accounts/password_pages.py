from fastapi import Request, Response
from fastapi_users.exceptions import InvalidResetPasswordToken, UserInactive, UserNotExists

from sunisle.accounts.dependencies import load_user
from sunisle.accounts.forms import EmailForm, NewPasswordForm
from sunisle.accounts.services import RequestServices
from sunisle.accounts.users import run_in_hashing_thread
from sunisle.dependencies import RequestContext
from sunisle.website.rendering import redirect_to, render_page
from sunisle.website.routing import ErrorPage, PageError, create_page_router

router = create_page_router("/account", authenticate=load_user)


@router.get("/forgot-password")
async def show_reset_request_form(request: Request) -> Response:
    form = EmailForm(obj=request.state.user)
    return render_page(request, "accounts/forgot_password.html", form=form)


@router.post("/forgot-password")
async def request_password_reset(
    request: Request, services: RequestServices, context: RequestContext
) -> Response:
    services.mail_queue.require_origin()
    form = await EmailForm.read_request(request)
    if not form.validate():
        return render_page(request, "accounts/forgot_password.html", status_code=422, form=form)
    email = form.data["email"]
    await services.mail_limit.enforce(request, email=email)
    await run_in_hashing_thread(
        context, lambda manager: manager.send_reset_link(request, email=email)
    )
    return render_page(
        request, "accounts/link_sent.html", text_key="link_sent.password_reset", email=email
    )


@router.get("/reset-password")
async def show_new_password_form(request: Request) -> Response:
    return render_page(request, "accounts/reset_password.html", form=NewPasswordForm())


@router.post("/reset-password")
async def reset_password(request: Request, context: RequestContext, token: str = "") -> Response:
    form = await NewPasswordForm.read_request(request)
    if not form.validate():
        return render_page(request, "accounts/reset_password.html", status_code=422, form=form)
    try:
        await run_in_hashing_thread(
            context, lambda manager: manager.reset_password(token, form.data["password"], request)
        )
    except (InvalidResetPasswordToken, UserNotExists, UserInactive):
        raise PageError(ErrorPage.INVALID_LINK, action_path="/account/forgot-password") from None
    return redirect_to(request, "/account/login", message_key="reset_password.completed")
