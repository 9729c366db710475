"""Keeps a worker's connection pool open between tasks.

Celery's Django integration closes the whole pool around every task, so each task would connect
to PostgreSQL again. CELERY_DB_REUSE_MAX makes that rare, and this module returns the connection
to the pool instead, which checks it before the next task uses it.
"""

from typing import Any

from celery.signals import task_postrun

from daytake.common.database import release_connection


@task_postrun.connect
def release_task_connection(**_: Any) -> None:
    release_connection()
