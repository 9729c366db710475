"""Comments on the creator's own media, in which the coach finds the audience's questions."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from daytake.common.database import release_connection
from daytake.instagram.channels import create_graph_client, revoke_channel
from daytake.instagram.errors import ErrorKind, InstagramError
from daytake.instagram.models import Channel

__all__ = ["Comment", "InstagramError", "fetch_recent_comments"]

MEDIA_COUNT = 5
# A feed refresh waits for the comments. Together these limit that wait to 8 s.
LAST_REQUEST_START = timedelta(seconds=4)
REQUEST_TIMEOUT_SECONDS = 4


@dataclass(frozen=True)
class Comment:
    id: str
    text: str
    created_at: datetime
    media_id: str
    # 0 is the creator's newest media.
    media_index: int
    is_reel: bool


def fetch_recent_comments(*, user_id: UUID) -> list[Comment]:
    """Return other people's newest comments on the newest media, or raise `InstagramError`."""
    channel = Channel.objects.filter(user_id=user_id, state=Channel.State.CONNECTED).first()
    if channel is None:
        return []
    try:
        return _fetch_comments(channel)
    except InstagramError as error:
        # A channel that lacks only the comments permission can still publish.
        if error.kind == ErrorKind.TOKEN_INVALID:
            revoke_channel(channel)
        raise


def _fetch_comments(channel: Channel) -> list[Comment]:
    client = replace(create_graph_client(channel), read_timeout_seconds=REQUEST_TIMEOUT_SECONDS)
    release_connection()
    deadline = timezone.now() + LAST_REQUEST_START
    return [
        Comment(
            id=comment.id,
            text=comment.text,
            created_at=comment.timestamp,
            media_id=media.id,
            media_index=media_index,
            is_reel=media.is_reel,
        )
        for media_index, media in enumerate(client.fetch_newest_media(limit=MEDIA_COUNT))
        if media.comments_count and timezone.now() < deadline
        for comment in client.fetch_comments(media.id)
        if comment.text and comment.username != channel.handle
    ]
