import json
from pathlib import Path
from typing import Annotated

import typer

from sunisle.accounts.commands import commands as account_commands
from sunisle.content.commands import commands as content_commands
from sunisle.ingestion.commands import commands as ingestion_commands
from sunisle.logs import configure_logging
from sunisle.main import create_api
from sunisle.medical.commands import commands as medical_commands

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

# Tracebacks omit local variables, which can hold keys.
app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(ingestion_commands)
app.add_typer(content_commands)
app.add_typer(medical_commands)
app.add_typer(account_commands)


@app.callback()
def start_command() -> None:
    """Administration commands of the Sunisle server."""
    configure_logging()


@app.command()
def export_openapi(output_path: Annotated[Path, typer.Argument()] = OPENAPI_PATH) -> None:
    """Write the OpenAPI document. Needs no database and no keys."""
    document = json.dumps(create_api().openapi(), ensure_ascii=False, indent=2)
    output_path.write_text(document + "\n", encoding="utf-8")
