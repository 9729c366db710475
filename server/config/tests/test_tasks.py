import pytest

from config.celery import app


@pytest.fixture
def tasks():
    app.loader.import_default_modules()
    return {name: task for name, task in app.tasks.items() if not name.startswith("celery.")}


def test_each_task_is_named_by_its_import_path(tasks):
    assert set(tasks) == {f"{task.__module__}.{task.__name__}" for task in tasks.values()}


def test_each_routed_or_scheduled_task_exists(tasks, settings):
    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_names | set(settings.CELERY_TASK_ROUTES) <= set(tasks)
