"""Entry point of `celery -A dev.worker worker` and `celery -A dev.worker beat`."""

from dev.accounts import create_mail_sender
from dev.context import create_development_context
from sunisle.tasks import create_worker

context = create_development_context()
app = create_worker(context, create_mail_sender(context))
