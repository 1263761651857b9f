import csv
from collections import Counter

import numpy as np
import pytest
from PIL import Image
from typer.testing import CliRunner

from sunisle.cli import app as cli
from sunisle.content.files import read_articles, read_stations
from sunisle.content.media import CONTENT_DIRECTORY
from sunisle.content.models import ArticleCategory, StationSetting


@pytest.fixture(scope="module")
def stations():
    return read_stations(CONTENT_DIRECTORY)


def open_panorama(setting):
    return Image.open(CONTENT_DIRECTORY / "panoramas" / f"{setting}.webp")


def test_command_publishes_31_stations(context, client):
    CliRunner().invoke(cli, ["load-content"], obj=context, catch_exceptions=False)

    assert len(client.get("/stations").json()) == 31


def test_every_image_url_is_served(context, client):
    CliRunner().invoke(cli, ["load-content"], obj=context, catch_exceptions=False)
    urls = [station["imageUrl"] for station in client.get("/stations").json()]
    urls += [article["coverUrl"] for article in client.get("/articles").json()]

    assert {client.head(url).status_code for url in urls} == {200}


def test_each_category_has_at_least_four_articles():
    counts = Counter(article.category for article in read_articles(CONTENT_DIRECTORY))

    assert [category for category in ArticleCategory if counts[category] < 4] == []


def test_related_articles_exist(stations):
    article_ids = {article.id for article in read_articles(CONTENT_DIRECTORY)}

    assert set().union(*(station.related_article_ids for station in stations)) <= article_ids


def test_each_station_has_two_or_three_sights(stations):
    assert {len(station.activities) for station in stations} <= {2, 3}


def test_each_station_cites_a_source(stations):
    assert [station.id for station in stations if not station.sources] == []


def test_stations_match_the_official_list(stations, reference_data_directory):
    with (reference_data_directory / "stations.csv").open(encoding="utf-8-sig") as file:
        expected_stations = {
            (row["站號"], float(row["緯度"]), float(row["經度"]), float(row["海拔高度(m)"]))
            for row in csv.DictReader(file)
            if row["站種"] == "署屬有人站" and not row["撤站日期"]
        }

    assert {
        (item.id, item.lat, item.lon, item.altitude_m) for item in stations
    } == expected_stations


@pytest.mark.parametrize("setting", StationSetting)
def test_panorama_is_4096_by_2048(setting):
    assert open_panorama(setting).size == (4096, 2048)


@pytest.mark.parametrize("setting", StationSetting)
def test_panorama_edges_meet_without_a_seam(setting):
    pixels = np.asarray(open_panorama(setting), float)

    assert np.abs(pixels[:, 0] - pixels[:, -1]).mean() < 2
