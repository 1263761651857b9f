from fastapi import FastAPI

from sunisle.context import Context


def install_accounts(app: FastAPI, context: Context) -> None:
    pass
