"""Draws polygons in the equirectangular projection: x is yaw and y is pitch."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike, NDArray
from PIL import Image, ImageDraw

from scripts.draw_stations.colors import Array, Color, Lighting, mix_colors, to_rgb
from scripts.draw_stations.shapes import Model, Point, get_circle, get_direction

SUPERSAMPLING = 3
HAZE_DISTANCE_M = 520
# Pairs of pitch in degrees (ascending) and color.
Gradient = Sequence[tuple[float, Color]]
Region = tuple[slice, slice]


@dataclass(frozen=True)
class Camera:
    position: Point
    width: int
    height: int
    left_yaw_deg: float
    top_pitch_deg: float
    yaw_span_deg: float

    def project(self, points: ArrayLike) -> Array:
        """Returns the yaw and pitch of each point in degrees."""
        x, y, z = (np.asarray(points, float) - self.position).T
        return np.degrees([np.arctan2(x, y), np.arctan2(z, np.hypot(x, y))]).T

    def is_above_bottom_edge(self, point: Array) -> bool:
        pitch_span_deg = self.yaw_span_deg * self.height / self.width
        return bool(self.project([point])[0, 1] > self.top_pitch_deg - pitch_span_deg)

    def project_polygon(self, points: Array) -> Array:
        """Straight edges become curves, so each edge is split into steps of about a degree."""
        directions = points - self.position
        directions /= np.linalg.norm(directions, axis=1, keepdims=True)
        next_directions = np.roll(directions, -1, axis=0)
        step_count = int(np.linalg.norm(next_directions - directions, axis=1).max() * 90) + 1
        fractions = np.arange(step_count)[None, :, None] / step_count
        steps = directions[:, None] * (1 - fractions) + next_directions[:, None] * fractions
        angles = self.project(np.vstack([*steps, directions[0]]) + self.position)
        angles[:, 0] = np.unwrap(angles[:, 0], period=360)
        is_around_nadir = abs(angles[-1, 0] - angles[0, 0]) > 180
        if is_around_nadir:
            return np.vstack([angles, (angles[-1, 0], -91), (angles[0, 0], -91)])
        return angles


class Canvas:
    def __init__(self, camera: Camera, lighting: Lighting) -> None:
        self.camera, self.lighting = camera, lighting
        self.sun_direction = get_direction(lighting.sun_yaw_deg, lighting.sun_pitch_deg)
        height, width = camera.height * SUPERSAMPLING, camera.width * SUPERSAMPLING
        self.pixels_per_degree = width / camera.yaw_span_deg
        self.yaws_deg = camera.left_yaw_deg + np.arange(width) / self.pixels_per_degree
        self.pitches_deg = camera.top_pitch_deg - np.arange(height) / self.pixels_per_degree
        self.pixels = np.zeros((height, width, 3), np.uint8)
        self.inverse_depths = np.zeros((height, width), np.float32)

    def rasterize(self, angles: Array) -> Iterator[tuple[Region, NDArray[np.bool_]]]:
        """Yields a mask for each copy of the polygon in view; copies make the seam continuous."""
        for yaw_offset_deg in (-360, 0, 360):
            origin = (self.camera.left_yaw_deg + yaw_offset_deg, self.camera.top_pitch_deg)
            points = np.rint((angles - origin) * (1, -1) * self.pixels_per_degree).astype(int)
            left, top = np.maximum(points.min(axis=0), 0).tolist()
            right, bottom = np.minimum(points.max(axis=0) + 1, self.pixels.shape[1::-1]).tolist()
            if left < right and top < bottom:
                mask = Image.new("1", (right - left, bottom - top))
                ImageDraw.Draw(mask).polygon((points - (left, top)).ravel().tolist(), fill=1)
                yield (slice(top, bottom), slice(left, right)), np.asarray(mask)

    def fill_backdrop(self, angles: ArrayLike, gradient: Gradient) -> None:
        """Paints a polygon of (yaw, pitch) points over everything drawn so far."""
        stop_pitches_deg = [pitch_deg for pitch_deg, _ in gradient]
        channels = np.array([to_rgb(color) for _, color in gradient]).T
        for region, mask in self.rasterize(np.asarray(angles, float)):
            pitches_deg = self.pitches_deg[region[0]]
            row_colors = [np.interp(pitches_deg, stop_pitches_deg, values) for values in channels]
            colors = np.array(row_colors).T.round().astype(np.uint8)
            np.copyto(self.pixels[region], colors[:, None], where=mask[..., None])

    def fill_band(self, gradient: Gradient) -> None:
        """Paints all yaws between the first and last pitch of `gradient`."""
        bottom, top = gradient[0][0], gradient[-1][0]
        self.fill_backdrop([(-180, bottom), (180, bottom), (180, top), (-180, top)], gradient)

    def fill_flat(self, points: ArrayLike, color: Color) -> None:
        """Paints a 3D polygon over everything drawn so far, without lighting or depth."""
        self.fill_backdrop(self.camera.project_polygon(np.array(points, float)), [(0, color)])

    def draw_shadows(self, model: Model) -> None:
        is_shaded = np.zeros(self.inverse_depths.shape, bool)
        for shape in model:
            points = shape.points
            if shape.radius:
                points = get_circle(points[0], self.sun_direction, shape.radius)
            ground_points = points - points[:, 2:] / self.sun_direction[2] * self.sun_direction
            for region, mask in self.rasterize(self.camera.project_polygon(ground_points)):
                is_shaded[region] |= mask
        self.pixels[is_shaded] = self.pixels[is_shaded] * np.array([0.76, 0.83, 0.9], np.float32)

    def draw_model(self, model: Model) -> None:
        for shape in model:
            if shape.radius:
                self.draw_sphere(shape.points[0], shape.radius, shape.color)
            else:
                self.draw_face(shape.points, shape.color)

    def draw_sphere(self, center: Array, radius: float, color: Color) -> None:
        """A disc with a lighter disc on the side of the sun."""
        to_camera = self.camera.position - center
        to_camera /= np.linalg.norm(to_camera)
        to_light = self.sun_direction - to_camera * (self.sun_direction @ to_camera)
        to_light /= np.linalg.norm(to_light)
        self.draw_face(get_circle(center, to_camera, radius), color, exposure=0.25)
        light_center = center + radius * (0.17 * to_light + 0.05 * to_camera)
        self.draw_face(get_circle(light_center, to_camera, radius * 0.82), color, exposure=1)

    def draw_face(self, points: Array, color: Color, exposure: float | None = None) -> None:
        to_face = points.mean(axis=0) - self.camera.position
        distance = np.linalg.norm(to_face)
        normal = np.cross(points[1:-1] - points[0], points[2:] - points[0]).sum(axis=0)
        if abs(normal @ to_face) <= 0.01 * distance * np.linalg.norm(normal):
            return  # Seen edge-on, or without area.
        normal *= -np.sign(normal @ to_face) / np.linalg.norm(normal)
        if exposure is None:
            exposure = float(np.clip(0.58 + 0.62 * normal @ self.sun_direction, 0, 1))
        haze_fraction = 1 - np.exp(-distance / HAZE_DISTANCE_M)
        rgb = mix_colors(self.lighting.apply(color, exposure), self.lighting.haze, haze_fraction)

        for region, mask in self.rasterize(self.camera.project_polygon(points)):
            pitches = np.radians(self.pitches_deg[region[0], None])
            yaws = np.radians(self.yaws_deg[region[1]])
            horizontal_part = normal[0] * np.sin(yaws) + normal[1] * np.cos(yaws)
            normal_dot_ray = np.cos(pitches) * horizontal_part + np.sin(pitches) * normal[2]
            inverse_depths = normal_dot_ray / (normal @ to_face)
            is_visible = mask & (inverse_depths > self.inverse_depths[region])
            self.inverse_depths[region][is_visible] = inverse_depths[is_visible]
            self.pixels[region][is_visible] = rgb

    def to_image(self) -> Image.Image:
        return Image.fromarray(self.pixels).reduce(SUPERSAMPLING)
