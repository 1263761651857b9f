import pytest

from sunisle.geography.distance import calculate_distance_km
from sunisle.geography.lookup import find_township
from sunisle.geography.townships import get_townships, get_townships_by_county


def test_all_townships_are_shipped():
    assert len(get_townships()) == 368


def test_townships_are_grouped_into_22_counties():
    assert len(get_townships_by_county()) == 22


def test_names_use_the_spelling_of_cwa():
    assert get_townships()["63000030"].county_name == "臺北市"


def test_representative_point_lies_inside_its_township():
    townships = get_townships().values()

    assert [item.name for item in townships if find_township(item.lat, item.lon) != item] == []


def test_only_townships_with_a_coastline_are_coastal():
    keelung = get_townships_by_county()["10017"]

    assert [item.name for item in keelung if item.is_coastal] == ["中正區", "中山區", "安樂區"]


def test_distance_from_taipei_to_kaohsiung():
    assert calculate_distance_km(25.0478, 121.517, 22.6394, 120.3025) == pytest.approx(295, abs=1)
