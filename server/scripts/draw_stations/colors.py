from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from PIL import ImageColor

Array = NDArray[np.float64]
# A CSS color, or RGB components from 0 to 255.
Color = str | Array


def to_rgb(color: Color) -> Array:
    return np.array(ImageColor.getrgb(color), float) if isinstance(color, str) else color


def mix_colors(color: Color, other_color: Color, fraction: float) -> Array:
    return to_rgb(color) * (1 - fraction) + to_rgb(other_color) * fraction


@dataclass(frozen=True)
class Lighting:
    zenith: str
    sky: str
    horizon: str
    haze: str
    cloud: str
    cloud_shade: str
    # Surface colors are multiplied by `sunlight` or `shade`.
    sunlight: str
    shade: str
    sun_yaw_deg: float
    sun_pitch_deg: float

    def apply(self, color: Color, exposure: float = 1) -> Array:
        return to_rgb(color) * mix_colors(self.shade, self.sunlight, exposure) / 255


LIGHTINGS = {
    "day": Lighting(
        "#2367B1",
        "#5BA0DB",
        "#D8ECF4",
        "#BCD8E8",
        "#FFFFFF",
        "#D5E5F5",
        "#FFFFFF",
        "#B1BFD8",
        128,
        46,
    ),
    "morning": Lighting(
        "#3F7FC0",
        "#8FC1E3",
        "#FCEBCB",
        "#D9E0DA",
        "#FFFCF4",
        "#E9DFE0",
        "#FFFAEE",
        "#B2BCD4",
        115,
        30,
    ),
    "sunset": Lighting(
        "#4F64AE",
        "#A9A6D6",
        "#FFD9A0",
        "#E2BFC0",
        "#FFF1DE",
        "#F0C2B8",
        "#FFF1DE",
        "#ABA6CE",
        -128,
        26,
    ),
    "cloudy": Lighting(
        "#6C8DAE",
        "#A3BED1",
        "#EAF0EE",
        "#CFDDE0",
        "#F8FAFB",
        "#CBD8E3",
        "#F4F7F7",
        "#B7C3D2",
        135,
        55,
    ),
}
