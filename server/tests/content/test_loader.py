import shutil

import pytest
from sqlalchemy import delete, select

from sunisle.content.files import ContentFileError
from sunisle.content.loader import LoadOutcome, load_content
from sunisle.content.media import CONTENT_DIRECTORY
from sunisle.content.models import Article, Station, StationActivity
from tests.content.factories import create_article

ARTICLE_ID = "weather-station-instruments"
STATION_ID = "466920"


@pytest.fixture
def article_directory(tmp_path):
    directory = tmp_path / "articles" / ARTICLE_ID
    directory.mkdir(parents=True)
    (directory / "article.toml").write_text('category = "meteorology"\nposition = 1\nsources = []')
    for file_name in ("zh-TW.md", "en.md"):
        markdown = "---\ntitle: Shipped\nsummary: Summary\nimage_alt: Alt\n---\nBody\n"
        (directory / file_name).write_text(markdown)
    return directory


@pytest.fixture
def station_path(tmp_path):
    (tmp_path / "stations").mkdir()
    shutil.copy(CONTENT_DIRECTORY / "station_sources.toml", tmp_path)
    return shutil.copy(CONTENT_DIRECTORY / "stations/taipei.toml", tmp_path / "stations/a.toml")


@pytest.fixture
def run_loader(session, tmp_path, article_directory, station_path):
    def run():
        session.commit()
        session.expunge_all()
        outcomes = load_content(session, content_directory=tmp_path)
        session.commit()
        session.expunge_all()
        return outcomes

    return run


def replace_in_file(path, old_text, new_text):
    path.write_text(path.read_text("utf-8").replace(old_text, new_text), "utf-8")


def test_first_run_creates_the_content(run_loader):
    assert run_loader() == {LoadOutcome.CREATED: 2}


def test_second_run_changes_nothing(run_loader):
    run_loader()

    assert run_loader() == {LoadOutcome.UNCHANGED: 2}


def test_station_links_only_to_articles_that_exist(run_loader, session):
    run_loader()

    assert session.get(Station, STATION_ID).related_article_ids == [ARTICLE_ID]


def test_changed_file_updates_an_unedited_article(run_loader, session, article_directory):
    run_loader()
    replace_in_file(article_directory / "en.md", "Shipped", "Corrected")

    run_loader()

    assert session.get(Article, ARTICLE_ID).title_en == "Corrected"


def test_changed_file_replaces_the_activities_of_a_station(run_loader, session, station_path):
    run_loader()
    replace_in_file(station_path, "中正紀念堂", "自由廣場")

    run_loader()

    titles = session.scalars(select(StationActivity.title_zh).order_by(StationActivity.id))
    assert list(titles) == ["自由廣場", "國立臺灣博物館", "臺北植物園"]


def test_changed_file_does_not_overwrite_an_edit(run_loader, session, article_directory):
    run_loader()
    session.get(Article, ARTICLE_ID).title_en = "Edited"
    replace_in_file(article_directory / "en.md", "Shipped", "Corrected")

    run_loader()

    assert session.get(Article, ARTICLE_ID).title_en == "Edited"


def test_withdrawn_article_stays_unpublished(run_loader, session):
    run_loader()
    session.get(Article, ARTICLE_ID).is_published = False

    run_loader()

    assert session.get(Article, ARTICLE_ID).is_published is False


@pytest.mark.parametrize("model", [Article, Station, StationActivity])
def test_deleted_rows_stay_deleted(run_loader, session, model):
    run_loader()
    session.execute(delete(model))

    run_loader()

    assert session.scalars(select(model)).all() == []


def test_update_keeps_an_uploaded_panorama(run_loader, session, station_path):
    run_loader()
    session.get(Station, STATION_ID).panorama_path = "uploads/a.jpg"
    replace_in_file(station_path, "altitude_m = 6.3", "altitude_m = 7")

    run_loader()

    station = session.get(Station, STATION_ID)
    assert (station.altitude_m, station.panorama_path) == (7, "uploads/a.jpg")


def test_editors_article_with_a_shipped_id_is_kept(run_loader, session):
    session.add(create_article(id=ARTICLE_ID))

    run_loader()

    assert session.get(Article, ARTICLE_ID).title_en == "Tides"


def test_file_saved_on_windows_loads_the_same_text(run_loader, article_directory):
    run_loader()
    path = article_directory / "en.md"
    path.write_text(path.read_text(), "utf-8-sig", newline="\r\n")

    assert run_loader() == {LoadOutcome.UNCHANGED: 2}


def test_error_names_the_file_and_the_unknown_source(run_loader, station_path):
    replace_in_file(station_path, "cwa-south", "cwa-north")

    with pytest.raises(ContentFileError, match=r"a\.toml: key 'cwa-north' is not defined"):
        run_loader()
