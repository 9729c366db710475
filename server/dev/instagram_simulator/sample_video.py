from collections.abc import Sequence
from pathlib import Path

from daytake.common.ffmpeg import run_ffmpeg

CONFORMING_OPTIONS = ("-pix_fmt", "yuv420p", "-movflags", "+faststart", "-use_editlist", "0")


def generate_video(path: Path, options: Sequence[str] = ()) -> Path:
    """Write a tiny video that meets the Reel specification, unless `options` override that."""
    source = ("-f", "lavfi", "-i", "color=size=90x160:rate=30:duration=4")
    encoder = ("-c:v", "libx264", "-preset", "ultrafast")
    run_ffmpeg([*source, *encoder, *CONFORMING_OPTIONS, *options, str(path)], timeout_sec=60)
    return path
