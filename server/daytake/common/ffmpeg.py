"""Runs FFmpeg and ffprobe on files that users uploaded."""

import json
import subprocess
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any

# Demuxers for MP4, MOV, M4A, WebM and WAV. Playlist formats are left out, because they make
# FFmpeg open the files and URLs that they list.
ALLOWED_DEMUXERS = "mov,matroska,wav"
PROBE_TIMEOUT_SEC = 15


class MediaError(Exception):
    """FFmpeg could not process a file. The message is for developers."""


class MediaTimeoutError(MediaError):
    pass


@dataclass(frozen=True)
class VideoStream:
    """The coded picture, before the display matrix is applied."""

    width: int
    height: int
    color_space: str | None
    color_transfer: str | None


@dataclass(frozen=True)
class MediaInfo:
    duration_sec: float
    has_audio: bool
    video: VideoStream | None


def get_input_arguments(path: Path) -> list[str]:
    """Return the arguments that open `path` as a local file in an allowed container."""
    return [
        *("-protocol_whitelist", "file"),
        *("-format_whitelist", ALLOWED_DEMUXERS),
        *("-i", f"file:{path.resolve()}"),
    ]


def run_ffmpeg(
    arguments: Sequence[str], *, timeout_sec: float, working_directory: Path | None = None
) -> bytes:
    """Run FFmpeg and return its standard output. Open uploads with `get_input_arguments`."""
    command = ["ffmpeg", "-nostdin", "-y", "-loglevel", "error", *arguments]
    return _run_command(command, timeout_sec, working_directory)


def probe_media(path: Path) -> MediaInfo:
    report = _run_ffprobe(path, "format=duration:stream")
    streams = report["streams"]
    video_streams = [
        VideoStream(
            width=stream.get("width", 0),
            height=stream.get("height", 0),
            color_space=stream.get("color_space"),
            color_transfer=stream.get("color_transfer"),
        )
        for stream in streams
        if stream.get("codec_type") == "video" and not stream["disposition"]["attached_pic"]
    ]
    return MediaInfo(
        duration_sec=float(report["format"].get("duration") or _get_last_packet_time(path)),
        has_audio=any(stream.get("codec_type") == "audio" for stream in streams),
        video=video_streams[0] if video_streams else None,
    )


def _get_last_packet_time(path: Path) -> float:
    """Measure a WebM file that a browser wrote as a stream, with no duration in its header."""
    packets = _run_ffprobe(path, "packet=pts_time").get("packets", [])
    return max((float(packet.get("pts_time", 0)) for packet in packets), default=0)


def _run_ffprobe(path: Path, entries: str) -> Any:
    command = ["ffprobe", "-loglevel", "error", "-of", "json", "-show_entries", entries]
    return json.loads(_run_command([*command, *get_input_arguments(path)], PROBE_TIMEOUT_SEC))


def _run_command(
    command: list[str], timeout_sec: float, working_directory: Path | None = None
) -> bytes:
    try:
        result = subprocess.run(
            command, capture_output=True, timeout=timeout_sec, cwd=working_directory, check=False
        )
    except subprocess.TimeoutExpired as error:
        raise MediaTimeoutError(f"{command[0]} exceeded timeout_sec={timeout_sec}") from error
    if result.returncode != 0:
        details = result.stderr.decode(errors="replace")[-500:]
        raise MediaError(f"{command[0]} exited with code {result.returncode}: {details}")
    return result.stdout
