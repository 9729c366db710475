import shutil
import time
from collections.abc import Iterator
from pathlib import Path
from typing import Any, BinaryIO

from django.conf import settings
from django.core import signing
from django.core.files.storage import FileSystemStorage
from django.http import HttpRequest

from daytake.takes.storage import UploadTarget

SIGNATURE_SALT = "dev.media_storage"


class DiskMediaStorage(FileSystemStorage):
    """Stores objects on disk, behind signed URLs that expire as S3's do."""

    def create_upload_target(
        self, key: str, *, size_bytes: int, expires_in_seconds: int
    ) -> UploadTarget:
        return UploadTarget(url=_sign_url("PUT", key, expires_in_seconds, size_bytes=size_bytes))

    def get_download_url(self, key: str, *, expires_in_seconds: int) -> str:
        return _sign_url("GET", key, expires_in_seconds)

    def download_file(self, key: str, path: Path) -> None:
        shutil.copyfile(self.path(key), path)

    def upload_file(self, path: Path, key: str, *, content_type: str) -> None:
        with path.open("rb") as file:
            self.write_object(key, file)

    def write_object(self, key: str, stream: BinaryIO | HttpRequest) -> None:
        """Write `stream` so that, as in S3, the object appears only when it is complete."""
        path = Path(self.path(key))
        path.parent.mkdir(parents=True, exist_ok=True)
        partial_path = path.with_name(f"{path.name}.{time.monotonic_ns()}.partial")
        with partial_path.open("wb") as file:
            shutil.copyfileobj(stream, file)
        partial_path.replace(path)

    def list_keys(self, prefix: str) -> Iterator[str]:
        root = Path(self.location)
        paths = (root / prefix.rpartition("/")[0]).rglob("*")
        keys = (path.relative_to(root).as_posix() for path in paths if path.is_file())
        return (key for key in keys if key.startswith(prefix))


def _sign_url(method: str, key: str, expires_in_seconds: int, **claims: int) -> str:
    signature = signing.dumps(
        {"method": method, "key": key, "expires_at": time.time() + expires_in_seconds, **claims},
        salt=SIGNATURE_SALT,
    )
    return f"{settings.PUBLIC_URL}/dev/media/{key}?signature={signature}"


def verify_signature(signature: str, *, method: str, key: str) -> dict[str, Any] | None:
    """Return the claims of `signature` if it permits `method` on `key` now."""
    try:
        claims: dict[str, Any] = signing.loads(signature, salt=SIGNATURE_SALT)
    except signing.BadSignature:
        return None
    is_valid = (claims["method"], claims["key"]) == (method, key)
    return claims if is_valid and claims["expires_at"] > time.time() else None
