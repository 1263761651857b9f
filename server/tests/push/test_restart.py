"""A real API process that is killed while a phone is connected."""

import json
from contextlib import ExitStack
from datetime import timedelta

import httpx
import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from sunisle.clock import get_current_time
from tests.alerts.replies import RAIN, build_rain_reply
from tests.processes import create_environment, run_api
from tests.support import ingest

TIMEOUT_SECONDS = 30


@pytest.fixture
def publish_rain(context, provider, clock):
    # The API process reads the real clock.
    clock.now = get_current_time()
    times = {"effective": clock.now, "expires": clock.now + timedelta(hours=6)}

    def set_reply_and_ingest(*county_codes):
        options = {name: time.isoformat() for name, time in times.items()}
        provider.set_reply(RAIN, build_rain_reply(*county_codes, **options))
        ingest(context, RAIN)

    return set_reply_and_ingest


def open_socket(api):
    return connect(api.socket_url, proxy=None)


def receive_message(socket, message_type):
    while (message := json.loads(socket.recv(TIMEOUT_SECONDS)))["type"] != message_type:
        pass
    return message


def test_phone_receives_each_warning_once_across_a_restart(settings, publish_rain):
    environment = create_environment(settings)
    with ExitStack() as sockets:
        with run_api(environment) as api:
            first_socket = sockets.enter_context(open_socket(api))
        with pytest.raises(ConnectionClosedError):
            receive_message(first_socket, "update")
    publish_rain("63")

    with run_api(environment) as api, open_socket(api) as socket:
        receive_message(socket, "token")
        missed_warnings = httpx.get(f"{api.url}/warnings", trust_env=False).json()
        publish_rain("63", "65")
        [pushed_group] = receive_message(socket, "update")["groups"]

    areas = [warning["area"] for warning in missed_warnings + pushed_group["warnings"]]
    assert areas == ["臺北市", "新北市"]
