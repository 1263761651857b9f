import pytest

from sunisle.geography.lookup import find_township


@pytest.mark.parametrize(
    ("lat", "lon", "expected_name"),
    [(25.0339, 121.5645, "信義區"), (22.0441, 121.5507, "蘭嶼鄉"), (26.1601, 119.9495, "南竿鄉")],
)
def test_point_on_land_resolves_to_its_township(lat, lon, expected_name):
    assert find_township(lat, lon).name == expected_name


def test_point_at_sea_resolves_to_the_nearest_coastal_township():
    assert find_township(23.97, 121.75).name == "花蓮市"


@pytest.mark.parametrize(
    ("lat", "lon"), [(24.48, 118.09), (24.46, 123.0), (0, 0)], ids=["Xiamen", "Yonaguni", "origin"]
)
def test_point_outside_coverage_has_no_township(lat, lon):
    assert find_township(lat, lon) is None
