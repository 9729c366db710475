"""The Graph API's routes for accounts, containers, media and comments."""

from datetime import UTC, datetime, timedelta
from typing import Any

from django.http import HttpRequest
from django.utils import timezone
from django.views.decorators.http import require_GET, require_POST

from daytake.profiles.models import Topic
from dev.coach_simulator.comments import generate_comment_texts
from dev.instagram_simulator import containers
from dev.instagram_simulator.grants import authenticate_request
from dev.instagram_simulator.models import Account, Outcome, Reel
from dev.instagram_simulator.responses import GraphError, graph_view

Body = dict[str, Any]

COMMENT_COUNT = 15


@require_GET
@graph_view
def get_profile(request: HttpRequest) -> Body:
    account, _ = authenticate_request(request)
    profile = {
        "id": account.app_scoped_id,
        "user_id": account.id,
        "username": account.username,
        "account_type": "MEDIA_CREATOR" if account.is_professional else "PERSONAL",
    }
    return _select_fields(request, profile)


@require_GET
@graph_view
def list_assigned_accounts(request: HttpRequest) -> Body:
    account, _ = authenticate_request(request)
    assigned = [{"id": account.id, "username": account.username}] if account.is_professional else []
    return {"data": assigned}


@require_GET
@graph_view
def get_publishing_limit(request: HttpRequest, account_id: str) -> Body:
    account = _authorize_account(request, account_id, permission="content_publish")
    config = {"quota_total": containers.DAILY_REEL_QUOTA, "quota_duration": 86400}
    return {"data": [{"quota_usage": containers.count_recent_reels(account), "config": config}]}


@graph_view
def handle_media(request: HttpRequest, account_id: str) -> Body:
    if request.method == "POST":
        return _create_container(request, account_id)
    return _list_media(request, account_id)


@require_POST
@graph_view
def publish_media(request: HttpRequest, account_id: str) -> Body:
    account = _authorize_account(request, account_id, permission="content_publish")
    container = account.containers.filter(id=request.POST.get("creation_id")).first()
    if container is None:
        raise GraphError(24, 2207008, "The media builder does not exist or has expired")
    body = {"id": containers.publish_container(container).id}
    if container.outcome == Outcome.CAPTION_DROPPED:
        body["config_issue"] = "CAPTION_NOT_ATTACHED"
    return body


@require_GET
@graph_view
def get_object(request: HttpRequest, object_id: str) -> Body:
    account, _ = authenticate_request(request)
    container = account.containers.filter(id=object_id).first()
    if container is None:
        return _serialize_reel(request, _get_reel(account, object_id))
    status_code = containers.get_status_code(container)
    status = (
        f"Error: Media upload has failed with error code {container.error_subcode}"
        if container.error_subcode
        else status_code.title()
    )
    return _select_fields(
        request, {"id": container.id, "status_code": status_code, "status": status}
    )


@require_GET
@graph_view
def list_comments(request: HttpRequest, media_id: str) -> Body:
    account, _ = authenticate_request(request, permission="manage_comments")
    reel = _get_reel(account, media_id)
    topics = Topic.objects.filter(profile__user_id=account.owner_id).order_by("label")
    texts = generate_comment_texts(topic_labels=[topic.label for topic in topics], seed=reel.id)
    authors_and_texts = [
        (account.username, "What should I cover next?"),
        *((f"follower_{index}", text) for index, text in enumerate(texts)),
    ]
    # Comments stay recent however old the development database is.
    current_hour = timezone.now().replace(minute=0, second=0, microsecond=0)
    comments = [
        {
            "id": f"{reel.id}{index:02}",
            "text": text,
            "username": username,
            "timestamp": _format_time(max(current_hour - timedelta(hours=index), reel.timestamp)),
        }
        for index, (username, text) in enumerate(authors_and_texts)
    ]
    return {"data": [_select_fields(request, comment) for comment in comments]}


def _create_container(request: HttpRequest, account_id: str) -> Body:
    account = _authorize_account(request, account_id, permission="content_publish")
    form = request.POST
    if form.get("media_type") != "REELS" or not form.get("video_url"):
        raise GraphError(100, None, "media_type must be REELS, and video_url is required")
    container = containers.create_container(
        account,
        video_url=form.get("video_url", ""),
        caption=form.get("caption", ""),
        thumb_offset=int(form.get("thumb_offset", 0)),
    )
    return {"id": container.id}


def _list_media(request: HttpRequest, account_id: str) -> Body:
    account = _authorize_account(request, account_id, permission="basic")
    reels = account.reels.filter(listed_at__lte=timezone.now()).order_by("-timestamp")
    if since := request.GET.get("since"):
        reels = reels.filter(timestamp__gte=datetime.fromtimestamp(int(since), UTC))
    if until := request.GET.get("until"):
        reels = reels.filter(timestamp__lte=datetime.fromtimestamp(int(until), UTC))
    limit = int(request.GET.get("limit", 25))
    return {"data": [_serialize_reel(request, reel) for reel in reels[:limit]]}


def _authorize_account(request: HttpRequest, account_id: str, *, permission: str) -> Account:
    account, _ = authenticate_request(request, permission=permission)
    if account.id != account_id:
        raise _create_not_found_error()
    return account


def _get_reel(account: Account, media_id: str) -> Reel:
    reel = account.reels.filter(id=media_id).first()
    if reel is None:
        raise _create_not_found_error()
    return reel


def _serialize_reel(request: HttpRequest, reel: Reel) -> Body:
    media = {
        "id": reel.id,
        "media_type": "VIDEO",
        "media_product_type": "REELS",
        "timestamp": _format_time(reel.timestamp),
        "permalink": reel.permalink,
        "comments_count": COMMENT_COUNT,
    }
    if reel.caption:
        media["caption"] = reel.caption
    return _select_fields(request, media)


def _select_fields(request: HttpRequest, body: Body) -> Body:
    names = {"id", *request.GET.get("fields", "").split(",")}
    return {name: value for name, value in body.items() if name in names}


def _format_time(time: datetime) -> str:
    return time.strftime("%Y-%m-%dT%H:%M:%S%z")


def _create_not_found_error() -> GraphError:
    return GraphError(100, 33, "The object does not exist or cannot be loaded")
