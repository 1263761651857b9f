from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

import aiofiles
from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile
from starlette.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from sunisle.content.media import UPLOADS_PREFIX, get_upload_path

MAX_IMAGE_BYTES = 25 * 1024 * 1024
# Admits the 11,904 × 5,952 pictures of consumer 360° cameras.
MAX_JPEG_PIXELS = 75_000_000
# Only a JPEG can be decoded at a fraction of its size.
MAX_OTHER_PIXELS = 13_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


@dataclass(frozen=True)
class ImageRules:
    max_side_px: int
    is_equirectangular: bool


PICTURE_RULES = ImageRules(max_side_px=1600, is_equirectangular=False)
# The WebGL texture size that every supported phone accepts.
PANORAMA_RULES = ImageRules(max_side_px=4096, is_equirectangular=True)


class InvalidImageError(Exception):
    def __init__(self, message_key: str) -> None:
        super().__init__(message_key)
        self.message_key = message_key


def decode_image(file: BinaryIO, max_side_px: int) -> Image.Image:
    """Returns upright RGBA pixels within `max_side_px`. The pixel limit applies before decoding."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            max_pixels = MAX_JPEG_PIXELS if isinstance(image, JpegImageFile) else MAX_OTHER_PIXELS
            if image.width * image.height > max_pixels:
                raise InvalidImageError("images.too_many_pixels")
            image.draft("RGB", (max_side_px, max_side_px // 2))
            # Pillow resizes a palette image without interpolation.
            resized_image = image.convert("RGBA") if image.mode == "P" else image
            resized_image.thumbnail((max_side_px, max_side_px))
            return ImageOps.exif_transpose(resized_image).convert("RGBA")
    except Image.DecompressionBombError:
        raise InvalidImageError("images.too_many_pixels") from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidImageError("images.unreadable") from None


def convert_to_jpeg(file: BinaryIO, rules: ImageRules) -> bytes:
    image = decode_image(file, rules.max_side_px)
    # An odd width cannot be halved exactly.
    if rules.is_equirectangular and abs(image.width - 2 * image.height) > 1:
        raise InvalidImageError("images.not_equirectangular")
    # Only pixels reach the new image, so EXIF, GPS, XMP and comments are left behind.
    flattened_image = Image.new("RGB", image.size, "white")
    flattened_image.paste(image, mask=image)
    output = BytesIO()
    flattened_image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


async def convert_upload(upload: UploadFile, rules: ImageRules) -> bytes:
    if (upload.size or 0) > MAX_IMAGE_BYTES:
        raise InvalidImageError("images.too_many_bytes")
    return await run_in_threadpool(convert_to_jpeg, upload.file, rules)


async def store_image(media_directory: Path, jpeg: bytes) -> str:
    """Returns the media path of the new file."""
    file_name = f"{uuid4().hex}.jpg"
    async with aiofiles.open(media_directory / file_name, "wb") as file:
        await file.write(jpeg)
    return get_upload_path(file_name)


async def delete_uploaded_image(media_directory: Path, media_path: str | None) -> None:
    """Leaves a shipped image in place."""
    if media_path is not None and media_path.startswith(f"{UPLOADS_PREFIX}/"):
        file_path = media_directory / Path(media_path).name
        await run_in_threadpool(file_path.unlink, missing_ok=True)
