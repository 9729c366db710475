from importlib import import_module

from django.apps import AppConfig


class PublishingConfig(AppConfig):
    name = "daytake.publishing"

    def ready(self) -> None:
        import_module("daytake.publishing.receivers")
