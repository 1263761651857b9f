from typing import NoReturn

import typer

from sunisle.config import ConfigurationError
from sunisle.context import Context


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def get_command_context(invocation: typer.Context) -> Context:
    """Returns the context that the caller passed as `obj`, or builds one from the environment."""
    try:
        return invocation.ensure_object(Context)
    except ConfigurationError as error:
        exit_with_error(str(error))
