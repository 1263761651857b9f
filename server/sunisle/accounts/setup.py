from fastapi import FastAPI

from sunisle.access.rate_limiter import create_shared_limiter
from sunisle.access.setup import install_access_control
from sunisle.accounts import login_pages, password_pages, registration_pages
from sunisle.accounts.services import create_account_services
from sunisle.accounts.settings import AccountSettings
from sunisle.console import article_pages, feed_pages, station_pages
from sunisle.context import Context
from sunisle.portal import key_pages, start_pages
from sunisle.website.setup import install_website

PAGE_ROUTERS = (
    start_pages.router,
    key_pages.router,
    login_pages.router,
    registration_pages.router,
    password_pages.router,
    article_pages.router,
    station_pages.router,
    feed_pages.router,
)


def install_accounts(app: FastAPI, context: Context) -> None:
    """Adds the portal, the account pages, the console and the public API's access control."""
    settings = AccountSettings()
    shared_limiter = create_shared_limiter(settings)
    app.state.account_services = create_account_services(context, settings, shared_limiter)
    for router in PAGE_ROUTERS:
        app.include_router(router)
    install_website(app, context, settings)
    install_access_control(app, context, settings, shared_limiter)
