"""Buildings and landmarks. They suggest a type and are not portraits of real ones."""

from itertools import pairwise, product
from random import Random

import numpy as np

from scripts.draw_stations.instruments import CONCRETE, DARK, RED, STEEL, WHITE
from scripts.draw_stations.shapes import (
    Model,
    create_box,
    create_gable_roof,
    create_lathe,
    create_loft,
    create_panel,
    create_polygon,
    create_rod,
    create_sphere,
    get_direction,
    repeat_around,
    transform_model,
)

GLASS = "#5E9CC4"
WOOD = "#80563A"


def create_window(x: float, y: float, z: float, width: float = 1.2, height: float = 1.3) -> Model:
    return [
        *create_panel((x, y - 0.02, z - 0.09), width + 0.18, height + 0.18, WHITE),
        *create_panel((x, y - 0.04, z), width, height, GLASS),
        *create_panel((x, y - 0.06, z + height * 0.62), width, height * 0.38, "#8CC0DE"),
        *create_panel((x, y - 0.08, z), 0.07, height, WHITE),
    ]


def create_roof_vane(x: float, z: float) -> Model:
    model = create_rod((0, 0, 0), (0, 0, 1.7), 0.04, DARK)
    model += create_rod((-0.5, 0, 1.4), (0.5, 0, 1.4), 0.03, DARK)
    model += create_polygon([(0.2, 0, 1.4), (0.75, 0, 1.7), (0.75, 0, 1.1)], RED)
    return transform_model(model, (x, 0, z))


def create_office(wall_color: str = "#F6EBD6", trim_color: str = "#C4694A") -> Model:
    model = create_box((-1.4, 0, 0), (8.4, 5, 5.8), wall_color)
    model += create_box((4.2, -0.3, 0), (2.8, 5.6, 8.2), trim_color)
    model += create_box((4.2, -0.3, 8.2), (3.3, 6, 0.25), WHITE)
    model += create_box((-1.4, 0, 0), (8.5, 5.1, 0.5), CONCRETE)
    for z in (2.8, 5.8):
        model += create_box((-1.5, 0, z), (8.8, 5.7, 0.22), WHITE)
    for x, z in product((-4.4, -2.4, -0.4, 1.6), (1, 3.8)):
        model += create_window(x, -2.5, z)
    model += create_window(4.2, -3.1, 3.6, 1, 3.6)
    model += create_panel((4.2, -3.14, 0), 1.4, 2.3, WOOD)
    model += create_box((4.2, -3.5, 2.4), (2.2, 1, 0.16), WHITE)
    model += create_box((-3.4, -1, 6), (0.9, 0.9, 0.6), STEEL)
    model += create_sphere((-3.4, -1, 7.2), 0.85, WHITE)
    return model + create_roof_vane(4.2, 8.4)


def create_lodge(wall_color: str = "#B98A5E", roof_color: str = "#4E6670") -> Model:
    model = create_box((-1.2, 0, 0), (8.4, 5, 3.1), wall_color)
    model += create_box((-1.2, 0, 0), (8.5, 5.1, 0.7), "#A9A59C")
    model += create_gable_roof((-1.3, 0, 3.1), (9.2, 6.2, 2.5), roof_color)
    model += create_box((4.2, -0.3, 0), (2.7, 5, 6.4), "#F6EBD6")
    model += create_box((4.2, -0.3, 6.4), (3.3, 5.6, 0.25), roof_color)
    for x in (-4.2, -2.2, -0.2, 1.8):
        model += create_window(x, -2.5, 1.2)
    for x in (-4, -2.3, -0.6):
        solar_panel = [(0, -2.6, 3.6), (1.5, -2.6, 3.6), (1.5, -1, 4.9), (0, -1, 4.9)]
        model += create_polygon(np.add(solar_panel, (x, 0, 0)), "#2F5C94")
    model += create_window(4.2, -2.8, 4.2, 1.5)
    model += create_panel((4.2, -2.84, 0), 1.3, 2.2, WOOD)
    return model + create_roof_vane(4.2, 6.6)


def create_round_observatory() -> Model:
    """An 18-sided hall around a wind tower, the plan of the first observatories."""
    model = create_lathe([(5.2, 0), (5.2, 3.4)], "#F6EBD6", 18)
    model += create_lathe([(5.3, 0), (5.3, 0.7)], "#B5654A", 18)
    model += create_lathe([(5.8, 3.4), (5.8, 3.55), (1.4, 5.7)], "#66707A", 18)
    model += create_lathe([(1.45, 5), (1.35, 9.6), (1.7, 9.8), (1.7, 10.1)], WHITE)
    windows = repeat_around(create_window(0, -5.14, 1.2, 0.8, 1.6), 18)
    model += transform_model(windows, yaw_deg=10)
    model += repeat_around(create_window(0, -1.42, 7.6, 0.45, 1), 4)
    return model + create_roof_vane(0, 10.1)


BUILDINGS = {
    "office": create_office,
    "blue_office": lambda: create_office(WHITE, "#3F86A8"),
    "green_office": lambda: create_office("#F1EEE0", "#5C9473"),
    "white_office": lambda: create_office(WHITE, "#EFEAE0"),
    "lodge": create_lodge,
    "red_lodge": lambda: create_lodge(WHITE, "#B8432F"),
    "round_observatory": create_round_observatory,
}


