from typing import Any

from django.dispatch import receiver

from daytake.accounts.models import User
from daytake.accounts.signals import account_deleting
from daytake.instagram.models import Channel
from daytake.instagram.signals import channel_data_deleting, channel_disconnected, channel_revoked
from daytake.publishing import lifecycle, services
from daytake.takes.models import Take
from daytake.takes.signals import media_changing, render_finished, take_deleting, upload_verified


@receiver(upload_verified)
def handle_upload_verified(take: Take, **_: Any) -> None:
    lifecycle.schedule_draft(take=take)


@receiver(render_finished)
def handle_render_finished(take: Take, **_: Any) -> None:
    lifecycle.fail_unrendered_post(take=take)


@receiver(media_changing)
def handle_media_changing(take: Take, **_: Any) -> None:
    lifecycle.validate_media_change(take=take)


@receiver(take_deleting)
def handle_take_deleting(take: Take, **_: Any) -> None:
    lifecycle.cancel_before_deletion(take=take)


@receiver(channel_disconnected)
def handle_channel_disconnected(channel: Channel, **_: Any) -> None:
    services.cancel_pending_posts(user_id=channel.user_id)


@receiver(channel_revoked)
def handle_channel_revoked(channel: Channel, **_: Any) -> None:
    lifecycle.fail_channel_posts(channel=channel)


@receiver(channel_data_deleting)
def handle_channel_data_deleting(channel: Channel, **_: Any) -> None:
    lifecycle.delete_instagram_data(channel=channel)


@receiver(account_deleting)
def handle_account_deleting(user: User, **_: Any) -> None:
    lifecycle.stop_account_posts(user_id=user.id)
