from typing import Any

from django.dispatch import receiver

from daytake.coach.generation import delete_comment_prompts
from daytake.instagram.models import Channel
from daytake.instagram.signals import channel_data_deleting


@receiver(channel_data_deleting)
def handle_channel_data_deleting(channel: Channel, **_: Any) -> None:
    delete_comment_prompts(user_id=channel.user_id)
