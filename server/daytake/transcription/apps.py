from importlib import import_module

from django.apps import AppConfig


class TranscriptionConfig(AppConfig):
    name = "daytake.transcription"

    def ready(self) -> None:
        import_module("daytake.transcription.receivers")
        # Services send tasks by name, and a task's queue is known only once it is registered.
        import_module("daytake.transcription.tasks")
