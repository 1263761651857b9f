import secrets
from collections.abc import Callable

from prometheus_client import Gauge

from sunisle.schemas import Schema

MAX_CONNECTION_COUNT = 20_000
CONNECTION_GAUGE = Gauge("sunisle_push_connections", "Open push sockets")

MessageHandler = Callable[[str], None]


class Broadcaster:
    """The connections of one API process. Nothing about them is stored."""

    def __init__(self, max_connection_count: int = MAX_CONNECTION_COUNT) -> None:
        self.max_connection_count = max_connection_count
        self.handlers_by_token: dict[str, list[MessageHandler]] = {}

    def broadcast(self, message: Schema) -> None:
        document = message.model_dump_json()
        for handlers in self.handlers_by_token.values():
            for handler in handlers:
                handler(document)


class PushService:
    """The server's side of one phone's PushService, with the same three methods."""

    def __init__(self, broadcaster: Broadcaster) -> None:
        self._broadcaster = broadcaster
        self._token = secrets.token_urlsafe(16)
        self._handlers: list[MessageHandler] = []

    def register(self) -> str | None:
        """Returns the connection's token, or None when the process is at its connection limit."""
        if len(self._broadcaster.handlers_by_token) >= self._broadcaster.max_connection_count:
            return None
        self._broadcaster.handlers_by_token[self._token] = self._handlers
        self._update_gauge()
        return self._token

    def on_message(self, handler: MessageHandler) -> None:
        """`handler` runs inside the broadcast loop and must not block."""
        self._handlers.append(handler)

    def unregister(self) -> None:
        self._broadcaster.handlers_by_token.pop(self._token, None)
        self._update_gauge()

    def _update_gauge(self) -> None:
        CONNECTION_GAUGE.set(len(self._broadcaster.handlers_by_token))
