from datetime import timedelta

from sunisle.ingestion.models import FeedStatus
from sunisle.ingestion.registry import list_enabled_feeds
from sunisle.language import Language
from sunisle.website.translations import load_messages
from tests.website.support import MARKUP, parse_page


def get_heavy_rain_row(editor):
    rows = parse_page(editor.get("/console/feeds")).select(".feed")
    return next(row.get_text(" ", strip=True) for row in rows if "W-C0033-003" in row.text)


def store_status(session, **values):
    session.add(FeedStatus(feed_id="W-C0033-003", **values))
    session.commit()


def test_feed_that_never_succeeded_says_so(editor):
    assert "Never received" in get_heavy_rain_row(editor)


def test_feed_shows_its_age(editor, session, clock):
    store_status(session, last_attempt_at=clock(), last_success_at=clock() - timedelta(hours=2))

    assert "Received 2 hours ago" in get_heavy_rain_row(editor)


def test_feed_shows_its_last_error_as_text(editor, session, clock):
    store_status(session, last_attempt_at=clock(), last_success_at=clock(), last_error=MARKUP)

    assert get_heavy_rain_row(editor).endswith(f"Retrying Last error: {MARKUP}")


def test_every_feed_has_a_chinese_name(settings):
    keys = {f"feed_names.{feed.dataset_id}" for feed in list_enabled_feeds(settings)}

    assert keys - load_messages(Language.ZH_TW).keys() == set()
