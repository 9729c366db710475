import shutil
from argparse import ArgumentParser
from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Check that PostgreSQL and Redis are reachable, and create a missing database."
    requires_system_checks = ()

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Delete the existing data first.")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        try:
            prepare_redis(reset=reset)
            prepare_database(reset=reset)
        except redis.RedisError as error:
            raise CommandError(
                "Redis is unreachable at REDIS_URL. Start it, or set REDIS_URL in .env."
            ) from error
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(
                "PostgreSQL is unusable at DATABASE_URL. "
                f"Start it, or set DATABASE_URL in .env. ({reason})"
            ) from error


def prepare_redis(*, reset: bool) -> None:
    client = redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=5)
    client.ping()
    if reset:
        for key in client.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*", count=10_000):
            client.delete(key)


def prepare_database(*, reset: bool) -> None:
    name = connection.settings_dict["NAME"]
    parameters = {**connection.get_connection_params(), "dbname": "postgres", "connect_timeout": 5}
    with psycopg.connect(**parameters, autocommit=True) as server:
        identifier = sql.Identifier(name)
        if reset:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
            shutil.rmtree(settings.DEV_DATA_DIRECTORY, ignore_errors=True)
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
