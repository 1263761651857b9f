import os
from pathlib import Path

from dotenv import load_dotenv

ENV_FILE_PATH = Path(__file__).parents[2] / ".env"
STAND_IN_API_KEY = "stand-in"


def set_default_variable(name: str, value: str) -> None:
    """Treats an empty variable as unset, because .env.example lists the names without values."""
    if not os.environ.get(name):
        os.environ[name] = value


def load_development_environment() -> None:
    load_dotenv(ENV_FILE_PATH)
    set_default_variable("DATABASE_URL", "postgresql:///sunisle_dev")
    set_default_variable("SECRET_KEY", "development-secret-key-not-for-production")
    set_default_variable("PUBLIC_URL", "http://localhost:8000")
    set_default_variable("TOURISM_SOURCES", "[]")
    set_default_variable("CWA_API_KEY", STAND_IN_API_KEY)
    if os.environ["CWA_API_KEY"] == STAND_IN_API_KEY:
        os.environ["MOENV_API_KEY"] = STAND_IN_API_KEY
