"""Build sunisle/geography/data/cells.csv.gz. Run it after build_townships.py."""

import gzip
from itertools import product

import shapely

from sunisle.geography.cells import CELLS_PER_DEGREE, DATA_PATH
from sunisle.geography.distance import project_to_km
from sunisle.geography.lookup import find_township, load_spatial_index

ROWS = range(21 * CELLS_PER_DEGREE, 27 * CELLS_PER_DEGREE)
COLUMNS = range(118 * CELLS_PER_DEGREE, 123 * CELLS_PER_DEGREE)
HALF_SIZE_DEGREES = 0.5 / CELLS_PER_DEGREE
SAMPLE_OFFSETS = list(product((-HALF_SIZE_DEGREES, 0, HALF_SIZE_DEGREES), repeat=2))


def build_line(row: int, column: int) -> str | None:
    lat, lon = row / CELLS_PER_DEGREE, column / CELLS_PER_DEGREE
    township = find_township(lat, lon)
    if township is None:
        return None
    index = load_spatial_index()
    centre = shapely.Point(project_to_km(lat, lon))
    square = shapely.box(
        *project_to_km(lat - HALF_SIZE_DEGREES, lon - HALF_SIZE_DEGREES),
        *project_to_km(lat + HALF_SIZE_DEGREES, lon + HALF_SIZE_DEGREES),
    )
    # No boundary intersects the part of the square at sea, so sample its nearest townships.
    sampled = [find_township(lat + north, lon + east) for north, east in SAMPLE_OFFSETS]
    codes = sorted({item.code for item in (*index.find_intersecting(square), *sampled) if item})
    surface = "land" if index.find_intersecting(centre) else "sea"
    _, coast_distance_km = index.find_nearest_coast(centre)
    return f"{row},{column},{township.code},{' '.join(codes)},{surface},{coast_distance_km:.1f}\n"


def main() -> None:
    lines = (build_line(row, column) for row, column in product(ROWS, COLUMNS))
    DATA_PATH.write_bytes(gzip.compress("".join(filter(None, lines)).encode(), mtime=0))


if __name__ == "__main__":
    main()
