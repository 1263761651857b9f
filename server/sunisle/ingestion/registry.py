from sunisle.alerts.feeds import WARNING_FEEDS
from sunisle.config import Settings
from sunisle.ingestion.feed import Feed
from sunisle.weather.feeds import WEATHER_FEEDS


def list_enabled_feeds(settings: Settings) -> list[Feed]:
    return [
        feed
        for feed in (*WARNING_FEEDS, *WEATHER_FEEDS)
        if settings.moenv_api_key is not None or not feed.requires_moenv_key
    ]
