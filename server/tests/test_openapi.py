import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.content import seed_content
from dev.providers.transport import create_stand_in_transport
from sunisle.main import create_api
from tests.support import ingest

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
FEED_IDS = ("O-A0003-001", "F-D0047-093/63000", "F-B0053-035", "W-C0033-003")

schema = schemathesis.openapi.from_dict(create_api().openapi())


@pytest.fixture
def loaded_client(context, request, monkeypatch):
    monkeypatch.setenv("TOURISM_SOURCES", "[]")
    context.provider_transport = create_stand_in_transport(context)
    ingest(context, *FEED_IDS)
    seed_content(context)
    return request.getfixturevalue("client")


@schema.parametrize()
@settings(max_examples=40, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, loaded_client):
    arguments = case.as_transport_kwargs(base_url="http://testserver")
    arguments.pop("cookies", None)

    response = loaded_client.request(**arguments)

    case.validate_response(response, checks=CHECKS)
