"""Entry point of `celery -A sunisle.worker worker` and `celery -A sunisle.worker beat`."""

from sunisle.context import Context
from sunisle.tasks import create_worker

app = create_worker(Context())
