class ProviderError(Exception):
    """A failed, empty or unreadable response. /readyz shows the message, so it holds no URL."""


class TransientProviderError(ProviderError):
    """A failure that an immediate retry may not repeat."""
