"""Decodes audio to the engine's input: 16 kHz mono samples from -1 to 1."""

from pathlib import Path

import numpy as np

from daytake.common.ffmpeg import get_input_arguments, run_ffmpeg
from daytake.speech.acoustics import SAMPLE_RATE, Samples

DECODE_TIMEOUT_SEC = 30


def decode_upload(path: Path, *, max_duration_sec: float) -> Samples:
    """Decode a user's file, which must be in a phone or browser container."""
    return _decode_audio([*get_input_arguments(path), "-t", str(max_duration_sec)])


def decode_file(path: Path) -> Samples:
    """Decode an operator's file, in any container."""
    return _decode_audio(["-protocol_whitelist", "file", "-i", f"file:{path.resolve()}"])


def _decode_audio(input_arguments: list[str]) -> Samples:
    # async and first_pts fill gaps in the timestamps, which keeps words in time with the video.
    resampler = f"aresample={SAMPLE_RATE}:async=1:first_pts=0"
    # Rumble hides speech from the detector and pauses from the energy threshold.
    filters = f"{resampler},highpass=f=120"
    output_arguments = ["-vn", "-af", filters, "-ac", "1", "-f", "s16le", "-"]
    data = run_ffmpeg([*input_arguments, *output_arguments], timeout_sec=DECODE_TIMEOUT_SEC)
    return np.frombuffer(data, np.int16).astype(np.float32) / np.float32(32768)
