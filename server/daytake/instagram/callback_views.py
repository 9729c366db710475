"""Routes that Meta and the creator's browser call. They use Meta's formats, not the API's."""

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_GET, require_POST

from daytake.instagram import callbacks, oauth


@require_GET
@never_cache
def redirect_to_app(request: HttpRequest) -> HttpResponse:
    link = oauth.build_return_link(
        state=request.GET.get("state", ""), code=request.GET.get("code", "")
    )
    # HttpResponseRedirect refuses the app's scheme.
    return HttpResponse(status=302, headers={"Location": link})


@require_POST
@csrf_exempt
def handle_deauthorization(request: HttpRequest) -> HttpResponse:
    callbacks.deauthorize_account(signed_request=request.POST.get("signed_request", ""))
    return HttpResponse()


@require_POST
@csrf_exempt
def handle_data_deletion(request: HttpRequest) -> HttpResponse:
    code = callbacks.delete_account_data(signed_request=request.POST.get("signed_request", ""))
    url = f"{settings.PUBLIC_URL}/channels/instagram/data-deletion/{code}"
    return JsonResponse({"url": url, "confirmation_code": code})


@require_GET
def show_deletion_status(request: HttpRequest, code: str) -> HttpResponse:
    if not callbacks.is_valid_confirmation_code(code):
        raise Http404
    return HttpResponse(
        f"Request {code} is complete. Daytake has deleted the data from your Instagram account.",
        content_type="text/plain; charset=utf-8",
    )
