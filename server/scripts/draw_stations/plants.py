from random import Random

import numpy as np

from scripts.draw_stations.shapes import (
    Model,
    create_lathe,
    create_loft,
    create_polygon,
    create_rod,
    create_sphere,
    get_circle,
    get_direction,
)

LEAF_COLORS = ("#4E9463", "#62A56B", "#3F855C", "#7AB26E")
BLOSSOM_COLORS = ("#F5B8C6", "#F9CFD8", "#EE9FB5")
TRUNK_COLOR = "#80563A"


def create_tree(random: Random, colors: tuple[str, ...] = LEAF_COLORS) -> Model:
    model = create_lathe([(0.2, 0), (0.11, 3)], TRUNK_COLOR, 6)
    model += create_sphere((0, 0, 4), 1.4, random.choice(colors))
    for yaw_deg in range(0, 360, 72):
        center = get_direction(yaw_deg + random.uniform(-20, 20)) * 1.15
        center[2] = random.uniform(2.5, 3.3)
        model += create_sphere(center, random.uniform(0.85, 1.2), random.choice(colors))
    return model


def create_cherry_tree(random: Random) -> Model:
    return create_tree(random, BLOSSOM_COLORS)


def create_conifer(random: Random) -> Model:
    color = random.choice(("#33704F", "#3E8062", "#2C6650"))
    model = create_lathe([(0.18, 0), (0.14, 1.4)], TRUNK_COLOR, 5)
    for tier_index in range(4):
        z = 1 + tier_index * 1.25
        model += create_lathe([(1.6 - tier_index * 0.3, z), (0.01, z + 2.3)], color, 8)
    return model


def create_palm(random: Random) -> Model:
    crown = np.array([random.uniform(-0.6, 0.6), 0, 5.6])
    model = create_rod((0, 0, 0), crown, 0.11, "#A98A68")
    fractions = np.linspace(0, 1, 10)
    for index in range(11):
        outward, rise = get_direction(index * 33 + random.uniform(-9, 9)), random.uniform(0.6, 2.6)
        spine = crown + np.outer(fractions * 2.2, outward)
        spine[:, 2] += rise * fractions - 1.9 * fractions**2
        lower_edge = spine - np.outer(np.sin(fractions * np.pi) * 0.42, (0, 0, 1))
        model += create_polygon([*spine, *lower_edge[::-1]], random.choice(LEAF_COLORS))
    return model


def create_shrub(random: Random) -> Model:
    model: Model = []
    for x, radius in ((-0.55, 0.42), (0, 0.6), (0.6, 0.45)):
        center = (x, random.uniform(-0.3, 0.3), radius * 0.8)
        model += create_sphere(center, radius, random.choice(LEAF_COLORS))
    return model


def create_rock(random: Random) -> Model:
    base = get_circle((0, 0, 0), (0, 0, 1), 1, 6) * (random.uniform(0.8, 1.4), 0.8, 1)
    top = base * 0.45 + (random.uniform(-0.3, 0.3), 0, random.uniform(0.5, 1.1))
    return create_loft([base, top], random.choice(("#A9A59C", "#94928F", "#BAB3A6")))


def create_grass_tuft(random: Random, color: str) -> Model:
    model: Model = []
    for lean in (-0.05, 0, 0.05):
        tip = (lean * 1.3, 0, random.uniform(0.06, 0.12))
        model += create_polygon([(lean / 3 - 0.011, 0, 0), (lean / 3 + 0.011, 0, 0), tip], color)
    if random.random() < 0.22:
        model += create_sphere((0, 0, 0.11), 0.02, random.choice(("#FFFDF9", "#FBD965")))
    return model
