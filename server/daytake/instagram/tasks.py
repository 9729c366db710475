from celery import shared_task

from daytake.instagram import oauth, tokens


@shared_task
def expire_connection_attempts() -> None:
    oauth.expire_attempts()


@shared_task
def refresh_expiring_tokens() -> None:
    for channel_id in tokens.list_expiring_channel_ids():
        refresh_token.delay(str(channel_id))


@shared_task
def refresh_token(channel_id: str) -> None:
    tokens.refresh_token(channel_id=channel_id)


@shared_task
def check_token(channel_id: str) -> None:
    tokens.check_token(channel_id=channel_id)
