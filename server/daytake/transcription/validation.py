"""Refuses audio that is not a take's, before it is stored or queued."""

from pathlib import Path

from daytake.common.errors import ApplicationError
from daytake.common.ffmpeg import MediaError, probe_media
from daytake.takes.limits import MAX_DURATION_SEC
from daytake.takes.verification import TOO_LONG_MESSAGE

# Fits 185 s of 48 kHz 16-bit stereo WAV.
MAX_SIZE_BYTES = 40_000_000


def validate_size(size_bytes: int) -> None:
    if size_bytes > MAX_SIZE_BYTES:
        raise ApplicationError(
            "too_large", "This take’s sound is too large to transcribe.", status_code=413
        )


def validate_audio(path: Path) -> None:
    unreadable_error = ApplicationError("invalid_audio", "We couldn’t read this take’s sound.")
    try:
        media = probe_media(path)
    except MediaError as error:
        raise unreadable_error from error
    if not media.has_audio:
        raise unreadable_error
    if media.duration_sec > MAX_DURATION_SEC:
        raise ApplicationError("too_long", TOO_LONG_MESSAGE)
