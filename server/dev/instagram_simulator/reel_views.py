"""Pages on which a developer watches the published Reels."""

from typing import Any

from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render

from dev.instagram_simulator.models import Reel
from dev.media_storage.storage import DiskMediaStorage

PAGE_SIZE = 24


def show_reels(request: HttpRequest) -> HttpResponse:
    reels = [describe_reel(reel) for reel in list_playable_reels()[:PAGE_SIZE]]
    return render(request, "instagram_simulator/reels.html", {"reels": reels})


def show_reel(request: HttpRequest, reel_id: str) -> HttpResponse:
    context = {"reels": [describe_reel(get_object_or_404(Reel, id=reel_id))], "is_single": True}
    return render(request, "instagram_simulator/reels.html", context)


def list_playable_reels() -> QuerySet[Reel]:
    return Reel.objects.exclude(video_key="").select_related("account").order_by("-timestamp")


def describe_reel(reel: Reel) -> dict[str, Any]:
    video_url = DiskMediaStorage().get_download_url(reel.video_key, expires_in_seconds=60 * 60)
    return {
        "id": reel.id,
        "username": reel.account.username,
        "caption": reel.caption,
        "timestamp": reel.timestamp,
        "permalink": reel.permalink,
        "video_url": video_url if reel.video_key else None,
        "thumb_offset": reel.thumb_offset,
        "cover_seconds": reel.thumb_offset / 1000,
    }
