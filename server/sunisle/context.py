from dataclasses import dataclass, field
from functools import cached_property

import httpx

from sunisle.clock import Clock, get_current_time
from sunisle.config import Settings, load_settings
from sunisle.database import Database


@dataclass
class Context:
    """What an entry point hands to the API, the worker and the commands."""

    settings: Settings = field(default_factory=load_settings)
    clock: Clock = get_current_time
    # None selects the network.
    provider_transport: httpx.BaseTransport | None = None
    # Set with a transport that does not reach the providers, so that responses say so.
    is_sample_data: bool = False

    @cached_property
    def database(self) -> Database:
        return Database(self.settings.sqlalchemy_url)
