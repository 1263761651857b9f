import pytest
from sqlalchemy import select

from dev.medical import seed_medical
from sunisle.medical.models import MedicalPlaceRecord
from sunisle.medical.schemas import MedicalPlace
from sunisle.medical.service import replace_places


@pytest.fixture
def get_stored(context):
    def get_column_values(column):
        with context.database.sessions() as session:
            return session.scalars(select(column).order_by(MedicalPlaceRecord.id)).all()

    return get_column_values


def test_import_replaces_the_previous_places(import_features, build_feature, get_stored):
    import_features(build_feature("3501"))

    import_features(build_feature("3502"))

    assert get_stored(MedicalPlaceRecord.id) == ["3502"]


@pytest.mark.parametrize(
    ("code", "name", "published_type", "expected"),
    [
        ("3501", "測試診所", "基層醫療單位", ("clinic", "clinic")),
        ("3701", "測試齒科", "基層醫療單位", ("clinic", "dental")),
        ("3801", "測試堂", "基層醫療單位", ("clinic", "traditional")),
        ("3401", "農會附設中醫診所", "基層醫療單位", ("clinic", "traditional")),
        ("1701", "測試牙醫口腔醫院", "地區醫院", ("hospital", "dental")),
        ("0101", "衛生福利部臺中醫院", "區域醫院", ("hospital", "hospital")),
        ("0401", "測試大學附設醫院", "醫學中心", ("hospital", "hospital")),
    ],
)
def test_institution_is_classified(
    import_features, build_feature, get_stored, code, name, published_type, expected
):
    import_features(build_feature(code, name=name, type=published_type))

    [place] = get_stored(MedicalPlaceRecord)
    assert (place.kind, place.category) == expected


def test_report_names_each_skipped_row_and_counts_repairs(import_features, build_feature):
    result = import_features(
        build_feature("3501", phone="2-23456789"),
        build_feature("3502", phone="無"),
        build_feature("3501"),
        build_feature("3504", lat=121.54, lon=25.03),
    )

    assert result.output.splitlines() == [
        "Skipped row 3: duplicate id 3501",
        "Skipped row 4: geometry.coordinates.0: Input should be greater than or equal to 114",
        "No valid phone number in row 2: 測試診所: '無'",
        "Places imported: 2. Rows skipped: 2. Phone numbers repaired: 1."
        " Places without a phone number: 1.",
    ]


def test_row_without_coordinates_is_skipped(import_features, build_feature, get_stored):
    import_features(build_feature("3501") | {"geometry": None}, build_feature("3502"))

    assert get_stored(MedicalPlaceRecord.id) == ["3502"]


def test_place_with_an_invalid_phone_is_kept(import_features, build_feature, get_stored):
    import_features(build_feature(phone="123"))

    assert get_stored(MedicalPlaceRecord.phone) == [None]


def test_line_break_in_a_name_becomes_a_space(import_features, build_feature, get_stored):
    import_features(build_feature(name=" 測試醫院\r\n分院\x00"))

    assert get_stored(MedicalPlaceRecord.name) == ["測試醫院 分院"]


def test_byte_order_mark_is_accepted(import_features, build_feature, get_stored):
    import_features(build_feature(), encoding="utf-8-sig")

    assert get_stored(MedicalPlaceRecord.name) == ["測試診所"]


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>", b"[]", b'{"features": []}', b'{"features": [{"ty', b'{"features": [1]}'],
)
def test_bad_file_changes_nothing(
    import_features, build_feature, run_import, get_stored, tmp_path, content
):
    import_features(build_feature("3501"))
    (tmp_path / "bad.geojson").write_bytes(content)

    result = run_import(tmp_path / "bad.geojson")

    assert result.stderr.startswith("Nothing was imported: ")
    assert get_stored(MedicalPlaceRecord.id) == ["3501"]


def test_file_with_mostly_invalid_rows_is_refused(import_features, build_feature):
    result = import_features(
        build_feature("3501"), build_feature("3502", name=""), build_feature("3503", type="藥局")
    )

    assert result.exit_code == 1
    assert "2 of 3 rows are invalid" in result.stderr


def test_readers_see_the_previous_places_during_an_import(
    import_features, build_feature, get_stored, session
):
    import_features(build_feature("3501"))
    place = MedicalPlace(
        id="3502", phone=None, lat=25, lon=121, name="新診所", kind="clinic", category="clinic"
    )

    replace_places(session, [place])

    assert get_stored(MedicalPlaceRecord.id) == ["3501"]


def test_development_seed_labels_every_place_as_a_sample(context, get_stored, monkeypatch):
    monkeypatch.delenv("MEDICAL_SOURCE", raising=False)

    seed_medical(context)

    assert {name[:2] for name in get_stored(MedicalPlaceRecord.name)} == {"範例"}


def test_development_seed_keeps_imported_places(
    context, import_features, build_feature, get_stored, monkeypatch
):
    monkeypatch.delenv("MEDICAL_SOURCE", raising=False)
    import_features(build_feature("3501"))

    seed_medical(context)

    assert get_stored(MedicalPlaceRecord.id) == ["3501"]
