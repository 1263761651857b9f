from typing import Annotated

import typer
from fastapi_users.exceptions import UserAlreadyExists, UserNotExists
from starlette.datastructures import FormData

from sunisle.accounts.forms import (
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    RegistrationForm,
    normalize_email,
)
from sunisle.accounts.models import Role
from sunisle.accounts.users import UserManager, run_with_user_manager
from sunisle.command_line import exit_with_error, get_command_context

commands = typer.Typer()


@commands.command()
def create_editor(
    invocation: typer.Context,
    email: str,
    password: Annotated[str, typer.Option(prompt=True, confirmation_prompt=True, hide_input=True)],
) -> None:
    """Create an account that can use the editor console."""
    form = RegistrationForm(FormData(email=email, password=password))
    form.validate()
    if form.email.errors:
        exit_with_error(f"email {email!r} is not a valid address")
    if form.password.errors:
        exit_with_error(
            f"password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters"
        )
    try:
        run_with_user_manager(
            get_command_context(invocation),
            lambda manager: manager.create_verified_user(**form.data, role=Role.EDITOR),
        )
    except UserAlreadyExists:
        exit_with_error(f"Account {email} exists; remove it first with `sunisle delete-account`")
    typer.echo(f"Created editor {form.data['email']}")


@commands.command()
def delete_account(invocation: typer.Context, email: str) -> None:
    """Delete an editor's or a developer's account, with its sessions and API keys."""

    async def delete_user(manager: UserManager) -> None:
        await manager.delete(await manager.get_by_email(normalize_email(email)))

    try:
        run_with_user_manager(get_command_context(invocation), delete_user)
    except UserNotExists:
        exit_with_error(f"No account has the email {email}")
    typer.echo(f"Deleted account {email}")
