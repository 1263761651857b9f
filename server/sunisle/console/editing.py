"""What the article and station editors share."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Request, Response
from sqlalchemy import func
from starlette.datastructures import UploadFile

from sunisle.accounts.dependencies import require_editor
from sunisle.console.forms import ActivityForm, RecordForm, SourceForm
from sunisle.console.images import (
    MAX_IMAGE_BYTES,
    MAX_JPEG_PIXELS,
    MAX_OTHER_PIXELS,
    InvalidImageError,
    convert_upload,
    delete_uploaded_image,
    store_image,
)
from sunisle.content.models import ID_PATTERN, Article, Station
from sunisle.dependencies import RequestContext, RequestSession
from sunisle.website.forms import add_field_error
from sunisle.website.rendering import redirect_to, render_page
from sunisle.website.routing import create_page_router

# A station's form carries two images and its text.
MAX_CONSOLE_REQUEST_BYTES = 2 * MAX_IMAGE_BYTES + 1024 * 1024

Record = Article | Station
RecordId = Annotated[str, Path(pattern=ID_PATTERN)]


def create_console_router() -> APIRouter:
    return create_page_router(
        "/console", authenticate=require_editor, max_body_size=MAX_CONSOLE_REQUEST_BYTES
    )


def get_version(record: Record) -> str:
    return str(record.updated_at.timestamp()) if record.updated_at else ""


@dataclass
class RecordEditor:
    request: Request
    session: RequestSession
    context: RequestContext

    def render(
        self, template_name: str, form: RecordForm, record: Record, **values: object
    ) -> Response:
        return render_page(
            self.request,
            template_name,
            status_code=422 if form.errors else 200,
            form=form,
            record=record,
            version=get_version(record),
            blank_source=SourceForm(prefix="sources-__index__-"),
            blank_activity=ActivityForm(prefix="activities-__index__-"),
            max_image_bytes=MAX_IMAGE_BYTES,
            max_jpeg_pixels=MAX_JPEG_PIXELS,
            max_other_pixels=MAX_OTHER_PIXELS,
            **values,
        )

    async def save(self, form: RecordForm, record: Record) -> bool:
        """Saves all of the validated `form`, or adds the reasons to its errors and saves none."""
        jpegs = await self._convert_uploads(form)
        if (form.version.data or "") != get_version(record):
            form.form_errors.append("editor.conflict")
        elif form.errors:
            form.form_errors.append("editor.not_saved")
        if form.errors:
            return False

        media_directory = self.context.settings.media_directory
        values = {name: data for name, data in form.data.items() if name in record.__table__.c}
        replaced_paths = []
        for name in form.image_rules:
            if name in jpegs or form[f"remove_{name}"].data:
                replaced_paths.append(getattr(record, f"{name}_path"))
                values[f"{name}_path"] = (
                    await store_image(media_directory, jpegs[name]) if name in jpegs else None
                )
        for name, value in (values | form.get_related_records()).items():
            setattr(record, name, value)
        # Set explicitly, because a change to related records alone does not update the row.
        record.updated_at = func.now()
        self.session.add(record)
        await self.session.commit()
        for path in replaced_paths:
            await delete_uploaded_image(media_directory, path)
        return True

    def redirect_to_saved_record(self, record: Record) -> Response:
        return redirect_to(
            self.request,
            f"/console/{record.__tablename__}/{record.id}",
            message_key="editor.saved_published" if record.is_published else "editor.saved_draft",
        )

    async def _convert_uploads(self, form: RecordForm) -> dict[str, bytes]:
        form_data = await self.request.form()
        jpegs = {}
        for name, rules in form.image_rules.items():
            upload = form_data.get(name)
            # A file input with no file chosen submits an empty file name.
            if isinstance(upload, UploadFile) and upload.filename:
                try:
                    jpegs[name] = await convert_upload(upload, rules)
                except InvalidImageError as error:
                    add_field_error(form[name], error.message_key)
        return jpegs


RequestEditor = Annotated[RecordEditor, Depends()]
