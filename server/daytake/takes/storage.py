from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path
from typing import Protocol, cast
from urllib.parse import quote

from botocore.auth import S3SigV4QueryAuth
from botocore.awsrequest import AWSRequest
from botocore.credentials import Credentials
from django.core.files.storage import default_storage
from storages.backends.s3 import S3Storage

UPLOAD_CONTENT_TYPE = "application/octet-stream"


@dataclass(frozen=True)
class UploadTarget:
    """Where the app sends the file's bytes with PUT."""

    url: str
    content_type: str = UPLOAD_CONTENT_TYPE


class MediaStorage(Protocol):
    """What the default storage backend provides for video files."""

    def create_upload_target(
        self, key: str, *, size_bytes: int, expires_in_seconds: int
    ) -> UploadTarget: ...

    def get_download_url(self, key: str, *, expires_in_seconds: int) -> str: ...

    def download_file(self, key: str, path: Path) -> None: ...

    def upload_file(self, path: Path, key: str, *, content_type: str) -> None: ...

    def list_keys(self, prefix: str) -> Iterator[str]: ...

    def size(self, name: str) -> int:
        """Return the object's size in bytes, or raise `FileNotFoundError`."""

    def delete(self, name: str) -> None: ...


def get_media_storage() -> MediaStorage:
    return cast(MediaStorage, default_storage)


class S3MediaStorage(S3Storage):  # type: ignore[misc]
    """Uses the shared client of `bucket`, never `connection`, which is built for each thread.

    Under ASGI each request has a new thread, and building a client takes over 100 ms.
    """

    def create_upload_target(
        self, key: str, *, size_bytes: int, expires_in_seconds: int
    ) -> UploadTarget:
        url = self.bucket.meta.client.generate_presigned_url(
            "put_object",
            Params={
                "Bucket": self.bucket_name,
                "Key": key,
                "ContentLength": size_bytes,
                "ContentType": UPLOAD_CONTENT_TYPE,
            },
            ExpiresIn=expires_in_seconds,
        )
        return UploadTarget(url=url)

    def get_download_url(self, key: str, *, expires_in_seconds: int) -> str:
        """Takes a third of the time of `generate_presigned_url`, and a Queue page signs 15."""
        request = AWSRequest("GET", self._bucket_url + quote(key))
        credentials = Credentials(self.access_key, self.secret_key)
        S3SigV4QueryAuth(credentials, "s3", self.region_name, expires_in_seconds).add_auth(request)
        return str(request.url)

    def download_file(self, key: str, path: Path) -> None:
        self.bucket.download_file(key, str(path))

    def upload_file(self, path: Path, key: str, *, content_type: str) -> None:
        self.bucket.upload_file(str(path), key, ExtraArgs={"ContentType": content_type})

    def list_keys(self, prefix: str) -> Iterator[str]:
        return (summary.key for summary in self.bucket.objects.filter(Prefix=prefix))

    @cached_property
    def _bucket_url(self) -> str:
        # boto3 selects the bucket's host and addressing style.
        url: str = self.bucket.meta.client.generate_presigned_url(
            "get_object", Params={"Bucket": self.bucket_name, "Key": "key"}
        )
        return url.partition("?")[0].removesuffix("key")
