import hashlib
import secrets

from daytake.accounts.models import DeviceSession, User
from daytake.common.events import publish_sign_out


def create_session(*, user: User) -> str:
    """Return the bearer token of a new session."""
    token = secrets.token_urlsafe(32)
    DeviceSession.objects.create(user=user, token_hash=_hash_token(token))
    return token


def find_session(*, token: str) -> DeviceSession | None:
    sessions = DeviceSession.objects.select_related("user")
    return sessions.filter(token_hash=_hash_token(token)).first()


def revoke_session(*, session: DeviceSession) -> None:
    DeviceSession.objects.filter(id=session.id).delete()
    publish_sign_out(user_id=session.user_id, session_id=session.id)


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
