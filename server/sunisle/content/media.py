from pathlib import Path

from fastapi import FastAPI


def mount_media(app: FastAPI, media_directory: Path) -> None:
    pass
