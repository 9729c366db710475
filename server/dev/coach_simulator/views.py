import json

from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import conditional_page

from daytake.coach.slow_burns.topic_phrase import create_topic_phrase
from dev.coach_simulator.feeds import SITES, create_feed
from dev.coach_simulator.model import create_completion


@csrf_exempt
async def complete_chat(request: HttpRequest, outcome: str) -> JsonResponse:
    return JsonResponse(await create_completion(json.loads(request.body), outcome))


@conditional_page
def search_site(request: HttpRequest, site_name: str) -> HttpResponse:
    if site_name not in SITES:
        raise Http404
    query = request.GET.get("q", "")
    feed = create_feed(site_name, create_topic_phrase(query, niche=query), timezone.now())
    return HttpResponse(feed.writeString("utf-8"), content_type="application/xml")
