import pytest


@pytest.mark.parametrize("path", ["/warnings", "/openapi.json"])
@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
def test_json_is_compressed_once_and_only_when_accepted(client, path, accepted, expected):
    response = client.get(path, headers={"Accept-Encoding": accepted})

    assert response.headers.get("content-encoding") == expected
    assert response.text.startswith(("[", "{"))
