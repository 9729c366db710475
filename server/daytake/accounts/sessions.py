import hashlib
import secrets

from daytake.accounts.models import DeviceSession, User


def create_session(*, user: User) -> str:
    """Return the bearer token of a new session."""
    token = secrets.token_urlsafe(32)
    DeviceSession.objects.create(user=user, token_hash=_hash_token(token))
    return token


def find_session(*, token: str) -> DeviceSession | None:
    sessions = DeviceSession.objects.select_related("user")
    return sessions.filter(token_hash=_hash_token(token)).first()


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
