"""An inbox in the cache that keeps the last email of each address."""

from collections.abc import Sequence
from typing import TypedDict

from django.core.cache import cache
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

RETENTION_SECONDS = 60 * 60
ANY_RECIPIENT = "*"


class StoredEmail(TypedDict):
    to: str
    subject: str
    text: str


class InboxEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            recipient = message.to[0]
            email = StoredEmail(to=recipient, subject=str(message.subject), text=str(message.body))
            keys = (_get_cache_key(recipient), _get_cache_key(ANY_RECIPIENT))
            cache.set_many(dict.fromkeys(keys, email), RETENTION_SECONDS)
            print(f"Email to {recipient}: {message.subject}", flush=True)
        return len(email_messages)


def find_last_email(*, recipient: str = ANY_RECIPIENT) -> StoredEmail | None:
    email: StoredEmail | None = cache.get(_get_cache_key(recipient))
    return email


def _get_cache_key(recipient: str) -> str:
    return f"inbox:{recipient.lower()}"
