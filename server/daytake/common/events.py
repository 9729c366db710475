"""Live updates: hints that tell a user's devices which resource to fetch again."""

from typing import Any, Literal
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

Resource = Literal[
    "channels", "deletedTakes", "entitlement", "posts", "prompts", "takes", "transcripts"
]


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_change(*, user_id: UUID, resource: Resource) -> None:
    _send_after_commit(user_id, {"type": "resource.changed", "resource": resource})


def publish_sign_out(*, user_id: UUID, session_id: UUID | None) -> None:
    """Close the socket of `session_id`, or every socket of the user if it is None."""
    _send_after_commit(user_id, {"type": "session.ended", "session_id": str(session_id or "")})


def _send_after_commit(user_id: UUID, message: dict[str, Any]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None

    def send_message() -> None:
        async_to_sync(channel_layer.group_send)(get_user_group_name(user_id), message)

    # robust: a lost hint must not fail a committed write. The app refetches when it reconnects.
    transaction.on_commit(send_message, robust=True)
