from sunisle.ingestion.feed import Feed

WARNING_FEEDS: tuple[Feed, ...] = ()
