"""Audio filters that bring a take to the loudness of other Reels."""

from pathlib import Path

from daytake.common.ffmpeg import get_input_arguments, run_ffmpeg

TARGET_LOUDNESS_LUFS = -14
# Keeps the room noise of a take without speech from becoming loud.
MAX_GAIN_DB = 24
# -2 dBFS, which leaves room for the peaks that AAC encoding adds.
PEAK_LIMIT = 0.79
MEASUREMENT_TIMEOUT_SEC = 60
# `async` fills and trims gaps in the timestamps, which keeps the audio in step with the video.
CONFORM_FILTER = "aresample=48000:async=1:first_pts=0,aformat=channel_layouts=stereo"
SILENCE_FILTER = "anullsrc=sample_rate=48000:channel_layout=stereo"


def create_audio_filter(source_path: Path) -> str:
    """Return filters with one constant gain, which does not raise the noise in pauses."""
    gain_db = min(TARGET_LOUDNESS_LUFS - measure_loudness(source_path), MAX_GAIN_DB)
    limiter = f"alimiter=limit={PEAK_LIMIT}:level=false:latency=true"
    return f"{CONFORM_FILTER},volume={gain_db:.2f}dB,{limiter}"


def measure_loudness(path: Path) -> float:
    """Return the integrated loudness in LUFS. Silence is -70."""
    meter = "ebur128=metadata=1,ametadata=mode=print:key=lavfi.r128.I:file=-"
    output = run_ffmpeg(
        [
            *get_input_arguments(path),
            *("-map", "0:a:0", "-filter:a", f"{CONFORM_FILTER},apad=whole_dur=1,{meter}"),
            *("-f", "null", "-"),
        ],
        timeout_sec=MEASUREMENT_TIMEOUT_SEC,
    )
    return float(output.rpartition(b"=")[2])
