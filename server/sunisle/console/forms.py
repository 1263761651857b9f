import unicodedata
from typing import Any, ClassVar

from wtforms import (
    BooleanField,
    DateField,
    Field,
    FieldList,
    FileField,
    FloatField,
    FormField,
    HiddenField,
    IntegerField,
    SelectField,
    StringField,
    TextAreaField,
    URLField,
    ValidationError,
)
from wtforms.form import BaseForm
from wtforms.validators import InputRequired, NumberRange, Optional, Regexp

from sunisle.console.images import PANORAMA_RULES, PICTURE_RULES, ImageRules
from sunisle.content.models import ID_PATTERN, MAX_ID_LENGTH, ArticleCategory, StationActivity
from sunisle.website.forms import REQUIRED, PageForm, clean_text, limit_length

MAX_TITLE_LENGTH = 200
MAX_SUMMARY_LENGTH = 1_000
MAX_BODY_LENGTH = 20_000


def require_when_published(form: BaseForm, field: Field) -> None:
    """A draft may be incomplete, for example while it waits for its translation."""
    if form["is_published"].data and not field.data:
        raise ValidationError("editor.required_to_publish")


def create_line_field(label: str, *validators: Any) -> StringField:
    return StringField(label, [*validators, limit_length(MAX_TITLE_LENGTH)], filters=[clean_text])


def create_text_field(label: str, max_length: int, *validators: Any) -> TextAreaField:
    return TextAreaField(label, [*validators, limit_length(max_length)], filters=[clean_text])


def require_range(minimum: int, maximum: int) -> list[Any]:
    return [InputRequired("validation.required"), NumberRange(minimum, maximum, "editor.range")]


def normalize_id(value: str | None) -> str:
    return "-".join(unicodedata.normalize("NFKC", clean_text(value)).lower().split())


class SourceForm(PageForm):
    title = create_line_field("editor.title", REQUIRED)
    publisher = create_line_field("editor.publisher", REQUIRED)
    url = URLField(
        "editor.url",
        [Optional(), Regexp(r"^https?://\S+$", message="editor.invalid_url"), limit_length(2_000)],
        filters=[lambda value: clean_text(value) or None],
    )


class ActivityForm(PageForm):
    title_zh = create_line_field("activities.title_zh", REQUIRED)
    title_en = create_line_field("activities.title_en", REQUIRED)
    text_zh = create_text_field("activities.text_zh", MAX_SUMMARY_LENGTH, REQUIRED)
    text_en = create_text_field("activities.text_en", MAX_SUMMARY_LENGTH, REQUIRED)
    start_date = DateField("activities.start_date", [Optional()])
    end_date = DateField("activities.end_date", [Optional()])

    def validate_end_date(self, field: DateField) -> None:
        if field.data and (self.start_date.data is None or field.data < self.start_date.data):
            raise ValidationError("activities.date_order")


class RecordForm(PageForm):
    """A field that has the name of one of the record's columns is saved to that column.

    Each `image_rules` name has the fields `<name>` and `remove_<name>`, and a `<name>_path` column.
    """

    image_rules: ClassVar[dict[str, ImageRules]]

    version = HiddenField()
    is_published = BooleanField()
    position = IntegerField("editor.position", require_range(0, 9_999), default=0)
    sources = FieldList(FormField(SourceForm))

    def get_related_records(self) -> dict[str, object]:
        return {}


class ArticleForm(RecordForm):
    image_rules: ClassVar = {"image": PICTURE_RULES}

    category = SelectField("articles.category", choices=list(ArticleCategory))
    title_zh = create_line_field("editor.title", require_when_published)
    title_en = create_line_field("editor.title", require_when_published)
    summary_zh = create_text_field("editor.summary", MAX_SUMMARY_LENGTH, require_when_published)
    summary_en = create_text_field("editor.summary", MAX_SUMMARY_LENGTH, require_when_published)
    body_zh = create_text_field("articles.body", MAX_BODY_LENGTH, require_when_published)
    body_en = create_text_field("articles.body", MAX_BODY_LENGTH, require_when_published)
    image_alt_zh = create_text_field("articles.image_alt", MAX_SUMMARY_LENGTH)
    image_alt_en = create_text_field("articles.image_alt", MAX_SUMMARY_LENGTH)
    image = FileField("articles.image")
    remove_image = BooleanField("articles.remove_image")


class NewArticleForm(ArticleForm):
    id = StringField(
        "articles.id",
        [REQUIRED, Regexp(ID_PATTERN, message="articles.invalid_id"), limit_length(MAX_ID_LENGTH)],
        filters=[normalize_id],
    )


class StationForm(RecordForm):
    image_rules: ClassVar = {"photo": PICTURE_RULES, "panorama": PANORAMA_RULES}

    name_zh = create_line_field("stations.name", REQUIRED)
    name_en = create_line_field("stations.name", REQUIRED)
    county_zh = create_line_field("stations.county", REQUIRED)
    county_en = create_line_field("stations.county", REQUIRED)
    summary_zh = create_text_field("editor.summary", MAX_SUMMARY_LENGTH, require_when_published)
    summary_en = create_text_field("editor.summary", MAX_SUMMARY_LENGTH, require_when_published)
    history_zh = create_text_field("stations.history", MAX_BODY_LENGTH, require_when_published)
    history_en = create_text_field("stations.history", MAX_BODY_LENGTH, require_when_published)
    duties_zh = create_text_field("stations.duties", MAX_BODY_LENGTH, require_when_published)
    duties_en = create_text_field("stations.duties", MAX_BODY_LENGTH, require_when_published)
    lat = FloatField("stations.lat", require_range(10, 27))
    lon = FloatField("stations.lon", require_range(114, 123))
    altitude_m = FloatField("stations.altitude", require_range(0, 4_000))
    activities = FieldList(FormField(ActivityForm))
    photo = FileField("stations.photo")
    remove_photo = BooleanField("stations.remove_photo")
    panorama = FileField("stations.panorama")
    remove_panorama = BooleanField("stations.remove_panorama")

    def get_related_records(self) -> dict[str, object]:
        return {"activities": [StationActivity(**values) for values in self.activities.data]}
