"""3D primitives. Coordinates are metres: x is east, y is north and z is up."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

import numpy as np
from numpy.typing import ArrayLike

from scripts.draw_stations.colors import Array, Color

Point = tuple[float, float, float]


@dataclass(frozen=True)
class Shape:
    """A planar polygon or, when `radius` is set, a sphere around the only point."""

    points: Array
    color: Color
    radius: float | None = None


Model = list[Shape]


def get_direction(yaw_deg: float, pitch_deg: float = 0) -> Array:
    yaw, pitch = np.radians([yaw_deg, pitch_deg])
    return np.array([np.sin(yaw) * np.cos(pitch), np.cos(yaw) * np.cos(pitch), np.sin(pitch)])


def get_circle(center: ArrayLike, normal: ArrayLike, radius: float, side_count: int = 40) -> Array:
    axis = np.asarray(normal, float) / np.linalg.norm(normal)
    first_axis = np.cross(axis, (0, 0, 1) if abs(axis[2]) < 0.99 else (0, 1, 0))
    first_axis /= np.linalg.norm(first_axis)
    angles = (np.arange(side_count)[:, None] + 0.5) * 2 * np.pi / side_count
    offsets = np.cos(angles) * first_axis + np.sin(angles) * np.cross(axis, first_axis)
    return np.asarray(center + radius * offsets, float)


def create_polygon(points: ArrayLike, color: Color) -> Model:
    return [Shape(np.array(points, float), color)]


def create_sphere(center: ArrayLike, radius: float, color: Color) -> Model:
    return [Shape(np.array([center], float), color, radius)]


def create_loft(rings: Sequence[ArrayLike], color: Color) -> Model:
    """Joins rings with equal point counts and closes both ends."""
    arrays = [np.array(ring, float) for ring in rings]
    sides = [
        Shape(np.array([ring[index - 1], ring[index], other[index], other[index - 1]]), color)
        for ring, other in pairwise(arrays)
        for index in range(len(ring))
    ]
    return [*sides, Shape(arrays[0], color), Shape(arrays[-1], color)]


def create_box(base_center: Point, size: Point, color: Color) -> Model:
    corners = np.array([(-1, -1, 0), (1, -1, 0), (1, 1, 0), (-1, 1, 0)]) * size / 2 + base_center
    return create_loft([corners, corners + np.array([0, 0, size[2]])], color)


def create_lathe(
    profile: Sequence[tuple[float, float]], color: Color, side_count: int = 28
) -> Model:
    """Revolves (radius, z) pairs around the z axis."""
    rings = [get_circle((0, 0, z), (0, 0, 1), radius, side_count) for radius, z in profile]
    return create_loft(rings, color)


def create_rod(
    start: ArrayLike, end: ArrayLike, radius: float, color: Color, side_count: int = 6
) -> Model:
    axis = np.subtract(end, start)
    return create_loft(
        [get_circle(point, axis, radius, side_count) for point in (start, end)], color
    )


def create_panel(base_center: Point, width: float, height: float, color: Color) -> Model:
    """An upright rectangle that faces south."""
    corners = [
        (-width / 2, 0, 0),
        (width / 2, 0, 0),
        (width / 2, 0, height),
        (-width / 2, 0, height),
    ]
    return create_polygon(np.add(corners, base_center), color)


def create_gable_roof(base_center: Point, size: Point, color: Color) -> Model:
    """The ridge runs along x."""
    width, depth, height = size
    gable = np.array([(0, -depth / 2, 0), (0, depth / 2, 0), (0, 0, height)]) + base_center
    return create_loft([gable + np.array([x, 0, 0]) for x in (-width / 2, width / 2)], color)


def transform_model(
    model: Model, offset: ArrayLike = (0, 0, 0), yaw_deg: float = 0, scale: float = 1
) -> Model:
    """Scales, turns clockwise and then moves `model`."""
    axes = np.array([get_direction(yaw_deg + 90), get_direction(yaw_deg), (0, 0, 1)])
    return [
        replace(
            shape,
            points=shape.points @ axes * scale + np.asarray(offset),
            radius=shape.radius and shape.radius * scale,
        )
        for shape in model
    ]


def repeat_around(model: Model, count: int) -> Model:
    copies = (transform_model(model, yaw_deg=index * 360 / count) for index in range(count))
    return [shape for copy in copies for shape in copy]
