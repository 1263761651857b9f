"""Resolve exact coordinates to townships from the shipped boundaries, with no network call."""

from functools import cache

import shapely

from sunisle.geography.distance import project_to_km
from sunisle.geography.townships import Township, get_townships

COASTAL_WATERS_KM = 60.0
# Kinmen and Lienchiang lie within 10 km of the Chinese coast, which is outside coverage.
NARROW_COASTAL_WATERS_KM = 5.0
NARROW_COASTAL_WATERS_COUNTY_CODES = frozenset({"09007", "09020"})


class SpatialIndex:
    def __init__(self) -> None:
        self.townships = list(get_townships().values())
        self.boundary_tree = shapely.STRtree([township.boundary for township in self.townships])
        shapely.prepare(self.boundary_tree.geometries)

        # Short segments have tight bounding boxes, which keeps a nearest query logarithmic.
        segments = []
        self.segment_townships: list[Township] = []
        for township in self.townships:
            for line in shapely.get_parts(township.coastline):
                positions = shapely.get_coordinates(line)
                for start_index in range(0, len(positions) - 1, 4):
                    segments.append(shapely.LineString(positions[start_index : start_index + 5]))
                    self.segment_townships.append(township)
        self.coast_tree = shapely.STRtree(segments)

    def find_intersecting(self, geometry: shapely.Geometry) -> list[Township]:
        # STRtree's own predicate would prepare `geometry` and ignore the prepared boundaries.
        candidates = (self.townships[index] for index in self.boundary_tree.query(geometry))
        return [item for item in candidates if shapely.intersects(item.boundary, geometry)]

    def find_nearest_coast(self, point: shapely.Point) -> tuple[Township, float]:
        index = self.coast_tree.nearest(point)
        distance_km = float(shapely.distance(point, self.coast_tree.geometries[index]))
        return self.segment_townships[index], distance_km


@cache
def load_spatial_index() -> SpatialIndex:
    return SpatialIndex()


def find_township(lat: float, lon: float) -> Township | None:
    """Return the containing township, the nearest one at sea, or None outside coverage."""
    index = load_spatial_index()
    point = shapely.Point(project_to_km(lat, lon))
    if containing := index.find_intersecting(point):
        return containing[0]
    township, coast_distance_km = index.find_nearest_coast(point)
    is_narrow = township.county_code in NARROW_COASTAL_WATERS_COUNTY_CODES
    limit_km = NARROW_COASTAL_WATERS_KM if is_narrow else COASTAL_WATERS_KM
    return township if coast_distance_km <= limit_km else None
