"""The part of S3's HTTP interface that signed URLs use."""

import mimetypes
import re
from pathlib import Path

from django.http import HttpRequest, HttpResponse
from django.utils.decorators import method_decorator
from django.views import View
from django.views.decorators.csrf import csrf_exempt

from dev.media_storage.storage import DiskMediaStorage, verify_signature


@method_decorator(csrf_exempt, name="dispatch")
class ObjectView(View):
    def put(self, request: HttpRequest, key: str) -> HttpResponse:
        claims = verify_signature(request.GET.get("signature", ""), method="PUT", key=key)
        if claims is None or request.headers.get("Content-Length") != str(claims["size_bytes"]):
            return HttpResponse(status=403)
        DiskMediaStorage().write_object(key, request)
        return HttpResponse()

    def get(self, request: HttpRequest, key: str) -> HttpResponse:
        if verify_signature(request.GET.get("signature", ""), method="GET", key=key) is None:
            return HttpResponse(status=403)
        path = Path(DiskMediaStorage().path(key))
        if not path.is_file():
            return HttpResponse(status=404)

        size_bytes = path.stat().st_size
        byte_range = _parse_range(request.headers.get("Range", ""), size_bytes)
        response = HttpResponse(content_type=mimetypes.guess_type(key)[0])
        response["Accept-Ranges"] = "bytes"
        if byte_range is None:
            response.content = path.read_bytes()
        elif not byte_range:
            response.status_code = 416
            response["Content-Range"] = f"bytes */{size_bytes}"
        else:
            response.status_code = 206
            response["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{size_bytes}"
            with path.open("rb") as file:
                file.seek(byte_range.start)
                response.content = file.read(len(byte_range))
        return response


def _parse_range(header: str, size_bytes: int) -> range | None:
    """Return the requested offsets, empty if unsatisfiable, or None to send the whole object."""
    offsets = range(size_bytes)
    if match := re.fullmatch(r"bytes=(\d+)-(\d*)", header):
        return offsets[int(match[1]) : int(match[2] or size_bytes) + 1]
    if match := re.fullmatch(r"bytes=-(\d+)", header):
        return offsets[max(size_bytes - int(match[1]), 0) :]
    return None
