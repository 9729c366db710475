import pytest

from daytake.common.ffmpeg import MediaError, MediaTimeoutError, probe_media, run_ffmpeg

VIDEO_INPUT = ["-f", "lavfi", "-i", "color=size=32x32"]
AUDIO_INPUT = ["-f", "lavfi", "-i", "sine"]


def create_file(path, arguments):
    run_ffmpeg([*arguments, "-t", "1", str(path)], timeout_sec=60)
    return path


@pytest.mark.parametrize("name", ["audio.m4a", "audio.wav"])
def test_audio_file_is_probed(tmp_path, name):
    info = probe_media(create_file(tmp_path / name, AUDIO_INPUT))

    assert (info.has_audio, info.video) == (True, None)
    assert info.duration_sec == pytest.approx(1, abs=0.05)


def test_streamed_webm_without_duration_is_measured(tmp_path):
    info = probe_media(create_file(tmp_path / "video.webm", [*VIDEO_INPUT, "-live", "1"]))

    assert info.duration_sec == pytest.approx(1, abs=0.05)


def test_other_container_is_refused(tmp_path):
    with pytest.raises(MediaError):
        probe_media(create_file(tmp_path / "video.avi", VIDEO_INPUT))


def test_playlist_of_local_files_is_refused(tmp_path):
    create_file(tmp_path / "audio.wav", AUDIO_INPUT)
    playlist_path = tmp_path / "video.mp4"
    playlist_path.write_text("ffconcat version 1.0\nfile audio.wav\n")

    with pytest.raises(MediaError):
        probe_media(playlist_path)


def test_endless_run_times_out():
    with pytest.raises(MediaTimeoutError):
        run_ffmpeg(["-re", *AUDIO_INPUT, "-f", "null", "-"], timeout_sec=0.2)