def create_apartment_block(random: Random) -> Model:
    column_count, floor_count = random.randint(4, 7), random.randint(4, 11)
    width, height = column_count * 2.6, floor_count * 3
    color = random.choice(["#F1E2C8", "#E3B79B", "#D5DEE4", "#F6F1E7", "#AFC6D4", "#D99E84"])
    model = create_box((0, 0, 0), (width, 12, height), color)
    model += create_box((0, 0, height), (width + 0.6, 12.6, 0.5), WHITE)
    model += create_box((-width / 5, -2, height), (4, 5, 3), color)
    model += create_rod((width / 4, -4, height), (width / 4, -4, height + 2.4), 0.9, STEEL, 10)
    for column_index, floor_index in product(range(column_count), range(floor_count)):
        center = ((column_index + 0.5) * 2.6 - width / 2, -6.2, floor_index * 3 + 0.9)
        model += create_panel(center, 1.5, 1.4, random.choice([GLASS, GLASS, "#9CC7E0"]))
    return model


def create_skyscraper() -> Model:
    color = "#5E9FA5"
    model = create_lathe([(13, 0), (9, 30)], color, 4)
    for z in range(30, 94, 8):
        model += create_lathe([(7.6, z), (9.6, z + 8)], color, 4)
    return model + create_lathe([(4, 94), (4, 102), (0.9, 103), (0.2, 120)], color, 4)


def create_farmhouse() -> Model:
    model = create_box((0, 0, 0), (11, 5, 3), "#C97B5A")
    model += create_gable_roof((0, 0, 3), (12, 6, 2), "#8E4B3A")
    model += create_panel((0, -2.6, 0), 1.5, 2.2, WOOD)
    return model + create_window(-3.2, -2.6, 1) + create_window(3.2, -2.6, 1)


def create_lighthouse(band_color: str = WHITE) -> Model:
    model = create_lathe([(2, 0), (2, 0.6)], CONCRETE)
    for index, (bottom, top) in enumerate(pairwise(np.linspace(0, 9, 6))):
        profile = [(1.5 - bottom * 0.055, bottom), (1.5 - top * 0.055, top)]
        model += create_lathe(profile, band_color if index % 2 else WHITE)
    model += create_lathe([(1, 8.8), (1.5, 9.1), (1.5, 9.3)], DARK)
    model += create_lathe([(0.8, 9.3), (0.8, 10.5)], "#FBDF9E", 8)
    model += create_lathe([(1.05, 10.5), (0.7, 11.1), (0.1, 11.5), (0.03, 12.2)], DARK)
    return model + create_panel((0, -1.52, 0.6), 0.7, 1.6, WOOD)


def create_wind_turbine(blade_angle_deg: float) -> Model:
    model = create_lathe([(1.1, 0), (0.6, 38)], WHITE, 10) + create_sphere((0, -2, 38), 1.2, WHITE)
    for angle in np.radians(blade_angle_deg + np.array([0, 120, 240])):
        along = np.array([np.cos(angle), 0, np.sin(angle)])
        across = np.array([-np.sin(angle), 0, np.cos(angle)])
        blade = np.array([along * 0, along * 4 + across * 1.8, along * 19, -across * 0.6])
        model += create_polygon(blade + np.array([0, -1.5, 38]), WHITE)
    return model


def create_boat(length_m: float, hull_color: str) -> Model:
    deck = np.array([(-0.5, -0.1, 0), (0.3, -0.1, 0), (0.56, 0, 0), (0.3, 0.1, 0), (-0.5, 0.1, 0)])
    model = create_loft([deck * 0.82, deck + np.array([0, 0, 0.12])], hull_color)
    model += create_box((-0.24, 0, 0.12), (0.28, 0.15, 0.15), WHITE)
    model += create_panel((-0.24, -0.08, 0.19), 0.22, 0.04, GLASS)
    model += create_rod((0.1, 0, 0.12), (0.1, 0, 0.42), 0.008, WHITE)
    return transform_model(model, scale=length_m)


def create_harbor_crane() -> Model:
    model = create_box((4, 0, 0), (44, 12, 2), CONCRETE)
    struts = [
        ((-5, 0), (-5, 24)),
        ((5, 0), (5, 35)),
        ((-12, 24), (24, 24)),
        ((-5, 11), (5, 11)),
        ((-5, 11), (5, 24)),
        ((5, 35), (21, 24)),
        ((5, 35), (-10, 24)),
    ]
    for (start_x, start_z), (end_x, end_z) in struts:
        model += create_rod((start_x, 0, start_z), (end_x, 0, end_z), 0.6, RED, 4)
    for index, color in enumerate(["#1B6A8F", "#E8A23D", "#33704F", RED]):
        model += create_box((11 + index % 2 * 8, -3, 2 + index // 2 * 3), (7.6, 3, 2.9), color)
    return model


def create_railway() -> Model:
    model = create_box((0, 0, 8), (300, 5, 1.4), CONCRETE)
    for x in range(-144, 150, 18):
        model += create_box((x, 0, 0), (1.8, 2, 8), CONCRETE)
    body = np.array([(-24, 0, 9.6), (34, 0, 9.6), (24, 0, 13.4), (-14, 0, 13.4)])
    model += create_loft([body + get_direction(180) * 2, body], WHITE)
    model += create_panel((5, -2.3, 10.3), 50, 0.7, "#E8772E")
    return model + create_panel((5, -2.3, 11.7), 38, 0.8, DARK)


def create_weather_balloon() -> Model:
    model = create_sphere((0, 0, 3), 0.9, WHITE) + create_rod((0, 0, 0), (0, 0, 2.2), 0.012, WHITE)
    model += create_lathe([(0.25, 1), (0.02, 1.4)], RED, 10)
    return model + create_box((0, 0, -0.25), (0.2, 0.2, 0.25), WHITE)
