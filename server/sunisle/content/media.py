"""Serves images under /media. A media path starts with `shipped/` or `uploads/`."""

import mimetypes
from dataclasses import dataclass
from pathlib import Path

from fastapi import FastAPI
from starlette.exceptions import HTTPException
from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

CONTENT_DIRECTORY = Path(__file__).parents[2] / "content"
SHIPPED_PREFIX = "shipped"
UPLOADS_PREFIX = "uploads"

IMAGE_SUFFIXES = (".jpg", ".png", ".webp")
# A release can change a shipped image under the same name; an upload never reuses a name.
SHIPPED_CACHE_CONTROL = "public, max-age=86400"
UPLOADS_CACHE_CONTROL = "public, max-age=31536000, immutable"

# Python registers this type only from 3.13.
mimetypes.add_type("image/webp", ".webp")


@dataclass(frozen=True)
class MediaUrlBuilder:
    base_url: str

    def build_url(self, media_path: str) -> str:
        return f"{self.base_url.rstrip('/')}/media/{media_path}"


def get_shipped_path(file_path: Path) -> str:
    return f"{SHIPPED_PREFIX}/{file_path.as_posix()}"


def get_upload_path(file_name: str) -> str:
    return f"{UPLOADS_PREFIX}/{file_name}"


class ImageFiles(StaticFiles):
    def __init__(self, directory: Path, cache_control: str) -> None:
        super().__init__(directory=directory)
        self.cache_control = cache_control

    async def get_response(self, path: str, scope: Scope) -> Response:
        # The content directory also holds the text of articles that an editor has withdrawn.
        if not path.endswith(IMAGE_SUFFIXES):
            raise HTTPException(404)
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = self.cache_control
        # WebGL accepts a panorama from another origin only with this header.
        response.headers["Access-Control-Allow-Origin"] = "*"
        response.headers["X-Content-Type-Options"] = "nosniff"
        return response


def mount_media(app: FastAPI, media_directory: Path) -> None:
    media_directory.mkdir(parents=True, exist_ok=True)
    app.mount(f"/media/{SHIPPED_PREFIX}", ImageFiles(CONTENT_DIRECTORY, SHIPPED_CACHE_CONTROL))
    app.mount(f"/media/{UPLOADS_PREFIX}", ImageFiles(media_directory, UPLOADS_CACHE_CONTROL))
