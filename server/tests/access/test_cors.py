import pytest

PREFLIGHT_HEADERS = {
    "Origin": "https://example.org",
    "Access-Control-Request-Method": "GET",
    "Access-Control-Request-Headers": "x-api-key",
}


def test_every_documented_read_route_allows_any_origin(app, client):
    paths = set(app.openapi()["paths"]) - {"/healthz", "/readyz", "/metrics"}

    origins = {path: client.get(path).headers.get("access-control-allow-origin") for path in paths}

    assert origins == dict.fromkeys(paths, "*")


def test_response_headers_are_exposed_to_scripts(client):
    assert client.get("/warnings").headers["access-control-expose-headers"] == "*"


def test_preflight_allows_read_methods_with_any_header(client):
    response = client.options("/weather", headers=PREFLIGHT_HEADERS)

    assert response.status_code == 204
    assert response.headers["access-control-allow-methods"] == "GET, HEAD"
    assert response.headers["access-control-allow-headers"] == "*"


@pytest.mark.parametrize("path", ["/", "/keys", "/account/login", "/console", "/metrics"])
@pytest.mark.parametrize("method", ["GET", "OPTIONS"])
def test_other_routes_allow_no_other_origin(client, method, path):
    response = client.request(method, path, headers=PREFLIGHT_HEADERS)

    assert "access-control-allow-origin" not in response.headers


def test_public_route_sets_no_cookie(client):
    assert "set-cookie" not in client.get("/forecast-points").headers
