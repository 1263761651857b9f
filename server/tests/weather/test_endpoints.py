import pytest
from sqlalchemy import event

from tests.support import ingest, wait_until
from tests.weather.documents import build_station, wrap_stations

STATIONS = "O-A0001-001"
WEATHER_URL = "/weather?lat=25.03&lon=121.54"


@pytest.fixture
def station(publish):
    publish(STATIONS, wrap_stations(build_station()))


@pytest.mark.parametrize("url", [WEATHER_URL, "/forecast-points"])
def test_no_data_yet_is_503(client, url):
    response = client.get(url)

    assert (response.status_code, response.json()["code"]) == (503, "data_unavailable")


@pytest.mark.parametrize(
    "query",
    [
        "lat=25.03",
        "lat=&lon=121.54",
        "lat=abc&lon=121.54",
        "lat=nan&lon=121.54",
        "lat=25.03&lon=inf",
        "lat=121.54&lon=25.03",
    ],
)
def test_bad_coordinates_are_422(client, query):
    response = client.get(f"/weather?{query}")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize("query", ["lat=35.68&lon=139.69", "lat=0&lon=0", "lat=24.48&lon=118.09"])
def test_point_outside_taiwan_is_404(client, query):
    response = client.get(f"/weather?{query}")

    assert (response.status_code, response.json()["code"]) == (404, "outside_coverage")


@pytest.mark.usefixtures("station")
def test_key_is_the_coordinates_with_two_decimals(get_snapshot):
    assert get_snapshot((25.0049, 121.4961))["key"] == "25.00,121.50"


@pytest.mark.usefixtures("station")
def test_providers_are_credited(get_snapshot):
    snapshot = get_snapshot()

    assert snapshot["attribution"].startswith("資料來源：交通部中央氣象署、環境部")
    assert snapshot["isSampleData"] is False


@pytest.mark.usefixtures("station")
@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_body_is_compressed_when_the_client_accepts_gzip(client, accepted, expected):
    response = client.get(WEATHER_URL, headers={"Accept-Encoding": accepted})

    assert (response.headers.get("Content-Encoding"), response.json()["tempC"]) == (expected, 25.4)


@pytest.mark.usefixtures("station")
def test_current_etag_gives_304(client):
    etag = client.get(WEATHER_URL).headers["ETag"]

    response = client.get(WEATHER_URL, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.usefixtures("station")
def test_outdated_etag_gives_the_new_body(client, publish):
    etag = client.get(WEATHER_URL).headers["ETag"]
    publish(STATIONS, wrap_stations(build_station(AirTemperature="25.5")))

    response = client.get(WEATHER_URL, headers={"If-None-Match": etag})

    assert response.json()["tempC"] == 25.5


def test_request_uses_neither_the_database_nor_a_provider(context, provider, request):
    provider.set_reply(STATIONS, wrap_stations(build_station()))
    ingest(context, STATIONS)
    client = request.getfixturevalue("client")
    checkouts = []
    for engine in (context.database.engine, context.database.async_engine.sync_engine):
        event.listen(engine, "checkout", lambda *arguments: checkouts.append(arguments))
    provider.requests.clear()

    response = client.get(WEATHER_URL)

    assert (response.status_code, checkouts, provider.requests) == (200, [], [])


def test_ingestion_reaches_a_running_api_process(context, provider, client):
    provider.set_reply(STATIONS, wrap_stations(build_station()))

    ingest(context, STATIONS)

    assert wait_until(lambda: client.get(WEATHER_URL).json().get("tempC")) == 25.4
