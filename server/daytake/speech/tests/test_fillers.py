import numpy as np
import pytest

from daytake.speech.acoustics import Signal
from daytake.speech.fillers import flag_fillers, is_filler_text
from daytake.speech.tests.audio import generate_noise, generate_tone
from daytake.speech.transcript import Word

FILLER = Word("um,", 0, 400)
WORD = Word("hello", 400, 800)


@pytest.mark.parametrize("text", ["umbrella", "uh-huh", "ER", "a", "hum"])
def test_similar_words_are_not_fillers(text):
    assert not is_filler_text(text)


def test_filler_without_a_vowel_is_dropped():
    signal = Signal(np.concatenate([generate_noise(400), generate_tone(400)]))

    assert flag_fillers(signal, [FILLER, WORD]) == [WORD]


def test_fillers_alone_are_not_speech():
    assert flag_fillers(Signal(generate_tone(400)), [FILLER]) == []
