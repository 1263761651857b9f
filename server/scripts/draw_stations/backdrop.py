"""Distant scenery, painted from far to near in degrees of yaw and pitch."""

from random import Random

import numpy as np
import shapely
from shapely.affinity import translate

from scripts.draw_stations.canvas import Canvas, Gradient
from scripts.draw_stations.colors import Array, Color, mix_colors
from scripts.draw_stations.shapes import get_circle, get_direction

ALL_YAWS_DEG = (-180, 180)


def draw_sky(canvas: Canvas) -> None:
    lighting = canvas.lighting
    sky = [
        (-91, lighting.horizon),
        (2, lighting.horizon),
        (20, lighting.sky),
        (62, lighting.zenith),
    ]
    canvas.fill_band([*sky, (91, lighting.zenith)])
    sun_center = canvas.camera.position + canvas.sun_direction
    for radius, opacity in ((0.19, 0.07), (0.13, 0.17), (0.085, 0.4), (0.055, 1)):
        circle = get_circle(sun_center, canvas.sun_direction, radius, 90)
        glow = [(pitch_deg, mix_colors(color, "#FFF6D6", opacity)) for pitch_deg, color in sky]
        canvas.fill_backdrop(canvas.camera.project_polygon(circle), glow)


def draw_clouds(canvas: Canvas, random: Random) -> None:
    # Rows of pitch, cloud count and size: clouds are smaller and closer together near the horizon.
    for pitch_deg, count, size in ((13, 10, 0.017), (22, 9, 0.027), (35, 6, 0.055), (58, 3, 0.06)):
        for index in range(count):
            yaw_deg = (index + random.uniform(0.15, 0.85)) * 360 / count
            direction = get_direction(yaw_deg, pitch_deg * random.uniform(0.85, 1.15))
            if direction @ canvas.sun_direction < 0.95:
                draw_cloud(canvas, random, direction, size * random.uniform(0.8, 1.25))


def draw_cloud(canvas: Canvas, random: Random, direction: Array, size: float) -> None:
    base = shapely.LineString([(-2.5, 0), (2.5, 0)]).buffer(0.42)
    puffs = [
        shapely.Point(x + random.uniform(-0.2, 0.2), radius - 0.42).buffer(radius)
        for x, mean_radius in ((-1.6, 0.7), (-0.4, 1.15), (0.8, 0.9), (1.7, 0.6))
        for radius in [mean_radius * random.uniform(0.85, 1.15)]
    ]
    outline = shapely.union_all([base, *puffs])
    lit_part = outline.intersection(translate(outline, 0, 0.26))
    right = np.cross(direction, (0, 0, 1))
    right /= np.linalg.norm(right)
    axes = np.array([right * random.choice((-1, 1)), np.cross(right, direction)]) * size
    for part, color in ((outline, canvas.lighting.cloud_shade), (lit_part, canvas.lighting.cloud)):
        for polygon in shapely.get_parts(part):
            points = shapely.get_coordinates(polygon.exterior) @ axes
            canvas.fill_flat(points + direction + canvas.camera.position, color)


def fade_into_haze(canvas: Canvas, color: Color, top_deg: float, haze: float) -> Gradient:
    top_color = mix_colors(canvas.lighting.apply(color), canvas.lighting.haze, haze)
    return [(-2, mix_colors(top_color, canvas.lighting.haze, 0.62)), (top_deg, top_color)]


def create_jagged_line(random: Random, start: Array, end: Array, roughness: float) -> Array:
    points = np.linspace(start, end, 8)
    points[1:-1, 0] += [random.uniform(-roughness, roughness) for _ in range(6)]
    points[1:-1, 1] += [random.uniform(-roughness, roughness) * 0.35 for _ in range(6)]
    return points


