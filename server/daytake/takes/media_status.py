from daytake.common.events import publish_change
from daytake.takes.models import Take


def set_media_status(take: Take, status: Take.MediaStatus, *, error: str = "") -> None:
    """Save `take`, whose row the caller has locked, and notify the owner's devices."""
    take.media_status = status
    take.media_error = error
    take.save(
        update_fields=[
            "media_status",
            "media_error",
            "rendered_key",
            "cover_key",
            "rendered_cover_time_ms",
        ]
    )
    publish_change(user_id=take.user_id, resource="takes")
