import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from sunisle.accounts.models import Role, User
from sunisle.cli import app as cli
from sunisle.context import Context
from tests.support import wait_until
from tests.website.support import PASSWORD


@pytest.fixture
def run_command(settings):
    def run(*arguments, password=PASSWORD):
        prompt_input = f"{password}\n{password}\n"
        return CliRunner().invoke(cli, arguments, input=prompt_input, obj=Context(settings))

    return run


def test_created_editor_can_open_the_console(run_command, browser):
    run_command("create-editor", "Editor@Example.com")

    assert browser.log_in("editor@example.com").url.path == "/console/articles"


def test_create_editor_refuses_a_short_password(run_command):
    result = run_command("create-editor", "editor@example.com", password="short")

    assert (result.exit_code, result.stderr) == (1, "password must have 12 to 128 characters\n")


def test_create_editor_does_not_promote_an_existing_account(run_command, create_user, session):
    create_user("developer@example.com")

    result = run_command("create-editor", "developer@example.com")

    assert result.exit_code == 1
    assert session.scalars(select(User.role)).all() == [Role.DEVELOPER]


def test_delete_account_ends_its_sessions(run_command, editor):
    run_command("delete-account", "editor@example.com")

    assert not editor.is_logged_in


def test_delete_account_revokes_its_keys(run_command, developer):
    headers = {"X-API-Key": developer.create_key()}
    wait_until(lambda: developer.get("/articles", headers=headers).status_code == 200)

    run_command("delete-account", "developer@example.com")

    assert wait_until(lambda: developer.get("/articles", headers=headers).status_code == 401)
