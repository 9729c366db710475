"""Development settings: the production clients, pointed at the simulators in this package."""

import os

from config.env import SERVER_DIRECTORY, env
from dev.coach_simulator import environment as coach_environment
from dev.instagram_simulator import environment as instagram_environment
from dev.sign_in import environment as sign_in_environment
from dev.store_simulator import environment as store_environment

env.read_env(SERVER_DIRECTORY.parent / ".env")
env.read_env(SERVER_DIRECTORY.parent / ".env.example")

LOOPBACK_URL = f"http://127.0.0.1:{env.int('API_PORT')}"
os.environ.setdefault("PUBLIC_URL", f"http://localhost:{env.int('API_PORT')}")
os.environ.setdefault("SECRET_KEY", "development-only-secret-key-that-protects-nothing")
for area in (coach_environment, instagram_environment, sign_in_environment, store_environment):
    variables = area.get_environment(public_url=env.str("PUBLIC_URL"), loopback_url=LOOPBACK_URL)
    for name, value in variables.items():
        os.environ.setdefault(name, value)

from config.settings.base import *

ALLOWED_HOSTS = ["localhost", "127.0.0.1", env.url("PUBLIC_URL").hostname]
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [
    *INSTALLED_APPS,
    "corsheaders",
    "dev",
    "dev.coach_simulator",
    "dev.instagram_simulator",
    "dev.media_storage",
    "dev.sign_in",
    "dev.store_simulator",
    "dev.video_editor",
]

# The browser preview has its own origin; phones do not apply CORS.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
SECURE_CROSS_ORIGIN_OPENER_POLICY = None

DEV_DATA_DIRECTORY = SERVER_DIRECTORY / ".data" / DATABASES["default"]["NAME"]
MEDIA_ROOT = DEV_DATA_DIRECTORY / "media"
STORAGES = {"default": {"BACKEND": "dev.media_storage.storage.DiskMediaStorage"}}

EMAIL_BACKEND = "dev.sign_in.mail.InboxEmailBackend"
DEFAULT_FROM_EMAIL = "Daytake <hello@daytake.test>"

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler", "level": "WARNING"}},
    "root": {"handlers": ["console"]},
    "loggers": {"django.request": {"level": "ERROR"}},
}
