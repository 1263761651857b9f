from celery import Celery

from sunisle.accounts.mail import MailSender
from sunisle.accounts.tasks import register_account_tasks
from sunisle.content.tasks import register_content_tasks
from sunisle.context import Context
from sunisle.database_broker import declare_queues, register_broker_tasks
from sunisle.ingestion.tasks import register_ingestion_tasks
from sunisle.logs import configure_logging
from sunisle.task_queue import create_task_queue


def create_worker(context: Context, mail_sender: MailSender | None = None) -> Celery:
    configure_logging()
    celery = create_task_queue(context.settings)
    register_ingestion_tasks(celery, context)
    register_content_tasks(celery, context)
    register_account_tasks(celery, context, mail_sender)
    if context.settings.celery_broker_url is None:
        declare_queues(celery, context)
        register_broker_tasks(celery, context)
    return celery