def draw_peak(
    canvas: Canvas,
    random: Random,
    summit: tuple[float, float],
    color: Color,
    haze: float,
    snow_line_deg: float = 90,
) -> None:
    top = np.array(summit)
    yaw_deg, height_deg = summit
    half_width_deg = (height_deg + 8) * random.uniform(1.45, 1.9)
    left, spur, right = (
        create_jagged_line(
            random, top, np.array([yaw_deg + side * half_width_deg, -8]), half_width_deg * 0.045
        )
        for side in (-1, random.uniform(-0.25, 0.25), 1)
    )
    snow_edge = [
        (yaw_deg + offset, snow_line_deg + (index % 2) * 1.4 + random.uniform(-1.1, 1.1))
        for index, offset in enumerate(np.arange(-60, 60, 1.9))
    ]
    snow_area = shapely.Polygon([*snow_edge, (yaw_deg, 200)])
    is_sun_on_right = np.sin(np.radians(canvas.lighting.sun_yaw_deg - yaw_deg)) > 0
    for edge, is_lit in ((left, not is_sun_on_right), (right, is_sun_on_right)):
        slope = np.vstack([edge, spur[::-1]])
        rock_color = color if is_lit else mix_colors(color, "#2B4470", 0.26)
        canvas.fill_backdrop(slope, fade_into_haze(canvas, rock_color, height_deg, haze))
        snow_color = canvas.lighting.apply("#FFFFFF", 1 if is_lit else 0.35)
        for snow in shapely.get_parts(shapely.Polygon(slope).buffer(0).intersection(snow_area)):
            if not snow.is_empty:
                canvas.fill_backdrop(shapely.get_coordinates(snow), [(0, snow_color)])


def draw_mountains(
    canvas: Canvas,
    random: Random,
    height_deg: float,
    color: Color,
    haze: float,
    yaw_range_deg: tuple[float, float] = ALL_YAWS_DEG,
    snow_line_deg: float = 90,
) -> None:
    yaws_deg = list(np.arange(*yaw_range_deg, height_deg + 7))
    random.shuffle(yaws_deg)
    for yaw_deg in yaws_deg:
        summit = (yaw_deg + random.uniform(-4, 4), height_deg * random.uniform(0.55, 1))
        draw_peak(canvas, random, summit, color, haze, snow_line_deg)


def draw_hills(
    canvas: Canvas, random: Random, pitch_deg: float, relief_deg: float, color: Color, haze: float
) -> None:
    yaws_deg = np.linspace(-180, 180, 721)
    # Whole numbers of waves make the two ends meet.
    waves = sum(
        np.sin(np.radians(yaws_deg * wave_count + random.uniform(0, 360))) * weight
        for wave_count, weight in ((4, 0.4), (7, 0.4), (13, 0.2))
    )
    crest = np.column_stack([yaws_deg, pitch_deg + waves * relief_deg])
    gradient = fade_into_haze(canvas, color, pitch_deg + relief_deg, haze)
    lower_gradient = [(pitch_deg - relief_deg - 5, gradient[0][1]), gradient[1]]
    canvas.fill_backdrop([*crest, (180, -40), (-180, -40)], lower_gradient)


def draw_cloud_sea(canvas: Canvas, random: Random, top_deg: float) -> None:
    lighting = canvas.lighting
    for row_index in range(4):
        pitch_deg, radius_deg = top_deg - row_index * 1.9, 1.3 + row_index * 0.55
        gradient = [(pitch_deg - 2.6, lighting.cloud_shade), (pitch_deg + 0.6, lighting.cloud)]
        canvas.fill_band([(-40, lighting.cloud_shade), *gradient[:1]])
        angles = np.linspace(0, 2 * np.pi, 48)
        for yaw_deg in np.arange(-180, 180, radius_deg * 1.7):
            radius = radius_deg * random.uniform(0.8, 1.5)
            puff = np.column_stack([np.cos(angles) * 1.5, np.sin(angles) * 0.9]) * radius
            canvas.fill_backdrop(puff + np.array([yaw_deg, pitch_deg - radius_deg]), gradient)


def draw_water(canvas: Canvas, random: Random, top_deg: float, colors: tuple[str, str]) -> None:
    near_color, far_color = (canvas.lighting.apply(color) for color in colors)
    far_color = mix_colors(far_color, canvas.lighting.haze, 0.2)
    canvas.fill_band([(-60, near_color), (-9, near_color), (top_deg, far_color)])
    ripple_color = mix_colors(near_color, canvas.lighting.cloud, 0.55)
    for _ in range(420):
        yaw_deg, depth_deg = random.uniform(-180, 180), random.uniform(0.4, 10)
        ripple = np.array([(-1, 0), (0, 0.055), (1, 0), (0, -0.055)]) * (0.3 + depth_deg * 0.16)
        canvas.fill_backdrop(ripple + np.array([yaw_deg, top_deg - depth_deg]), [(0, ripple_color)])


def draw_skyline(canvas: Canvas, random: Random, height_deg: float, haze: float) -> None:
    gradient = fade_into_haze(canvas, "#6F8FB0", height_deg, haze)
    for left in np.arange(-180, 180, 2.4):
        right, top = left + random.uniform(1.4, 3), height_deg * random.uniform(0.3, 1)
        canvas.fill_backdrop([(left, -2), (left, top), (right, top), (right, -2)], gradient)
