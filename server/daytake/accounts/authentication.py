from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from daytake.accounts.models import DeviceSession, User
from daytake.accounts.sessions import find_session


class DeviceTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceSession]:
        session = find_session(token=key)
        if session is None:
            raise AuthenticationFailed("Sign in again to continue.")
        return session.user, session


def get_user(request: Request) -> User:
    """Return the user of a request that passed `IsAuthenticated`."""
    assert isinstance(request.user, User)
    return request.user


def get_session(request: Request) -> DeviceSession:
    """Return the session of a request that passed `IsAuthenticated`."""
    assert isinstance(request.auth, DeviceSession)
    return request.auth
