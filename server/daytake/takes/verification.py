from pathlib import Path

from daytake.common.errors import ApplicationError
from daytake.common.ffmpeg import MediaError, MediaInfo, probe_media
from daytake.takes.limits import MAX_DURATION_SEC, MAX_PIXEL_COUNT, MAX_UPLOAD_BYTES

NOT_A_VIDEO_MESSAGE = "This file isn’t a video that we can read. Record the take again."
TOO_LONG_MESSAGE = "This video is too long. A take can be up to 3 minutes."


class InvalidVideoError(ApplicationError):
    pass


def check_size(size_bytes: int) -> None:
    if size_bytes > MAX_UPLOAD_BYTES:
        message = f"This video is too large. The limit is {MAX_UPLOAD_BYTES // 1_000_000} MB."
        raise InvalidVideoError("video_too_large", message, status_code=413)


def verify_video(path: Path) -> MediaInfo:
    """Probe the file at `path`, and raise `InvalidVideoError` unless it can be rendered."""
    try:
        info = probe_media(path)
    except MediaError as error:
        raise InvalidVideoError("not_a_video", NOT_A_VIDEO_MESSAGE) from error
    if info.video is None or info.video.width == 0 or info.duration_sec <= 0:
        raise InvalidVideoError("not_a_video", NOT_A_VIDEO_MESSAGE)
    if info.duration_sec > MAX_DURATION_SEC:
        raise InvalidVideoError("video_too_long", TOO_LONG_MESSAGE)
    if info.video.width * info.video.height > MAX_PIXEL_COUNT:
        raise InvalidVideoError("video_too_large", "This video is too large. The limit is 4K.")
    return info
