from io import BytesIO

import pytest
from PIL import ExifTags, Image

from sunisle.console.images import (
    PANORAMA_RULES,
    PICTURE_RULES,
    InvalidImageError,
    convert_to_jpeg,
)
from tests.website.support import encode_image


def convert(content, rules=PICTURE_RULES):
    return Image.open(BytesIO(convert_to_jpeg(BytesIO(content), rules)))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("WEBP", "RGBA")],
)
def test_accepted_format_becomes_an_rgb_jpeg(image_format, mode):
    image = convert(encode_image((300, 200), image_format, mode))

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (300, 200))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image((300, 200), "GIF"), id="gif"),
        pytest.param(encode_image((300, 200))[:-400], id="truncated"),
    ],
)
def test_other_content_is_refused(content):
    with pytest.raises(InvalidImageError, match="unreadable"):
        convert(content)


@pytest.mark.parametrize(
    ("size", "image_format"),
    [((10_000, 7_501), "JPEG"), ((5_000, 2_601), "PNG"), ((20_000, 10_000), "PNG")],
)
def test_pixel_limit_is_checked_from_the_header_alone(size, image_format):
    header = encode_image(size, image_format, "1")[:1_000]

    with pytest.raises(InvalidImageError, match="too_many_pixels"):
        convert(header)


def test_panorama_must_be_2_to_1():
    with pytest.raises(InvalidImageError, match="not_equirectangular"):
        convert(encode_image((400, 210)), PANORAMA_RULES)


@pytest.mark.parametrize(
    ("size", "rules", "expected_size"),
    [
        ((4000, 3000), PICTURE_RULES, (1600, 1200)),
        ((3000, 4000), PICTURE_RULES, (1200, 1600)),
        ((8200, 4100), PANORAMA_RULES, (4096, 2048)),
    ],
)
def test_large_image_is_resized(size, rules, expected_size):
    assert convert(encode_image(size), rules).size == expected_size


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = encode_image((300, 200), exif=exif, comment="private", xmp=b"private")

    assert b"private" not in convert_to_jpeg(BytesIO(content), PICTURE_RULES)


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert convert(encode_image((300, 200), exif=exif)).size == (200, 300)


def test_transparency_becomes_white():
    image = convert(encode_image((16, 16), "PNG", "RGBA", color=(0, 0, 0, 0)))

    assert image.getpixel((8, 8)) == (255, 255, 255)
