from dev.providers.responder import Responder

WARNING_RESPONDERS: dict[str, Responder] = {}
