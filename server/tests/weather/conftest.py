import pytest

from sunisle.weather.endpoints import get_weather_service
from tests.support import ingest
from tests.weather.documents import DAAN


@pytest.fixture
def publish(context, provider, client):
    """Ingests one provider response, and returns once the API serves it."""

    def publish_response(feed_id, reply):
        provider.set_reply(feed_id.partition("/")[0], reply)
        status = ingest(context, feed_id)
        client.portal.call(get_weather_service(client.app).reload)
        return status

    return publish_response


@pytest.fixture
def get_snapshot(client):
    def request_snapshot(position=DAAN):
        response = client.get("/weather", params={"lat": position[0], "lon": position[1]})
        assert response.status_code == 200
        return response.json()

    return request_snapshot
