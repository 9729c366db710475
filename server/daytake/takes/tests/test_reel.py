"""Renders generated clips with FFmpeg and inspects the results."""

import struct

import pytest

from daytake.common.ffmpeg import probe_media, run_ffmpeg
from daytake.takes.rendering.audio import measure_loudness
from daytake.takes.rendering.reel import render_reel
from daytake.takes.tests.media_files import (
    create_video,
    find_color,
    probe_streams,
    read_frame,
)

SKIN_TONE = (170, 120, 90)
SKIN_TONE_PICTURE = "color=0xAA785A:size=90x160:rate=24,format=rgb24"
BT709_ARGUMENTS = ["-filter:v", "scale=out_color_matrix=bt709,format=yuv420p"]
BOXED_PAGE = {"font_scale": 1, "lines": [[{"text": "Hello", "start_ms": 500, "end_ms": 1000}]]}


def render(source_path, *, caption_pages=(), cover_time_ms=0):
    return render_reel(
        source_path=source_path,
        source_info=probe_media(source_path),
        caption_pages=caption_pages,
        caption_style="boxed",
        cover_time_ms=cover_time_ms,
        output_directory=source_path.parent,
    )


@pytest.fixture(scope="module")
def reel(tmp_path_factory):
    """The render of a quiet, 2 s, 24 fps SDR clip with a location tag and no colour tags."""
    source_path = create_video(
        tmp_path_factory.mktemp("reel") / "source.mov",
        picture=SKIN_TONE_PICTURE,
        audio="sine=1000,volume=-12dB",
        seconds=2,
        arguments=[*BT709_ARGUMENTS, "-metadata", "location=+52.5200+013.4050/"],
    )
    return render(source_path, caption_pages=[BOXED_PAGE], cover_time_ms=700)


def test_streams_have_reel_format(reel):
    video, audio = probe_streams(reel.video_path)

    assert (video["codec_name"], video["pix_fmt"]) == ("h264", "yuv420p")
    assert (video["width"], video["height"], video["r_frame_rate"]) == (1080, 1920, "30/1")
    assert (audio["codec_name"], audio["sample_rate"], audio["channels"]) == ("aac", "48000", 2)


def test_index_comes_first_and_has_no_edit_list(reel):
    header, _, _ = reel.video_path.read_bytes().partition(b"mdat")

    assert b"moov" in header
    assert b"elst" not in header


def test_location_is_removed(reel):
    metadata = run_ffmpeg(["-i", str(reel.video_path), "-f", "ffmetadata", "-"], timeout_sec=60)

    assert b"location" not in metadata


def test_short_take_is_extended_to_three_seconds(reel):
    assert all(3 <= float(stream["duration"]) < 3.3 for stream in probe_streams(reel.video_path))


def test_loudness_is_normalised(reel):
    assert measure_loudness(reel.video_path) == pytest.approx(-14, abs=1)


def test_sdr_colors_are_unchanged(reel):
    assert find_color(read_frame(reel.video_path), SKIN_TONE, tolerance=4).all()


def test_caption_has_preset_color(reel):
    frame = read_frame(reel.video_path, time_ms=700)

    assert find_color(frame, (0xE0, 0x32, 0x1B), tolerance=5).sum() > 3000


def test_cover_is_frame_at_cover_time(reel):
    difference = abs(read_frame(reel.cover_path) - read_frame(reel.video_path, time_ms=700))

    assert difference[1300:1400, 440:640].mean() < 5


def test_rotated_take_gives_upright_reel_and_cover(tmp_path):
    picture = "color=black:size=160x90,drawbox=width=80:height=90:color=white:thickness=fill"
    landscape_path = create_video(tmp_path / "landscape.mp4", picture=picture, audio=None)
    content = landscape_path.read_bytes()
    # The display matrix with which a phone held upright tags its landscape sensor picture.
    identity = struct.pack(">5i", 0x10000, 0, 0, 0, 0x10000)
    quarter_turn = struct.pack(">5i", 0, 0x10000, 0, -0x10000, 0)
    before_track, marker, track = content.rpartition(b"tkhd")
    source_path = tmp_path / "source.mp4"
    source_path.write_bytes(before_track + marker + track.replace(identity, quarter_turn, 1))

    reel = render(source_path)

    for frame in (read_frame(reel.video_path), read_frame(reel.cover_path)):
        assert frame[:900].min() > 240
        assert frame[1020:].max() < 15


def test_hlg_take_becomes_bt709_with_same_exposure(tmp_path):
    to_hlg = (
        "format=gbrp,zscale=tin=bt709:pin=bt709:t=arib-std-b67:p=bt2020:m=bt2020nc:r=tv:npl=203,"
        "format=yuv420p10le"
    )
    tags = ["-color_trc", "arib-std-b67", "-color_primaries", "bt2020", "-colorspace", "bt2020nc"]
    source_path = create_video(
        tmp_path / "source.mov",
        picture=SKIN_TONE_PICTURE,
        seconds=0.1,
        arguments=["-filter:v", to_hlg, "-c:v", "libx265", *tags],
    )

    reel = render(source_path, cover_time_ms=60_000)

    video, _ = probe_streams(reel.video_path)
    assert (video["pix_fmt"], video["color_transfer"]) == ("yuv420p", "bt709")
    assert find_color(read_frame(reel.cover_path), SKIN_TONE, tolerance=8).all()
