"""Periodic work around posts: token checks before them and missing links after them."""

from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from daytake.common.events import publish_change
from daytake.instagram.channels import create_graph_client
from daytake.instagram.models import Channel
from daytake.publishing.models import Post, Status
from daytake.publishing.steps import fetch_permalink

# A token is checked within a day of a post, and again within its last hour.
TOKEN_CHECK_HORIZONS = (timedelta(hours=24), timedelta(hours=1))
PERMALINK_HORIZON = timedelta(days=1)


def list_channel_ids_to_check() -> set[UUID]:
    now = timezone.now()
    channel_ids: set[UUID] = set()
    for horizon in TOKEN_CHECK_HORIZONS:
        posts = Post.objects.filter(
            status=Status.SCHEDULED,
            scheduled_at__range=(now, now + horizon),
            channel__token_checked_at__lt=now - horizon,
        )
        channel_ids.update(posts.values_list("channel_id", flat=True))
    return channel_ids


def fetch_missing_permalinks() -> None:
    posts = Post.objects.filter(
        status=Status.POSTED,
        permalink="",
        posted_at__gte=timezone.now() - PERMALINK_HORIZON,
        channel__state=Channel.State.CONNECTED,
    )
    for post in posts.exclude(external_id="").select_related("channel"):
        if permalink := fetch_permalink(create_graph_client(post.channel), post.external_id):
            Post.objects.filter(id=post.id).update(permalink=permalink)
            publish_change(user_id=post.user_id, resource="posts")
