"""Public documents outside the API: legal pages and the files that associate the app's passkeys."""

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe


@require_safe
def render_page(request: HttpRequest, page_name: str) -> HttpResponse:
    context = {
        "operator_name": settings.OPERATOR_NAME,
        "support_email": settings.OPERATOR_CONTACT_EMAIL,
    }
    return render(request, f"accounts/pages/{page_name}.html", context)


@require_safe
def render_apple_app_site_association(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"webcredentials": {"apps": [settings.PASSKEY_IOS_APP_ID]}})


@require_safe
def render_asset_links(request: HttpRequest) -> JsonResponse:
    statement = {
        "relation": [
            "delegate_permission/common.get_login_creds",
            "delegate_permission/common.handle_all_urls",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": settings.PASSKEY_ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": settings.PASSKEY_ANDROID_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)
