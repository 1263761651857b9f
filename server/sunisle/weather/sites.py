from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from math import inf, sqrt
from typing import Generic, NamedTuple, TypeVar

import numpy as np

from sunisle.geography.cells import Cell
from sunisle.geography.distance import project_to_km
from sunisle.weather.records import Site
from sunisle.weather.schemas import DataSource, SourceKind

T = TypeVar("T")


class Location(NamedTuple):
    """The centre of a requested cell."""

    lat: float
    lon: float
    cell: Cell


@dataclass(frozen=True, slots=True)
class ForecastSite:
    site: Site
    kind: SourceKind
    received_at: datetime
    # Unparsed records, one per feed that has the site.
    documents: tuple[bytes, ...]

    def describe(self, distance_km: float) -> DataSource:
        return describe_source(self.site, self.kind, distance_km, self.received_at)


def describe_source(site: Site, kind: SourceKind, distance_km: float, time: datetime) -> DataSource:
    return DataSource(
        name=site.name,
        kind=kind,
        distance_km=round(distance_km, 1),
        altitude_m=site.altitude_m,
        time=time,
    )


class SiteIndex(Generic[T]):
    """Finds items by distance. With about 1,000 sites, one vector product beats a tree."""

    def __init__(self, items: Sequence[T], sites: Sequence[Site]) -> None:
        self.items = items
        x, y = np.array([project_to_km(site.lat, site.lon) for site in sites]).reshape(-1, 2).T
        # The product of a row and (px, py, 1) is the squared distance to p, minus |p|².
        self._coefficients = np.asfortranarray(np.column_stack((-2 * x, -2 * y, x * x + y * y)))

    def find_nearest(self, location: Location, max_distance_km: float) -> Iterator[tuple[T, float]]:
        """Yields items with their distance in km, nearest first; ties keep the items' order."""
        x, y = project_to_km(location.lat, location.lon)
        scores = self._coefficients.dot((x, y, 1.0))
        for _ in self.items:
            index = scores.argmin()
            # Floating-point error can make the square slightly negative.
            distance_km = sqrt(abs(scores.item(index) + x * x + y * y))
            if distance_km > max_distance_km:
                return
            yield self.items[index], distance_km
            scores[index] = inf
