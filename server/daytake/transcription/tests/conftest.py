from unittest.mock import Mock

import pytest

from daytake.speech.tests.audio import get_speech_source, write_audio
from daytake.speech.transcript import Range, Transcript, Word
from daytake.takes.tests.factories import TakeFactory


@pytest.fixture(scope="session")
def audio_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("audio") / "take.m4a"
    return write_audio(path, get_speech_source("Start with a simple plan."))


@pytest.fixture
def take(user):
    return TakeFactory(user=user)


@pytest.fixture
def engine(monkeypatch):
    """Replace the speech engine with a mock that returns one word."""
    engine = Mock()
    engine.transcribe_audio.return_value = Transcript(
        words=[Word("Hello", 100, 500)], silences=[Range(500, 1500)], levels=[0, 100]
    )
    monkeypatch.setattr("daytake.speech.engine.get_engine", lambda: engine)
    return engine


@pytest.fixture
def list_stored_files(settings):
    return lambda: [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]
