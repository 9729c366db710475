"""Generates small media files and reads frames back."""

import json
import subprocess

import numpy as np

from daytake.common.ffmpeg import run_ffmpeg
from daytake.takes.rendering.presets import DESIGN


def create_video(path, *, picture="color=gray:size=90x160", audio="sine", seconds=1, arguments=()):
    audio_input = ["-f", "lavfi", "-i", audio] if audio else []
    inputs = ["-f", "lavfi", "-i", picture, *audio_input]
    run_ffmpeg([*inputs, "-t", str(seconds), *arguments, str(path)], timeout_sec=60)
    return path


def read_frame(path, *, time_ms=0):
    """Return the canvas-sized frame at `time_ms` as an array of RGB rows."""
    output = ["-frames:v", "1", "-f", "rawvideo", "-pix_fmt", "rgb24", "-"]
    arguments = ["-i", str(path), "-ss", f"{time_ms}ms", *output]
    return parse_frame(run_ffmpeg(arguments, timeout_sec=60))


def parse_frame(pixels):
    shape = (DESIGN.canvas.height, DESIGN.canvas.width, 3)
    return np.frombuffer(pixels, np.uint8).reshape(shape).astype(np.int16)


def find_color(frame, color, *, tolerance=12):
    """Return a mask of the pixels of `frame` that have the RGB `color`."""
    return (np.abs(frame - np.array(color, np.int16)) <= tolerance).all(axis=2)


def get_bounds(mask):
    """Return the left, top, right and bottom of the true pixels in `mask`."""
    rows, columns = np.nonzero(mask)
    return columns.min(), rows.min(), columns.max() + 1, rows.max() + 1


def probe_streams(path):
    command = ["ffprobe", "-loglevel", "error", "-of", "json", "-show_streams", str(path)]
    return json.loads(subprocess.check_output(command))["streams"]
