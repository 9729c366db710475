"""The consent page and token routes of both login modes."""

from typing import Any
from urllib.parse import urlencode

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse, QueryDict
from django.shortcuts import redirect, render
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_GET, require_POST

from daytake.instagram.logins import get_redirect_uri
from daytake.instagram.oauth import find_channel_by_state
from dev.instagram_simulator import grants
from dev.instagram_simulator.responses import GraphError, graph_view
from dev.instagram_simulator.seeding import DEFAULT_HANDLE, get_or_create_account


@csrf_exempt
def handle_consent(request: HttpRequest, mode_parameter: str) -> HttpResponse:
    """`mode_parameter` is the query parameter that this login mode requires."""
    query = request.GET
    channel = find_channel_by_state(query.get("state", ""))
    is_valid = (
        query.get("client_id") == settings.INSTAGRAM_APP_ID
        and query.get("redirect_uri") == get_redirect_uri()
        and query.get("response_type") == "code"
        and query.get(mode_parameter)
    )
    if not is_valid or channel is None:
        return render(request, "instagram_simulator/invalid_request.html", status=400)
    if request.method != "POST":
        context = {"username": channel.handle or DEFAULT_HANDLE}
        return render(request, "instagram_simulator/consent.html", context)

    decision = request.POST.get("decision")
    if decision == "deny":
        result = {"error": "access_denied", "error_reason": "user_denied"}
    else:
        account = get_or_create_account(
            owner=channel.user,
            username=request.POST.get("username", "").strip(" @")[:30] or DEFAULT_HANDLE,
            is_professional=decision != "personal_account",
        )
        permissions = ["basic"] if decision == "missing_permissions" else grants.ALL_PERMISSIONS
        result = {"code": grants.issue_code(grants.create_grant(account, permissions))}
    return redirect(f"{get_redirect_uri()}?{urlencode({**result, 'state': query['state']})}")


@csrf_exempt
@require_POST
def exchange_instagram_code(request: HttpRequest) -> HttpResponse:
    try:
        grant = _redeem_code(request.POST)
    except GraphError as error:
        body = {"error_type": "OAuthException", "code": 400, "error_message": str(error)}
        return JsonResponse(body, status=400)
    token = {
        "access_token": grants.issue_token(grant, lifetime_seconds=grants.HOUR_SECONDS),
        "user_id": grant.account_id,
        "permissions": ",".join(f"instagram_business_{name}" for name in grant.permissions),
    }
    return JsonResponse({"data": [token]})


@require_GET
@graph_view
def exchange_unified_code(request: HttpRequest) -> dict[str, Any]:
    token = grants.issue_token(_redeem_code(request.GET), lifetime_seconds=None)
    return {"access_token": token, "token_type": "bearer"}


@require_GET
@graph_view
def exchange_short_lived_token(request: HttpRequest) -> dict[str, Any]:
    _, grant = grants.authenticate_request(request)
    if request.GET.get("client_secret") != settings.INSTAGRAM_APP_SECRET:
        raise GraphError(1, None, "Error validating client secret")
    return _issue_long_lived_token(grant)


@require_GET
@graph_view
def refresh_token(request: HttpRequest) -> dict[str, Any]:
    _, grant = grants.authenticate_request(request)
    if grant.age_seconds < 24 * grants.HOUR_SECONDS:
        raise GraphError(100, None, "The token must be at least 24 hours old")
    return _issue_long_lived_token(grant)


def _redeem_code(fields: QueryDict) -> grants.Grant:
    if (fields.get("client_id"), fields.get("client_secret"), fields.get("redirect_uri")) != (
        settings.INSTAGRAM_APP_ID,
        settings.INSTAGRAM_APP_SECRET,
        get_redirect_uri(),
    ):
        raise GraphError(100, None, "client_id, client_secret or redirect_uri does not match")
    return grants.redeem_code(fields.get("code", ""))


def _issue_long_lived_token(grant: grants.Grant) -> dict[str, Any]:
    return {
        "access_token": grants.issue_token(grant, lifetime_seconds=grants.LONG_LIFETIME_SECONDS),
        "token_type": "bearer",
        "expires_in": grants.LONG_LIFETIME_SECONDS,
    }
