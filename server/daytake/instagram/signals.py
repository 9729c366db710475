"""Notifications to the apps above this one. Each is sent with `channel`, inside a transaction
that holds the channel's row lock."""

from django.dispatch import Signal

# The creator disconnected the channel.
channel_disconnected = Signal()
# Meta no longer accepts the channel's token.
channel_revoked = Signal()
# The creator asked Meta to have everything that came from their Instagram account deleted.
channel_data_deleting = Signal()
