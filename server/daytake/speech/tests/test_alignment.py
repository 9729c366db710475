import numpy as np
import pytest

from daytake.speech.alignment import Aligner
from daytake.speech.pronunciation import spell_out
from daytake.speech.rescoring import LanguageModel, rescore_texts
from daytake.speech.tests.audio import generate_noise, generate_speech


@pytest.fixture(scope="module")
def aligner():
    return Aligner()


def test_number_is_timed_between_its_neighbours(aligner):
    speech = generate_speech("costs one thousand two hundred fifty dollars today")

    costs, number, today = aligner.align_best_text(speech, {"costs $1,250 today": 0})

    assert number.text == "$1,250"
    assert costs.end_ms <= number.start_ms < number.end_ms <= today.start_ms
    assert number.end_ms - number.start_ms > 1500


@pytest.mark.parametrize("word", ["Zorblaxian", "café", "你好"])
def test_word_outside_the_dictionary_is_timed(aligner, word):
    words = aligner.align_best_text(
        generate_speech("a nice cafe nearby"), {f"a nice {word} nearby": 0}
    )

    assert [item.text for item in words] == ["a", "nice", word, "nearby"]


def test_text_that_skips_speech_is_rejected(aligner):
    text = "Save a little every single month"

    words = aligner.align_best_text(generate_speech(text), {"Save a little": 0, text: -2})

    assert [word.text for word in words] == text.split()


@pytest.mark.parametrize("spoken_count", [1, 2])
def test_repeated_phrase_is_kept_only_if_it_was_spoken(aligner, spoken_count):
    samples = np.concatenate(
        [generate_speech("Take a pause. " * spoken_count), generate_noise(900)]
    )
    text_scores = rescore_texts({"Take a pause. Take a pause.": 0}, LanguageModel())

    assert len(aligner.align_best_text(samples, text_scores)) == 3 * spoken_count


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("$1,250", "one thousand two hundred fifty dollars"),
        ("$4.99,", "four dollars ninety nine"),
        ("3.5%", "three point five percent"),
        ("21st", "twenty first"),
        ("2025", "twenty twenty five"),
        ("05603", "zero five six zero three"),
        ("Ill-disposed", "ill disposed"),
    ],
)
def test_written_words_are_spelled_out(text, expected):
    assert spell_out(text) == expected.split()
