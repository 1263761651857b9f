from celery import Celery

from sunisle.context import Context


def register_content_tasks(celery: Celery, context: Context) -> None:
    pass
