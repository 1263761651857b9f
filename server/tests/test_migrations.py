import sys

from alembic import command

from dev.database import create_alembic_config


def test_migrations_match_the_models(settings, capsys):
    config = create_alembic_config(settings)
    config.stdout = sys.stdout

    command.check(config)

    assert capsys.readouterr().out == "No new upgrade operations detected.\n"
