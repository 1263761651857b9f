from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_KM = 6371.0088

# One scale for all of Taiwan, exact at 24° N and within 2% from 21.9° N to 26.4° N.
KM_PER_DEGREE_LAT = radians(1) * EARTH_RADIUS_KM
KM_PER_DEGREE_LON = KM_PER_DEGREE_LAT * cos(radians(24))


def calculate_distance_km(lat_a: float, lon_a: float, lat_b: float, lon_b: float) -> float:
    haversine = (
        sin(radians(lat_b - lat_a) / 2) ** 2
        + cos(radians(lat_a)) * cos(radians(lat_b)) * sin(radians(lon_b - lon_a) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(min(1.0, sqrt(haversine)))


def project_to_km(lat: float, lon: float) -> tuple[float, float]:
    """Return planar (x, y) coordinates in kilometres, for spatial indexes."""
    return lon * KM_PER_DEGREE_LON, lat * KM_PER_DEGREE_LAT
