import logging


def remove_query_strings(record: logging.LogRecord) -> bool:
    """Cuts the query, which holds coordinates and tokens, from each URL path in `record`."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0]
            if isinstance(argument, str) and argument.startswith("/")
            else argument
            for argument in record.args
        )
    return True


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(levelname)s %(name)s: %(message)s")
    # uvicorn logs HTTP requests to the first logger and WebSocket handshakes to the second.
    logging.getLogger("uvicorn.access").addFilter(remove_query_strings)
    logging.getLogger("uvicorn.error").addFilter(remove_query_strings)
    # httpx logs each URL at INFO, and some provider URLs carry an API key.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    logging.getLogger("httpcore").setLevel(logging.WARNING)
