from importlib import import_module

from django.apps import AppConfig


class CoachConfig(AppConfig):
    name = "daytake.coach"

    def ready(self) -> None:
        import_module("daytake.coach.receivers")
