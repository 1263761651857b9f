import pytest

PANORAMA_URL = "/media/shipped/panoramas/city.webp"


@pytest.mark.parametrize(
    ("header_name", "expected_value"),
    [
        ("content-type", "image/webp"),
        ("cache-control", "public, max-age=86400"),
        ("access-control-allow-origin", "*"),
    ],
)
def test_shipped_image_has_header(client, header_name, expected_value):
    assert client.get(PANORAMA_URL).headers[header_name] == expected_value


def test_unchanged_image_is_not_sent_again(client):
    etag = client.get(PANORAMA_URL).headers["etag"]

    assert client.get(PANORAMA_URL, headers={"If-None-Match": etag}).status_code == 304


def test_upload_is_served_as_immutable(client, settings):
    (settings.media_directory / "a.jpg").write_bytes(b"image")

    response = client.get("/media/uploads/a.jpg")

    assert response.content == b"image"
    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


def test_content_text_is_not_served(client):
    assert client.get("/media/shipped/stations/taipei.toml").status_code == 404


def test_image_outside_the_media_directory_is_not_served(client, settings):
    (settings.media_directory.parent / "private.jpg").write_bytes(b"image")

    assert client.get("/media/uploads/%2e%2e/private.jpg").status_code == 404


def test_missing_image_has_the_usual_error_body(client):
    assert client.get("/media/uploads/missing.jpg").json()["code"] == "not_found"
