"""Each function paints a setting's backdrop and returns the objects that stand in it."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from itertools import product
from random import Random

import numpy as np
import shapely

from scripts.draw_stations import backdrop, plants, structures
from scripts.draw_stations.canvas import Canvas
from scripts.draw_stations.colors import mix_colors
from scripts.draw_stations.instruments import DARK, RED
from scripts.draw_stations.shapes import Model, get_direction, transform_model

ModelFactory = Callable[[Random], Model]

BUILT_AREA = shapely.union(shapely.box(-8, -7, 8, 9), shapely.box(-14, 20, 0, 28))
# The level ground around the station. Beyond its edge the land is lower.
PLATEAU = shapely.MultiPoint(
    [(-22, -18), (10, -18), (11, 14), (2, 28), (-24, 30)]
).convex_hull.buffer(6)
# No tree stands here, so that the picture's camera has a clear view.
VIEW_CORRIDOR = shapely.Polygon([(-6, -14), (5, -14), (18, 8), (26, 40), (2, 40), (-14, 16)])
LOWLAND_Z_M = -7


@dataclass
class Landscape:
    ground_color: str
    plateau_objects: Model = field(default_factory=list)
    # These stand on lower ground, so they cast no shadow on the plateau.
    distant_objects: Model = field(default_factory=list)


def locate_model(model: Model, yaw_deg: float, distance_m: float, z: float = 0) -> Model:
    position = get_direction(yaw_deg) * distance_m + np.array([0, 0, z])
    return transform_model(model, position, yaw_deg)


def scatter_models(
    random: Random, factories: Sequence[ModelFactory], count: int, *, is_tall: bool
) -> Model:
    area = PLATEAU.buffer(-1).difference(BUILT_AREA.buffer(3 if is_tall else 1.5))
    area = area.difference(VIEW_CORRIDOR if is_tall else shapely.box(-6, -12, 6, 22))
    model: Model = []
    for x, y in sample_points(random, area, count):
        item = random.choice(factories)(random)
        model += transform_model(item, (x, y, 0), random.uniform(0, 360), random.uniform(0.7, 1.25))
    return model


def sample_points(random: Random, area: shapely.Geometry, count: int) -> list[tuple[float, float]]:
    left, bottom, right, top = shapely.bounds(area)
    points: list[tuple[float, float]] = []
    while len(points) < count:
        x, y = random.uniform(left, right), random.uniform(bottom, top)
        if shapely.contains_xy(area, x, y):
            points.append((x, y))
    return points


def create_ring(
    random: Random, factory: ModelFactory, count: int, distance_m: tuple[float, float], z: float
) -> Model:
    model: Model = []
    for index in range(count):
        item = transform_model(factory(random), yaw_deg=random.uniform(-25, 25))
        yaw_deg = (index + random.random()) * 360 / count
        model += locate_model(item, yaw_deg, random.uniform(*distance_m), z)
    return model


def draw_city(canvas: Canvas, random: Random, features: Sequence[str]) -> Landscape:
    backdrop.draw_mountains(canvas, random, 14, "#5F8F9B", 0.4)
    backdrop.draw_skyline(canvas, random, 10, 0.42)
    park_color = canvas.lighting.apply("#6FAA68")
    canvas.fill_band([(-60, park_color), (0, mix_colors(park_color, canvas.lighting.haze, 0.4))])
    trees = [plants.create_tree] * 2 + [plants.create_palm] * ("palms" in features)
    return Landscape(
        "#8DBF72",
        scatter_models(random, trees, 20, is_tall=True)
        + scatter_models(random, [plants.create_shrub], 36, is_tall=False),
        create_ring(random, structures.create_apartment_block, 46, (95, 190), -2)
        + create_ring(random, plants.create_tree, 170, (45, 85), -3),
    )


def draw_coast(canvas: Canvas, random: Random, features: Sequence[str]) -> Landscape:
    is_island = "island" in features
    if not is_island:
        backdrop.draw_mountains(canvas, random, 19, "#54899A", 0.3, (-150, -12))
        backdrop.draw_mountains(canvas, random, 9, "#4F9272", 0.12, (-160, -14))
    for yaw_deg in (random.uniform(8, 24), 84, 150, -100, -48):
        backdrop.draw_peak(canvas, random, (yaw_deg, random.uniform(2.6, 3.8)), "#4F9272", 0.3)
    backdrop.draw_water(canvas, random, 1, ("#55BCCB", "#1F74AB"))
    trees = [plants.create_palm] if "palms" in features else [plants.create_tree]
    boats: Model = []
    for yaw_deg in (random.uniform(0, 26), 58, 96, 137, 171):
        boat = structures.create_boat(random.uniform(8, 12), random.choice((RED, "#E8A23D")))
        boats += locate_model(boat, yaw_deg, random.uniform(120, 190), LOWLAND_Z_M)
    return Landscape(
        "#9CC577",
        scatter_models(
            random, trees, 0 if is_island and "palms" not in features else 13, is_tall=True
        )
        + scatter_models(random, [plants.create_rock, plants.create_shrub], 40, is_tall=False),
        boats,
    )


def draw_forest(canvas: Canvas, random: Random, features: Sequence[str]) -> Landscape:
    backdrop.draw_mountains(canvas, random, 19, "#5B84AB", 0.3)
    backdrop.draw_mountains(canvas, random, 11, "#43807F", 0.2)
    if "lake" in features:
        backdrop.draw_hills(canvas, random, 1.6, 1.5, "#3F855C", 0.15)
        backdrop.draw_water(canvas, random, 0, ("#63C0C0", "#3C9BB0"))
    elif "cloud_sea" in features:
        backdrop.draw_cloud_sea(canvas, random, 1.6)
    else:
        backdrop.draw_hills(canvas, random, 2, 2.6, "#4E9463", 0.2)
        backdrop.draw_hills(canvas, random, -2, 2, "#3F855C", 0.05)
    trees = [plants.create_conifer] * 3 + [plants.create_cherry_tree] * ("blossom" in features)
    return Landscape(
        "#82B56F",
        scatter_models(random, trees, 44, is_tall=True)
        + scatter_models(random, [plants.create_shrub], 30, is_tall=False),
        create_ring(random, plants.create_conifer, 70, (40, 52), -8),
    )


def draw_mountain(canvas: Canvas, random: Random, _features: Sequence[str]) -> Landscape:
    backdrop.draw_mountains(canvas, random, 9, "#6C8DB8", 0.4)
    for summit in ((-58, 17), (-112, 22), (78, 16), (175, 23), (138, 14), (38, 14), (12, 21)):
        backdrop.draw_peak(canvas, random, summit, "#76819C", 0.05, summit[1] * 0.5)
    backdrop.draw_cloud_sea(canvas, random, 0.4)
    low_objects = [plants.create_rock] * 3 + [plants.create_shrub]
    return Landscape("#A9B888", scatter_models(random, low_objects, 80, is_tall=False))


def draw_plain(canvas: Canvas, random: Random, _features: Sequence[str]) -> Landscape:
    backdrop.draw_mountains(canvas, random, 14, "#5B84AB", 0.36, (-50, 150))
    backdrop.draw_hills(canvas, random, 1.8, 1.8, "#55966F", 0.32)
    lighting = canvas.lighting
    canvas.fill_band(
        [(-60, lighting.apply("#6FA565")), (0, mix_colors("#8DBF72", lighting.haze, 0.6))]
    )
    crop_colors = ("#A7CF6B", "#8CC168", "#E6CF62", "#C3D873", "#A9D6DE", "#F0D95C")
    paddy = np.array([(1, 1, 0), (29, 1, 0), (29, 39, 0), (1, 39, 0)])
    for x, y in product(range(-450, 450, 30), range(-440, 440, 40)):
        color = lighting.apply(random.choice(crop_colors))
        canvas.fill_flat(
            paddy + np.array([x, y, LOWLAND_Z_M]),
            mix_colors(color, lighting.haze, float(np.hypot(x, y)) / 1100),
        )
    return Landscape(
        "#8DBF72",
        scatter_models(random, [plants.create_tree, plants.create_palm], 14, is_tall=True)
        + scatter_models(random, [plants.create_shrub], 26, is_tall=False),
        create_ring(random, lambda _: structures.create_farmhouse(), 16, (120, 220), LOWLAND_Z_M)
        + create_ring(random, plants.create_tree, 90, (120, 300), LOWLAND_Z_M),
    )


LANDSCAPES = {
    "city": draw_city,
    "coast": draw_coast,
    "forest": draw_forest,
    "mountain": draw_mountain,
    "plain": draw_plain,
}


def create_landmarks(features: Sequence[str]) -> Model:
    turbines = [
        shape
        for index, yaw_deg in enumerate((6, 16, 25, 48, 60))
        for shape in locate_model(
            structures.create_wind_turbine(index * 37), yaw_deg, 290 - index * 25, LOWLAND_Z_M
        )
    ]
    crane = structures.create_harbor_crane()
    skyscraper = transform_model(structures.create_skyscraper(), yaw_deg=30, scale=0.32)
    landmarks = {
        "balloon": locate_model(structures.create_weather_balloon(), 6, 18, 9),
        "cranes": locate_model(crane, 9, 190, LOWLAND_Z_M)
        + locate_model(crane, 21, 180, LOWLAND_Z_M),
        "lighthouse": locate_model(structures.create_lighthouse(), 7, 29),
        "striped_lighthouse": locate_model(structures.create_lighthouse(DARK), 7, 29),
        "railway": locate_model(structures.create_railway(), 8, 125, LOWLAND_Z_M + 2),
        "skyscraper": locate_model(skyscraper, 7, 88),
        "turbines": turbines,
    }
    return [shape for feature in features for shape in landmarks.get(feature, [])]
