from dev.environment import load_development_environment
from sunisle.context import Context


def create_development_context() -> Context:
    load_development_environment()
    return Context()
