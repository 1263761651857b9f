"""Finds the station pictures, panoramas and hotspots that scripts/draw_stations draws."""

import tomllib
from functools import cache
from pathlib import Path

from sunisle.content.localization import select_text
from sunisle.content.media import CONTENT_DIRECTORY, get_shipped_path
from sunisle.content.models import StationSetting
from sunisle.content.schemas import PanoramaHotspot
from sunisle.language import Language

PICTURES_DIRECTORY = Path("station_pictures")
PANORAMAS_DIRECTORY = Path("panoramas")


@cache
def get_picture_path(station_id: str, setting: StationSetting) -> str:
    """A station without a picture of its own gets that of its setting."""
    file_path = PICTURES_DIRECTORY / f"{station_id}.webp"
    if not (CONTENT_DIRECTORY / file_path).is_file():
        file_path = PICTURES_DIRECTORY / f"{setting}.webp"
    return get_shipped_path(file_path)


def get_panorama_path(setting: StationSetting) -> str:
    return get_shipped_path(PANORAMAS_DIRECTORY / f"{setting}.webp")


@cache
def load_hotspots(language: Language) -> list[PanoramaHotspot]:
    """Every illustrated panorama has the same field, so they share one set of hotspots."""
    directory = CONTENT_DIRECTORY / PANORAMAS_DIRECTORY
    texts = tomllib.loads((directory / "hotspot_texts.toml").read_text("utf-8"))
    angles = tomllib.loads((directory / "hotspot_angles.toml").read_text("utf-8"))
    return [
        PanoramaHotspot(
            id=hotspot_id,
            title=select_text(language, text["title_zh"], text["title_en"]),
            text=select_text(language, text["text_zh"], text["text_en"]),
            **angles[hotspot_id],
        )
        for hotspot_id, text in texts.items()
    ]
