from urllib.parse import urlsplit

from config.env import env
from config.settings.base import *

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

REQUEST_BODY_LIMITS = {
    # 40 MB of audio and its multipart framing.
    r"/takes/[^/]+/transcribe$": 41_000_000,
    r".*": DATA_UPLOAD_MAX_MEMORY_SIZE,
}

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

STORAGES = {
    "default": {
        "BACKEND": "daytake.takes.storage.S3MediaStorage",
        "OPTIONS": {
            "bucket_name": env.str("S3_BUCKET"),
            "access_key": env.str("S3_ACCESS_KEY_ID"),
            "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
            "region_name": env.str("S3_REGION"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            # Legacy signatures do not cover an upload's length.
            "signature_version": "s3v4",
        },
    }
}
