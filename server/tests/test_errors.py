def test_unknown_route_has_the_error_shape(client):
    response = client.get("/no-such-route")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not Found"}


def test_validation_error_names_the_parameter(client):
    response = client.get("/weather", params={"lat": 91, "lon": 121})

    assert response.status_code == 422
    assert response.json() == {
        "code": "invalid_request",
        "message": "lat: Input should be less than or equal to 90",
    }
