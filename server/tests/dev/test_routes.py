import pytest

from dev.main import mount_development_routes


@pytest.fixture(autouse=True)
def development_routes(app):
    mount_development_routes(app)


@pytest.mark.parametrize(
    ("origin", "expected_status"), [("http://localhost:8081", 200), ("https://example.com", 400)]
)
def test_only_a_local_page_may_issue_a_warning(client, origin, expected_status):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "content-type",
    }

    assert client.options("/dev/warnings", headers=headers).status_code == expected_status


def test_warning_for_an_unknown_area_is_refused(client):
    response = client.post("/dev/warnings", json={"kind": "heat", "areas": ["東京"]})

    assert response.json()["message"] == "areas has unknown names: ['東京']"
