import numpy as np
import pytest

from daytake.speech.acoustics import Signal
from daytake.speech.silences import find_silences, trim_words
from daytake.speech.tests.audio import generate_noise, generate_tone
from daytake.speech.transcript import Range, Word

WORDS = [Word("first", 0, 1000), Word("second", 3000, 4000)]


def create_signal(*gap_parts):
    """Return two loud words around a 2 s gap, over faint noise."""
    samples = np.concatenate([generate_tone(1000), *gap_parts, generate_tone(1000)])
    return Signal(samples + generate_noise(4000))


def generate_silence(duration_ms):
    return generate_tone(duration_ms, amplitude=0)


@pytest.mark.parametrize("gain", [1, 0.05])
def test_soft_word_edges_are_not_silence(gain):
    hiss = generate_tone(100, amplitude=0.006, frequency=6000)
    signal = create_signal(hiss, generate_silence(1800), hiss)

    silences = find_silences(Signal(signal.samples * np.float32(gain)), WORDS, [])

    assert silences == [Range(1100, 2900)]


def test_loud_sound_between_words_is_kept():
    signal = create_signal(generate_silence(800), generate_tone(400), generate_silence(800))

    assert find_silences(signal, WORDS, []) == [Range(1000, 1800), Range(2200, 3000)]


def test_quiet_speech_without_words_is_kept():
    signal = create_signal(generate_silence(800), generate_tone(400, 0.03), generate_silence(800))

    silences = find_silences(signal, WORDS, [Range(1700, 2300)])

    assert silences == [Range(1000, 1800), Range(2200, 3000)]


def test_faint_noise_between_words_is_silence():
    signal = create_signal(generate_silence(800), generate_noise(400, 0.01), generate_silence(800))

    assert find_silences(signal, WORDS, []) == [Range(1000, 3000)]


def test_words_stretched_over_a_pause_are_trimmed():
    words = [Word("first", 0, 1400), Word("second", 2600, 4000)]

    assert trim_words(create_signal(generate_silence(2000)), words) == WORDS


def test_levels_follow_the_loudness():
    assert create_signal(generate_silence(2000)).calculate_levels()[8:12] == [100, 100, 0, 0]
