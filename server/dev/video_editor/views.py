"""The browser preview's video editor: what react-native-video-trim does on a phone."""

import tempfile
from collections.abc import Sequence
from pathlib import Path

from django.http import HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from daytake.common.ffmpeg import get_input_arguments, run_ffmpeg

TIMEOUT_SEC = 300
VIDEO_OUTPUT_ARGUMENTS = (
    *("-r", "30", "-c:v", "libx264", "-preset", "ultrafast", "-pix_fmt", "yuv420p"),
    *("-c:a", "aac"),
)


@csrf_exempt
@require_POST
def trim_video(request: HttpRequest) -> HttpResponse:
    start_ms, end_ms = float(request.GET["startMs"]), float(request.GET["endMs"])
    return _convert_sources(
        request,
        input_options=("-ss", f"{start_ms}ms"),
        output_options=("-t", f"{end_ms - start_ms}ms", *VIDEO_OUTPUT_ARGUMENTS),
    )


@csrf_exempt
@require_POST
def merge_videos(request: HttpRequest) -> HttpResponse:
    concat_filter = f"concat=n={len(request.FILES.getlist('sources'))}:v=1:a=1"
    return _convert_sources(
        request, output_options=("-filter_complex", concat_filter, *VIDEO_OUTPUT_ARGUMENTS)
    )


@csrf_exempt
@require_POST
def extract_audio(request: HttpRequest) -> HttpResponse:
    return _convert_sources(request, output_options=("-vn", "-c:a", "aac"))


def _convert_sources(
    request: HttpRequest, *, output_options: Sequence[str], input_options: Sequence[str] = ()
) -> HttpResponse:
    with tempfile.TemporaryDirectory() as directory:
        arguments: list[str] = []
        for index, upload in enumerate(request.FILES.getlist("sources")):
            source_path = Path(directory, f"source-{index}")
            source_path.write_bytes(upload.read())
            arguments += [*input_options, *get_input_arguments(source_path)]
        output_path = Path(directory, "output.mp4")
        run_ffmpeg([*arguments, *output_options, str(output_path)], timeout_sec=TIMEOUT_SEC)
        return HttpResponse(output_path.read_bytes(), content_type="video/mp4")
