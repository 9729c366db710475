"""Decides which words are filler sounds. A false filler cuts real speech, so precision is first."""

from dataclasses import replace

from daytake.speech.acoustics import Signal
from daytake.speech.transcript import Word

FILLERS = frozenset({"uh", "um", "uhh", "umm", "uhm", "er", "erm"})
# A shorter "uh" is often the article "a".
MIN_DURATION_MS = 120
MIN_VOWEL_MS = 70
MAX_LEVEL_DROP_DB = 15


def is_filler_text(text: str) -> bool:
    """Only a whole word counts: not "umbrella", "uh-huh" or the acronym "ER"."""
    word = text.strip(",.?!…-\"'")
    return word.lower() in FILLERS and not word.isupper()


def flag_fillers(signal: Signal, words: list[Word]) -> list[Word]:
    """Flag the fillers that are audible, and drop those that the recognizer imagined."""
    # Fillers without any other word are noise that the recognizer took for speech.
    if all(is_filler_text(word.text) for word in words):
        return []
    speech_level_db = signal.measure_speech_level_db(words)
    return [
        replace(word, filler=is_filler_text(word.text))
        for word in words
        if not is_filler_text(word.text) or _has_vowel(signal, word, speech_level_db)
    ]


def _has_vowel(signal: Signal, word: Word, speech_level_db: float) -> bool:
    vowel_ms = signal.measure_vowel_ms(word, speech_level_db - MAX_LEVEL_DROP_DB)
    return word.end_ms - word.start_ms >= MIN_DURATION_MS and vowel_ms >= MIN_VOWEL_MS
