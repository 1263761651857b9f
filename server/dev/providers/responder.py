from collections.abc import Callable

import httpx

from sunisle.context import Context

Json = dict[str, object]
# Returns the JSON document of one dataset, in the provider's wire format.
Responder = Callable[[httpx.Request, Context], object]


def wrap_rest_records(dataset_id: str, records: object) -> Json:
    return {"success": "true", "result": {"resource_id": dataset_id}, "records": records}
