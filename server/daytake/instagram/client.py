"""The Graph API calls for one Instagram account. They are the same in both login modes."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, Literal

from django.conf import settings

from daytake.instagram.transport import Payload, PayloadT, send_request

MEDIA_FIELDS = "id,caption,media_product_type,timestamp,permalink,comments_count"
PAGE_SIZE = 50


class Identifier(Payload):
    id: str


class Container(Payload):
    status_code: Literal["IN_PROGRESS", "FINISHED", "PUBLISHED", "ERROR", "EXPIRED"]
    status: str = ""


class Media(Payload):
    id: str
    timestamp: datetime
    caption: str = ""
    media_product_type: str = "REELS"
    permalink: str = ""
    comments_count: int = 0

    @property
    def is_reel(self) -> bool:
        return self.media_product_type == "REELS"


class MediaComment(Payload):
    id: str
    timestamp: datetime
    text: str = ""
    username: str = ""


class MediaPage(Payload):
    data: list[Media]


class CommentPage(Payload):
    data: list[MediaComment]


@dataclass(frozen=True)
class GraphClient:
    graph_url: str
    account_id: str
    token: str = field(repr=False)
    # For each read. None means INSTAGRAM_TIMEOUT_SECONDS.
    read_timeout_seconds: float | None = None

    def create_container(self, *, video_url: str, caption: str, cover_time_ms: int) -> str:
        form = {
            "media_type": "REELS",
            "video_url": video_url,
            "caption": caption,
            "share_to_feed": "true",
            "thumb_offset": cover_time_ms,
        }
        return self._post(f"{self.account_id}/media", form).id

    def fetch_container(self, container_id: str) -> Container:
        return self._get(container_id, Container, fields="status_code,status")

    def publish_container(self, container_id: str) -> str:
        """Return the identifier of the new media. It may be published even if this raises."""
        return self._post(f"{self.account_id}/media_publish", {"creation_id": container_id}).id

    def fetch_media(self, media_id: str) -> Media:
        return self._get(media_id, Media, fields=MEDIA_FIELDS)

    def fetch_newest_media(self, *, limit: int) -> list[Media]:
        path = f"{self.account_id}/media"
        return self._get(path, MediaPage, fields=MEDIA_FIELDS, limit=limit).data

    def fetch_media_between(self, *, since: datetime, until: datetime) -> list[Media]:
        return self._get(
            f"{self.account_id}/media",
            MediaPage,
            fields=MEDIA_FIELDS,
            since=int(since.timestamp()),
            until=int(until.timestamp()),
            limit=PAGE_SIZE,
        ).data

    def fetch_comments(self, media_id: str) -> list[MediaComment]:
        fields = "id,text,timestamp,username"
        return self._get(f"{media_id}/comments", CommentPage, fields=fields, limit=PAGE_SIZE).data

    def check_publishing_access(self) -> None:
        """Raise unless the token may publish. Reading the quota needs the same permission."""
        self._get(f"{self.account_id}/content_publishing_limit", Payload, fields="quota_usage")

    def _get(self, path: str, response_type: type[PayloadT], **params: Any) -> PayloadT:
        url = build_graph_url(self.graph_url, path)
        return send_request(
            "GET",
            url,
            response_type=response_type,
            token=self.token,
            params=params,
            timeout_seconds=self.read_timeout_seconds,
        )

    def _post(self, path: str, form: dict[str, Any]) -> Identifier:
        url = build_graph_url(self.graph_url, path)
        return send_request("POST", url, response_type=Identifier, token=self.token, form=form)


def build_graph_url(graph_url: str, path: str) -> str:
    return f"{graph_url}/{settings.INSTAGRAM_API_VERSION}/{path}"
