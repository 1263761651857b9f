from sunisle.ingestion.feed import Feed

WEATHER_FEEDS: tuple[Feed, ...] = ()
