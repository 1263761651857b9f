"""The observation field. Each model stands at the origin, with its front to the south."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from scripts.draw_stations.colors import Array
from scripts.draw_stations.shapes import (
    Model,
    create_box,
    create_gable_roof,
    create_lathe,
    create_panel,
    create_polygon,
    create_rod,
    create_sphere,
    get_direction,
    repeat_around,
    transform_model,
)

WHITE = "#FFFDF9"
STEEL = "#C9D2D8"
DARK = "#39434C"
CONCRETE = "#DDD5C4"
RED = "#D2553F"
BRASS = "#D9A441"
FIELD_CORNERS = [(-8, -7, 0), (8, -7, 0), (8, 9, 0), (-8, 9, 0)]


def create_stevenson_screen() -> Model:
    side = create_box((0.4, -0.4, 0), (0.07, 0.07, 1.95), WHITE)
    side += create_rod((-0.4, -0.4, 0.25), (0.4, -0.4, 1.05), 0.018, WHITE)
    side += create_rod((0.4, -0.4, 0.25), (-0.4, -0.4, 1.05), 0.018, WHITE)
    side += create_box((0, -0.41, 1.2), (0.05, 0.05, 0.75), WHITE)
    for z in np.arange(1.23, 1.9, 0.085):
        slat = [
            (-0.4, -0.425, z),
            (0.4, -0.425, z),
            (0.4, -0.38, z + 0.05),
            (-0.4, -0.38, z + 0.05),
        ]
        side += create_polygon(slat, WHITE)
    return [
        *repeat_around(side, 4),
        *create_box((0, 0, 1.2), (0.74, 0.74, 0.74), "#93A2B1"),
        *create_box((0, 0, 1.13), (0.92, 0.92, 0.07), WHITE),
        *create_box((0, 0, 1.93), (1.06, 1.06, 0.04), WHITE),
        *transform_model(create_gable_roof((0, 0, 1.97), (1.06, 1.1, 0.24), WHITE), yaw_deg=90),
    ]


def create_rain_gauge() -> Model:
    return [
        *create_box((0, 0, 0), (0.56, 0.56, 0.08), CONCRETE),
        *create_lathe([(0.19, 0.08), (0.19, 0.12), (0.15, 0.14), (0.15, 0.62)], STEEL),
        *create_lathe([(0.158, 0.62), (0.158, 0.7)], BRASS),
        *create_lathe([(0.14, 0.7), (0.14, 0.702)], "#6B7884"),
        *create_lathe([(0.03, 0.702), (0.03, 0.704)], DARK),
        *create_panel((0, -0.152, 0.32), 0.09, 0.12, "#1B6A8F"),
    ]


def create_wind_mast() -> Model:
    model = create_box((0, 0, 0), (0.7, 0.7, 0.15), CONCRETE)
    for index, (bottom, top) in enumerate(pairwise(np.linspace(0, 9, 8))):
        profile = [(0.11 - bottom * 0.006, bottom), (0.11 - top * 0.006, top)]
        model += create_lathe(profile, WHITE if index % 2 else RED, 12)
    cup = create_rod((0, 0, 9.65), (0.36, 0, 9.65), 0.018, DARK)
    cup += create_sphere((0.36, 0, 9.65), 0.12, RED)
    return [
        *model,
        *create_box((0, -0.16, 1.1), (0.4, 0.2, 0.55), STEEL),
        *create_rod((-0.85, 0, 9), (0.85, 0, 9), 0.04, WHITE),
        *create_rod((-0.85, 0, 9), (-0.85, 0, 9.65), 0.035, DARK),
        *create_rod((0.85, 0, 9), (0.85, 0, 9.65), 0.035, DARK),
        *transform_model(repeat_around(cup, 3), (-0.85, 0, 0), 20),
        *create_rod((0.3, 0, 9.65), (1.4, 0, 9.65), 0.025, DARK),
        *create_polygon([(0.1, 0, 9.65), (0.38, 0, 9.8), (0.38, 0, 9.5)], DARK),
        *create_polygon([(1.05, 0, 9.65), (1.55, 0, 10), (1.42, 0, 9.65), (1.55, 0, 9.3)], RED),
    ]


def create_evaporation_pan() -> Model:
    model = create_lathe([(0.6, 0.14), (0.6, 0.38), (0.62, 0.39)], STEEL, 48)
    model += create_lathe([(0.57, 0.39), (0.57, 0.393)], "#5FB0DA", 48)
    model += transform_model(create_lathe([(0.3, 0.393), (0.3, 0.395)], "#7CC2E6"), (-0.14, 0.1, 0))
    model += create_rod((0.32, 0, 0.39), (0.32, 0, 0.48), 0.055, BRASS, 16)
    model += create_rod((0.32, 0, 0.48), (0.32, 0, 0.62), 0.01, DARK)
    for offset in np.linspace(-0.6, 0.6, 7):
        model += create_box((offset, 0, 0.09), (0.14, 1.36, 0.05), "#C59A6B")
    for offset in (-0.55, 0.55):
        model += create_box((0, offset, 0), (1.34, 0.1, 0.09), "#80563A")
    return model


def create_sunshine_recorder() -> Model:
    model = create_box((0, 0, 0), (0.5, 0.5, 0.08), CONCRETE)
    model += create_box((0, 0, 0.08), (0.26, 0.26, 1.1), WHITE)
    model += create_box((0, 0, 1.18), (0.42, 0.42, 0.05), WHITE)
    model += create_lathe([(0.14, 1.23), (0.14, 1.25), (0.03, 1.27), (0.03, 1.32)], DARK)
    model += create_sphere((0, 0, 1.46), 0.11, "#BFE6F5")
    model += create_sphere((0.02, -0.04, 1.5), 0.025, WHITE)
    arc = [(0.15 * np.cos(a), 0, 1.46 + 0.15 * np.sin(a)) for a in np.linspace(2.2, 6, 16)]
    for start, end in pairwise(arc):
        model += create_rod(start, end, 0.014, BRASS)
    return model


def create_pyranometer() -> Model:
    dome = [(0.075 * np.cos(a), 1.42 + 0.075 * np.sin(a)) for a in np.linspace(0, 1.5, 6)]
    return [
        *create_box((0, 0, 0), (0.4, 0.4, 0.08), CONCRETE),
        *create_lathe([(0.04, 0.08), (0.04, 1.26), (0.13, 1.27), (0.13, 1.29)], STEEL),
        *create_lathe([(0.07, 1.29), (0.07, 1.34), (0.18, 1.34), (0.09, 1.41)], WHITE),
        *create_lathe([(0.08, 1.41), (0.08, 1.42)], DARK),
        *create_lathe(dome, "#9ED3EC"),
        *create_box((0, -0.08, 0.7), (0.2, 0.1, 0.26), WHITE),
    ]


def create_soil_thermometers() -> Model:
    model = create_box((0, 0, 0), (1.6, 0.8, 0.04), CONCRETE)
    model += create_box((0, 0, 0.04), (1.48, 0.68, 0.004), "#96704F")
    for index, x in enumerate(np.linspace(-0.54, 0.54, 5)):
        tip = (x, 0.16, 0.3 + index * 0.07)
        model += create_rod((x, -0.14, 0.04), tip, 0.018, WHITE)
        model += create_rod((x, 0.16, 0.04), tip, 0.007, DARK)
        model += create_sphere(tip, 0.03, RED)
    return model


def create_observer() -> Model:
    jacket, skin = "#E8A23D", "#F0C4A0"
    model = create_lathe(
        [(0.21, 0.82), (0.2, 1.1), (0.21, 1.33), (0.16, 1.41), (0.05, 1.45)], jacket
    )
    model += create_sphere((0, 0.03, 1.57), 0.135, DARK)
    model += create_sphere((0, -0.02, 1.555), 0.125, skin)
    model += create_lathe([(0.24, 1.63), (0.135, 1.66), (0.12, 1.75), (0.04, 1.78)], "#F3E3BC")
    for side in (-1, 1):
        model += create_sphere((side * 0.045, -0.12, 1.56), 0.011, DARK)
        model += create_rod((side * 0.1, 0, 0.06), (side * 0.09, 0, 0.85), 0.08, "#35506B", 12)
        model += create_box((side * 0.1, -0.04, 0), (0.14, 0.27, 0.08), DARK)
    writing_arm = [(-0.2, 0, 1.33), (-0.3, -0.08, 1.08), (-0.17, -0.29, 1.06)]
    pointing_arm = [(0.2, 0, 1.33), (0.43, -0.04, 1.42), (0.57, -0.06, 1.68)]
    for shoulder, elbow, hand in (writing_arm, pointing_arm):
        model += create_rod(shoulder, elbow, 0.058, jacket, 12) + create_sphere(
            elbow, 0.058, jacket
        )
        model += create_rod(elbow, hand, 0.05, jacket, 12) + create_sphere(hand, 0.058, skin)
    model += create_panel((-0.06, -0.25, 0.98), 0.24, 0.31, "#80563A")
    return model + create_panel((-0.06, -0.255, 1), 0.2, 0.26, WHITE)


def create_fence() -> Model:
    outline = [(-0.04, 0, 0), (0.04, 0, 0), (0.04, 0, 0.62), (0, 0, 0.7), (-0.04, 0, 0.62)]
    picket = create_polygon(outline, WHITE)
    model: Model = []
    for side_index, (start, end) in enumerate(pairwise([*FIELD_CORNERS, FIELD_CORNERS[0]])):
        posts = np.linspace(start, end, 9)
        for post, next_post in pairwise(posts):
            model += create_box(tuple(post), (0.12, 0.12, 0.82), WHITE)
            is_gate = np.allclose(next_post, (-2, 9, 0))
            if is_gate:
                continue
            for height in (0.2, 0.5):
                lift = np.array([0, 0, height])
                model += create_rod(post + lift, next_post + lift, 0.025, WHITE, 4)
            for point in np.linspace(post, next_post, 9)[1:-1]:
                model += transform_model(picket, point, side_index * 90)
    return model


@dataclass(frozen=True)
class Exhibit:
    """An object with a hotspot, located from the centre of the field."""

    model: Model
    yaw_deg: float
    distance_m: float
    # Above or below the part that the hotspot explains, so that its marker does not hide the part.
    hotspot_height_m: float
    turn_deg: float = 0

    def get_position(self) -> Array:
        return get_direction(self.yaw_deg) * self.distance_m

    def get_hotspot_position(self) -> Array:
        return np.append(self.get_position()[:2], self.hotspot_height_m)

    def get_placed_model(self) -> Model:
        return transform_model(self.model, self.get_position(), self.yaw_deg + self.turn_deg)


def create_exhibits(building: Model) -> dict[str, Exhibit]:
    return {
        "stevenson-screen": Exhibit(create_stevenson_screen(), 13, 4.8, 0.95, turn_deg=22),
        "rain-gauge": Exhibit(create_rain_gauge(), -14, 3.3, 0.95, turn_deg=20),
        "wind-mast": Exhibit(create_wind_mast(), 26, 9.3, 8),
        "evaporation-pan": Exhibit(create_evaporation_pan(), 62, 3.6, 0.15, turn_deg=20),
        "observer": Exhibit(create_observer(), -105, 4, 0.7),
        "pyranometer": Exhibit(create_pyranometer(), -165, 2.5, 1.08, turn_deg=15),
        "sunshine-recorder": Exhibit(create_sunshine_recorder(), 125, 2.4, 1.02, turn_deg=20),
        "soil-thermometers": Exhibit(create_soil_thermometers(), -58, 3.2, 0.02, turn_deg=12),
        "station-building": Exhibit(building, -17, 25, 3.4, turn_deg=4),
    }
