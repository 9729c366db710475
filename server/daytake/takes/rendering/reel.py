"""Draws captions into a video and conforms it to Instagram's Reel format."""

import shutil
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from daytake.common.ffmpeg import MediaInfo, VideoStream, get_input_arguments, run_ffmpeg
from daytake.takes.rendering.audio import SILENCE_FILTER, create_audio_filter
from daytake.takes.rendering.presets import DESIGN, FONT_DIRECTORY
from daytake.takes.rendering.subtitles import CaptionPage, create_subtitles

FRAME_RATE = 30
# Instagram refuses Reels under 3 s. A shorter take holds its last frame.
MIN_DURATION_SEC = 3.1
COVER_END_MARGIN_MS = 100
COVER_TIMEOUT_SEC = 60
HDR_TRANSFERS = ("arib-std-b67", "smpte2084")
# Maps HDR reference white (203 cd/m², ITU-R BT.2408) to near SDR white and compresses highlights.
TONE_MAP_FILTER = (
    "zscale=transfer=linear:npl=203,format=gbrpf32le,zscale=primaries=bt709,"
    "tonemap=mobius:param=0.5:peak=4.93:desat=0,"
    "zscale=transfer=bt709:matrix=bt709:range=limited"
)
# Instagram encodes the Reel again, so bitrate is spent to save time. At the maximum rate, the
# longest take stays under Instagram's 300 MB.
ENCODER_ARGUMENTS = (
    *("-c:v", "libx264", "-preset", "superfast", "-crf", "21", "-bf", "0"),
    *("-maxrate", "12M", "-bufsize", "24M", "-g", str(2 * FRAME_RATE)),
    *("-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709"),
    *("-color_range", "tv", "-c:a", "aac", "-aac_coder", "fast", "-b:a", "128k"),
    # Metadata can hold the place where the take was recorded.
    *("-map_metadata", "-1", "-map_chapters", "-1"),
    *("-movflags", "+faststart", "-use_editlist", "0"),
)


@dataclass(frozen=True)
class Reel:
    video_path: Path
    cover_path: Path
    cover_time_ms: int


def render_reel(
    *,
    source_path: Path,
    source_info: MediaInfo,
    caption_pages: Sequence[CaptionPage],
    caption_style: str,
    cover_time_ms: int,
    output_directory: Path,
) -> Reel:
    """Write the Reel and its cover to `output_directory`. Raises `MediaError`."""
    assert source_info.video is not None
    duration_sec = max(source_info.duration_sec, MIN_DURATION_SEC)
    reel = Reel(
        video_path=output_directory.resolve() / "reel.mp4",
        cover_path=output_directory.resolve() / "cover.jpg",
        cover_time_ms=min(cover_time_ms, int(duration_sec * 1000) - COVER_END_MARGIN_MS),
    )

    subtitles = create_subtitles(caption_pages, style=caption_style)
    # A highlight then moves on the frame nearest to its time, not on the first frame after it.
    subtitles.shift(ms=-500 // FRAME_RATE)
    # The filter graph names both by relative path, so no path needs filter escaping.
    subtitles.save(str(output_directory / "captions.ass"))
    shutil.copytree(FONT_DIRECTORY, output_directory / "fonts", dirs_exist_ok=True)

    video_filter = _create_video_filter(source_info.video)
    audio_filter = (
        f"[0:a:0]{create_audio_filter(source_path)}" if source_info.has_audio else SILENCE_FILTER
    )
    run_ffmpeg(
        [
            *get_input_arguments(source_path),
            "-filter_complex",
            f"[0:V:0]{video_filter},ass=captions.ass:fontsdir=fonts:shaping=complex[video];"
            f"{audio_filter},apad=whole_dur={duration_sec}[audio]",
            *("-map", "[video]", "-map", "[audio]", "-t", str(duration_sec)),
            *ENCODER_ARGUMENTS,
            str(reel.video_path),
        ],
        timeout_sec=120 + 15 * duration_sec,
        working_directory=output_directory,
    )
    _extract_cover(reel)
    return reel


def _create_video_filter(video: VideoStream) -> str:
    """Fill the canvas with the picture, which FFmpeg has already rotated upright."""
    size = f"{DESIGN.canvas.width}:{DESIGN.canvas.height}"
    scale = f"scale={size}:force_original_aspect_ratio=increase:force_divisible_by=2"
    if video.color_transfer in HDR_TRANSFERS:
        conversion = f"{scale},crop={size},{TONE_MAP_FILTER}"
    else:
        # Players assume BT.709 for untagged HD video, and FFmpeg would assume BT.601.
        input_matrix = "auto" if video.color_space else "bt709"
        conversion = (
            f"{scale}:in_color_matrix={input_matrix}:out_color_matrix=bt709:out_range=tv,"
            f"crop={size}"
        )
    return (
        f"fps={FRAME_RATE}:start_time=0,{conversion},format=yuv420p,setsar=1,"
        f"tpad=stop_mode=clone:stop_duration={MIN_DURATION_SEC}"
    )


def _extract_cover(reel: Reel) -> None:
    run_ffmpeg(
        [
            *("-ss", f"{reel.cover_time_ms}ms"),
            *get_input_arguments(reel.video_path),
            # JPEG is full-range BT.601.
            *("-filter:v", "scale=out_color_matrix=bt601:out_range=pc", "-pix_fmt", "yuvj420p"),
            *("-frames:v", "1", "-q:v", "3", str(reel.cover_path)),
        ],
        timeout_sec=COVER_TIMEOUT_SEC,
    )
