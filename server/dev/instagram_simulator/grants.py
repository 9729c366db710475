"""Authorization codes and access tokens, both of which are signed grants."""

import secrets
import time
from dataclasses import asdict, dataclass, field, replace

from django.core import signing
from django.core.cache import cache
from django.http import HttpRequest

from dev.instagram_simulator.models import Account
from dev.instagram_simulator.responses import GraphError

HOUR_SECONDS = 60 * 60
LONG_LIFETIME_SECONDS = 60 * 24 * HOUR_SECONDS
ALL_PERMISSIONS = ["basic", "content_publish", "manage_comments"]


@dataclass(frozen=True)
class Grant:
    account_id: str
    token_generation: int
    permissions: list[str]
    lifetime_seconds: int | None = None
    issued_at: float = field(default_factory=lambda: time.time())
    nonce: str = field(default_factory=lambda: secrets.token_hex(4))

    @property
    def age_seconds(self) -> float:
        return time.time() - self.issued_at


def create_grant(account: Account, permissions: list[str] = ALL_PERMISSIONS) -> Grant:
    return Grant(account.id, account.token_generation, permissions)


def issue_code(grant: Grant) -> str:
    return signing.dumps(asdict(grant), salt="instagram.code")


def redeem_code(code: str) -> Grant:
    try:
        grant = Grant(**signing.loads(code, salt="instagram.code", max_age=HOUR_SECONDS))
    except signing.BadSignature:
        raise GraphError(100, None, "Invalid authorization code") from None
    if not cache.add(f"instagram-code:{grant.account_id}:{grant.nonce}", True, HOUR_SECONDS):
        raise GraphError(100, 36009, "This authorization code has been used")
    return grant


def issue_token(grant: Grant, *, lifetime_seconds: int | None) -> str:
    grant = replace(grant, lifetime_seconds=lifetime_seconds, issued_at=time.time())
    return signing.dumps(asdict(grant), salt="instagram.token")


def authenticate_request(
    request: HttpRequest, *, permission: str = "basic"
) -> tuple[Account, Grant]:
    header = request.headers.get("Authorization", "")
    token = request.GET.get("access_token") or header.removeprefix("Bearer ")
    try:
        grant = Grant(**signing.loads(token, salt="instagram.token"))
        account = Account.objects.get(id=grant.account_id)
    except (signing.BadSignature, Account.DoesNotExist):
        raise GraphError(190, 467, "Invalid OAuth access token") from None
    if grant.token_generation != account.token_generation:
        raise GraphError(190, 460, "The session has been invalidated")
    if grant.lifetime_seconds and grant.age_seconds > grant.lifetime_seconds:
        raise GraphError(190, 463, "Session has expired")
    require_permission(grant, permission)
    return account, grant


def require_permission(grant: Grant, permission: str) -> None:
    if permission not in grant.permissions:
        raise GraphError(10, None, "Application does not have permission for this action")


def revoke_tokens(account: Account) -> None:
    account.token_generation += 1
    account.save(update_fields=["token_generation"])
