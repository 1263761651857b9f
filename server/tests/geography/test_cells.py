import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sunisle.geography.cells import find_cell
from sunisle.geography.lookup import find_township


def test_cell_on_a_boundary_lists_every_township_it_touches():
    assert find_cell(25.04, 121.53).township_codes == {"63000030", "63000040", "63000050"}


def test_offshore_cell_is_at_sea():
    assert find_cell(23.97, 121.75).is_at_sea


def test_inland_cell_reports_its_distance_to_the_coast():
    assert find_cell(23.47, 120.96).coast_distance_km == pytest.approx(52, abs=2)


def test_point_outside_coverage_has_no_cell():
    assert find_cell(35.68, 139.69) is None


@settings(derandomize=True, max_examples=500, deadline=None)
@given(lat=st.floats(22.6, 25.0), lon=st.floats(120.3, 121.6))
def test_cell_includes_the_township_of_every_point_in_it(lat, lon):
    township, cell = find_township(lat, lon), find_cell(lat, lon)

    assert township is None or cell is None or township.code in cell.township_codes
