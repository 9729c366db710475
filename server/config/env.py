from pathlib import Path
from typing import Any

import environ
from django.core.exceptions import ImproperlyConfigured

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class Environment(environ.Env):  # type: ignore[misc]
    """Treats an empty required variable as missing: anyone could sign with an empty secret."""

    def get_value(
        self, var: str, cast: Any = None, default: Any = environ.Env.NOTSET, **options: Any
    ) -> Any:
        if default is self.NOTSET and not self.ENVIRON.get(var):
            raise ImproperlyConfigured(f"Set the {var} environment variable")
        return super().get_value(var, cast, default, **options)


env = Environment()
