"""Meta's two login modes behind one protocol."""

from dataclasses import dataclass
from typing import Any, Protocol
from urllib.parse import urlencode

from django.conf import settings
from pydantic import Field, model_validator

from daytake.instagram.client import Identifier, build_graph_url
from daytake.instagram.models import ChannelError
from daytake.instagram.transport import Payload, send_request

SCOPES = (
    "instagram_business_basic",
    "instagram_business_content_publish",
    "instagram_business_manage_comments",
)
PROFESSIONAL_ACCOUNT_TYPES = ("BUSINESS", "MEDIA_CREATOR")


class Token(Payload):
    access_token: str = Field(repr=False)
    expires_in: int | None = None


@dataclass(frozen=True)
class Account:
    id: str
    app_scoped_id: str
    handle: str


class LoginRefusedError(Exception):
    def __init__(self, reason: ChannelError) -> None:
        super().__init__(f"Login refused: reason={reason}")
        self.reason = reason


class Login(Protocol):
    def get_graph_url(self) -> str: ...

    def build_authorization_url(self, *, state: str) -> str: ...

    def exchange_code(self, code: str) -> Token:
        """Return a long-lived token."""

    def fetch_account(self, token: str) -> Account:
        """Return the account to publish to, or raise `LoginRefusedError`."""

    def refresh_token(self, token: str) -> Token | None:
        """Return a token that expires later, or None if this mode cannot refresh."""


def get_login(mode: str) -> Login:
    return InstagramLogin() if mode == "instagram" else UnifiedLogin()


def get_redirect_uri() -> str:
    return f"{settings.PUBLIC_URL}/channels/instagram/callback"


class ShortLivedToken(Token):
    @model_validator(mode="before")
    @classmethod
    def unwrap_data(cls, body: Any) -> Any:
        """Meta documents `{data: [token]}` and has also been seen to send the bare token."""
        match body:
            case {"data": [token]}:
                return token
        return body


class InstagramProfile(Payload):
    id: str
    user_id: str
    username: str
    account_type: str


class InstagramLogin:
    def get_graph_url(self) -> str:
        return settings.INSTAGRAM_LOGIN_GRAPH_URL

    def build_authorization_url(self, *, state: str) -> str:
        query = _build_authorization_query(state, scope=",".join(SCOPES), force_reauth="true")
        return f"{settings.INSTAGRAM_LOGIN_AUTHORIZE_URL}?{query}"

    def exchange_code(self, code: str) -> Token:
        short_lived = send_request(
            "POST",
            settings.INSTAGRAM_LOGIN_TOKEN_URL,
            response_type=ShortLivedToken,
            form={**_build_exchange_fields(code), "grant_type": "authorization_code"},
        )
        params = {
            "grant_type": "ig_exchange_token",
            "client_secret": settings.INSTAGRAM_APP_SECRET,
            "access_token": short_lived.access_token,
        }
        url = f"{self.get_graph_url()}/access_token"
        return send_request("GET", url, response_type=Token, params=params)

    def fetch_account(self, token: str) -> Account:
        profile = send_request(
            "GET",
            build_graph_url(self.get_graph_url(), "me"),
            response_type=InstagramProfile,
            token=token,
            params={"fields": "id,user_id,username,account_type"},
        )
        if profile.account_type.upper() not in PROFESSIONAL_ACCOUNT_TYPES:
            raise LoginRefusedError(ChannelError.PERSONAL_ACCOUNT)
        return Account(id=profile.user_id, app_scoped_id=profile.id, handle=profile.username)

    def refresh_token(self, token: str) -> Token | None:
        url = f"{self.get_graph_url()}/refresh_access_token"
        params = {"grant_type": "ig_refresh_token", "access_token": token}
        return send_request("GET", url, response_type=Token, params=params)


class AssignedAccount(Payload):
    id: str
    username: str


class AssignedAccounts(Payload):
    data: list[AssignedAccount]


class UnifiedLogin:
    def get_graph_url(self) -> str:
        return settings.UNIFIED_LOGIN_GRAPH_URL

    def build_authorization_url(self, *, state: str) -> str:
        query = _build_authorization_query(state, config_id=settings.INSTAGRAM_CONFIG_ID)
        return f"{settings.UNIFIED_LOGIN_AUTHORIZE_URL}?{query}"

    def exchange_code(self, code: str) -> Token:
        url = build_graph_url(self.get_graph_url(), "oauth/access_token")
        return send_request("GET", url, response_type=Token, params=_build_exchange_fields(code))

    def fetch_account(self, token: str) -> Account:
        me_url = build_graph_url(self.get_graph_url(), "me")
        accounts = send_request(
            "GET",
            f"{me_url}/assigned_instagram_accounts",
            response_type=AssignedAccounts,
            token=token,
            params={"fields": "id,username"},
        ).data
        # Only professional accounts can be assigned.
        if not accounts:
            raise LoginRefusedError(ChannelError.PERSONAL_ACCOUNT)
        if len(accounts) > 1:
            raise LoginRefusedError(ChannelError.SEVERAL_ACCOUNTS)
        me = send_request("GET", me_url, response_type=Identifier, token=token)
        return Account(id=accounts[0].id, app_scoped_id=me.id, handle=accounts[0].username)

    def refresh_token(self, token: str) -> Token | None:
        return None


def _build_authorization_query(state: str, **mode_fields: str) -> str:
    return urlencode(
        {
            "client_id": settings.INSTAGRAM_APP_ID,
            "redirect_uri": get_redirect_uri(),
            "response_type": "code",
            "state": state,
            **mode_fields,
        }
    )


def _build_exchange_fields(code: str) -> dict[str, str]:
    return {
        "client_id": settings.INSTAGRAM_APP_ID,
        "client_secret": settings.INSTAGRAM_APP_SECRET,
        "redirect_uri": get_redirect_uri(),
        "code": code.removesuffix("#_"),
    }
