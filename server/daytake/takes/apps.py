from importlib import import_module

from django.apps import AppConfig


class TakesConfig(AppConfig):
    name = "daytake.takes"

    def ready(self) -> None:
        import_module("daytake.takes.receivers")
        # Services look tasks up by name, because importing them would be circular.
        import_module("daytake.takes.tasks")
