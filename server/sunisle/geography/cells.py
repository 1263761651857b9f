"""The 0.01° grid that the API resolves rounded coordinates on, precomputed for all of Taiwan."""

import csv
import gzip
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from sunisle.geography.townships import Township, get_townships

DATA_PATH = Path(__file__).parent / "data" / "cells.csv.gz"
CELLS_PER_DEGREE = 100


@dataclass(frozen=True, slots=True)
class Cell:
    """The square of all points whose coordinates round to the same two decimals."""

    # The township at the centre; at sea, the nearest coastal township.
    township: Township
    # Every township that the square touches, and for its part at sea, the nearest ones.
    township_codes: frozenset[str]
    is_at_sea: bool
    coast_distance_km: float


def _get_grid_index(lat: float, lon: float) -> tuple[int, int]:
    return round(round(lat, 2) * CELLS_PER_DEGREE), round(round(lon, 2) * CELLS_PER_DEGREE)


@cache
def load_cells() -> dict[tuple[int, int], Cell]:
    """Return every cell in coverage by (lat, lon) in hundredths of a degree."""
    townships = get_townships()
    # Most values repeat across cells; sharing the objects halves the table's memory.
    parse_codes = cache(lambda codes: frozenset(codes.split()))
    parse_int, parse_float = cache(int), cache(float)
    with gzip.open(DATA_PATH, "rt", newline="") as file:
        return {
            (parse_int(row), parse_int(column)): Cell(
                townships[code], parse_codes(codes), surface == "sea", parse_float(distance_km)
            )
            for row, column, code, codes, surface, distance_km in csv.reader(file)
        }


def find_cell(lat: float, lon: float) -> Cell | None:
    """Return the cell that contains the point, or None outside Taiwan and its coastal waters."""
    return load_cells().get(_get_grid_index(lat, lon))
