from django.db import connection


def release_connection() -> None:
    """Return this thread's connection to the pool before a long wait, unless in a transaction."""
    if not connection.in_atomic_block:
        connection.close()
