from functools import cache
from typing import Any

from redis import BlockingConnectionPool


class SharedConnectionPool(BlockingConnectionPool):
    """One pool per process.

    Under ASGI, Django creates a cache backend for each request, and each backend would otherwise
    open its own connection to Redis.
    """

    @classmethod
    @cache
    def from_url(cls, url: str, **options: Any) -> "SharedConnectionPool":
        return super().from_url(url, **options)
