"""Object keys: `takes/<user id>/<upload id>/<file name>`. No upload reuses a key."""

from dataclasses import dataclass
from uuid import UUID

from daytake.takes.models import Upload

ROOT_PREFIX = "takes/"


@dataclass(frozen=True)
class UploadKeys:
    prefix: str
    source: str
    reel: str
    cover: str


def get_user_prefix(user_id: UUID) -> str:
    return f"{ROOT_PREFIX}{user_id}/"


def get_upload_keys(upload: Upload) -> UploadKeys:
    prefix = f"{get_user_prefix(upload.take.user_id)}{upload.id}/"
    return UploadKeys(
        prefix=prefix,
        source=f"{prefix}source",
        reel=f"{prefix}reel.mp4",
        cover=f"{prefix}cover.jpg",
    )


def parse_upload_id(key: str) -> UUID | None:
    """Return the upload that `key` belongs to, or None if `key` has another layout."""
    try:
        _, _, upload_id, _ = key.split("/")
        return UUID(upload_id)
    except ValueError:
        return None
