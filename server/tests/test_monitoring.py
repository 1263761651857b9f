import logging
import threading

import httpx
import pytest
import uvicorn

from tests.support import ingest, wait_until
from tests.weather.documents import build_station, wrap_stations


@pytest.fixture
def server_url(app):
    server = uvicorn.Server(uvicorn.Config(app, port=0, log_config=None))
    thread = threading.Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    server.should_exit = True
    thread.join()


def test_access_log_has_the_path_without_the_coordinates(caplog, server_url):
    caplog.set_level(logging.INFO, "uvicorn.access")

    httpx.get(f"{server_url}/weather?lat=25.03&lon=121.54", trust_env=False)

    assert '"GET /weather HTTP/1.1" 503' in caplog.text
    assert "121.54" not in caplog.text


def test_request_metric_is_labelled_with_the_route_template(client):
    client.get("/articles/some-article?lat=25.03")

    metrics = client.get("/metrics").text

    assert 'count{route="/articles/{id}",status="404"}' in metrics
    assert "some-article" not in metrics


def test_metrics_have_the_age_of_each_feed(context, provider, client, clock):
    provider.set_reply("O-A0001-001", wrap_stations(build_station()))
    ingest(context, "O-A0001-001")

    clock.advance(minutes=5)

    assert 'sunisle_feed_age_seconds{feed="O-A0001-001"} 300.0' in client.get("/metrics").text


def test_process_without_data_is_alive_but_not_ready(client):
    assert (client.get("/healthz").status_code, client.get("/readyz").status_code) == (200, 503)
