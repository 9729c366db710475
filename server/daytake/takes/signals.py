"""Notifications to the apps above this one. Each is sent with `take`, inside a transaction that
holds the take's row lock. A receiver refuses the change by raising `ApplicationError`."""

from django.dispatch import Signal

# The uploaded object passed verification, and `media_status` is now "rendering".
upload_verified = Signal()
# `media_status` changed from "rendering" to "rendered" or "failed".
render_finished = Signal()
# The take's media is about to be replaced or removed.
media_changing = Signal()
# The take is about to be deleted.
take_deleting = Signal()
