"""AWS Signature Version 4 for download URLs.

A Queue page signs 20 cover URLs, and with boto3 that takes longer than the page's queries.
"""

import hashlib
import hmac
from dataclasses import dataclass, field
from functools import lru_cache
from urllib.parse import quote, urlsplit

from django.utils import timezone

ALGORITHM = "AWS4-HMAC-SHA256"


@dataclass(frozen=True)
class DownloadSigner:
    # Ends with a slash.
    bucket_url: str
    region_name: str
    access_key: str
    secret_key: str = field(repr=False)

    def sign_url(self, key: str, *, expires_in_seconds: int) -> str:
        timestamp = f"{timezone.now():%Y%m%dT%H%M%SZ}"
        scope = f"{timestamp[:8]}/{self.region_name}/s3/aws4_request"
        credential = quote(f"{self.access_key}/{scope}", safe="")
        query = (
            f"X-Amz-Algorithm={ALGORITHM}&X-Amz-Credential={credential}&X-Amz-Date={timestamp}"
            f"&X-Amz-Expires={expires_in_seconds}&X-Amz-SignedHeaders=host"
        )
        bucket = urlsplit(self.bucket_url)
        # Clients leave a default port out of the Host header.
        host = bucket.netloc.removesuffix(":443" if bucket.scheme == "https" else ":80")
        path = bucket.path + quote(key)
        request = f"GET\n{path}\n{query}\nhost:{host}\n\nhost\nUNSIGNED-PAYLOAD"
        request_hash = hashlib.sha256(request.encode()).hexdigest()
        message = f"{ALGORITHM}\n{timestamp}\n{scope}\n{request_hash}"
        signature = hmac.digest(_derive_key(self.secret_key, scope), message.encode(), "sha256")
        return f"{bucket.scheme}://{bucket.netloc}{path}?{query}&X-Amz-Signature={signature.hex()}"


@lru_cache(maxsize=1)
def _derive_key(secret_key: str, scope: str) -> bytes:
    signing_key = f"AWS4{secret_key}".encode()
    for part in scope.split("/"):
        signing_key = hmac.digest(signing_key, part.encode(), "sha256")
    return signing_key
