from django.dispatch import Signal

# Sent with `user`, inside the deletion's transaction and before any row is deleted, so that apps
# can remove what the database cascade does not reach.
account_deleting = Signal()
