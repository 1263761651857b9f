import httpx
import orjson

from dev.providers.forecasts import FORECAST_RESPONDERS
from dev.providers.marine import MARINE_RESPONDERS
from dev.providers.observations import OBSERVATION_RESPONDERS
from dev.providers.warnings import WARNING_RESPONDERS
from sunisle.context import Context

RESPONDERS = FORECAST_RESPONDERS | OBSERVATION_RESPONDERS | MARINE_RESPONDERS | WARNING_RESPONDERS


def create_stand_in_transport(context: Context) -> httpx.MockTransport:
    """Answers for CWA and MOENV with generated data for the time of `context.clock`."""

    def handle_request(request: httpx.Request) -> httpx.Response:
        dataset_id = request.url.path.rpartition("/")[2]
        if dataset_id not in RESPONDERS:
            return httpx.Response(404, json={"message": "Resource not found"})
        return httpx.Response(200, content=orjson.dumps(RESPONDERS[dataset_id](request, context)))

    return httpx.MockTransport(handle_request)
