import json

import pytest
from typer.testing import CliRunner

from sunisle.cli import app as cli


@pytest.fixture
def build_feature():
    def build(id="3501020001", *, lat=25.03, lon=121.54, **properties):
        defaults = {"id": id, "name": "測試診所", "type": "基層醫療單位", "phone": "02-23456789"}
        return {
            "type": "Feature",
            "properties": defaults | properties,
            "geometry": {"type": "Point", "coordinates": [lon, lat]},
        }

    return build


@pytest.fixture
def run_import(context):
    return lambda source: CliRunner().invoke(cli, ["import-medical", str(source)], obj=context)


@pytest.fixture
def import_features(run_import, tmp_path):
    def write_and_import(*features, encoding="utf-8"):
        path = tmp_path / "medical.geojson"
        collection = {"type": "FeatureCollection", "features": features}
        path.write_text(json.dumps(collection, ensure_ascii=False), encoding=encoding)
        return run_import(path)

    return write_and_import
