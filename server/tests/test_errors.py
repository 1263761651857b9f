import pytest
from sqlalchemy.ext.asyncio import create_async_engine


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


@pytest.fixture
def exhausted_pool(context, client):
    engine = create_async_engine(
        context.settings.sqlalchemy_url, pool_size=1, max_overflow=0, pool_timeout=0.01
    )
    context.database.async_sessions.configure(bind=engine)
    with client.portal.wrap_async_context_manager(engine.connect()):
        yield
    client.portal.call(engine.dispose)


@pytest.mark.usefixtures("exhausted_pool")
def test_exhausted_connection_pool_is_reported_as_unavailable(client):
    response = client.get("/articles")

    assert (response.status_code, response.json()["code"]) == (503, "data_unavailable")


@pytest.mark.usefixtures("exhausted_pool")
def test_exhausted_connection_pool_leaves_the_metrics_readable(client):
    assert "sunisle_database_up 0.0" in client.get("/metrics").text
