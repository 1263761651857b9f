import asyncio

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import text

from sunisle.context import Context
from sunisle.main import create_app
from sunisle.push import endpoints
from sunisle.push.messages import HeartbeatMessage
from tests.alerts.replies import RAIN, build_cancellation_reply, build_rain_reply
from tests.support import ingest, wait_until

WARNING_ID = "heavy_rain-63000-20260924T040000-1"


@pytest.fixture
def publish_rain(context, provider):
    def set_reply_and_ingest(reply):
        provider.set_reply(RAIN, reply)
        ingest(context, RAIN)

    return set_reply_and_ingest


@pytest.fixture
def socket(client):
    with client.websocket_connect("/push/stream") as socket:
        socket.receive_json()
        yield socket


def receive_ids(socket):
    message = socket.receive_json()
    return [warning["id"] for group in message["groups"] for warning in group["warnings"]]


def test_first_message_is_a_token(client):
    with client.websocket_connect("/push/stream") as socket:
        message = socket.receive_json()

    assert (message["type"], len(message["token"])) == ("token", 22)


def test_new_warning_is_pushed(socket, publish_rain):
    publish_rain(build_rain_reply())

    assert receive_ids(socket) == [WARNING_ID]


def test_text_of_a_bulletin_is_sent_once_for_all_counties(socket, publish_rain):
    publish_rain(build_rain_reply("63", "65"))

    assert socket.receive_text().count("局部大雨。") == 1


def test_changed_warning_is_pushed(socket, publish_rain):
    publish_rain(build_rain_reply())
    socket.receive_json()

    publish_rain(build_rain_reply(description="雨勢持續。"))

    assert socket.receive_json()["groups"][0]["text"] == "雨勢持續。"


def test_unchanged_warning_is_not_pushed_again(socket, publish_rain):
    publish_rain(build_rain_reply("63"))
    socket.receive_json()

    publish_rain(build_rain_reply("63"))
    publish_rain(build_rain_reply("63", "65"))

    assert receive_ids(socket) == ["heavy_rain-65000-20260924T040000-1"]


def test_cancellation_is_pushed(socket, publish_rain):
    publish_rain(build_rain_reply())
    socket.receive_json()

    publish_rain(build_cancellation_reply("04:05"))

    assert socket.receive_json() == {"type": "update", "groups": [], "cancelledIds": [WARNING_ID]}


def test_warning_reaches_the_sockets_of_every_api_process(socket, publish_rain, settings, clock):
    with (
        TestClient(create_app(Context(settings=settings, clock=clock))) as second_client,
        second_client.websocket_connect("/push/stream") as second_socket,
    ):
        second_socket.receive_json()

        publish_rain(build_rain_reply())

        assert [receive_ids(socket), receive_ids(second_socket)] == [[WARNING_ID], [WARNING_ID]]


def test_warning_stored_while_the_listener_was_disconnected_is_pushed(
    socket, publish_rain, session
):
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query = 'LISTEN \"warnings\"'"
        )
    ).one()

    publish_rain(build_rain_reply())

    assert receive_ids(socket) == [WARNING_ID]


def test_idle_connection_receives_a_heartbeat(app, monkeypatch):
    monkeypatch.setattr(endpoints, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with TestClient(app) as client, client.websocket_connect("/push/stream") as socket:
        socket.receive_json()

        assert socket.receive_json() == {"type": "heartbeat"}


def test_oversized_client_message_closes_the_connection(socket):
    socket.send_text("x" * 1025)

    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()

    assert disconnect.value.code == 1009


def test_connection_past_the_limit_is_told_to_try_again(app, client, socket):
    endpoints.get_broadcaster(app).max_connection_count = 1

    with client.websocket_connect("/push/stream") as second_socket:
        assert second_socket.receive()["code"] == 1013


def test_closed_connection_is_unregistered(app, socket):
    socket.close()

    assert wait_until(lambda: endpoints.get_broadcaster(app).handlers_by_token == {})


@pytest.mark.usefixtures("socket")
def test_metrics_have_the_connection_count(client):
    assert "sunisle_push_connections 1.0" in client.get("/metrics").text


class StalledWebSocket:
    """A client that neither reads nor writes."""

    def __init__(self, app):
        self.app = app

    async def accept(self):
        pass

    async def receive(self):
        await asyncio.Future()

    async def send_text(self, document):
        await asyncio.Future()


def test_stalled_client_does_not_block_the_others(app, client, publish_rain):
    stalled_connection = client.portal.start_task_soon(
        endpoints.stream_warnings, StalledWebSocket(app)
    )
    with client.websocket_connect("/push/stream") as socket:
        socket.receive_json()

        publish_rain(build_rain_reply())

        assert receive_ids(socket) == [WARNING_ID]
    assert stalled_connection.cancel()


async def test_stalled_client_is_dropped_when_its_queue_overflows(app):
    broadcaster = endpoints.get_broadcaster(app)
    connection = asyncio.create_task(endpoints.stream_warnings(StalledWebSocket(app)))
    await asyncio.sleep(0)

    for _ in range(17):
        broadcaster.broadcast(HeartbeatMessage())
    await connection

    assert broadcaster.handlers_by_token == {}
