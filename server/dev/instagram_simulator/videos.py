"""Downloads a container's video and checks it against Meta's Reel specification."""

import hashlib
import json
import subprocess
from dataclasses import dataclass
from fractions import Fraction
from functools import cache
from io import BytesIO
from typing import Any

import httpx
from django.conf import settings

from dev.media_storage.storage import DiskMediaStorage

MAX_SIZE_BYTES = 300 * 1000 * 1000
UNREACHABLE_SUBCODE = 2207052
FORMAT_SUBCODE = 2207026

# A key contains the hash of its content, so each distinct file is probed once.
_report_by_key: dict[str, dict[str, Any]] = {}


class VideoError(Exception):
    def __init__(self, subcode: int, message: str) -> None:
        super().__init__(message)
        self.subcode = subcode


@dataclass(frozen=True)
class Video:
    key: str
    duration_ms: float


def fetch_video(url: str) -> Video:
    """Keep a copy, as Instagram does, so that the Reel outlives its take."""
    content = _download_video(url)
    storage = DiskMediaStorage()
    key = f"instagram-simulator/{hashlib.sha256(content).hexdigest()}.mp4"
    if not storage.exists(key):
        storage.write_object(key, BytesIO(content))

    if key not in _report_by_key:
        _report_by_key[key] = _probe_video(storage.path(key))
    report = _report_by_key[key]
    if violations := _list_violations(content, report):
        raise VideoError(FORMAT_SUBCODE, f"Unsupported video: {', '.join(violations)}")
    return Video(key=key, duration_ms=float(report["format"]["duration"]) * 1000)


def _download_video(url: str) -> bytes:
    if not url.startswith(f"{settings.PUBLIC_URL}/"):
        raise VideoError(UNREACHABLE_SUBCODE, "The simulator downloads only from PUBLIC_URL")
    try:
        return _get_http_client().get(url).raise_for_status().content
    except httpx.HTTPError as error:
        raise VideoError(UNREACHABLE_SUBCODE, "video_url could not be fetched") from error


@cache
def _get_http_client() -> httpx.Client:
    return httpx.Client(timeout=15, trust_env=False)


def _probe_video(path: str) -> dict[str, Any]:
    command = ["ffprobe", "-v", "error", "-f", "mov", "-of", "json"]
    result = subprocess.run(
        [*command, "-show_format", "-show_streams", path],
        capture_output=True,
        timeout=15,
        check=False,
    )
    if result.returncode != 0:
        raise VideoError(FORMAT_SUBCODE, "The file is not MP4 or MOV")
    report: dict[str, Any] = json.loads(result.stdout)
    return report


def _list_violations(content: bytes, report: dict[str, Any]) -> list[str]:
    streams = {stream["codec_type"]: stream for stream in report["streams"]}
    if "video" not in streams:
        return ["no video stream"]
    video, audio = streams["video"], streams.get("audio")
    header = content.partition(b"mdat")[0]
    requirements = {
        "moov atom first": b"moov" in header,
        "no edit lists": b"elst" not in header,
        "at most 300 MB": len(content) <= MAX_SIZE_BYTES,
        "3 s to 15 min": 3 <= float(report["format"]["duration"]) <= 15 * 60,
        "H.264 or HEVC": video["codec_name"] in ("h264", "hevc"),
        "progressive": video.get("field_order", "progressive") == "progressive",
        "4:2:0": "420" in video["pix_fmt"],
        "23 to 60 fps": 23 <= Fraction(video["avg_frame_rate"]) <= 60,
        "at most 1920 px wide": video["width"] <= 1920,
        "at most 25 Mbps": int(video["bit_rate"]) <= 25_000_000,
        "AAC": audio is None or audio["codec_name"] == "aac",
        "at most 48 kHz": audio is None or int(audio["sample_rate"]) <= 48_000,
        "at most 2 channels": audio is None or audio["channels"] <= 2,
    }
    return [f"requires {name}" for name, is_met in requirements.items() if not is_met]
