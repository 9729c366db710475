from django.db import models
from django.db.models import Q

from daytake.accounts.models import User
from daytake.common.models import BaseModel


class ChannelError(models.TextChoices):
    """Why a channel is in the error state. Each label is the message for the creator."""

    CANCELLED = "cancelled", "Instagram was closed before you finished. Connect again."
    ABANDONED = "abandoned", "Connecting took too long. Connect again."
    DENIED = "denied", "Daytake wasn’t given access. Connect again and choose Allow."
    MISSING_PERMISSIONS = (
        "missing_permissions",
        "Daytake needs permission to publish. Connect again and leave every permission on.",
    )
    PERSONAL_ACCOUNT = (
        "personal_account",
        "Instagram only lets apps post to Creator or Business accounts. "
        "Switch your account type in Instagram’s settings, then connect again.",
    )
    SEVERAL_ACCOUNTS = (
        "several_accounts",
        "You chose more than one Instagram account. Connect again and choose just one.",
    )
    UNAVAILABLE = "unavailable", "Instagram couldn’t finish connecting. Try again in a moment."
    REVOKED = "revoked", "Reconnect channel"


class Channel(BaseModel):
    class Platform(models.TextChoices):
        INSTAGRAM = "instagram"

    class State(models.TextChoices):
        DISCONNECTED = "disconnected"
        CONNECTING = "connecting"
        CONNECTED = "connected"
        ERROR = "error"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="channels")
    platform = models.CharField(max_length=16, choices=Platform.choices, default=Platform.INSTAGRAM)
    state = models.CharField(max_length=16, choices=State.choices, default=State.DISCONNECTED)
    error_code = models.CharField(max_length=32, choices=ChannelError.choices, blank=True)
    handle = models.CharField(max_length=64, blank=True)
    # Publishing uses account_id. Meta's callbacks may name either identifier.
    account_id = models.CharField(max_length=64, blank=True, db_index=True)
    app_scoped_id = models.CharField(max_length=64, blank=True, db_index=True)

    # The mode that issued the token, which stays usable if INSTAGRAM_LOGIN_MODE changes.
    login_mode = models.CharField(max_length=16, blank=True)
    encrypted_token = models.TextField(blank=True)
    token_expires_at = models.DateTimeField(null=True, blank=True, db_index=True)
    token_checked_at = models.DateTimeField(null=True, blank=True)

    # The pending OAuth attempt.
    oauth_state_hash = models.CharField(max_length=64, blank=True, db_index=True)
    oauth_return_url = models.CharField(max_length=200, blank=True)
    oauth_started_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "platform"], name="channel_one_per_platform"),
            models.CheckConstraint(
                condition=(Q(state="connected") & ~Q(encrypted_token=""))
                | (~Q(state="connected") & Q(encrypted_token="")),
                name="channel_has_token_iff_connected",
            ),
            models.CheckConstraint(
                condition=(Q(state="error") & ~Q(error_code=""))
                | (~Q(state="error") & Q(error_code="")),
                name="channel_has_error_code_iff_error",
            ),
        ]
        indexes = [
            models.Index(
                fields=["oauth_started_at"],
                condition=Q(state="connecting"),
                name="channel_connecting",
            )
        ]

    @property
    def is_connected(self) -> bool:
        return self.state == Channel.State.CONNECTED

    @property
    def last_error(self) -> str:
        return self.get_error_code_display()
