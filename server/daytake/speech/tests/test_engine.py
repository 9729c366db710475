import json

import numpy as np
import pytest
from django.core.management import CommandError, call_command

from daytake.speech.engine import get_engine
from daytake.speech.tests.audio import (
    generate_noise,
    generate_samples,
    generate_speech,
    get_speech_source,
    write_audio,
)


def transcribe(*parts, expected_phrases=()):
    return get_engine().transcribe_audio(np.concatenate(parts), expected_phrases)


def get_texts(words):
    return [word.text.strip(".,?").lower() for word in words]


def test_only_the_filler_is_flagged():
    words = transcribe(generate_speech("I lost, um, my umbrella.")).words

    assert get_texts(words) == ["i", "lost", "um", "my", "umbrella"]
    assert get_texts(word for word in words if word.filler) == ["um"]


def test_pause_is_a_silence_between_its_words():
    first_sentence = generate_speech("Save a little.")

    transcript = transcribe(first_sentence, generate_noise(2000), generate_speech("Then invest."))

    pause = max(transcript.silences, key=lambda silence: silence.duration_ms)
    assert (
        transcript.words[2].end_ms <= pause.start_ms < pause.end_ms <= transcript.words[3].start_ms
    )
    assert pause.duration_ms == pytest.approx(2200, abs=300)


def test_quiet_recording_is_transcribed():
    words = transcribe(generate_speech("Start with a simple plan.") * np.float32(0.02)).words

    assert get_texts(words) == ["start", "with", "a", "simple", "plan"]


@pytest.mark.parametrize(
    "source",
    [
        "anoisesrc=d=10:c=pink:a=0.02:seed=1",
        "anoisesrc=d=10:c=brown:a=0.3:seed=1",
        "sine=f=120:d=10",
        "anullsrc=cl=mono:d=10",
        "anullsrc=cl=mono:d=0.005",
    ],
)
def test_audio_without_speech_has_no_words_and_nothing_to_cut(source):
    transcript = transcribe(generate_samples(source))

    assert (transcript.words, transcript.silences) == ([], [])


def test_expected_phrase_is_spelled_as_given():
    speech = generate_speech("Today I will talk about Kubernetes and servers.")

    assert "kubernetes" not in get_texts(transcribe(speech).words)
    assert "kubernetes" in get_texts(transcribe(speech, expected_phrases=["Kubernetes"]).words)


def test_command_prints_one_line_per_file(tmp_path, capsys):
    path = write_audio(tmp_path / "take.flac", get_speech_source("Good morning."))

    call_command("transcribe", path, path)

    first, second = map(json.loads, capsys.readouterr().out.splitlines())
    assert list(first) == list(second) == ["words", "silences"]
    assert list(first["words"][0]) == ["text", "startMs", "endMs", "filler"]


def test_command_names_an_unreadable_file(tmp_path):
    with pytest.raises(CommandError, match=r"missing\.wav"):
        call_command("transcribe", tmp_path / "missing.wav")
