"""Draws the station pictures, the panoramas and the hotspot angles into the content directory.

Usage: python -m scripts.draw_stations [NAME...], where NAME is a key of scenes.toml.
"""

import sys
import tomllib
from pathlib import Path
from random import Random

from scripts.draw_stations.canvas import Camera
from scripts.draw_stations.instruments import create_exhibits
from scripts.draw_stations.landscapes import LANDSCAPES
from scripts.draw_stations.scene import Scene, draw_scene
from sunisle.content.files import read_stations
from sunisle.content.illustrations import PANORAMAS_DIRECTORY, PICTURES_DIRECTORY
from sunisle.content.media import CONTENT_DIRECTORY

PANORAMA_CAMERA = Camera(
    (0, 0, 1.75), width=4096, height=2048, left_yaw_deg=-180, top_pitch_deg=90, yaw_span_deg=360
)


def create_picture_camera(scene: Scene) -> Camera:
    x = Random(scene.name).uniform(-2.5, 0)
    return Camera(
        (x, -10.5, 2.9),
        width=1200,
        height=750,
        left_yaw_deg=-29,
        top_pitch_deg=25.8,
        yaw_span_deg=64,
    )


def read_scenes() -> dict[str, Scene]:
    settings_by_id = {station.id: station.setting for station in read_stations(CONTENT_DIRECTORY)}
    tables = tomllib.loads(Path(__file__).with_name("scenes.toml").read_text("utf-8"))
    return {
        name: Scene(name=name, setting=settings_by_id.get(name, name), **table)
        for name, table in tables.items()
    }


def write_image(scene: Scene, camera: Camera, directory: Path, quality: int) -> None:
    output_path = CONTENT_DIRECTORY / directory / f"{scene.name}.webp"
    output_path.parent.mkdir(exist_ok=True)
    draw_scene(scene, camera).save(output_path, quality=quality)
    print(output_path)


def write_hotspot_angles() -> None:
    lines = ["# Written by scripts/draw_stations."]
    for hotspot_id, exhibit in create_exhibits(building=[]).items():
        [(yaw_deg, pitch_deg)] = PANORAMA_CAMERA.project([exhibit.get_hotspot_position()])
        lines.append(f"{hotspot_id} = {{ yaw_deg = {yaw_deg:.1f}, pitch_deg = {pitch_deg:.1f} }}")
    output_path = CONTENT_DIRECTORY / PANORAMAS_DIRECTORY / "hotspot_angles.toml"
    output_path.write_text("\n".join(lines) + "\n", "utf-8")


def main() -> None:
    write_hotspot_angles()
    scenes = read_scenes()
    for name in sys.argv[1:] or scenes:
        write_image(scenes[name], create_picture_camera(scenes[name]), PICTURES_DIRECTORY, 90)
        if name in LANDSCAPES:
            write_image(scenes[name], PANORAMA_CAMERA, PANORAMAS_DIRECTORY, 95)


if __name__ == "__main__":
    main()
