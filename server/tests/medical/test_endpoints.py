import json

import numpy as np
import pytest
from sqlalchemy import text

from dev.medical import seed_medical
from sunisle.medical.models import MedicalCategory
from sunisle.medical.schemas import MedicalPlace
from sunisle.medical.service import select_nearby_places_json

ORIGIN = {"lat": 25.03, "lon": 121.54}


def get_ids(client, **query):
    return [place["id"] for place in client.get("/medical", params=ORIGIN | query).json()]


def test_place_has_the_documented_fields(client, import_features, build_feature):
    import_features(build_feature("3701", name="測試牙醫診所", lat=25.031234, lon=121.541289))

    assert client.get("/medical", params=ORIGIN).json() == [
        {
            "id": "3701",
            "name": "測試牙醫診所",
            "kind": "clinic",
            "category": "dental",
            "lat": 25.0312,
            "lon": 121.5413,
            "phone": "02-23456789",
        }
    ]


def test_response_has_the_fields_of_the_openapi_schema(client, import_features, build_feature):
    import_features(build_feature())

    [place] = client.get("/medical", params=ORIGIN).json()

    assert place.keys() == MedicalPlace.model_fields.keys()


def test_nearest_place_comes_first(client, import_features, build_feature):
    import_features(build_feature("3501", lat=25.06), build_feature("3502", lon=121.55))

    assert get_ids(client) == ["3502", "3501"]


def test_default_radius_is_5_km(client, import_features, build_feature):
    import_features(build_feature("3501", lat=25.0749), build_feature("3502", lat=25.0751))

    assert get_ids(client) == ["3501"]


def test_corner_of_the_bounding_box_is_excluded(client, import_features, build_feature):
    import_features(build_feature(lat=25.07, lon=121.58))

    assert get_ids(client) == []


def test_wider_radius_includes_a_distant_place(client, import_features, build_feature):
    import_features(build_feature("3501", lat=24.8))

    assert get_ids(client, radiusKm=30) == ["3501"]


def test_category_filter_keeps_only_the_listed_categories(client, import_features, build_feature):
    import_features(
        build_feature("0101", type="地區醫院"), build_feature("3501"), build_feature("3701")
    )

    assert get_ids(client, category=["hospital", "dental"]) == ["0101", "3701"]


@pytest.mark.parametrize(
    "query", [{"radiusKm": 30.1}, {"radiusKm": 0}, {"radiusKm": "nan"}, {"category": "pharmacy"}]
)
def test_invalid_query_is_refused(client, query):
    assert client.get("/medical", params=ORIGIN | query).json()["code"] == "invalid_request"


def test_query_at_the_pole_is_empty(client):
    assert get_ids(client, lat=90) == []


def test_query_uses_the_coordinate_index(context, session, monkeypatch):
    monkeypatch.delenv("MEDICAL_SOURCE", raising=False)
    seed_medical(context)
    session.execute(text("ANALYZE medical_places"))
    statement = select_nearby_places_json(
        **ORIGIN, radius_km=5, categories=list(MedicalCategory)
    ).compile(session.bind, compile_kwargs={"literal_binds": True})

    plan = "\n".join(session.scalars(text(f"EXPLAIN {statement}")))

    assert "ix_medical_places_lat_lon" in plan


def convert_to_unit_vectors(lon_lat_degrees):
    lon, lat = np.radians(lon_lat_degrees).T
    return np.stack([np.cos(lat) * np.cos(lon), np.cos(lat) * np.sin(lon), np.sin(lat)], axis=-1)


def test_reference_file_matches_a_brute_force_search(client, run_import, reference_data_directory):
    path = reference_data_directory / "medical.geojson"
    features = json.loads(path.read_bytes())["features"]
    ids = np.array([feature["properties"]["id"] for feature in features])
    positions = np.array([feature["geometry"]["coordinates"] for feature in features])
    run_import(path)

    for lon, lat in positions[::500].round(2):
        cosines = convert_to_unit_vectors(positions) @ convert_to_unit_vectors([lon, lat])
        expected_ids = ids[6371.0088 * np.arccos(cosines.clip(max=1)) <= 5]
        assert sorted(get_ids(client, lat=lat, lon=lon)) == sorted(expected_ids)
