from importlib import import_module

from django.apps import AppConfig


class TakesConfig(AppConfig):
    name = "daytake.takes"

    def ready(self) -> None:
        import_module("daytake.takes.receivers")
        # Services send tasks by name, and a task's queue is known only once it is registered.
        import_module("daytake.takes.tasks")
