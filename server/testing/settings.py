"""Settings for pytest: development settings with a separate database and Redis key prefix."""

import os

from config.env import SERVER_DIRECTORY, env

env.read_env(SERVER_DIRECTORY.parent / ".env")
env.read_env(SERVER_DIRECTORY.parent / ".env.example")
os.environ["REDIS_KEY_PREFIX"] = f"test_{env.db_url('DATABASE_URL')['NAME']}"

from dev.settings import *

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
