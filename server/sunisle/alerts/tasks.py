from celery import Celery

from sunisle.context import Context


def register_alert_tasks(celery: Celery, context: Context) -> None:
    pass
