import json

from django.http import HttpRequest, JsonResponse
from django.views.decorators.csrf import csrf_exempt

from dev.coach_simulator.model import create_completion


@csrf_exempt
async def complete_chat(request: HttpRequest, outcome: str) -> JsonResponse:
    return JsonResponse(await create_completion(json.loads(request.body), outcome))
