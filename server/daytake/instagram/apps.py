import logging

from django.apps import AppConfig


class InstagramConfig(AppConfig):
    name = "daytake.instagram"

    def ready(self) -> None:
        # httpx logs each URL at INFO, and Meta's OAuth routes take secrets in the query string.
        logging.getLogger("httpx").setLevel(logging.WARNING)
