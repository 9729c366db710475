from typing import Any

import structlog
from celery import Celery, Task, signals

from daytake.common.database import release_connection

app = Celery("daytake")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@signals.setup_logging.connect
def keep_django_logging(**_: Any) -> None:
    """A receiver of this signal stops Celery from replacing the handlers of `LOGGING`."""


@signals.task_prerun.connect
def bind_task_to_logs(task: "Task[Any, Any]", task_id: str, **_: Any) -> None:
    structlog.contextvars.bind_contextvars(task=task.name, task_id=task_id)


@signals.task_postrun.connect
def clean_up_task(**_: Any) -> None:
    structlog.contextvars.unbind_contextvars("task", "task_id")
    # The pool, which CELERY_DB_REUSE_MAX keeps open, checks the connection before its next use.
    release_connection()
