import hmac
import json

from django.conf import settings
from django.test import Client
from django.utils.http import urlsafe_base64_encode


def send_callback(name, *, user_id, secret=None):
    body = {"algorithm": "HMAC-SHA256", "issued_at": 1800000000, "user_id": user_id}
    payload = urlsafe_base64_encode(json.dumps(body).encode())
    key = (secret or settings.INSTAGRAM_APP_SECRET).encode()
    signature = urlsafe_base64_encode(hmac.digest(key, payload.encode(), "sha256"))
    return Client(enforce_csrf_checks=True).post(
        f"/channels/instagram/{name}", {"signed_request": f"{signature}.{payload}"}
    )
