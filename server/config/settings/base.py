"""Settings of every environment. A variable without a default is required at start-up."""

from typing import Any

from config.env import env
from config.settings.components.accounts import *
from config.settings.components.api import *
from config.settings.components.billing import *
from config.settings.components.coach import *
from config.settings.components.instagram import *
from config.settings.components.logs import *
from config.settings.components.publishing import *
from config.settings.components.speech import *
from config.settings.components.takes import *

SECRET_KEY = env.str("SECRET_KEY")
# The address at which phones, Meta and the stores reach this server, without a trailing slash.
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
APP_SCHEME = "daytake"

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "allauth",
    "allauth.account",
    "rest_framework",
    "drf_spectacular",
    "daytake.common",
    "daytake.accounts",
    "daytake.profiles",
    "daytake.billing",
    "daytake.events",
    "daytake.instagram",
    "daytake.coach",
    "daytake.speech",
    "daytake.takes",
    "daytake.transcription",
    "daytake.brand",
    "daytake.publishing",
]

MIDDLEWARE = [
    "daytake.common.health.HealthMiddleware",
    "daytake.common.request_log.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "allauth.account.middleware.AccountMiddleware",
    "daytake.common.outages.OutageMiddleware",
]

ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

DATABASES: dict[str, dict[str, Any]] = {"default": env.db_url("DATABASE_URL")}
# Under ASGI each concurrent request would otherwise open its own connection.
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    # Seconds that a request waits for a connection before it gets a 503. The app waits 30.
    "timeout": 20,
    # Bounds the pool's exponential backoff, so that it reconnects soon after a long outage.
    "reconnect_timeout": 5,
}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True

REDIS_URL: str = env.str("REDIS_URL")
# Environments with different databases can share one Redis server.
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", default=DATABASES["default"]["NAME"])

CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
        "OPTIONS": {
            "pool_class": "daytake.common.redis_pool.SharedConnectionPool",
            "socket_connect_timeout": 2,
            "socket_timeout": 2,
        },
    }
}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # socket_timeout must exceed the layer's 5 s blocking read, or idle sockets close.
            "hosts": [{"address": REDIS_URL, "socket_timeout": 15}],
            "prefix": f"{REDIS_KEY_PREFIX}:channels",
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:"}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_DEFAULT_QUEUE = "default"
# A task's name is its import path.
CELERY_TASK_ROUTES = {
    "daytake.publishing.tasks.dispatch_due_posts": {"queue": "publishing"},
    "daytake.publishing.tasks.run_step": {"queue": "publishing"},
    "daytake.takes.tasks.render_upload": {"queue": "rendering"},
    "daytake.transcription.tasks.transcribe_take": {"queue": "transcription"},
}
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
# Celery otherwise closes the connection pool around every task, which takes longer than most tasks.
CELERY_DB_REUSE_MAX = 1000
CELERY_BEAT_SCHEDULE = {
    **ACCOUNTS_BEAT_SCHEDULE,
    **BILLING_BEAT_SCHEDULE,
    **COACH_BEAT_SCHEDULE,
    **INSTAGRAM_BEAT_SCHEDULE,
    **PUBLISHING_BEAT_SCHEDULE,
    **SPEECH_BEAT_SCHEDULE,
    **TAKES_BEAT_SCHEDULE,
}
