from typing import Literal

from fastapi import Request, Response

from sunisle.console.editing import create_console_router
from sunisle.dependencies import RequestContext
from sunisle.ingestion.health import FeedHealth, list_feed_health
from sunisle.language import Language
from sunisle.website.rendering import render_page
from sunisle.website.translations import load_messages

FeedState = Literal["overdue", "failing", "current"]

router = create_console_router()


def get_feed_state(feed: FeedHealth) -> FeedState:
    if feed.is_overdue:
        return "overdue"
    return "failing" if feed.last_error else "current"


def get_feed_name(feed: FeedHealth, language: Language) -> str:
    """A feed carries its English name; the Chinese catalog names it by dataset id."""
    dataset_id = feed.id.partition("/")[0]
    return load_messages(language).get(f"feed_names.{dataset_id}", feed.description)


@router.get("/feeds")
async def show_feeds(request: Request, context: RequestContext) -> Response:
    feeds_by_state: dict[FeedState, list[FeedHealth]] = {
        "overdue": [],
        "failing": [],
        "current": [],
    }
    for feed in await list_feed_health(context):
        feeds_by_state[get_feed_state(feed)].append(feed)
    return render_page(
        request, "console/feeds.html", feeds_by_state=feeds_by_state, get_feed_name=get_feed_name
    )
