from typing import Annotated

from fastapi import Depends, Request

from sunisle.accounts.login_sessions import LOGIN_COOKIE_NAME, create_login_strategy
from sunisle.accounts.models import User
from sunisle.accounts.users import UserManager
from sunisle.dependencies import RequestContext, RequestSession
from sunisle.website.routing import ErrorPage, LoginRequiredError, PageError


async def get_user_manager(session: RequestSession, context: RequestContext) -> UserManager:
    return UserManager(session, context.settings.secret_key)


RequestUserManager = Annotated[UserManager, Depends(get_user_manager)]


async def load_user(
    request: Request, session: RequestSession, user_manager: RequestUserManager
) -> User | None:
    token = request.cookies.get(LOGIN_COOKIE_NAME)
    user = await create_login_strategy(session).read_token(token, user_manager)
    active_user = user if user is not None and user.can_log_in else None
    request.state.user = active_user
    return active_user


async def require_user(user: Annotated[User | None, Depends(load_user)]) -> User:
    if user is None:
        raise LoginRequiredError
    return user


RequestUser = Annotated[User, Depends(require_user)]


async def require_editor(user: RequestUser) -> User:
    if not user.is_editor:
        raise PageError(ErrorPage.EDITORS_ONLY, action_path="/account")
    return user
