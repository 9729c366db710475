"""Short sample Reels: an illustration with the sample take's first sentence, captioned."""

import itertools
import shutil
import uuid
from pathlib import Path
from tempfile import TemporaryDirectory

from django.utils import timezone

from config.env import SERVER_DIRECTORY
from daytake.common.ffmpeg import run_ffmpeg
from daytake.takes.models import Take, Upload
from daytake.takes.object_keys import get_upload_keys
from daytake.takes.rendering.presets import FONT_DIRECTORY
from daytake.takes.rendering.subtitles import CaptionPage, CaptionWord, create_subtitles
from daytake.takes.storage import get_media_storage

DURATION_SEC = 4
IMAGE_DIRECTORY = SERVER_DIRECTORY.parent / "assets" / "images"
SAMPLE_TAKE_PATH = SERVER_DIRECTORY.parent / "dev" / "public" / "sample-take.mp4"

# Each pair of a framing and an illustration gives a distinct cover.
COVER_VARIANTS = list(
    itertools.product(
        (
            "null",
            "hflip,crop=iw*0.7:ih*0.7",
            "crop=iw*0.8:ih*0.8:0",
            "hflip,crop=iw*0.85:ih*0.85:iw",
        ),
        ("creator-coral.jpg", "creator-teal.jpg", "creator-indigo.jpg"),
    )
)
WORD_TEXTS = ("It", "is", "not", "too", "late", "to", "start", "investing.")
WORD_BOUNDARIES_MS = (220, 310, 440, 740, 1000, 1300, 1390, 1770, 2530)
WORDS = [
    CaptionWord(text=text, start_ms=start_ms, end_ms=end_ms)
    for text, (start_ms, end_ms) in zip(
        WORD_TEXTS, itertools.pairwise(WORD_BOUNDARIES_MS), strict=True
    )
]
CAPTION_PAGES = [
    CaptionPage(font_scale=1, lines=[WORDS[start:end]]) for start, end in ((0, 3), (3, 6), (6, 8))
]


def seed_video(*, take: Take, variant_index: int) -> None:
    """Store a Reel and a cover for `take`, as a finished render would."""
    upload = Upload.objects.create(
        take=take,
        export_id=uuid.uuid4(),
        size_bytes=0,
        caption_style=take.caption_style,
        caption_pages=CAPTION_PAGES,
        cover_time_ms=0,
        target_expires_at=timezone.now(),
    )
    keys = get_upload_keys(upload)
    storage = get_media_storage()
    with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        _write_video_and_cover(directory, variant_index, take.caption_style)
        storage.upload_file(directory / "reel.mp4", keys.reel, content_type="video/mp4")
        storage.upload_file(directory / "cover.jpg", keys.cover, content_type="image/jpeg")

    take.rendered_key = keys.reel
    take.cover_key = keys.cover
    take.media_status = Take.MediaStatus.RENDERED
    take.save()


def _write_video_and_cover(directory: Path, variant_index: int, caption_style: str) -> None:
    """Encode at a third of the real size, which keeps the first `npm run dev` quick."""
    framing_filter, image_name = COVER_VARIANTS[variant_index]
    create_subtitles(CAPTION_PAGES, style=caption_style).save(str(directory / "captions.ass"))
    shutil.copytree(FONT_DIRECTORY, directory / "fonts")
    run_ffmpeg(
        [
            *("-i", str(IMAGE_DIRECTORY / image_name), "-i", str(SAMPLE_TAKE_PATH)),
            "-filter_complex",
            f"[0:v]{framing_filter},scale=360:640,setsar=1,split[cover][picture];"
            f"[picture]scale=out_range=tv,format=yuv420p,fps=30:eof_action=pass,"
            f"tpad=stop_mode=clone:stop_duration={DURATION_SEC},"
            "ass=captions.ass:fontsdir=fonts[video]",
            *("-map", "[video]", "-map", "1:a", "-t", str(DURATION_SEC), "-preset", "veryfast"),
            *("-bf", "0", "-movflags", "+faststart", "-use_editlist", "0", "reel.mp4"),
            *("-map", "[cover]", "-frames:v", "1", "-q:v", "3", "cover.jpg"),
        ],
        timeout_sec=60,
        working_directory=directory,
    )
