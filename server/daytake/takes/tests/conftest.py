from unittest.mock import Mock

import pytest

from daytake.takes import render_jobs
from daytake.takes.rendering.reel import Reel
from daytake.takes.tests.factories import TakeFactory
from daytake.takes.tests.media_files import create_video


@pytest.fixture
def take(user):
    return TakeFactory(user=user)


@pytest.fixture(scope="session")
def video_content(tmp_path_factory):
    return create_video(tmp_path_factory.mktemp("video") / "take.mp4").read_bytes()


@pytest.fixture
def render_reel(monkeypatch):
    """Replace the FFmpeg render, which `test_reel.py` covers, with one that writes two files."""

    def write_files(*, output_directory, cover_time_ms, **_):
        reel = Reel(output_directory / "reel.mp4", output_directory / "cover.jpg", cover_time_ms)
        reel.video_path.write_bytes(b"reel")
        reel.cover_path.write_bytes(b"cover")
        return reel

    mock = Mock(side_effect=write_files)
    monkeypatch.setattr(render_jobs, "render_reel", mock)
    return mock
