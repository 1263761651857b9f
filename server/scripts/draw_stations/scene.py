from dataclasses import dataclass
from random import Random

import numpy as np
import shapely
from PIL import Image, ImageOps

from scripts.draw_stations.backdrop import draw_clouds, draw_sky
from scripts.draw_stations.canvas import Camera, Canvas
from scripts.draw_stations.colors import LIGHTINGS, Color, mix_colors
from scripts.draw_stations.instruments import CONCRETE, RED, create_exhibits, create_fence
from scripts.draw_stations.landscapes import LANDSCAPES, PLATEAU, create_landmarks, sample_points
from scripts.draw_stations.plants import create_grass_tuft
from scripts.draw_stations.shapes import Model, get_circle, get_direction, transform_model
from scripts.draw_stations.structures import BUILDINGS

LAWN_COLOR = "#A3CF7C"
UP = (0, 0, 1)


@dataclass(frozen=True)
class Scene:
    name: str
    setting: str
    lighting: str
    building: str
    features: list[str]
    is_mirrored: bool = False


def draw_scene(scene: Scene, camera: Camera) -> Image.Image:
    random = Random(scene.name)
    canvas = Canvas(camera, LIGHTINGS[scene.lighting])
    draw_sky(canvas)
    landscape = LANDSCAPES[scene.setting](canvas, random, scene.features)
    draw_clouds(canvas, random)
    # Drawn before the plateau, whose edge hides the lower part of these objects.
    canvas.draw_model(landscape.distant_objects + create_landmarks(scene.features))
    has_snow = "snow" in scene.features
    draw_ground(canvas, random, landscape.ground_color, has_snow=has_snow)
    draw_paving(canvas)

    objects = create_fence() + landscape.plateau_objects
    for exhibit in create_exhibits(BUILDINGS[scene.building]()).values():
        if camera.is_above_bottom_edge(exhibit.get_position()):
            objects += exhibit.get_placed_model()
    canvas.draw_shadows(objects)
    canvas.draw_model(objects + ([] if has_snow else create_grass(random)))
    image = canvas.to_image()
    return ImageOps.mirror(image) if scene.is_mirrored else image


def draw_ground(canvas: Canvas, random: Random, color: str, *, has_snow: bool) -> None:
    def fill_area(area: shapely.Geometry, area_color: Color) -> None:
        for polygon in shapely.get_parts(shapely.segmentize(area, 0.5)):
            points = shapely.get_coordinates(shapely.force_3d(polygon.exterior), include_z=True)
            canvas.fill_flat(points, canvas.lighting.apply(area_color))

    fill_area(PLATEAU, color)
    lawn_color = mix_colors(LAWN_COLOR, color, 0.45)
    for index, x in enumerate(np.arange(-8, 8, 16 / 11)):
        stripe_color = mix_colors(lawn_color, "#E4F0A8", 0.14 * (index % 2))
        fill_area(shapely.box(x, -7, x + 16 / 11, 9), stripe_color)
    if has_snow:
        centers = sample_points(random, PLATEAU.difference(shapely.Point(0, 1).buffer(4.2)), 210)
        drifts = [shapely.Point(center).buffer(random.uniform(0.5, 2.2)) for center in centers]
        snow = shapely.union_all(drifts).buffer(0.4).buffer(-0.4)
        fill_area(snow.intersection(PLATEAU), "#E9F0F9")


def draw_paving(canvas: Canvas) -> None:
    """Stepping stones to the gate, and a compass rose under the panorama's camera."""
    stone_color = canvas.lighting.apply("#EFE8D8")
    for y in np.arange(1.75, 21, 0.8):
        x = np.interp(y, (1.5, 5, 9, 21), (0, -0.1, -1, -2.6))
        canvas.fill_flat(get_circle((x, y, 0), UP, 0.28), stone_color)
    for radius, color in ((1.2, CONCRETE), (1.12, "#F6F1E7"), (0.72, CONCRETE), (0.7, "#F6F1E7")):
        canvas.fill_flat(get_circle((0, 0, 0), UP, radius, 120), canvas.lighting.apply(color))
    for yaw_deg in (45, 135, 225, 315, 90, 180, 270, 0):
        tip = get_direction(yaw_deg) * (0.6 if yaw_deg % 90 else 1)
        base = [get_direction(yaw_deg + side) * 0.2 for side in (-45, 45)]
        color = "#B79B7E" if yaw_deg else RED
        canvas.fill_flat([base[0], tip, base[1]], canvas.lighting.apply(color))
    canvas.fill_flat(get_circle((0, 0, 0), UP, 0.22), canvas.lighting.apply("#80563A"))


def create_grass(random: Random) -> Model:
    paving = shapely.union(shapely.Point(0, 0).buffer(1.4), shapely.box(-1.3, 0, 0.5, 9))
    model: Model = []
    for x, y in sample_points(random, shapely.box(-8, -11, 8, 9).difference(paving), 520):
        yaw_deg = float(np.degrees(np.arctan2(x, y)))
        model += transform_model(create_grass_tuft(random, "#7DB562"), (x, y, 0), yaw_deg)
    return model
