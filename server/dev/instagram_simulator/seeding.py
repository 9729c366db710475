from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from daytake.accounts.models import User
from daytake.instagram import channels, logins
from daytake.instagram.models import Channel
from dev.instagram_simulator import grants
from dev.instagram_simulator.models import Account, Reel

DEFAULT_HANDLE = "moneywithmara"
INITIAL_CAPTIONS = ("Ask me anything in the comments", "Three things I wish I had known sooner")


def get_or_create_account(*, owner: User, username: str, is_professional: bool = True) -> Account:
    account, created = Account.objects.get_or_create(
        owner=owner, username=username, is_professional=is_professional
    )
    if created:
        Reel.objects.bulk_create(
            Reel(account=account, caption=caption, timestamp=timezone.now() - timedelta(days=days))
            for days, caption in enumerate(INITIAL_CAPTIONS, start=2)
        )
    return account


@transaction.atomic
def seed_channel(*, user: User, handle: str = DEFAULT_HANDLE) -> Channel:
    """Connect the user's channel to a simulated account, as if OAuth had succeeded."""
    account = get_or_create_account(owner=user, username=handle)
    login_mode = settings.INSTAGRAM_LOGIN_MODE
    lifetime_seconds = grants.LONG_LIFETIME_SECONDS if login_mode == "instagram" else None
    token = grants.issue_token(grants.create_grant(account), lifetime_seconds=lifetime_seconds)
    channel = channels.lock_user_channel(user_id=user.id)
    channels.mark_connected(
        channel,
        login_mode=login_mode,
        account=logins.Account(id=account.id, app_scoped_id=account.app_scoped_id, handle=handle),
        token=logins.Token(access_token=token, expires_in=lifetime_seconds),
    )
    return channel
