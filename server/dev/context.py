from dev.environment import STAND_IN_API_KEY, load_development_environment
from dev.providers.transport import create_stand_in_transport
from sunisle.context import Context


def create_development_context() -> Context:
    load_development_environment()
    context = Context()
    if context.settings.cwa_api_key.get_secret_value() == STAND_IN_API_KEY:
        context.provider_transport = create_stand_in_transport(context)
        context.is_sample_data = True
    return context
