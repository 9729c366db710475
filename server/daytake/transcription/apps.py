from importlib import import_module

from django.apps import AppConfig


class TranscriptionConfig(AppConfig):
    name = "daytake.transcription"

    def ready(self) -> None:
        import_module("daytake.transcription.receivers")
        # Services send tasks by name, which requires them to be registered.
        import_module("daytake.transcription.tasks")
